import { placeOf, type Place } from '@/components/list/CardSlice';
import { isPaused } from '@/domain/timeline';
import type { Bill } from '@/domain/bill';
import type { Day } from '@/domain/day';
import { compareText } from '@/domain/text';
import { wallClockAt, type WallTime } from '@/domain/zone';
import type { PendingReminder } from '@/platform/notifications/ReminderScheduler';

/** Why a bill that wants reminders has none. */
export type Obstacle = 'off' | 'limit' | 'failed';

export type ReminderItem = { key: string } & (
  | { kind: 'day'; day: Day }
  | { kind: 'reminder'; bill: Bill; reminder: PendingReminder; day: Day; time: WallTime; place: Place }
  | { kind: 'silentHeading' }
  | { kind: 'silent'; bill: Bill; why: Obstacle | 'paused' | 'noneChosen'; place: Place }
);

/** What is pending by day, then the bills that have nothing pending. */
export function reminderItems(
  pending: readonly PendingReminder[],
  bills: readonly Bill[],
  timeZone: string,
  obstacle: Obstacle,
): ReminderItem[] {
  const billsById = new Map(bills.map((bill) => [bill.id, bill]));
  const timed = [...pending]
    .sort((a, b) => a.fireAt - b.fireAt || compareText(a.dueDate, b.dueDate) || compareText(a.title, b.title))
    .flatMap((reminder) => {
      const bill = billsById.get(reminder.billId);
      return bill ? [{ bill, reminder, ...wallClockAt(reminder.fireAt, timeZone) }] : [];
    });
  const byDay = timed.flatMap((entry, index): ReminderItem[] => {
    const place = {
      isFirst: timed[index - 1]?.day !== entry.day,
      isLast: timed[index + 1]?.day !== entry.day,
    };
    const row = { key: entry.reminder.notificationId, kind: 'reminder', ...entry, place } as const;
    return place.isFirst ? [{ key: entry.day, kind: 'day', day: entry.day }, row] : [row];
  });

  const remindedIds = new Set(pending.map(({ billId }) => billId));
  const silent = bills
    .filter(({ id }) => !remindedIds.has(id))
    .map((bill, index, all): ReminderItem => {
      const ownReason = bill.reminderOffsets.length === 0 ? 'noneChosen' : obstacle;
      return {
        key: bill.id,
        kind: 'silent',
        bill,
        why: isPaused(bill) ? 'paused' : ownReason,
        place: placeOf(index, all.length),
      };
    });
  return silent.length > 0 ? [...byDay, { key: 'silent', kind: 'silentHeading' }, ...silent] : byDay;
}
