import type { Bill } from '@/domain/bills/bill';
import { monthOf } from '@/domain/calendar/day';
import type { DayRange, PaymentFilter, StatusFilter } from '@/domain/history/history';
import { billsChosenBy, type RecordScope } from '@/domain/history/onTimeRecord';
import type { SearchTerm } from '@/domain/history/search';
import type { SqlConnection } from '@/platform/sqlite';
import { allOf, clause, fixed, selectJson, type Clause } from './clause';

/** The payments that the on-time figure counts: one for each date that was settled by paying. */
export const COUNTED = clause`state = 'paid' AND settles = 1`;

// Written without `=` on a column, which would lure SQLite from the index that has the payments in order.
const STATUS_CONDITIONS: Record<StatusFilter, Clause> = {
  onTime: clause`on_time`,
  late: clause`state != 'skipped' AND settles AND NOT on_time`,
  partial: clause`NOT settles`,
  skipped: clause`state != 'paid'`,
  automatic: clause`is_automatic`,
  byHand: clause`state != 'skipped' AND NOT is_automatic`,
};

const isNamed = ({ text }: SearchTerm): Clause => clause`instr(search_name, ${text})`;

/** `search_note != ''` lets SQLite use the index of the few payments that have a note. */
const hasTerm = (term: SearchTerm): Clause =>
  term.amounts.reduce(
    (others, { amount, currency }) =>
      clause`${others} OR (+amount_paid = ${amount} AND +currency = ${currency})`,
    clause`+bill_id IN (SELECT id FROM bills WHERE ${isNamed(term)})
      OR +rowid IN (SELECT rowid FROM payments WHERE search_note != '' AND instr(search_note, ${term.text}))`,
  );

const hasEveryTerm = (search: readonly SearchTerm[]): Clause =>
  allOf(...search.map((term) => clause`(${hasTerm(term)})`));

/** The bills that a search finds, by their name or by any one of their payments. Null without a search. */
export const foundBillIds = (search?: readonly SearchTerm[]): Clause =>
  search
    ? clause`(SELECT json_group_array(id) FROM bills WHERE (${allOf(...search.map(isNamed))})
        OR id IN (SELECT bill_id FROM payments WHERE ${hasEveryTerm(search)}))`
    : fixed('NULL');

/** Of all the bills, those that a scope takes. */
export async function selectChosenBills(
  sql: SqlConnection,
  bills: readonly Bill[],
  scope: RecordScope,
): Promise<Bill[]> {
  if (!scope.search) return billsChosenBy(bills, scope, null);
  const { ids } = await selectJson<{ ids: string[] }>(
    sql,
    clause`SELECT ${foundBillIds(scope.search)} AS ids`,
  );
  return billsChosenBy(bills, scope, ids);
}

export const idsOf = (bills: readonly Bill[]): Clause =>
  clause`SELECT value FROM json_each(${JSON.stringify(bills.map(({ id }) => id))})`;

export const dueIn = (range: DayRange | undefined): Clause =>
  allOf(range !== undefined && clause`due_date BETWEEN ${range.from} AND ${range.to}`);

// The unary plus keeps SQLite from walking these bills one by one and sorting all that it finds.
export const inCategory = (categoryId: number | undefined): Clause | false =>
  categoryId !== undefined && clause`+bill_id IN (SELECT id FROM bills WHERE category_id = ${categoryId})`;

const listedIn = ({ from, to }: Partial<DayRange>): Clause =>
  allOf(from !== undefined && clause`listed_on >= ${from}`, to !== undefined && clause`listed_on <= ${to}`);

/** The same days, said so that a query that adds up uses the index by month, which holds all that it needs. */
export const listedInByMonth = ({ from, to }: Partial<DayRange>): Clause =>
  allOf(
    from !== undefined && clause`listed_month >= ${monthOf(from)} AND +listed_on >= ${from}`,
    to !== undefined && clause`listed_month <= ${monthOf(to)} AND +listed_on <= ${to}`,
  );

export function conditionFor(filter: PaymentFilter, inRange = listedIn): Clause {
  const { billId, categoryId, status, currency, search } = filter;
  return allOf(
    billId !== undefined && clause`bill_id = ${billId}`,
    inCategory(categoryId),
    inRange(filter),
    status !== undefined && STATUS_CONDITIONS[status],
    currency !== undefined && clause`+currency = ${currency}`,
    search !== undefined && hasEveryTerm(search),
  );
}
