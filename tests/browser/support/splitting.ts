import { expect } from '@playwright/test';
import type { Split } from '@/domain/splits/split';
import type { App } from './App';
import { NOON } from './test';

export async function fillEach(app: App, testId: string, values: string[]) {
  for (const [index, value] of values.entries()) await app.id(testId).nth(index).fill(value);
}

export async function expectValues(app: App, testId: string, values: string[]) {
  await expect(app.id(testId)).toHaveCount(values.length);
  for (const [index, value] of values.entries()) await expect(app.id(testId).nth(index)).toHaveValue(value);
}

export const clipboard = (app: App) => app.page.evaluate(() => navigator.clipboard.readText());

/** Ends on Saved splits. */
export async function openWithSplits(app: App, splits: Split[]) {
  await app.openAt(NOON);
  await app.importBackup({ bills: [], payments: [], splits });
  await app.tap('tab-splitter');
  await app.tap('open-saved-splits');
}

export const reopen = (app: App, title: string) => app.id('saved-split').getByText(title).click();
