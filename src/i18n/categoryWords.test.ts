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
  ['ja', '家賃（税込）', 'rent'],
  ['ja', 'NHK受信料', 'streaming'],
  ['ja', 'Netflix代', 'streaming'],
  ['ja', '国民年金', 'insurance'],
  ['ar', 'قسط المدرسة', 'education'],
  ['ar', 'رسوم المدرسه', 'education'],
  ['ar', 'قسط الجامعة', 'education'],
  ['ar', 'قسط البنك', 'loan'],
  ['ar', 'الإيجار شامل الضريبة', 'rent'],
  ['ru', 'Коммуналка за квартиру', 'utilities'],
  ['ru', 'Квартира', 'rent'],
  ['ru', 'Капремонт', 'utilities'],
  ['ru', 'Вывоз мусора', 'utilities'],
  ['en', 'HOA', 'rent'],
  ['en', 'Rent (incl. tax)', 'rent'],
  ['en', 'Apartment gas', 'utilities'],
  ['es', 'CFE', 'utilities'],
  ['es', 'Telmex', 'internet'],
  ['es', 'Infonavit', 'loan'],
  ['es', 'Colegiatura', 'education'],
  ['es', 'Expensas', 'rent'],
  ['es', 'Comunidad', 'rent'],
  ['pt-BR', 'Enel', 'utilities'],
  ['pt-BR', 'Sabesp', 'utilities'],
  ['pt-BR', 'Fatura Itaú', 'creditCard'],
  ['pt-BR', 'Fatura Vivo', 'phone'],
  ['pt-BR', 'Consórcio', 'loan'],
  ['pt-BR', 'Imposto de renda', 'taxes'],
  ['de', 'Telekom', 'phone'],
  ['de', 'Hausrat', 'insurance'],
  ['de', 'Deutschlandticket', 'subscription'],
  ['fr', 'Navigo', 'subscription'],
  ['fr', 'Charges de copropriété', 'rent'],
  ['hi', 'DTH', 'streaming'],
  ['hi', 'मेंटेनेंस', 'rent'],
  ['zh-Hans', '白条', 'creditCard'],
  ['zh-Hans', '電費', 'utilities'],
  ['zh-Hans', '電話費', 'phone'],
  ['zh-Hans', '汽車保險', 'insurance'],
  ['zh-Hans', '房貸', 'loan'],
  ['zh-Hans', '房租（含税）', 'rent'],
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
