import { clipboard, expectValues, fillEach } from './support/splitting';
import { expect, NOON, test } from './support/test';

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

test.beforeEach(async ({ app }) => {
  await app.openAt(NOON);
  await app.tap('tab-splitter');
});

test('acceptance 6 and 9: 100.00 among three, copied as text', async ({ app }) => {
  await expect(app.id('split-calculate')).toBeDisabled();
  await expect(app.id('split-obstacle')).toHaveText('Enter a bill total above zero.');
  await app.id('split-total').fill('100.00');
  await app.tap('split-add-person');
  await fillEach(app, 'split-person-name', ['Ada']);
  await expect(app.id('split-person-figure')).toHaveText(['Pays $33.34', 'Pays $33.33', 'Pays $33.33']);
  await app.tap('split-calculate');
  await expect(app.id('split-person-total')).toHaveText(['$33.34', '$33.33', '$33.33']);
  await expect(app.page.getByText(/Tip/).filter({ visible: true })).toHaveCount(0);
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
  await expect(app.id('split-add-rest')).toHaveCount(0);
  await fillEach(app, 'split-person-percent', ['50', '12,5']);
  await app.id('split-add-rest').first().click();
  await expectValues(app, 'split-person-percent', ['87.5', '12,5']);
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

test('keys land at the caret, and nothing typed is left in the next form', async ({ app, page }) => {
  const name = app.id('split-person-name').first();
  await name.fill('Aa');
  await name.press('ArrowLeft');
  await page.keyboard.type('nit');
  await expectValues(app, 'split-person-name', ['Anita', '']);
  await app.tap('split-add-person');
  await app.tap('split-clear');
  await app.tap('dialog-confirm');
  await expectValues(app, 'split-person-name', ['', '']);
});

test('a chip has the same height and outline with an icon and without', async ({ app }) => {
  for (const [tab, chip] of [
    ['tab-splitter', 'method-equal'],
    ['tab-settings', 'default-offset-1'],
  ]) {
    await app.tap(tab);
    const pill = app.id(chip).locator('> *');
    await expect(pill).toHaveCSS('height', '40px');
    await expect(pill).toHaveCSS('border', '1px solid rgb(0, 108, 76)');
  }
});

test('a receipt is summed in the fields, and one tap each gives out the rest and the tax', async ({
  app,
}) => {
  await app.id('split-total').fill('60');
  await app.tap('split-add-person');
  await app.tap('method-custom');
  await app.tap('tip-10');
  await fillEach(app, 'split-person-amount', ['18.50+6+4', '20']);
  await expect(app.id('split-person-figure')).toHaveText(['Pays $31.35', 'Pays $22.00', 'Pays $0.00']);
  await app.id('split-add-rest').last().click();
  await expectValues(app, 'split-person-amount', ['18.50+6+4', '20', '11.50']);
  await expect(app.id('split-spread-tax')).toBeHidden();

  await app.id('split-tax').fill('5');
  await expect(app.id('split-obstacle')).toHaveText('The shares must add up to $65.00, tax included.');
  await expect(app.id('split-calculate')).toBeDisabled();
  await app.tap('split-spread-tax');
  await expectValues(app, 'split-person-amount', ['30.87', '21.67', '12.46']);
  await app.tap('split-calculate');
  await expect(app.id('split-person-total')).toHaveText(['$33.72', '$23.67', '$13.61']);
});

test('the rest is shared equally among those left blank, as amounts or percentages', async ({ app }) => {
  await app.id('split-total').fill('100');
  for (let added = 0; added < 3; added += 1) await app.tap('split-add-person');
  await expect(app.id('split-share-rest')).toBeHidden();
  await app.tap('method-custom');
  await fillEach(app, 'split-person-amount', ['', '30', '0']);
  await app.tap('split-share-rest');
  await expectValues(app, 'split-person-amount', ['23.34', '30', '0', '23.33', '23.33']);
  await app.tap('method-percent');
  await fillEach(app, 'split-person-percent', ['50']);
  await app.tap('split-share-rest');
  await expectValues(app, 'split-person-percent', ['50', '12.5', '12.5', '12.5', '12.5']);
  await expect(app.id('split-calculate')).toBeEnabled();
});

test('a switch of language keeps the amounts, and rewords an error', async ({ app }) => {
  await app.id('split-total').fill('1,200');
  await app.id('split-tax').fill('1.2.3');
  const error = await app.page.getByRole('alert').filter({ visible: true }).innerText();
  await app.setLanguage('de');
  await app.tap('tab-splitter');
  await expect(app.id('split-grand')).toHaveText(/^1\.200,00\s\$$/);
  await expect(app.page.getByRole('alert').filter({ visible: true })).not.toHaveText(error);
});

test('a hidden field stands in no way, and keeps its amount through a switch of language', async ({
  app,
}) => {
  await app.id('split-total').fill('1200');
  await app.tap('method-custom');
  await fillEach(app, 'split-person-amount', ['1,200', '1.2.3']);
  const errors = app.page.getByRole('alert').filter({ visible: true });
  await expect(errors).toHaveCount(1);
  await app.tap('method-equal');
  await expect(app.id('split-calculate')).toBeEnabled();
  await app.setLanguage('de');
  await app.tap('tab-splitter');
  await app.tap('method-custom');
  await expect(app.id('split-remaining')).toHaveText(/\D0,00\s\$/);
  await expect(errors).toHaveCount(1);
});

test('a new currency checks the amounts again, and an error follows its person', async ({ app }) => {
  const errors = app.page.getByRole('alert').filter({ visible: true });
  await app.id('split-total').fill('10.50');
  await app.tap('split-add-person');
  await fillEach(app, 'split-person-name', ['Ada', 'B'.repeat(200)]);
  await app.id('split-remove-person').first().click();
  await expect(app.id('split-person-name').first()).toHaveAttribute('aria-invalid', 'true');
  await expect(errors).toHaveCount(1);
  await app.chooseCurrency('split-currency', 'JPY');
  await expect(errors).toHaveCount(2);
  await app.chooseCurrency('split-currency', 'EUR');
  await expect(errors).toHaveCount(1);
});
