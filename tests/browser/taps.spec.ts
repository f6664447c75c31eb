import type { Locator, Page } from '@playwright/test';
import { CATALOGUES } from '@/i18n/catalogues';
import type { App } from './support/App';
import { expect, NOON, test } from './support/test';

const BILLS = `name,amount,first_due_date,repeat
Rent,500,2027-03-05,monthly
Water,30,2027-03-12,monthly
Gym,40,2027-03-14,monthly
Phone,20,2027-03-16,monthly`;

async function centreOf(target: Locator): Promise<[number, number]> {
  // A trial waits until it has stopped moving and nothing covers it.
  await target.click({ trial: true });
  const { x, y, width, height } = (await target.boundingBox())!;
  return [x + width / 2, y + height / 2];
}

/** A running clock can only be stopped ahead of its time. A toast outlasts the jump. */
const stopClock = async (page: Page) => page.clock.pauseAt((await page.evaluate(() => Date.now())) + 2000);

/** The clock stands between the halves, so that the second is soon after the first however slow the machine is. */
async function doubleTap({ page }: App, [x, y]: [number, number], firstHasActed: () => Promise<void>) {
  await stopClock(page);
  await page.mouse.click(x, y);
  await firstHasActed();
  await page.mouse.click(x + 6, y - 4);
  await page.clock.resume();
}

test.use({ contextOptions: { reducedMotion: 'no-preference' } });

test.beforeEach(async ({ app }) => {
  await app.openAt(NOON);
  await app.importFiles({ 'bills.csv': BILLS });
});

test('the second half of a double tap does not act on what has come under the finger', async ({ app }) => {
  await doubleTap(app, await centreOf(app.id('pay-urgent')), () =>
    expect(app.id('row-overdue')).toHaveCount(0),
  );
  await doubleTap(app, await centreOf(app.id('undo')), () => expect(app.id('row-overdue')).toHaveCount(1));
  await expect(app.id('row-paid')).toHaveCount(0);

  await app.id('row-overdue').getByText('Rent').click();
  await doubleTap(app, await centreOf(app.id('skip')), () =>
    expect(app.id('next-due-date')).toHaveText('Apr 5, 2027'),
  );
  await doubleTap(app, await centreOf(app.id('mark-paid')), () => expect(app.id('sheet')).toBeVisible());
  await doubleTap(app, await centreOf(app.id('payment-save')), () => expect(app.id('sheet')).toBeHidden());
  await expect(app.id('next-due-date')).toHaveText('May 5, 2027');
  await expect(app.id('tab-dashboard')).toHaveAttribute('aria-selected', 'true');
});

test('Enter held on Mark paid pays one date', async ({ app, page }) => {
  await page.clock.pauseAt(Date.parse(NOON) + 600_000);
  await app.id('pay-urgent').press('Enter');
  await expect(app.id('row-overdue')).toHaveCount(0);
  await app.id('pay-urgent').press('Enter');
  await page.clock.resume();
  await app.tap('tab-history');
  await expect(app.id('payment-row')).toHaveCount(1);
});

test('quick taps elsewhere, a second swipe and a stepper all act', async ({ app, page }) => {
  const row = (name: string) => app.id('row-upcoming').filter({ hasText: name }).first();
  const ticks = [await centreOf(app.id('pay-row').first()), await centreOf(app.id('pay-urgent'))];
  await page.clock.pauseAt(Date.parse(NOON) + 600_000);
  for (const tick of ticks) await page.mouse.click(...tick);
  await page.clock.resume();
  await expect(app.id('row-paid')).toHaveCount(2);

  await app.swipe(row('Phone'));
  await app.swipe(row('Gym'), -170);
  await expect(app.id('row-paid')).toHaveCount(4);

  await app.tap('tab-splitter');
  await app.id('split-add-person').focus();
  await page.clock.pauseAt(Date.parse(NOON) + 1_200_000);
  for (let count = 0; count < 3; count += 1) await page.keyboard.press('Enter');
  await page.clock.resume();
  await expect(app.id('split-person-name')).toHaveCount(5);
});

test('the space bar presses a tab and a checkbox, and the keyboard stays out of hidden tabs', async ({
  app,
  page,
}) => {
  await app.id('tab-settings').press('Space');
  await expect(app.id('default-offset-3')).toBeChecked();
  await app.id('default-offset-3').press('Space');
  await expect(app.id('default-offset-3')).not.toBeChecked();
  await page.getByTestId('add-bill').focus();
  await expect(app.id('default-offset-3')).toBeFocused();
});

test('a click that a script aims at the same place waits, and is not lost', async ({ app }) => {
  for (const count of [1, 2, 3]) {
    await app.tap('pay-urgent');
    await expect(app.id('row-paid')).toHaveCount(count);
  }
});

test('a pending Undo outlasts a sheet, and keeps clear of its buttons and of a footer', async ({
  app,
  page,
}) => {
  const expectClearOf = (testId: string) =>
    expect(async () => {
      const [toast, button] = [(await app.id('toast').boundingBox())!, (await app.id(testId).boundingBox())!];
      expect(toast.y).toBeGreaterThan(0);
      expect(toast.y + toast.height).toBeLessThan(button.y);
    }).toPass();
  await app.tap('tab-splitter');
  await app.goHome();
  await app.tap('pay-urgent');
  await app.tap('tab-splitter');
  await expectClearOf('split-calculate');
  await app.tap('split-currency');
  await expectClearOf('option-search');
  await page.keyboard.press('Escape');
  await app.tap('undo');
  await app.goHome();
  await expect(app.id('row-overdue')).toHaveCount(1);
});

test('Undo never passes over the tabs, where it would take a tap meant for them', async ({ app, page }) => {
  const tab = (await app.id('tab-settings').boundingBox())!;
  await page.clock.fastForward(20_000);
  await expect(app.id('toast')).toBeHidden();
  await app.id('pay-urgent').click({ trial: true });
  await page.clock.pauseAt(Date.parse(NOON) + 600_000);
  await app.tap('pay-urgent');
  for (let frame = 0; frame < 15; frame += 1) {
    const undo = (await app.id('undo').boundingBox())!;
    expect(undo.y + undo.height).toBeLessThan(tab.y);
    await page.clock.runFor(16);
  }
});

test('a field that gets the focus does not pull a sheet out of its place', async ({ app, page }) => {
  await app.openBill('Gym');
  await app.id('mark-paid').click({ trial: true });
  await page.clock.pauseAt(Date.parse(NOON) + 600_000);
  await app.tap('mark-paid');
  await expect(async () => {
    await page.clock.runFor(16);
    await expect(app.id('paid-amount')).toBeAttached({ timeout: 100 });
  }).toPass();
  await expect(app.id('paid-amount')).not.toBeInViewport();
  const before = await app.id('sheet-close').boundingBox();
  await app.id('paid-amount').focus();
  expect(await app.id('sheet-close').boundingBox()).toEqual(before);
});

test('a sheet that opens under a toast only rises, and never jumps down', async ({ app, page }) => {
  await app.openBill('Gym');
  await app.markPaid();
  await app.id('mark-paid').click({ trial: true });
  await stopClock(page);
  await expect(app.id('toast')).toBeVisible();
  await app.tap('mark-paid');
  const tops: number[] = [];
  do {
    tops.push((await app.id('sheet-close').boundingBox())!.y);
    await page.clock.runFor(16);
  } while (tops.at(-1)! > 600);
  expect(tops).toEqual(tops.toSorted((a, b) => b - a));
});

test('a sheet that loses room moves up, so that its last button can still be reached', async ({
  app,
  page,
}) => {
  await app.openBill('Gym');
  await app.tap('mark-paid');
  // The title gets the focus once the sheet has come to rest.
  await expect(app.id('sheet').getByRole('heading').first()).toBeFocused();
  await page.setViewportSize({ width: 390, height: 360 });
  await expect(async () => {
    await app.id('payment-save').scrollIntoViewIfNeeded();
    await expect(app.id('payment-save')).toBeInViewport({ ratio: 1, timeout: 200 });
    await app.id('sheet-close').scrollIntoViewIfNeeded();
    await expect(app.id('sheet-close')).toBeInViewport({ ratio: 1, timeout: 200 });
  }).toPass({ timeout: 15_000 });
});

test('a new language leaves no toast or list of options in the old one, and keeps a pending Undo', async ({
  app,
  page,
}) => {
  await app.tap('pay-urgent');
  await app.tap('tab-settings');
  await app.tap('open-theme');
  await expect(app.id('toast')).toContainText('Rent');
  await page.evaluate(`Object.defineProperty(navigator, 'languages', { value: ['de-DE'] });
    dispatchEvent(new Event('languagechange'))`);
  const { done, undo } = CATALOGUES.de().common;
  await expect(app.id('toast')).toHaveText(done + undo);
  await expect(app.id('sheet')).toBeHidden();
  await app.tap('undo');
  await app.goHome();
  await expect(app.id('row-overdue')).toHaveCount(1);
});
