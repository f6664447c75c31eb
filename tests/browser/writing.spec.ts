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

/** The characters of `run` as they are drawn in `place`, from the left. */
const drawnFromTheLeft = (place: Locator, run: string) =>
  place.evaluate((root, run) => {
    const copy = document.body.appendChild(document.createElement('div'));
    if (root instanceof HTMLInputElement) Object.assign(copy, { textContent: root.value, dir: root.dir });
    const walker = document.createTreeWalker(copy.textContent ? copy : root, NodeFilter.SHOW_TEXT);
    const withMarks = new RegExp([...run].map((character) => `[${character}]`).join('\u200e?'));
    while (walker.nextNode() && !withMarks.test(walker.currentNode.textContent!));
    const node = walker.currentNode;
    const { 0: found, index } = withMarks.exec(node.textContent!)!;
    const drawn = [...found].map((character, offset) => {
      const range = document.createRange();
      range.setStart(node, index + offset);
      range.setEnd(node, index + offset + 1);
      const { top, left } = range.getBoundingClientRect();
      return { character, line: Math.round(top / 10), left };
    });
    copy.remove();
    drawn.sort((a, b) => a.line - b.line || a.left - b.left);
    return drawn.map(({ character }) => character.replace('\u200e', '')).join('');
  }, run);

test.describe('in Arabic', () => {
  test.use({ locale: 'ar-SA' });

  test.describe('on a wide screen, where no line breaks', () => {
    test.use({ viewport: { width: 800, height: 900 } });

    test('numbers and signs beside Arabic are drawn in the order they were typed', async ({ app, page }) => {
      await app.openAt(NOON);
      for (const run of ['010 1234 5678', 'OSN+', '٠١٠ ١٢٣٤', '+20 (10) 12-34']) {
        const name = `جوال ${run}`;
        const expectInOrder = async (place: Locator) =>
          expect(await drawnFromTheLeft(place.filter({ visible: true }).first(), run)).toBe(run);
        await app.tap('add-bill');
        await app.id('bill-name').pressSequentially(name);
        await app.fillBill({ amount: '100' });
        await expectInOrder(app.id('bill-name'));
        await app.id('bill-pay-to').fill(`حساب ${run}`);
        await app.saveBill();
        await app.tap('open-all-bills');
        await app.id('bills-search').fill(name);
        await expect(app.id('bill-row')).toHaveCount(1);
        await expectInOrder(app.id('bill-row'));
        await app.tap('bill-row');
        await expectInOrder(page.getByRole('heading', { name: 'جوال' }));
        await expectInOrder(app.id('pay-to'));
        await app.tap('skip');
        await expectInOrder(
          app
            .id('toast')
            .filter({ hasText: 'جوال' })
            .filter({ hasText: run.slice(0, 3) }),
        );
        await app.goHome();
      }
    });
  });

  test('the marks in a field move no caret, stop no Backspace, and are not stored', async ({ app, page }) => {
    await app.openAt(NOON);
    await app.tap('add-bill');
    const name = app.id('bill-name');
    await name.pressSequentially('قناة OSN+');
    // One press more than there are letters, for the mark after the +.
    for (let press = 0; press < 5; press += 1) await name.press('Backspace');
    await expect(name).toHaveValue('قناة ');
    await name.pressSequentially('0105678');
    await name.evaluate((input: HTMLInputElement) => input.setSelectionRange(8, 8));
    await page.keyboard.type(' 1234 ');
    await app.fillBill({ amount: '100' });
    expect(await drawnFromTheLeft(name, '010 1234 5678')).toBe('010 1234 5678');
    await app.saveBill();
    expect(Object.values(await app.exportFiles()).join()).toContain('قناة 010 1234 5678');
  });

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
    await app.id('option-search').fill('₽');
    await expect(page.getByTestId(/^option-[A-Z]{3}$/)).toHaveText([/RUB/]);
  });

  test("the browser's second language does not give the currency", async ({ app, page }) => {
    await page.addInitScript(`Object.defineProperty(navigator, 'languages', { value: ['ja', 'en-US'] })`);
    await app.openAt(NOON);
    await app.tap('add-bill');
    await expect(app.id('bill-currency')).toContainText('JPY');
  });

  test("a category's name stays on one line at 320 wide", async ({ app, page }) => {
    await page.setViewportSize({ width: 320, height: 640 });
    await app.openAt(NOON);
    await app.tap('add-bill');
    const heightOf = async (key: 'creditCard' | 'car') =>
      (await app.id(`category-${key}`).getByText(CATALOGUES.ja().category[key]).boundingBox())!.height;
    expect(await heightOf('creditCard')).toBe(await heightOf('car'));
  });
});
