import { expect, it } from 'vitest';
import { reviewOf } from '../../../tests/support/listedBills';
import { localeOf } from '../../../tests/support/localeOf';
import { wordingOf } from './questionWording';

it.each([
  ['Amount', 'Apr/Jun/Oct', ['None', 'Only in Apr · Jun · Oct']],
  ['Amount', 'first Monday', ['None', 'on the first Monday']],
  ['Amount', 'until June', ['None', 'until Jun 30, 2027']],
  ['Amount', 'autopay?', ['Paid manually', 'Autopay']],
  ['Amount (k)', '', ['× 1,000', '× 1']],
])('words the answers for %s and the note "%s"', async (amount, note, titles) => {
  const text = `Bill,${amount},Currency,Due,Repeat,Notes\nA,5,USD,2027-04-05,Monthly,${note}`;
  const [question] = (await reviewOf(text)).questions;
  expect(question.options.map(wordingOf(localeOf('en'), question).titleOf)).toEqual(titles);
});
