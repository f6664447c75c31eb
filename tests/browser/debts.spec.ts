import { splitAmong } from '../support/splits';
import type { App } from './support/App';
import { expectFailedWrite } from './support/failingWrite';
import { clipboard, expectValues, fillEach, openWithSplits, reopen } from './support/splitting';
import { expect, NOON, test } from './support/test';

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

const RENT = splitAmong(['Ada', 'Bo', 'Cy'], { title: 'Rent', subtotal: 150_000 });

async function calculateAndSave(app: App) {
  await app.tap('split-calculate');
  await app.tap('split-save');
}

async function showDebts(app: App) {
  await expect(app.id('split-save')).toHaveText('Saved');
  await app.tap('back');
  await app.tap('open-saved-splits');
}

/** Ends on the form, with Bo ticked in the split that it stands for. */
async function editTickedRent(app: App) {
  await openWithSplits(app, [RENT]);
  await reopen(app, 'Rent');
  await app.id('split-paid-back').first().click();
  await expect(app.id('split-paid-back').first()).toBeChecked();
  await app.tap('split-edit');
}

test('rent corrected from 1,500 to 1,590 leaves the flatmate who paid owing 30', async ({ app }) => {
  await editTickedRent(app);
  await app.id('split-total').fill('1590');
  await calculateAndSave(app);
  await expect(app.id('split-person').nth(1)).toContainText('$500.00 paid back · $30.00 owed');
  await expect(app.id('split-paid-back').first()).not.toBeChecked();
  await showDebts(app);
  await expect(app.id('owed-row')).toHaveText([/Bo\$30\.00Owes Ada/, /Cy\$530\.00Owes Ada/]);
});

for (const [answer, debts] of [
  ['same-person', [/Cy\$500/]],
  ['someone-else', [/Eve\$500\.00Owes Ada/, /Cy\$500/, /Ada\$500\.00Owes Bo/]],
] as const) {
  test(`a name typed over a ticked one asks who it is: ${answer}`, async ({ app }) => {
    await editTickedRent(app);
    await app.id('split-person-name').nth(1).fill('Eve');
    await calculateAndSave(app);
    await expect(app.page.getByText('Is Eve the same person as Bo?')).toBeVisible();
    await app.tap('dialog-cancel');
    await expect(app.id('split-save')).toHaveText('Save changes');
    await app.tap('split-save');
    await app.tap(`dialog-${answer}`);
    await showDebts(app);
    await expect(app.id('owed-row')).toHaveText([...debts]);
  });
}

test("three months' rent each say their month and keep the payer, and none is split twice", async ({
  app,
}) => {
  await app.openAt(NOON);
  await app.addBill({ name: 'Rent', amount: '1000', due: '2027-01-01' }, 'track');
  await app.openBill('Rent');
  for (const on of ['2027-01-01', '2027-02-01', '2027-03-01']) await app.markPaid({ on });
  async function splitPayment(row: number) {
    await app.tap('tab-history');
    await app.id('payment-row').nth(row).click();
    await app.tap('payment-more');
    await app.tap('split-payment');
  }

  await splitPayment(2);
  await expect(app.id('split-date')).toHaveValue('2027-01-01');
  await fillEach(app, 'split-person-name', ['Ada', 'Bo']);
  await calculateAndSave(app);
  await app.tap('split-payer-0');
  await app.id('split-paid-back').waitFor();
  for (const [row, date] of [
    [1, '2027-02-01'],
    [0, '2027-03-01'],
  ] as const) {
    await splitPayment(row);
    await expect(app.id('split-date')).toHaveValue(date);
    await calculateAndSave(app);
    await expect(app.id('split-payer-0')).toBeChecked();
  }

  await splitPayment(1);
  await expect(app.id('split-facts')).toHaveText('Feb 1');
  await app.tap('split-copy');
  await expect.poll(() => clipboard(app)).toMatch(/^Rent · Feb 1\n/);
  await showDebts(app);
  await expect(app.id('saved-split')).toHaveText([/Mar 1.*owed/, /Feb 1.*owed/, /Jan 1.*owed/]);
  await expect(app.id('owed-row')).toHaveText([/Bo\$1,500\.00Owes Ada · 3 splits/]);
});

test('two people who each paid need one transfer, and a trip for five needs four', async ({ app }) => {
  const five = ['Di', 'Eve', 'Flo', 'Gus', 'Hal'];
  await openWithSplits(app, [
    splitAmong(['Ada', 'Bo'], { id: 'dinner', subtotal: 7333 }),
    splitAmong(['Ada', 'Bo'], { id: 'taxi', subtotal: 3000, paidBy: 1 }),
    ...[50_000, 1000, 2000, 3000, 4000].map((subtotal, paidBy) =>
      splitAmong(five, { id: `trip-${paidBy}`, group: 'Trip', subtotal, paidBy }),
    ),
  ]);
  await expect(app.id('owed-row')).toHaveText([
    /Bo\$21\.66Owes Ada/,
    ...['Eve\\$110', 'Flo\\$100', 'Gus\\$90', 'Hal\\$80'].map((row) => new RegExp(`${row}.00Owes Di · Trip`)),
  ]);
  await app.page.evaluate('delete Navigator.prototype.share');
  await app.tap('share-owed');
  await app.id('share-group').getByText('Not in a group').click();
  await expect.poll(() => clipboard(app)).toBe('Still owed\nBo owes Ada $21.66 · Mar 1');
});

test('money is paid back in part, with Undo, and deleting what it paid for says so first', async ({
  app,
}) => {
  await openWithSplits(app, [RENT]);
  await expect(app.id('owed-row')).toHaveCount(2);
  await app.id('owed-row').getByText('Bo', { exact: true }).click();
  await app.id('repay-amount').fill('500.01');
  await app.tap('repay-save');
  await expect(app.id('sheet')).toContainText('Enter $500.00 or less.');
  await app.id('repay-amount').fill('200');
  await app.id('repay-date').fill('2027-03-05');
  await expectFailedWrite(app, () => app.tap('repay-save'));
  await app.tap('repay-save');
  await expect(app.id('owed-row')).toHaveText([/Bo\$300\.00/, /Cy\$500\.00/]);
  await expect(app.id('repayment-row')).toHaveText([/Bo paid Ada \$200\.00Mar 5/]);

  await app.tap('delete-repayment');
  await expect(app.id('owed-row')).toHaveText([/Bo\$500\.00/, /Cy\$500\.00/]);
  await app.tap('undo');
  await expect(app.id('repayment-row')).toHaveCount(1);
  await app.tap('delete-split');
  await expect(app.page.getByText(/After this change:\s+Ada owes Bo \$200\.00/)).toBeVisible();
  await app.tap('dialog-cancel');

  await reopen(app, 'Rent');
  await app.tap('split-edit');
  await app.id('split-group').fill('Flat');
  await calculateAndSave(app);
  await expect(app.page.getByText(/Ada owes Bo \$200\.00\s+Bo owes Ada \$500\.00 · Flat/)).toBeVisible();
  await app.tap('dialog-confirm');
  await showDebts(app);
  await expect(app.id('owed-row')).toHaveCount(3);
});

test("the form takes a payer, their details and a group, which fills in next time's people", async ({
  app,
}) => {
  await app.openAt(NOON);
  await app.tap('tab-splitter');
  await expect(app.id('open-saved-splits')).toContainText('Splits & debts');
  await app.id('split-total').fill('90');
  await app.tap('split-add-person');
  await expect(app.id('split-group')).toBeHidden();
  await app.tap('split-details');
  await app.id('split-group').fill('Flat');
  await expect(app.id('split-obstacle')).toHaveText('In a group, everyone needs a different name.');
  await fillEach(app, 'split-person-name', ['Ada', 'Bo', 'Cy']);
  await app.tap('split-form-payer-1');
  await app.id('split-pay-to').fill('pay.example/bo');
  await calculateAndSave(app);
  await expect(app.id('split-save')).toHaveText('Saved');
  await app.tap('split-copy');
  await expect.poll(() => clipboard(app)).toMatch(/Total: \$90\.00\nTo pay Bo: pay\.example\/bo$/);

  await app.tap('split-new');
  await app.tap('split-group-offer');
  await expectValues(app, 'split-person-name', ['Ada', 'Bo', 'Cy']);
  await expect(app.id('split-group')).toHaveValue('Flat');
  await app.tap('split-form-payer-1');
  await expect(app.id('split-pay-to')).toHaveValue('pay.example/bo');
  await app.tap('split-form-payer-0');
  await expect(app.id('split-pay-to')).toHaveValue('');

  await app.tap('open-saved-splits');
  await app.page.evaluate('delete Navigator.prototype.share');
  await app.tap('share-owed');
  await expect
    .poll(() => clipboard(app))
    .toBe('Still owed\nAda owes Bo $30.00 · Flat\nCy owes Bo $30.00 · Flat\nTo pay Bo: pay.example/bo');
});

test('a saved split is used again for next month, with nothing paid back', async ({ app }) => {
  await editTickedRent(app);
  await app.tap('split-calculate');
  await app.tap('split-use-again');
  await expect(app.id('split-date')).toHaveValue('2027-04-01');
  await calculateAndSave(app);
  await showDebts(app);
  await expect(app.id('saved-split')).toHaveText([/Apr 1.*\$1,000\.00 owed/, /Mar 1.*\$500\.00 owed/]);
});
