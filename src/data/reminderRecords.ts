import { addDays, type Day } from '@/domain/calendar/day';
import { billOf } from '@/domain/ledger/ledger';
import { Refusal } from '@/domain/ledger/refusal';
import { DAYS_KEPT_AFTER_DELIVERY } from '@/domain/reminders/delivery';
import { isRemindableOn, type ScheduledReminder, type Snooze } from '@/domain/reminders/reminder';
import { selectLedgers } from './billRows';
import type { Database } from './database';
import { insertRows } from './insertRows';
import type { Stamps } from './stamps';

export interface ReminderSources {
  snoozes: Snooze[];
  records: ScheduledReminder[];
}

export interface ReminderRepository {
  /** Read together, so that no write falls between them. */
  getReminderSources: () => Promise<ReminderSources>;
  replaceReminderRecords: (records: readonly ScheduledReminder[]) => Promise<void>;
  /** Refuses when no reminder would come of it. */
  snoozeUntilTomorrow: (billId: string, dueDate: Day) => Promise<void>;
}

export const createReminderRepository = (database: Database, stamps: Stamps): ReminderRepository => ({
  getReminderSources: () =>
    database.read(async (sql) => {
      const records = await sql.all<Omit<ScheduledReminder, 'delivered'> & { delivered: number }>(
        `SELECT notification_id AS notificationId, bill_id AS billId, due_date AS dueDate, offset_days AS offsetDays,
           fire_at AS fireAt, time, delivered FROM scheduled_reminders`,
      );
      return {
        snoozes: await sql.all<Snooze>(
          'SELECT bill_id AS billId, due_date AS dueDate, remind_on AS remindOn FROM snoozes',
        ),
        records: records.map((record) => ({ ...record, delivered: record.delivered === 1 })),
      };
    }),

  replaceReminderRecords: (records) =>
    database.write(async (sql) => {
      // A bill may have been deleted since the plan was made.
      const billIds = new Set((await sql.all<{ id: string }>('SELECT id FROM bills')).map(({ id }) => id));
      const rows = records
        .filter(({ billId }) => (billId === null ? billIds.size > 0 : billIds.has(billId)))
        .map((record) => ({
          notification_id: record.notificationId,
          bill_id: record.billId,
          due_date: record.dueDate,
          offset_days: record.offsetDays,
          fire_at: record.fireAt,
          time: record.time,
          delivered: Number(record.delivered),
        }));
      await sql.run('DELETE FROM scheduled_reminders');
      await insertRows(sql, 'scheduled_reminders', rows);
    }),

  snoozeUntilTomorrow: (billId, dueDate) =>
    database.write(async (sql) => {
      const [ledger] = await selectLedgers(sql, [billId]);
      if (!ledger) throw new Refusal('billGone');
      const today = stamps.today();
      if (!isRemindableOn(billOf(ledger), dueDate, addDays(today, 1))) throw new Refusal('notOwed');
      await sql.run('DELETE FROM snoozes WHERE remind_on < ?', [addDays(today, -DAYS_KEPT_AFTER_DELIVERY)]);
      await sql.run('REPLACE INTO snoozes (bill_id, due_date, remind_on) VALUES (?, ?, ?)', [
        billId,
        dueDate,
        addDays(today, 1),
      ]);
    }),
});
