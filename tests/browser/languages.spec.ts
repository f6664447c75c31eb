import { readFileSync } from 'node:fs';
import { LANGUAGE_TAGS } from '@/i18n/languages';
import { OVERLAYS } from '@/i18n/overlays';
import { findMisfits } from './support/findMisfits';
import { shownNotifications, startSlowUpgrade } from './support/spies';
import { expect, NOON, test } from './support/test';
import { tour } from './support/tour';
import { LONG_WORD, tourHousehold } from './support/tourHousehold';

const catalogueOf = (language: string) =>
  JSON.parse(readFileSync(`src/i18n/locales/${language}.json`, 'utf8'));
const KEY_PREFIXES = Object.keys(catalogueOf('en'));

test.use({ permissions: ['notifications'] });

for (const locale of LANGUAGE_TAGS) {
  test.describe(locale, () => {
    test.use({ locale, viewport: { width: 320, height: 640 } });
    for (const scale of [1, 2]) {
      test(`every screen fits 320 wide with text at ${scale * 100}%`, async ({ app, page, context }) => {
        await (
          await context.newCDPSession(page)
        ).send('Page.setFontSizes', { fontSizes: { standard: 16 * scale } });
        const misfits: string[] = [];
        // At 200% a long word of the app's own may have no room either.
        const rules = { keyPrefixes: KEY_PREFIXES, mayBreak: scale === 1 ? LONG_WORD : '.' };
        const check = async (screen: string) => {
          misfits.push(...(await page.evaluate(findMisfits, rules)).map((misfit) => `${screen}: ${misfit}`));
        };
        await page.clock.install({ time: '2027-02-27T12:00:00Z' });
        const finishUpgrade = await startSlowUpgrade(page);
        await expect(app.id('upgrading')).toContainText(catalogueOf(locale).open.upgrading);
        await check('upgrading');
        await finishUpgrade();
        // Rows far from the screen are measured too, as they will be once scrolled to.
        await page.addStyleTag({ content: '* { content-visibility: visible !important }' });
        await expect(app.id('tab-history')).toContainText(catalogueOf(locale).tab.history);
        await expect(page.getByText(catalogueOf(locale).dashboard.emptyText)).toHaveCSS(
          'font-size',
          `${16 * scale}px`,
        );
        await check('empty');
        await app.jumpTo(NOON);
        await app.importBackup(tourHousehold('EUR', 999_999_999));
        await tour(app, check);
        await app.jumpTo('2027-05-15T12:00:00Z');
        await app.openBill('Rent');
        await check('largest amount');
        await app.tap('mark-paid');
        await app.id('payment-save').click({ trial: true });
        await check('paying the largest amount');
        await app.tap('sheet-close');
        await app.goHome();
        await check('largest total');
        // The offers come after all that is overdue.
        await expect(async () => {
          await app.id('dashboard-list').evaluate((list) => list.scrollBy({ top: list.clientHeight }));
          await app.id('backup-nudge').waitFor({ timeout: 100 });
        }).toPass({ intervals: [0], timeout: 30_000 });
        await check('offers');

        const secondTab = await context.newPage();
        await secondTab.goto('/');
        await secondTab.getByTestId('copy-details').click();
        await secondTab.getByTestId('details-answer').waitFor();
        misfits.push(...(await secondTab.evaluate(findMisfits, rules)));
        expect(misfits).toEqual([]);
      });
    }
  });
}

for (const { tag, language, load } of OVERLAYS) {
  test.describe(tag, () => {
    test.use({ locale: tag, viewport: { width: 320, height: 640 } });
    test('the tabs and categories are worded for the region, and fit 320 wide', async ({ app, page }) => {
      const { tab, category } = { ...catalogueOf(language), ...load() };
      const misfits = () => page.evaluate(findMisfits, { keyPrefixes: KEY_PREFIXES, mayBreak: LONG_WORD });
      await app.openAt(NOON);
      await expect(app.id('tab-settings')).toContainText(tab.settings);
      expect(await misfits()).toEqual([]);
      await app.tap('add-bill');
      for (const [key, name] of Object.entries<string>(category))
        await expect(app.id(`category-${key}`)).toContainText(name);
      expect(await misfits()).toEqual([]);
    });
  });
}

test('the check for misfits finds each kind', async ({ page }) => {
  await page.setContent(`<div style="width: 60px; overflow: hidden; white-space: nowrap">Far too long to fit</div>
    <div style="width: 30px; overflow-wrap: anywhere">9.999.999,99 Speichern</div><div>editor.saved</div>
    <div style="height: 0">Above</div><div>Below</div><input style="width: 30px" placeholder="A long placeholder">`);
  const kinds = (await page.evaluate(findMisfits, { keyPrefixes: KEY_PREFIXES, mayBreak: LONG_WORD })).map(
    (misfit) => misfit.split(':')[0],
  );
  expect(new Set(kinds)).toEqual(
    new Set(['spills', 'broken number', 'broken word', 'raw', 'overlaps', 'cut in its field']),
  );
});

test('switching is immediate, loses nothing, and is there in the first frame after a restart', async ({
  app,
  page,
}) => {
  await app.openAt(NOON);
  await app.addBill({ name: 'Rent', amount: '1200', due: '2027-03-15', category: 'rent', offsets: [3] });
  await app.tap('tab-splitter');
  await app.id('split-total').fill('12.50');
  await app.setLanguage('de');
  await app.tap('tab-splitter');
  await expect(app.id('split-grand')).toHaveText(/12,50\s\$/);
  await app.openBill('Rent');
  await expect(app.id('bill-schedule')).toContainText(catalogueOf('de').category.rent);
  await app.jumpTo('2027-03-12T08:59:30Z');
  await expect
    .poll(() => shownNotifications(page))
    .toEqual([expect.stringMatching(/3 Tagen.*1\.200,00\s\$ · 15\. März/)]);

  await page.addInitScript(`new MutationObserver(() => (window.firstText ||= document.getElementById('root')?.textContent))
    .observe(document, { childList: true, subtree: true })`);
  await app.restart();
  expect(await page.evaluate('window.firstText')).toContain(catalogueOf('de').tab.history);
});

test('Arabic turns the layout round, live, and a swipe still pays', async ({ app }) => {
  const isBefore = async (first: string, second: string) =>
    (await app.id(first).boundingBox())!.x < (await app.id(second).boundingBox())!.x;
  await app.openAt(NOON);
  await app.addBill({ name: 'Rent', amount: '1200' });
  await app.setLanguage('ar');
  await app.goHome();
  expect([
    await isBefore('tab-settings', 'tab-dashboard'),
    await isBefore('open-reminders', 'tab-charts'),
    await isBefore('add-bill', 'tab-charts'),
  ]).toEqual([true, true, true]);
  // This button has more room at its start.
  const figure = app.page.getByRole('button').filter({ has: app.page.getByTestId('on-time-percent') });
  await expect(figure).toHaveCSS('padding', '12px 16px 0px 12px');
  await app.swipe(app.id('row-upcoming'), -170);
  await expect(app.id('row-paid')).toHaveCount(1);
  await app.setLanguage('system');
  expect(await isBefore('tab-dashboard', 'tab-settings')).toBe(true);
  await app.goHome();
  await expect(figure).toHaveCSS('padding', '12px 12px 0px 16px');
});

test.describe('in the UK', () => {
  test.use({ locale: 'en-GB' });
  test('the day comes first, and the currency stays when the language changes', async ({ app, page }) => {
    await app.openAt(NOON);
    await app.addBill({ name: 'Rent', amount: '1200', due: '2027-03-15' });
    await expect(app.id('row-upcoming')).toContainText(/£1,200\.00.*15 Mar/);
    await page.evaluate(
      `Object.defineProperty(navigator, 'languages', { value: ['nl-NL', 'es-MX'] }); dispatchEvent(new Event('languagechange'))`,
    );
    await expect(app.id('tab-history')).toContainText(catalogueOf('es').tab.history);
    await app.tap('add-bill');
    await expect(app.id('bill-currency')).toContainText('GBP');
  });
});
