// Draws the README's pictures from the web export, with made-up bills.
import { chromium } from '@playwright/test';
import { chromiumOptions } from '../../scripts/chromium';
import { serve } from '../../scripts/serve';
import { showcase } from '../support/household';
import { App } from './support/App';

const SHOTS = [
  { name: 'home', locale: 'en-US', colorScheme: 'light', taps: [] },
  { name: 'reminders', locale: 'en-US', colorScheme: 'light', taps: ['open-reminders'] },
  { name: 'history', locale: 'en-US', colorScheme: 'dark', taps: ['tab-history'] },
  { name: 'on-time-arabic', locale: 'ar-EG', colorScheme: 'light', taps: ['tab-history', 'open-on-time'] },
] as const;

async function main(): Promise<void> {
  const { url, server } = await serve('dist');
  const browser = await chromium.launch(chromiumOptions());
  for (const { name, taps, ...look } of SHOTS) {
    const page = await browser.newPage({
      ...look,
      viewport: { width: 390, height: 844 },
      deviceScaleFactor: 1.5,
      timezoneId: 'UTC',
      permissions: ['notifications'],
    });
    const app = new App(page);
    await app.openAt('2027-03-10T12:00:00Z', url);
    await app.importBackup(showcase('2027-03-10'));
    await app.tap('decline-reminding');
    await app.id('reminder-offer').waitFor({ state: 'hidden' });
    await app.restart();
    for (const tap of taps) await app.tap(tap);
    await page.waitForTimeout(1000);
    await page.screenshot({ path: `docs/images/${name}.png` });
  }
  await browser.close();
  server.close();
}

void main();
