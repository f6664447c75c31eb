import { expect, NOON, test } from './support/test';

test('the charts count what was paid, by paid date, one currency at a time, and lead to the payments', async ({
  app,
}) => {
  await app.openAt(NOON);
  await app.tap('tab-charts');
  await expect(app.page.getByText('Charts appear after your first payment')).toBeVisible();
  await app.importFiles({
    'bills.csv':
      'name,amount,currency,category,repeat,first_due_date\nA,10,USD,rent,monthly,2027-01-05\nB,10,USD,gym,monthly,2027-02-25\nC,10,USD,pets,monthly,2027-03-01\nD,900,JPY,car,monthly,2027-02-01\nE,700,JPY,rent,monthly,2027-02-20',
    'payments.csv':
      'bill,due_date,paid_date\nA,2027-01-05,2027-01-05\nA,2027-03-05,2027-03-05\nB,2027-02-25,2027-03-01\nC,2027-03-01,2027-03-01\nD,2027-02-01,2027-02-01\nE,2027-02-20,2027-01-09',
  });
  await app.tap('tab-charts');
  await expect(app.id('spending-chart')).toHaveAccessibleName(
    'Monthly spending January 2027: $10.00 February 2027: $0.00 March 2027: $30.00',
  );
  await expect(app.id('category-bar')).toHaveText(['Rent$10.0034%', 'Pets$10.0033%', 'Gym$10.0033%']);
  await expect(app.id('spending-chart')).toContainText('JunSepDecMar');
  await expect(app.id('chart-month-total')).toHaveText('$30.00');
  await app.tap('previous-month');
  await expect(app.id('chart-month-total')).toHaveText('$0.00');
  await expect(app.page.getByText('Nothing was paid in this month.')).toBeVisible();
  await app.tap('chart-currency-JPY');
  await expect(app.id('category-bar')).toHaveText(['Car¥900100%']);

  await app.tap('chart-currency-USD');
  const plot = app.id('spending-chart-plot');
  const { width } = (await plot.boundingBox())!;
  await plot.click({ position: { x: (width * 9.5) / 12, y: 50 } });
  await expect(app.id('chart-month')).toHaveText('January 2027');
  await expect(app.id('chart-month-total')).toHaveText('$10.00');
  await expect(app.id('previous-month')).toBeDisabled();
  await expect(app.id('category-bar')).toHaveText(['Rent$10.00100%']);
  await app.tap('category-bar');
  await expect(app.id('filter-range')).toHaveText('January 2027');
  await expect(app.id('filter-category')).toHaveText('Rent');
  await expect(app.id('payment-row')).toHaveText([/A\$10\.00Paid Jan 5/]);
  await app.tap('filter-currency');
  await expect(app.id('payment-row')).toHaveText([/E¥700/, /A\$10\.00/]);
});
