import AxeBuilder from '@axe-core/playwright';
import { expect, NOON, test } from './support/test';
import { tour } from './support/tour';
import { tourHousehold } from './support/tourHousehold';

const MIN_TARGET = 44;

for (const [colorScheme, locale, width] of [
  ['light', 'en-US', 390],
  ['dark', 'ar-EG', 834],
] as const) {
  test.describe(`${colorScheme}, ${locale}, ${width} wide`, () => {
    test.use({
      colorScheme,
      locale,
      viewport: { width, height: 844 },
      permissions: ['notifications'],
    });
    test('no screen has a serious or critical violation, or a control too small for a thumb', async ({
      app,
      page,
    }) => {
      test.setTimeout(400_000);
      const faults: string[] = [];
      async function check(screen: string) {
        // A toast that is fading in or out has no steady contrast to measure.
        await page.clock.runFor(500);
        // Sending axe to the page takes longer than running it, so it is sent once.
        const axeSource = (await page.evaluate("'axe' in window")) ? ';' : undefined;
        const { violations } = await new AxeBuilder({ page, axeSource })
          .options({ resultTypes: ['violations'] })
          .setLegacyMode()
          .analyze();
        for (const { id, nodes } of violations.filter(
          ({ impact }) => impact === 'serious' || impact === 'critical',
        )) {
          faults.push(`${screen}: ${id} ${nodes[0].html.slice(0, 160)}`);
        }
        const small = await page
          .locator('button, [role=radio], [role=checkbox], [role=tab]')
          .filter({ visible: true })
          .evaluateAll(
            (nodes: HTMLElement[], min) =>
              nodes
                // A list may have let a row go since it was found.
                .filter((node) => node.isConnected && Math.min(node.offsetWidth, node.offsetHeight) < min)
                .map((node) => node.ariaLabel),
            MIN_TARGET,
          );
        faults.push(...small.map((label) => `${screen}: ${label} is too small`));
      }
      await app.openAt(NOON);
      await check('empty');
      await app.importBackup(tourHousehold('USD'));
      await tour(app, check);
      expect(faults).toEqual([]);
    });
  });
}
