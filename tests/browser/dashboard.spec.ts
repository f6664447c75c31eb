import { CATEGORIES } from '@/domain/bills/categories';
import { billsOf } from '../support/billsOf';
import { USUAL_BILLS } from '../support/household';
import { App } from './support/App';
import { expectFailedWrite } from './support/failingWrite';
import { expect, NOON, test, TODAY } from './support/test';

test('acceptance 1: a first bill shows under Upcoming', async ({ app }) => {
  await app.openAt(NOON);
  await expect(app.page.getByText('No bills yet')).toBeVisible();
  await expect(app.id('on-time-percent')).toHaveText('—');
  await app.page.getByRole('button', { name: 'Add your first bill' }).click();
  await app.fillBill({ name: 'Rent', amount: '1200.00', due: '2027-03-15' });
  await app.saveBill();
  await expect(app.id('row-upcoming')).toHaveText([/Rent.*\$1,200\.00.*in 5 days/]);
});

test('acceptance 3: an overdue bill paid today is late, and moves on one interval', async ({ app }) => {
  await app.openAt(NOON);
  await app.addBill({ name: 'Rent', amount: '1200', due: '2027-03-09' });
  await app.id('row-overdue').getByText('Rent').click();
  await app.markPaid();
  await expect(app.id('next-due-date')).toHaveText('Apr 9, 2027');
  await expect(app.id('bill-payment-row')).toHaveText([/1 day late/]);
  await app.tap('back');
  await expect(app.id('row-overdue')).toHaveCount(0);
  await expect(app.id('row-paid')).toHaveCount(1);
});

test('acceptance 4: three on time and one late show 75%', async ({ app }) => {
  await app.openAt(NOON);
  await app.addBill({ name: 'Rent', amount: '1200', due: '2026-12-05' }, 'track');
  await expect(app.id('row-overdue')).toHaveCount(4);
  await app.openBill('Rent');
  for (const on of ['2026-12-01', '2027-01-05', '2027-02-04', '2027-03-06']) await app.markPaid({ on });
  await app.goHome();
  await expect(app.id('on-time-percent')).toHaveText('75%');
  await app.tap('on-time-percent');
  await expect(app.id('history-on-time')).toHaveText('75%');
});

test('acceptance 5: 31 January is followed by the last day of February', async ({ app }) => {
  await app.openAt('2027-01-31T12:00:00Z');
  await app.addBill({ name: 'Loan', amount: '90' });
  await app.openBill('Loan');
  await app.markPaid();
  await expect(app.id('next-due-date')).toHaveText('Feb 28, 2027');
});

for (const [timezoneId, time] of [
  ['Pacific/Auckland', '2027-07-20T11:30:00Z'],
  ['America/Los_Angeles', '2027-07-21T06:30:00Z'],
]) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });
    test('at 23:30 tomorrow is one day away, and at midnight it is today', async ({ app }) => {
      await app.openAt(time);
      await app.addBill({ name: 'Gas', amount: '40', due: '2027-07-21' });
      await expect(app.id('row-upcoming')).toContainText('Jul 21 · tomorrow');
      await app.page.clock.fastForward('31:00');
      await expect(app.id('row-upcoming')).toContainText('Jul 21 · today');
    });
  });
}

test.describe('Chicago', () => {
  test.use({ timezoneId: 'America/Chicago' });
  test('a picked 2 February is 2 February everywhere', async ({ app }) => {
    await app.openAt('2027-02-03T02:00:00Z');
    await app.addBill({ name: 'Gas', amount: '40', due: '2027-02-02' });
    await expect(app.id('row-upcoming').first()).toContainText('Feb 2 · today');
    await app.openBill('Gas');
    await expect(app.id('next-due-date')).toHaveText('Feb 2, 2027');
    await app.tap('edit-bill');
    await expect(app.id('bill-due-date')).toHaveValue('2027-02-02');
    await app.tap('cancel');
    await app.markPaid();
    await expect(app.id('bill-payment-row')).toContainText(/Paid Feb 2.*Due Feb 2/);
  });
});

test('the month total counts both ends of the month, with one total for each currency', async ({ app }) => {
  await app.openAt('2027-07-01T12:00:00Z');
  await app.addBill({ name: 'First', amount: '40', due: '2027-07-01' });
  await app.addBill({ name: 'Last', amount: '10', due: '2027-07-31' });
  await expect(app.id('due-this-month')).toHaveText('$50.00');
  await app.tap('pay-urgent');
  await expect(app.id('due-this-month')).toHaveText('$10.00');
  await app.addBill({ name: 'Yen', amount: '1,000', currency: 'JPY' });
  await expect(app.id('due-this-month')).toHaveText('$10.00¥1,000');
});

test.describe('on a small phone', () => {
  test.use({ viewport: { width: 375, height: 740 }, permissions: ['notifications'] });
  test('the first screen says what is late, and what is due in the next seven days', async ({ app }) => {
    await app.openAt(NOON);
    await app.importBackup(
      billsOf(
        ['Water', 3000, '2027-03-05'],
        ['Music', 1000, '2027-03-11', {}, { autopayFrom: TODAY }],
        ['Rent', 120_000, '2027-03-17'],
        ['Gym', 3900, '2027-03-18', {}, { cancelBy: '2027-03-20' }],
      ),
    );
    await app.page.clock.fastForward(20_000);
    await expect(app.id('due-soon')).toContainText('$1,210.00');
    const rows = app.id('row-upcoming');
    for (const part of [app.id('row-overdue'), app.id('due-soon'), rows.nth(0), rows.nth(1)])
      await expect(part).toBeInViewport({ ratio: 1 });
    await expect(app.id('due-this-month')).toHaveText('$1,279.00');
    await expect(app.id('overdue-this-month')).toContainText('$30.00');
    await expect(app.id('heading-upcoming')).toContainText(/Apr 9.*\$1,279\.00/);
    await expect(app.id('row-cancel-by')).toHaveText(/Gym[^$]*Mar 20[^$]*$/);

    await app.tap('pay-urgent-on-time');
    await expect(app.id('row-paid')).toHaveText([/Water.*Paid Mar 5.*On time/]);
    await expect(rows.filter({ has: app.id('pay-urgent') })).toContainText('Rent');
    await app.page.clock.fastForward(20_000);
    await app.tap('row-cancel-by');
    await app.tap('cancel-by-keep');
    await app.tap('back');
    await expect(app.id('row-cancel-by')).toBeHidden();
  });
});

test('a figure that rounds to 100% says how many were late, and is not green while any is overdue', async ({
  app,
}) => {
  await app.openAt(NOON);
  await app.importBackup(billsOf(['Coffee', 300, '2026-08-01', { repeatUnit: 'day' }]));
  await app.tap('pay-urgent');
  await app.tap('catch-up-all');
  await app.tap('catch-up-bill-onDueDates');
  await app.tap('catch-up-confirm');
  const figure = app.id('on-time-percent');
  await expect(figure).toHaveText('100%');
  await expect(app.id('on-time-late')).toHaveText('1 late');
  await expect(figure).toHaveCSS('color', 'rgb(0, 108, 76)');
  await app.jumpTo('2027-03-11T12:00:00Z');
  await expect(figure).toHaveCSS('color', 'rgb(27, 28, 26)');
});

test('the empty Home imports a list', async ({ app, page }) => {
  await app.openAt(NOON);
  const chooser = page.waitForEvent('filechooser');
  await app.tap('import-list');
  const buffer = Buffer.from('name,amount,first_due_date,repeat\nRent,500,2027-03-15,monthly');
  await (await chooser).setFiles({ name: 'bills.csv', mimeType: 'text/csv', buffer });
  await app.tap('import-confirm');
  await expect(app.id('row-upcoming')).toHaveText([/Rent.*\$500\.00/]);
});

test('a swipe pays that date today and in full, and Undo takes it back', async ({ app }) => {
  await app.openAt(NOON);
  await app.addBill({ name: 'Rent', amount: '500', due: '2027-02-05' }, 'track');
  await app.swipe(app.id('row-overdue').last(), 40);
  await app.swipe(app.id('row-overdue').last());
  await expect(app.id('row-paid')).toHaveText([/\$500\.00.*Paid Mar 10 · Due Mar 5/]);
  await expect(app.id('row-overdue')).toHaveText([/Feb 5/]);
  await app.tap('undo');
  await expect(app.id('row-overdue')).toHaveCount(2);
  await expectFailedWrite(app, () => app.swipe(app.id('row-overdue').first(), -170));
});

test('a double tap never saves, pays or skips twice', async ({ app }) => {
  await app.openAt(NOON);
  await app.tap('add-bill');
  await app.fillBill({ name: 'Milk', amount: '5', repeat: 'week' });
  await app.id('bill-save').dblclick();
  await app.goHome();
  await expect(app.id('row-upcoming')).toHaveCount(5);
  // Long enough apart for the next date to have moved under the finger.
  await app.id('pay-urgent').dblclick({ delay: 60 });
  await app.openBill('Milk');
  await app.id('skip').dblclick({ delay: 60 });
  await expect(app.id('next-due-date')).toHaveText('Mar 24, 2027');
  await app.tap('mark-paid');
  await app.id('payment-save').dblclick();
  await expect(app.id('next-due-date')).toHaveText('Mar 31, 2027');
  await expect(app.id('bill-payment-row')).toHaveCount(3);
});

test('Mark paid on Bill Detail is for the date that was tapped', async ({ app }) => {
  await app.openAt(NOON);
  await app.addBill({ name: 'Rent', amount: '500', due: '2027-03-05' });
  await app.id('row-upcoming').getByText('Rent').click();
  await app.markPaid({ amount: '510,5' });
  await expect(app.id('bill-payment-row')).toHaveText([/\$510\.50.*Due Apr 5/]);
  await expect(app.id('next-due-date')).toHaveText('Mar 5, 2027');
});

test('a daily bill unpaid for ten years draws only the rows near the screen, and is settled at once', async ({
  app,
  page,
}) => {
  await app.openAt(NOON);
  await app.pickFiles({ 'bills.csv': 'name,amount,first_due_date,repeat\nCoffee,3,2017-03-10,daily' });
  await app.tap('answer-pastDates-track');
  await app.tap('import-confirm');
  await expect(app.id('sheet')).toBeHidden();
  await page.waitForTimeout(3000);
  expect(await page.getByTestId('row-overdue').count()).toBeLessThan(60);
  await app.goHome();
  const rows = app.id('row-overdue');
  const scrollUntil = (distance: number, date: string) =>
    expect(async () => {
      await app.id('dashboard-list').evaluate((list, top) => list.scrollBy({ top }), distance);
      await expect(rows.filter({ hasText: date })).toHaveCount(1, { timeout: 50 });
    }).toPass({ intervals: [0] });
  await scrollUntil(1000, 'Aug 1, 2017');
  const days = (await rows.allTextContents()).map(
    (text) => Date.parse(`${/[A-Z][a-z]{2} \d+, 2017/.exec(text)} UTC`) / 864e5,
  );
  expect(days.length).toBeLessThan(70);
  expect(days).toEqual(days.map((_, index) => days[0] + index));
  await scrollUntil(-3000, 'Mar 10, 2017');
  await app.openBill('Coffee');
  await app.tap('catch-up');
  await expect(app.id('sheet')).toContainText('3,652 overdue payments$10,956.00');
  await app.tap('catch-up-on-time');
  await expect(app.id('next-due-date')).toHaveText('Mar 10, 2027');
});

test('a second tab says that the app is open elsewhere, and works once the first is closed', async ({
  app,
  context,
}) => {
  await app.open();
  await app.addBill({ name: 'Rent', amount: '500' });
  const second = new App(await context.newPage());
  await second.page.goto('/');
  await expect(second.id('cannot-open')).toContainText('The app is open in another tab');
  await app.page.close();
  await second.tap('retry');
  await expect(second.id('row-upcoming').first()).toContainText('Rent');
});

test.describe('with notifications allowed', () => {
  test.use({ permissions: ['notifications'] });
  test('a dozen bills, some paid, are all there after a restart, with their reminders', async ({ app }) => {
    await app.openAt('2027-03-01T12:00:00Z');
    for (const [name, categoryId, amount, date] of USUAL_BILLS) {
      await app.addBill({
        name,
        amount: String(amount / 100),
        due: `2027-03-${String(date).padStart(2, '0')}`,
        category: CATEGORIES[categoryId - 1].key,
        offsets: [1],
      });
    }
    for (const remaining of [11, 10, 9]) {
      await app.tap('pay-urgent');
      await expect(app.id('row-upcoming')).toHaveCount(remaining);
    }
    await app.restart();
    await expect(app.id('row-upcoming')).toHaveCount(9);
    await expect(app.id('row-paid')).toHaveCount(3);
    await expect(app.id('due-this-month')).toHaveText('$1,000.72');
    await app.tap('open-reminders');
    await expect(app.id('reminder-row')).toHaveCount(12);
  });
});
