import type { Bill } from '../bills/bill';
import { openDateOn } from '../bills/schedule';
import { addDays, DAY_MS } from '../calendar/day';
import { DAYS_OF_TRAVEL, ownCover } from './delivery';
import { todayOf, type Moment } from './plan';
import { isStillTrueOn, reminderDay, type Notice, type Reminder, type ScheduledReminder } from './reminder';

/** Some Android phones drop new notifications from an app that shows 24. */
const MOST_IN_TRAY = 20;

const subjectOf = ({ billId, dueDate, isCancelBy }: Reminder): string =>
  `${billId}/${dueDate}/${isCancelBy ? 'cancel' : 'pay'}`;

/**
 * The ids to take out of the tray. A notification stays while it is the newest word on something still to be done,
 * and is among the twenty newest. Today's are never taken for their number, as they may not have been read.
 */
export function outdatedInTray(
  shown: readonly Notice[],
  records: readonly ScheduledReminder[],
  bills: ReadonlyMap<string, Bill>,
  moment: Moment,
): string[] {
  const today = todayOf(moment);
  const coversById = new Map(records.map(({ notificationId, covers }) => [notificationId, covers]));
  const stands = (reminder: Reminder): boolean => {
    const bill = bills.get(reminder.billId);
    return bill !== undefined && isStillTrueOn(bill, reminder, today);
  };
  const told = new Set<string>();
  const outdated: string[] = [];
  let kept = 0;
  for (const notice of [...shown].sort((a, b) => b.fireAt - a.fireAt)) {
    const covers = coversById.get(notice.notificationId) ?? ownCover(notice);
    const news = covers
      .filter(stands)
      .map(subjectOf)
      .filter((subject) => !told.has(subject));
    // An old merged one has lost its record, so it stays for as long as there are bills.
    const saysSomething = covers.length > 0 ? news.length > 0 : bills.size > 0;
    const day = reminderDay(notice);
    const cameOnWrongClock = day >= addDays(today, DAYS_OF_TRAVEL);
    if (saysSomething && !cameOnWrongClock && (kept < MOST_IN_TRAY || day >= today)) {
      kept += 1;
      news.forEach((subject) => told.add(subject));
    } else outdated.push(notice.notificationId);
  }
  return outdated;
}

/** A receipt offers Undo for a day, unless its payment has been taken back in the app. */
export function isReceiptOutdated(
  { billId, dueDate, fireAt }: Notice,
  bills: ReadonlyMap<string, Bill>,
  now: number,
): boolean {
  const bill = bills.get(billId ?? '');
  return !bill || openDateOn(bill, dueDate) !== undefined || now - fireAt > DAY_MS;
}
