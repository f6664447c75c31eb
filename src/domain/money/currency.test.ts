import { expect, it } from 'vitest';
import { currencyOfRegion, decimalsOf } from './currency';
import { toDecimalString, totalsByCurrency } from './money';

it.each(
  Object.entries({
    GB: 'GBP',
    DE: 'EUR',
    CH: 'CHF',
    IN: 'INR',
    SN: 'XOF',
    BG: 'EUR',
    EC: 'USD',
    LI: 'CHF',
    '419': 'USD',
  }),
)('gives region %s the currency %s', (region, currency) => expect(currencyOfRegion(region)).toBe(currency));

it('takes decimals from ISO 4217, also where Intl differs', () => {
  expect(['JPY', 'USD', 'KWD', 'HUF', 'IDR', 'IQD'].map(decimalsOf)).toEqual([0, 2, 3, 2, 2, 3]);
});

it('moves the point without rounding', () => {
  expect([
    toDecimalString(7, 2),
    toDecimalString(1250, 3),
    toDecimalString(1200, 0),
    toDecimalString(-5, 2),
  ]).toEqual(['0.07', '1.250', '1200', '-0.05']);
});

it('never adds different currencies, and puts the default first', () => {
  const items = [
    { amount: 1000, currency: 'JPY' },
    { amount: 400, currency: 'USD' },
    { amount: 5, currency: 'EUR' },
    { amount: 600, currency: 'USD' },
  ];
  expect(totalsByCurrency(items, 'USD')).toEqual([
    { amount: 1000, currency: 'USD' },
    { amount: 5, currency: 'EUR' },
    { amount: 1000, currency: 'JPY' },
  ]);
});
