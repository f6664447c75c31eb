import { expect, it } from 'vitest';
import { parseAmount, parsePercent } from './amount';

it.each([
  ['1,200.50', 'de-DE', 'EUR', 120_050],
  ['1.200.000', 'en-US', 'USD', 120_000_000],
  ['1 200,500', 'en-US', 'KWD', 1_200_500],
  ['1’200.50', 'de-CH', 'CHF', 120_050],
  ['R$ 1.200,50', 'pt-BR', 'BRL', 120_050],
  ['usd 12', 'fr-FR', 'USD', 1200],
  ['Rs. 1,20,000.50', 'hi-IN', 'INR', 12_000_050],
  ['१२००', 'hi-IN', 'INR', 120_000],
  ['۱۲۰۰', 'ar-SA', 'SAR', 120_000],
  ['١٬٢٠٠٫٥٠', 'en-US', 'EGP', 120_050],
  ['١٫٢٥٠', 'de-DE', 'KWD', 1250],
  ['1.250', 'ar-KW', 'KWD', 1250],
  ['￥１，２００', 'ja-JP', 'JPY', 1200],
  ['1200円', 'ja-JP', 'JPY', 1200],
  ['1 200 руб.', 'ru-RU', 'RUB', 120_000],
  ['$12', 'en-US', 'CAD', 1200],
  ['$12', 'en-US', 'SGD', 1200],
  ['$12', 'en-US', 'MXN', 1200],
  ['12 ₽', 'en-US', 'RUB', 1200],
  ['0.07', 'en-US', 'USD', 7],
  ['1500,50', 'hu-HU', 'HUF', 150_050],
])('reads %j in %s as %s', (text, locale, currency, value) =>
  expect(parseAmount(text, locale, currency)).toEqual({ value }),
);

it.each([
  ['  ', 'USD', 'empty'],
  ['0.00', 'USD', 'zero'],
  ['−5', 'USD', 'negative'],
  ['$-5', 'USD', 'negative'],
  ['€5', 'USD', 'notANumber'],
  ['5²', 'USD', 'notANumber'],
  ['.', 'USD', 'notANumber'],
  ['9'.repeat(100_000), 'USD', 'notANumber'],
  ['12 50', 'USD', 'badGrouping'],
  ['1,20.50', 'USD', 'badGrouping'],
  ['1234,567', 'USD', 'badGrouping'],
  ['1.200,000.50', 'USD', 'badGrouping'],
  ['1.999', 'USD', 'tooManyDecimals'],
  ['12.00', 'JPY', 'tooManyDecimals'],
  ['1,250', 'KWD', 'ambiguous'],
  ['10000001', 'JPY', 'tooLarge'],
  ['9'.repeat(40), 'USD', 'tooLarge'],
])('refuses bad amount %#, naming the cause', (text, currency, problem) =>
  expect(parseAmount(text, 'en-US', currency)).toEqual({ problem }),
);

it('reads percentages as basis points, up to 100 with two decimals', () => {
  const read = (text: string) => parsePercent(text, 'en-US');
  expect(['33,33', '12.5 %', '٥٠٪', '0', '100.01', '1.234'].map(read)).toEqual([
    { value: 3333 },
    { value: 1250 },
    { value: 5000 },
    { value: 0 },
    { problem: 'tooLarge' },
    { problem: 'tooManyDecimals' },
  ]);
});
