import { parsePercent } from '../amount';
import { isCurrency } from '../currency';
import type { Day } from '../day';
import { lengthOf } from '../text';
import { withoutGuard, type Column } from './columns';
import { readDate, type DateOrder } from './dateSpellings';
import { ImportError, type ImportProblem, type RowProblem } from './importError';
import { readAmountCell, type DecimalMark } from './numberSpellings';
import { toWord, type Table } from './table';

const IS_YES = new Map([
  ...['yes', 'y', 'true', '1'].map((word) => [word, true] as const),
  ...['no', 'n', 'false', '0'].map((word) => [word, false] as const),
]);

/** How a file spells its dates and numbers. */
export interface Spelling {
  orders: DateOrder[];
  marks: DecimalMark[];
}

/** Reads one row's cells. Each reader gives undefined for an empty cell and throws for a wrong one. */
export class Row {
  constructor(
    private readonly table: Table,
    private readonly spelling: Spelling,
    private readonly source: Table['rows'][number],
  ) {}

  private failWith(cause: ImportProblem['cause'], column?: Column): never {
    const header = column && (this.table.headers[this.table.positions[column] ?? -1] ?? column);
    throw new ImportError({
      file: this.table.file,
      row: this.source.number,
      column: header,
      value: column && this.cell(column),
      cause,
    });
  }

  fail(problem: RowProblem, column?: Column): never {
    return this.failWith({ row: problem }, column);
  }

  cell(column: Column): string | undefined {
    return this.source.cells[this.table.positions[column] ?? -1]?.trim() || undefined;
  }

  /** Equal for two rows that say the same. */
  get content(): string {
    return this.source.cells.join('\0');
  }

  text(column: Column, maxLength = 200): string | undefined {
    const cell = this.cell(column);
    const text = cell && withoutGuard(cell);
    return text && text.length > maxLength && lengthOf(text) > maxLength
      ? this.fail('tooLong', column)
      : text;
  }

  /** `choices` is keyed by words in the form that `toWord` gives. */
  choice<Value>(column: Column, choices: ReadonlyMap<string, Value>): Value | undefined {
    const cell = this.cell(column);
    return cell === undefined
      ? undefined
      : (choices.get(cell) ?? choices.get(toWord(cell)) ?? this.fail('unknownValue', column));
  }

  isYes(column: Column): boolean | undefined {
    return this.choice(column, IS_YES);
  }

  currency(): string | undefined {
    const code = this.cell('currency')?.toUpperCase();
    return code === undefined || isCurrency(code) ? code : this.fail('unknownValue', 'currency');
  }

  date(column: Column): Day | undefined {
    const cell = this.cell(column);
    if (cell === undefined) return undefined;
    const day = readDate(cell, this.spelling.orders) ?? this.fail('badDate', column);
    return day === 'ambiguous' ? this.fail('ambiguousDate', column) : day;
  }

  /** A time that a spreadsheet has respelled keeps its day. It only orders lists. */
  timestamp(column: Column): string | undefined {
    const cell = this.cell(column);
    if (
      cell === undefined ||
      (/^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$/.test(cell) && !Number.isNaN(Date.parse(cell)))
    )
      return cell;
    return `${this.date(column)}T12:00:00.000Z`;
  }

  amount(column: Column, currency: string, { allowZero = false } = {}): number | undefined {
    const cell = this.cell(column);
    if (cell === undefined) return undefined;
    const { value, problem } = readAmountCell(cell, currency, this.table, this.spelling.marks);
    return value || (value === 0 && allowZero)
      ? value
      : this.failWith({ amount: problem ?? 'zero', currency }, column);
  }

  percent(column: Column): number | undefined {
    const cell = this.cell(column);
    if (cell === undefined) return undefined;
    const { value, problem } = parsePercent(cell, this.spelling.marks[0] === ',' ? 'de' : 'en');
    return problem ? this.failWith({ amount: problem }, column) : value;
  }
}
