import type { ReminderOffset } from '@/domain/bills/bill';
import { DAY, instantOfWall, MINUTE, wallAt } from '../support/fakePhone/localTime';

// A household as a person would write it on a calendar, with none of the app's code. A day is a count from 1 January 1970.

export interface Recurrence {
  first: number;
  repeatUnit: 'day' | 'week' | 'month' | 'year';
  repeatEvery: number;
  daysOfMonth?: number[];
}

export interface ModelBill {
  id: string;
  name: string;
  offsets: ReminderOffset[];
  /** Every date of its life, written out, where the app keeps periods. */
  dates: number[];
  instalments: number | null;
  autopayFrom: number | null;
  /** The dates that autopay has paid, and those that it leaves because the person opened them again. */
  autopaid: Set<number>;
  declined: Set<number>;
  varies: boolean;
  /** The dates paid or skipped by hand. */
  settled: Map<number, { id: string; isSkip: boolean }>;
  /** In dollars. */
  ownAmounts: Map<number, number>;
  partPaid: Map<number, number>;
  /** The day on which each snoozed date is reminded again. */
  snoozes: Map<number, number>;
  pausedOn: number | null;
  cancelBy: number | null;
  isYearly: boolean;
  /** By hand. */
  isEnded: boolean;
}

export const USUAL_DOLLARS = 1200;

const names = new Map<number, string>();
export const dayName = (day: number) =>
  names.get(day) ?? names.set(day, new Date(day * DAY).toISOString().slice(0, 10)).get(day)!;
export const dayNumber = (name: string) => Date.parse(name) / DAY;
export const dayAt = (instant: number, timeZone: string) => Math.floor(wallAt(instant, timeZone) / DAY);

export function instantOn(day: number, time: string, timeZone: string) {
  const [hour, minute] = time.split(':').map(Number);
  return instantOfWall(day * DAY + (hour * 60 + minute) * MINUTE, timeZone);
}

const HORIZON = dayNumber('2031-01-01');

export function datesOf({ first, repeatUnit, repeatEvery, daysOfMonth }: Recurrence) {
  const start = new Date(first * DAY);
  const cycle = (count: number) => {
    const steps = count * repeatEvery;
    if (repeatUnit === 'day' || repeatUnit === 'week')
      return [first + steps * (repeatUnit === 'week' ? 7 : 1)];
    const month = start.getUTCMonth() + steps * (repeatUnit === 'year' ? 12 : 1);
    const endOfMonth = Date.UTC(start.getUTCFullYear(), month + 1, 0);
    return (daysOfMonth ?? [start.getUTCDate()]).map(
      (date) => Math.min(Date.UTC(start.getUTCFullYear(), month, date), endOfMonth) / DAY,
    );
  };
  const dates = new Set<number>();
  for (let count = 0; cycle(count)[0] < HORIZON; count += 1) for (const date of cycle(count)) dates.add(date);
  return [...dates].filter((date) => date >= first);
}

export const isAutomatic = ({ autopayFrom, declined }: ModelBill, date: number) =>
  date >= (autopayFrom ?? Infinity) && !declined.has(date);

/** What autopay has paid stays paid after a flight west. */
export function recordAutopay(bill: ModelBill, today: number) {
  for (const date of bill.dates)
    if (
      date <= Math.min(today, bill.pausedOn ?? Infinity) &&
      isAutomatic(bill, date) &&
      !bill.settled.has(date)
    )
      bill.autopaid.add(date);
}

export function openDatesOf(bill: ModelBill, today: number) {
  const { dates, settled, pausedOn, instalments } = bill;
  const paidByHand = [...settled.values()].filter(({ isSkip }) => !isSkip).length;
  return dates
    .filter((date) => !settled.has(date) && !bill.autopaid.has(date) && date <= (pausedOn ?? Infinity))
    .slice(0, Math.max(0, (instalments ?? Infinity) - paidByHand))
    .filter((date) => date > today || !isAutomatic(bill, date));
}

/** The first last day for cancelling from `from` on. A yearly bill's comes round every year. */
export function cancelDayOf(bill: ModelBill, from: number, today: number) {
  if (bill.cancelBy === null || bill.isEnded || bill.pausedOn !== null) return undefined;
  if (openDatesOf(bill, today).length === 0) return undefined;
  const days = bill.isYearly
    ? datesOf({ first: bill.cancelBy, repeatUnit: 'year', repeatEvery: 1 })
    : [bill.cancelBy];
  return days.find((day) => day >= from);
}
