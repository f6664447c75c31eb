import { randomUUID } from 'node:crypto';
import type { Backup } from '@/domain/backup/backup';
import { MAX_NAME_LENGTH, MAX_NOTES_LENGTH } from '@/domain/bills/bill';
import { MAX_AMOUNT } from '@/domain/money/amount';
import { MAX_PAYMENT_NOTE_LENGTH } from '@/domain/payments/payment';
import { REPAYMENT_DEFAULTS } from '@/domain/records/repaymentFields';
import {
  MAX_GROUP_LENGTH,
  MAX_PEOPLE,
  MAX_PERSON_NAME_LENGTH,
  MAX_TITLE_LENGTH,
} from '@/domain/splits/split';
import { createRandom, household } from './household';
import { splitAmong } from './splits';

const LARGEST = MAX_AMOUNT * 1000;

/** Data with every text at its limit, in emoji, which take four bytes each, and with ids as the app makes them. */
export function longestData(size: { bills: number; payments: number; splits: number }): Backup {
  const random = createRandom(1);
  const emoji = (length: number) =>
    String.fromCodePoint(...Array.from({ length }, () => random.between(0x1f600, 0x1f64f)));
  const { bills, payments } = household({ ...size, today: '2027-03-10', currency: 'KWD' });
  const billIds = new Map(bills.map(({ id }) => [id, randomUUID()]));
  for (const bill of bills) {
    Object.assign(bill, {
      id: billIds.get(bill.id),
      name: emoji(MAX_NAME_LENGTH),
      notes: emoji(MAX_NOTES_LENGTH),
    });
    bill.periods[0].amount = LARGEST;
  }
  const notes = Array.from({ length: 100 }, () => emoji(MAX_PAYMENT_NOTE_LENGTH));
  for (const payment of payments)
    Object.assign(payment, {
      id: randomUUID(),
      billId: billIds.get(payment.billId),
      amountPaid: payment.paidDate ? LARGEST : 0,
      note: random.pick(notes),
    });
  const splits = Array.from({ length: size.splits }, () =>
    splitAmong(
      Array.from({ length: MAX_PEOPLE }, () => emoji(MAX_PERSON_NAME_LENGTH)),
      {
        id: randomUUID(),
        billId: bills[0].id,
        title: emoji(MAX_TITLE_LENGTH),
        currency: 'KWD',
        subtotal: LARGEST,
        tax: LARGEST,
      },
    ),
  );
  const repayments = splits.map(({ id, people, createdAt }) => ({
    ...REPAYMENT_DEFAULTS,
    id: randomUUID(),
    from: people[1].name,
    to: people[0].name,
    amount: LARGEST,
    currency: 'KWD',
    group: emoji(MAX_GROUP_LENGTH),
    splitId: id,
    createdAt,
  }));
  return { bills, payments, splits, repayments };
}
