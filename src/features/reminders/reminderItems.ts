import { placeOf, type Place } from '@/components/list/place';
import { byName, isFinished, type Bill } from '@/domain/bills/bill';
import { monthOf, type Month } from '@/domain/calendar/day';
import { reminderDay, reminderId, type Reminder } from '@/domain/reminders/reminder';

export type ReminderItem = { key: string } & (
  | { kind: 'month'; month: Month }
  | { kind: 'reminder'; bill: Bill; reminder: Reminder; place: Place }
  | { kind: 'silentHeading' }
  | { kind: 'silent'; bill: Bill; place: Place }
);

/** What is pending by month, then the bills that have nothing pending. */
export function reminderItems(
  pending: readonly Reminder[],
  bills: readonly Bill[],
  compareNames: (a: string, b: string) => number,
): ReminderItem[] {
  const billsById = new Map(bills.map((bill) => [bill.id, bill]));
  const dated = pending.flatMap((reminder) => {
    const bill = billsById.get(reminder.billId);
    return bill ? [{ bill, reminder, month: monthOf(reminderDay(reminder)) }] : [];
  });
  const byMonth = dated.flatMap(({ bill, reminder, month }, index): ReminderItem[] => {
    const place = { isFirst: dated[index - 1]?.month !== month, isLast: dated[index + 1]?.month !== month };
    const row = {
      key: `${reminderId(reminder)}/${reminder.isCancelBy ?? false}`,
      kind: 'reminder',
      bill,
      reminder,
      place,
    } as const;
    return place.isFirst ? [{ key: month, kind: 'month', month }, row] : [row];
  });

  const remindedIds = new Set(pending.map(({ billId }) => billId));
  const silent = byName(
    bills.filter((bill) => !remindedIds.has(bill.id) && !isFinished(bill)),
    compareNames,
  ).map((bill, index, all): ReminderItem => ({
    key: bill.id,
    kind: 'silent',
    bill,
    place: placeOf(index, all.length),
  }));
  return silent.length > 0 ? [...byMonth, { key: 'silent', kind: 'silentHeading' }, ...silent] : byMonth;
}
