import { DAY } from '../support/fakePhone/localTime';
import { dayAt, instantOn, isAutomatic, openDatesOf, USUAL_DOLLARS, type ModelBill } from './model';

// The sentences of docs/reminders.md, asked of one calendar day at a time. Nothing here plans, orders or merges.

export interface Situation {
  now: number;
  timeZone: string;
  reminderTime: string;
  furtherAhead: boolean;
  untilPaid: boolean;
}

/** What a bill's notification on some day has to say. */
export interface Message {
  bill: ModelBill;
  day: number;
  due: number;
  overdueSince: number | undefined;
  reason: 'before' | 'untilPaid' | 'addedLate' | 'snoozed';
}

const DAYS_AFTER = [0, 1, 3, 7];

/** `hasHad` says whether the bill has had a day's notification. With `isEveryDate`, none is out of reach. */
export function messagesFor(
  bill: ModelBill,
  situation: Situation,
  hasHad: (day: number) => boolean,
  isEveryDate = false,
): (day: number) => Message | undefined {
  const { now, timeZone, reminderTime, furtherAhead, untilPaid } = situation;
  if (bill.pausedOn !== null) return () => undefined;
  const timeOn = (day: number) => instantOn(day, reminderTime, timeZone);
  const today = dayAt(now, timeZone);
  const open = openDatesOf(bill, today);
  const isOpen = new Set(open);
  const firstDay = timeOn(today) > now ? today : today + 1;

  const next = open.find((due) => bill.offsets.some((days) => due - days >= firstDay && !hasHad(due - days)));
  const isReached = (due: number) =>
    isEveryDate ||
    due <= (next ?? Infinity) ||
    (furtherAhead && bill.offsets.some((days) => due - days <= firstDay + 365));
  const nextWhenAdded = open.find((due) => due * DAY > bill.addedAt - 3 * DAY && timeOn(due) > bill.addedAt);
  const wasAddedTooLate = (due: number) =>
    due === nextWhenAdded && bill.offsets.every((days) => timeOn(due - days) <= bill.addedAt);

  function reasonFor(due: number, day: number): Message['reason'] | undefined {
    if (!isOpen.has(due) || (day >= due && isAutomatic(bill, due))) return undefined;
    if (bill.offsets.some((days) => days === due - day) && isReached(due)) return 'before';
    if (bill.snoozes.get(due) === day) return 'snoozed';
    if (bill.offsets.length === 0) return undefined;
    if (untilPaid && DAYS_AFTER.includes(day - due) && isReached(due)) return 'untilPaid';
    return due === day && wasAddedTooLate(due) ? 'addedLate' : undefined;
  }

  const snoozedDates = [...bill.snoozes.keys()];
  return (day) => {
    const wanting = [day - 7, day - 3, day - 1, day, day + 1, day + 3, day + 7, ...snoozedDates].filter(
      (due) => reasonFor(due, day),
    );
    if (wanting.length === 0 || hasHad(day)) return undefined;
    const earliest = Math.min(...wanting);
    const due = isOpen.has(day) && !isAutomatic(bill, day) ? day : earliest;
    const overdueSince = open.find((date) => date < Math.min(due, day) && !isAutomatic(bill, date));
    return { bill, day, due, overdueSince, reason: reasonFor(earliest, day)! };
  };
}

const MONTHS = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');

function spoken(date: number, on: number) {
  const [day, year] = [new Date(date * DAY), new Date(on * DAY).getUTCFullYear()];
  const name = `${MONTHS[day.getUTCMonth()]} ${day.getUTCDate()}`;
  return day.getUTCFullYear() === year ? name : `${name}, ${day.getUTCFullYear()}`;
}

const days = (count: number) => `${count} ${count === 1 ? 'day' : 'days'}`;
const AUTOPAY = 'Will be taken automatically';

/** As a notification of its own. */
export function wordsOf({ bill, day, due, overdueSince }: Message) {
  const [own, paid] = [bill.ownAmounts.get(due), bill.partPaid.get(due)];
  const isEstimate = bill.varies && own === undefined;
  const money = `$${String((own ?? USUAL_DOLLARS) - (paid ?? 0)).replace(/(?=\d{3}$)\B/, ',')}.00`;
  const facts = [`${isEstimate ? '≈' : ''}${money}${paid ? ' still to pay' : ''}`, spoken(due, day)];
  const when =
    due === day ? 'due today' : due > day ? `due in ${days(due - day)}` : `is ${days(day - due)} overdue`;
  return {
    title: `${bill.name} ${when}`,
    body: [
      [...facts, ...(isAutomatic(bill, due) ? [AUTOPAY] : [])].join(' · '),
      ...(overdueSince ? [`Also overdue since ${spoken(overdueSince, day)}`] : []),
    ].join('\n'),
    category: isAutomatic(bill, due) ? undefined : isEstimate ? 'estimate' : 'dueDate',
  };
}

/** The headings that its name stands under, in a merged one. */
export function headingsOf({ bill, day, due, overdueSince }: Message) {
  const when =
    due < day ? `${days(day - due)} overdue` : (['Today', 'Tomorrow'][due - day] ?? `In ${days(due - day)}`);
  return [
    isAutomatic(bill, due) ? `${when} · ${AUTOPAY}` : when,
    ...(overdueSince ? ['Also overdue from earlier'] : []),
  ];
}
