import { expect, it } from 'vitest';
import { CATEGORIES, categoryOf, OTHER_CATEGORY } from '@/domain/bills/categories';
import { localeOf } from '../../tests/support/localeOf';
import { CATALOGUES } from './catalogues';
import { categoryNamesInEveryLanguage, suggestCategory } from './categoryWords';
import { LANGUAGE_TAGS } from './languages';

const suggested = (language: string, name: string) => {
  const id = suggestCategory(localeOf(language), name);
  return id && categoryOf(id).key;
};

it.each([
  ['en', 'Netflix subscription', 'streaming'],
  ['en', 'Car insurance', 'insurance'],
  ['en', 'Gym membership', 'gym'],
  ['en', 'Gas', 'utilities'],
  ['en', 'Gas station', 'fuel'],
  ['en', 'Parents', null],
  ['en', 'Taxi to Carla', null],
  ['en', '', null],
  ['de', 'Kaltmiete', 'rent'],
  ['de', 'Berufsunfähigkeitsversicherung', 'insurance'],
  ['de', 'Kfz-Steuer', 'taxes'],
  ['de', 'Kreditkarte', 'creditCard'],
  ['de', 'netflix', 'streaming'],
  ['es', 'Recibo de la luz', 'utilities'],
  ['es', 'Tarjeta de credito', 'creditCard'],
  ['fr', 'Facture d’eau', 'utilities'],
  ['pt-BR', 'Conta de agua', 'utilities'],
  ['ru', 'Ипотека', 'loan'],
  ['ru', 'Кредитная карта', 'creditCard'],
  ['ar', 'فاتورة الماء', 'utilities'],
  ['ar', 'ايجار البيت', 'rent'],
  ['hi', 'बिजली का बिल', 'utilities'],
  ['zh-Hans', '三月房租', 'rent'],
  ['ja', '自動車税', 'taxes'],
  ['ja', '電気代', 'utilities'],
])('in %s, takes %j for %s', (language, name, key) => expect(suggested(language, name)).toBe(key));

it.each(LANGUAGE_TAGS)('in %s, every name and listed word leads to its own category', (language) => {
  const { category, categoryWords } = CATALOGUES[language]();
  const locale = localeOf(language);
  const astray = CATEGORIES.flatMap(({ id, key }) =>
    key === 'other'
      ? []
      : [category[key], ...categoryWords[key].split(', ')].filter(
          (word) => suggestCategory(locale, word) !== id,
        ),
  );
  expect(astray).toEqual([]);
});

it('lists the names of a category in all the languages', () => {
  const names = categoryNamesInEveryLanguage().get(OTHER_CATEGORY.id);
  expect(names).toHaveLength(LANGUAGE_TAGS.length);
  expect(names).toEqual(expect.arrayContaining(['Other', 'Sonstiges', 'その他']));
});
