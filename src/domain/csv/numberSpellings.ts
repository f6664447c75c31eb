import { parseAmount, type Reading } from '../amount';
import { decimalsOf } from '../currency';
import { NUMBER_COLUMNS } from './columns';
import { cellsIn, type Table } from './table';

export type DecimalMark = '.' | ',';

/** 1,200 and 1.250 are the only shapes whose mark can either group or start the decimals. */
const EITHER_WAY = /^\D*[1-9]\d{0,2}([.,])\d{3}\D*$/;

/** The decimal marks that a file's own numbers prove. */
export function provenMarks(table: Table): DecimalMark[] {
  const marks = new Set<DecimalMark>();
  for (const cell of cellsIn(table, NUMBER_COLUMNS)) {
    const mark = /\d([.,])\d+\D*$/.exec(cell)?.[1] as DecimalMark | undefined;
    if (mark && !EITHER_WAY.test(cell) && cell.indexOf(mark) === cell.lastIndexOf(mark)) marks.add(mark);
  }
  return [...marks];
}

function markFor(
  cell: string,
  currency: string,
  table: Table,
  proven: readonly DecimalMark[],
): DecimalMark | null {
  if (proven.length === 1) return proven[0] ?? null;
  const ownMark = EITHER_WAY.exec(cell)?.[1] as DecimalMark | undefined;
  if (proven.length > 1 && ownMark) return null;
  // An export, known by its ids, never groups digits.
  if (ownMark && decimalsOf(currency) === 3 && table.positions.id !== undefined) return ownMark;
  return table.delimiter === ';' ? ',' : '.';
}

/** Goes by the file alone, never by the app's language, so that a file reads the same everywhere. */
export function readAmountCell(
  cell: string,
  currency: string,
  table: Table,
  proven: readonly DecimalMark[],
): Reading {
  const mark = markFor(cell, currency, table, proven);
  if (mark === null) return { problem: 'ambiguous' };
  // A column formatted to fixed decimals pads with zeros: 1000.00 for yen.
  const padding = proven.includes(mark)
    ? new RegExp(`(\\${mark}\\d{${decimalsOf(currency)}})0+(?=\\D*$)`)
    : undefined;
  return parseAmount(padding ? cell.replace(padding, '$1') : cell, mark === ',' ? 'de' : 'en', currency, {
    allowZero: true,
  });
}
