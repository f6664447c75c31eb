import { expect } from '@playwright/test';
import type { App } from './App';
import { firstRowOf, insteadOfCommit } from './spies';

const EVERYTHING = `SELECT
  (SELECT group_concat(id || name || standing || date_amounts || coalesce(paused_on, '')) FROM bills),
  (SELECT group_concat(starts_on || amount) FROM periods),
  (SELECT group_concat(id || listed_on || amount_paid) FROM payments),
  (SELECT group_concat(id || subtotal || coalesce(paid_by, '')) FROM splits)`;

/** Does something while every commit fails: the person must be told, and nothing may change. */
export async function expectFailedWrite(app: App, action: () => Promise<unknown>) {
  const before = await firstRowOf(app.page, EVERYTHING);
  await insteadOfCommit(app.page, 'SELECT disk_is_full');
  await action();
  await expect(app.id('toast')).toContainText('Could not save');
  await insteadOfCommit(app.page, null);
  expect(await firstRowOf(app.page, EVERYTHING)).toEqual(before);
  await app.page.clock.fastForward(10_000);
  await expect(app.id('toast')).toBeHidden();
}
