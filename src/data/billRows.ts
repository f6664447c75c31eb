import type { Bill, BillRecord, BillStanding } from '@/domain/bills/bill';
import type { Period } from '@/domain/bills/timeline';
import type { BillLedger } from '@/domain/ledger/ledger';
import { standingOf } from '@/domain/ledger/standing';
import type { Payment } from '@/domain/payments/payment';
import { BILL_FIELDS } from '@/domain/records/billFields';
import { PERIOD_FIELDS } from '@/domain/records/periodFields';
import { compareText, foldForSearch } from '@/domain/text/text';
import type { SqlConnection } from '@/platform/sqlite';
import { clause, fixed, selectJson, type Clause } from './clause';
import { insertEach, updateRow } from './insertRows';
import { paymentsAsJson } from './paymentRows';
import { columnsOf, recordAsJson, type Columns } from './recordSql';

const RECORD_AS_JSON = recordAsJson(BILL_FIELDS, {
  periods: clause`SELECT json_group_array(${recordAsJson(PERIOD_FIELDS)}) FROM periods WHERE bill_id = bills.id`,
});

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

type LedgerCells = [BillRecord, Payment[]];

const ledgersAsJson = (ids: readonly string[]): Clause => clause`
  (SELECT json_group_array(json_array(${RECORD_AS_JSON}, json(${paymentsAsJson(fixed('WHERE bill_id = bills.id'))})))
  FROM bills WHERE id IN (SELECT value FROM json_each(${JSON.stringify(ids)})))`;

const toLedger = ([record, payments]: LedgerCells): BillLedger => ({
  bill: inOrder(record),
  payments,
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

type BillRow = BillRecord & { standing: BillStanding };

const BILL_COLUMNS: Columns<BillRow> = {
  ...columnsOf(BILL_FIELDS),
  search_name: ({ name }) => foldForSearch(name),
  standing: 'standing',
};

const PERIOD_COLUMNS: Columns<Period & { billId: string }> = {
  ...columnsOf(PERIOD_FIELDS),
  bill_id: 'billId',
};

export const toBillRow = (ledger: BillLedger): BillRow => ({ ...ledger.bill, standing: standingOf(ledger) });

export const insertBillRows = (sql: SqlConnection, rows: readonly BillRow[]): Promise<void> =>
  insertEach(sql, 'bills', BILL_COLUMNS, rows);

export const updateBillRow = (sql: SqlConnection, row: BillRow): Promise<void> =>
  updateRow(sql, 'bills', BILL_COLUMNS, row);

export function insertPeriods(sql: SqlConnection, bills: readonly BillRecord[]): Promise<void> {
  const rows = bills.flatMap(({ id, periods }) => periods.map((period) => ({ ...period, billId: id })));
  return insertEach(sql, 'periods', PERIOD_COLUMNS, rows);
}
