import type { Day } from '../calendar/day';
import type { Cause } from '../csv/importError';
import { memoize } from '../shared/memoize';

// Each stored record describes its fields once, in a file of this folder. Its SQL (data/recordSql.ts) and its CSV
// cells (below) follow from that. To add a field: add it to the type, to the description, and to the migration.

/** The currency of the record's amounts. A bill's can differ from one date to another. */
export type CurrencyOn = (day?: Day) => string;

/** A sort of value, and how it is stored and spelled. `kinds.ts` has them. */
export interface Kind<Value> {
  /** In SQL: as it is, as 0 or 1, or as JSON text. */
  storedAs: 'plain' | 'flag' | 'json';
  /** What a spreadsheet takes the cell for, and so how it may respell it. */
  looksLike: 'text' | 'word' | 'number' | 'amount' | 'percent' | 'day' | 'time' | 'yesOrNo' | 'list';
  write: (value: Value, currencyOn: CurrencyOn) => string;
  /** Takes what `write` gives, and guesses nothing: it is undefined for a cell that is spelled otherwise. */
  read: (cell: string, currencyOn: CurrencyOn) => Value | undefined;
  /** What to say of a cell that cannot be read. */
  problem: Cause;
}

export interface Field<Value> {
  /** In SQL. */
  column: string;
  /** In CSV, where that differs from `column`. */
  header?: string;
  kind: Kind<Value>;
  /**
   * For an empty cell, and for a file from before the field existed. A field without one is required.
   * Null, empty text and an empty list of days are written as an empty cell, so they must be their field's default.
   */
  default?: Value;
}

/** A field for every property, and for nothing else. */
export type Fields<Item> = { [Key in keyof Item]-?: Field<Item[Key]> };

type ValueOf<Described> = Described extends { kind: Kind<infer Value> } ? Value : never;
type KeysWithDefault<All> = {
  [Key in keyof All]: All[Key] extends { default: unknown } ? Key : never;
}[keyof All];
type Defaults<All> = { [Key in KeysWithDefault<All>]: ValueOf<All[Key]> };

export interface ListedField extends Field<unknown> {
  key: string;
  header: string;
}

/** A description as a list, for code that treats all fields alike. */
export const listFields = memoize((fields: object): ListedField[] =>
  Object.entries(fields).map(([key, field]) => ({ ...field, key, header: field.header ?? field.column })),
);

/** The fields that have a default, at that default. */
export const defaultsOf = <All extends object>(fields: All): Defaults<All> =>
  Object.fromEntries(
    listFields(fields).flatMap((field) => (field.default === undefined ? [] : [[field.key, field.default]])),
  ) as Defaults<All>;

/** One row of a CSV file, by header. */
export type Cells = Record<string, string>;

export function writeFields<Item>(fields: Fields<Item>, item: NoInfer<Item>, currencyOn: CurrencyOn): Cells {
  const cells: Cells = {};
  listFields(fields).forEach(({ key, header, kind }) => {
    cells[header] = kind.write(item[key as keyof Item], currencyOn);
  });
  return cells;
}

/** A row of a CSV file that is being read. */
export interface CellSource {
  /** A file from an earlier version lacks the later columns, and may say the same thing in another way. */
  hasColumn: (header: string) => boolean;
  /** The field's cell as the app spells it. Undefined when it is empty, or the file has no such column. */
  cellOf: (
    header: string,
    looksLike: Kind<unknown>['looksLike'],
    currencyOn: CurrencyOn,
  ) => string | undefined;
  fail: (cause: Cause, header?: string) => never;
}

const noCurrency: CurrencyOn = () => {
  throw new Error('An amount was read without its currency');
};

export function readField<Value>(field: Field<Value>, row: CellSource, currencyOn = noCurrency): Value {
  const { kind, header = field.column } = field;
  const cell = row.cellOf(header, kind.looksLike, currencyOn);
  const value = cell === undefined ? field.default : kind.read(cell, currencyOn);
  return value === undefined
    ? row.fail(cell === undefined ? { is: 'missing' } : kind.problem, header)
    : value;
}

/** A copy of this takes a fraction of the memory of an object that grew one property at a time. */
const blankOf = memoize((fields: object) =>
  Object.fromEntries(listFields(fields).map(({ key }) => [key, null])),
);

/** Reads every field but those that the caller has worked out already. */
export function readFields<Item>(
  fields: Fields<Item>,
  row: CellSource,
  currencyOn: CurrencyOn,
  known: NoInfer<Partial<Item>> = {},
): Item {
  const item: Record<string, unknown> = { ...blankOf(fields) };
  for (const field of listFields(fields)) {
    const given = known[field.key as keyof Item];
    item[field.key] = given === undefined ? readField(field, row, currencyOn) : given;
  }
  return item as Item;
}
