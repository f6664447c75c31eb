import { billsOf } from '../support/billsOf';
import type { App } from './support/App';
import { expect, test } from './support/test';

// Every figure here is worked out from these amounts, not by the product.
// Paid by hand each month: seven plain bills of 2,253.84, the cleaner 90, the card 600 and the loan 312.
// Taken by the bank: 51.46, and 41.47 once Games is cancelled.
const AUTOPAY = { autopayFrom: '2027-03-01' };
const IMPORTED = billsOf(
  ['Rent', 145_000, '2027-03-01'],
  ['Gym', 3900, '2027-03-03'],
  ['Daycare', 62_000, '2027-03-05'],
  ['Broadband', 4999, '2027-03-12'],
  ['Mobile', 3200, '2027-03-15'],
  ['Insurance', 2875, '2027-03-20'],
  ['Water', 3410, '2027-03-22'],
  ['Card', 60_000, '2027-03-20'],
  ['Music', 1099, '2027-03-07', {}, AUTOPAY],
  ['Cloud', 299, '2027-03-09', {}, AUTOPAY],
  ['News', 1200, '2027-03-24', {}, AUTOPAY],
  ['Games', 999, '2027-03-26', {}, AUTOPAY],
);

async function add(app: App, name: string, amount: string, due: string, choose: () => Promise<unknown>) {
  await app.goHome();
  await app.tap('add-bill');
  await app.fillBill({ name, amount, due });
  await choose();
  await app.saveBill();
}

async function catchUp(app: App, realAmounts: string[]) {
  await app.goHome();
  await app.tap('catch-up-all');
  await app.tap('catch-up-all-onDueDates');
  for (const [index, amount] of realAmounts.entries())
    await app.id('catch-up-amount').nth(index).fill(amount);
  await app.tap('catch-up-confirm');
  await expect(app.id('heading-overdue')).toHaveCount(0);
}

async function expectHome(app: App, paid: string, left: string, onTime: string) {
  await expect(app.id('paid-this-month')).toHaveText(`${paid} paid so far`);
  await expect(app.id('due-this-month')).toHaveText(left);
  await expect(app.id('on-time-percent')).toHaveText(onTime);
}

test('a family with 18 bills of every kind is right for five months', async ({ app }) => {
  await app.openAt('2027-03-01T12:00:00Z');
  await app.importBackup(IMPORTED);
  await add(app, 'Streaming', '15.49', '2027-03-18', () => app.tap('bill-autopay'));
  await add(app, 'Dentist', '180', '2027-03-19', () => app.tap('repeat-once'));
  await add(app, 'Electricity', '80', '2027-03-08', () => app.tap('bill-varies'));
  await add(app, 'Cleaner', '45', '2027-03-01', () => app.choose('bill-month-day', 'twice'));
  await add(app, 'Loan', '312', '2027-03-25', async () => {
    await app.choose('bill-end', 'count');
    await app.id('bill-instalments').fill('14');
  });
  await expect(app.id('due-this-month')).toHaveText(/^≈\s\$3,567\.30$/);

  // The second half of the card settles March, late, and leaves April owed.
  await app.jumpTo('2027-03-10T12:00:00Z');
  await app.openBill('Card');
  await app.markPaid({ amount: '300', rest: 'partial' });
  await app.jumpTo('2027-03-27T12:00:00Z');
  await expect(app.id('amount-owed')).toHaveText('$300.00');
  await app.markPaid();
  await expect(app.id('next-due-date')).toHaveText('Apr 20, 2027');
  await catchUp(app, ['91.20']);
  await expectHome(app, '$3,578.50', '$0.00', '94%'); // 17 of 18

  await app.jumpTo('2027-04-02T12:00:00Z');
  await add(app, 'Pet cover', '21.99', '2027-04-30', () => app.choose('bill-month-day', 31));
  await app.openBill('Electricity');
  await app.tap('edit-date-amount');
  await app.id('date-amount').fill('102.40');
  await app.tap('date-amount-save');
  await expect(app.id('amount-owed')).toHaveText('$102.40');
  await expect(app.id('usual-amount')).toHaveText(/^≈\s\$91\.20$/);
  await app.jumpTo('2027-04-27T12:00:00Z');
  await catchUp(app, []);
  await expectHome(app, '$3,409.70', '$21.99', '97%'); // 34 of 35

  await app.jumpTo('2027-05-10T12:00:00Z');
  await app.openBill('Games');
  await app.tap('cancel-bill');
  await expect(app.id('restart-bill')).toBeVisible();
  await expect(app.id('bill-payment-row')).toHaveText([/Apr 26.*Automatic/, /Mar 26.*Automatic/]);
  await app.jumpTo('2027-05-27T12:00:00Z');
  await catchUp(app, ['70']);
  await expectHome(app, '$3,367.31', '$21.99', '98%'); // 51 of 52

  // Away for two months. Electricity is estimated at 87.87, the mean of 91.20, 102.40 and 70.
  await app.page.clock.setSystemTime('2027-07-27T12:00:00Z');
  await app.restart();
  await expect(app.id('on-time-unpaid')).toHaveText('26');
  await expect(app.id('heading-overdue')).toContainText(/≈\s\$6,731\.40/);
  await expect(app.id('row-overdue').first()).toContainText(/Pet cover.*May 31/);
  await catchUp(app, ['75', '85']);
  await expectHome(app, '$3,382.31', '$21.99', '99%'); // 85 of 86

  await app.openBill('Loan');
  await expect(app.id('date-to-pay')).toContainText('6 of 14');
  await expect(app.id('left-to-pay')).toHaveText('$2,808.00');
  await app.openBill('Dentist');
  await expect(app.id('date-to-pay')).toContainText('Finished');
  await expect(app.id('bill-payment-row')).toHaveCount(1);
  await app.tap('tab-history');
  await expect(app.id('history-totals')).toHaveText('$17,176.10');
});
