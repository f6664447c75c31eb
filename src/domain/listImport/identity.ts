import type { BillRecord } from '../bills/bill';
import { lastPeriod } from '../bills/timeline';
import type { SourceRow } from '../csv/rows';
import { groupBy } from '../shared/groupBy';
import { foldForSearch } from '../text/text';
import type { Row } from './row';
import type { Table } from './table';

// How an import knows what it has already. A typed row has no id, or only a row number, so it is known by what it says.

/** Two 32-bit FNV-style hashes, as text. */
function fingerprint(text: string): string {
  let [high, low] = [0x811c9dc5, 0x2545f491];
  for (let index = 0; index < text.length; index += 1) {
    high = Math.imul(high ^ text.charCodeAt(index), 0x01000193);
    low = Math.imul(low ^ text.charCodeAt(index), 0x5bd1e995);
    low ^= low >>> 15;
  }
  return [high, low].map((half) => (half >>> 0).toString(16).padStart(8, '0')).join('');
}

const printOf = ({ headers }: Table, { cells }: SourceRow): string =>
  `row-${fingerprint([...headers, ...cells].join('\0'))}`;

/** Whether one of these bills was made from one of the table's rows. */
export function gaveAnyOf(table: Table, bills: readonly BillRecord[]): boolean {
  const ids = new Set(bills.map(({ id }) => id));
  return table.rows.some((row) => ids.has(`${printOf(table, row)}-1`));
}

/** Makes the ids of one file's rows. A typed row gets the same id at every import, and its twin gets another. */
export function createIdMaker(): (row: Row) => string {
  const seen = new Map<string, number>();
  return (row) => {
    if (row.isExported) return row.text('id') ?? row.fail('missing', 'id');
    const print = printOf(row.reader.table, row.source);
    seen.set(print, (seen.get(print) ?? 0) + 1);
    return `${print}-${seen.get(print)}`;
  };
}

const hasTermsOf = ({ periods }: BillRecord, typed: BillRecord): boolean => {
  const { amount, currency, firstDueDate } = lastPeriod(typed);
  return periods.some(
    (period) =>
      period.amount === amount && period.currency === currency && period.firstDueDate === firstDueDate,
  );
};

/** Pairs typed bills with known ones, the surest way first. No known bill stands for two. */
export function findKnown(
  typed: readonly BillRecord[],
  known: ReadonlyMap<string, BillRecord>,
): Map<BillRecord, BillRecord> {
  const pairs = new Map<BillRecord, BillRecord>();
  const claimed = new Set<BillRecord>();
  const byName = groupBy(typed.length > 0 ? known.values() : [], ({ name }) => foldForSearch(name));
  const startOf = ({ name }: BillRecord): string => foldForSearch(name).slice(0, 4);
  const byStart = groupBy([...byName.values()].flat(), startOf);

  const namesake = (bill: BillRecord, fits: (other: BillRecord) => boolean): BillRecord | undefined =>
    byName.get(foldForSearch(bill.name))?.find((other) => !claimed.has(other) && fits(other));
  const ways: ((bill: BillRecord) => BillRecord | undefined)[] = [
    (bill) => known.get(bill.id),
    // Notes are what tells two phone lines apart.
    (bill) => namesake(bill, (other) => hasTermsOf(other, bill) && other.notes === bill.notes),
    (bill) => namesake(bill, (other) => hasTermsOf(other, bill)),
    (bill) => namesake(bill, (other) => other.notes === bill.notes),
    (bill) => namesake(bill, () => true),
    // "Electric" may have become "Electricity".
    (bill) => byStart.get(startOf(bill))?.find((other) => !claimed.has(other) && hasTermsOf(other, bill)),
  ];
  for (const find of ways)
    for (const bill of typed) {
      const match = pairs.has(bill) ? undefined : find(bill);
      if (match) pairs.set(bill, match);
      if (match) claimed.add(match);
    }
  return pairs;
}
