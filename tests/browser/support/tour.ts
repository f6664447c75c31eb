import { readFileSync } from 'node:fs';
import { expect } from '@playwright/test';
import type { App } from './App';
import { fillEach } from './splitting';
import { LONG_WORD, MIXED_NAME } from './tourHousehold';

export type Visit = (name: string) => Promise<void>;

function guideFor(app: App, visit: Visit) {
  const tap = (testId: string) => app.id(testId).first().click();
  const arrive = async (landmark: string, name: string) => {
    await app.id(landmark).first().waitFor();
    await visit(name);
  };
  const open = async (opener: string, landmark: string, name: string) => {
    await tap(opener);
    await arrive(landmark, name);
  };
  const openSheet = async (opener: string) => {
    await tap(opener);
    // A trial click waits until the sheet has stopped moving.
    await app.id('sheet-close').click({ trial: true });
  };
  const sheet = async (opener: string, name: string) => {
    await openSheet(opener);
    await visit(name);
    await tap('sheet-close');
  };
  const dialog = async (opener: string, name: string, answer = 'cancel') => {
    await open(opener, 'dialog', name);
    await tap(`dialog-${answer}`);
  };
  return { app, visit, tap, arrive, open, openSheet, sheet, dialog };
}

type Guide = ReturnType<typeof guideFor>;

async function home({ app, visit, tap, open, sheet }: Guide) {
  await app.goHome();
  await visit('dashboard');
  await open('open-reminders', 'reminder-row', 'reminders');
  await tap('back');
  await open('open-calendar', 'calendar-total', 'calendar');
  await tap('back');
  await open('on-time-unpaid', 'catch-up-confirm', 'catch-up-all');
  await open('catch-up-all-today', 'catch-up-amount', 'catch-up-amounts');
  await sheet('catch-up-answer', 'catch-up-answer');
  await tap('back');
}

async function details({ app, visit, tap, arrive, open, openSheet, sheet, dialog }: Guide) {
  await app.openBill(MIXED_NAME);
  await arrive('cancel-by', 'autopay-bill');
  await sheet('move-date', 'move-date');
  await app.openBill(LONG_WORD);
  await visit('varying-bill');
  await sheet('edit-date-amount', 'date-amount');
  await sheet('catch-up', 'catch-up');
  await dialog('cancel-bill', 'cancel-bill');
  await openSheet('mark-paid');
  await app.id('paid-amount').fill('1200+34');
  await visit('pay-estimate');
  await open('payment-more', 'late-fee', 'pay-more');
  await open('payment-partial', 'full-amount', 'pay-part-of-estimate');
  await tap('payment-partial');
  await app.id('paid-date').fill('2025-02-02');
  await dialog('payment-save', 'paid-early');
  await app.id('paid-date').fill('2027-03-01');
  await open('payment-save', 'undo', 'toast');

  await app.openBill(MIXED_NAME);
  await openSheet('mark-paid');
  await app.id('paid-amount').fill('54');
  await dialog('payment-save', 'pay-off');
  await dialog('sheet-close', 'discard-payment', 'confirm');
  await app.openBill('Music');
  await sheet('bill-payment-row', 'automatic-payment');
  await tap('edit-bill');
  await app.choose('bill-end', 'date');
  await app.id('bill-ends-on').fill('2027-02-20');
  await dialog('bill-save', 'payments-after-end');
  await tap('cancel');
  await tap('dialog-confirm');
  await tap('cancel-bill');
  await openSheet('restart-bill');
  await open('restart-end-count', 'restart-instalments', 'restart-repeating-bill');
  await dialog('sheet-close', 'discard-restart', 'confirm');

  await app.openBill('Dentist');
  await tap('skip');
  await sheet('restart-bill', 'restart-bill');
  await open('back', 'sort-cost', 'all-bills');
  await app.id('bills-search').fill('');
  await open('sort-cost', 'bill-row', 'all-bills-by-cost');

  await app.openBill('Daycare');
  await openSheet('mark-paid');
  await app.id('paid-amount').fill('100');
  await arrive('payment-partial', 'pay-less');
  await tap('payment-partial');
  await tap('payment-save');
  await expect(app.id('sheet')).toBeHidden();
  await visit('part-paid-bill');
  await openSheet('edit-date-amount');
  await app.id('date-amount').fill('50');
  await dialog('date-amount-save', 'parts-cover-date');
  await dialog('sheet-close', 'discard-date-amount', 'confirm');
  await openSheet('bill-payment-row');
  await visit('edit-payment');
  await tap('payment-more');
  await open('payment-move', 'payment-save', 'move-payment');
  await tap('sheet-close');
  await open('open-bill-record', 'latest-dates', 'bill-record');
  await tap('back');
}

/** Starts on the details of a bill with a past. */
async function editor({ app, visit, tap, open, openSheet, sheet, dialog }: Guide) {
  await open('edit-bill', 'bill-delete', 'edit-bill');
  await dialog('bill-delete', 'delete-bill');
  await app.fillBill({ amount: '650', due: '2027-04-20' });
  await openSheet('bill-save');
  await open('edit-as-mistake', 'edit-preview', 'edit-as-mistake');
  await open('edit-from-date', 'edit-preview', 'edit-from-date');
  await tap('sheet-close');
  await dialog('cancel', 'discard', 'confirm');

  await app.goHome();
  await tap('add-bill');
  await sheet('bill-currency', 'currencies');
  await openSheet('bill-month-day');
  await visit('month-day');
  await open('option-weekday', 'bill-nth-weekday', 'weekday-rule');
  await sheet('bill-nth-weekday', 'nth-weekday');
  await app.choose('bill-month-day', 'workingDay');
  await app.choose('bill-month-day', 'rules');
  await tap('bill-has-cancel-by');
  await open('some-months', 'month-1', 'all-rules');
  await tap('some-months');
  await app.choose('bill-month-day', 'twice');
  await openSheet('bill-end');
  await visit('bill-end');
  await tap('option-count');
  await tap('bill-varies');
  await tap('bill-autopay');
  await open('bill-save', 'bill-instalments', 'add-bill');
  await app.choose('bill-end', 'date');
  await tap('repeat-custom');
  await app.fillBill({ name: 'Water', amount: '9999999', due: '2027-01-05' });
  await visit('custom-repeat');
  await dialog('bill-save', 'autopay-earlier', 'unpaid');
  await visit('past-dates');
  await tap('dialog-cancel');
  await tap('cancel');
  await tap('dialog-confirm');
}

async function history({ tap, open, sheet }: Guide) {
  await open('tab-history', 'payment-row', 'history');
  await sheet('filter-bill', 'bill-filter');
  await sheet('filter-category', 'category-filter');
  await sheet('filter-status', 'status-filter');
  await tap('filter-range');
  await sheet('option-custom', 'custom-range');
  await open('open-on-time', 'late-bill', 'on-time');
  await sheet('share-record', 'statement');
  await sheet('on-time-method', 'on-time-method');
  await tap('back');
  await open('open-year-review', 'year-cost', 'year-review');
  await tap('back');
  await open('tab-charts', 'category-bar', 'charts');
}

async function splitter({ app, tap, arrive, open, sheet, dialog }: Guide) {
  await app.openBill('Gym');
  await dialog('split-this', 'maybe-split-before');
  await app.id('split-total').fill('9999999');
  await tap('tip-15');
  await tap('split-add-person');
  await open('method-percent', 'split-remaining', 'split-by-percent');
  await app.id('split-tax').fill('1');
  await tap('method-custom');
  await app.id('split-person-amount').first().fill('9999999');
  await open('split-person-name', 'split-spread-tax', 'split-by-amount');
  await tap('method-equal');
  await tap('split-details');
  await open('split-form-payer-0', 'split-pay-to', 'split-details');
  await fillEach(app, 'split-person-name', ['Ada', 'Bo', 'Cy']);
  await app.id('split-group').fill(LONG_WORD);
  await open('split-calculate', 'split-copy', 'split-result');
  await tap('split-save');
  await app.id('split-payer-0').waitFor();
  await open('split-new', 'split-name-offer', 'new-split');
  await open('open-saved-splits', 'owed-row', 'saved-splits');
  await sheet('share-owed', 'share-group');
  await sheet('owed-row', 'repay');
  await app.id('owed-row').filter({ hasText: 'Cy' }).getByTestId('settle-debt').click();
  await arrive('repayment-row', 'repaid');
  await dialog('delete-split', 'new-debt');
  await app.id('saved-split').getByText(LONG_WORD).last().click();
  await open('split-paid-back', 'split-payer-none', 'saved-split');
  await tap('split-edit');
  await app.id('split-total').fill('90');
  await app.id('split-person-name').nth(1).fill(MIXED_NAME);
  await open('split-calculate', 'split-save-as-new', 'changed-split');
  await dialog('split-save', 'same-person');
}

async function settings({ tap, open, sheet, dialog }: Guide) {
  await open('tab-settings', 'open-language', 'settings');
  await sheet('open-reminder-time', 'reminder-time');
  await sheet('open-theme', 'theme');
  await open('export-csv', 'exported-file', 'exported');
  await dialog('delete-all', 'delete-all');
  await open('open-language', 'language-system', 'language');
  await tap('back');
}

const UNTIDY_LIST = `Bill;Whole;Part;Due;Cycle;Type
${LONG_WORD};1800;900;01/12/2026;Monthly;Expense
Gym;30;15;soon;Monthly;Expense
Wages;9;9;01/04/2027;Monthly;Income`;

async function importing({ app, tap, arrive, open }: Guide) {
  await tap('tab-settings');
  const download = app.page.waitForEvent('download');
  await tap('back-up');
  const backup = readFileSync(await (await download).path());
  // With a setting changed since, the backup offers to restore the settings too.
  await tap('hide-amounts');
  // And with a bill changed since, it asks which to keep.
  await app.openBill('Gym');
  await tap('edit-bill');
  await app.fillBill({ name: 'Pool' });
  await app.saveBill();
  await app.pickFiles({ 'backup.zip': backup });
  await app.id('import-difference').waitFor();
  await arrive('import-settings', 'restore');
  await tap('sheet-close');
  await app.pickFiles({ 'letter.csv': 'Dear Sam' });
  await arrive('import-problem', 'import-problem');
  await tap('sheet-close');
  await app.pickFiles({ 'bills.csv': UNTIDY_LIST });
  await arrive('import-question', 'import-question');
  await open('answer-column-1', 'answer-dateOrder-dayFirst', 'import-dates');
  await tap('answer-dateOrder-dayFirst');
  await tap('answer-update-separate');
  await tap('answer-pastDates-today');
  await open('import-column-2', 'import-bill', 'import-review');
  await open('import-correct', 'correct-done', 'import-correct');
  await tap('sheet-close');
  await tap('dialog-confirm');
  await app.pickFiles({
    'bills.csv': 'name,amount (k),due,repeat,notes\nPiano,30,2027-04-20,now and then,Sep-Jun',
  });
  await arrive('answer-other', 'import-other-answer');
  await tap('sheet-close');
}

async function clockGoneBack({ app, tap, arrive, open }: Guide) {
  await app.goHome();
  const now = await app.page.evaluate(() => Date.now());
  await app.jumpTo('2027-02-20T12:00:00Z');
  await arrive('clock-right', 'clock-question');
  await open('clock-right', 'clock-mending', 'clock-mending');
  await tap('sheet-close');
  await arrive('clock-banner', 'clock-banner');
  await app.jumpTo(new Date(now).toISOString());
  await expect(app.id('clock-banner')).toBeHidden();
}

/** Visits every screen, sheet and dialog of an app that holds `tourHousehold`. */
export async function tour(app: App, visit: Visit) {
  const guide = guideFor(app, async (name) => {
    await visit(name);
    // A toast would hold up the next tap beneath it.
    if (await app.id('toast').isVisible()) await app.page.clock.fastForward(20_000);
  });
  for (const leg of [home, details, editor, history, splitter, settings, importing, clockGoneBack])
    await leg(guide);
}
