import { expect, it } from 'vitest';
import { LANGUAGE_TAGS } from '@/i18n/languages';
import { repeatName } from '@/i18n/phrases';
import { reviewOf, understood } from '../../../tests/support/listedBills';
import { localeOf, plain } from '../../../tests/support/localeOf';
import { REPEAT_UNITS } from '../bills/repeat';
import { withMatch } from './matchColumns';
import type { Answers } from './questions';

const YEARLY = 'Flat 240.00 EUR / 1 year, due 2027-04-01';
const MONTHLY = 'Flat 900.00 USD / 1 month, due 2027-04-01';

it.each([
  'Concepto;Importe;Moneda;Vencimiento;Periodicidad\nFlat;240,00;EUR;1 de abril de 2027;Anual',
  'Libellé;Montant (€);Date d’échéance;Fréquence\nFlat;240;1 avril 2027;Annuel',
  'Bezeichnung;Rechnungsbetrag;Fällig am;Turnus\nFlat;240,00 €;01.04.2027;jährlich',
  'Descrição,Valor,Moeda,Data de vencimento,Frequência\nFlat,240,eur,2027-04-01,anual',
  'Наименование;Сумма;Валюта;Срок оплаты;Периодичность\nFlat;240;EUR;01.04.2027;Раз в год',
  'الفاتورة,المبلغ,العملة,تاريخ الاستحقاق,التكرار\nFlat,٢٤٠,EUR,٢٠٢٧-٠٤-٠١,سنوي',
  'बिल,राशि,मुद्रा,देय तिथि,आवृत्ति\nFlat,240,EUR,2027-04-01,सालाना',
  '项目,金额,币种,到期日,周期\nFlat,240,EUR,2027年4月1日,每年',
  '項目,料金,通貨,支払日,頻度\nFlat,240,EUR,2027/4/1,年払い',
  'Flat,240,EUR,2027-04-01,Yearly',
  'name,amount_cents,currency,due,repeat\nFlat,24000,EUR,2027-04-01,Yearly',
  'My bills, 2027\n\nService,Annual cost (EUR),Renews\nFlat,240,2027-04-01',
  'name,price,currency_code,cycle,frequency,next_payment\nFlat,240,EUR,Years,1,2027-04-01',
  'Payee,Cost,Interval (years),Start date,Next payment\nFlat,€240,1,2020-04-01,2027-04-01',
])('finds a yearly bill from the headers and the values of %s', async (text) => {
  expect(await understood(text)).toEqual([YEARLY]);
});

it('asks only which is the amount under headers in another language', async () => {
  const text = 'Naam,Bedrag,Munt,Vervalt,Herhaling\nFlat,240,EUR,2027-04-01,Yearly';
  expect(await understood(text)).toEqual(['? 0-bills-amount: 1', YEARLY]);
});

it.each(LANGUAGE_TAGS)('understands a list typed in the words of its own screens in %s', async (language) => {
  const locale = localeOf(language);
  const { t } = locale;
  const repeats = REPEAT_UNITS.flatMap((repeatUnit) =>
    [1, 2, 3, 11, 21].map((repeatEvery) => ({ repeatUnit, repeatEvery, daysOfMonth: null })),
  );
  const headers = [
    t('field.name'),
    t('field.amount'),
    t('field.nextDueDate'),
    t('field.repeat'),
    t('field.category'),
    t('field.notes'),
  ];
  const rows = repeats.map((repeat) => [
    'Flat',
    9,
    '2027-04-01',
    plain(repeatName(locale, repeat)),
    t('category.gym'),
    'n',
  ]);
  expect(await understood([headers, ...rows].join('\n'))).toEqual(
    repeats.map(
      ({ repeatEvery, repeatUnit }) => `Flat 9.00 USD / ${repeatEvery} ${repeatUnit}, due 2027-04-01, gym, n`,
    ),
  );
});

it.each([
  ['Name,Amount,Due,Amount\nFlat,5,2027-04-01,900', '0-bills-amount', '1 3'],
  ['Bill,Monthly cost,Due,Yearly cost\nFlat,75,2027-04-01,900', '0-bills-amount', '1 3'],
  ['Bill,Monthly cost,Due,Aaa,Cycle\nFlat,75,2027-04-01,900,Yearly', '0-bills-amount', '1 3'],
  ['Category,Amount,Due,Account\nRent,900,2027-04-01,Main', '0-bills-name', '0 3'],
  ['Aaa,Amount,Due,Bbb\nSam,900,2027-04-01,Flat', '0-bills-name', '0 3'],
])('asks where the match is in doubt: %s', async (text, key, options) => {
  expect(await understood(text)).toContain(`? ${key}: ${options}`);
  expect((await understood(text, { [key]: '3' })).filter((line) => line.startsWith('?'))).toEqual([]);
});

it.each([
  ['Name,Amount,Date,Due date\nFlat,900,2027-03-20,46478', '0-bills-3'],
  ['Name,Amount,Due,Aaa\nA,9,2027-04-01,Card\nB,9,2027-04-01,Cash\nC,9,2027-04-01,Yearly', '0-bills-3'],
  ['Name,Amount,Due,Contract runs to\nFlat,9,2027-04-01,2028-01-01', '0-bills-3'],
  ['Name,Amount,Due,Term\nFlat,9,2027-04-01,12', '0-bills-3'],
  ['Name,Amount,Due,Nr\nFlat,9,2027-04-01,3/10', '0-bills-3'],
  ['Name,Amount,Due,Deleted\nFlat,9,2027-04-01,true', '0-bills-3'],
  ['Name,Amount Eur,Due\nFlat,9,2027-04-01', 'unmarked-0'],
  ['Name,Amount,Due,Frequency\nFlat,9,2027-04-01,12', 'unit-0'],
  ['Name,Amount,Due,Frequency (per year)\nFlat,9,2027-04-01,4', 'unit-0'],
  ['Name,Amount,Due,Frequency\nFlat,9,2027-04-01,Q', 'repeat-q'],
  ['Name,Amount,Due,Currency\nFlat,9,2027-04-01,pesos', 'currency-pesos'],
  ['Name,Amount (Kč),Due\nFlat,9,2027-04-01', 'unmarked-0'],
  ['Name,Amount,Due,Status\nFlat,9,2027-04-01,Frozen', 'status-frozen'],
])('never falls back on a default for a column that it cannot read: %s', async (text, key) => {
  expect((await understood(text)).filter((line) => line.startsWith('?'))).toEqual([
    expect.stringContaining(`? ${key}: `),
  ]);
});

it('lets the person change any match, and change it back', async () => {
  const text = 'Name,Amount,Due,Share,Remark\nFlat,1800,2027-04-01,900,Mine';
  let answers: Answers = {};
  async function match(position: number, column?: 'amount' | 'notes') {
    answers = withMatch(answers, (await reviewOf(text, answers)).layouts[0], position, column);
    return understood(text, answers);
  }
  expect(await match(3, 'amount')).toEqual([MONTHLY]);
  expect(await match(4, 'notes')).toEqual([`${MONTHLY}, Mine`]);
  expect(await match(1, 'notes')).toEqual([`${MONTHLY}, 1800`]);
  expect(await match(3, 'notes')).toEqual(['! noHeader']);
  expect(await match(1, 'amount')).toEqual([`${MONTHLY.replace('900', '1800')}, 900`]);
  await match(4);
  expect(await match(3)).toEqual([MONTHLY.replace('900', '1800')]);
});
