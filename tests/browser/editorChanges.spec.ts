import type { App } from './support/App';
import { expectFailedWrite } from './support/failingWrite';
import { expect, test } from './support/test';

test.beforeEach(({ app }) => app.openAt('2027-01-10T12:00:00Z'));

/** Adds a bill of 100, and opens its details. */
async function start(app: App, due: string, more: Parameters<App['fillBill']>[0] = {}, pastDates?: 'track') {
  await app.addBill({ name: 'Rent', amount: '100', due, ...more }, pastDates);
  await app.openBill('Rent');
}

async function retype(app: App, fields: Parameters<App['fillBill']>[0] & { first?: string }) {
  await app.tap('edit-bill');
  if (fields.first) await app.id('bill-first-date').fill(fields.first);
  await app.fillBill(fields);
  await app.tap('bill-save');
}

async function confirm(app: App, answer?: string) {
  if (answer) await app.tap(answer);
  await app.tap('edit-confirm');
  await expect(app.id('bill-save')).toBeHidden();
}

async function expectHome(app: App, overdue: RegExp[], upcoming: RegExp[]) {
  await app.goHome();
  await expect(app.id('row-overdue')).toHaveText(overdue);
  await expect(app.id('row-upcoming')).toHaveText(upcoming);
}

for (const [typed, meant, paid, next] of [
  ['2027-01-05', '2027-01-25', /Due Jan 25.*On time/, 'Feb 25, 2027'],
  ['2027-01-21', '2027-01-02', /Due Jan 2.*8 days late/, 'Feb 2, 2027'],
  ['2028-01-15', '2027-01-15', /Due Jan 15.*On time/, 'Feb 15, 2027'],
  ['2026-01-15', '2027-01-15', /Due Jan 15.*On time/, 'Feb 15, 2027'],
] as const)
  test(`a paid first date of ${typed} is corrected to ${meant}`, async ({ app }) => {
    await start(app, typed, {}, typed < '2027' ? 'track' : undefined);
    await app.tap('mark-paid');
    await app.tap('payment-save');
    if (typed > '2028') await app.tap('dialog-confirm');
    await retype(app, { first: meant });
    await confirm(app);
    await expect(app.id('bill-payment-row')).toHaveText([paid]);
    await expect(app.id('next-due-date')).toHaveText(next);
    await app.tap('edit-bill');
    await expect(app.id('bill-first-date')).toHaveValue(meant);
  });

test('a next date that is not after the last one is refused, with the first date that would give it', async ({
  app,
}) => {
  await start(app, '2027-02-15');
  await app.markPaid();
  await retype(app, { due: '2027-02-15' });
  await expect(app.page.getByText('Choose a day after the previous due date, Feb 15, 2027')).toBeVisible();
  await expect(app.id('sheet')).toBeHidden();
  await app.tap('use-first-date');
  await expect(app.id('bill-first-date')).toHaveValue('2027-01-15');
  await expect(app.id('bill-due-date')).toHaveValue('2027-02-15');
  await app.tap('bill-save');
  await confirm(app);
  await expect(app.id('next-due-date')).toHaveText('Feb 15, 2027');
});

test('a sooner next date leaves the overdue one, which is named beside the field and can be moved', async ({
  app,
}) => {
  await start(app, '2026-12-28');
  await app.tap('edit-bill');
  await expect(app.id('editor-overdue')).toContainText('Dec 28, 2026');
  await app.fillBill({ due: '2027-01-17' });
  await app.tap('move-overdue');
  await app.id('move-to').fill('2026-12-30');
  await app.tap('move-save');
  await expect(app.id('editor-overdue')).toContainText('Dec 30, 2026');
  await app.tap('bill-save');
  await confirm(app);
  await expectHome(app, [/Dec 30/], [/Jan 17/]);
});

test('a new day leaves an overdue January where it is', async ({ app }) => {
  await start(app, '2027-01-03');
  await retype(app, { due: '2027-02-20' });
  await confirm(app);
  await expectHome(app, [/Jan 3/], []);
  await app.openBill('Rent');
  await app.markPaid();
  await expect(app.id('next-due-date')).toHaveText('Feb 20, 2027');
});

test('a month with two payments is named, with a pointer to the other field', async ({ app }) => {
  await start(app, '2027-01-03');
  await retype(app, { due: '2027-01-20' });
  await expect(app.id('edit-preview')).toContainText(
    /Two payments in January 2027: Jan 3 · Jan 20.*First due date/,
  );
});

test('a weekly bill moves from Monday to Friday', async ({ app }) => {
  await start(app, '2027-01-04', { repeat: 'week' });
  await app.markPaid();
  await retype(app, { due: '2027-01-15' });
  await confirm(app);
  await expectHome(app, [], [/Jan 15/, /Jan 22/, /Jan 29/, /Feb 5/]);
});

test('a payment undone behind the editor is still owed after a change of day', async ({ app }) => {
  await start(app, '2027-01-05');
  await app.markPaid();
  await app.tap('edit-bill');
  await app.tap('undo');
  await expect(app.id('editor-overdue')).toContainText('Jan 5');
  await app.fillBill({ due: '2027-02-08' });
  await app.tap('bill-save');
  await confirm(app);
  await expectHome(app, [/Jan 5/], [/Feb 8/]);
});

test('the fields that were not touched follow an Undo behind the editor', async ({ app }) => {
  await start(app, '2027-01-20');
  await retype(app, { amount: '150', offsets: [1] });
  await app.tap('edit-bill');
  await app.fillBill({ name: 'Flat' });
  await app.tap('undo');
  await expect(app.id('bill-amount')).toHaveValue('100.00');
  await expect(app.id('offset-7')).toBeChecked();
  await app.saveBill();
  await expect(app.id('bill-title')).toHaveText('Flat');
  await expect(app.id('amount-owed')).toHaveText('$100.00');
});

test('a price rise from next December is shown as coming, and is in no figure of today', async ({ app }) => {
  await start(app, '2027-01-05');
  await app.markPaid();
  await retype(app, { amount: '120' });
  await app.tap('edit-from-date');
  await app.id('edit-start').fill('2027-12-01');
  await confirm(app);
  await expect(app.id('coming-change')).toHaveText('$120.00');
  await expect(app.page.getByText('From Dec 5, 2027')).toBeVisible();
  await expect(app.id('usual-amount')).toBeHidden();
  await app.tap('back');
  await expect(app.id('cost-per-month')).toHaveText('$100.00');
});

test('monthly to yearly says which months are no longer owed', async ({ app }) => {
  await start(app, '2027-01-12');
  await app.markPaid();
  await retype(app, { repeat: 'year' });
  await expect(app.id('edit-from-date')).toContainText(
    'No payment will be due in: March 2027 to January 2028',
  );
  await expect(app.id('edit-as-mistake')).toContainText('February 2027 to December 2027');
});

test('the day, amount and currency of a paid bill are corrected, with one Undo', async ({ app }) => {
  await start(app, '2027-01-15', { amount: '1200' });
  await app.markPaid();
  await retype(app, { first: '2027-01-12', amount: '120', currency: 'EUR' });
  await expect(app.id('edit-confirm')).toBeDisabled();
  await expect(app.id('edit-as-mistake')).toContainText(/Jan 12 · Paid · On time€120\.00Feb 12€120\.00/);
  await expect(app.id('edit-from-date')).toContainText(/Jan 12 · Paid · On time\$1,200\.00Feb 12€120\.00/);
  await app.tap('edit-as-mistake');
  await expectFailedWrite(app, () => app.tap('edit-confirm'));
  await confirm(app);
  await expect(app.id('next-due-date')).toHaveText('Feb 12, 2027');
  await expect(app.id('bill-payment-row')).toHaveText([/€120\.00/]);

  await app.tap('undo');
  await expect(app.id('next-due-date')).toHaveText('Feb 15, 2027');
  await expect(app.id('bill-payment-row')).toHaveText([/\$1,200\.00/]);
});

test('a change from a date leaves an overdue one alone, until the amount is meant for that too', async ({
  app,
}) => {
  await start(app, '2027-01-03', { amount: '50' });
  await retype(app, { amount: '60', due: '2027-02-05' });
  await app.tap('sheet-close');
  await expect(app.id('bill-amount')).toHaveValue('60');
  await app.tap('bill-save');
  await confirm(app, 'edit-from-date');
  await expectHome(app, [/\$50\.00/], [/\$60\.00.*Feb 5/]);

  await app.openBill('Rent');
  await app.tap('edit-bill');
  await app.tap('bill-amount-for-all');
  await app.fillBill({ amount: '65' });
  await app.tap('bill-save');
  await confirm(app, 'edit-as-mistake');
  await expectHome(app, [/\$65\.00/], [/\$65\.00.*Feb 5/]);
});

test('a rename keeps an Undo that was tapped behind the editor, and outlasts midnight', async ({ app }) => {
  await start(app, '2026-10-10', {}, 'track');
  await app.tap('skip');
  await app.tap('edit-bill');
  await app.tap('undo');
  await app.jumpTo('2027-01-11T12:00:00Z');
  await app.fillBill({ name: 'Pool' });
  await app.saveBill();
  await expect(app.id('next-due-date')).toHaveText('Oct 10, 2026');
  await app.goHome();
  await expect(app.id('row-overdue')).toHaveText([/Pool/, /Pool/, /Pool/, /Pool/]);
});

test('a bill of the 31st moves to the 28th while February is next', async ({ app }) => {
  await start(app, '2027-01-31');
  await app.markPaid();
  await app.tap('edit-bill');
  await app.choose('bill-month-day', 28);
  await app.tap('bill-save');
  await confirm(app, 'edit-from-date');
  await app.markPaid();
  await expect(app.id('next-due-date')).toHaveText('Mar 28, 2027');
});

test('one date is moved from Bill details, within its neighbours and with Undo', async ({ app }) => {
  await start(app, '2027-01-15');
  await app.tap('move-date');
  await app.id('move-to').fill('2027-02-15');
  await app.tap('move-save');
  await expect(app.id('sheet')).toContainText('Choose a day before the following due date, Feb 15, 2027');
  await app.id('move-to').fill('2027-01-29');
  await app.tap('move-save');
  await expect(app.id('next-due-date')).toHaveText('Jan 29, 2027');
  await expect(app.id('date-to-pay')).toContainText('moved from Jan 15');
  await app.tap('undo');
  await expect(app.id('next-due-date')).toHaveText('Jan 15, 2027');
});

test('Bill details of a later date says that an earlier one is overdue', async ({ app }) => {
  await app.addBill({ name: 'Rent', amount: '100', due: '2027-01-05' });
  await app.id('row-upcoming').getByText('Rent').click();
  await expect(app.id('next-is-overdue')).toHaveText('5 days overdue');
});
