import type { App } from './support/App';
import { expect, NOON, test } from './support/test';

test.beforeEach(({ app }) => app.openAt(NOON));

async function start(app: App, due: string, amount: string, set?: () => Promise<unknown>, answer?: string) {
  await app.tap('add-bill');
  await app.fillBill({ name: 'Card', amount, due });
  await set?.();
  await app.tap('bill-save');
  if (answer) await app.tap(`dialog-${answer}`);
  await expect(app.id('bill-save')).toBeHidden();
  await app.openBill('Card');
}

const inInstalments = (app: App, count: string) => async () => {
  await app.choose('bill-end', 'count');
  await app.id('bill-instalments').fill(count);
};

const openPayment = (app: App, text: string) => app.id('bill-payment-row').filter({ hasText: text }).click();

test('correcting a part asks about the rest, with neither answer chosen', async ({ app }) => {
  await start(app, '2027-03-05', '500');
  await app.markPaid({ on: '2027-03-09', amount: '300', rest: 'partial' });
  await app.tap('mark-paid');
  await app.id('paid-date').fill('2027-03-01');
  await expect(app.id('paid-status')).toHaveText('4 days late');
  await app.tap('payment-save');
  await openPayment(app, '$300.00');
  await app.id('paid-amount').fill('30');
  await expect(app.id('payment-partial')).not.toBeChecked();
  await expect(app.id('payment-settles')).not.toBeChecked();
  await app.tap('payment-save');
  await expect(app.id('sheet')).toContainText('Choose whether the rest is still owed.');
  await app.tap('payment-partial');
  await app.tap('payment-save');
  await expect(app.id('amount-owed')).toHaveText('$270.00');
});

test('a card that varies is paid in two halves, for one month', async ({ app }) => {
  await start(app, '2027-03-15', '600', () => app.tap('bill-varies'));
  await app.tap('mark-paid');
  await app.id('paid-amount').fill('300');
  await app.tap('payment-partial');
  await app.id('full-amount').fill('600');
  await app.tap('payment-save');
  await expect(app.id('amount-owed')).toHaveText('$300.00');
  await app.markPaid();
  await expect(app.id('next-due-date')).toHaveText('Apr 15, 2027');
});

test('it asks before a moved payment, or a lower amount, covers a part-paid date', async ({ app }) => {
  await start(app, '2027-03-05', '500');
  await app.markPaid();
  await app.tap('edit-date-amount');
  await app.id('date-amount').fill('900');
  await app.tap('date-amount-save');
  await app.markPaid({ amount: '600', rest: 'partial' });
  await app.tap('edit-date-amount');
  await app.tap('date-amount-reset');
  await expect(app.id('dialog')).toContainText(
    'You will have paid $600.00 toward it, and the amount due is $500.00.',
  );
  await app.tap('dialog-cancel');
  await app.tap('sheet-close');

  await openPayment(app, '$500.00');
  await app.tap('payment-more');
  await app.tap('payment-move');
  await app.tap('payment-for-2027-04-05');
  await app.tap('payment-save');
  await expect(app.id('dialog')).toContainText(
    'You will have paid $1,100.00 toward it, and the amount due is $900.00.',
  );
  await app.tap('dialog-confirm');
  await expect(app.id('next-due-date')).toHaveText('Mar 5, 2027');
});

test('an Undo behind a payment’s sheet stands', async ({ app }) => {
  await start(app, '2027-03-15', '500');
  await app.markPaid();
  await app.tap('bill-payment-row');
  await app.id('paid-amount').fill('520');
  await app.tap('payment-save');
  await openPayment(app, '$520.00');
  await app.tap('payment-more');
  await app.id('payment-note').fill('Ref 7');
  await app.tap('undo');
  await expect(app.id('paid-amount')).toHaveValue('500.00');
  await app.tap('payment-save');
  await expect(app.id('bill-payment-row')).toHaveText([/\$500\.00.*Ref 7/]);

  await app.markPaid();
  await openPayment(app, 'Apr 15');
  await app.tap('undo');
  await expect(app.id('sheet')).toBeHidden();
  await expect(app.id('bill-payment-row')).toHaveCount(1);
});

test('a loan that starts from today is numbered on, says what a skip does, and is paid off at once', async ({
  app,
}) => {
  await start(app, '2026-10-15', '100', inInstalments(app, '12'), 'today');
  await expect(app.id('date-to-pay')).toContainText('6 of 12');
  await expect(app.id('left-to-pay')).toHaveText('$700.00');
  await app.tap('skip');
  await expect(app.id('toast')).toContainText('Oct 15, 2027');
  await app.tap('mark-paid');
  await app.id('paid-amount').fill('700');
  await app.tap('payment-save');
  await app.tap('dialog-finish');
  await expect(app.id('date-to-pay')).toContainText('Finished');
  await expect(app.id('bill-payment-row').filter({ hasText: '$700.00' })).toContainText('6 of 12');

  await app.tap('restart-bill');
  await app.tap('restart-save');
  await expect(app.id('sheet')).toContainText('Choose how it ends.');
  await app.id('restart-date').fill('2027-09-01');
  await app.tap('restart-end-count');
  await app.id('restart-instalments').fill('2');
  await app.tap('restart-save');
  await expect(app.id('next-due-date')).toHaveText('Sep 1, 2027');
  await expect(app.id('left-to-pay')).toHaveText('$200.00');
});

test('catching up says that a skipped instalment makes the loan run longer', async ({ app }) => {
  await start(app, '2026-12-05', '100', inInstalments(app, '3'), 'track');
  await app.tap('catch-up');
  await expect(app.id('skip-warning')).toContainText('runs longer');
  await app.tap('sheet-close');
  await app.tap('cancel-bill');
  await app.tap('dialog-skip');
  await expect(app.id('date-to-pay')).toContainText('Finished');
});

test('ending asks about a coming date that is part-paid', async ({ app }) => {
  await start(app, '2027-03-20', '500');
  await app.markPaid({ amount: '200', rest: 'partial' });
  await app.tap('cancel-bill');
  await expect(app.id('dialog')).toContainText('$300.00');
  await app.tap('dialog-keep');
  await expect(app.id('amount-owed')).toHaveText('$300.00');
  await expect(app.id('bill-schedule')).toContainText('Monthly');
});

test('an automatic payment says so, takes a note as an estimate, and can be said to have failed', async ({
  app,
}) => {
  await start(
    app,
    '2027-02-05',
    '80',
    async () => (await app.tap('bill-autopay'), app.tap('bill-varies')),
    'paid',
  );
  await openPayment(app, 'Feb 5');
  await expect(app.id('payment-automatic')).toBeVisible();
  await app.id('payment-note').fill('Ask for it');
  await app.tap('payment-save');
  await expect(app.id('bill-payment-row').last()).toContainText(/≈.*Ask for it/);
  await openPayment(app, 'Mar 5');
  await app.tap('payment-failed');
  await expect(app.id('toast')).toContainText('owed again');
  await app.restart();
  await expect(app.id('row-overdue')).toHaveText([/Mar 5/]);
});

test('an earlier end asks about the automatic payments after it', async ({ app }) => {
  await start(app, '2027-01-05', '80', () => app.tap('bill-autopay'), 'paid');
  await app.tap('edit-bill');
  await app.choose('bill-end', 'date');
  await app.id('bill-ends-on').fill('2027-01-31');
  await app.tap('bill-save');
  await app.tap('dialog-remove');
  await expect(app.id('bill-payment-row')).toHaveText([/Jan 5/]);
});

test('a date that has gone back stops all changes until the person says which is right', async ({ app }) => {
  await start(app, '2027-01-05', '80', () => app.tap('bill-autopay'), 'paid');
  await app.jumpTo('2027-01-15T12:00:00Z');
  await app.tap('clock-wrong');
  await app.tap('skip');
  await expect(app.id('toast')).toContainText('The phone’s date was set back');
  await app.jumpTo(NOON);
  await expect(app.id('bill-payment-row')).toHaveCount(3);

  await app.page.clock.setSystemTime('2027-01-15T12:00:00Z');
  await app.page.reload();
  await app.tap('clock-right');
  await expect(app.id('clock-mending')).toHaveText([/Card.*Automatic payments to remove: 2/]);
  await app.tap('clock-mend');
  await expect(app.id('clock-banner')).toBeHidden();
  await expect(app.id('row-upcoming')).toHaveText([/Feb 5/]);
  await app.tap('undo');
  await app.tap('clock-wrong');
  await expect(app.id('clock-banner')).toBeVisible();
});

test('a weekend rule shows its moved dates, and one that makes no sense is refused at its field', async ({
  app,
}) => {
  await app.tap('add-bill');
  await app.fillBill({ name: 'Tax', amount: '90', due: '2027-03-20' });
  await expect(app.id('on-weekend-later')).toBeHidden();
  await app.choose('bill-month-day', 'rules');
  await app.tap('on-weekend-later');
  await expect(app.id('next-dates')).toContainText('Mar 22 (moved from Saturday) · Apr 20');
  await expect(app.id('weekend-day-7')).toBeChecked();
  for (const weekday of [1, 2, 3, 4, 5]) await app.tap(`weekend-day-${weekday}`);
  await expect(app.page.getByText('Leave at least one business day.')).toBeVisible();
  for (const weekday of [1, 2, 3, 4, 5]) await app.tap(`weekend-day-${weekday}`);
  await app.tap('some-months');
  await app.tap('bill-save');
  await expect(app.page.getByText('Choose at least one month.')).toBeVisible();
  await app.tap('month-6');
  await expect(app.id('bill-due-date')).toHaveValue('2027-03-20');
  await app.tap('month-3');
  await expect(app.id('next-dates')).toContainText(
    'Mar 22 (moved from Saturday) · Jun 21 (moved from Sunday) · Mar 20, 2028',
  );
  await app.saveBill();
  await expect(app.id('row-upcoming')).toHaveText([/Mar 22/]);
  await app.tap('open-all-bills');
  await expect(app.id('cost-per-year')).toHaveText('$180.00');
});

test('a quarterly bill falls on a weekday of the month, and a date off it is refused with the ways out', async ({
  app,
}) => {
  await start(app, '2027-03-10', '90', async () => {
    await app.tap('repeat-custom');
    await app.tap('repeat-quarterly');
    await app.choose('bill-month-day', 'weekday');
    await expect(app.id('next-dates')).toContainText('Mar 10 · Jun 9 · Sep 8');
  });
  await expect(app.id('bill-schedule')).toContainText('Quarterly · on the second Wednesday');
  await app.tap('edit-bill');
  await app.fillBill({ due: '2027-03-12' });
  await expect(app.id('follow-typed-date')).toBeVisible();
  await app.tap('move-one-date');
  await app.tap('move-save');
  await expect(app.id('next-dates')).toContainText('Mar 12 (moved from Wednesday) · Jun 9');
});

test('a Monday payment of a weekend date offers the rule once', async ({ app }) => {
  await start(app, '2027-03-07', '90');
  await app.markPaid({ on: '2027-03-08' });
  await app.goHome();
  await app.tap('weekend-offer-accept');
  await expect(app.id('on-time-percent')).toHaveText('100%');
  await expect(app.id('weekend-offer')).toBeHidden();
});

test('“Pay to” is copied, opens only as an https link, and a last day for cancelling is answered', async ({
  app,
  context,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await start(app, '2027-04-01', '9', async () => {
    await app.id('bill-pay-to').fill('javascript:alert(1)');
    await app.tap('bill-has-cancel-by');
    await app.id('bill-cancel-by').fill('2027-03-31');
  });
  await expect(app.id('pay-to-open')).toBeHidden();
  await app.tap('pay-to-copy');
  expect(await app.page.evaluate(() => navigator.clipboard.readText())).toBe('javascript:alert(1)');
  await expect(app.id('cancel-by')).toContainText('Cancel by Mar 31');
  await app.tap('cancel-by-keep');
  await expect(app.id('cancel-by')).toBeHidden();
  await app.tap('edit-bill');
  await app.id('bill-pay-to').fill('https://pay.example/7');
  await app.saveBill();
  await app.tap('mark-paid');
  await expect(app.id('sheet').getByTestId('pay-to-open')).toBeVisible();
});

test('ticking Autopay on a new bill leaves one reminder, unless the person has chosen', async ({ app }) => {
  const ticked = () => Promise.all([1, 3, 7].map((offset) => app.id(`offset-${offset}`).isChecked()));
  await app.tap('add-bill');
  await app.tap('bill-autopay');
  await expect.poll(ticked).toEqual([false, true, false]);
  await app.tap('bill-autopay');
  await expect.poll(ticked).toEqual([true, true, true]);
  await app.tap('offset-1');
  await app.tap('bill-autopay');
  await expect.poll(ticked).toEqual([false, true, true]);
});
