import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { MAX_AMOUNT, parseAmount } from '@/domain/money/amount';
import { CURRENCIES, decimalsOf, isCurrency } from '@/domain/money/currency';
import { matchesSearch } from '@/domain/text/text';
import { localeOf, plain } from '../../tests/support/localeOf';
import { currencySpellings } from './amountWords';
import { CATALOGUES } from './catalogues';
import { LANGUAGE_TAGS, type Language } from './languages';
import { amountProblemText } from './phrases';
import { readAmount, respellAmount } from './readAmount';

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

  it('every listed word is read as what it is listed for', () => {
    const locale = localeOf(language);
    const { currencyWords, coinWords, numberWords } = CATALOGUES[language]();
    const entriesOf = (list: string) => list.split('; ').map((entry) => entry.split(' '));
    const byCurrency = (list: string, worth: (currency: string) => number) =>
      entriesOf(list).flatMap((words) => {
        expect(isCurrency(words[0])).toBe(true);
        const names = words.filter((word) => !isCurrency(word));
        return words
          .filter(isCurrency)
          .flatMap((code) => names.map((name) => [`12 ${name}`, code, worth(code)]));
      });
    const scales = entriesOf(numberWords).filter(([worth]) => +worth >= 10 && +worth <= MAX_AMOUNT);
    const misread = [
      ...byCurrency(currencyWords, (currency) => 12 * 10 ** decimalsOf(currency)),
      ...byCurrency(coinWords, () => 12),
      ...scales.flatMap(([worth, ...words]) => words.map((word) => [`1 ${word}`, 'USD', +worth * 100])),
    ].filter(([text, currency, value]) => readAmount(locale, `${text}`, `${currency}`).value !== value);
    // Russian's т is both the tenge and a thousand.
    expect(misread).toEqual(language === 'ru' ? [['12 т', 'KZT', 1200]] : []);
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
  ['ar', '500 ر.س', 'SAR', 50_000],
  ['ar', 'ر.س.500', 'SAR', 50_000],
  ['ar', '500 SR', 'SAR', 50_000],
  ['ar', '٥٠٠ ﷼', 'SAR', 50_000],
  ['ar', '500 ريال سعودي فقط', 'SAR', 50_000],
  ['ar', '٥ الاف و٥٠٠ جنيه', 'EGP', 550_000],
  ['ar', 'ألف ريال', 'SAR', 100_000],
  ['ar', '250 ألف دينار', 'IQD', 250_000_000],
  ['ar', '12 دينار و250 فلس', 'KWD', 12_250],
  ['ar', '12 د.ك 250', 'KWD', 12_250],
  ['de', '1,5 Mio. €', 'EUR', 150_000_000],
  ['de', '12 Euro 50', 'EUR', 1250],
  ['de', 'Fr. 12.–', 'CHF', 1200],
  ['en', '$1.5k', 'USD', 150_000],
  ['en', '$20 USD', 'USD', 2000],
  ['en', '2 grand + 50', 'USD', 205_000],
  ['en', '2 hundred thousand', 'USD', 20_000_000],
  ['en', '12 dollars and 5 cents', 'USD', 1205],
  ['en', '99¢', 'USD', 99],
  ['en', '50p', 'GBP', 50],
  ['en', '1.5L', 'INR', 15_000_000],
  ['en', 'Rs. 500/- only', 'INR', 50_000],
  ['en', '500/=', 'KES', 50_000],
  ['es', '1 millón 200 mil', 'COP', 120_000_000],
  ['es', '1,5 millones de pesos', 'COP', 150_000_000],
  ['es', '2 mil 500', 'MXN', 250_000],
  ['es', '12 euros con 50', 'EUR', 1250],
  ['es', 'S/ 50', 'PEN', 5000],
  ['fr', '1 200 € 05', 'EUR', 120_005],
  ['fr', '12e50', 'EUR', 1250],
  ['fr', '1,5k€', 'EUR', 150_000],
  ['fr', '1 million d’euros', 'EUR', 100_000_000],
  ['hi', '1 लाख 20 हजार रुपये', 'INR', 12_000_000],
  ['hi', '15 सौ', 'INR', 150_000],
  ['hi', '₹2 lakh', 'INR', 20_000_000],
  ['pt-BR', 'R$ 2 mil e 50', 'BRL', 205_000],
  ['pt-BR', '12 reais e 50 centavos', 'BRL', 1250],
  ['ru', '1500 руб 50 коп', 'RUB', 150_050],
  ['ru', '1 500 руб. 5 коп.', 'RUB', 150_005],
  ['ru', '5,5 тыс. руб.', 'RUB', 550_000],
  ['ru', '5 т.р.', 'RUB', 500_000],
  ['ru', '15к', 'RUB', 1_500_000],
  ['ja', '￥85,000-', 'JPY', 85_000],
  ['ja', '金85,000円也', 'JPY', 85_000],
  ['ja', '1万2千3百', 'JPY', 12_300],
  ['ja', '八万五千円', 'JPY', 85_000],
  ['ja', '1,500千円', 'JPY', 1_500_000],
  ['ja', '千円', 'JPY', 1000],
  ['ja', '8万5', 'JPY', 80_005],
  ['zh-Hans', '12块5', 'CNY', 1250],
  ['zh-Hans', '12块零5', 'CNY', 1205],
  ['zh-Hans', '12块5毛5', 'CNY', 1255],
  ['zh-Hans', '12元5角5分', 'CNY', 1255],
  ['zh-Hans', '5毛', 'CNY', 50],
  ['zh-Hans', '一万零五', 'CNY', 1_000_500],
  ['zh-Hans', '两百五十块', 'CNY', 25_000],
  ['zh-Hans', '1百20万', 'CNY', 120_000_000],
  ['zh-Hans', '1.2w', 'CNY', 1_200_000],
  ['zh-Hans', '新台幣1萬2仟元整', 'TWD', 1_200_000],
  ['zh-Hans', '500蚊', 'HKD', 50_000],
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
  ['zh-Hans', '三百五', 'CNY', 'shortened'],
  ['zh-Hans', '1万2千3', 'CNY', 'shortened'],
  ['zh-Hans', '12块15毛', 'CNY', 'badGrouping'],
  ['en', '2k5', 'USD', 'shortened'],
  ['en', '1 lakh 20', 'INR', 'shortened'],
  ['en', '1.5 mil', 'USD', 'notANumber'],
  ['en', '$k', 'USD', 'notANumber'],
  ['en', '5kk', 'USD', 'notANumber'],
  ['en', '5 kr', 'ZAR', 'notANumber'],
  ['en', '5k 5k', 'USD', 'badGrouping'],
  ['en', '5²', 'USD', 'notANumber'],
  ['en', '$5-', 'USD', 'notANumber'],
  ['en', '$12 $50', 'USD', 'notANumber'],
  ['en', '12 and 50', 'USD', 'notANumber'],
  ['en', '12 dollars and', 'USD', 'notANumber'],
  ['en', '50p', 'USD', 'notANumber'],
  ['en', '1.234567k', 'USD', 'tooManyDecimals'],
  ['en', '2 crore', 'INR', 'tooLarge'],
  ['es', '15m', 'MXN', 'notANumber'],
  ['es', '1 millón 200', 'COP', 'shortened'],
  ['fr', '12€5', 'EUR', 'shortened'],
  ['fr', '12€500', 'EUR', 'tooManyDecimals'],
  ['fr', '12,5€50', 'EUR', 'badGrouping'],
  ['fr', '12€ 50€', 'EUR', 'notANumber'],
  ['ja', '12円50', 'JPY', 'tooManyDecimals'],
  ['ru', '1500 руб 150 коп', 'RUB', 'badGrouping'],
  ['ru', '50 к.', 'RUB', 'notANumber'],
  ['ru', '500 т', 'KZT', 'shortened'],
])('in %s, refuses %j, naming the cause', (language, text, currency, problem) =>
  expect(readAmount(localeOf(language), text, currency)).toEqual({ problem }),
);

it('reads any amount that is said in parts', () => {
  const [hindi, russian, chinese] = ['hi', 'ru', 'zh-Hans'].map((language) => localeOf(language));
  const upTo = (max: number) => fc.integer({ min: 1, max });
  fc.assert(
    fc.property(upTo(99), upTo(9), upTo(9), upTo(99), (high, thousands, hundreds, coins) => {
      const low = thousands * 100_000 + hundreds * 10_000 + coins;
      expect([
        readAmount(hindi, `${high} लाख ${thousands} हज़ार ${hundreds} सौ रुपये ${coins} पैसे`, 'INR').value,
        readAmount(russian, `${high}${thousands} тыс ${hundreds}00 руб ${coins} коп`, 'RUB').value,
        readAmount(chinese, `${high}万${thousands}千${hundreds}百元${coins}分`, 'CNY').value,
      ]).toEqual([high * 10_000_000 + low, high * 1_000_000 + low, high * 1_000_000 + low]);
    }),
  );
});

it('gives any jumble of words and figures a whole number of cents or a cause', () => {
  const chinese = localeOf('zh-Hans');
  const piece = fc.constantFrom(...'1 25 0 . , 万 千 十 毛 分 块 整 三 ¥ + -'.split(' '), ' ');
  fc.assert(
    fc.property(fc.array(piece, { maxLength: 8 }), (pieces) => {
      const { value, problem } = readAmount(chinese, pieces.join(''), 'CNY');
      expect(problem !== undefined || (Number.isInteger(value) && value > 0)).toBe(true);
    }),
    { numRuns: 2000 },
  );
});

it.each([
  ['en', '$', 'USD'],
  ['en', '€', 'EUR'],
  ['en', '₽', 'RUB'],
  ['en', 'dollars', 'CAD'],
  ['es', 'libras', 'GBP'],
  ['ru', 'рубли', 'RUB'],
  ['ru', 'долларов', 'USD'],
])('in %s, a search for %s finds %s', (language, search, currency) =>
  expect(matchesSearch(currencySpellings(localeOf(language), currency).join(' '), search)).toBe(true),
);

it('does not ask for a decimal mark where the currency refuses one', () => {
  expect(['JPY', 'USD'].map((currency) => amountProblemText(localeOf('en'), 'notANumber', currency))).toEqual(
    ['Use only digits.', 'Enter the amount as a number.'],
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
