import type { ReminderOffset } from '@/domain/bill';
import { DAY, instantOfWall, MINUTE, wallAt } from '../support/fakePhone/localTime';

// The rules, stated a second time with none of the app's code. A day is a count from 1 January 1970.

export interface Recurrence {
  first: number;
  repeatUnit: 'day' | 'week' | 'month' | 'year';
  repeatEvery: number;
}

export interface ModelBill {
  id: string;
  name: string;
  offsets: ReminderOffset[];
  recurrence: Recurrence;
  /** Every date of its life, written out, where the app keeps periods. */
  dates: number[];
  /** The payment or skip of each settled date. */
  settled: Map<number, string>;
  /** The day on which each snoozed date is reminded again. */
  snoozes: Map<number, number>;
  pausedOn: number | null;
}

export interface Reminder {
  bill: ModelBill;
  due: number;
  day: number;
}

export interface Situation {
  bills: ModelBill[];
  now: number;
  timeZone: string;
  reminderTime: string;
  furtherAhead: boolean;
  limit: number;
  shown: ReadonlySet<string>;
  /** What the system holds undelivered. */
  held: Reminder[];
}

const names = new Map<number, string>();
export const dayName = (day: number) =>
  names.get(day) ?? names.set(day, new Date(day * DAY).toISOString().slice(0, 10)).get(day)!;
export const dayNumber = (name: string) => Date.parse(name) / DAY;
export const dayAt = (instant: number, timeZone: string) => Math.floor(wallAt(instant, timeZone) / DAY);

const HORIZON = dayNumber('2033-01-01');

export function datesOf({ first, repeatUnit, repeatEvery }: Recurrence) {
  const start = new Date(first * DAY);
  const nth = (count: number) => {
    const steps = count * repeatEvery;
    if (repeatUnit === 'day' || repeatUnit === 'week') return first + steps * (repeatUnit === 'week' ? 7 : 1);
    const month = start.getUTCMonth() + steps * (repeatUnit === 'year' ? 12 : 1);
    const endOfMonth = Date.UTC(start.getUTCFullYear(), month + 1, 0);
    return Math.min(Date.UTC(start.getUTCFullYear(), month, start.getUTCDate()), endOfMonth) / DAY;
  };
  const dates: number[] = [];
  while (nth(dates.length) < HORIZON) dates.push(nth(dates.length));
  return dates;
}

export const openDatesOf = ({ dates, settled, pausedOn }: ModelBill) =>
  dates.filter((date) => !settled.has(date) && date <= (pausedOn ?? Infinity));

export const isRemindable = (bill: ModelBill, due: number) =>
  bill.pausedOn === null && !bill.settled.has(due) && bill.dates.includes(due);

/** An edit leaves alone everything before this day. With nothing settled, it corrects the bill whole. */
export const editableFrom = ({ settled }: ModelBill, today: number) =>
  settled.size === 0 ? null : Math.max(today, Math.max(...settled.keys()) + 1);

export const idOf = ({ bill, due, day }: Reminder) => `${bill.id}/${dayName(due)}/${due - day}`;

export function titleOf({ bill, due, day }: Reminder) {
  const days = `${Math.abs(due - day)} ${Math.abs(due - day) === 1 ? 'day' : 'days'}`;
  if (due === day) return `${bill.name} due today`;
  return due > day ? `${bill.name} due in ${days}` : `${bill.name} is ${days} overdue`;
}

/** The reminders to set, each with its instant, and those from earlier today to show at once. */
export function calledFor(situation: Situation) {
  const { now, timeZone, furtherAhead, shown } = situation;
  const [hour, minute] = situation.reminderTime.split(':').map(Number);
  const instantOn = (day: number) => instantOfWall(day * DAY + (hour * 60 + minute) * MINUTE, timeZone);
  const today = dayAt(now, timeZone);
  const firstDay = instantOn(today) > now ? today : today + 1;
  const lastDay = furtherAhead ? firstDay + 365 : firstDay - 1;
  const isAhead = (reminder: Reminder) =>
    reminder.day >= firstDay && (reminder.day > today + 2 || !shown.has(idOf(reminder)));

  function remindersOf(bill: ModelBill) {
    const found: Reminder[] = [];
    if (bill.pausedOn !== null) return found;
    for (const due of bill.dates) {
      if (due < firstDay || bill.settled.has(due)) continue;
      if (found.length > 0 && due > lastDay + 7) break;
      const ahead = bill.offsets.map((offset) => ({ bill, due, day: due - offset })).filter(isAhead);
      found.push(...(found.length === 0 ? ahead : ahead.filter(({ day }) => day <= lastDay)));
    }
    for (const [due, day] of bill.snoozes) {
      const hasTwin = found.some((other) => other.due === due && other.day === day);
      if (isAhead({ bill, due, day }) && isRemindable(bill, due) && !hasTwin) found.push({ bill, due, day });
    }
    return found;
  }

  const late = situation.held.filter(
    ({ bill, due, day }) =>
      day === today &&
      day < firstDay &&
      isRemindable(bill, due) &&
      (bill.offsets.some((offset) => offset === due - day) || bill.snoozes.get(due) === day),
  );
  const all = situation.bills
    .flatMap(remindersOf)
    .sort((a, b) => a.day - b.day || a.due - b.due || (a.bill.id < b.bill.id ? -1 : 1));
  const room = situation.limit - late.length;
  return {
    late,
    ahead: all.slice(0, room).map((reminder) => ({ ...reminder, at: instantOn(reminder.day) })),
    setUntil: all.length > room ? dayName(all[room].day - 1) : null,
  };
}
