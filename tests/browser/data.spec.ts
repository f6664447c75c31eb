import { awkwardLedger } from '../support/awkwardData';
import { showcase } from '../support/household';
import { filesOf, type App } from './support/App';
import { expectFailedWrite } from './support/failingWrite';
import { firstRowOf } from './support/spies';
import { expect, NOON, test, TODAY } from './support/test';
import { tour } from './support/tour';
import { tourHousehold } from './support/tourHousehold';

async function download(app: App, testId: string) {
  const [file] = await Promise.all([app.page.waitForEvent('download'), app.tap(testId)]);
  return {
    name: file.suggestedFilename(),
    bytes: Buffer.concat(await (await file.createReadStream()).toArray()),
  };
}

test('acceptance 10: two bills and three payments export as 3 and 4 rows', async ({ app }) => {
  await app.openAt(NOON);
  await app.addBill({ name: 'Milk', amount: '5', repeat: 'week' });
  await app.addBill({ name: 'Rent', amount: '500' });
  for (const count of [1, 2, 3]) {
    await app.tap('pay-urgent');
    await expect(app.id('row-paid')).toHaveCount(count);
  }
  await app.tap('tab-settings');
  await expect(app.id('export-csv')).toContainText('Never exported');
  const files = await app.exportFiles();
  expect([files['bills.csv'], files['payments.csv']].map((text) => text.trim().split('\r\n').length)).toEqual(
    [3, 4],
  );
  await expect(app.id('export-csv')).toContainText('Last exported Mar 10, 2027');

  // A Share button hands out the data as it is now.
  await app.goHome();
  await app.tap('pay-urgent');
  await expect(app.id('row-paid')).toHaveCount(4);
  await app.tap('tab-settings');
  const again = await download(app, 'share-payments.csv');
  expect([again.name, again.bytes.toString().trim().split('\r\n').length]).toEqual(['payments.csv', 5]);
});

test('a failed export says so', async ({ app }) => {
  await app.open();
  await app.tap('tab-settings');
  await app.page.evaluate('URL.createObjectURL = () => { throw new Error("full") }; 0');
  await app.tap('export-csv');
  await expect(app.id('toast')).toContainText('Export failed, check storage');
  await expect(app.id('export-csv')).toContainText('Never exported');
});

test('a backup brings the data and the settings to a new phone, whose clock is behind', async ({ app }) => {
  await app.page.addInitScript('navigator.storage.persist = async () => (window.askedToPersist = true)');
  await app.openAt(NOON);
  await app.importBackup(showcase(TODAY));
  expect(await app.page.evaluate('window.askedToPersist')).toBe(true);
  await expect(app.id('backup-nudge')).toBeHidden();
  await app.jumpTo('2027-05-09T12:00:00Z');
  await app.tap('pay-urgent');
  await app.tap('tab-settings');
  await app.chooseCurrency('open-currency', 'CHF');
  await app.choose('open-theme', 'dark');
  await app.goHome();
  const backup = await download(app, 'nudge-back-up');
  expect(backup.name).toBe('bills-backup-2027-05-09.zip');
  await expect(app.id('backup-nudge')).toBeHidden();
  const files = await app.exportFiles();
  await expect(app.id('back-up')).toContainText('Last backup made May 9, 2027');

  await app.tap('delete-all');
  await app.tap('dialog-confirm');
  await app.tap('dialog-confirm');
  await expect(app.id('back-up')).not.toContainText('Last backup');
  await app.page.evaluate('localStorage.clear()');
  await app.page.clock.setSystemTime(NOON);
  await app.open();
  await app.tap('clock-right');
  const chooser = app.page.waitForEvent('filechooser');
  await app.tap('restore');
  await (await chooser).setFiles({ name: backup.name, mimeType: 'application/zip', buffer: backup.bytes });
  await app.tap('import-confirm');
  await expect(app.page.locator('body')).toHaveCSS('background-color', 'rgb(15, 21, 18)');
  await expect(app.id('sheet')).toBeHidden();
  expect(await app.exportFiles()).toEqual(files);
  await expect(app.id('open-currency')).toContainText('CHF');
});

test.describe('with notifications allowed', () => {
  test.use({ permissions: ['notifications'] });

  test('export, delete all, import and export give the same files, in any language', async ({ app }) => {
    const original = await filesOf(await (await awkwardLedger()).readEverything());
    await app.openAt('2027-04-20T12:00:00Z');
    await app.pickFiles(original);
    await expect(app.id('sheet')).toContainText('New bills4New payments5New splits2New repayments1');
    await expectFailedWrite(app, () => app.tap('import-confirm'));
    await app.tap('import-confirm');
    await expect(app.id('sheet')).toBeHidden();
    await app.setLanguage('ar');
    const files = await app.exportFiles(4);
    expect(files).toEqual(original);

    await app.setLanguage('de');
    await app.tap('delete-all');
    await app.tap('dialog-confirm');
    await app.tap('dialog-cancel');
    await expect(app.id('exported-file')).toHaveCount(4);
    await app.tap('delete-all');
    await app.tap('dialog-confirm');
    await app.tap('dialog-confirm');
    await expect(app.id('exported-file')).toHaveCount(0);
    const tables = [
      'bills',
      'periods',
      'payments',
      'splits',
      'split_people',
      'repayments',
      'scheduled_reminders',
    ];
    expect(
      await firstRowOf(
        app.page,
        `SELECT ${tables.map((table) => `(SELECT count(*) FROM ${table})`).join('+')}`,
      ),
    ).toEqual([0]);
    await app.goHome();
    await app.tap('open-reminders');
    await app.id('further-ahead').waitFor();
    await expect(app.id('reminder-row')).toHaveCount(0);

    await app.importFiles(files);
    expect(await app.exportFiles(4)).toEqual(files);
    await app.pickFiles(files);
    await expect(app.id('import-stored')).toHaveText('12');
    await expect(app.id('import-confirm')).toBeHidden();
  });

  test('acceptance 12: every flow works with the network cut', async ({ app, context }) => {
    await app.openAt(NOON);
    await context.setOffline(true);
    const requests: string[] = [];
    context.on('requestfailed', (request) => requests.push(request.url()));
    await app.importBackup(tourHousehold('USD'));
    await app.addBill({ name: 'Offline', amount: '1' });
    await app.setLanguage('ja');
    await tour(app, async () => undefined);
    await app.openBill('Offline');
    await app.markPaid();
    expect((await app.exportFiles(4))['payments.csv']).toContain('Offline');
    expect(requests.filter((url) => !url.endsWith('favicon.ico'))).toEqual([]);
  });
});

test('the default currency and the theme are remembered', async ({ app, page }) => {
  await app.open();
  await app.tap('tab-settings');
  await app.chooseCurrency('open-currency', 'CHF');
  await app.choose('open-theme', 'dark');
  await expect(page.locator('body')).toHaveCSS('background-color', 'rgb(15, 21, 18)');
  await app.restart();
  await expect(page.locator('body')).toHaveCSS('background-color', 'rgb(15, 21, 18)');
  await expect(app.id('due-this-month')).toHaveText(/CHF\s0\.00/);
  await app.tap('tab-settings');
  await app.choose('open-theme', 'system');
  await expect(page.locator('body')).toHaveCSS('background-color', 'rgb(251, 250, 246)');
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect(page.locator('body')).toHaveCSS('background-color', 'rgb(15, 21, 18)');
});
