import type { Bill } from '../bills/bill';
import { openDates } from '../bills/schedule';
import { addDays, daysBetween, type Day } from '../calendar/day';
import { instantAt, wallClockAt, type WallTime } from '../calendar/zone';
import {
  cancelByOffsets,
  dueOffsets,
  firstDaysLacking,
  UNTIL_PAID_OFFSETS,
  type BillPast,
  type Span,
} from './billReminders';
import { byBill, fitWithin, type Batch, type Fitted } from './limit';
import { inPlanOrder, wantsReminders, type Reminder, type Snooze } from './reminder';

export interface Moment {
  now: number;
  timeZone: string;
  reminderTime: WallTime;
}

export interface PlanInput extends Moment {
  bills: readonly Bill[];
  /** How many notifications may be pending. */
  limit: number;
  furtherAhead?: boolean;
  untilPaid?: boolean;
  dailySummary?: boolean;
  /** For a system that may never run the app in the background. */
  warnsOfLapse?: boolean;
  snoozes?: readonly Snooze[];
  /** The reminders that have come lately. Left out, all whose time has passed are taken to have come. */
  delivered?: readonly Reminder[];
}

export interface Plan extends Fitted {
  /** All that the notifications cover, by time, due date and bill. Listed only when asked for. */
  readonly reminders: Reminder[];
  /** The times of the notifications that only ask the person to open the app, as reminders have run out. */
  lapseWarnings: number[];
  /** The notifications that ask for that as well as reminding. */
  askToOpen: ReadonlySet<Batch>;
  /** Some day has so many bills that a daily summary is worth offering. */
  isCrowded: boolean;
}

const YEAR = 366;
/** Each sync words the whole plan, so several hundred bills get less than a year, though never less than this. */
const SHORTEST_REACH = 60;
const MOST_REMINDERS = 20_000;
const WEEKS_PLANNED = 4;
const CROWD = 3;
/** Days after the first reminder that is not set. */
const LAPSE_WARNINGS = [0, 7, 30, 90];

const timeOn = (day: Day, { reminderTime, timeZone }: Moment): number =>
  instantAt(day, reminderTime, timeZone);

export const todayOf = ({ now, timeZone }: Moment): Day => wallClockAt(now, timeZone).day;

/** The first day whose reminder time is still to come. */
export function firstReminderDay(moment: Moment): Day {
  let day = addDays(todayOf(moment), -1);
  while (timeOn(day, moment) <= moment.now) day = addDays(day, 1);
  return day;
}

/** How many days `furtherAhead` plans, judged by the gap between each bill's next two dates. */
function furthestReach({ bills, untilPaid }: PlanInput, firstDay: Day): number {
  let perDay = 0;
  for (const bill of bills.filter(wantsReminders)) {
    const [next, following] = openDates(bill, { from: firstDay, max: 2 });
    const perDate = bill.reminderOffsets.length + (untilPaid ? UNTIL_PAID_OFFSETS.length : 0);
    if (next && following) perDay += Math.min(1, perDate / daysBetween(next.dueDate, following.dueDate));
  }
  return Math.max(SHORTEST_REACH, Math.min(YEAR, Math.floor(MOST_REMINDERS / perDay)));
}

function spanOf(input: PlanInput): Span {
  const firstDay = firstReminderDay(input);
  const reach = input.furtherAhead ? furthestReach(input, firstDay) : 0;
  return {
    today: todayOf(input),
    firstDay,
    reach,
    length: reach > 0 && reach < YEAR ? reach : Infinity,
    weeks: WEEKS_PLANNED,
    untilPaid: input.untilPaid ?? false,
  };
}

function withTheirPast({ bills, delivered, snoozes = [] }: PlanInput): [Bill, BillPast][] {
  const deliveredByBill = delivered && byBill(delivered);
  return [...bills]
    .sort((a, b) => (a.id < b.id ? -1 : 1))
    .map((bill) => [
      bill,
      {
        delivered: deliveredByBill && (deliveredByBill.get(bill.id) ?? []),
        snoozes: snoozes.filter(({ billId }) => billId === bill.id),
      },
    ]);
}

/** One day's reminders while they are gathered. Filing them by offset saves sorting tens of thousands. */
interface DayDraft {
  billIdsByOffset: Map<number, string[]>;
  cancelBy: Pick<Reminder, 'billId' | 'offsetDays'>[];
}

function finishDay(day: Day, { billIdsByOffset, cancelBy }: DayDraft, moment: Moment): Batch {
  const fireAt = timeOn(day, moment);
  const reminders: Reminder[] = [];
  for (const [offsetDays, billIds] of [...billIdsByOffset].sort(([a], [b]) => a - b)) {
    const dueDate = addDays(day, offsetDays);
    billIds.forEach((billId) => reminders.push({ billId, dueDate, offsetDays, fireAt }));
  }
  for (const { billId, offsetDays } of cancelBy)
    reminders.push({ billId, dueDate: addDays(day, offsetDays), offsetDays, fireAt, isCancelBy: true });
  return (cancelBy.length > 0 ? reminders.sort(inPlanOrder) : reminders) as Batch;
}

/** Each day that has reminders, in order. */
function remindersByDay(input: PlanInput, span: Span): Batch[] {
  const drafts: DayDraft[] = [];
  const newDraft = (): DayDraft => ({ billIdsByOffset: new Map(), cancelBy: [] });
  for (const [bill, past] of withTheirPast(input)) {
    dueOffsets(bill, span, past).forEach((offset, day) => {
      const { billIdsByOffset } = (drafts[day] ??= newDraft());
      const billIds = billIdsByOffset.get(offset);
      if (billIds) billIds.push(bill.id);
      else billIdsByOffset.set(offset, [bill.id]);
    });
    cancelByOffsets(bill, span, past).forEach((offsetDays, day) =>
      (drafts[day] ??= newDraft()).cancelBy.push({ billId: bill.id, offsetDays }),
    );
  }
  return drafts.flatMap((draft, day) => [finishDay(addDays(span.firstDay, day), draft, input)]);
}

const earliest = (days: (Day | null | undefined)[]): Day | null =>
  days.filter((day) => typeof day === 'string').sort()[0] ?? null;

/** Everything that should be pending at this moment. */
export function planReminders(input: PlanInput): Plan {
  const { limit, dailySummary, warnsOfLapse } = input;
  const span = spanOf(input);
  const days = remindersByDay(input, span);
  const pastSpan = span.length === Infinity ? null : addDays(span.firstDay, span.length);
  const lacking = warnsOfLapse
    ? earliest([
        pastSpan,
        ...withTheirPast(input).flatMap(([bill, past]) => firstDaysLacking(bill, span, past)),
      ])
    : null;
  const needsWarnings = warnsOfLapse && (lacking !== null || days.length > limit);
  const fitted = fitWithin(days, needsWarnings ? limit - LAPSE_WARNINGS.length : limit, dailySummary);
  const { batches } = fitted;
  const firstDayLeftOut = fitted.firstDayLeftOut ?? pastSpan;

  const lapse = needsWarnings ? earliest([lacking, firstDayLeftOut]) : null;
  const warnings = lapse ? LAPSE_WARNINGS.map((after) => timeOn(addDays(lapse, after), input)) : [];
  // With a daily summary, a warning is part of its day's one notification.
  const carriers = dailySummary ? batches.filter(([{ fireAt }]) => warnings.includes(fireAt)) : [];
  return {
    ...fitted,
    firstDayLeftOut,
    lapseWarnings: warnings.filter((time) => !carriers.some(([{ fireAt }]) => fireAt === time)),
    askToOpen: new Set([...carriers, ...(firstDayLeftOut ? batches.slice(-1) : [])]),
    isCrowded: days.some((day) => byBill(day).size >= CROWD),
    get reminders() {
      return batches.flat();
    },
  };
}

/** What is called for today, whether or not its time has passed. */
export function remindersToday(input: PlanInput): Batch | undefined {
  const span = spanOf({ ...input, furtherAhead: false });
  return remindersByDay(input, { ...span, firstDay: span.today, reach: 1, length: 1 })[0];
}
