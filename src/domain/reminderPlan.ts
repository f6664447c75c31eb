import { isPaused } from './timeline';
import type { Bill } from './bill';
import { addDays, daysBetween, fromDayNumber, toDayNumber, type Day } from './day';
import { memoize } from './memoize';
import { reminderId, type PlannedReminder, type ReminderKey, type Snooze } from './reminder';
import { openDateOn, openDates, type Schedule } from './schedule';
import { compareText } from './text';
import { instantAt, wallClockAt, type WallTime } from './zone';

export type RemindedBill = Schedule & Pick<Bill, 'id' | 'reminderOffsets'>;

export interface Moment {
  now: number;
  timeZone: string;
  reminderTime: WallTime;
}

export interface PlanInput extends Moment {
  bills: readonly RemindedBill[];
  limit: number;
  furtherAhead?: boolean;
  snoozes?: readonly Snooze[];
  /** Ids of reminders that have been shown already. */
  delivered?: ReadonlySet<string>;
}

export interface Plan {
  /** Soonest first. */
  reminders: PlannedReminder[];
  /** The day of the soonest reminder that the limit left out. */
  firstDayLeftOut: Day | null;
}

interface Candidate extends ReminderKey {
  dayNumber: number;
}

/** Further ahead widens by these steps and stops once over the limit, so many bills do not cost a year each. */
const REACH_IN_DAYS = [1, 7, 31, 92, 366];

/** The first day whose reminder time is still to come. */
export function firstReminderDay({ now, timeZone, reminderTime }: Moment): Day {
  let day = addDays(wallClockAt(now, timeZone).day, -1);
  while (instantAt(day, reminderTime, timeZone) <= now) day = addDays(day, 1);
  return day;
}

/** The reminders of the bill's earliest open date that has any left, and all others up to `lastDayNumber`. */
function candidatesOf(
  bill: RemindedBill,
  isAhead: (candidate: Candidate) => boolean,
  firstDay: Day,
  lastDayNumber: number,
): Candidate[] {
  const offsets = bill.reminderOffsets;
  if (offsets.length === 0) return [];
  const remindersFor = (dueDate: Day): Candidate[] =>
    offsets
      .map((offsetDays) => ({
        billId: bill.id,
        dueDate,
        offsetDays,
        dayNumber: toDayNumber(dueDate) - offsetDays,
      }))
      .filter(isAhead);

  let found: Candidate[] = [];
  let from = addDays(firstDay, Math.min(...offsets));
  while (found.length === 0) {
    const next = openDates(bill, { from, max: 1 })[0];
    if (!next) return [];
    found = remindersFor(next.dueDate);
    from = addDays(next.dueDate, 1);
  }
  if (lastDayNumber < toDayNumber(firstDay)) return found;
  for (const { dueDate } of openDates(bill, {
    from,
    to: fromDayNumber(lastDayNumber + Math.max(...offsets)),
  })) {
    for (const candidate of remindersFor(dueDate))
      if (candidate.dayNumber <= lastDayNumber) found.push(candidate);
  }
  return found;
}

function snoozedCandidates(bills: readonly RemindedBill[], snoozes: readonly Snooze[]): Candidate[] {
  return snoozes
    .filter(({ billId, dueDate }) => bills.some((bill) => bill.id === billId && openDateOn(bill, dueDate)))
    .map(({ billId, dueDate, remindOn }) => ({
      billId,
      dueDate,
      offsetDays: daysBetween(remindOn, dueDate),
      dayNumber: toDayNumber(remindOn),
    }));
}

/** The soonest `count`, in order. Only the days that can hold them are sorted. */
function soonest(candidates: Candidate[], count: number): Candidate[] {
  const cutoff = Int32Array.from(candidates.map(({ dayNumber }) => dayNumber)).sort()[count - 1] ?? Infinity;
  return candidates
    .filter(({ dayNumber }) => dayNumber <= cutoff)
    .sort(
      (a, b) =>
        a.dayNumber - b.dayNumber || compareText(a.dueDate, b.dueDate) || compareText(a.billId, b.billId),
    )
    .slice(0, count);
}

/** Everything that should be pending at this moment. */
export function planReminders(input: PlanInput): Plan {
  const { limit, delivered, snoozes = [] } = input;
  const bills = input.bills.filter((bill) => !isPaused(bill));
  const firstDay = firstReminderDay(input);
  const firstDayNumber = toDayNumber(firstDay);
  const isAhead = (candidate: Candidate): boolean =>
    candidate.dayNumber >= firstDayNumber && !(delivered?.size && delivered.has(reminderId(candidate)));

  let candidates: Candidate[] = [];
  for (const reach of input.furtherAhead ? REACH_IN_DAYS : [0]) {
    const lastDayNumber = firstDayNumber + reach - 1;
    candidates = bills.flatMap((bill) => candidatesOf(bill, isAhead, firstDay, lastDayNumber));
    if (candidates.filter(({ dayNumber }) => dayNumber <= lastDayNumber).length > limit) break;
  }
  for (const snoozed of snoozedCandidates(bills, snoozes).filter(isAhead)) {
    const isTwin = ({ billId, dueDate, offsetDays }: Candidate): boolean =>
      billId === snoozed.billId && dueDate === snoozed.dueDate && offsetDays === snoozed.offsetDays;
    if (!candidates.some(isTwin)) candidates.push(snoozed);
  }

  const kept = soonest(candidates, limit + 1);
  const leftOut = kept[limit];
  const fireAtOn = memoize((dayNumber: number) =>
    instantAt(fromDayNumber(dayNumber), input.reminderTime, input.timeZone),
  );
  return {
    reminders: kept.slice(0, limit).map(({ billId, dueDate, offsetDays, dayNumber }) => ({
      billId,
      dueDate,
      offsetDays,
      fireAt: fireAtOn(dayNumber),
    })),
    firstDayLeftOut: leftOut ? fromDayNumber(leftOut.dayNumber) : null,
  };
}
