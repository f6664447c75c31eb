import { expect, type Locator, type Page } from '@playwright/test';
import type { Backup } from '@/domain/backup/backup';
import { exportFiles } from '@/domain/backup/exportFiles';

interface BillFields {
  name?: string;
  amount?: string;
  due?: string;
  currency?: string;
  category?: string;
  repeat?: string;
  offsets?: number[];
  notes?: string;
}

export type Files = Record<string, string | Buffer>;

/** Uses the app as a person would, through its test ids. */
export class App {
  constructor(readonly page: Page) {}

  id(testId: string): Locator {
    return this.page.getByTestId(testId).filter({ visible: true });
  }

  tap(testId: string) {
    return this.id(testId).click();
  }

  async open(url = '/') {
    await this.page.goto(url);
    await this.id('add-bill').waitFor();
  }

  /** Starts the app with its clock running from this moment. */
  async openAt(time: string, url = '/') {
    await this.page.clock.install({ time });
    await this.open(url);
  }

  async restart() {
    await this.page.reload();
    await this.id('add-bill').waitFor();
  }

  /** Moves the clock on, as a phone's does while the app stays open. */
  async jumpTo(time: string) {
    await this.page.clock.setSystemTime(time);
    await this.page.clock.fastForward(60_000);
  }

  async goHome() {
    await this.tap('tab-dashboard');
    await this.tap('tab-dashboard');
    await this.id('add-bill').waitFor();
  }

  async choose(opener: string, value: string | number) {
    await this.tap(opener);
    await this.tap(`option-${value}`);
  }

  async chooseCurrency(opener: string, code: string) {
    await this.tap(opener);
    await this.id('option-search').fill(code);
    await this.tap(`option-${code}`);
  }

  async fillBill({ name, amount, due, currency, category, repeat, offsets, notes }: BillFields) {
    if (name !== undefined) await this.id('bill-name').fill(name);
    if (currency) await this.chooseCurrency('bill-currency', currency);
    if (amount !== undefined) await this.id('bill-amount').fill(amount);
    if (due !== undefined) await this.id('bill-due-date').fill(due);
    if (repeat) await this.tap(`repeat-${repeat}`);
    if (category) await this.tap(`category-${category}`);
    if (notes !== undefined) await this.id('bill-notes').fill(notes);
    for (const offset of offsets ? [1, 3, 7] : [])
      await this.id(`offset-${offset}`).setChecked(offsets!.includes(offset));
  }

  async saveBill(pastDates?: 'track' | 'today') {
    await this.tap('bill-save');
    if (pastDates) await this.tap(`dialog-${pastDates}`);
    await expect(this.id('bill-save')).toBeHidden();
  }

  async addBill(fields: BillFields, pastDates?: 'track' | 'today') {
    await this.tap('add-bill');
    await this.fillBill(fields);
    await this.saveBill(pastDates);
  }

  async openBill(name: string) {
    await this.goHome();
    await this.tap('open-all-bills');
    await this.id('bills-search').fill(name);
    await this.id('bill-row').filter({ hasText: name }).first().click();
    await this.id('next-due-date').waitFor();
  }

  /** On Bill Detail. */
  async markPaid({ on, amount, rest }: { on?: string; amount?: string; rest?: 'partial' | 'settles' } = {}) {
    await this.tap('mark-paid');
    if (on) await this.id('paid-date').fill(on);
    if (amount) await this.id('paid-amount').fill(amount);
    if (rest) await this.tap(`payment-${rest}`);
    await this.tap('payment-save');
    await expect(this.id('sheet')).toBeHidden();
  }

  async swipe(row: Locator, distance = 170) {
    await row.scrollIntoViewIfNeeded();
    const box = (await row.boundingBox())!;
    const [x, y] = [box.x + box.width / 2 - distance / 2, box.y + 30];
    await this.page.mouse.move(x, y);
    await this.page.mouse.down();
    await this.page.mouse.move(x + distance, y, { steps: 10 });
    await this.page.mouse.up();
  }

  async pickFiles(files: Files) {
    await this.tap('tab-settings');
    const chooser = this.page.waitForEvent('filechooser');
    await this.tap('import-csv');
    await (
      await chooser
    ).setFiles(
      Object.entries(files).map(([name, text]) => ({
        name,
        mimeType: 'text/csv',
        buffer: Buffer.from(text),
      })),
    );
  }

  async importFiles(files: Files) {
    await this.pickFiles(files);
    await this.id('import-confirm').click({ timeout: 120_000 });
    await expect(this.id('sheet')).toBeHidden({ timeout: 120_000 });
    await this.goHome();
  }

  async importBackup(backup: Backup) {
    await this.importFiles(await filesOf(backup));
  }

  async exportFiles(count = 2): Promise<Record<string, string>> {
    await this.tap('tab-settings');
    const files: Record<string, string> = {};
    const collect = async (download: import('@playwright/test').Download) => {
      files[download.suggestedFilename()] = Buffer.concat(
        await (await download.createReadStream()).toArray(),
      ).toString();
    };
    this.page.on('download', collect);
    await this.tap('export-csv');
    await expect.poll(() => Object.keys(files).length, { timeout: 120_000 }).toBe(count);
    this.page.off('download', collect);
    return files;
  }

  async setLanguage(tag: string) {
    await this.tap('tab-settings');
    await this.tap('open-language');
    await this.tap(`language-${tag}`);
    await expect(this.id(`language-${tag}`)).toBeChecked();
    await this.tap('back');
  }
}

export const filesOf = async (backup: Backup): Promise<Files> =>
  Object.fromEntries((await exportFiles(backup)).map(({ name, text }) => [name, text]));
