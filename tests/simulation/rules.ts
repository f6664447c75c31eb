import { DAY } from '../support/fakePhone/localTime';
import {
  cancelDayOf,
  dayAt,
  instantOn,
  isAutomatic,
  openDatesOf,
  USUAL_DOLLARS,
  type ModelBill,
} from './model';

// The sentences of docs/reminders.md, asked of one calendar day at a time. Nothing here plans, orders or merges.

export interface Situation {
  now: number;
  timeZone: string;
  reminderTime: string;
  furtherAhead: boolean;
  untilPaid: boolean;
  dailySummary: boolean;
}

/** What a bill has been told so far. */
export interface Told {
  onDay: (day: number) => boolean;
  ofDate: (date: number, isCancelBy: boolean) => boolean;
}

/** What a bill's notification on some day has to say: of a due date, of its last day for cancelling, or both. */
export interface Message {
  bill: ModelBill;
  day: number;
  due: number | undefined;
  cancelBy: number | undefined;
  overdueSince: number | undefined;
  reason: 'before' | 'untilPaid' | 'weekly' | 'untold' | 'snoozed' | 'cancelBy';
}

const DAYS_AFTER = [0, 1, 3, 7];
const DAYS_BEFORE_CANCELLING = [1, 3, 7];

/**
 * `planned` is what has to be pending. With `everyDate`, no date is out of reach. With `forEver` the weekly
 * reminders have no end either, which is what the bill would get if the app ran every day.
 */
export function messagesFor(
  bill: ModelBill,
  situation: Situation,
  told: Told,
  extent: 'planned' | 'everyDate' | 'forEver' = 'planned',
): (day: number) => Message | undefined {
  const { now, timeZone, reminderTime, furtherAhead, untilPaid } = situation;
  const today = dayAt(now, timeZone);
  const open = openDatesOf(bill, today);
  if (bill.pausedOn !== null || open.length === 0) return () => undefined;
  const isOpen = new Set(open);
  const firstDay = instantOn(today, reminderTime, timeZone) > now ? today : today + 1;
  const hasOneAhead = (date: number, offsets: number[]) =>
    offsets.some((days) => date - days >= firstDay && !told.onDay(date - days));

  const next = open.find((due) => hasOneAhead(due, bill.offsets)) ?? Infinity;
  const isReached = (due: number) =>
    extent !== 'planned' ||
    due <= next ||
    (furtherAhead && bill.offsets.some((days) => due - days <= firstDay + 365));
  const oldest = open.find((due) => !isAutomatic(bill, due)) ?? Infinity;
  function isWeekly(due: number, day: number) {
    if (due !== oldest || day - due < 14 || (day - due) % 7 !== 0) return false;
    // Fewer than four come before it.
    return extent === 'forEver' || (due < today && (day - 28 < firstDay || day - 28 < due + 14));
  }

  function reasonFor(due: number, day: number): Message['reason'] | undefined {
    if (!isOpen.has(due) || (day >= due && isAutomatic(bill, due))) return undefined;
    if (bill.offsets.some((days) => days === due - day) && isReached(due)) return 'before';
    if (bill.snoozes.get(due) === day) return 'snoozed';
    if (bill.offsets.length === 0) return undefined;
    if (untilPaid && DAYS_AFTER.includes(day - due) && isReached(due)) return 'untilPaid';
    if (untilPaid && isWeekly(due, day)) return 'weekly';
    return due === day && due < next && !told.ofDate(due, false) ? 'untold' : undefined;
  }

  const nextCancelDay = cancelDayOf(bill, extent === 'everyDate' ? today : firstDay, today) ?? Infinity;
  const followingCancelDay =
    (extent === 'forEver' && cancelDayOf(bill, nextCancelDay + 1, today)) || Infinity;
  function cancelByOn(day: number) {
    const last = day <= nextCancelDay ? nextCancelDay : followingCancelDay;
    const isUntold = !hasOneAhead(last, DAYS_BEFORE_CANCELLING) && !told.ofDate(last, true);
    return DAYS_BEFORE_CANCELLING.includes(last - day) || (last === day && isUntold) ? last : undefined;
  }

  const otherDates = [...bill.snoozes.keys(), oldest];
  return (day) => {
    const near = [day - 7, day - 3, day - 1, day, day + 1, day + 3, day + 7];
    const wanting = [...near, ...otherDates].filter((due) => reasonFor(due, day));
    const cancelBy = cancelByOn(day);
    if ((wanting.length === 0 && cancelBy === undefined) || told.onDay(day)) return undefined;
    if (wanting.length === 0)
      return { bill, day, due: undefined, cancelBy, overdueSince: undefined, reason: 'cancelBy' };
    const earliest = Math.min(...wanting);
    const due = isOpen.has(day) && !isAutomatic(bill, day) ? day : earliest;
    const overdueSince = oldest < Math.min(due, day) ? oldest : undefined;
    return { bill, day, due, cancelBy, overdueSince, reason: reasonFor(earliest, day)! };
  };
}

const MONTHS = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');

function spoken(date: number, on: number) {
  const [day, year] = [new Date(date * DAY), new Date(on * DAY).getUTCFullYear()];
  const name = `${MONTHS[day.getUTCMonth()]} ${day.getUTCDate()}`;
  return day.getUTCFullYear() === year ? name : `${name}, ${day.getUTCFullYear()}`;
}

const AUTOPAY = 'Will be paid automatically';
const isEstimate = (bill: ModelBill, due: number) => bill.varies && !bill.ownAmounts.has(due);

function amountOf(bill: ModelBill, due: number) {
  const dollars = (bill.ownAmounts.get(due) ?? USUAL_DOLLARS) - (bill.partPaid.get(due) ?? 0);
  return `${isEstimate(bill, due) ? '≈' : ''}$${String(dollars).replace(/(?=\d{3}$)\B/, ',')}.00`;
}

function dueWords({ bill, day, overdueSince }: Message, due: number) {
  const facts = [`${amountOf(bill, due)}${bill.partPaid.has(due) ? ' still to pay' : ''}`, spoken(due, day)];
  const when =
    ['was due yesterday', 'due today', 'due tomorrow'][due - day + 1] ??
    (due > day ? `due in ${due - day} days` : `is ${day - due} days overdue`);
  return {
    title: `${bill.name} ${when}`,
    body: [
      [...facts, ...(isAutomatic(bill, due) ? [AUTOPAY] : [])].join(' · '),
      ...(overdueSince ? [`Also overdue since ${spoken(overdueSince, day)}`] : []),
    ].join('\n'),
    category: isAutomatic(bill, due) ? undefined : isEstimate(bill, due) ? 'estimate' : 'dueDate',
  };
}

function cancelWords({ bill, day }: Message, last: number) {
  const near = ['today', 'tomorrow'][last - day];
  return {
    title: `${bill.name}: ${near ? `${near} is the last day` : `${last - day} days left`} to cancel`,
    body: `If you no longer want it, cancel by ${spoken(last, day)}`,
    category: undefined,
  };
}

/** As a notification of its own. Of two dates the earlier leads, and the last day for cancelling on a tie. */
export function wordsOf(message: Message) {
  const { due, cancelBy } = message;
  if (cancelBy === undefined) return dueWords(message, due!);
  if (due === undefined) return cancelWords(message, cancelBy);
  const both = [cancelWords(message, cancelBy), dueWords(message, due)];
  const [first, second] = due < cancelBy ? both.reverse() : both;
  return { ...first, body: [first.body, second.title, second.body].join('\n') };
}

/** The lines that it adds to a merged one, each as its heading and its own entry, sorted. */
export function entriesOf({ bill, day, due, cancelBy, overdueSince }: Message, withAmount: boolean) {
  const when = (date: number) =>
    ['Due yesterday', 'Today', 'Tomorrow'][date - day + 1] ??
    (date > day ? `In ${date - day} days` : `${day - date} days overdue`);
  const entries = [];
  if (due !== undefined) {
    const heading = isAutomatic(bill, due) ? `${when(due)} · ${AUTOPAY}` : when(due);
    entries.push(`${heading}: ${bill.name}${withAmount ? ` (${amountOf(bill, due)})` : ''}`);
  }
  if (cancelBy !== undefined) entries.push(`${when(cancelBy)} · Last day to cancel: ${bill.name}`);
  if (overdueSince) entries.push(`Earlier payments are also overdue: ${bill.name}`);
  return entries.sort();
}
