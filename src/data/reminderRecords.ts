import { addDays, type Day } from '@/domain/calendar/day';
import { Refusal } from '@/domain/ledger/refusal';
import { billOf } from '@/domain/ledger/standing';
import { DAYS_OF_TRAVEL, ownCover } from '@/domain/reminders/delivery';
import {
  isRemindableOn,
  reminderDay,
  type Notice,
  type Reminder,
  type ScheduledReminder,
  type Snooze,
} from '@/domain/reminders/reminder';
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

/** `covers` is null in a record that version 1.1.0 or earlier wrote. */
type RecordRow = Notice & { time: string; delivered: number; covers: string | null };

/** Short, because a year's plan has thousands. The day and the time are the notification's. */
type StoredCover = [billId: string, offsetDays: number, isCancelBy?: true];

const writeCovers = (covers: readonly Reminder[]): string =>
  JSON.stringify(
    covers.map(({ billId, offsetDays, isCancelBy }): StoredCover =>
      isCancelBy ? [billId, offsetDays, true] : [billId, offsetDays],
    ),
  );

function recordFrom(row: RecordRow): ScheduledReminder {
  const day = reminderDay(row);
  const covers = (JSON.parse(row.covers ?? 'null') as StoredCover[] | null)?.map(
    ([billId, offsetDays, isCancelBy]) => ({
      billId,
      dueDate: addDays(day, offsetDays),
      offsetDays,
      fireAt: row.fireAt,
      isCancelBy,
    }),
  );
  return { ...row, delivered: row.delivered === 1, covers: covers ?? ownCover(row) };
}

export const createReminderRepository = (database: Database, stamps: Stamps): ReminderRepository => ({
  getReminderSources: () =>
    database.read(async (sql) => {
      const records = await sql.all<RecordRow>(
        `SELECT notification_id AS notificationId, bill_id AS billId, due_date AS dueDate, offset_days AS offsetDays,
           fire_at AS fireAt, time, delivered, covers FROM scheduled_reminders`,
      );
      return {
        snoozes: await sql.all<Snooze>(
          'SELECT bill_id AS billId, due_date AS dueDate, remind_on AS remindOn FROM snoozes',
        ),
        records: records.map(recordFrom),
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
          covers: writeCovers(record.covers),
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
      await sql.run('DELETE FROM snoozes WHERE remind_on < ?', [addDays(today, -DAYS_OF_TRAVEL)]);
      await sql.run('REPLACE INTO snoozes (bill_id, due_date, remind_on) VALUES (?, ?, ?)', [
        billId,
        dueDate,
        addDays(today, 1),
      ]);
    }),
});
