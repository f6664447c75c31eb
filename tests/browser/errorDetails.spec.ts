import { version } from '../../package.json';
import { insteadOfCommit } from './support/spies';
import { expect, test } from './support/test';

test("Copy details gives a failed write's cause after a restart, without the bill", async ({
  app,
  page,
  context,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await app.open();
  await app.tap('add-bill');
  await app.fillBill({ name: 'Rent', amount: '500' });
  // SQLite's message then quotes the name.
  await insteadOfCommit(page, 'SELECT Rent');
  await app.tap('bill-save');
  await expect(app.id('toast')).toContainText('Could not save');

  await app.restart();
  await app.tap('tab-settings');
  await app.tap('copy-details');
  await expect(app.id('toast')).toContainText('Copied');
  const details = await page.evaluate(() => navigator.clipboard.readText());
  expect(details).toContain(`bill-reminder-splitter ${version}, web`);
  expect(details).toMatch(/ write\n.*no such column/);
  expect(details).not.toContain('Rent');
});
