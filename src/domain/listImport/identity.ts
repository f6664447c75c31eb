import type { BillRecord } from '../bills/bill';
import { foldForSearch } from '../text/text';
import type { Row } from './row';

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

/** Makes the ids of one table's rows. A typed row gets the same id at every import, and its twin gets another. */
export function createIdMaker(): (row: Row) => string {
  const seen = new Map<string, number>();
  return (row) => {
    if (row.isExported) return row.text('id') ?? row.fail('missing', 'id');
    const print = fingerprint([...row.reader.table.headers, ...row.source.cells].join('\0'));
    seen.set(print, (seen.get(print) ?? 0) + 1);
    return `row-${print}-${seen.get(print)}`;
  };
}

const keysOf = ({ name, periods }: BillRecord): string[] =>
  periods.map(({ amount, currency, firstDueDate }) =>
    [foldForSearch(name), amount, currency, firstDueDate].join('\0'),
  );

/** Pairs typed bills with known ones, by id and then by name, price and first date. No known bill stands for two. */
export function findKnown(
  typed: readonly BillRecord[],
  known: ReadonlyMap<string, BillRecord>,
): Map<BillRecord, BillRecord> {
  const pairs = new Map<BillRecord, BillRecord>();
  const claimed = new Set<BillRecord>();
  const alike = new Map<string, BillRecord[]>();
  for (const bill of typed.length > 0 ? known.values() : [])
    for (const key of keysOf(bill)) if (!alike.get(key)?.push(bill)) alike.set(key, [bill]);

  const firstAlike = (bill: BillRecord, agrees: (notes: string) => boolean): BillRecord | undefined =>
    alike.get(keysOf(bill)[0] ?? '')?.find((other) => !claimed.has(other) && agrees(other.notes));
  const ways: ((bill: BillRecord) => BillRecord | undefined)[] = [
    (bill) => known.get(bill.id),
    (bill) => firstAlike(bill, (notes) => notes === bill.notes),
    // Notes that differ are what tells two phone lines apart.
    (bill) => firstAlike(bill, (notes) => notes === '' || bill.notes === ''),
  ];
  for (const find of ways)
    for (const bill of typed) {
      const match = pairs.has(bill) ? undefined : find(bill);
      if (match) pairs.set(bill, match);
      if (match) claimed.add(match);
    }
  return pairs;
}
