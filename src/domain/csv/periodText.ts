import { parseAmount } from '../amount';
import { decimalsOf, isCurrency } from '../currency';
import { isDay } from '../day';
import { toDecimalString } from '../money';
import { isRepeatCount, REPEAT_UNITS } from '../repeat';
import type { Period } from '../timeline';

// One cell holds all of a bill's earlier periods, in words, so that a spreadsheet leaves it alone.

export const writePeriods = (periods: readonly Period[]): string =>
  periods
    .map(({ startsOn, endsOn, amount, currency, repeatEvery, repeatUnit, firstDueDate }) => {
      const price = `${toDecimalString(amount, decimalsOf(currency))} ${currency}`;
      return `from ${startsOn} to ${endsOn} at ${price} every ${repeatEvery} ${repeatUnit} since ${firstDueDate}`;
    })
    .join(' / ');

function readPeriod(text: string): Period | null {
  const [, startsOn = '', endsOn = '', price = '', currency = '', every, unit, firstDueDate = ''] =
    /^from (\S+) to (\S+) at (\S+) (\S+) every (\d+) (\S+) since (\S+)$/.exec(text.trim()) ?? [];
  const repeatUnit = REPEAT_UNITS.find((known) => known === unit);
  const repeatEvery = Number(every);
  if (!repeatUnit || !isCurrency(currency) || !isRepeatCount(repeatEvery)) return null;
  const amount = parseAmount(price, 'en', currency).value;
  if (amount === undefined || ![startsOn, endsOn, firstDueDate].every(isDay) || endsOn < startsOn)
    return null;
  return { startsOn, endsOn, firstDueDate, repeatUnit, repeatEvery, daysOfMonth: null, amount, currency };
}

/** The earlier periods followed by `last`, or null when one cannot be read or they overlap. */
export function readPeriods(text: string, last: Period): Period[] | null {
  const periods: Period[] = [];
  for (const period of [...(text === '' ? [] : text.split('/').map(readPeriod)), last]) {
    if (!period || period.startsOn <= (periods[periods.length - 1]?.endsOn ?? '')) return null;
    periods.push(period);
  }
  return periods;
}
