import { readdirSync, readFileSync } from 'node:fs';
import 'intl-pluralrules';
import { describe, expect, it } from 'vitest';
import { LANGUAGE_TAGS } from './languages';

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
