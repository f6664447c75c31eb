import type { Bill } from '@/domain/bills/bill';
import type { Day } from '@/domain/calendar/day';
import type { RecordScope } from '@/domain/history/onTimeRecord';
import { countOverdueRows, type StatementSource } from '@/domain/history/statement';
import type { SqlConnection } from '@/platform/sqlite';
import { clause, selectJson, type Clause } from './clause';
import { dueIn, idsOf, selectChosenBills } from './paymentFilter';
import { selectPayments } from './paymentRows';

/** SQLite finds each bill's range in the index by bill and due date, so it reads no other payment. */
const listed = (bills: readonly Bill[], { range }: RecordScope): Clause =>
  clause`WHERE bill_id IN (${idsOf(bills)}) AND ${dueIn(range)}`;

export async function countStatementRows(
  sql: SqlConnection,
  allBills: readonly Bill[],
  scope: RecordScope,
  today: Day,
): Promise<number> {
  const bills = await selectChosenBills(sql, allBills, scope);
  const { count } = await selectJson<{ count: number }>(
    sql,
    clause`SELECT json(count(*)) AS count FROM payments ${listed(bills, scope)}`,
  );
  return count + countOverdueRows(bills, scope.range, today);
}

export async function selectStatement(
  sql: SqlConnection,
  allBills: readonly Bill[],
  scope: RecordScope,
): Promise<StatementSource> {
  const bills = await selectChosenBills(sql, allBills, scope);
  const inOrder = clause`${listed(bills, scope)} ORDER BY due_date, paid_date NULLS LAST, created_at, id`;
  return { bills, payments: await selectPayments(sql, inOrder) };
}
