import { expect } from '@playwright/test';
import type { App } from './App';

/** Visits every screen, sheet and dialog of an app that holds a household with a "Daycare" two dates overdue. */
export async function tour(app: App, visit: (name: string) => Promise<void>) {
  const open = async (opener: string, landmark: string, name: string) => {
    await app.id(opener).first().click();
    await app.id(landmark).first().waitFor();
    await visit(name);
  };
  const sheet = async (opener: string, name: string) => {
    await app.id(opener).first().click();
    // A trial click waits until the sheet has stopped moving.
    await app.id('sheet-close').click({ trial: true });
    await visit(name);
    await app.tap('sheet-close');
  };

  await app.goHome();
  await visit('dashboard');
  await open('open-reminders', 'reminder-row', 'reminders');
  await app.tap('back');
  await open('open-all-bills', 'bill-row', 'all-bills');
  await app.id('bills-search').fill('Daycare');
  await expect(app.id('bill-row')).toHaveCount(1);
  await open('bill-row', 'latest-dates', 'bill-detail');
  await sheet('mark-paid', 'mark-paid');
  await sheet('catch-up', 'catch-up');
  await open('edit-bill', 'bill-delete', 'edit-bill');
  await open('bill-delete', 'dialog', 'delete-bill');
  await app.tap('dialog-cancel');
  await app.tap('cancel');
  await app.tap('skip');
  await app.id('undo').waitFor();
  await visit('toast');
  await app.tap('undo');

  await app.goHome();
  await app.tap('add-bill');
  await app.tap('repeat-custom');
  await app.id('repeat-every').fill('1');
  await open('bill-save', 'bill-name', 'add-bill');
  await sheet('bill-currency', 'currencies');
  await open('cancel', 'dialog', 'discard');
  await app.tap('dialog-confirm');

  await open('tab-history', 'payment-row', 'history');
  await sheet('payment-row', 'edit-payment');
  await sheet('filter-category', 'category-filter');
  await sheet('filter-status', 'status-filter');
  await app.tap('filter-range');
  await sheet('option-custom', 'custom-range');
  await open('open-on-time', 'late-bill', 'on-time');
  await app.tap('back');
  await open('tab-charts', 'category-bar', 'charts');

  await app.tap('tab-splitter');
  await app.id('split-total').fill('9999999');
  await app.tap('tip-15');
  await app.tap('split-add-person');
  await open('method-percent', 'split-remaining', 'splitter');
  await app.tap('method-equal');
  await open('split-calculate', 'split-copy', 'split-result');
  await app.tap('split-save');
  await app.tap('split-new');
  await open('open-saved-splits', 'saved-split', 'saved-splits');

  await open('tab-settings', 'open-language', 'settings');
  await sheet('open-reminder-time', 'reminder-time');
  await sheet('open-theme', 'theme');
  await open('delete-all', 'dialog', 'delete-all');
  await app.tap('dialog-cancel');
  await app.pickFiles({ 'bills.csv': 'name,amount,first_due_date\nGas,10,2027-05-01' });
  await app.id('import-confirm').click({ trial: true });
  await visit('import');
  await app.tap('sheet-close');
  await app.pickFiles({ 'bills.csv': 'name,amount,first_due_date\nGas,10,03/04/2027' });
  await app.id('import-problem').click({ trial: true });
  await visit('import-problem');
  await app.tap('sheet-close');
  await open('open-language', 'language-system', 'language');
  await app.tap('back');
}
