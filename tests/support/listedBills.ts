import type { Bill } from '@/domain/bills/bill';
import { categoryOf } from '@/domain/bills/categories';
import { isFinished } from '@/domain/bills/present';
import { lastPeriod } from '@/domain/bills/timeline';
import type { ImportPlan } from '@/domain/importing/planImport';
import type { Answers } from '@/domain/listImport/questions';
import { decimalsOf } from '@/domain/money/currency';
import { toDecimalString } from '@/domain/money/money';
import { review } from './csv';
import { openLedger } from './ledger';

export const TODAY = '2027-03-10';

/** A bill in one line, with whatever is not as usual: "Flat 900.00 USD / 1 month, due 2027-04-01, paused". */
export function lineOf(bill: Bill): string {
  const { amount, currency, repeatEvery, repeatUnit, daysOfMonth, months, weekdayOfMonth } = lastPeriod(bill);
  const repeat = repeatUnit === 'once' ? 'once' : `${repeatEvery} ${repeatUnit}`;
  return [
    `${bill.name} ${toDecimalString(amount, decimalsOf(currency))} ${currency} / ${repeat}`,
    daysOfMonth && `on ${daysOfMonth.join(' ')}`,
    months && `in months ${months.join(' ')}`,
    weekdayOfMonth && `on weekday ${weekdayOfMonth.nth} ${weekdayOfMonth.weekday}`,
    bill.nextDueDate && `due ${bill.nextDueDate}`,
    bill.varies && 'varies',
    bill.autopayFrom && 'autopay',
    bill.pausedOn && 'paused',
    isFinished(bill, TODAY) && 'finished',
    bill.endsOn && bill.nextDueDate && `until ${bill.endsOn}`,
    bill.instalments && `${bill.instalments} instalments`,
    categoryOf(bill.categoryId).key !== 'other' && categoryOf(bill.categoryId).key,
    bill.notes,
  ]
    .filter(Boolean)
    .join(', ');
}

/** All that a review shows, a line each. */
export const linesOf = ({ questions, problems, listed, leftOut }: ImportPlan): string[] => [
  ...questions
    .filter(({ answer }) => answer === undefined)
    .map(({ key, options }) => `? ${key}: ${options.join(' ')}`),
  ...problems.map(({ row, column, cause }) =>
    ['!', row, column, cause.is === 'amount' ? cause.problem : cause.is].filter(Boolean).join(' '),
  ),
  ...listed.map(lineOf),
  ...leftOut.map(({ name, reason }) => `- ${name ?? ''}: ${reason}`),
];

const emptyApp = openLedger(TODAY);

/** The answer for rows that do not say how often they are due. */
export const MONTHLY = { 'repeat-': '1 month' };

export const reviewOf = async (text: string | Uint8Array, answers?: Answers, currency?: string) =>
  review(await emptyApp, { 'list.csv': text }, answers, currency);

/** The review of one file in an empty app, with that answer given. */
export const understood = async (text: string | Uint8Array, answers?: Answers, currency?: string) =>
  linesOf(await reviewOf(text, { ...MONTHLY, ...answers }, currency));
