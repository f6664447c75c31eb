import { expect, it } from 'vitest';
import { readAmount } from '@/i18n/readAmount';
import { localeOf } from '../../../tests/support/localeOf';
import { searchTermsOf } from './search';

function inEuros(text: string) {
  const { value: amount } = readAmount(localeOf('fr'), text, 'EUR');
  return amount === undefined ? [] : [{ amount, currency: 'EUR' }];
}

const termsOf = (typed: string) =>
  searchTermsOf(typed, inEuros)?.map(({ text, amounts }) => [text, ...amounts.map(({ amount }) => amount)]);

it('takes each word on its own, and an amount with spaces whole', () => {
  expect(termsOf(' Électricité  86,40 ')).toEqual([['electricite'], ['86,40', 8640]]);
  expect(termsOf('1 200,50 €')).toEqual([['1 200,50 €', 120_050]]);
  expect(termsOf(' ')).toBeUndefined();
});

it('looks for a pasted page as one text', () => {
  expect(termsOf('word '.repeat(2000))).toHaveLength(1);
});
