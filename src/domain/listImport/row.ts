import { isDay, type Day } from '../calendar/day';
import { withoutGuard } from '../csv/formulaGuard';
import { ImportError, type Cause, type RowProblem } from '../csv/importError';
import { MAX_CELL_LENGTH } from '../csv/limits';
import { isFilled, type SourceRow } from '../csv/rows';
import { parsePercent, type AmountProblem } from '../money/amount';
import { isCurrency } from '../money/currency';
import { readField, type CellSource, type CurrencyOn, type Kind } from '../records/fields';
import { AMOUNT_OR_ZERO, count, isTimestamp, nullable, PERCENT, YES_OR_NO } from '../records/kinds';
import { parseWholeNumber } from '../text/digits';
import { cleanText, isBlank, lengthOf } from '../text/text';
import type { Column } from './columns';
import { canMean, currenciesOf, signInHeader } from './currencySpellings';
import { DATE_ORDERS, readDate, type DateOrder } from './dateSpellings';
import type { Layout } from './matchColumns';
import { readFigureCell, takeApart, type Notation, type Price } from './numberSpellings';
import type { Questions } from './questions';
import type { Vocabulary } from './vocabulary';

/** All that the rows of one table are read with. */
export interface Reader extends Layout {
  words: Vocabulary;
  questions: Questions;
  notation: Notation;
  /** The orders of day and month that the files' dates prove. */
  orders: () => DateOrder[];
  /** The codes and signs of currencies that the file has. */
  signs: () => string[];
  /** Cells read before. A long file has few different dates. */
  days: Map<string, Day>;
}

const MEANS_EMPTY = new Set(['-', '--', '–', '—', 'n/a', 'N/A']);
const MAX_ID_LENGTH = 200;

/** Reads one row's cells. Each reader gives undefined for an empty cell and throws for a wrong one. */
export class Row implements CellSource {
  /** It comes from an export, perhaps through a spreadsheet, so its id is kept and the rules for new input do not apply. */
  readonly isExported: boolean;

  constructor(
    readonly reader: Reader,
    readonly source: SourceRow,
  ) {
    this.isExported =
      reader.table.ownKind !== undefined && Boolean(this.whole('id') && this.whole('created_at'));
  }

  fail(cause: RowProblem | Cause, header?: string): never {
    const column = header as Column | undefined;
    throw new ImportError({
      file: this.reader.table.file,
      row: this.source.number,
      column: column && (this.header(column) || undefined),
      value: column && this.whole(column),
      cause: typeof cause === 'string' ? { is: cause } : cause,
    });
  }

  /** Refuses a row whose cells may not be under their headers. */
  checkShape(): void {
    const { cells, hasOpenQuote } = this.source;
    const { table, positions } = this.reader;
    if (hasOpenQuote) this.fail('openQuote');
    if (cells.length <= table.headers.length) return;
    // An unquoted "1,200.50" makes a cell too many, and would be read as 1.
    const isCut =
      table.delimiter === ',' &&
      /\d,(\d\d|\d{3}(\.\d+)?)$/.test(cells.slice(positions.amount).slice(0, 2).join());
    if (isCut || cells.slice(table.headers.length).some(isFilled)) this.fail('extraCells');
  }

  hasColumn(header: string): boolean {
    return header in this.reader.positions;
  }

  /** Spells a cell as the export does, however a person or a spreadsheet has spelled it. */
  cellOf(header: string, looksLike: Kind<unknown>['looksLike'], currencyOn: CurrencyOn): string | undefined {
    const column = header as Column;
    if (this.whole(column) === undefined) return undefined;
    const spell = <Value>(kind: Kind<Value>, value: Value | undefined): string | undefined =>
      value === undefined ? undefined : kind.write(value, currencyOn);
    switch (looksLike) {
      case 'text':
        return this.text(column, MAX_CELL_LENGTH);
      case 'word':
        return this.cell(column);
      case 'number':
        return this.wholeNumber(column);
      case 'amount':
        return spell(AMOUNT_OR_ZERO, this.amount(column, currencyOn(), { allowZero: true }));
      case 'percent':
        return spell(PERCENT, this.percent(column));
      case 'day':
        return this.date(column);
      case 'time':
        return this.timestamp(column);
      case 'yesOrNo':
        return spell(YES_OR_NO, this.isYes(column));
      case 'list':
        return this.whole(column);
    }
  }

  header(column: Column): string {
    return this.reader.table.headers[this.reader.positions[column] ?? -1] ?? '';
  }

  /** Of any length, for a cell that holds a list. */
  whole(column: Column): string | undefined {
    const position = this.reader.positions[column];
    return position === undefined ? undefined : this.source.cells[position]?.trim() || undefined;
  }

  cell(column: Column): string | undefined {
    const cell = this.whole(column);
    if (cell && cell.length > MAX_CELL_LENGTH) this.fail({ is: 'tooLong', max: MAX_CELL_LENGTH }, column);
    return cell === undefined || MEANS_EMPTY.has(cell) ? undefined : cell;
  }

  text(column: Column, max = MAX_ID_LENGTH): string | undefined {
    const cell = this.whole(column);
    if (cell === undefined) return undefined;
    const text = this.isExported ? withoutGuard(cell) : cleanText(withoutGuard(cell));
    if (text.length > max && (text.length > 2 * max || lengthOf(text) > max))
      this.fail({ is: 'tooLong', max }, column);
    return this.isExported || !isBlank(text) ? text : undefined;
  }

  isYes(column: Column): boolean | undefined {
    const cell = this.cell(column);
    if (cell === undefined) return undefined;
    const meaning = cell === 'yes' || cell === 'no' ? cell : this.reader.words.meaningOf(cell, ['yes', 'no']);
    return (meaning ?? this.fail('notYesOrNo', column)) === 'yes';
  }

  /** In plain digits where it is a number, without the zeros that a column of decimals adds. */
  private wholeNumber(column: Column): string | undefined {
    const cell = this.cell(column);
    return cell && String(parseWholeNumber(cell.replace(/[.,]0+$/, '')) ?? cell);
  }

  count(column: Column, max: number): number | undefined {
    return readField({ column, kind: nullable(count(1, max)), default: null }, this) ?? undefined;
  }

  date(column: Column): Day | undefined {
    const cell = this.cell(column);
    if (cell === undefined) return undefined;
    const { days } = this.reader;
    if (!days.has(cell)) days.set(cell, isDay(cell) ? cell : this.spelledDate(cell, column));
    return days.get(cell);
  }

  private spelledDate(cell: string, column: Column): Day {
    const { orders, questions } = this.reader;
    const day = readDate(cell, orders()) ?? this.fail('badDate', column);
    if (day !== 'ambiguous') return day;
    // The file has dates in both orders, so no one answer would be right.
    if (orders().length > 0) this.fail('ambiguousDate', column);
    const days = DATE_ORDERS.map((order) => readDate(cell, [order]) as Day);
    const order = questions.ask('dateOrder', { topic: 'dateOrder', example: cell, days }, DATE_ORDERS);
    return days[DATE_ORDERS.indexOf(order)] as Day;
  }

  /** Where a spreadsheet has respelled a time, only its day is kept. That is enough, as times only sort lists. */
  timestamp(column: Column): string | undefined {
    const cell = this.cell(column);
    return cell === undefined || isTimestamp(cell) ? cell : `${this.date(column)}T12:00:00.000Z`;
  }

  price(column: Column): Price | undefined {
    const cell = this.cell(column);
    return cell === undefined ? undefined : takeApart(withoutGuard(cell), this.reader.words);
  }

  /** From its own column, else from beside the amount, else from the amount's header. `usual` settles a sign such as $. */
  currency(usual: string, amountColumn: Column = 'amount'): string {
    const cell = this.cell('currency');
    if (cell !== undefined && (cell === usual || isCurrency(cell))) return cell;
    const [beside, above] = [this.price(amountColumn)?.sign, signInHeader(this.header(amountColumn))];
    // Under "Amount (CAD)", the header says which dollar is meant.
    const isNarrowed = beside && above && currenciesOf(above).some((code) => canMean(beside, code));
    const sign = cell ?? (isNarrowed ? above : (beside ?? above));
    if (sign === undefined) return this.unmarkedCurrency(usual, amountColumn);
    if (canMean(sign, usual)) return usual;
    const [only, other] = currenciesOf(sign);
    if (only === undefined) return cell === undefined ? usual : this.fail('badCurrency', 'currency');
    return other
      ? this.reader.questions.ask(`currency-${sign}`, { topic: 'currency', sign }, currenciesOf(sign))
      : only;
  }

  /** In a list that names only other currencies, an amount with none may well be in one of those. */
  private unmarkedCurrency(usual: string, amountColumn: Column): string {
    const { kind, signs, questions } = this.reader;
    const sign = this.cell(amountColumn);
    if (
      kind !== 'bills' ||
      sign === undefined ||
      signs().length === 0 ||
      signs().some((other) => canMean(other, usual))
    )
      return usual;
    return questions.ask('unmarked', { topic: 'currency', sign }, [
      ...new Set(signs().flatMap(currenciesOf)),
      usual,
    ]);
  }

  /** Zero is left for the caller to judge, and so is a minus sign where `price` shows one. */
  magnitude(column: Column, currency: string): number | undefined {
    const cell = this.cell(column);
    if (cell === undefined) return undefined;
    const exported = this.isExported ? AMOUNT_OR_ZERO.read(cell, () => currency) : undefined;
    if (exported !== undefined) return exported;
    const price = this.price(column);
    if (!price || (price.sign && !canMean(price.sign, currency)))
      this.failAmount(column, 'notANumber', currency);
    const { value, problem } = readFigureCell(price.figure, currency, this.reader.notation);
    return problem ? this.failAmount(column, problem, currency) : value;
  }

  amount(column: Column, currency: string, { allowZero = false } = {}): number | undefined {
    const amount = this.magnitude(column, currency);
    if (/[^\d.]/.test(this.cell(column) ?? '') && this.price(column)?.isNegative)
      this.failAmount(column, 'negative', currency);
    return amount === 0 && !allowZero ? this.failAmount(column, 'zero', currency) : amount;
  }

  failAmount(column: Column, problem: AmountProblem, currency?: string): never {
    return this.fail({ is: 'amount', problem, currency }, column);
  }

  private percent(column: Column): number | undefined {
    const cell = this.cell(column);
    if (cell === undefined) return undefined;
    const { value, problem } = parsePercent(cell, this.reader.notation.marks()[0] === ',' ? 'de' : 'en');
    return problem ? this.failAmount(column, problem) : value;
  }
}
