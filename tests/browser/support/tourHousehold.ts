import type { Backup } from '@/domain/backup/backup';
import { billsOf } from '../../support/billsOf';
import { showcase } from '../../support/household';
import { splitAmong } from '../../support/splits';
import { TODAY } from './test';

/** No line of a small phone holds it. */
export const LONG_WORD = 'Berufsunfähigkeitsversicherung';
export const MIXED_NAME = 'iPhone قسط 3 من 12';

/** The usual bills, with the kinds, names and amounts that take the most room. */
export function tourHousehold(currency: string, rent?: number): Backup {
  const usual = showcase(TODAY, currency, rent);
  const { bills } = billsOf(
    [LONG_WORD, 118_990, '2027-02-02', { currency }, { varies: true, notes: LONG_WORD + LONG_WORD }],
    [
      MIXED_NAME,
      4500,
      '2027-03-15',
      { currency: 'KWD', daysOfMonth: [15, 31] },
      {
        instalments: 12,
        autopayFrom: TODAY,
        cancelBy: '2027-03-14',
        payTo: `https://example.com/${LONG_WORD}`,
      },
    ],
    ['Music', 1099, '2027-02-07', { currency }, { autopayFrom: '2027-02-01' }],
    ['Dentist', 9000, TODAY, { currency }, { endsOn: TODAY }],
  );
  const split = splitAmong([LONG_WORD, 'علي', ''], { title: LONG_WORD, currency, subtotal: 999_999_999 });
  const undated = splitAmong(['Ada', 'Bo'], {
    id: 'undated',
    billId: usual.bills.find(({ name }) => name === 'Gym')?.id,
    currency,
    createdAt: '2027-03-01T10:00:00.000Z',
  });
  return { ...usual, bills: [...usual.bills, ...bills], splits: [split, undated] };
}
