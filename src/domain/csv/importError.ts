import type { Refusal } from '../ledger/refusal';
import type { AmountProblem } from '../money/amount';

export type FileProblem =
  | 'tooBig'
  | 'tooManyRows'
  | 'rowTooLong'
  | 'notUtf8'
  | 'noHeader'
  | 'noDueDates'
  | 'cutOff'
  | 'damaged'
  | 'notABackup'
  | 'tooNew'
  | 'repeatedColumn';

export type RowProblem =
  | 'openQuote'
  | 'extraCells'
  | 'missing'
  | 'notYesOrNo'
  | 'badCurrency'
  | 'badDate'
  | 'ambiguousDate'
  | 'badRepeat'
  | 'offDays'
  | 'badList'
  | 'conflict'
  | 'unknownBill'
  | 'ambiguousBill'
  | 'notADueDate'
  | 'paidInFuture'
  | 'badSplit';

/** What is wrong, with enough to say what would be accepted. */
export type Cause =
  | { is: FileProblem | RowProblem }
  | { is: 'tooLong' | 'badCount'; max: number }
  | { is: 'refused'; refusal: Refusal }
  | { is: 'notOneOf'; accepted: readonly string[] }
  | { is: 'amount'; problem: AmountProblem; currency?: string };

export interface ImportProblem {
  file: string;
  /** As a spreadsheet numbers it. */
  row?: number;
  /** Of the row's bill. */
  name?: string;
  /** The column as the app calls it. */
  field?: string;
  /** As the file spells it. */
  column?: string;
  value?: string;
  cause: Cause;
}

export class ImportError extends Error {
  constructor(readonly problem: ImportProblem) {
    super(problem.cause.is);
  }
}

export function failFile(file: string, is: FileProblem, row?: number): never {
  throw new ImportError({ file, row, cause: { is } });
}

/** The problem that stopped a file or a row. Any other error is a fault of ours, and goes on up. */
export function problemOf(error: unknown): ImportProblem {
  if (error instanceof ImportError) return error.problem;
  throw error;
}
