import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, it } from 'vitest';
import { ORDINARY_BILL, type ReminderOffset } from '@/domain/bills/bill';
import type { Repeat } from '@/domain/bills/repeat';
import { openDates, overdueDates, upcomingWindow } from '@/domain/bills/schedule';
import { startTimeline } from '@/domain/bills/timeline';
import { addDays } from '@/domain/calendar/day';
import { summarize } from '@/domain/history/history';
import type { BillLedger } from '@/domain/ledger/ledger';
import { pauseBill, resumeBill } from '@/domain/ledger/lifecycle';
import { parsePercent } from '@/domain/money/amount';
import { parseTypedAmount } from '@/domain/money/typedAmount';
import { BY_HAND, outcomeOf } from '@/domain/payments/payment';
import { planReminders } from '@/domain/reminders/plan';
import { breakDown, findSplitProblem, type SplitMethod } from '@/domain/splits/split';
import { systemLanguage } from '@/i18n/languages';
import { everydayCurrencyNames } from '@/i18n/readAmount';
import { DETAILS, monthly, openLedger } from '../support/ledger';
import { localeOf } from '../support/localeOf';

const FOLDER = process.env.CASES ?? join(import.meta.dirname, 'data');
const createdAt = '2027-01-01T00:00:00.000Z';

interface CaseBill extends Repeat {
  id?: string;
  firstDueDate: string;
  reminderOffsets?: ReminderOffset[];
  endsOn?: string;
  instalments?: number;
  settled?: string[];
  skipped?: string[];
  pauses?: { from: string; until: string | null }[];
}

function recordOf({ id = 'bill', firstDueDate, reminderOffsets = [], pauses = [], ...terms }: CaseBill) {
  const timeline = startTimeline(monthly(firstDueDate, terms), firstDueDate);
  const bill = {
    ...DETAILS,
    ...ORDINARY_BILL,
    ...timeline,
    id,
    reminderOffsets,
    createdAt,
    updatedAt: createdAt,
  };
  const on = (today: string) => ({ today, timestamp: createdAt, newId: () => '' });
  let ledger: BillLedger = { bill, payments: [] };
  for (const { from, until } of pauses) {
    ledger = pauseBill(ledger, on(addDays(from, -1)));
    if (until !== null) ledger = resumeBill(ledger, on(until));
  }
  return ledger.bill;
}

/** Stores the bills and reads them back, so that the cases go through the real SQL too. */
async function stored(given: CaseBill[], payments: { dueDate: string; paidDate: string | null }[] = []) {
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
  const ledger = await openLedger('2027-01-01');
  await ledger.addBackup({
    bills: [
      ...bills,
      ...loose.map(({ billId, dueDate }) =>
        recordOf({ ...monthly(dueDate), id: billId, firstDueDate: dueDate }),
      ),
    ],
    payments: [...settled, ...loose].map(({ billId, dueDate, paidDate }, index) => ({
      id: `p${index}`,
      billId,
      dueDate,
      currency: 'USD',
      createdAt,
      ...outcomeOf(dueDate, paidDate, 100),
      ...BY_HAND,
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

const RUNNERS = {
  amounts: ({ text, locale, currency }: Record<string, string>) =>
    parseTypedAmount(text, locale, currency, {
      everydayNames: everydayCurrencyNames(localeOf(systemLanguage([locale])), currency),
    }).value ?? 'invalid',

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
  const cases: { name: string; expect: unknown }[] = existsSync(file)
    ? JSON.parse(readFileSync(file, 'utf8'))
    : [];
  return cases.length > 0 ? [{ kind, run, cases }] : [];
});

if (kinds.length === 0) throw new Error(`No case was found in ${FOLDER}`);

describe.each(kinds)('$kind', ({ run, cases }) => {
  it.each(cases)('$name', async (given) => expect(await run(given as never)).toEqual(given.expect));
});
