import type { AmountProblem } from '../amount';

export type FileProblem = 'tooBig' | 'notUtf8' | 'noHeader' | 'repeatedColumn';

export type RowProblem =
  | 'openQuote'
  | 'extraCells'
  | 'missing'
  | 'tooLong'
  | 'unknownValue'
  | 'badDate'
  | 'ambiguousDate'
  | 'badRepeat'
  | 'badPeriods'
  | 'conflict'
  | 'unknownBill'
  | 'ambiguousBill'
  | 'notADueDate'
  | 'paidInFuture'
  | 'badSplit';

export interface ImportProblem {
  file: string;
  /** As a spreadsheet numbers it. */
  row?: number;
  /** As the file spells it. */
  column?: string;
  value?: string;
  cause: { file: FileProblem } | { row: RowProblem } | { amount: AmountProblem; currency?: string };
}

export class ImportError extends Error {
  constructor(readonly problem: ImportProblem) {
    super(JSON.stringify(problem));
  }
}
