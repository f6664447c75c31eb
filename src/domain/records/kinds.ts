import { isDay, type Day } from '../calendar/day';
import { decimalsOf, isCurrency } from '../money/currency';
import { toDecimalString } from '../money/money';
import { memoize } from '../shared/memoize';
import { lengthOf } from '../text/text';
import type { Kind } from './fields';

/** Null is an empty cell, so such a field has `default: null`. */
export const nullable = <Value>(kind: Kind<Value>): Kind<Value | null> => ({
  ...kind,
  write: (value, currencyOn) => (value === null ? '' : kind.write(value, currencyOn)),
});

/** The same kind, refusing the values that fail a test. */
export const where = <Value>(
  kind: Kind<Value>,
  isAllowed: (value: Value) => boolean,
  problem = kind.problem,
): Kind<Value> => ({
  ...kind,
  problem,
  read(cell, currencyOn) {
    const value = kind.read(cell, currencyOn);
    return value !== undefined && isAllowed(value) ? value : undefined;
  },
});

const stringKind = (
  looksLike: Kind<string>['looksLike'],
  isAllowed: (cell: string) => boolean,
  problem: Kind<string>['problem'],
): Kind<string> => ({
  storedAs: 'plain',
  looksLike,
  write: (value) => value,
  read: (cell) => (isAllowed(cell) ? cell : undefined),
  problem,
});

/** Of at most `max` characters. An emoji is one character, though it adds two to `length`. */
export const text = (max: number): Kind<string> =>
  stringKind('text', (cell) => cell.length <= max || (cell.length <= 2 * max && lengthOf(cell) <= max), {
    is: 'tooLong',
    max,
  });

export const ID = text(200);
export const CURRENCY = stringKind('text', isCurrency, { is: 'badCurrency' });
export const DAY: Kind<Day> = stringKind('day', memoize(isDay), { is: 'badDate' });

const ISO_TIME = /^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])T([01]\d|2[0-3]):[0-5]\d:[0-5]\d\.\d{3}Z$/;
export const isTimestamp = (cell: string): boolean => ISO_TIME.test(cell);
export const TIMESTAMP = stringKind('time', isTimestamp, { is: 'badDate' });

export const oneOf = <Word extends string>(accepted: readonly Word[]): Kind<Word> => ({
  storedAs: 'plain',
  looksLike: 'word',
  write: (word) => word,
  read: (cell) => accepted.find((word) => word.toLowerCase() === cell.toLowerCase()),
  problem: { is: 'notOneOf', accepted },
});

export const YES_OR_NO: Kind<boolean> = {
  storedAs: 'flag',
  looksLike: 'yesOrNo',
  write: (value) => (value ? 'yes' : 'no'),
  read: (cell) => (cell === 'yes' ? true : cell === 'no' ? false : undefined),
  problem: { is: 'notYesOrNo' },
};

/** A whole number, with both limits included. */
export const count = (min: number, max: number): Kind<number> => ({
  storedAs: 'plain',
  looksLike: 'number',
  write: String,
  read: (cell) =>
    /^\d+$/.test(cell) && Number(cell) >= min && Number(cell) <= max ? Number(cell) : undefined,
  problem: { is: 'badCount', max },
});

/** From the first to the `max`th, or −1 for the last. That is spelled `last`, as a minus sign starts a formula. */
export function nthOrLast(max: number): Kind<number> {
  const nth = count(1, max);
  return {
    ...nth,
    write: (value) => (value === -1 ? 'last' : String(value)),
    read: (cell, currencyOn) => (cell === 'last' ? -1 : nth.read(cell, currencyOn)),
  };
}

/** Takes exactly `decimals` digits after the point, and gives them all as one whole number. */
function readDecimal(cell: string, decimals: number): number | undefined {
  const point = cell.indexOf('.');
  const isExact = /^\d{1,10}(\.\d+)?$/.test(cell) && (point < 0 ? 0 : cell.length - point - 1) === decimals;
  return isExact ? Number(cell.replace('.', '')) : undefined;
}

/** In minor units. It may pass the limit for typing, as an estimate from part payments can. */
export const AMOUNT_OR_ZERO: Kind<number> = {
  storedAs: 'plain',
  looksLike: 'amount',
  write: (amount, currencyOn) => toDecimalString(amount, decimalsOf(currencyOn())),
  read: (cell, currencyOn) => readDecimal(cell, decimalsOf(currencyOn())),
  problem: { is: 'amount', problem: 'notANumber' },
};

export const AMOUNT = where(AMOUNT_OR_ZERO, (amount) => amount > 0, { is: 'amount', problem: 'zero' });

/** In basis points, up to 100%. */
export const PERCENT: Kind<number> = where(
  {
    storedAs: 'plain',
    looksLike: 'percent',
    write: (basisPoints) => toDecimalString(basisPoints, 2),
    read: (cell) => readDecimal(cell, 2),
    problem: { is: 'amount', problem: 'notANumber' },
  },
  (basisPoints) => basisPoints <= 10_000,
);

// The kinds below hold several values in one cell. Their dates stand among words, so that a spreadsheet leaves them alone.

const COMPOUND = { storedAs: 'json', looksLike: 'list', problem: { is: 'badList' } } as const;

export const LIST_SEPARATOR = ' / ';

/** Undefined when any item is. */
function allRead<Item>(items: (Item | undefined)[]): Item[] | undefined {
  return items.every((item) => item !== undefined) ? items : undefined;
}

const itemsOf = (cell: string): string[] => cell.split('/').map((item) => item.trim());

/** `1 3 7`, each at most once, or `none`. */
export const numbersAmong = <Allowed extends number>(allowed: readonly Allowed[]): Kind<Allowed[]> => ({
  ...COMPOUND,
  write: (numbers) => numbers.join(' ') || 'none',
  read(cell) {
    const words = cell === 'none' ? [] : cell.split(' ');
    const numbers = words.map((word) => allowed.find((number) => String(number) === word));
    return new Set(words).size === words.length ? allRead(numbers) : undefined;
  },
});

export const numbersUpTo = (max: number): Kind<number[]> =>
  numbersAmong(Array.from({ length: max }, (_, index) => index + 1));

/** For a list that the rules expect in order, however a file has it. */
export const ascending = <Item extends number>(kind: Kind<Item[]>): Kind<Item[]> => ({
  ...kind,
  read: (cell, currencyOn) => kind.read(cell, currencyOn)?.sort((a, b) => a - b),
});

/** `on 2027-03-10 / on 2027-04-10` */
export const DAYS: Kind<Day[]> = {
  ...COMPOUND,
  write: (days) => days.map((day) => `on ${day}`).join(LIST_SEPARATOR),
  read: (cell) =>
    allRead(
      itemsOf(cell).map((item) =>
        item.startsWith('on ') && isDay(item.slice(3)) ? item.slice(3) : undefined,
      ),
    ),
};

/** A value for each of some days. `join` spells one pair, and `split` takes that apart again. */
const byDay = <Value>(
  kind: Kind<Value>,
  join: (day: Day, value: string) => string,
  split: (item: string) => (string | undefined)[],
): Kind<Record<Day, Value>> => ({
  ...COMPOUND,
  write: (values, currencyOn) =>
    Object.entries(values)
      .map(([day, value]) =>
        join(
          day,
          kind.write(value, () => currencyOn(day)),
        ),
      )
      .join(LIST_SEPARATOR),
  read(cell, currencyOn) {
    const pairs = itemsOf(cell).map((item): [Day, Value] | undefined => {
      const [day = '', spelled = '', extra] = split(item);
      const value = isDay(day) && extra === undefined ? kind.read(spelled, () => currencyOn(day)) : undefined;
      return value === undefined ? undefined : [day, value];
    });
    const entries = allRead(pairs);
    return entries && Object.fromEntries(entries);
  },
});

/** `61.20 on 2027-03-10`, each in its day's currency. */
export const AMOUNTS_BY_DAY = byDay(
  AMOUNT,
  (day, amount) => `${amount} on ${day}`,
  (item) => item.split(' on ').reverse(),
);

/** `2027-03-10 to 2027-03-12` */
export const DAYS_BY_DAY = byDay(
  DAY,
  (from, to) => `${from} to ${to}`,
  (item) => item.split(' to '),
);

const WEEKDAYS = ['monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday', 'sunday'];
const WEEK_OF_MONTH = nthOrLast(4);

/** `2 wednesday` or `last friday`. Monday is 1, and an `nth` of −1 is the last. */
export const WEEKDAY_OF_MONTH: Kind<{ nth: number; weekday: number }> = {
  ...COMPOUND,
  write: ({ nth, weekday }, currencyOn) => `${WEEK_OF_MONTH.write(nth, currencyOn)} ${WEEKDAYS[weekday - 1]}`,
  read(cell, currencyOn) {
    const [, week = '', name = ''] = /^(\S+) (\S+)$/.exec(cell) ?? [];
    const [nth, weekday] = [WEEK_OF_MONTH.read(week, currencyOn), WEEKDAYS.indexOf(name) + 1];
    return nth && weekday ? { nth, weekday } : undefined;
  },
};
