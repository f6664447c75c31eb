import type { Locator } from '@playwright/test';
import { CATALOGUES } from '@/i18n/catalogues';
import { expect, NOON, test } from './support/test';

/** The words of `name` as they are drawn, from the right. A word that is torn apart is left out. */
const wordsFromTheRight = (place: Locator, name: string) =>
  place.evaluate((root, name) => {
    // The text of an input cannot be measured, so it is drawn again with the input's own direction.
    const copy = document.body.appendChild(document.createElement('div'));
    if (root instanceof HTMLInputElement) Object.assign(copy, { textContent: root.value, dir: root.dir });
    const walker = document.createTreeWalker(copy.textContent ? copy : root, NodeFilter.SHOW_TEXT);
    while (walker.nextNode() && !walker.currentNode.textContent!.includes(name));
    const node = walker.currentNode;
    const drawn = [...name.matchAll(/\S+/g)].flatMap(({ 0: word, index }) => {
      const range = document.createRange();
      const start = node.textContent!.indexOf(name) + index;
      range.setStart(node, start);
      range.setEnd(node, start + word.length);
      const { top, right, width } = range.getBoundingClientRect();
      const inked = [...range.getClientRects()].reduce((sum, rect) => sum + rect.width, 0);
      return width - inked < 1 ? [{ word, line: Math.round(top / 10), right }] : [];
    });
    copy.remove();
    return drawn.sort((a, b) => a.line - b.line || b.right - a.right).map(({ word }) => word);
  }, name);

test.describe('in Arabic', () => {
  test.use({ locale: 'ar-SA' });

  test('a name that starts with a Latin brand is drawn in the order it was typed', async ({ app }) => {
    await app.openAt(NOON);
    for (const name of ['iPhone قسط 3 من 12', 'STC باقة 5G']) {
      const expectInOrder = async (place: Locator) =>
        expect(await wordsFromTheRight(place.filter({ visible: true }).first(), name)).toEqual(
          name.split(' '),
        );
      await app.tap('add-bill');
      await app.fillBill({ name, amount: '100' });
      await expectInOrder(app.id('bill-name'));
      await app.saveBill();
      await expectInOrder(app.id('row-upcoming').filter({ hasText: name }));
      await app.openBill(name);
      await expectInOrder(app.page.getByRole('heading', { name }));
      await app.tap('skip');
      await expectInOrder(app.id('toast').filter({ hasText: name }));
      await app.goHome();
    }
  });

  test('a switch that is on has its thumb on the left', async ({ app }) => {
    await app.openAt(NOON);
    await app.tap('open-reminders');
    const control = app.id('further-ahead');
    await control.click();
    // Of 48 in all, less its own 22 and 3 at each end.
    const roomOnItsRight = () => control.evaluate((input) => getComputedStyle(input, '::before').marginRight);
    await expect.poll(roomOnItsRight).toBe('20px');
  });
});

test('an amount is shown as it was understood, and keeps its meaning in another language', async ({
  app,
  page,
}) => {
  const switchPhoneTo = (tag: string) =>
    page.evaluate(
      `Object.defineProperty(navigator, 'languages', { value: ['${tag}'], configurable: true });
       dispatchEvent(new Event('languagechange'))`,
    );
  await app.openAt(NOON);
  await app.tap('add-bill');
  await app.fillBill({ amount: '18.50+6+4' });
  await expect(page.getByText('= $28.50')).toBeVisible();
  await app.fillBill({ amount: '1,200' });
  await app.tap('bill-save');
  await expect(page.getByRole('alert')).toHaveText(CATALOGUES.en().problem.nameBlank);

  await switchPhoneTo('de-DE');
  await expect(page.getByRole('alert')).toHaveText(CATALOGUES.de().problem.nameBlank);
  await expect(app.id('bill-amount')).toHaveValue('1200,00');
  await expect(page.getByText(/= 1\.200,00\s\$/)).toBeVisible();

  await app.fillBill({ name: 'Miete', currency: 'IQD', amount: '250.000' });
  await expect(app.id('category-rent')).toBeChecked();
  await app.saveBill();
  await expect(app.id('row-upcoming').first()).toContainText(/250\.000\sIQD/);
});

test.describe('in Japanese', () => {
  test.use({ locale: 'ja-JP' });

  test('a currency is found by its everyday name', async ({ app, page }) => {
    await app.openAt(NOON);
    await app.tap('add-bill');
    await app.tap('bill-currency');
    await app.id('option-search').fill('日本円');
    await expect(page.getByTestId(/^option-[A-Z]{3}$/)).toHaveText([/JPY/]);
  });
});
