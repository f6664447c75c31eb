import AxeBuilder from '@axe-core/playwright';
import { billsOf } from '../support/billsOf';
import { expectFailedWrite } from './support/failingWrite';
import { expect, NOON, test } from './support/test';

const BILLS = billsOf(
  ['Rent', 120_000, '2027-01-31'],
  ['Gas', 4000, '2027-03-14'],
  ['Hosting', 900, '2027-03-25', { currency: 'EUR' }],
  ['Loan', 31_200, '2027-03-26'],
);

test('a day lists its bills, totals and lists all that is owed by then, and each can be paid there', async ({
  app,
}) => {
  await app.openAt(NOON);
  await app.importBackup(BILLS);
  await app.tap('open-calendar');
  await expect(app.id('calendar-total')).toHaveText('$2,400.00');
  await expect(app.id('calendar-weekdays')).toHaveText(/^Sun/);
  await app.tap('calendar-day-2027-03-25');
  await expect(app.id('calendar-total')).toHaveText('$2,440.00€9.00');
  await expect(app.id('calendar-day-2027-03-25')).toHaveAccessibleName('Thursday, March 25, 2027, Due');
  await expect(app.id('calendar-earlier')).toHaveText([/Rent\$1,200\.00/, /Rent\$1,200\.00/, /Gas\$40\.00/]);
  const pay = () => app.id('calendar-owed').getByTestId('pay-row').click();
  await expectFailedWrite(app, pay);
  await pay();
  await expect(app.id('calendar-payment')).toHaveText([/Hosting.*€9\.00/]);
  await expect(app.id('calendar-total')).toHaveText('$2,440.00');
  await expect(app.id('calendar-day-2027-03-25')).toHaveAccessibleName(/Paid$/);

  await app.tap('previous-month');
  await expect(app.id('calendar-day-2027-02-28')).toHaveAccessibleName(/Overdue$/);
  await expect(app.id('calendar-day-2027-02-29')).toHaveCount(0);
  await app.tap('calendar-today');
  await app.tap('calendar-day-2027-03-31');
  await expect(app.id('calendar-owed')).toHaveText([/Rent/]);
});

test("a last day to cancel is marked and listed with no amount, and a yearly bill's comes round", async ({
  app,
}) => {
  await app.openAt(NOON);
  await app.importBackup(
    billsOf(['Cover', 9000, '2026-12-20', { repeatUnit: 'year' }, { cancelBy: '2026-03-12' }]),
  );
  await app.tap('open-calendar');
  await expect(app.id('row-cancel-by')).toBeHidden();
  await expect(app.id('calendar-day-2027-03-12')).toHaveAccessibleName(/Last day to cancel$/);
  await app.tap('calendar-day-2027-03-12');
  await expect(app.id('row-cancel-by')).toHaveText(/Cover[^$]*Mar 12[^$]*$/);
  await app.tap('row-cancel-by');
  await app.tap('cancel-by-keep');
  await app.tap('back');
  await expect(app.id('row-cancel-by')).toBeHidden();
});

test.describe('in Santiago, where a clock change skips midnight', () => {
  test.use({ timezoneId: 'America/Santiago', locale: 'en-GB' });
  test('every day is there once, weeks start on Monday, and today moves on', async ({ app, page }) => {
    await app.openAt('2027-09-05T03:30:00Z');
    await app.addBill({ name: 'Gas', amount: '40', due: '2027-09-04' });
    await app.tap('open-calendar');
    await expect(app.id('calendar-weekdays')).toHaveText(/^Mon/);
    await expect(page.getByRole('radio')).toHaveText(
      Array.from({ length: 30 }, (_, day) => new RegExp(`^${day + 1}\\D*$`)),
    );
    await expect(app.id('calendar-day-2027-09-04')).toHaveAccessibleName(/Today, Due$/);
    await page.clock.fastForward('31:00');
    await expect(app.id('calendar-day-2027-09-04')).toHaveAccessibleName(/2027, Overdue$/);
    await expect(app.id('calendar-day-2027-09-05')).toBeChecked();
  });
});

test.describe('in Arabic on a narrow phone', () => {
  test.use({ locale: 'ar-EG', viewport: { width: 320, height: 640 } });
  test('weeks start on Saturday at the right, and fit', async ({ app, page }) => {
    await app.openAt(NOON);
    await app.importBackup(BILLS);
    await app.tap('open-calendar');
    const box = async (day: string) => (await app.id(`calendar-day-2027-03-${day}`).boundingBox())!;
    const [saturday, friday] = [await box('06'), await box('12')];
    expect(saturday.y).toBe(friday.y);
    expect([saturday.x > 250, saturday.x + saturday.width <= 320, friday.x >= 0, friday.x < 40]).toEqual([
      true,
      true,
      true,
      true,
    ]);
    expect((await new AxeBuilder({ page }).withTags(['wcag2a', 'wcag2aa']).analyze()).violations).toEqual([]);
  });
});
