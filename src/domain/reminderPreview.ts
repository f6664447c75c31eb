import type { ReminderOffset } from './bill';
import { addDays, type Day } from './day';
import { reminderDay } from './reminder';
import { firstReminderDay, planReminders, type Moment, type RemindedBill } from './reminderPlan';
import { countsInMonths, stepOf } from './repeat';
import { currentPeriod } from './timeline';
import { openDates } from './schedule';
import { wallClockAt } from './zone';

export interface OffsetPreview {
  offset: ReminderOffset;
  day: Day;
  isPast: boolean;
  /** It falls on or before the previous due date, so the default reach usually misses it. */
  needsFurtherAhead: boolean;
}

export interface DatePreview {
  dueDate: Day;
  /** In the order in which they come. */
  offsets: OffsetPreview[];
}

/** The reminders of a bill's next date. When all of those are past, the date that is reminded follows it. */
export function previewReminders(bill: RemindedBill, moment: Moment, furtherAhead: boolean): DatePreview[] {
  const [planned] = planReminders({ ...moment, bills: [bill], limit: 1 }).reminders;
  if (!planned) return [];
  const [next = planned] = openDates(bill, { from: wallClockAt(moment.now, moment.timeZone).day, max: 1 });
  const firstDay = firstReminderDay(moment);
  const period = currentPeriod(bill);
  const outrunsRepeat = (offset: number): boolean => !countsInMonths(period) && offset >= stepOf(period);

  return [...new Set([next.dueDate, planned.dueDate])].map((dueDate) => ({
    dueDate,
    offsets: [...bill.reminderOffsets].reverse().map((offset) => ({
      offset,
      day: reminderDay({ dueDate, offsetDays: offset }),
      isPast: addDays(dueDate, -offset) < firstDay,
      needsFurtherAhead: !furtherAhead && outrunsRepeat(offset),
    })),
  }));
}
