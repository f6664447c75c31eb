import { EMPTY_CELL } from './questions';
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

const isMethod = ({ reader }: Row, { column, header }: Remark): boolean =>
  !column && reader.words.fit(header, 'method') >= FIT.likely;

const askIfAutopay = (row: Row, text: string): boolean =>
  row.askWord('autopay', text, ['manual', 'autopay']) === 'autopay';

/** Its own column decides. Where that is empty, any other cell may say so, as "Payment method: Direct debit" does. */
export function isOnAutopay(row: Row): boolean {
  const { words } = row.reader;
  const own = row.cell('autopay');
  if (statedStatus(row) === 'autopay') return true;
  if (own !== undefined) return words.means(own, 'autopay') || row.isYes('autopay') === true;
  // A bill named "Auto" is for a car, and a renewal that is "Automatic" may be paid by hand.
  const isMention = (remark: Remark): boolean =>
    words.fit(remark.text, 'autopay') >= (isMethod(row, remark) ? FIT.loose : FIT.likely) &&
    !words.fit(remark.header, 'renewal') &&
    !(remark.column === 'name' && words.means(remark.text, 'autopay'));
  // Among other words it may be "not on autopay", and under another header, such as "To do", only a plan.
  const isSure = (remark: Remark): boolean =>
    words.sureMeaningOf(remark.text, ['autopay']) !== undefined &&
    !remark.text.includes('?') &&
    (isMethod(row, remark) || words.meaningOf(remark.header, ['notes', 'type']) !== undefined);
  const inCells = row.remarks().filter(isMention);
  if (inCells.some(isSure)) return true;
  return [...inCells.map(({ text }) => text), ...mentionsAbove(row)].some((text) => askIfAutopay(row, text));
}

/** For a stored bill on autopay, whose row is not. A list may just not say, and a card may be charged by itself. */
export function hasLeftAutopay(row: Row): boolean {
  if (row.cell('autopay') !== undefined) return true;
  const method = row.remarks().find((remark) => isMethod(row, remark));
  const text = method?.text ?? (row.hasColumn('autopay') ? EMPTY_CELL : undefined);
  return text !== undefined && !askIfAutopay(row, text);
}
