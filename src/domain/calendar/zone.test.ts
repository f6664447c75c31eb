import fc from 'fast-check';
import { expect, it } from 'vitest';
import { addDays } from './day';
import { instantAt, toWallTime, wallClockAt } from './zone';

const ZONES = [
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
  'America/Santiago',
  'Africa/Cairo',
  'America/Havana',
  'Australia/Lord_Howe',
  'Asia/Kathmandu',
  'Europe/Berlin',
  'America/Nuuk',
];

it.each([
  ['2027-07-20T11:30:00Z', 'Pacific/Auckland', '2027-07-20', '23:30'],
  ['2027-07-21T06:30:00Z', 'America/Los_Angeles', '2027-07-20', '23:30'],
  ['2027-07-20T19:00:00Z', 'GMT+05:30', '2027-07-21', '00:30'],
  ['2027-07-20T01:00:00Z', 'GMT-03:00', '2027-07-19', '22:00'],
  ['2027-06-30T22:30:00Z', 'Europe/Vienna', '2027-07-01', '00:30'],
])('reads %s in %s', (instant, zone, day, time) =>
  expect(wallClockAt(Date.parse(instant), zone)).toEqual({ day, time }),
);

it.each([
  ['a skipped midnight', '2027-09-05', '00:00', 'America/Santiago', '2027-09-05T04:00:00Z'],
  ['a half-hour gap', '2027-10-03', '02:15', 'Australia/Lord_Howe', '2027-10-02T15:45:00Z'],
  ['a repeated hour', '2027-11-07', '01:30', 'America/New_York', '2027-11-07T05:30:00Z'],
])('places %s', (_, day, time, zone, instant) =>
  expect(instantAt(day, time, zone)).toBe(Date.parse(instant)),
);

it('finds the first instant at which the wall clock shows a time', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...ZONES),
      fc.nat(730),
      fc.nat(23),
      fc.nat(59),
      (zone, days, hour, minute) => {
        const { day, time } = wallClockAt(
          Date.parse(`${addDays('2027-01-01', days)}T${toWallTime(hour, minute)}:00Z`),
          zone,
        );
        const instant = instantAt(day, time, zone);
        expect(wallClockAt(instant, zone)).toEqual({ day, time });
        expect(wallClockAt(instant - 3_600_000, zone)).not.toEqual({ day, time });
      },
    ),
    { numRuns: 2000 },
  );
});
