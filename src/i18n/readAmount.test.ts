import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { MAX_AMOUNT, parseAmount } from '@/domain/money/amount';
import { CURRENCIES, decimalsOf, isCurrency } from '@/domain/money/currency';
import { localeOf, plain } from '../../tests/support/localeOf';
import { CATALOGUES } from './catalogues';
import { LANGUAGE_TAGS, type Language } from './languages';
import { amountProblemText } from './phrases';
import { everydayCurrencyNames, readAmount, respellAmount } from './readAmount';

const REGIONS: Record<Language, string[]> = {
  en: ['US', 'GB', 'IN', 'DE', 'CH', 'ZA', 'SE'],
  es: ['ES', 'MX', 'CO', 'US', '419'],
  fr: ['FR', 'CA', 'CH', 'MA'],
  de: ['DE', 'AT', 'CH', 'US'],
  'pt-BR': ['BR', 'PT', 'US'],
  ru: ['RU', 'KZ', 'DE'],
  ar: ['SA', 'AE', 'IQ', 'MA', 'LB'],
  hi: ['IN', 'AE', 'US'],
  'zh-Hans': ['CN', 'SG', 'US'],
  ja: ['JP', 'BR', 'US'],
};

const amountsIn = (currency: string) => {
  const unit = 10 ** decimalsOf(currency);
  return fc.oneof(
    fc.integer({ min: 1, max: 1000 * unit }),
    fc.integer({ min: 1, max: MAX_AMOUNT * unit }),
    fc.integer({ min: 1, max: 999_999 }).map((whole) => whole * unit),
  );
};

describe.each(LANGUAGE_TAGS)('in %s', (language) => {
  it.each(REGIONS[language])('every amount shown in %s reads back, in every currency', (region) => {
    const locale = localeOf(language, region);
    const { money, amountForField } = locale.format;
    const misread = CURRENCIES.flatMap((currency) =>
      [1, 1250, 250_125, 250_000, ...fc.sample(amountsIn(currency), 4)].flatMap((amount) =>
        [
          money({ amount, currency }),
          money({ amount, currency, isEstimate: true }),
          amountForField({ amount, currency }),
        ]
          .filter((text) => readAmount(locale, text, currency).value !== amount)
          .map((text) => `${text} is ${amount} ${currency}`),
      ),
    );
    expect(misread).toEqual([]);
  });

  it('each everyday name belongs to a currency, and is read', () => {
    const locale = localeOf(language);
    for (const entry of CATALOGUES[language]().currencyWords.split('; ')) {
      const [currency = '', ...names] = entry.split(' ');
      expect([isCurrency(currency), everydayCurrencyNames(locale, currency)]).toEqual([true, names]);
      for (const name of names)
        expect(readAmount(locale, `12 ${name}`, currency)).toEqual({
          value: 12 * 10 ** decimalsOf(currency),
        });
    }
  });
});

it.each([
  ['de', '12,– €', 'EUR', 1200],
  ['de', '12.-- Franken', 'CHF', 1200],
  ['de', '3 US-Dollar', 'USD', 300],
  ['en', '20 quid', 'GBP', 2000],
  ['en', '20 Dollars', 'USD', 2000],
  ['en', '$.50', 'USD', 50],
  ['en', '$18.50 + $6 + 0', 'USD', 2450],
  ['en', 'Rs.500/-', 'INR', 50_000],
  ['en', '1.500.000', 'IDR', 150_000_000],
  ['en', '50.000', 'COP', 5_000_000],
  ['es', '15 dolares', 'USD', 1500],
  ['es', '50,000 pesos', 'COP', 5_000_000],
  ['fr', '12,50 euros', 'EUR', 1250],
  ['pt-BR', '30 reais', 'BRL', 3000],
  ['ru', '2 рубля', 'RUB', 200],
  ['ar', '٢٥٠٫٠٠٠ دينار', 'IQD', 250_000_000],
  ['ar', '١٨٫٥+٦', 'SAR', 2450],
  ['ja', '８万５，０００円', 'JPY', 85_000],
  ['ja', '8万5千', 'JPY', 85_000],
  ['ja', '1.234万', 'JPY', 12_340],
  ['ja', '1,000万', 'JPY', 10_000_000],
  ['ja', '1万＋500', 'JPY', 10_500],
  ['zh-Hans', '1万2000.50元', 'CNY', 1_200_050],
  ['zh-Hans', '35块', 'CNY', 3500],
])('in %s, reads %j as %s', (language, text, currency, value) =>
  expect(readAmount(localeOf(language), text, currency)).toEqual({ value }),
);

it.each([
  ['en', '5+', 'USD', 'unfinishedSum'],
  ['en', '5+-3', 'USD', 'negative'],
  ['en', '5-3', 'USD', 'notANumber'],
  ['en', '5-', 'USD', 'notANumber'],
  ['en', '9000000+2000000', 'USD', 'tooLarge'],
  ['en', '0+0', 'USD', 'zero'],
  ['en', '12 euros', 'USD', 'notANumber'],
  ['en', '8万', 'JPY', 'notANumber'],
  ['en', '0.500', 'IQD', 'badGrouping'],
  ['en', '1.5000', 'IQD', 'tooManyDecimals'],
  ['en', '1.1250', 'KWD', 'tooManyDecimals'],
  ['ja', '万', 'JPY', 'notANumber'],
  ['ja', '8万50000', 'JPY', 'badGrouping'],
  ['ja', '1.5万200', 'JPY', 'badGrouping'],
  ['ja', '5千2000', 'JPY', 'badGrouping'],
  ['zh-Hans', '8万5', 'CNY', 'shortened'],
])('in %s, refuses %j, naming the cause', (language, text, currency, problem) =>
  expect(readAmount(localeOf(language), text, currency)).toEqual({ problem }),
);

it('does not ask for a decimal mark where the currency refuses one', () => {
  expect(['JPY', 'USD'].map((currency) => amountProblemText(localeOf('en'), 'notANumber', currency))).toEqual(
    ['Use only digits.', 'Use only digits and a decimal mark.'],
  );
});

it('shows no decimals that nobody uses, and leaves them their meaning in files', () => {
  const { money } = localeOf('en').format;
  expect(
    [250_000_000, 250_000, 250_500, 250_125].map((amount) => plain(money({ amount, currency: 'IQD' }))),
  ).toEqual(['IQD 250,000', 'IQD 250', 'IQD 250.50', 'IQD 250.1250']);
  expect(parseAmount('250.000', 'en', 'IQD')).toEqual({ value: 250_000 });
});

it('keeps the meaning of typed text through a switch of language, and its spelling where it can', () => {
  const [english, german] = [localeOf('en'), localeOf('de')];
  expect(['1,200', '12.50', '1.2.3'].map((text) => respellAmount(text, 'USD', english, german))).toEqual([
    '1200,00',
    '12.50',
    '1.2.3',
  ]);
  const anyLocale = fc.constantFrom(...LANGUAGE_TAGS.map((tag) => localeOf(tag)));
  const anyMoney = fc
    .constantFrom('USD', 'JPY', 'KWD', 'IQD', 'IDR')
    .chain((currency) => amountsIn(currency).map((amount) => ({ amount, currency })));
  fc.assert(
    fc.property(anyLocale, anyLocale, anyMoney, (from, to, { amount, currency }) => {
      const text = respellAmount(from.format.money({ amount, currency }), currency, from, to);
      expect(readAmount(to, text, currency)).toEqual({ value: amount });
    }),
  );
});
