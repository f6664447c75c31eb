import { NONE } from './questions';
import { statedStatus } from './readStatus';
import type { Remark, Row } from './row';
import { FIT } from './vocabulary';

/** The title and the headers over the row's cells, as in "Direct debit date". They speak of many rows at once. */
function mentionsAbove(row: Row): string[] {
  const { table, words } = row.reader;
  const inUse = [row.header('name'), row.header('first_due_date')];
  const overCells = row
    .remarks()
    .flatMap(({ column, header, text }) => (column || words.means(text, 'no') ? [] : header));
  return [table.title, ...inUse, ...overCells].filter(
    (text) => words.fit(text, 'autopay') >= FIT.likely && !words.fit(text, 'renewal'),
  );
}

/** Its own column decides. Where that is empty, any other cell may say so, as "Payment method: Direct debit" does. */
export function isOnAutopay(row: Row): boolean {
  const { words, positions } = row.reader;
  const own = row.cell('autopay');
  if (statedStatus(row) === 'autopay') return true;
  if (own !== undefined) return words.means(own, 'autopay') || row.isYes('autopay') === true;
  // A bill named "Auto" is for a car, and a renewal that is "Automatic" may be paid by hand.
  const isMention = ({ column, header, text }: Remark): boolean =>
    words.fit(text, 'autopay') >= FIT.likely &&
    !words.fit(header, 'renewal') &&
    !(column === 'name' && words.means(text, 'autopay'));
  const inCells = row
    .remarks()
    .filter(isMention)
    .map(({ text }) => text);
  if (inCells.some((text) => words.sureMeaningOf(text, ['autopay']) && !text.includes('?'))) return true;
  // Among other words, it may be "not on autopay".
  return [...inCells, ...('autopay' in positions ? [] : mentionsAbove(row))].some(
    (text) => row.askWord('autopay', text, [NONE, 'autopay']) !== NONE,
  );
}
