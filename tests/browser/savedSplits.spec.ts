import { billsOf } from '../support/billsOf';
import { splitAmong } from '../support/splits';
import { expectFailedWrite } from './support/failingWrite';
import { clipboard, expectValues, fillEach, openWithSplits, reopen } from './support/splitting';
import { expect, NOON, test } from './support/test';

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

const CABIN = splitAmong(['Ada', 'Bo', 'Cy'], { title: 'Cabin' });

test('a saved 20/30/50 split is stored once and reopens the same, and a swipe deletes it with Undo', async ({
  app,
}) => {
  await app.openAt(NOON);
  await app.tap('tab-splitter');
  await app.id('split-total').fill('200');
  await app.id('split-title').fill('Cabin');
  await app.tap('split-add-person');
  await app.tap('method-percent');
  await fillEach(app, 'split-person-percent', ['20', '30', '50']);
  await app.tap('split-calculate');
  await expectFailedWrite(app, () => app.tap('split-save'));
  await app.id('split-save').dblclick();
  await expect(app.id('split-save')).toHaveText('Saved');
  await app.tap('back');
  await app.tap('split-calculate');
  await expect(app.id('split-save')).toBeDisabled();
  await app.tap('split-new');
  await expect(app.id('split-total')).toHaveValue('');

  await app.restart();
  await app.tap('tab-splitter');
  await app.tap('open-saved-splits');
  await app.id('saved-split').getByText('Cabin').click();
  await expect(app.id('split-person-total')).toHaveText(['$40.00', '$60.00', '$100.00']);
  await app.tap('split-edit');
  await expect(app.id('split-person-percent').nth(2)).toHaveValue('50');
  await app.tap('split-calculate');
  await expect(app.id('split-person-total')).toHaveText(['$40.00', '$60.00', '$100.00']);

  await app.tap('back');
  await app.tap('open-saved-splits');
  await app.swipe(app.id('saved-split'));
  await expect(app.page.getByText('No saved splits yet')).toBeVisible();
  await app.tap('undo');
  await expect(app.id('saved-split')).toHaveText([/Cabin\$200\.00/]);
});

test('an edit replaces the saved split, keeps what was paid back, and can be undone or saved as a new one', async ({
  app,
}) => {
  await openWithSplits(app, [{ ...CABIN, paidBy: 1 }]);
  await reopen(app, 'Cabin');
  await app.id('split-paid-back').last().click();
  await expect(app.id('split-paid-back').last()).toBeChecked();
  await app.tap('split-edit');
  await app.id('split-remove-person').first().click();
  await app.id('split-total').fill('50');
  await app.tap('split-calculate');
  await expectFailedWrite(app, () => app.tap('split-save'));
  await app.tap('split-save');
  await expect(app.id('split-person')).toHaveText([
    /Bo\$25\.00Paid the bill/,
    /Cy\$25\.00.*\$10\.00 paid back · \$15\.00 owed/,
  ]);
  await app.tap('back');
  await app.tap('open-saved-splits');
  await expect(app.id('saved-split')).toHaveText([/Cabin\$50\.00Mar 1 · 2 people\$15\.00 owed/]);

  await app.tap('back');
  await app.id('split-total').fill('70');
  await app.tap('split-calculate');
  await app.tap('split-save');
  await expect(app.id('split-save')).toHaveText('Saved');
  await app.tap('undo');
  await app.tap('split-save-as-new');
  await expect(app.id('split-save')).toHaveText('Saved');
  await app.tap('back');
  await app.tap('open-saved-splits');
  await expect(app.id('saved-split')).toHaveText([/Cabin\$70\.00/, /Cabin\$50\.00/]);
});

test('Edit and New ask exactly when something unsaved would be lost', async ({ app }) => {
  await openWithSplits(app, [CABIN]);
  await app.tap('back');
  await app.id('split-total').fill('12');
  await app.tap('split-calculate');
  await app.tap('split-new');
  await app.tap('dialog-cancel');
  await app.tap('split-save');
  await expect(app.id('split-save')).toHaveText('Saved');
  await app.tap('back');

  await app.tap('open-saved-splits');
  await reopen(app, 'Cabin');
  await app.tap('split-edit');
  await expect(app.id('split-total')).toHaveValue('30.00');

  await app.id('split-total').fill('31');
  await app.tap('open-saved-splits');
  await reopen(app, 'Bill split');
  await app.tap('split-edit');
  await app.tap('dialog-confirm');
  await expect(app.id('split-total')).toHaveValue('12.00');
  await app.tap('split-clear');
  await expect(app.id('split-total')).toHaveValue('');
});

test('unnamed people are numbered by their place in the language of the moment, and a typed name is kept', async ({
  app,
}) => {
  await openWithSplits(app, [splitAmong(['', '', '', 'Person 3'])]);
  await reopen(app, 'Bill split');
  await app.tap('split-edit');
  await app.id('split-remove-person').first().click();
  await app.tap('split-add-person');
  await app.id('split-person-name').first().fill('Person 1');
  await app.tap('split-calculate');
  await expect(app.id('split-person')).toHaveText([/^Person 1/, /^Person 2/, /^Person 3/, /^Person 4/]);
  await app.setLanguage('fr');
  await app.tap('tab-splitter');
  await expect(app.id('split-person')).toHaveText([/^Person 1/, /^Personne 2/, /^Person 3/, /^Personne 4/]);
});

test('Undo stands clear of Calculate, and a deleted split can be saved again from the form', async ({
  app,
}) => {
  await openWithSplits(app, [CABIN]);
  await reopen(app, 'Cabin');
  await app.tap('split-edit');
  await app.tap('open-saved-splits');
  await app.tap('delete-split');
  await app.id('undo').waitFor();
  await app.tap('back');
  const { y: top } = (await app.id('split-calculate').boundingBox())!;
  await expect
    .poll(
      () =>
        app
          .id('toast')
          .boundingBox()
          .then((box) => box && box.y + box.height),
      { timeout: 5000 },
    )
    .toBeLessThanOrEqual(top);
  await app.tap('split-calculate');
  await expect(app.id('split-save')).toHaveText('Save');
});

test('what each person owes is listed by currency, shared as one message and ticked off', async ({ app }) => {
  await openWithSplits(app, [
    { ...CABIN, id: 'a', paidBy: null },
    splitAmong(['Ada', 'Bo'], { id: 'b', title: 'Taxi' }),
    splitAmong(['Ada', 'Bo', ''], { id: 'c', title: 'Paris', currency: 'EUR' }),
  ]);
  await reopen(app, 'Cabin');
  await app.tap('split-payer-0');
  await app.id('split-paid-back').last().click();
  await expect(app.id('split-paid-back').last()).toBeChecked();
  await app.tap('split-payer-none');
  await expect(app.id('toast')).toContainText('Payer changed');
  await expect(app.id('split-paid-back')).toHaveCount(0);
  await app.tap('undo');
  await expect(app.id('split-paid-back').last()).toBeChecked();
  await app.tap('back');

  await app.page.evaluate('delete Navigator.prototype.share');
  await app.tap('share-owed');
  await expect
    .poll(() => clipboard(app))
    .toBe(
      'Still owed\nBo owes Ada €10.00 · Paris\nBo owes Ada $20.00 · 2 splits\nPerson 3 owes Ada €10.00 · Paris',
    );
  await app.id('settle-debt').nth(1).click();
  await expect(app.id('owed-row')).toHaveText([/Bo€10\.00/, /Person 3€10\.00/]);
  await expect(app.id('saved-split')).toHaveText([/Settled/, /Settled/, /€20\.00 owed/]);
  await app.tap('undo');
  await expect(app.id('saved-split')).toHaveText([/\$10\.00 owed/, /\$10\.00 owed/, /€20\.00 owed/]);
});

test('names used before fill a blank, complete what is typed, or add a person', async ({ app }) => {
  await openWithSplits(app, [CABIN]);
  await app.tap('back');
  await app.id('split-name-offer').getByText('Bo').click();
  await app.id('split-person-name').last().fill('c');
  await expect(app.id('split-name-offer')).toHaveText([/Cy/]);
  await app.tap('split-name-offer');
  await app.id('split-name-offer').getByText('Ada').click();
  await expectValues(app, 'split-person-name', ['Bo', 'Cy', 'Ada']);
  await expect(app.id('split-name-offer')).toHaveCount(0);
});

test("Split this fills the form with the bill, and then with its last split's people", async ({ app }) => {
  await app.openAt(NOON);
  await app.addBill({ name: 'Rent', amount: '1200' });
  await app.openBill('Rent');
  await app.tap('split-this');
  await expect(app.id('split-total')).toHaveValue('1200.00');
  await expect(app.id('split-title')).toHaveValue('Rent');
  await app.tap('method-custom');
  await fillEach(app, 'split-person-name', ['Ada', 'Bo']);
  await fillEach(app, 'split-person-amount', ['700', '500']);
  await app.tap('split-calculate');
  await app.tap('split-save');
  await expect(app.id('split-save')).toHaveText('Saved');

  await app.tap('tab-dashboard');
  await app.markPaid();
  await app.markPaid({ amount: '1260' });
  await app.tap('tab-history');
  await app.id('payment-row').filter({ hasText: '1,260' }).click();
  await app.tap('payment-more');
  await app.tap('split-payment');
  await expect(app.id('split-total')).toHaveValue('1260.00');
  await expectValues(app, 'split-person-name', ['Ada', 'Bo']);
  await expectValues(app, 'split-person-amount', ['735.00', '525.00']);

  await app.id('split-title').fill('April');
  await app.tap('tab-history');
  await app.tap('tab-splitter');
  await app.tap('split-calculate');
  await app.tap('split-save');
  await app.tap('back');
  await app.tap('open-saved-splits');
  await expect(app.id('saved-split')).toHaveText([/April/, /Rent/]);
});

test('Split this asks about a split that 1.1.0 saved near the date, and opens it or starts a new one', async ({
  app,
}) => {
  const { bills } = billsOf(['Rent', 120_000, '2027-03-15']);
  const terms = {
    title: 'Rent',
    billId: bills[0].id,
    subtotal: 120_000,
    createdAt: '2027-03-08T10:00:00.000Z',
  };
  await app.openAt(NOON);
  await app.importBackup({ bills, splits: [splitAmong(['Ada', 'Bo'], terms)] });
  await app.openBill('Rent');
  await app.tap('split-this');
  await expect(app.id('dialog')).toContainText('Rent · $1,200.00 · Mar 8, 2027');
  await app.tap('dialog-same');
  await expect(app.id('split-person-total')).toHaveText(['$600.00', '$600.00']);
  await expect(app.id('split-edit')).toBeVisible();

  await app.openBill('Rent');
  await app.tap('split-this');
  await app.tap('dialog-new');
  await expect(app.id('split-total')).toHaveValue('1200.00');
});

test('Split this asks about the split of a date that has since been moved, and not about another month’s', async ({
  app,
}) => {
  const { bills } = billsOf(
    ['Rent', 120_000, '2027-03-13', {}, { movedDates: { '2027-03-13': '2027-03-15' } }],
    ['Gas', 5000, '2027-03-13'],
  );
  const splitOf = (billId: string, dueDate: string) =>
    splitAmong(['Ada', 'Bo'], { id: billId, billId, dueDate, date: dueDate });
  await app.openAt(NOON);
  await app.importBackup({
    bills,
    splits: [splitOf(bills[0].id, '2027-03-13'), splitOf(bills[1].id, '2027-04-13')],
  });
  await app.openBill('Gas');
  await app.tap('split-this');
  await expect(app.id('split-total')).toHaveValue('50.00');
  await app.openBill('Rent');
  await app.tap('split-this');
  await app.tap('dialog-same');
  await expect(app.id('split-facts')).toHaveText('Mar 13');
});

test('a bill’s split is used again on that bill’s next date', async ({ app }) => {
  const { bills } = billsOf(['Rent', 120_000, '2027-01-31']);
  const source = { billId: bills[0].id, dueDate: '2027-02-28', date: '2027-02-28' };
  await app.openAt(NOON);
  await app.importBackup({ bills, splits: [splitAmong(['Ada', 'Bo'], source)] });
  await app.tap('tab-splitter');
  await app.tap('open-saved-splits');
  await app.tap('saved-split');
  await app.tap('split-use-again');
  await expect(app.id('split-date')).toHaveValue('2027-03-31');
});

test('a split on the 31st is used again on the 31st after a short month', async ({ app }) => {
  const splits = ['2027-02-28', '2027-01-31'].map((date) => splitAmong(['Ada', 'Bo'], { id: date, date }));
  await app.openAt(NOON);
  await app.importBackup({ splits });
  await app.tap('tab-splitter');
  await app.tap('open-saved-splits');
  await app.id('saved-split').filter({ hasText: 'Feb 28' }).click();
  await app.tap('split-use-again');
  await expect(app.id('split-date')).toHaveValue('2027-03-31');
});
