import { readFileSync } from 'node:fs';
import { firstRowOf } from './support/spies';
import { expect, NOON, test } from './support/test';

const LIST = `Bill;Whole flat;My part;Due;Billing cycle;Type
Rent;1800;900;01/12/2026;Monthly;Expense
Insurance;240 €;120 €;02/04/2027;Yearly;Expense
Gym;30;15;soon;Monthly;Expense
Club;20;10;03/04/2027;Now and then;Expense
Wages;3000;3000;01/04/2027;Monthly;Income`;

test('a list is reviewed, asked about, corrected, imported and undone', async ({ app }) => {
  await app.openAt(NOON);
  await app.pickFiles({ 'mine.csv': LIST });
  await expect(app.id('import-confirm')).toBeDisabled();
  await app.tap('answer-column-1');
  await app.tap('answer-currency-USD');
  await app.tap('answer-dateOrder-dayFirst');
  await expect(app.id('import-question').filter({ hasText: 'Now and then' })).toContainText('Club');
  await app
    .id('import-question')
    .filter({ hasText: 'Now and then' })
    .getByTestId('answer-other')
    .fill('every 5 weeks');
  await app.page.keyboard.press('Enter');
  await expect(app.id('import-question').last()).toContainText('4 due dates have already passed');
  await expect(app.id('import-confirm')).toBeDisabled();
  await app.tap('answer-pastDates-today');

  await expect(app.id('import-problem')).toContainText(/Gym.*like 2027-03-31.*mine\.csv · Row 4 · Due: soon/);
  await expect(app.id('import-left-out')).toContainText('WagesIncome, not a bill');
  await expect(app.id('import-column-2')).toContainText('Not used');
  await app.tap('import-column-2');
  await app.tap('import-match-amount');
  await expect(app.id('import-column-1')).toContainText('Not used');
  await expect(app.id('import-bill')).toHaveText([
    /Rent\$900\.00Monthly · Due Apr 1, 2027/,
    /Insurance€120\.00Yearly · Due Apr 2, 2027/,
    /Club\$10\.00Every 5 weeks · Due Apr 3, 2027/,
  ]);
  await app.id('import-problem').getByTestId('import-correct').click();
  await app.id('correct-first_due_date').fill('Mar 20');
  await app.tap('correct-done');
  await expect(app.id('import-problem')).toBeHidden();
  await expect(app.id('import-bill').nth(2)).toContainText(/Gym\$15\.00Monthly · Due Mar 20, 2027/);
  expect(await firstRowOf(app.page, 'SELECT count(*) FROM bills')).toEqual([0]);

  await app.tap('import-confirm');
  await expect(app.id('sheet')).toBeHidden();
  await app.tap('tab-dashboard');
  await expect(app.id('row-upcoming')).toHaveCount(4);
  await app.page.getByRole('button', { name: 'Undo' }).click();
  await expect(app.id('add-first-bill')).toBeVisible();
  expect(await firstRowOf(app.page, 'SELECT count(*) FROM bills')).toEqual([0]);
});

test('a later backup shows its date and what differs, and is undone in one tap', async ({ app }) => {
  const backup = (month: string) => ({ 'backup.zip': readFileSync(`tests/fixtures/backup-${month}.zip`) });
  const power = () => firstRowOf(app.page, 'SELECT count(*) FROM payments WHERE amount_paid = 14320');
  await app.openAt('2027-04-21T12:00:00Z');
  await app.importFiles(backup('march'));
  await app.pickFiles(backup('april'));
  await expect(app.id('import-made-on')).toContainText('Apr');
  await expect(app.id('import-difference')).toContainText([/Power.*changed later.*\$143\.20/]);
  await app.tap('import-confirm');
  await expect(app.id('sheet')).toBeHidden();
  expect(await power()).toEqual([1]);
  await app.tap('undo');
  await expect(app.id('toast')).toContainText('Import undone');
  expect(await power()).toEqual([0]);
});

test('a file that is no list says what is needed', async ({ app }) => {
  await app.open();
  await app.pickFiles({ 'letter.txt': 'Dear Sam' });
  await expect(app.id('import-problem')).toContainText(/the name, the amount and the due date.*letter\.txt/);
  await expect(app.id('import-confirm')).toBeHidden();
});

test('an export that is cut off is refused', async ({ app }) => {
  await app.open();
  await app.pickFiles({
    'bills.csv': readFileSync('tests/fixtures/export-1.1.0/bills.csv', 'utf8').slice(0, -9),
  });
  await expect(app.id('import-problem')).toContainText(/stops in the middle of a row.*bills\.csv · Row 11/);
  await expect(app.id('import-confirm')).toBeHidden();
});

test('a list that now says "paid" of a stored date needs the day, and takes it in the review', async ({
  app,
}) => {
  const list = (paid: string) => ({
    'mine.csv': `Bill,Amount,Due,Repeat,Paid\nPhone,80,2027-03-08,Monthly,${paid}`,
  });
  await app.openAt(NOON);
  await app.importFiles(list('No'));
  await app.pickFiles(list('Yes'));
  await expect(app.id('import-problem')).toContainText(/Phone.*missing.*Row 2 · Paid on/);
  await app.id('import-problem').getByTestId('import-correct').click();
  await app.id('correct-paid_date').fill('Mar 9');
  await app.tap('correct-done');
  await expect(app.id('import-problem')).toBeHidden();
  await app.tap('import-confirm');
  await expect(app.id('sheet')).toBeHidden();
  expect(await firstRowOf(app.page, 'SELECT due_date, paid_date FROM payments')).toEqual([
    '2027-03-08',
    '2027-03-09',
  ]);
});

test('a renewal date that is months away is asked about', async ({ app }) => {
  await app.openAt(NOON);
  await app.pickFiles({ 'mine.csv': 'Bill,Amount,Repeat,Renewal date\nCover,$45,Monthly,2027-08-14' });
  await expect(app.id('import-confirm')).toBeDisabled();
  await app.id('import-question').getByText('Until Aug 14, 2027').click();
  await expect(app.id('import-bill')).toContainText(/Due Mar 14, 2027/);
});
