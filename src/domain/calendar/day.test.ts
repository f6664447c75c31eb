import fc from 'fast-check';
import { expect, it } from 'vitest';
import { addDays, daysBetween, fromDayNumber, isDay, lastDayOf, lastTwelveMonths, toDayNumber } from './day';

it('numbers days as the UTC calendar does', () => {
  fc.assert(
    fc.property(fc.integer({ min: -400, max: 84_000 }), (number) => {
      const day = new Date(number * 86_400_000).toISOString().slice(0, 10);
      expect([fromDayNumber(number), toDayNumber(day)]).toEqual([day, number]);
    }),
    { numRuns: 2000 },
  );
});

it.each([
  '2027-02-29',
  '2027-02-31',
  '2027-13-01',
  '2027-00-10',
  '2027-01-00',
  '2027-1-5',
  '',
  '1969-12-31',
  '2200-01-01',
  '20270-01-01',
])('refuses %j', (text) => expect(isDay(text)).toBe(false));

it('knows leap years', () => {
  expect([isDay('2028-02-29'), isDay('2100-02-29')]).toEqual([true, false]);
  expect([lastDayOf('2028-02'), addDays('2028-02-28', 2), daysBetween('2028-01-01', '2029-01-01')]).toEqual([
    '2028-02-29',
    '2028-03-01',
    366,
  ]);
});

it('ends the last twelve months with this one', () => {
  const months = lastTwelveMonths('2027-03-31');
  expect([months.length, months[0], months[11]]).toEqual([12, '2026-04', '2027-03']);
});
