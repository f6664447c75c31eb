// How often a typed row falls due. Whatever its cells do not say outright is asked.
import { isRepeatCount, LAST_OF_MONTH, REPEAT_RANGE } from '../bills/repeat';
import { parseWholeNumber } from '../text/digits';
import { foldForSearch } from '../text/text';
import { readHeading } from './readHeading';
import {
  cycleInHeader,
  MONTHLY,
  readCycle,
  spellCycle,
  timesPer,
  USUAL_REPEATS,
  type Cycle,
} from './repeatSpellings';
import type { Row } from './row';

export const COUNTED_UNITS = ['month', 'week', 'day', 'year', 'perYear'] as const;

const isSame = (a: Cycle, b: Cycle): boolean => spellCycle(a) === spellCycle(b);

/** `word` is what the row says, if anything. */
function askRepeat(row: Row, word?: string, likely: Cycle[] = [], others = USUAL_REPEATS): Cycle {
  const { words } = row.reader;
  const answer = row.ask(
    `repeat-${foldForSearch(word ?? '')}`,
    { topic: 'repeat', word },
    [...new Set([...likely.map(spellCycle), ...others])],
    { readText: (text) => (readCycle(text, words) ? text : undefined) },
  );
  return readCycle(answer, words) ?? MONTHLY;
}

/** A bare number could count months, days or times a year. */
function readCount(row: Row, count: number, header: string): Cycle {
  const { words, index } = row.reader;
  // "Interval (months)" names the unit, but "Payments per year" does not.
  const named = words.fit(header, 'each') ? undefined : cycleInHeader(header, words);
  if (named) return { ...named, every: named.every * count };
  const unit = row.ask(`unit-${index}`, { topic: 'unit', word: header }, COUNTED_UNITS);
  if (unit === 'month' && count % 12 === 0) return { unit: 'year', every: count / 12 };
  return unit === 'perYear'
    ? (timesPer('year', count) ?? askRepeat(row, String(count)))
    : { unit, every: count };
}

/** With a count in a column of its own, which may multiply the repeat or only say it again. */
function withCount(row: Row, cell: string, cycle: Cycle, count = 1): Cycle {
  if (count === 1 || count === cycle.every) return cycle;
  const multiplied = { ...cycle, every: cycle.every * count };
  const isBareUnit = /^(day|week|month|year)s?$/i.test(cell);
  return isBareUnit || row.isExported
    ? multiplied
    : askRepeat(row, `${cell} × ${count}`, [multiplied, cycle]);
}

/** The repeat that the row's own columns for it give. */
function readStated(row: Row): Cycle | undefined {
  const [cell, count] = [row.cell('repeat_unit'), row.count('repeat_every', REPEAT_RANGE.max)];
  if (row.isExported) {
    const cycle = readCycle(cell ?? 'month', row.reader.words) ?? row.fail('badRepeat', 'repeat_unit');
    return withCount(row, '', { ...cycle, every: 1 }, count);
  }
  if (cell === undefined)
    return count === undefined ? undefined : readCount(row, count, row.header('repeat_every'));
  const number = parseWholeNumber(cell.replace(/[.,]0+$/, ''));
  if (number) return readCount(row, number, row.header('repeat_unit'));
  return withCount(row, cell, readCycle(cell, row.reader.words) ?? askRepeat(row, cell), count);
}

/** With no repeat of its own, a row may have one in its heading, in the amount's header, or in passing. */
function readImplied(row: Row): Cycle {
  const { words } = row.reader;
  const implied = readCycle(readHeading(row) ?? '', words) ?? cycleInHeader(row.header('amount'), words);
  for (const text of [...row.remarks().map((remark) => remark.text), row.cell('category') ?? '']) {
    const mentioned = readCycle(text, words) ?? cycleInHeader(text, words);
    if (mentioned && !(implied && isSame(implied, mentioned))) return askRepeat(row, text, [mentioned]);
  }
  return implied ?? askRepeat(row);
}

/** A note such as "paid yearly" may contradict the row's repeat. A name such as "Day care" is not taken to. */
function unlessContradicted(row: Row, stated: Cycle): Cycle {
  for (const { column, text } of row.remarks()) {
    // With a number first, as in "24 months", it is how long the bill lasts.
    if (column === 'name' || /^\d/.test(text)) continue;
    const mentioned = (/\d/.test(text) ? readCycle : cycleInHeader)(text, row.reader.words);
    if (mentioned && mentioned.unit !== 'day' && !isSame(mentioned, { ...stated, days: undefined }))
      return askRepeat(row, `${row.cell('repeat_unit')} · ${text}`, [stated, mentioned]);
  }
  return stated;
}

export function readRepeat(row: Row): Cycle {
  const [stated, priced] = [readStated(row), row.isExported ? undefined : row.price('amount')?.cycle];
  const cycle =
    stated && priced && !isSame(stated, priced)
      ? askRepeat(row, `${row.cell('amount')} · ${row.cell('repeat_unit')}`, [stated, priced])
      : ((stated && unlessContradicted(row, stated)) ?? priced ?? readImplied(row));
  return isRepeatCount(cycle.every)
    ? cycle
    : row.fail({ is: 'badCount', max: REPEAT_RANGE.max }, 'repeat_unit');
}

/** The two days of a bill that is due twice a month, of which the row gives only `day`. */
export function askBothDays(row: Row, day: number): number[] | undefined {
  const pairs = [day - 14, day + 14, day - 15, day + 15, ...(day === 15 ? [LAST_OF_MONTH] : [])]
    .filter((other) => other >= 1 && other <= LAST_OF_MONTH)
    .map((other) => ({ ...MONTHLY, days: [Math.min(day, other), Math.max(day, other)] }));
  const word = [row.cell('repeat_unit'), row.cell('first_due_date')].filter(Boolean).join(' · ');
  return askRepeat(row, word, pairs, []).days;
}
