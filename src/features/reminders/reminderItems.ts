import { placeOf, type Place } from '@/components/list/place';
import { byName, type Bill } from '@/domain/bills/bill';
import { isFinished } from '@/domain/bills/present';
import { monthOf, type Day, type Month } from '@/domain/calendar/day';
import { reminderDay, type Reminder } from '@/domain/reminders/reminder';

export type ReminderItem = { key: string } & (
  | { kind: 'month'; month: Month }
  | { kind: 'reminder'; bill: Bill; reminder: Reminder; place: Place }
  | { kind: 'silentHeading' }
  | { kind: 'silent'; bill: Bill; place: Place }
);

function pendingItems(pending: readonly Reminder[], bills: readonly Bill[], count: number): ReminderItem[] {
  const billsById = new Map(bills.map((bill) => [bill.id, bill]));
  // One more than is listed, to tell whether the last one ends its month.
  const dated = pending.slice(0, count + 1).flatMap((reminder) => {
    const bill = billsById.get(reminder.billId);
    return bill ? [{ bill, reminder, month: monthOf(reminderDay(reminder)) }] : [];
  });
  return dated.slice(0, count).flatMap(({ bill, reminder, month }, index): ReminderItem[] => {
    const place = { isFirst: dated[index - 1]?.month !== month, isLast: dated[index + 1]?.month !== month };
    const key = `${bill.id}/${reminder.fireAt}/${reminder.isCancelBy ?? false}`;
    const row = { key, kind: 'reminder', bill, reminder, place } as const;
    return place.isFirst ? [{ key: month, kind: 'month', month }, row] : [row];
  });
}

/** The first `count` pending reminders by month. After the last of all come the bills that have nothing pending. */
export function reminderItems(
  pending: readonly Reminder[],
  bills: readonly Bill[],
  count: number,
  today: Day,
  compareNames: (a: string, b: string) => number,
): ReminderItem[] {
  const byMonth = pendingItems(pending, bills, count);
  if (pending.length > count) return byMonth;
  const remindedIds = new Set(pending.map(({ billId }) => billId));
  const silent = byName(
    bills.filter((bill) => !remindedIds.has(bill.id) && !isFinished(bill, today)),
    compareNames,
  ).map((bill, index, all): ReminderItem => ({
    key: bill.id,
    kind: 'silent',
    bill,
    place: placeOf(index, all.length),
  }));
  return silent.length > 0 ? [...byMonth, { key: 'silent', kind: 'silentHeading' }, ...silent] : byMonth;
}
