import { expect, it } from 'vitest';
import type { Bill } from '../bills/bill';
import { DEFAULT_SETTINGS } from '../settings/settings';
import { isBackupDue } from './nudge';

const TODAY = '2027-03-10';
const [SIXTY_DAYS_AGO, A_DAY_LATER] = ['2027-01-09', '2027-01-10'];

it.each([
  ['never backed up', true, {}],
  ['too few payments', false, { paidCount: 4 }],
  ['in use for 59 days', false, { addedOn: A_DAY_LATER }],
  ['in use for 60', true, { addedOn: SIXTY_DAYS_AGO }],
  ['a backup 59 days ago', false, { lastBackupOfferedOn: A_DAY_LATER, lastExportedOn: '2026-01-01' }],
  ['a backup 60 days ago', true, { lastBackupOfferedOn: SIXTY_DAYS_AGO }],
  ['a recent export', false, { lastExportedOn: A_DAY_LATER }],
  ['a recent restore', false, { restoredOn: A_DAY_LATER }],
  ['a backup on a clock that ran fast', true, { lastBackupOfferedOn: '2031-01-01' }],
  ['dismissed long ago', false, { backupNudgedOn: '2026-01-01' }],
  [
    'dismissed, and backed up since',
    true,
    { backupNudgedOn: '2026-01-01', lastBackupOfferedOn: '2026-01-01' },
  ],
])('%s: %s', (_, isDue, changes) => {
  const { paidCount, addedOn, ...dates } = { paidCount: 5, addedOn: '2025-01-01', ...changes };
  const bills = [{ createdAt: `${addedOn}T12:00:00.000Z` } as Bill];
  expect(isBackupDue({ bills, paidCount }, { ...DEFAULT_SETTINGS, ...dates }, TODAY)).toBe(isDue);
});
