import type { BillRecord } from '../bills/bill';
import { isRepeatCount, REPEAT_UNITS } from '../bills/repeat';
import { periodOn, type Period } from '../bills/timeline';
import { isDay, type Day } from '../calendar/day';
import { decimalsOf, isCurrency } from '../money/currency';
import { toDecimalString } from '../money/money';
import { readExportedAmount } from './numberSpellings';
import { toDaysOfMonth } from './repeatSpellings';

// Cells that hold a list. They are in words, so that a spreadsheet leaves them alone.

const SEPARATOR = ' / ';

/** Null when any item cannot be read. */
function readList<Item>(text: string, readItem: (text: string) => Item | null): Item[] | null {
  const items = text === '' ? [] : text.split('/').map((item) => readItem(item.trim()));
  return items.every((item) => item !== null) ? items : null;
}

const figureOf = (amount: number, currency: string): string => toDecimalString(amount, decimalsOf(currency));

export const writePeriods = (periods: readonly Period[]): string =>
  periods
    .map(({ startsOn, endsOn, amount, currency, repeatEvery, repeatUnit, firstDueDate, daysOfMonth }) => {
      const price = `${figureOf(amount, currency)} ${currency}`;
      const days = daysOfMonth ? ` on ${daysOfMonth.join(' ')}` : '';
      return `from ${startsOn} to ${endsOn} at ${price} every ${repeatEvery} ${repeatUnit} since ${firstDueDate}${days}`;
    })
    .join(SEPARATOR);

function readPeriod(text: string): Period | null {
  const [, startsOn = '', endsOn = '', price = '', currency = '', every, unit, firstDueDate = '', days] =
    /^from (\S+) to (\S+) at (\S+) (\S+) every (\d+) (\S+) since (\S+)(?: on (.+))?$/.exec(text) ?? [];
  const repeatUnit = REPEAT_UNITS.find((known) => known === unit);
  const repeatEvery = Number(every);
  const daysOfMonth = days === undefined ? null : toDaysOfMonth(days.split(' '));
  if (!repeatUnit || !isCurrency(currency) || !isRepeatCount(repeatEvery) || (days && !daysOfMonth))
    return null;
  const amount = readExportedAmount(price, currency);
  if (!amount || ![startsOn, endsOn, firstDueDate].every(isDay) || endsOn < startsOn) return null;
  return { startsOn, endsOn, firstDueDate, repeatUnit, repeatEvery, daysOfMonth, amount, currency };
}

/** The earlier periods followed by `last`, or null when one cannot be read or they overlap. */
export function readPeriods(text: string, last: Period): Period[] | null {
  const periods = readList(text, readPeriod)?.concat(last);
  const isInOrder = periods?.every(({ startsOn }, index) => startsOn > (periods[index - 1]?.endsOn ?? ''));
  return periods && isInOrder ? periods : null;
}

export const writeDates = (days: readonly Day[]): string => days.map((day) => `on ${day}`).join(SEPARATOR);

export const readDates = (text: string): Day[] | null =>
  readList(text, (item) => (item.startsWith('on ') && isDay(item.slice(3)) ? item.slice(3) : null));

export const writeDateAmounts = (bill: BillRecord): string =>
  Object.entries(bill.dateAmounts)
    .map(([day, amount]) => `${figureOf(amount, periodOn(bill, day).currency)} on ${day}`)
    .join(SEPARATOR);

export function readDateAmounts(text: string, periods: Period[]): Record<Day, number> | null {
  const entries = readList(text, (item): [Day, number] | null => {
    const [price = '', day = ''] = item.split(' on ');
    const amount = isDay(day) && readExportedAmount(price, periodOn({ periods }, day).currency);
    return amount ? [day, amount] : null;
  });
  return entries && Object.fromEntries(entries);
}
