import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, it } from 'vitest';
import type { ReminderOffset } from '@/domain/bills/bill';
import { startTimeline, type Terms } from '@/domain/bills/periods';
import { openDates, overdueDates, upcomingWindow } from '@/domain/bills/schedule';
import { dateUnmovedOn, dueDateOn } from '@/domain/bills/timeline';
import { addDays } from '@/domain/calendar/day';
import { editBill } from '@/domain/editing/editBill';
import { moveDate } from '@/domain/editing/moveDate';
import { summarize } from '@/domain/history/history';
import { dryRun } from '@/domain/ledger/finishWrite';
import type { BillLedger } from '@/domain/ledger/ledger';
import { pauseBill, resumeBill } from '@/domain/ledger/lifecycle';
import { Refusal } from '@/domain/ledger/refusal';
import { parsePercent } from '@/domain/money/amount';
import { correctPayment, recordPayments, removePayment, type PaymentEntry } from '@/domain/payments/paying';
import { countsForOnTime, outcomeOf } from '@/domain/payments/payment';
import { BILL_DEFAULTS } from '@/domain/records/billFields';
import { PAYMENT_DEFAULTS } from '@/domain/records/paymentFields';
import { planReminders } from '@/domain/reminders/plan';
import { breakDown, findSplitProblem, type SplitMethod } from '@/domain/splits/split';
import { compareText } from '@/domain/text/text';
import { readAmount } from '@/i18n/readAmount';
import { DETAILS, monthly, openLedger } from '../support/ledger';
import { localeOfPhone } from '../support/localeOf';
import { runDebts } from './debts';

const FOLDER = process.env.CASES ?? join(import.meta.dirname, 'data');
const createdAt = '2027-01-01T00:00:00.000Z';

interface CaseBill extends Partial<Terms> {
  id?: string;
  firstDueDate: string;
  reminderOffsets?: ReminderOffset[];
  settled?: string[];
  skipped?: string[];
  pauses?: { from: string; until: string | null }[];
  moved?: Record<string, string>;
}

function recordOf({
  id = 'bill',
  firstDueDate,
  reminderOffsets = [],
  pauses = [],
  moved = {},
  ...terms
}: CaseBill) {
  const timeline = startTimeline(monthly(firstDueDate, terms), firstDueDate);
  const bill = {
    ...BILL_DEFAULTS,
    ...DETAILS,
    ...timeline,
    id,
    reminderOffsets,
    createdAt,
    updatedAt: createdAt,
  };
  let ledger: BillLedger = { bill, payments: [] };
  for (const [from, to] of Object.entries(moved)) {
    const { dueDate } = dueDateOn(ledger.bill, from) ?? dateUnmovedOn(ledger.bill, from)!;
    ledger = dryRun(ledger, moveDate(dueDate, to), firstDueDate);
  }
  for (const { from, until } of pauses) {
    ledger = dryRun(ledger, pauseBill, addDays(from, -1));
    if (until !== null) ledger = dryRun(ledger, resumeBill, until);
  }
  return ledger.bill;
}

/** Stores the bills and reads them back, so that the cases go through the real SQL too. */
async function stored(
  given: CaseBill[],
  payments: { dueDate: string; paidDate: string | null }[] = [],
  today = '2027-01-01',
) {
  const bills = given.map(recordOf);
  const settled = given.flatMap(({ id = 'bill', settled = [], skipped = [] }) =>
    [...new Set([...settled, ...skipped])].map((dueDate) => ({
      billId: id,
      dueDate,
      paidDate: skipped.includes(dueDate) ? null : dueDate,
    })),
  );
  // Payments that stand alone may share a due date, so each gets a bill of its own.
  const loose = payments.map((payment, index) => ({ ...payment, billId: `loose-${index}` }));
  const ledger = await openLedger(today);
  await ledger.addBackup({
    bills: [
      ...bills,
      ...loose.map(({ billId, dueDate }) =>
        recordOf({ ...monthly(dueDate), id: billId, firstDueDate: dueDate }),
      ),
    ],
    payments: [...settled, ...loose].map(({ billId, dueDate, paidDate }, index) => ({
      ...PAYMENT_DEFAULTS,
      id: `p${index}`,
      billId,
      dueDate,
      currency: 'USD',
      createdAt,
      ...outcomeOf(dueDate, paidDate, 100),
      countsAsFull: paidDate !== null,
    })),
    splits: [],
  });
  return ledger;
}

interface SplitCase {
  subtotal: number;
  tax: number;
  tipPercent: number;
  tipOnPreTax: boolean;
  method: SplitMethod;
  people?: number;
  percents?: number[];
  amounts?: number[];
}

interface LedgerStep extends PaymentEntry {
  do: 'pay' | 'correct' | 'delete' | 'firstDueDate' | 'nextDueDate' | 'move';
  id: string;
  date: string;
}

/** Each step is the command that its screen calls, through the real SQL. */
async function runLedger({
  bill: given,
  today,
  steps,
}: {
  bill: CaseBill;
  today: string;
  steps: LedgerStep[];
}) {
  const ledger = await stored([given], [], today);
  const [{ id: billId }] = await ledger.listBills();
  const paymentIds = new Map<string, string>();
  const refused: number[] = [];
  for (const [index, { do: command, id, date, ...entry }] of steps.entries()) {
    const before = (await ledger.getLedger(billId))!;
    const rule = {
      pay: () => recordPayments([entry]),
      correct: () => correctPayment(paymentIds.get(id)!, entry),
      delete: () => removePayment(paymentIds.get(id)!),
      firstDueDate: () => editBill({ firstDate: date }),
      nextDueDate: () => editBill({ nextDate: date }),
      move: () => moveDate(entry.dueDate, date),
    }[command]();
    try {
      const { added } = await ledger.change(billId, rule);
      const made = added.find((payment) => !before.payments.some((old) => old.id === payment.id));
      if (command === 'pay') paymentIds.set(id, made!.id);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      refused.push(index);
    }
  }
  const { payments } = (await ledger.getLedger(billId))!;
  return {
    open: openDates(await ledger.bill(billId), { to: addDays(today, 90) }).map(({ dueDate, amount }) => ({
      dueDate,
      owed: amount,
    })),
    paid: payments
      .filter(countsForOnTime)
      .map(({ dueDate, onTime }) => ({ dueDate, onTime }))
      .sort((a, b) => compareText(a.dueDate, b.dueDate)),
    refused,
  };
}

const RUNNERS = {
  ledger: runLedger,
  debts: runDebts,

  amounts: ({ text, locale, currency }: Record<string, string>) =>
    readAmount(localeOfPhone(locale), text, currency).value ?? 'invalid',

  async schedule({ bill: given, today }: { bill: CaseBill; today: string }) {
    const [bill] = await (await stored([given])).listBills();
    const days = (dates: { dueDate: string }[]) => dates.map(({ dueDate }) => dueDate);
    return {
      nextDueDate: bill.nextDueDate,
      overdue: days(overdueDates(bill, today)),
      upcoming: days(openDates(bill, upcomingWindow(today))),
    };
  },

  async 'on-time'({ payments }: { payments: { dueDate: string; paidDate: string | null; state: string }[] }) {
    const ledger = await stored(
      [],
      payments.map(({ dueDate, paidDate, state }) => ({
        dueDate,
        paidDate: state === 'paid' ? paidDate : null,
      })),
    );
    return summarize((await ledger.getHistory({}, 1)).tallies, 'USD').percent;
  },

  async reminders({
    bills,
    now,
    ...rest
  }: {
    bills: CaseBill[];
    now: string;
    timeZone: string;
    reminderTime: string;
    limit: number;
  }) {
    const { reminders } = planReminders({
      ...rest,
      now: Date.parse(now),
      bills: await (await stored(bills)).listBills(),
    });
    return reminders.map((reminder) => ({
      ...reminder,
      fireAt: new Date(reminder.fireAt).toISOString().replace('.000Z', 'Z'),
    }));
  },

  splits({ tipPercent, people, percents, amounts, ...rest }: SplitCase) {
    const [tipBasisPoints, ...shares] = [tipPercent, ...(percents ?? [])].map(
      (percent) => parsePercent(String(percent), 'en').value,
    );
    if (
      tipBasisPoints === undefined ||
      shares.includes(undefined) ||
      [rest.tax, ...(amounts ?? [])].some((amount) => amount < 0)
    )
      return 'invalid';
    const length = (percents ?? amounts)?.length ?? people ?? 0;
    const split = {
      ...rest,
      tipBasisPoints,
      people: Array.from({ length }, (_, index) => ({
        name: '',
        basisPoints: shares[index] ?? null,
        customAmount: amounts?.[index] ?? null,
      })),
    };
    if (findSplitProblem(split)) return 'invalid';
    const { tip, grand, people: rows } = breakDown(split);
    return { tip, grand, totals: rows.map(({ total }) => total), tips: rows.map((row) => row.tip) };
  },
};

const kinds = Object.entries(RUNNERS).flatMap(([kind, run]) => {
  const file = join(FOLDER, `${kind}.json`);
  // Another folder may hold only some kinds. The project's own must have them all.
  if (process.env.CASES && !existsSync(file)) return [];
  const cases: { name: string; expect: unknown }[] = JSON.parse(readFileSync(file, 'utf8'));
  if (cases.length === 0 && !process.env.CASES) throw new Error(`${file} has no case`);
  return cases.length > 0 ? [{ kind, run, cases }] : [];
});

if (kinds.length === 0) throw new Error(`No case was found in ${FOLDER}`);

describe.each(kinds)('$kind', ({ run, cases }) => {
  it.each(cases)('$name', async (given) => expect(await run(given as never)).toEqual(given.expect));
});
