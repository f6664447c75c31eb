import type { UnparseConfig } from 'papaparse';

/**
 * Text that a spreadsheet would run as a formula is exported with a leading apostrophe. So is text that starts
 * with an apostrophe before such a sign, which lets the import remove exactly one.
 */
export const NEEDS_GUARD = /^'*[=+\-@\t\r＝＋－＠]/;

export const withoutGuard = (cell: string): string =>
  cell[0] === "'" && NEEDS_GUARD.test(cell) ? cell.slice(1) : cell;

export const BYTE_ORDER_MARK = '\ufeff';

export const SAFE_FOR_SPREADSHEETS: UnparseConfig = {
  escapeFormulae: NEEDS_GUARD,
  // Many spreadsheets split a row at a bare semicolon or tab too, and would run what follows if it looks like a formula.
  quotes: true,
};
