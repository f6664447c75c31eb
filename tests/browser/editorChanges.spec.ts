import type { App } from './support/App';
import { expectFailedWrite } from './support/failingWrite';
import { expect, test } from './support/test';

test.beforeEach(({ app }) => app.openAt('2027-01-06T12:00:00Z'));

async function retype(app: App, fields: Parameters<App['fillBill']>[0]) {
  await app.tap('edit-bill');
  await app.fillBill(fields);
  await app.tap('bill-save');
}

async function answer(app: App, testId: string) {
  await app.tap(testId);
  await app.tap('edit-confirm');
  await expect(app.id('bill-save')).toBeHidden();
}

test('the day, amount and currency of a paid bill are corrected, with one Undo', async ({ app }) => {
  await app.addBill({ name: 'Rent', amount: '1200', due: '2027-01-11' });
  await app.openBill('Rent');
  await app.markPaid();
  await retype(app, { due: '2027-01-08', amount: '120', currency: 'EUR' });
  await expect(app.id('edit-confirm')).toBeDisabled();
  await expect(app.id('edit-as-mistake')).toContainText(/Jan 8 · Paid · On time€120\.00Feb 8€120\.00/);
  await expect(app.id('edit-from-date')).toContainText(/Feb 11 moves to Feb 8Feb 8€120\.00/);
  await app.tap('edit-as-mistake');
  await expect(app.id('edit-first-date')).toHaveValue('2027-01-08');
  await expectFailedWrite(app, () => app.tap('edit-confirm'));
  await answer(app, 'edit-as-mistake');
  await expect(app.id('next-due-date')).toHaveText('Feb 8, 2027');
  await expect(app.id('bill-payment-row')).toHaveText([/€120\.00/]);

  await app.tap('undo');
  await expect(app.id('next-due-date')).toHaveText('Feb 11, 2027');
  await expect(app.id('bill-payment-row')).toHaveText([/\$1,200\.00/]);
});

test('a wrong year is corrected by its first date, and yen keep the figure', async ({ app }) => {
  await app.addBill({ name: 'Rent', amount: '900', due: '2027-05-11' });
  await app.openBill('Rent');
  await app.markPaid();
  await retype(app, { due: '2026-06-11', currency: 'JPY' });
  await app.tap('edit-as-mistake');
  await expect(app.id('edit-as-mistake')).toContainText('Dates that become overdue: 6');
  await app.id('edit-first-date').fill('');
  await expect(app.id('edit-confirm')).toBeDisabled();
  await app.id('edit-first-date').fill('2026-12-11');
  await app.tap('edit-confirm');
  await expect(app.id('next-due-date')).toHaveText('Jan 11, 2027');
  await expect(app.id('bill-payment-row')).toHaveText([/¥900/]);
});

test('a change from a date leaves an overdue one alone until it is included', async ({ app }) => {
  await app.addBill({ name: 'Gym', amount: '50', due: '2027-01-03' });
  await app.openBill('Gym');
  await retype(app, { amount: '60', due: '2027-01-05' });
  await app.tap('sheet-close');
  await expect(app.id('bill-amount')).toHaveValue('60');
  await app.tap('bill-save');
  await answer(app, 'edit-from-date');
  await app.goHome();
  await expect(app.id('row-overdue')).toHaveText([/\$50\.00/]);
  await expect(app.id('row-upcoming')).toHaveText([/\$60\.00.*Feb 5/]);

  await app.openBill('Gym');
  await retype(app, { amount: '65' });
  await app.tap('edit-as-mistake');
  await app.tap('edit-include-2027-01-03');
  await app.tap('edit-confirm');
  await expect(app.id('bill-save')).toBeHidden();
  await app.goHome();
  await expect(app.id('row-overdue')).toHaveText([/\$65\.00/]);
  await expect(app.id('row-upcoming')).toHaveText([/\$65\.00.*Feb 5/]);
});

test('a rename keeps an Undo that was tapped behind the editor, and outlasts midnight', async ({ app }) => {
  await app.addBill({ name: 'Gym', amount: '50', due: '2026-10-06' }, 'track');
  await app.openBill('Gym');
  await app.tap('skip');
  await app.tap('edit-bill');
  await app.tap('undo');
  await app.jumpTo('2027-01-07T12:00:00Z');
  await app.fillBill({ name: 'Pool' });
  await app.saveBill();
  await expect(app.id('next-due-date')).toHaveText('Oct 6, 2026');
  await app.goHome();
  await expect(app.id('row-overdue')).toHaveText([/Pool/, /Pool/, /Pool/, /Pool/]);
});

test('a bill of the 31st moves to the 28th while February is next', async ({ app }) => {
  await app.addBill({ name: 'Rent', amount: '900', due: '2027-01-31' });
  await app.openBill('Rent');
  await app.markPaid();
  await app.tap('edit-bill');
  await app.choose('bill-month-day', 'own');
  await app.tap('bill-save');
  await answer(app, 'edit-from-date');
  await app.markPaid();
  await expect(app.id('next-due-date')).toHaveText('Mar 28, 2027');
});
