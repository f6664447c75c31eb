import type { Bill, BillRecord, BillStanding } from '@/domain/bills/bill';
import { standingOf, type BillLedger } from '@/domain/ledger/ledger';
import { compareText, foldForSearch } from '@/domain/text/text';
import type { SqlConnection, SqlValue } from '@/platform/sqlite';
import { clause, fixed, selectJson, type Clause } from './clause';
import { paymentsAsJson, toPayments, type PaymentCells } from './paymentRows';

const RECORD_AS_JSON = fixed(`json_object(
  'id', id, 'name', name, 'categoryId', category_id, 'reminderOffsets', json(reminder_offsets), 'notes', notes,
  'pausedOn', paused_on, 'endsOn', ends_on, 'instalments', instalments,
  'varies', json(iif(varies, 'true', 'false')), 'dateAmounts', json(date_amounts),
  'autopayFrom', autopay_from, 'autopayDeclined', json(autopay_declined),
  'createdAt', created_at, 'updatedAt', updated_at,
  'periods', json((SELECT json_group_array(json_object(
    'firstDueDate', first_due_date, 'repeatUnit', repeat_unit, 'repeatEvery', repeat_every,
    'daysOfMonth', json(days_of_month), 'amount', amount, 'currency', currency,
    'startsOn', starts_on, 'endsOn', periods.ends_on)) FROM periods WHERE bill_id = bills.id)))`);

function inOrder(record: BillRecord): BillRecord {
  record.periods.sort((a, b) => compareText(a.startsOn, b.startsOn));
  return record;
}

/** All of them as one value, oldest first. The standing is stored so that this never reads a payment. */
export const BILLS_AS_JSON = clause`(SELECT json_group_array(json_array(${RECORD_AS_JSON}, json(standing)))
  FROM (SELECT * FROM bills ORDER BY rowid) AS bills)`;

export type BillCells = [BillRecord, BillStanding];

export const toBills = (rows: readonly BillCells[]): Bill[] =>
  rows.map(([record, standing]) => Object.assign(inOrder(record), standing));

export const selectBills = async (sql: SqlConnection): Promise<Bill[]> =>
  toBills((await selectJson<{ bills: BillCells[] }>(sql, clause`SELECT ${BILLS_AS_JSON} AS bills`)).bills);

type LedgerCells = [BillRecord, PaymentCells[]];

const ledgersAsJson = (ids: readonly string[]): Clause => clause`
  (SELECT json_group_array(json_array(${RECORD_AS_JSON}, json(${paymentsAsJson(fixed('WHERE bill_id = bills.id'))})))
  FROM bills WHERE id IN (SELECT value FROM json_each(${JSON.stringify(ids)})))`;

const toLedger = ([record, payments]: LedgerCells): BillLedger => ({
  bill: inOrder(record),
  payments: toPayments(payments),
});

/** Of those bills that exist. */
export async function selectLedgers(sql: SqlConnection, ids: readonly string[]): Promise<BillLedger[]> {
  const { ledgers } = await selectJson<{ ledgers: LedgerCells[] }>(
    sql,
    clause`SELECT ${ledgersAsJson(ids)} AS ledgers`,
  );
  return ledgers.map(toLedger);
}

interface Counts {
  billCount: number;
  paymentCount: number;
}

/** For a write, which also needs the counts that the limits apply to. */
export async function selectLedgersAndCounts(
  sql: SqlConnection,
  ids: readonly string[],
): Promise<Counts & { ledgers: BillLedger[] }> {
  const { ledgers, ...counts } = await selectJson<Counts & { ledgers: LedgerCells[] }>(
    sql,
    clause`SELECT ${ledgersAsJson(ids)} AS ledgers,
      (SELECT count(*) FROM bills) AS billCount, (SELECT count(*) FROM payments) AS paymentCount`,
  );
  return { ledgers: ledgers.map(toLedger), ...counts };
}

export const toBillRow = (ledger: BillLedger, standing = standingOf(ledger)): Record<string, SqlValue> => {
  const { bill } = ledger;
  return {
    id: bill.id,
    name: bill.name,
    search_name: foldForSearch(bill.name),
    category_id: bill.categoryId,
    reminder_offsets: JSON.stringify(bill.reminderOffsets),
    notes: bill.notes,
    paused_on: bill.pausedOn,
    ends_on: bill.endsOn,
    instalments: bill.instalments,
    varies: Number(bill.varies),
    date_amounts: JSON.stringify(bill.dateAmounts),
    autopay_from: bill.autopayFrom,
    autopay_declined: JSON.stringify(bill.autopayDeclined),
    standing: JSON.stringify(standing),
    created_at: bill.createdAt,
    updated_at: bill.updatedAt,
  };
};

export async function updateBillRow(
  sql: SqlConnection,
  { id = null, ...row }: Record<string, SqlValue>,
): Promise<void> {
  const assignments = Object.keys(row).map((column) => `${column} = ?`);
  await sql.run(`UPDATE bills SET ${assignments.join(', ')} WHERE id = ?`, [...Object.values(row), id]);
}

export const toPeriodRows = ({ id, periods }: BillRecord): Record<string, SqlValue>[] =>
  periods.map((period) => ({
    bill_id: id,
    starts_on: period.startsOn,
    ends_on: period.endsOn,
    first_due_date: period.firstDueDate,
    repeat_unit: period.repeatUnit,
    repeat_every: period.repeatEvery,
    days_of_month: period.daysOfMonth && JSON.stringify(period.daysOfMonth),
    amount: period.amount,
    currency: period.currency,
  }));
