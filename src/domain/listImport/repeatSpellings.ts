import { LAST_OF_MONTH, type RepeatUnit } from '../bills/repeat';
import { toPlainDigits } from '../text/digits';
import { foldForSearch } from '../text/text';
import { toWord, type Term, type Vocabulary } from './vocabulary';

export interface Cycle {
  unit: RepeatUnit;
  every: number;
  isOnce?: boolean;
  isTwiceMonthly?: boolean;
  days?: number[];
}

export const MONTHLY: Cycle = { unit: 'month', every: 1 };

// "Bimonthly" is in no list, as it means either of two things.
const CYCLES = {
  day: { unit: 'day', every: 1 },
  week: { unit: 'week', every: 1 },
  month: MONTHLY,
  year: { unit: 'year', every: 1 },
  twoDays: { unit: 'day', every: 2 },
  twoYears: { unit: 'year', every: 2 },
  fortnight: { unit: 'week', every: 2 },
  twoMonths: { unit: 'month', every: 2 },
  quarter: { unit: 'month', every: 3 },
  halfYear: { unit: 'month', every: 6 },
  twiceMonthly: { ...MONTHLY, isTwiceMonthly: true },
  once: { ...MONTHLY, isOnce: true },
} satisfies Partial<Record<Term, Cycle>>;

/** The repeats that a question offers, as `readCycle` reads them. */
export const USUAL_REPEATS = [
  '1 month',
  '1 year',
  '3 month',
  '6 month',
  '2 month',
  '1 week',
  '2 week',
  'twice monthly',
  'once',
];

/** In words that `readCycle` reads back. */
export function spellCycle({ unit, every, isOnce, isTwiceMonthly, days }: Cycle): string {
  if (days) return `month ${days.join(' ')}`;
  if (isOnce || isTwiceMonthly) return isOnce ? 'once' : 'twice monthly';
  return `${every} ${unit}`;
}

/** So many times in a year or a month, where that is an even repeat. */
export function timesPer(unit: RepeatUnit, times: number): Cycle | undefined {
  if (times === 1) return { unit, every: 1 };
  if (unit === 'month') return times === 2 ? CYCLES.twiceMonthly : undefined;
  if (unit !== 'year') return undefined;
  if (12 % times === 0) return { unit: 'month', every: 12 / times };
  return { 24: CYCLES.twiceMonthly, 26: CYCLES.fortnight, 52: CYCLES.week }[times];
}

const CYCLE_TERMS = Object.keys(CYCLES) as (keyof typeof CYCLES)[];
const LONGEST_PHRASE = 60;
/** After a number, as in "4x a year". */
export const TIMES = /^\s*(\/|[x×]|times)/i;

/** One or two days of the month, ascending, or null. */
export function toDaysOfMonth(numbers: readonly string[]): number[] | null {
  const days = [...new Set(numbers.map(Number))].sort((a, b) => a - b);
  const isDate = (day: number): boolean => Number.isInteger(day) && day >= 1 && day <= LAST_OF_MONTH;
  return days.length >= 1 && days.length <= 2 && days.every(isDate) ? days : null;
}

/** `1`, `18th`, `1st and 15th` or `last day`. Never `3/15`, which is a date without its year, or the span `5th-10th`. */
export function readDaysOfMonth(cell: string, words: Vocabulary): number[] | null {
  if (cell.length > LONGEST_PHRASE) return null;
  if (words.means(cell, 'lastDay')) return [LAST_OF_MONTH];
  const text = toPlainDigits(foldForSearch(cell)).replace(/^(\d+)[.,]0+$/, '$1');
  const others = text.split(/[\d\s.,&()°-]+/).filter(Boolean);
  if (/^-|\d[.,]\d|\d.*- ?\d|\d\. \d/.test(text) || !others.every((word) => words.means(word, 'aroundDay')))
    return null;
  return toDaysOfMonth(text.match(/\d+/g) ?? []);
}

/** "Yearly" or "per year", with no number. */
export function namedCycle(text: string, words: Vocabulary): Cycle | undefined {
  const word = toWord(text);
  // Without a space, "Ana" would be the French "an" and the English "a".
  const isOneWord = /^[a-z]+$/i.test(text.trim());
  const bare = [...words.wordsOf('each')]
    .filter(({ length }) => length > 1 || !isOneWord)
    .flatMap((each) => [
      ...(word.startsWith(each) ? [word.slice(each.length)] : []),
      ...(word.endsWith(each) ? [word.slice(0, -each.length)] : []),
    ]);
  const term = [word, ...bare].map((rest) => words.meaningOf(rest, CYCLE_TERMS)).find(Boolean);
  return term && CYCLES[term];
}

/** "Yearly", "Every 3 Months", "alle 2 Wochen", "4/year" or "Monthly (1, 15)". */
export function readCycle(cell: string, words: Vocabulary): Cycle | undefined {
  if (cell.length > LONGEST_PHRASE) return undefined;
  const text = toPlainDigits(cell);
  const named = namedCycle(text, words);
  const [, before = '', count, after = ''] = /^(\D*)(\d+)(.*)$/.exec(text) ?? [];
  if (named || count === undefined) return named;

  const isBare = toWord(before) === '';
  const unit =
    isBare || words.means(before, 'each') ? namedCycle(after.replace(TIMES, ''), words) : undefined;
  if (unit) {
    if (unit.isOnce || unit.isTwiceMonthly || /\.$/.test(before)) return undefined;
    // "2 per month" is twice in one month, where "2 months" is once in two.
    const [first = '', second] = after.trim().split(' ');
    const countsTimes = TIMES.test(after) || (second !== undefined && words.means(first, 'each'));
    if (!countsTimes) return { ...unit, every: unit.every * Number(count) };
    return isBare && unit.every === 1 ? timesPer(unit.unit, Number(count)) : undefined;
  }

  const parts = text.split(/[\s(]+/);
  for (let split = 1; split < parts.length; split += 1) {
    const cycle = namedCycle(parts.slice(0, split).join(' '), words);
    const days =
      cycle?.unit === 'month' && cycle.every === 1 && readDaysOfMonth(parts.slice(split).join(' '), words);
    if (days) return { ...cycle, days };
  }
  return undefined;
}

/** What a header such as "Annual cost" or "Interval (months)" says of the repeat. */
export function cycleInHeader(header: string, words: Vocabulary): Cycle | undefined {
  // The longer phrases first, since "bi-weekly" has "weekly" in it.
  const term = [...CYCLE_TERMS].reverse().find((each) => each !== 'once' && words.fit(header, each) > 0);
  return term && CYCLES[term];
}
