import { billsOf } from '../support/billsOf';
import { household } from '../support/household';
import { expectFailedWrite } from './support/failingWrite';
import { expect, NOON, test, TODAY } from './support/test';

const FILES = {
  'bills.csv': `id,name,amount,currency,category,first_due_date,repeat
rent,Rent,500,USD,rent,2026-12-05,monthly
power,Électricité,80,EUR,utilities,2027-01-20,monthly
old,Old loan,10,USD,loan,2026-01-01,monthly`,
  'payments.csv': `bill_id,due_date,paid_date,amount,state
old,2026-01-01,2026-01-01,10,paid
rent,2026-12-05,2026-12-05,500,paid
rent,2027-01-05,2027-01-08,500,paid
rent,2027-02-05,,,skipped
rent,2027-03-05,2027-03-01,550,paid
power,2027-01-20,2027-01-31,80,paid
power,2027-02-20,2027-02-20,80,paid`,
};

test.describe('with a few payments', () => {
  test.beforeEach(async ({ app }) => {
    await app.openAt(NOON);
    await app.pickFiles(FILES);
    await app.tap('answer-pastDates-track');
    await app.tap('import-confirm');
    await expect(app.id('sheet')).toBeHidden();
    await app.tap('tab-history');
  });

  test('lists them newest first, in months with their totals', async ({ app }) => {
    await expect(app.id('payment-row')).toHaveText([
      /Rent\$550\.00Paid Mar 1 · Due Mar 5On time/,
      /Électricité€80\.00.*On time/,
      /RentDue Feb 5Skipped/,
      /11 days late/,
      /3 days late/,
      /Dec 5, 2026/,
      /Old loan/,
    ]);
    await expect(app.id('month-heading')).toHaveText([
      'March 2027$550.00',
      'February 2027€80.00',
      'January 2027$500.00€80.00',
      'December 2026$500.00',
      'January 2026$10.00',
    ]);
    await expect(app.id('history-on-time')).toHaveText('67%');
    await expect(app.id('history-on-time-counts')).toHaveText('4 of 6 on time');
    await expect(app.id('history-totals')).toHaveText('$1,560.00€160.00');
  });

  test('each filter narrows the list and the summary, and one tap clears them', async ({ app }) => {
    const FILTERS = [
      ['bill', null, 'Rent', 4, '67%'],
      ['category', 2, 'Utilities', 2, '50%'],
      ['status', 'late', 'Late', 2, '0%'],
      ['status', 'onTime', 'On time', 4, '100%'],
      ['status', 'skipped', 'Skipped', 1, '—'],
      ['range', 'thisMonth', 'This month', 1, '100%'],
      ['range', 'lastMonth', 'Last month', 2, '100%'],
      ['range', 'thisYear', 'This year', 5, '50%'],
      ['range', 'lastYear', 'Last year', 2, '100%'],
      ['range', 'last12Months', 'Last 12 months', 6, '60%'],
    ] as const;
    for (const [filter, value, name, rows, percent] of FILTERS) {
      await app.tap(`filter-${filter}`);
      // An imported bill gets a new id.
      await (
        value === null ? app.id('sheet').getByRole('radio', { name }) : app.id(`option-${value}`)
      ).click();
      await expect(app.id(`filter-${filter}`)).toHaveText(name);
      await expect(app.id('payment-row')).toHaveCount(rows);
      await expect(app.id('history-on-time')).toHaveText(percent);
      await app.tap('clear-filters');
      await expect(app.id('payment-row')).toHaveCount(7);
    }
  });

  test('a custom range includes both ends, and combines with a search that ignores accents', async ({
    app,
  }) => {
    await app.choose('filter-range', 'custom');
    await app.id('range-from').fill('1900-01-08');
    await expect(app.id('sheet')).toContainText('1970');
    await app.id('range-from').fill('2027-01-08');
    await app.id('range-to').fill('2027-01-07');
    await expect(app.id('range-apply')).toBeDisabled();
    await app.id('range-to').fill('2027-01-31');
    await app.tap('range-apply');
    await expect(app.id('payment-row')).toHaveCount(2);
    await app.id('history-search').pressSequentially('ELECTRICITE');
    await expect(app.id('payment-row')).toHaveText([/Électricité/]);
    await app.choose('filter-status', 'skipped');
    await expect(app.page.getByText('No payments match these filters')).toBeVisible();
  });

  test('the summary opens to its trend, streaks and the bills most often late', async ({ app }) => {
    await app.tap('open-on-time');
    await expect(app.id('on-time-trend')).toHaveAccessibleName(
      /December 2026: 100% January 2027: 0% February 2027: 100%/,
    );
    // The old loan's unpaid dates end the current streak.
    await expect(app.id('record-unpaid')).toHaveText('14 overdue payments');
    await expect(app.id('current-streak')).toHaveText('0');
    await expect(app.id('best-streak')).toHaveText('1');
    await expect(app.id('average-late')).toHaveText('7');
    await expect(app.id('late-bill')).toHaveText([/Électricité1 of 2 late/, /Rent1 of 3 late/]);
    await app.id('late-bill').first().getByText('Électricité').click();
    await expect(app.id('payment-row')).toHaveText([/Électricité/, /Électricité/]);
  });

  test('Bill Detail shows the same figures for one bill', async ({ app }) => {
    await app.openBill('Rent');
    await expect(app.id('bill-on-time')).toHaveText('67%');
    await app.tap('open-bill-record');
    await expect(app.id('on-time-detail')).toHaveText('67%');
    await expect(app.id('current-streak')).toHaveText('1');
    await expect(app.id('latest-dates')).toHaveAccessibleName(
      'Dec 5, 2026: On time Jan 5, 2027: 3 days late Feb 5, 2027: Skipped Mar 5, 2027: On time',
    );
    await expect(app.id('amount-change')).toContainText('from $500.00 to $550.00');
  });

  test('an edit derives on-time again, and refuses a date in the future', async ({ app }) => {
    await app.id('payment-row').filter({ hasText: '3 days late' }).click();
    await app.id('paid-date').fill('2027-03-11');
    await app.tap('payment-save');
    await expect(app.id('sheet')).toContainText('The paid date cannot be in the future.');
    await app.tap('paid-on-due-date');
    await expect(app.id('paid-status')).toHaveText('On time');
    await app.id('paid-amount').fill('499.99');
    await app.tap('payment-settles');
    await expectFailedWrite(app, () => app.tap('payment-save'));
    await app.tap('payment-save');
    await expect(app.id('payment-row').nth(4)).toHaveText(/\$499\.99Paid Jan 5 · Due Jan 5On time/);
    await expect(app.id('history-on-time')).toHaveText('83%');
  });

  test('a skip can become a payment and back', async ({ app }) => {
    await app.id('payment-row').filter({ hasText: 'Skipped' }).click();
    await app.tap('payment-state-paid');
    await app.tap('payment-save');
    await expect(app.id('payment-row').first()).toHaveText(/\$500\.00Paid Mar 10 · Due Feb 533 days late/);
    await app.id('payment-row').first().click();
    await app.tap('payment-more');
    await app.tap('payment-state-skipped');
    await app.tap('payment-save');
    await expect(app.id('payment-row').nth(2)).toContainText('Skipped');
  });

  test('delete has Undo, and a failure of either changes nothing', async ({ app }) => {
    const rows = app.id('payment-row');
    await rows.first().click();
    await expectFailedWrite(app, () => app.tap('payment-delete'));
    await app.tap('payment-delete');
    await expect(rows).toHaveCount(6);
    await app.tap('undo');
    await expect(rows).toHaveCount(7);
    await expect(rows.first()).toContainText('$550.00');
    await rows.first().click();
    await app.tap('payment-delete');
    await app.id('undo').waitFor();
    await expectFailedWrite(app, () => app.tap('undo'));
    await expect(rows).toHaveCount(6);
  });
});

for (const [button, statuses] of Object.entries({
  'on-time': [/On time/, /On time/],
  today: [/33 days late/, /64 days late/],
  skip: [/Skipped/, /Skipped/],
})) {
  test(`catching up (${button}) settles several dates with one Undo`, async ({ app }) => {
    await app.openAt(NOON);
    await app.addBill({ name: 'Rent', amount: '500', due: '2027-01-05' }, 'track');
    await app.openBill('Rent');
    await app.tap('catch-up');
    await app.id('catch-up-until').fill('2027-02-05');
    await expect(app.id('sheet')).toContainText('2 overdue payments$1,000.00');
    await expectFailedWrite(app, () => app.tap(`catch-up-${button}`));
    await app.tap(`catch-up-${button}`);
    await expect(app.id('bill-payment-row')).toHaveText(statuses);
    await expect(app.id('next-due-date')).toHaveText('Mar 5, 2027');
    await app.tap('undo');
    await expect(app.id('next-due-date')).toHaveText('Jan 5, 2027');
    await expect(app.id('bill-payment-row')).toHaveCount(0);
  });
}

test('Catch up offers each answer once for two bills, and asks before dropping a typed amount', async ({
  app,
}) => {
  await app.openAt(NOON);
  const backup = billsOf(['Gas', 4000, '2027-03-01'], ['Rent', 50_000, '2027-03-05']);
  backup.bills[0].varies = true;
  await app.importBackup(backup);
  await app.tap('on-time-unpaid');
  await expect(app.page.getByRole('radio')).toHaveCount(4);
  await expect(app.id('catch-up-answer')).toHaveCount(2);
  await app.tap('catch-up-all-onDueDates');
  await app.id('catch-up-answer').last().click();
  await app.tap('option-leave');
  await app.id('catch-up-amount').fill('41.50');
  await app.tap('back');
  await app.tap('dialog-cancel');
  await expect(app.id('catch-up-amount')).toHaveValue('41.50');
  await app.tap('catch-up-confirm');
  await expect(app.id('row-paid')).toHaveText([/Gas\$41\.50/]);
  await expect(app.id('row-overdue')).toHaveText([/Rent/]);

  await app.tap('undo');
  await expect(app.id('on-time-unpaid')).toHaveText('2');
  await app.tap('on-time-unpaid');
  await app.tap('catch-up-all-today');
  await app.id('catch-up-amount').fill('9');
  await app.tap('back');
  await app.tap('dialog-confirm');
  await expect(app.id('row-overdue')).toHaveCount(2);
});

test('four payments show without scrolling, and an edit far down keeps the scroll position', async ({
  app,
}) => {
  await app.openAt(NOON);
  await app.importBackup(household({ bills: 12, payments: 400, today: TODAY }));
  await app.tap('tab-history');
  await expect(app.id('payment-row').nth(3)).toBeInViewport({ ratio: 1 });

  const list = app.id('history-list');
  const scrolled = () => list.evaluate((node) => node.scrollTop);
  await expect
    .poll(() => list.evaluate((node) => (node.scrollBy(0, 700), node.scrollTop)), {
      intervals: [150],
      timeout: 60_000,
    })
    .toBeGreaterThan(8000);
  const rowsInSight = app.id('payment-row').filter({ hasNotText: 'Skipped' });
  const tops = await rowsInSight.evaluateAll((rows) => rows.map((row) => row.getBoundingClientRect().top));
  await rowsInSight.nth(tops.findIndex((top) => top > 100)).click();
  const before = await scrolled();
  await app.id('paid-amount').fill('7777.77');
  await app.tap('payment-save');
  await expect(app.id('payment-row').filter({ hasText: '$7,777.77' })).toBeInViewport();
  expect(await scrolled()).toBe(before);
});

test.describe('Vienna', () => {
  test.use({ timezoneId: 'Europe/Vienna' });
  test('a bill due 30 June and swiped at 00:30 on 1 July is late, under July', async ({ app }) => {
    await app.openAt('2027-06-30T22:30:00Z');
    await app.addBill({ name: 'Rent', amount: '500', due: '2027-06-30' });
    await app.swipe(app.id('row-overdue'));
    await app.id('undo').waitFor();
    await app.tap('tab-history');
    await expect(app.id('month-heading')).toHaveText(['July 2027$500.00']);
    await expect(app.id('payment-row')).toHaveText([/Paid Jul 1 · Due Jun 301 day late/]);
  });
});
