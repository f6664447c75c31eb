import { readdirSync, readFileSync } from 'node:fs';
import './pluralRules';
import { describe, expect, it } from 'vitest';
import { localeOf } from '../../tests/support/localeOf';
import { LANGUAGE_TAGS } from './languages';
import { OVERLAYS } from './overlays';

const FOLDER = 'src/i18n/locales';
const PLURAL = /_(zero|one|two|few|many|other)$/;

const flatten = (node: object, prefix = ''): [string, string][] =>
  Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );
const read = (language: string) =>
  new Map(flatten(JSON.parse(readFileSync(`${FOLDER}/${language}.json`, 'utf8'))));
const placeholdersIn = (text = '') => (text.match(/\{\{.*?\}\}/g) ?? []).sort();

const english = read('en');

it('has a catalogue for each language, and no other', () => {
  expect(readdirSync(FOLDER).sort()).toEqual(LANGUAGE_TAGS.map((tag) => `${tag}.json`).sort());
});

describe.each(LANGUAGE_TAGS)('%s', (language) => {
  const catalogue = read(language);
  const rules = new Intl.PluralRules(language);

  it('has every key, in every plural form that the language has, and no other', () => {
    const forms = rules.resolvedOptions().pluralCategories;
    const expected = [...english.keys()].flatMap((key) =>
      PLURAL.test(key) ? forms.map((form) => key.replace(PLURAL, `_${form}`)) : key,
    );
    expect([...catalogue.keys()].sort()).toEqual([...new Set(expected)].sort());
  });

  it('keeps every placeholder', () => {
    // A form that stands for one number only, like Arabic's "two days", may say it in words.
    const isForOneNumber = (key: string) =>
      Array.from({ length: 200 }, (_, count) => count).filter((count) =>
        key.endsWith(`_${rules.select(count)}`),
      ).length === 1;
    const changed = [...catalogue].filter(([key, text]) => {
      const needed = (source?: string) =>
        placeholdersIn(source).filter((name) => name !== '{{count}}' || !isForOneNumber(key));
      return needed(text).join() !== needed(english.get(key.replace(PLURAL, '_other'))).join();
    });
    expect(changed).toEqual([]);
  });

  it('has no empty text or stray space', () => {
    expect(
      [...catalogue].filter(([, text]) => text === '' || text !== text.trim() || text.includes('  ')),
    ).toEqual([]);
  });
});

it('writes no Latin digit into Arabic, whose digits depend on the region', () => {
  const shown = [...read('ar')].filter(([key]) => !/^\w+Words\b/.test(key));
  expect(shown.filter(([, text]) => /\d/.test(text.replaceAll('UTF-8', '')))).toEqual([]);
});

it.each(LANGUAGE_TAGS.filter((tag) => tag !== 'en'))('%s leaves no sentence in English', (language) => {
  expect(
    [...read(language)].filter(
      ([key, text]) => text === english.get(key) && /[a-z]{2,} [a-z]{2,}/i.test(text),
    ),
  ).toEqual([]);
});

it('has a file for each overlay, and no other', () => {
  expect(readdirSync('src/i18n/overlays').sort()).toEqual(OVERLAYS.map(({ tag }) => `${tag}.json`).sort());
});

describe.each(OVERLAYS)('the overlay $tag', ({ language, load }) => {
  const [base, overlay] = [read(language), new Map(flatten(load()))];

  it('holds only keys that exist, each in all its plural forms', () => {
    const stems = new Set([...overlay.keys()].map((key) => key.replace(PLURAL, '')));
    const expected = [...base.keys()].filter((key) => stems.has(key.replace(PLURAL, '')));
    expect([...overlay.keys()].sort()).toEqual(expected.sort());
  });

  it('keeps every placeholder', () => {
    expect(
      [...overlay].filter(
        ([key, text]) => placeholdersIn(text).join() !== placeholdersIn(base.get(key)).join(),
      ),
    ).toEqual([]);
  });
});

it.each([
  ['en', 'GB', 'US', 'category.dining', 'Eating out'],
  ['es', 'MX', 'ES', 'field.amount', 'Monto'],
  ['es', '419', null, 'field.amount', 'Monto'],
  ['fr', 'CA', 'BE', 'category.groceries', 'Épicerie'],
  ['pt-BR', 'PT', 'US', 'common.save', 'Guardar'],
] as const)('words %s for %s, and not for %s', (language, region, elsewhere, key, text) => {
  const [regional, usual] = [localeOf(language, region), localeOf(language, elsewhere)];
  expect([regional.t(key), usual.t(key)]).toEqual([text, read(language).get(key)]);
  // The rest falls back to the language, with its plurals, and not to English.
  const rest = ({ t }: typeof usual) => [
    t('tab.history'),
    t('due.inDays', { count: 1 }),
    t('due.inDays', { count: 2 }),
  ];
  expect(rest(regional)).toEqual(rest(usual));
});
