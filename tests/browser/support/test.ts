import { test as base, expect } from '@playwright/test';
import { App } from './App';
import { spyOnBrowser } from './spies';

export const NOON = '2027-03-10T12:00:00Z';
export const TODAY = '2027-03-10';

/** Every test also fails on an uncaught error, and on any request that leaves the app's origin. */
export const test = base.extend<{ app: App }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
  baseURL: ({}, provide) => provide(process.env.APP_URL),
  app: async ({ page, context, baseURL }, provide) => {
    const faults: string[] = [];
    context.on('weberror', (error) => faults.push(String(error.error().stack)));
    context.on('request', (request) => {
      if (!request.url().startsWith('data:') && new URL(request.url()).origin !== baseURL)
        faults.push(request.url());
    });
    await context.addInitScript(spyOnBrowser);
    await provide(new App(page));
    expect(faults).toEqual([]);
  },
});

export { expect };
