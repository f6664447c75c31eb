import { expectFailedWrite } from './support/failingWrite';
import { expect, NOON, test } from './support/test';

test.beforeEach(({ app }) => app.openAt(NOON));

test('Enter leaves a field of one line, and starts a new line in the notes', async ({ app }) => {
  await app.tap('add-bill');
  await app.id('bill-name').pressSequentially('Rent\n');
  await expect(app.id('bill-name')).not.toBeFocused();
  await app.id('bill-notes').pressSequentially('Flat 2\nBy transfer');
  await expect(app.id('bill-notes')).toHaveValue('Flat 2\nBy transfer');
});

test('a wrong date is brought into view from the end of the form', async ({ app, page }) => {
  await page.setViewportSize({ width: 390, height: 600 });
  await app.tap('add-bill');
  await app.fillBill({ name: 'Rent', amount: '5', due: '', notes: 'By transfer' });
  await expect(app.id('bill-due-date')).not.toBeInViewport();
  await app.tap('bill-save');
  await expect(app.id('bill-due-date')).toBeInViewport();
});

test('bad input gets a message at its field, and nothing typed is lost', async ({ app }) => {
  await app.tap('add-bill');
  await app.fillBill({ name: '   ', amount: '0', due: '', repeat: 'custom', notes: 'n'.repeat(501) });
  await app.id('repeat-every').fill('366');
  await app.tap('bill-save');
  const errors = app.page.getByRole('alert');
  await expect(errors).toHaveText([
    'Enter a name.',
    'The amount must be more than zero.',
    'Enter a real date between 1970 and 2199.',
    'Enter a whole number from 1 to 365.',
    'Use at most 500 characters.',
  ]);
  await expect(app.id('bill-name')).toBeFocused();
  await expect(app.id('bill-notes')).toHaveValue('n'.repeat(501));

  await app.fillBill({ name: 'x'.repeat(61), amount: '10000000.01', due: '2027-03-12', notes: '' });
  await app.id('repeat-every').fill('10');
  await expect(errors).toHaveText(['Use at most 60 characters.', 'This cannot be more than 10,000,000.']);
  await app.id('bill-name').fill('Rent');
  await app.tap('bill-save');
  await expect(app.id('bill-amount')).toBeFocused();
  // react-hook-form focuses the field again from a timer, which would take the next text that is typed.
  await app.page.evaluate(() => new Promise((resolve) => setTimeout(resolve)));

  await app.fillBill({ name: `<b>'); DROP TABLE bills;--`, amount: '12.50', currency: 'JPY' });
  await expect(errors).toHaveText(['This currency has no decimals.']);
  await app.fillBill({ amount: '1250' });
  await app.id('repeat-unit').selectOption('day');
  await expect(app.id('next-dates')).toHaveText('Next dates: Mar 12 · Mar 22 · Apr 1');
  await app.saveBill();
  await expect(app.id('row-upcoming').first()).toContainText(`<b>'); DROP TABLE bills;--`);
});

test('a failed save leaves the form as typed, and can be tried again', async ({ app }) => {
  await app.tap('add-bill');
  await app.fillBill({ name: 'Rent', amount: '1200' });
  await expectFailedWrite(app, () => app.tap('bill-save'));
  await expect(app.id('bill-name')).toHaveValue('Rent');
  await app.saveBill();
  await expect(app.id('row-upcoming')).toHaveCount(1);
});

test('leaving asks first, but only with unsaved changes', async ({ app }) => {
  await app.tap('add-bill');
  await app.tap('cancel');
  await app.tap('add-bill');
  await app.fillBill({ name: 'Rent' });
  await app.tap('cancel');
  await app.tap('dialog-cancel');
  await expect(app.id('bill-name')).toHaveValue('Rent');
  await app.tap('cancel');
  await app.tap('dialog-confirm');
  await expect(app.page.getByText('No bills yet')).toBeVisible();
});

test('a bill with several dates past can start today', async ({ app }) => {
  await app.addBill({ name: 'Rent', amount: '500', due: '2026-01-20' }, 'today');
  await expect(app.id('row-upcoming')).toHaveText([/Mar 20/]);
  await expect(app.id('row-overdue')).toHaveCount(0);
});

test('a bill due far ahead says when, and is found under All bills', async ({ app }) => {
  await app.addBill({ name: 'Électricité', amount: '500', due: '2027-09-01', repeat: 'year' });
  await expect(app.id('toast')).toContainText('Sep 1, 2027');
  await app.tap('open-all-bills');
  await app.id('bills-search').fill('ELECTRI');
  await expect(app.id('bill-row')).toHaveText([/Électricité.*Yearly · Due Sep 1/]);
});

test('a new bill opens on its name, follows it with a category, and shows only dates to come', async ({
  app,
}) => {
  await app.tap('add-bill');
  await expect(app.id('bill-name')).toBeFocused();
  await app.fillBill({ name: 'Netflix', due: '2027-02-01' });
  await expect(app.id('category-streaming')).toBeChecked();
  await expect(app.id('next-dates')).toHaveText('Next dates: Apr 1 · May 1 · Jun 1');
  await expect(app.id('reminder-line')).toContainText('Mar 25');
  await app.fillBill({ category: 'subscription' });
  await app.fillBill({ name: 'Rent' });
  await expect(app.id('category-subscription')).toBeChecked();
});

test('a bill can be due on the last day, twice a month, or for a time', async ({ app }) => {
  await app.tap('add-bill');
  await app.fillBill({ name: 'Loan', amount: '300', due: '2027-04-10' });
  await app.choose('bill-month-day', 31);
  await expect(app.id('next-dates')).toHaveText('Next dates: Apr 30 · May 31 · Jun 30');
  await app.choose('bill-end', 'date');
  await app.id('bill-ends-on').fill('2027-04-29');
  await app.choose('bill-month-day', 'twice');
  await app.id('bill-first-day').fill('30');
  await app.tap('bill-save');
  await expect(app.page.getByRole('alert')).toHaveText(['Choose two different days.']);
  await app.id('bill-first-day').fill('15');
  await expect(app.page.getByRole('alert')).toHaveText(['Choose Apr 30, 2027 or later.']);
  await app.choose('bill-end', 'count');
  await app.id('bill-instalments').fill('14');
  await expect(app.id('next-dates')).toHaveText(
    'Next dates: Apr 30 · May 15 · May 30 Last payment: Nov 15, 2027',
  );
  await app.saveBill();
  await expect(app.id('toast')).toContainText('next due Apr 30, 2027');
});

test('autopay asks about earlier dates, and the toast says what became of the bill', async ({ app }) => {
  await app.tap('add-bill');
  await app.fillBill({ name: 'Power', amount: '80', due: '2027-01-20' });
  await app.tap('bill-autopay');
  await app.tap('bill-varies');
  await app.tap('bill-save');
  await app.tap('dialog-paid');
  await expect(app.id('toast')).toContainText('autopay recorded, next due Mar 20, 2027');
  await expect(app.id('row-overdue')).toHaveCount(0);
  await expect(app.id('row-upcoming')).toHaveText([/≈\s\$80\.00/]);

  await app.tap('add-bill');
  await app.fillBill({ name: 'Dentist', amount: '95', repeat: 'once' });
  await app.tap('bill-autopay');
  await app.saveBill();
  await expect(app.id('toast')).toContainText('finished');
  await expect(app.id('row-paid')).toHaveText([/Dentist/]);
});

test('dates inside a pause are never owed', async ({ app }) => {
  await app.addBill({ name: 'Gym', amount: '39', due: '2027-03-20' });
  await app.openBill('Gym');
  await expectFailedWrite(app, () => app.tap('toggle-pause'));
  await app.tap('toggle-pause');
  await expect(app.id('next-due-date')).toHaveText('—');
  await app.jumpTo('2027-06-01T12:00:00Z');
  await app.tap('toggle-pause');
  await expect(app.id('next-due-date')).toHaveText('Jun 20, 2027');
});

test('Delete says how many payments go with the bill', async ({ app }) => {
  await app.addBill({ name: 'Gym', amount: '39' });
  await app.openBill('Gym');
  await app.markPaid();
  await app.markPaid();
  await app.tap('edit-bill');
  await app.tap('bill-delete');
  await expect(app.id('dialog')).toContainText(/Its 2 payments.*keep its history/s);
  await expectFailedWrite(app, () => app.tap('dialog-confirm'));
  await app.tap('bill-delete');
  await app.tap('dialog-confirm');
  await expect(app.id('bills-search')).toBeVisible();
  await app.tap('tab-history');
  await expect(app.page.getByText('No payments yet')).toBeVisible();
});

test('one bill after another is added without leaving the editor', async ({ app }) => {
  await app.tap('add-bill');
  await app.fillBill({
    name: 'Water',
    amount: '30',
    due: '2027-03-20',
    repeat: 'year',
    category: 'pets',
    offsets: [1],
  });
  await app.tap('bill-save-and-add');
  await expect(app.id('bill-name')).toHaveValue('');
  await expect(app.id('bill-name')).toBeFocused();
  await expect(app.id('repeat-month')).toBeChecked();
  await expect(app.id('offset-7')).toBeChecked();
  await app.fillBill({ name: 'Rent', amount: '900' });
  await expect(app.id('category-rent')).toBeChecked();
  await app.tap('bill-save-and-add');
  await expect(app.id('bill-name')).toHaveValue('');
  await app.tap('cancel');
  await expect(app.id('row-upcoming')).toHaveText([/Rent/, /Water/]);
});
