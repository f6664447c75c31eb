import { describe, expect, it, vi } from 'vitest';
import { addDays } from '@/domain/calendar/day';
import { parsePercent } from '@/domain/money/amount';
import { localeOf, plain } from '../../tests/support/localeOf';
import { CATALOGUES } from './catalogues';
import { LANGUAGE_TAGS, systemLanguage } from './languages';
import type { Locale } from './locale';
import { relativeDue } from './phrases';

it.each([
  [['es-MX'], 'es'],
  [['pt-PT'], 'pt-BR'],
  [['nl-NL', 'de-AT', 'fr'], 'de'],
  [['zh-Hant-TW'], 'zh-Hans'],
  [['nl', 'sv'], 'en'],
  [[], 'en'],
])('takes the system languages %j as %s', (tags, language) => expect(systemLanguage(tags)).toBe(language));

it('evaluates only the catalogue in use, and English', () => {
  const loads = LANGUAGE_TAGS.map((tag) => ({ tag, spy: vi.spyOn(CATALOGUES, tag) }));
  localeOf('ja');
  expect(loads.filter(({ spy }) => spy.mock.calls.length > 0).map(({ tag }) => tag)).toEqual(['en', 'ja']);
  vi.restoreAllMocks();
});

describe('formats', () => {
  it("follow the phone's region", () => {
    expect(['US', 'GB'].map((region) => localeOf('en', region).format.dayWithYear('2027-02-02'))).toEqual([
      'Feb 2, 2027',
      '2 Feb 2027',
    ]);
    expect(localeOf('en', 'IN').format.money({ amount: 12_000_000, currency: 'INR' })).toBe('₹1,20,000.00');
    expect(plain(localeOf('de').format.money({ amount: 999_999_999, currency: 'EUR' }))).toBe(
      '9.999.999,99 €',
    );
  });

  it("follow the phone's 12 or 24-hour choice", () => {
    expect([true, false].map((is24) => plain(localeOf('en', 'US', is24).format.time('21:30')))).toEqual([
      '21:30',
      '9:30 PM',
    ]);
    expect(localeOf('de', 'DE', true).format.time('00:05')).toBe('00:05');
  });

  it.each(LANGUAGE_TAGS)('are in %s on a phone of any region', (language) => {
    const wordsIn = (region: string | null) => {
      const { format } = localeOf(language, region);
      return [format.month('2027-03'), format.currencyName('USD')].map((text) =>
        text.replace(/\p{Nd}/gu, ''),
      );
    };
    for (const region of ['US', 'GB', 'JP', 'KE']) expect(wordsIn(region)).toEqual(wordsIn(null));
  });

  it('stay Gregorian where the region has another calendar', () => {
    expect(plain(localeOf('ar', 'SA').format.dayWithYear('2027-03-10'))).toBe('١٠ مارس ٢٠٢٧');
    for (const language of LANGUAGE_TAGS)
      for (const region of ['SA', 'TH', 'IR', 'AF'])
        expect(localeOf(language, region).format.dayWithYear('2027-03-10')).toMatch(/2027|٢٠٢٧/);
  });

  it('show the decimals of ISO 4217', () => {
    expect(
      ['HUF', 'JPY', 'KWD'].map((currency) => plain(localeOf('en').format.money({ amount: 1250, currency }))),
    ).toEqual(['HUF 12.50', '¥1,250', 'KWD 1.250']);
  });

  it('sort names by the rules of the language', () => {
    expect(['Zins', 'Ärzte', 'bank'].sort(localeOf('de').format.compareNames)).toEqual([
      'Ärzte',
      'bank',
      'Zins',
    ]);
    expect(['ñu', 'oro', 'nube'].sort(localeOf('es').format.compareNames)).toEqual(['nube', 'ñu', 'oro']);
  });

  it('name currencies in the language', () => {
    expect([localeOf('en').format.currencyName('GBP'), localeOf('ja').format.currencyName('USD')]).toEqual([
      'British pound',
      '米ドル',
    ]);
  });

  it('name them without a sign in English, whatever the region', () => {
    for (const region of ['DE', 'AT', 'SE', '150'])
      expect(localeOf('en', region).format.currencyName('EUR')).toBe('Euro');
  });

  it('write the first of a month as French does', () => {
    const { format } = localeOf('fr');
    const days = [format.day('2027-02-01', '2027-03-10'), format.day('2027-02-21', '2027-03-10')];
    expect([...days, format.dayWithWeekday('2021-02-01'), format.month('2021-02')].map(plain)).toEqual([
      '1er févr.',
      '21 févr.',
      'Lundi 1er février 2021',
      'Février 2021',
    ]);
    expect([1, 2].map(format.monthDay)).toEqual(['1er', '2']);
  });

  it('write a year as the language does, and keep it with its word', () => {
    expect(['en', 'ar', 'ja', 'zh-Hans'].map((language) => localeOf(language).format.year(2027))).toEqual([
      '2027',
      '٢٠٢٧',
      '2027年',
      '2027年',
    ]);
    expect(localeOf('ru').format.dayWithYear('2027-03-10')).not.toContain(' г.');
  });

  it('mark an estimate', () => {
    const money = { amount: 1200, currency: 'JPY' };
    const both = ({ format }: Locale) => [format.money({ ...money, isEstimate: true }), format.money(money)];
    expect([localeOf('en'), localeOf('ja')].flatMap(both).map(plain)).toEqual([
      '≈ ¥1,200',
      '¥1,200',
      '約￥1,200',
      '￥1,200',
    ]);
  });

  it.each(LANGUAGE_TAGS)('in %s read back as the same percentage', (language) => {
    const { format } = localeOf(language);
    for (const text of [format.percentForField(3333), format.basisPoints(3333)])
      expect(parsePercent(text, format.locale)).toEqual({ value: 3333 });
  });
});

it('says tomorrow and yesterday in rows, and counts the day in notifications', () => {
  const locale = localeOf('en');
  expect(
    ['2027-03-11', '2027-03-09', '2027-03-12'].map((day) => relativeDue(locale, day, '2027-03-10')),
  ).toEqual(['tomorrow', 'yesterday', 'in 2 days']);
  expect(locale.t('notification.dueIn', { name: 'Rent', count: 1 })).toBe('Rent due in 1 day');
});

describe('plurals', () => {
  const phrasesFor = (language: string, days: number) => {
    const locale = localeOf(language, 'AE');
    const inRow = (offset: number) => relativeDue(locale, addDays('2027-03-10', offset), '2027-03-10');
    return [inRow(days), inRow(-days), locale.t('notification.dueIn', { name: 'X', count: days })].map(plain);
  };

  it.each([
    [2, 'дня'],
    [3, 'дня'],
    [7, 'дней'],
    [11, 'дней'],
    [21, 'день'],
  ])('give Russian %i the form %s', (days, form) => {
    for (const phrase of phrasesFor('ru', days)) expect(phrase).toMatch(new RegExp(`${days} ${form}( |$)`));
  });

  it.each([
    [2, /يومين/],
    [3, /3 أيام/],
    [11, /11 يومًا/],
  ])('give Arabic %i its own form', (days, form) => {
    for (const phrase of phrasesFor('ar', days)) expect(phrase).toMatch(form);
  });
});

it.each(LANGUAGE_TAGS)("in %s, the quick t says what i18next's own does", (language) => {
  const { t, i18next } = localeOf(language);
  const keysOf = (node: object): string[] =>
    Object.entries(node).flatMap(([name, value]) =>
      typeof value === 'string'
        ? name.replace(/_(one|other)$/, '')
        : keysOf(value).map((key) => `${name}.${key}`),
    );
  const sayAll = (say: unknown) =>
    keysOf(CATALOGUES.en()).flatMap((key) =>
      [0, 1, 2, 11].map((count) =>
        (say as (key: string, values: object) => string)(key, { count, name: 'STC باقة $& {{count}}' }),
      ),
    );
  expect(sayAll(t)).toEqual(sayAll(i18next.t));
});

describe("a person's text", () => {
  it.each(['{{count}}', '$t(app.name)', '<b>&amp;', '$& $1'])('stays as typed: %s', (name) => {
    expect(localeOf('en').t('notification.dueIn', { name, count: 3 })).toBe(`${name} due in 3 days`);
  });

  it('is isolated where directions mix, and only there', () => {
    expect(localeOf('en').t('notification.dueToday', { name: 'إيجار' })).toBe('\u2067إيجار\u2069 due today');
    expect(localeOf('ar').t('common.nameAndValue', { name: 'C++', value: '09:30' })).toBe(
      '\u200f\u2068C++\u2069: \u2068' + '09:30\u2069',
    );
    expect(localeOf('ar', 'AE').format.money({ amount: 100, currency: 'USD' })).toContain('\u2066US$\u2069');
  });
});
