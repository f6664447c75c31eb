import type { BillRecord } from '@/domain/bills/bill';
import { cutBefore, startTimeline } from '@/domain/bills/periods';
import { dueDates } from '@/domain/bills/timeline';
import { outcomeOf, type Payment } from '@/domain/payments/payment';
import { BILL_DEFAULTS } from '@/domain/records/billFields';
import { PAYMENT_DEFAULTS } from '@/domain/records/paymentFields';
import { household } from '../support/household';
import { DETAILS, monthly } from '../support/ledger';
import { expectFailedWrite } from './support/failingWrite';
import { expect, NOON, test, TODAY } from './support/test';

const createdAt = '2025-01-01T00:00:00.000Z';

const bill = (name: string, first: string, amount: number, more: Partial<BillRecord> = {}): BillRecord => ({
  ...BILL_DEFAULTS,
  ...DETAILS,
  ...startTimeline(monthly(first, { amount }), first),
  id: name,
  name,
  createdAt,
  updatedAt: createdAt,
  ...more,
});

const paid = (
  billId: string,
  dueDate: string,
  paidDate: string,
  amount: number,
  more: Partial<Payment> = {},
): Payment => ({
  ...PAYMENT_DEFAULTS,
  id: `${billId} ${dueDate} ${paidDate}`,
  billId,
  dueDate,
  currency: 'USD',
  createdAt,
  ...outcomeOf(dueDate, paidDate, amount, more.settles),
  ...more,
});

const [before, since] = cutBefore(bill('Rent', '2026-12-05', 50_000).periods, '2027-01-01');
const RISEN = [...before, { ...since[0], amount: 55_000 }];

// By due date, with x for late: Loan o o | Rent o, Rent o, Card x (in two parts), Rent o, Card o, Rent o.
const BY_HAND_ONLY = {
  bills: [
    bill('Loan', '2026-01-15', 10_000, { categoryId: 6, instalments: 2 }),
    bill('Rent', '2026-12-05', 50_000, { periods: RISEN }),
    bill('Card', '2027-01-20', 60_000, { categoryId: 9, reminderOffsets: [3] }),
  ],
  payments: [
    paid('Loan', '2026-01-15', '2026-01-15', 10_000),
    paid('Loan', '2026-02-15', '2026-02-15', 10_000),
    paid('Rent', '2026-12-05', '2026-12-05', 50_000),
    paid('Rent', '2027-01-05', '2027-01-05', 55_000, { note: 'Réf. AB-12' }),
    paid('Card', '2027-01-20', '2027-01-19', 25_000, { settles: false }),
    paid('Card', '2027-01-20', '2027-02-02', 35_000),
    paid('Rent', '2027-02-05', '2027-02-05', 55_000),
    paid('Card', '2027-02-20', '2027-02-20', 60_000),
    paid('Rent', '2027-03-05', '2027-03-01', 55_000),
  ],
  splits: [],
};

test.describe('with three bills', () => {
  test.beforeEach(async ({ app }) => {
    await app.openAt(NOON);
    await app.importBackup(BY_HAND_ONLY);
  });

  test('no filter hides a late payment from a streak, and an overdue date ends the current one', async ({
    app,
  }) => {
    await app.tap('tab-history');
    await expect(app.id('history-on-time-counts')).toHaveText('7 of 8 on time');
    await expect(app.id('history-unpaid')).toBeHidden();
    await app.choose('filter-status', 'onTime');
    await app.tap('open-on-time');
    await expect(app.id('on-time-detail')).toHaveText('88%');
    await expect(app.id('current-streak')).toHaveText('3');
    await expect(app.id('best-streak')).toHaveText('4');
    await expect(app.id('average-late')).toHaveText('13');

    await app.jumpTo('2027-03-21T12:00:00Z');
    await expect(app.id('record-unpaid')).toHaveText('1 overdue payment');
    await expect(app.id('current-streak')).toHaveText('0');
    await app.tap('back');
    await app.tap('history-unpaid');
    await expect(app.id('tab-dashboard')).toHaveAttribute('aria-selected', 'true');

    await app.openBill('Card');
    await app.tap('bill-unpaid');
    await expect(app.id('sheet')).toContainText('Mar 20');
    await app.tap('payment-save');
    await expect(app.id('bill-on-time')).toHaveText('33%');
    await expect(app.id('bill-unpaid')).toBeHidden();
  });

  test('the record passes no verdict on a few payments, and gives the bill that slips an earlier reminder', async ({
    app,
  }) => {
    await app.tap('tab-history');
    await app.tap('open-on-time');
    await expect(app.id('late-bill')).toHaveText([/Card1 of 2 late/]);
    await expect(app.id('year-comparison')).toBeHidden();
    await expectFailedWrite(app, () => app.tap('remind-earlier'));
    await app.tap('remind-earlier');
    await expect(app.id('toast')).toContainText('Card: reminder added (1 week before)');
    await expect(app.id('late-bill')).toContainText('already has the earliest reminder');
    await app.tap('undo');
    await app.tap('remind-earlier');
    await app.tap('remind-until-paid');
    await expect(app.id('remind-until-paid')).toBeHidden();
    await app.tap('on-time-method');
    await expect(app.id('sheet')).toContainText('A bill paid in parts counts once');
    await app.tap('sheet-close');

    await app.openBill('Card');
    await app.tap('edit-bill');
    await expect(app.id('offset-7')).toBeChecked();
    await expect(app.id('offset-3')).toBeChecked();
    await expect(app.id('offset-1')).not.toBeChecked();
  });

  test('History finds part payments, automatic ones, notes and amounts, and forgets a deleted bill', async ({
    app,
  }) => {
    const power = bill('Power', '2027-02-08', 8000, { varies: true, autopayFrom: '2027-02-08' });
    await app.importBackup({ bills: [power], payments: [], splits: [] });
    await app.tap('tab-history');
    await expect(app.id('history-on-time')).toHaveText('90%');
    await expect(app.id('history-on-time-by-hand')).toHaveText('Paid manually: 88%');
    await expect(app.id('history-totals')).toHaveText('≈ $3,710.00');
    await app.choose('filter-status', 'automatic');
    await expect(app.id('payment-row')).toHaveText([/Power.*Automatic/, /Power.*Automatic/]);
    await app.choose('filter-status', 'partial');
    await expect(app.id('payment-row')).toHaveText([/Card\$250\.00.*Partial payment/]);
    await app.tap('clear-filters');
    for (const [search, rows] of Object.entries({
      'ref. ab': [/Rent.*Paid Jan 5/],
      $350: [/Card\$350\.00/],
      'AB-12 rent': [/Rent.*Paid Jan 5/],
      'rent 500.00': [/Rent.*Paid Dec 5/],
    })) {
      await app.id('history-search').fill(search);
      await expect(app.id('payment-row')).toHaveText(rows);
    }
    await app.tap('clear-filters');

    await app.choose('filter-bill', 'Power');
    await app.openBill('Power');
    await app.tap('edit-bill');
    await app.tap('bill-delete');
    await app.tap('dialog-confirm');
    await app.tap('tab-history');
    await expect(app.id('filter-bill')).toHaveText('Bill');
    await expect(app.id('history-totals')).toHaveText('$3,550.00');
  });

  test('the year in review compares the same days, and is shared as text', async ({ app, page, context }) => {
    await context.grantPermissions(['clipboard-read', 'clipboard-write']);
    const share = async () => {
      await page.evaluate('navigator.clipboard.writeText("")');
      await app.tap('year-share');
      return expect.poll(() => page.evaluate('navigator.clipboard.readText()'));
    };
    await app.tap('tab-history');
    await app.tap('open-year-review');
    await expect(app.id('year-total')).toHaveText('$2,850.00$2,650.00 more');
    await expect(app.id('price-rise')).toHaveText([/RentFrom \$500\.00 to \$550\.00.*10% more/]);
    await expect(app.id('year-cost')).toHaveText([
      /Rent\$1,650\.003 payments/,
      /Card\$1,200\.003 payments/,
      /Loan\$0\.000 payments\$200\.00 less/,
    ]);
    await (
      await share()
    ).toBe(
      `Bills paid: Jan 1, 2027 – Mar 10, 2027
Compared with Jan 1, 2026 – Mar 10, 2026

Rent: $1,650.00 · $1,650.00 more
Card: $1,200.00 · $1,200.00 more
Loan: $0.00 · $200.00 less

Total paid: $2,850.00 · $2,650.00 more

Prices that rose
Rent: From $500.00 to $550.00`,
    );

    await app.tap('previous-year');
    await expect(app.id('previous-year')).toBeDisabled();
    await app.choose('year-category', 1);
    await expect(app.id('year-total')).toHaveText('$500.00');
    await (await share()).toBe('Bills paid: 2026\n\nRent: $500.00\n\nTotal paid: $500.00');
    await app.tap('year-cost');
    await expect(app.id('filter-range')).toHaveText('2026');
    await expect(app.id('payment-row')).toHaveText([/Rent.*Dec 5/]);
  });

  test('with a Dates filter the record goes by due date, says so, and hides nothing overdue', async ({
    app,
  }) => {
    await app.jumpTo('2027-04-06T12:00:00Z');
    await app.tap('tab-history');
    await app.choose('filter-range', 'custom');
    await app.id('range-from').fill('2027-01-01');
    await app.id('range-to').fill('2027-01-31');
    await app.tap('range-apply');
    await expect(app.id('history-unpaid')).toHaveText(/^2 overdue/);
    await app.tap('open-on-time');
    await expect(app.id('record-basis')).toContainText('Counted by due date');
    await expect(app.id('on-time-detail-counts')).toHaveText('1 of 2 on time');
    await expect(app.id('average-late')).toHaveText('13');
    await expect(app.id('record-unpaid')).toHaveText(/^2 overdue/);
    await expect(app.id('current-streak')).toHaveText('0');
  });

  test('the overdue link keeps the search', async ({ app }) => {
    await app.jumpTo('2027-04-06T12:00:00Z');
    await app.tap('tab-history');
    await app.id('history-search').fill('card');
    await expect(app.id('history-unpaid')).toHaveText(/^1 overdue/);
    await app.tap('history-unpaid');
    await expect(app.id('catch-up-bill')).toHaveText([/^Card/]);
  });

  test('the record shows what lateness has cost, in all and by bill', async ({ app }) => {
    await app.importBackup({
      bills: [bill('Gas', '2027-01-25', 4000), bill('Water', '2027-02-25', 3000)],
      payments: [
        paid('Gas', '2027-01-25', '2027-02-01', 4500, { lateFee: 500 }),
        paid('Gas', '2027-02-25', '2027-03-01', 4750, { lateFee: 750 }),
        paid('Water', '2027-02-25', '2027-03-01', 3200, { lateFee: 200 }),
      ],
      splits: [],
    });
    await app.tap('tab-history');
    await app.tap('open-on-time');
    await expect(app.id('late-fees-total')).toHaveText('$14.50');
    await expect(app.id('late-fees')).toHaveText([/Gas\$12\.502 payments/, /Water\$2\.001 payment/]);
  });
});

test('100% has its late payment beside it, and stops being green once a date is overdue', async ({ app }) => {
  const daily = bill(
    'Parking',
    '2026-08-09',
    500,
    startTimeline(monthly('2026-08-09', { amount: 500, repeatUnit: 'day' }), TODAY),
  );
  const payments = dueDates(daily, { max: 214 }).map(({ dueDate }, index) =>
    paid('Parking', dueDate, index === 0 ? '2026-08-12' : dueDate, 500),
  );
  await app.openAt(NOON);
  await app.importBackup({ bills: [daily], payments, splits: [] });
  await app.tap('tab-history');
  await expect(app.id('history-on-time')).toHaveText('100%');
  await expect(app.id('history-on-time-late')).toHaveText('1 late');
  await expect(app.id('history-on-time')).toHaveCSS('color', 'rgb(0, 108, 76)');
  await app.jumpTo('2027-05-20T12:00:00Z');
  await expect(app.id('history-unpaid')).toHaveText(/^70 overdue/);
  await expect(app.id('history-on-time')).toHaveCSS('color', 'rgb(27, 28, 26)');
});

test("a long record gets a verdict, and a year's row opens History at its top", async ({ app }) => {
  await app.openAt(NOON);
  await app.importBackup(household({ bills: 10, payments: 400, today: TODAY }));
  await app.tap('tab-history');
  await app.tap('open-on-time');
  await expect(app.id('year-comparison')).toContainText(
    /the year beforeLast 12 months: \d+%A year earlier: \d+%/,
  );
  await app.tap('back');
  const list = app.id('history-list');
  await expect
    .poll(() => list.evaluate((node) => (node.scrollBy(0, 700), node.scrollTop)))
    .toBeGreaterThan(600);
  await app.tap('open-year-review');
  await app.tap('previous-year');
  await app.id('year-cost').filter({ hasText: 'Rent' }).click();
  await expect(app.id('filter-range')).toHaveText('2026');
  await expect(app.id('payment-row')).toHaveCount(11);
  expect(await list.evaluate((node) => node.scrollTop)).toBe(0);
});
