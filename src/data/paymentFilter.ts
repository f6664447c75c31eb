import { monthOf } from '@/domain/calendar/day';
import type { DayRange, PaymentFilter, StatusFilter } from '@/domain/history/history';
import type { RecordScope } from '@/domain/history/onTimeRecord';
import { foldForSearch } from '@/domain/text/text';
import { allOf, clause, fixed, type Clause } from './clause';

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

const billsNamed = (folded: string): Clause =>
  clause`SELECT id FROM bills WHERE instr(search_name, ${folded})`;

/** The first test lets SQLite use the index of the few payments that have a note. */
const paymentsNoted = (folded: string): Clause =>
  clause`FROM payments WHERE search_note != '' AND instr(search_note, ${folded})`;

function billsFoundBy(search = ''): Clause | false {
  const folded = foldForSearch(search);
  return folded !== '' && clause`${billsNamed(folded)} OR id IN (SELECT bill_id ${paymentsNoted(folded)})`;
}

/** The bills whose name, or the note of one of whose payments, matches. Null without a search. */
export function foundBillIds(search?: string): Clause {
  const found = billsFoundBy(search);
  return found ? clause`(SELECT json_group_array(id) FROM (${found}))` : fixed('NULL');
}

/** Every payment of the bills chosen. */
export function ofBills({ billId, categoryId, search }: RecordScope): Clause {
  const found = billsFoundBy(search);
  // The unary plus keeps SQLite from walking these bills one by one and sorting all that it finds.
  return allOf(
    billId !== undefined && clause`bill_id = ${billId}`,
    categoryId !== undefined && clause`+bill_id IN (SELECT id FROM bills WHERE category_id = ${categoryId})`,
    found && clause`+bill_id IN (${found})`,
  );
}

const listedIn = ({ from, to }: Partial<DayRange>): Clause =>
  allOf(from !== undefined && clause`listed_on >= ${from}`, to !== undefined && clause`listed_on <= ${to}`);

/** The same days, said so that a query that adds up uses the index by month, which holds all that it needs. */
export const listedInByMonth = ({ from, to }: Partial<DayRange>): Clause =>
  allOf(
    from !== undefined && clause`listed_month >= ${monthOf(from)} AND +listed_on >= ${from}`,
    to !== undefined && clause`listed_month <= ${monthOf(to)} AND +listed_on <= ${to}`,
  );

export function conditionFor(filter: PaymentFilter, inRange = listedIn): Clause {
  const { billId, categoryId, status, search = '' } = filter;
  const folded = foldForSearch(search);
  return allOf(
    ofBills({ billId, categoryId }),
    inRange(filter),
    status !== undefined && STATUS_CONDITIONS[status],
    folded !== '' &&
      clause`(+bill_id IN (${billsNamed(folded)}) OR +rowid IN (SELECT rowid ${paymentsNoted(folded)}))`,
  );
}
