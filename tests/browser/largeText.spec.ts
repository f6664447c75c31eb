import { LANGUAGE_TAGS } from '@/i18n/languages';
import { OVERLAYS } from '@/i18n/overlays';
import { showcase } from '../support/household';
import { expect, NOON, test } from './support/test';

test.use({ viewport: { width: 320, height: 640 } });

test('at 200%, the tabs, Home’s links and the pay tick are large and whole', async ({
  app,
  page,
  context,
}) => {
  await (await context.newCDPSession(page)).send('Page.setFontSizes', { fontSizes: { standard: 32 } });
  await app.openAt(NOON);
  await app.importBackup(showcase('2027-03-10'));
  await expect(app.id('open-all-bills')).toHaveText('All bills');
  await expect(app.id('tab-settings').getByText('Settings')).toHaveCSS('font-size', '20px');
  await expect(app.id('pay-row').first().locator('[aria-hidden]')).toHaveCSS('font-size', '48px');

  for (const tag of [...LANGUAGE_TAGS.slice(1), ...OVERLAYS.map(({ tag }) => tag)]) {
    const before = await page.getByRole('tablist').innerText();
    await page.evaluate(
      `Object.defineProperty(navigator, 'languages', { value: ['${tag}'], configurable: true });
       dispatchEvent(new Event('languagechange'))`,
    );
    await expect(page.getByRole('tablist')).not.toHaveText(before, { useInnerText: true });
    const tops = await page
      .getByRole('tab')
      .evaluateAll((tabs) => tabs.map((tab) => tab.getBoundingClientRect().top));
    expect.soft(new Set(tops).size, tag).toBe(2);
  }
});
