import type { ReminderOffset } from '../bills/bill';
import { addMonths, dayOfMonth, earlierOf, isDay, type Day } from '../calendar/day';
import { withoutGuard } from '../csv/formulaGuard';
import { ImportError, type Cause, type RowProblem } from '../csv/importError';
import { MAX_CELL_LENGTH } from '../csv/limits';
import { isFilled, type SourceRow } from '../csv/rows';
import { MAX_AMOUNT, parsePercent, type AmountProblem } from '../money/amount';
import { decimalsOf } from '../money/currency';
import { readField, type CellSource, type CurrencyOn, type Kind } from '../records/fields';
import { AMOUNT_OR_ZERO, count, isTimestamp, nullable, PERCENT, YES_OR_NO } from '../records/kinds';
import { parseWholeNumber } from '../text/digits';
import { cleanText, foldForSearch, isBlank, lengthOf } from '../text/text';
import type { Column } from './columns';
import { MATCHABLE, type ListKind, type Matchable } from './columnScores';
import { canMean } from './currencySpellings';
import {
  isDayAndMonth,
  nearestOf,
  readDate,
  readDateWithoutYear,
  readYearFirst,
  withYear,
  type DateOrder,
} from './dateSpellings';
import type { Layout } from './matchColumns';
import { readFigureCell, takeApart, type Notation, type Price } from './numberSpellings';
import type { Asking, Questions, Subject } from './questions';
import type { Term, Vocabulary } from './vocabulary';

export interface ImportContext {
  /** ISO 8601, for rows that do not say when they were made. */
  timestamp: string;
  today: Day;
  defaultCurrency: string;
  defaultOffsets: ReminderOffset[];
  suggestCategory: (name: string) => number | null;
  words: Vocabulary;
}

/** All that the rows of one table are read with. */
export interface Reader extends Layout, ImportContext {
  questions: Questions;
  notation: Notation;
  /** The orders of day and month that the files' dates prove. */
  orders: () => DateOrder[];
  /** Whether all of its dates could be like `27/04/28`, with a short year first. */
  mayStartWithYear: () => boolean;
  /** Whether each of its due dates with no full year could be like `Jun-27`, a month and a year. */
  mayGiveMonths: () => boolean;
  rowsByName: () => Map<string, SourceRow[]>;
  /** The codes and signs of currencies that the file has. */
  signs: () => string[];
  /** Whether a column of the file is of words, and not of numbers. */
  holdsText: (position: number) => boolean;
  /** Cells read before. A long file has few different dates. */
  days: Map<string, Day>;
}

/** The cells of a typed row that the review lets the person change. They are one answer, as JSON. */
export interface Correctable {
  key: string;
  cells: Partial<Record<Matchable, string>>;
}

/** Text in which a row may say more than its columns do. */
export interface Remark {
  /** None for a spare column. */
  column?: Column;
  header: string;
  text: string;
}

const CORRECTABLE: Record<ListKind, Matchable[]> = {
  bills: ['name', 'amount', 'currency', 'first_due_date', 'repeat_unit', 'ends_on', 'instalments'],
  payments: ['bill_name', 'amount', 'due_date', 'paid_date'],
};

const MEANS_EMPTY = new Set(['-', '--', '–', '—', 'n/a', 'N/A']);
const MAX_ID_LENGTH = 200;

/** Reads one row's cells. Each reader gives undefined for an empty cell and throws for a wrong one. */
export class Row implements CellSource {
  /** It comes from an export, perhaps through a spreadsheet, so its id is kept and the rules for new input do not apply. */
  readonly isExported: boolean;
  private readonly corrected?: Partial<Record<Column, string>>;
  private askedAbout?: Set<Subject['topic']>;

  constructor(
    readonly reader: Reader,
    readonly source: SourceRow,
  ) {
    this.isExported =
      reader.table.ownKind !== undefined && Boolean(this.whole('id') && this.whole('created_at'));
    const correction = this.isExported ? undefined : reader.questions.answers[this.key()];
    this.corrected = correction && JSON.parse(correction);
  }

  private key(): string {
    return `row-${this.reader.index}-${this.source.number}`;
  }

  name(): string | undefined {
    return this.whole('name') ?? this.whole('bill_name');
  }

  /** The table's rows with this one's name, itself among them. */
  namesakes(): SourceRow[] {
    return this.reader.rowsByName().get(foldForSearch(this.name() ?? '')) ?? [];
  }

  /** `failed` is a column that could not be read. */
  correctable(failed?: string): Correctable {
    const kind = this.reader.kind === 'payments' ? 'payments' : 'bills';
    const columns = MATCHABLE[kind].filter(
      (column) =>
        CORRECTABLE[kind].includes(column) || column === failed || this.corrected?.[column] !== undefined,
    );
    return {
      key: this.key(),
      cells: Object.fromEntries(columns.map((column) => [column, this.whole(column) ?? ''])),
    };
  }

  ask<Option extends string>(
    key: string,
    subject: Subject,
    options: readonly Option[],
    how?: Asking,
  ): Option {
    (this.askedAbout ??= new Set()).add(subject.topic);
    return this.reader.questions.ask(key, subject, options, { name: this.name(), ...how });
  }

  wasAsked(topic: Subject['topic']): boolean {
    return this.askedAbout?.has(topic) ?? false;
  }

  /** Asks once what a word means, for all the rows that have it in that column. */
  askWord<Option extends string>(column: Column, word: string, options: readonly Option[]): Option {
    return this.ask(
      `${column}-${foldForSearch(word)}`,
      { topic: 'word', word, header: this.header(column) },
      options,
    );
  }

  /** Which of the terms the cell means. If it is none of them, the person says, and may also choose one of `others`. */
  meaning<Known extends Term, Other extends string = never>(
    column: Column,
    terms: readonly Known[],
    others: readonly Other[] = [],
  ): Known | Other | undefined {
    const cell = this.cell(column);
    if (cell === undefined) return undefined;
    // A looser word is asked about: "cancelado" is cancelled in Spain, and paid in Peru.
    const known = terms.find((term) => term === cell) ?? this.reader.words.sureMeaningOf(cell, terms);
    return known ?? this.askWord<Known | Other>(column, cell, [...terms, ...others]);
  }

  fail(cause: RowProblem | Cause, header?: string): never {
    const column = header as Column | undefined;
    throw new ImportError({
      file: this.reader.table.file,
      row: this.source.number,
      name: this.name(),
      field: column,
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
    if (this.corrected) return;
    if (cells.slice(table.headers.length).some(isFilled)) this.fail('extraCells');
    // An unquoted "1,200.50" is two cells, and would be read as 1. A column of numbers beside it looks the same.
    const next = (positions.amount ?? NaN) + 1;
    const isOutOfPlace = cells.length > table.headers.length || this.reader.holdsText(next);
    const isCut = /^\D*[\d.]+,(\d\d?|\d{3}(\.\d+)?)\W*$/.test(`${cells[next - 1]},${cells[next]}`);
    if (
      table.delimiter === ',' &&
      !this.isExported &&
      isOutOfPlace &&
      isCut &&
      !/\.\d\d?$/.test(cells[next - 1] ?? '')
    )
      this.fail('extraCells');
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
    const cell =
      this.corrected?.[column] ?? (position === undefined ? undefined : this.source.cells[position]);
    return cell?.trim() || undefined;
  }

  /** A typed row's free text: its notes, its name, and the cells of the spare columns. */
  remarks(): Remark[] {
    if (this.isExported) return [];
    const { table, spare, words } = this.reader;
    const inSpare = spare.flatMap((position) => {
      const header = table.headers[position] ?? '';
      const text = this.source.cells[position]?.trim().slice(0, MAX_CELL_LENGTH) ?? '';
      // A notice period of "3 months" is no end, and notifications that are "disabled" are no pause.
      const isAside = words.wholeFit(header, 'noticePeriod')
        ? /^\d/.test(text)
        : words.wholeFit(header, 'reminders') && words.means(text, 'no');
      return text && !isAside ? { header, text } : [];
    });
    return [...this.remarkIn('notes'), ...this.remarkIn('name'), ...inSpare];
  }

  remarkIn(column: Column): Remark[] {
    const text = this.cell(column);
    return text ? [{ column, header: this.header(column), text }] : [];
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
    const meaning = this.meaning(column, ['yes', 'no']);
    return meaning && meaning === 'yes';
  }

  /** In plain digits where it is a number, without the zeros that a column of decimals adds. */
  private wholeNumber(column: Column): string | undefined {
    const cell = this.cell(column);
    return cell && String(parseWholeNumber(cell.replace(/[.,]0+$/, '')) ?? cell);
  }

  count(column: Column, max: number): number | undefined {
    return readField({ column, kind: nullable(count(1, max)), default: null }, this) ?? undefined;
  }

  /** A date that has no year, in the one that brings it nearest to `near`. Undefined for any other cell. */
  dateWithoutYear(column: Column, near: Day): Day | undefined {
    const cell = this.isExported ? undefined : this.cell(column);
    if (cell === undefined) return undefined;
    if (!isDayAndMonth(cell)) return readDateWithoutYear(cell, near);
    const day = this.spelledDate(withYear(cell, near), column);
    return nearestOf(Number(day.slice(5, 7)), dayOfMonth(day), near);
  }

  date(column: Column): Day | undefined {
    const cell = this.cell(column);
    if (cell === undefined) return undefined;
    const { days } = this.reader;
    if (!days.has(cell)) days.set(cell, isDay(cell) ? cell : this.spelledDate(cell, column));
    return days.get(cell);
  }

  /** An export can hold one that was paid on a clock that ran fast. */
  paidDate(): Day | undefined {
    const { today } = this.reader;
    const due = readDate(this.cell('due_date') ?? this.cell('first_due_date') ?? '', ['dayFirst']) ?? today;
    const near = earlierOf(addMonths(today, -6), due);
    const day = this.dateWithoutYear('paid_date', near) ?? this.date('paid_date');
    return day && day > today && !this.isExported ? this.fail('paidInFuture', 'paid_date') : day;
  }

  private spelledDate(cell: string, column: Column): Day {
    const { orders, mayStartWithYear, questions, today } = this.reader;
    const day = readDate(cell, orders()) ?? this.fail('badDate', column);
    // The file has dates in both orders, so no one answer would be right.
    if (day === 'ambiguous' && orders().length > 0) this.fail('ambiguousDate', column);
    const readings = new Map<DateOrder, Day>(
      day === 'ambiguous'
        ? (['dayFirst', 'monthFirst'] as const).map((order) => [order, readDate(cell, [order]) as Day])
        : [[orders()[0] ?? 'dayFirst', day]],
    );
    const yearFirst = !this.isExported && readYearFirst(cell, today);
    if (yearFirst && yearFirst !== day && mayStartWithYear()) readings.set('yearFirst', yearFirst);
    if (readings.size === 1) return day;
    const subject = { topic: 'dateOrder' as const, example: cell, days: readings };
    return (
      readings.get(questions.ask('dateOrder', subject, [...readings.keys()])) ??
      this.fail('ambiguousDate', column)
    );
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

  /** Zero is left for the caller to judge, and so is a minus sign where `price` shows one. */
  magnitude(column: Column, currency: string): number | undefined {
    const cell = this.cell(column);
    if (cell === undefined) return undefined;
    const exported = this.isExported ? AMOUNT_OR_ZERO.read(cell, () => currency) : undefined;
    if (exported !== undefined) return exported;
    const isInCents =
      /^\d{1,9}$/.test(cell) && /(^|[^a-z])(cents?|pence|minor)|Cents/.test(this.header(column));
    if (isInCents) return Number(cell);
    const price = this.price(column);
    if (!price || (price.sign && !canMean(price.sign, currency)))
      this.failAmount(column, 'notANumber', currency);
    const { value, problem } = readFigureCell(price.figure, currency, this.reader.notation);
    if (problem) this.failAmount(column, problem, currency);
    const amount = value * this.scaleOf(column);
    return amount > MAX_AMOUNT * 10 ** decimalsOf(currency)
      ? this.failAmount(column, 'tooLarge', currency)
      : amount;
  }

  /** Under "Amount (k)" or 金額（千円）, 85 may be 85,000. */
  private scaleOf(column: Column): number {
    const header = this.header(column);
    const scales = this.reader.words.scalesIn(header);
    if (scales.length === 0) return 1;
    return Number(this.ask(`scale-${header}`, { topic: 'scale', word: header }, [...scales, 1].map(String)));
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
