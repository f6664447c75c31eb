import { beforeEach, expect, test } from 'vitest';
import { launch, perform, restart } from './support/appProcess';
import { device, takeKeptErrors } from './support/device';
import { addRent, flip, pressBack, share, tap } from './support/person';
import { count, findAll, textOf } from './support/screen';

beforeEach(async () => {
  await launch();
  await addRent();
  await tap('pay-urgent', 'tab-history', 'open-on-time', 'share-record');
});

test('the record is printed, shared as a PDF with a name of its own, and gone after the next launch', async () => {
  expect(textOf('share-record-confirm')).toContain('Share as PDF');
  await share('share-record-confirm');
  expect(device.printer.jobs).toEqual([
    {
      html: expect.stringMatching(/Feb 2, 2027.*Jan 28, 2027.*\$1,200\.00.*On time/),
      width: 612,
      height: 792,
      ...(device.os === 'ios'
        ? { margins: { top: 36, right: 36, bottom: 36, left: 36 } }
        : { textZoom: 100 }),
    },
  ]);
  const [{ name, mimeType, bytes }] = device.files.shared;
  expect([name, mimeType]).toEqual(['payment-record-2027-01-28.pdf', 'application/pdf']);
  expect(String(bytes)).toBe(`%PDF-${device.printer.jobs[0].html}`);
  expect(count('sheet')).toBe(0);
  await restart();
  expect(device.files.stored()).toEqual([]);
});

test('in Germany the paper is A4', async () => {
  device.region = { languageTag: 'de-DE', regionCode: 'DE', currencyCode: 'EUR' };
  await restart();
  await tap('tab-history', 'share-history');
  await share('share-record-confirm');
  expect(device.printer.jobs).toMatchObject([
    { html: expect.stringContaining('Zahlungsübersicht'), width: 595, height: 842 },
  ]);
});

test('the same choice is shared as CSV, with no printing', async () => {
  await tap('statement-dates-thisYear');
  await flip('statement-notes');
  await share('share-record-csv');
  const [{ name, mimeType, bytes }] = device.files.shared;
  expect([name, mimeType]).toEqual(['payment-record-2027-01-01-to-2027-12-31.csv', 'text/csv']);
  expect(String(bytes).split('\r\n')[1]).toBe(
    '"2027-02-02","Rent","Rent","2027-01-28","1200.00","","","USD","On time","","",""',
  );
  expect(device.printer.jobs).toEqual([]);
});

test('while it prints, the sheet shows progress, stays open and starts no second job', async () => {
  const finish = device.printer.hold();
  await tap('share-record-confirm', 'share-record-confirm', 'share-record-csv');
  await pressBack();
  expect(findAll(({ props }) => props.accessibilityLabel === 'Preparing the record')).toHaveLength(1);
  expect([device.printer.jobs.length, device.files.shared.length]).toEqual([1, 0]);
  await perform(finish);
  expect([count('sheet'), device.files.shared.length]).toEqual([0, 1]);
});

test('a PDF that cannot be written says so, shares nothing, and keeps the choices', async () => {
  device.files.fillStorage();
  await tap('share-record-confirm');
  expect(textOf('toast')).toContain('The record could not be shared');
  expect([count('sheet'), device.files.shared]).toEqual([1, []]);
  expect(takeKeptErrors().join()).toContain('No space left');
});
