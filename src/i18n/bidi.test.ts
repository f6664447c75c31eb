import { expect, it } from 'vitest';
import { isolate, readsRightToLeft } from './bidi';

it.each([
  ['iPhone قسط 3 من 12', true, true],
  ['STC باقة 5G', true, false],
  ['Pay محمد in cash', true, false],
  ['إيجار Tower Bridge flat', true, true],
  ['Netflix 4K', false, false],
  ['١٢٣', false, false],
  ['\u2067إيجار\u2069 due today', false, false],
])('takes %j as right to left: in Arabic %s, in English %s', (text, inArabic, inEnglish) =>
  expect([readsRightToLeft(text, true), readsRightToLeft(text, false)]).toEqual([inArabic, inEnglish]),
);

it('names the direction in the marks, which notifications and shared text take with them', () => {
  expect(isolate('STC باقة 5G', true)).toBe('\u2067STC باقة 5G\u2069');
  expect(isolate('STC باقة 5G', false)).toBe('\u2068STC باقة\u200e 5G\u2069');
  expect(isolate('Rent', false)).toBe('Rent');
});
