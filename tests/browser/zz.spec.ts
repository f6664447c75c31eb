import { readFileSync } from 'node:fs';
import { expect, NOON, test } from './support/test';
for (const scheme of ['light', 'dark'] as const)
  test('shots ' + scheme, async ({ app, page, context }) => {
    const shots: string[] = [];
    const shot = async () => {
      await page.waitForTimeout(500);
      shots.push((await page.screenshot()).toString('base64'));
    };
    await page.emulateMedia({ colorScheme: scheme });
    await app.openAt(NOON);
    await app.tap('add-bill');
    await app.fillBill({ name: 'Council tax', amount: '140', due: '2027-02-20' });
    await shot();
    await app.choose('bill-month-day', 'rules');
    await app.tap('on-weekend-later');
    await app.tap('some-months');
    for (const m of [2, 3, 4, 6]) await app.tap('month-' + m);
    await app.id('next-dates').scrollIntoViewIfNeeded();
    await shot();
    await app.id('bill-pay-to').fill('GB33 BUKB 2020 1555 5555 55');
    await app.tap('bill-has-cancel-by');
    await app.id('bill-cancel-by').fill('2027-03-30');
    await app.id('bill-save-and-add').scrollIntoViewIfNeeded();
    await shot();
    await app.saveBill();
    await app.openBill('Council');
    await shot();
    await app.tap('mark-paid');
    await shot();
    await app.tap('sheet-close');
    await app.tap('edit-bill');
    await app.fillBill({ due: '2027-02-10' });
    await shot();
    await app.fillBill({ due: '2027-04-05', amount: '150' });
    await app.tap('bill-save');
    await app.tap('edit-from-date');
    await shot();
    await app.tap('edit-confirm');
    await app.markPaid();
    await app.tap('bill-payment-row');
    await app.tap('payment-more');
    await shot();
    await app.tap('sheet-close');
    await app.tap('cancel-bill');
    await app.tap('restart-bill');
    await shot();
    await app.tap('sheet-close');
    await app.jumpTo('2027-01-15T12:00:00Z');
    await app.id('clock-right').waitFor();
    await shot();
    const p = await context.newPage();
    await p.setViewportSize({ width: 1990, height: 1700 });
    await p.setContent(
      '<body style="margin:0;background:#888">' +
        shots.map((s) => `<img style="margin:2px" src="data:image/png;base64,${s}">`).join(''),
    );
    await p.screenshot({ path: `.scratch/shots/${scheme}.png` });
  });
