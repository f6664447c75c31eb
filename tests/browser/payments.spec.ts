import type { Locator } from '@playwright/test';
import { billsOf } from '../support/billsOf';
import { expectFailedWrite } from './support/failingWrite';
import { expect, NOON, test } from './support/test';

test('everything overdue is caught up at once, with a choice for each bill and one Undo', async ({ app }) => {
  await app.openAt(NOON);
  await app.importBackup(
    billsOf(
      ['Gym', 3900, '2027-01-03'],
      ['Power', 8000, '2027-02-08', {}, { varies: true }],
      ['Rent', 120_000, '2027-01-01'],
      ['Water', 3000, '2027-03-02'],
    ),
  );
  await expect(app.id('on-time-unpaid')).toHaveText('9');
  await app.tap('catch-up-all');
  await expect(app.id('catch-up-confirm')).toBeDisabled();
  await app.tap('catch-up-all-onDueDates');
  await app.id('catch-up-answer').first().click();
  await app.tap('option-skip');
  await app.id('catch-up-answer').last().click();
  await app.tap('option-leave');
  await expect(app.id('catch-up-confirm')).toHaveText('Update 8 payments');
  await app.id('catch-up-amount').first().fill('91.20');
  await app.tap('catch-up-confirm');
  await expect(app.id('toast')).toContainText('varies');
  await app.id('catch-up-amount').last().fill('88');
  await expectFailedWrite(app, () => app.tap('catch-up-confirm'));
  await app.tap('catch-up-confirm');
  await expect(app.id('row-overdue')).toHaveText([/Water/]);
  await expect(app.id('heading-paid')).toContainText('$1,288.00');
  await expect(app.id('on-time-percent')).toHaveText('100%');
  await expect(app.id('on-time-unpaid')).toHaveText('1');
  await app.tap('undo');
  await expect(app.id('on-time-unpaid')).toHaveText('9');
  await expect(app.id('on-time-percent')).toHaveText('—');
});

test('a payment is moved, turned into a skip and given a note, each with Undo', async ({ app }) => {
  await app.openAt(NOON);
  await app.addBill({ name: 'Rent', amount: '500', due: '2027-03-05' });
  await app.id('row-upcoming').getByText('Rent').click();
  await app.markPaid({ amount: '510' });

  await app.tap('bill-payment-row');
  await expect(app.id('undo')).toBeVisible();
  await app.tap('payment-more');
  await app.tap('payment-move');
  await app.tap('payment-for-2027-03-05');
  await app.id('payment-note').fill('Ref 77-A');
  await app.tap('payment-save');
  await expect(app.id('bill-payment-row')).toHaveText([/\$510\.00.*Due Mar 5 · Ref 77-A.*5 days late/]);
  await expect(app.id('next-due-date')).toHaveText('Apr 5, 2027');

  await app.tap('bill-payment-row');
  await app.tap('payment-more');
  await app.tap('payment-state-skipped');
  await app.tap('payment-save');
  await expect(app.id('bill-payment-row')).toHaveText([/Skipped/]);
  await app.tap('undo');
  await expect(app.id('bill-payment-row')).toHaveText([/Paid Mar 10.*\$510\.00/]);
  await app.tap('tab-history');
  await app.id('history-search').fill('77-a');
  await expect(app.id('payment-row')).toHaveText([/Rent/]);
});

test('a paid date of 1972 is questioned before it counts as on time', async ({ app }) => {
  await app.openAt(NOON);
  await app.addBill({ name: 'Rent', amount: '500', due: '2027-03-05' });
  await app.openBill('Rent');
  await app.tap('mark-paid');
  await app.id('paid-date').fill('1972-03-08');
  await app.tap('payment-save');
  await expect(app.id('dialog')).toContainText('Paid on Mar 8, 1972?');
  await app.tap('dialog-cancel');
  await app.id('paid-date').fill('2027-03-08');
  await app.tap('payment-save');
  await expect(app.id('bill-payment-row')).toHaveText([/3 days late/]);
});

test.describe('on a narrow phone', () => {
  test.use({ viewport: { width: 320, height: 568 } });
  test('the add button floats over the list, and the last row can be scrolled clear of it', async ({
    app,
  }) => {
    await app.openAt(NOON);
    await app.addBill({ name: 'Milk', amount: '5', repeat: 'week' });
    const list = app.id('dashboard-list');
    const bottomOf = async (part: Locator) => part.evaluate((node) => node.getBoundingClientRect().bottom);
    const button = (await app.id('add-bill').boundingBox())!;
    expect(await bottomOf(list)).toBeGreaterThan(button.y + button.height);
    await expect(app.id('row-upcoming')).toHaveCount(5);
    await expect(async () => {
      await list.evaluate((node) => node.scrollTo({ top: node.scrollHeight }));
      expect(await bottomOf(app.id('row-upcoming').last())).toBeLessThanOrEqual(button.y);
    }).toPass({ timeout: 15_000 });
  });
});

test('undoing a part payment under an open sheet brings back the whole amount', async ({ app }) => {
  await app.openAt(NOON);
  await app.addBill({ name: 'Card', amount: '600', due: '2027-03-20' });
  await app.openBill('Card');
  await app.markPaid({ amount: '400', rest: 'partial' });
  await app.tap('mark-paid');
  await expect(app.id('paid-amount')).toHaveValue('200.00');
  await app.tap('undo');
  await expect(app.id('paid-amount')).toHaveValue('600.00');
});

test('one tap pays an overdue date today, and its toast can say that it was on time', async ({ app }) => {
  await app.openAt(NOON);
  await app.addBill({ name: 'Rent', amount: '500', due: '2027-03-05' });
  await app.tap('pay-urgent');
  await expect(app.id('on-time-percent')).toHaveText('0%');
  await app.tap('was-on-time');
  await expect(app.id('row-paid')).toHaveText([/Paid Mar 5.*On time/]);
  await expect(app.id('on-time-percent')).toHaveText('100%');
});

test('a skip becomes a payment on its due date', async ({ app }) => {
  await app.openAt(NOON);
  await app.addBill({ name: 'Rent', amount: '500', due: '2027-03-05' });
  await app.openBill('Rent');
  await app.tap('skip');
  await app.tap('bill-payment-row');
  await app.tap('payment-state-paid');
  await app.tap('paid-on-due-date');
  await app.tap('payment-save');
  await expect(app.id('bill-payment-row')).toHaveText([/Paid Mar 5.*\$500\.00.*On time/]);
});

test('a late payment names its fee, and is shared as a line of text', async ({ app, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await app.openAt(NOON);
  await app.addBill({ name: 'Rent', amount: '500', due: '2027-03-05' });
  await app.openBill('Rent');
  await app.tap('mark-paid');
  await expect(app.id('late-fee')).toBeHidden();
  await app.id('paid-amount').fill('525');
  await app.id('late-fee').fill('25');
  await app.tap('payment-save');
  await expect(app.id('bill-payment-row')).toContainText('includes $25.00 late fee');
  await app.tap('bill-payment-row');
  await app.tap('payment-more');
  await app.tap('share-payment');
  await expect
    .poll(() => app.page.evaluate(() => navigator.clipboard.readText()))
    .toBe('Rent: $525.00 paid on Mar 10, 2027, for the payment due Mar 5, 2027');
});
