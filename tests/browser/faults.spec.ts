import { createRandom, household } from '../support/household';
import { App, filesOf } from './support/App';
import { firstRowOf, insteadOfCommit, startSlowUpgrade } from './support/spies';
import { expect, test } from './support/test';

const RENT = { name: 'Rent', amount: '500' };

test('a newer database is left behind a screen that says why', async ({ app }) => {
  await app.open();
  await insteadOfCommit(app.page, 'PRAGMA user_version = 99; COMMIT');
  await app.addBill(RENT);
  await app.page.reload();
  await expect(app.id('cannot-open')).toContainText('saved by a newer version');
  expect(await firstRowOf(app.page, 'SELECT name, user_version FROM bills, pragma_user_version')).toEqual([
    'Rent',
    99,
  ]);
});

test('a failed migration changes nothing, and Retry opens the app', async ({ app, page }) => {
  await page.addInitScript(
    'if (!sessionStorage.tried) window.insteadOfCommit = sessionStorage.tried = "SELECT disk_is_full"',
  );
  await page.goto('/');
  await expect(app.id('cannot-open')).toContainText('could not be prepared');
  expect(await firstRowOf(page, 'SELECT count(*) FROM sqlite_master')).toEqual([0]);
  await app.tap('retry');
  await expect(app.id('add-first-bill')).toBeVisible();
});

test('a slow upgrade shows its progress, and then Home', async ({ app, page }) => {
  const finish = await startSlowUpgrade(page);
  await expect(app.id('upgrading').getByRole('progressbar')).toHaveAttribute('aria-valuenow', '100');
  await finish();
  await expect(app.id('add-first-bill')).toBeVisible();
  await expect(app.id('upgrading')).toBeHidden();
});

test('a row that cannot be read is left as it is behind a message, and Retry opens it once it can be', async ({
  app,
}) => {
  await app.open();
  await app.addBill(RENT);
  await firstRowOf(app.page, "UPDATE bills SET reminder_offsets = '{'");
  await app.page.reload();
  await expect(app.id('cannot-open')).toContainText('left untouched');
  await firstRowOf(app.page, "UPDATE bills SET reminder_offsets = '[]'");
  await app.tap('retry');
  await expect(app.id('row-upcoming').first()).toContainText('Rent');
});

test('an error in one screen is caught, with a way back', async ({ app }) => {
  await app.open();
  await app.addBill(RENT);
  await firstRowOf(app.page, "UPDATE bills SET standing = json_set(standing, '$.notes', NULL)");
  await app.restart();
  await app.tap('open-all-bills');
  await app.tap('bill-row');
  await expect(app.page.getByText('This screen ran into a problem')).toBeVisible();
  await app.tap('back');
  await expect(app.id('bill-row')).toHaveCount(1);
});

test('unreadable settings fall back one by one, and are not overwritten', async ({ app, page }) => {
  await app.open();
  await app.addBill(RENT);
  await app.setLanguage('de');
  await page.evaluate('localStorage["settings.theme"] = localStorage["settings.currency"] = "{broken"');
  await app.restart();
  await expect(app.id('row-upcoming').first()).toContainText(/Rent.*heute/);
  expect(await page.evaluate('localStorage["settings.currency"]')).toBe('{broken');
});

test('closed 50 times in the middle of a write, it keeps what was confirmed and nothing half written', async ({
  app: first,
  context,
}) => {
  test.setTimeout(900_000);
  const IMPORTED = { bills: 10, payments: 1200 };
  const STATE = `SELECT (SELECT count(*) FROM bills), (SELECT count(*) FROM payments), (SELECT integrity_check FROM pragma_integrity_check),
    (SELECT count(*) FROM bills WHERE id NOT IN (SELECT bill_id FROM periods) OR standing ->> 'nextDueDate' IS NULL
       OR EXISTS (SELECT 1 FROM payments WHERE bill_id = bills.id AND due_date = standing ->> 'nextDueDate'))`;
  const random = createRandom(7);
  const today = new Date().toISOString().slice(0, 10);

  // Each gets ready for one write, and gives its button and the bills and payments that it adds.
  const WRITES = [
    async (app: App) => {
      await app.tap('add-bill');
      await app.fillBill(RENT);
      return { button: 'bill-save', adds: [1, 0] };
    },
    async () => ({ button: 'pay-urgent', adds: [0, 1] }),
    async (app: App, round: number) => {
      const files = Object.entries(await filesOf(household({ ...IMPORTED, today })));
      await app.pickFiles(
        Object.fromEntries(
          files.map(([name, text]) => [name, String(text).replaceAll('bill-', `round-${round}-`)]),
        ),
      );
      return { button: 'import-confirm', adds: Object.values(IMPORTED) };
    },
  ];

  await first.open();
  await first.addBill({ name: 'Milk', amount: '2', repeat: 'week' });
  let app = first;
  let counts = [1, 0];
  // The moment of closing is drawn around the time that each kind of write takes on this machine.
  const longestWaits = [80, 80, 400];
  const outcomes = { kept: 0, dropped: 0 };
  await app.restart();

  for (let round = 0; round < 50; round += 1) {
    const kind = round % WRITES.length;
    const { button, adds } = await WRITES[kind](app, round);
    await app.id(button).click({ trial: true });
    const wasConfirmed = await app.id(button).evaluate(
      async (node: HTMLElement, wait) => {
        node.click();
        await new Promise((resolve) => setTimeout(resolve, wait));
        const isShown = document.querySelector('[data-testid="toast"]') !== null;
        // Stops the database's thread where it is, as the system does to a page that it closes.
        (window as unknown as { sqlite: Worker }).sqlite.terminate();
        return isShown;
      },
      random.between(0, longestWaits[kind]),
    );
    await app.page.close();

    app = new App(await context.newPage());
    await app.open();
    const [bills, payments, integrity, halfWritten] = await firstRowOf(app.page, STATE);
    const after = counts.map((count, index) => count + adds[index]);
    expect([integrity, halfWritten]).toEqual(['ok', 0]);
    expect(wasConfirmed ? [after] : [after, counts]).toContainEqual([bills, payments]);

    const wasKept = bills !== counts[0] || payments !== counts[1];
    outcomes[wasKept ? 'kept' : 'dropped'] += 1;
    longestWaits[kind] = Math.ceil(longestWaits[kind] * (wasKept ? 0.7 : 1.4));
    counts = wasKept ? after : counts;
  }
  expect(Math.min(outcomes.kept, outcomes.dropped)).toBeGreaterThanOrEqual(5);
});
