import type { Bill, BillRecord } from '@/domain/bill';
import type { Day } from '@/domain/day';
import { Refusal } from '@/domain/refusal';
import { earliestOpenDate, type Timeline } from '@/domain/schedule';
import { compareText, foldForSearch } from '@/domain/text';
import type { SqlConnection, SqlValue } from '@/platform/sqlite';

// next_due_date is stored so that reading a bill never reads its history, only the dates settled after it.
const BILL_AS_JSON = `json_object(
  'id', id, 'name', name, 'categoryId', category_id, 'reminderOffsets', json(reminder_offsets), 'notes', notes,
  'pausedOn', paused_on, 'nextDueDate', next_due_date, 'createdAt', created_at, 'updatedAt', updated_at,
  'periods', json((SELECT json_group_array(json_object(
    'startsOn', starts_on, 'endsOn', ends_on, 'firstDueDate', first_due_date, 'repeatUnit', repeat_unit,
    'repeatEvery', repeat_every, 'amount', amount, 'currency', currency)) FROM periods WHERE bill_id = bills.id)),
  'settledAhead', json((SELECT json_group_array(due_date) FROM payments WHERE bill_id = bills.id AND due_date > next_due_date)),
  'lastSettledDate', (SELECT max(due_date) FROM payments WHERE bill_id = bills.id))`;

/** Oldest first, or the one with this id. */
export async function selectBills(sql: SqlConnection, id?: string): Promise<Bill[]> {
  const rows = await sql.all<{ bill: string }>(
    `SELECT ${BILL_AS_JSON} AS bill FROM bills ${id === undefined ? '' : 'WHERE id = ?'} ORDER BY created_at, rowid`,
    id === undefined ? [] : [id],
  );
  return rows.map((row) => {
    const bill = JSON.parse(row.bill) as Bill;
    bill.periods.sort((a, b) => compareText(a.startsOn, b.startsOn));
    return bill;
  });
}

export async function requireBill(sql: SqlConnection, id: string): Promise<Bill> {
  const [bill] = await selectBills(sql, id);
  if (!bill) throw new Refusal('billGone');
  return bill;
}

export const toBillRow = (bill: BillRecord): Record<string, SqlValue> => ({
  id: bill.id,
  name: bill.name,
  search_name: foldForSearch(bill.name),
  category_id: bill.categoryId,
  reminder_offsets: JSON.stringify(bill.reminderOffsets),
  notes: bill.notes,
  paused_on: bill.pausedOn,
  created_at: bill.createdAt,
  updated_at: bill.updatedAt,
});

export const toPeriodRows = ({ id, periods }: BillRecord): Record<string, SqlValue>[] =>
  periods.map((period) => ({
    bill_id: id,
    starts_on: period.startsOn,
    ends_on: period.endsOn,
    first_due_date: period.firstDueDate,
    repeat_unit: period.repeatUnit,
    repeat_every: period.repeatEvery,
    amount: period.amount,
    currency: period.currency,
  }));

export async function storeNextDueDate(
  sql: SqlConnection,
  id: string,
  nextDueDate: Day | null,
): Promise<void> {
  await sql.run('UPDATE bills SET next_due_date = ? WHERE id = ?', [nextDueDate, id]);
}

/** Ends every write that can open a date, since that date may be the earliest. */
export async function refreshNextDueDate(sql: SqlConnection, bill: Timeline & { id: string }): Promise<void> {
  const [row] = await sql.all<{ settled: string | null }>(
    'SELECT group_concat(due_date) AS settled FROM payments WHERE bill_id = ?',
    [bill.id],
  );
  await storeNextDueDate(sql, bill.id, earliestOpenDate(bill, row?.settled?.split(',') ?? []));
}
