import type { App } from './support/App';
import { expectFailedWrite } from './support/failingWrite';
import { expect, NOON, test } from './support/test';

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

test.beforeEach(async ({ app }) => {
  await app.openAt(NOON);
  await app.tap('tab-splitter');
});

async function fillEach(app: App, testId: string, values: string[]) {
  for (const [index, value] of values.entries()) await app.id(testId).nth(index).fill(value);
}

const clipboard = (app: App) => app.page.evaluate(() => navigator.clipboard.readText());

test('acceptance 6 and 9: 100.00 among three, copied as text', async ({ app }) => {
  await expect(app.id('split-calculate')).toBeDisabled();
  await expect(app.id('split-obstacle')).toHaveText('Enter a bill total above zero.');
  await app.id('split-total').fill('100.00');
  await app.tap('split-add-person');
  await fillEach(app, 'split-person-name', ['Ada']);
  await app.tap('split-calculate');
  await expect(app.id('split-person-total')).toHaveText(['$33.34', '$33.33', '$33.33']);
  await app.tap('split-copy');
  await expect(app.id('toast')).toHaveText('Copied to the clipboard');
  expect(await clipboard(app)).toBe(
    'Bill split\nAda: $33.34\nPerson 2: $33.33\nPerson 3: $33.33\nTotal: $100.00',
  );
});

test('acceptance 7: 50 and 40 percent leave 10% remaining', async ({ app }) => {
  await app.id('split-total').fill('100');
  await app.tap('method-percent');
  await fillEach(app, 'split-person-percent', ['50', '40']);
  await expect(app.id('split-remaining')).toHaveText('10% remaining');
  await expect(app.id('split-calculate')).toBeDisabled();
  await fillEach(app, 'split-person-percent', ['50', '62,5']);
  await expect(app.id('split-remaining')).toHaveText('12.5% too much');
});

test('acceptance 8: 15% on 80.00, and a custom tip after tax', async ({ app }) => {
  await app.id('split-total').fill('80.00');
  await app.tap('tip-15');
  await app.tap('split-calculate');
  await expect(app.id('split-person-total')).toHaveText(['$46.00', '$46.00']);
  await expect(app.id('split-tip')).toHaveText('$12.00');
  await expect(app.id('split-grand')).toHaveText('$92.00');
  await app.tap('back');
  await app.id('split-tax').fill('20');
  await app.tap('tip-custom');
  await app.id('split-custom-tip').fill('101');
  await expect(app.id('split-calculate')).toBeDisabled();
  await app.id('split-custom-tip').fill('7.5');
  await app.tap('tip-afterTax');
  await expect(app.id('split-grand')).toHaveText('$107.50');
});

for (const [total, ...parts] of [
  ['0.30', '0.10', '0.20'],
  ['20,00', '7,50', '12,50'],
]) {
  test(`${total} split as ${parts.join(' and ')} leaves nothing`, async ({ app }) => {
    await app.id('split-total').fill(total);
    await app.tap('method-custom');
    await fillEach(app, 'split-person-amount', parts);
    await expect(app.id('split-remaining')).toHaveText('$0.00 remaining');
    await expect(app.id('split-calculate')).toBeEnabled();
  });
}

test('1,000 yen among three, shared where there is no share sheet', async ({ app }) => {
  await app.page.evaluate('delete Navigator.prototype.share');
  await app.chooseCurrency('split-currency', 'JPY');
  await app.id('split-total').fill('1,000');
  await app.tap('split-add-person');
  await app.tap('split-calculate');
  await expect(app.id('split-person-total')).toHaveText(['¥334', '¥333', '¥333']);
  await app.tap('split-share');
  await expect(app.id('toast')).toContainText('so the split was copied');
  expect(await clipboard(app)).toContain('Total: ¥1,000');
});

test('there are 2 to 20 people, and removing one keeps the others as typed', async ({ app }) => {
  await expect(app.id('split-remove-person')).toHaveCount(0);
  for (let added = 0; added < 18; added += 1) await app.tap('split-add-person');
  await expect(app.id('split-add-person')).toBeDisabled();
  await fillEach(app, 'split-person-name', ['Ada', 'Bo', 'Cy']);
  await app.id('split-remove-person').nth(1).click();
  await expect(app.id('split-person-name').nth(1)).toHaveValue('Cy');
});

test('a saved 20/30/50 split reopens valid and the same, and a swipe deletes it with Undo', async ({
  app,
}) => {
  await app.id('split-total').fill('200');
  await app.id('split-title').fill('Cabin');
  await app.tap('split-add-person');
  await app.tap('method-percent');
  await fillEach(app, 'split-person-percent', ['20', '30', '50']);
  await app.tap('split-calculate');
  await expectFailedWrite(app, () => app.tap('split-save'));
  await app.id('split-save').dblclick();
  await expect(app.id('split-save')).toHaveText('Saved');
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
