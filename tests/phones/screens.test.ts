import { beforeEach, expect, jest, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import arabic from '@/i18n/locales/ar.json';
import { launch, perform, restart } from './support/appProcess';
import { device } from './support/device';
import { addRent, answerAlert, count, openRow, tap, textOf, type } from './support/person';
import { warnings } from './support/warnings';

const rootDirection = () =>
  screen.root
    .findAll(({ type, props }) => typeof type === 'string' && StyleSheet.flatten(props.style)?.direction)
    .map(({ props }) => StyleSheet.flatten(props.style).direction)[0];

beforeEach(async () => {
  await launch();
  await addRent();
});

test('the reminders, all bills, history, the on-time record and the charts show the bill', async () => {
  await tap('open-reminders');
  expect(count('reminder-row')).toBe(2);
  await tap('back', 'pay-urgent', 'open-all-bills');
  expect(textOf('bill-row')).toContain('Rent');

  await tap('tab-history');
  expect(textOf('payment-row')).toMatch(/Rent.*\$1,200\.00/);
  expect(textOf('history-on-time')).toContain('100%');
  await tap('filter-status', 'option-late');
  expect(count('payment-row')).toBe(0);
  await tap('clear-filters', 'open-on-time');
  expect(textOf('on-time-detail')).toContain('100%');

  await tap('tab-charts');
  expect(count('spending-chart')).toBe(1);
  expect(textOf('category-bar')).toContain('$1,200.00');
});

test("a split is calculated, goes to the system's share sheet, and is saved", async () => {
  await tap('tab-splitter');
  await type('split-total', '100');
  await tap('split-add-person', 'split-calculate');
  expect(count('split-person-total')).toBe(3);
  await tap('split-share');
  expect(device.system.share.mock.calls).toEqual([
    [{ message: expect.stringMatching(/\$33\.34[^]*\$33\.33/) }],
  ]);
  await tap('split-save', 'split-new', 'open-saved-splits');
  expect(textOf('saved-split')).toContain('$100.00');
});

test('a currency is found in the searchable sheet of Settings', async () => {
  await tap('tab-settings', 'open-currency');
  await type('option-search', 'yen');
  await tap('option-JPY');
  expect(textOf('open-currency')).toContain('JPY');
});

test('the back button asks before it closes a sheet with something typed', async () => {
  await openRow('row-upcoming');
  await tap('mark-paid');
  await type('paid-amount', '5');
  await perform(device.system.pressBack);
  expect(count('sheet')).toBe(1);
  await answerAlert('Discard changes?', 'Discard');
  expect([count('sheet'), count('bill-title')]).toEqual([0, 1]);
});

test('Arabic turns the app round at once, and rewords the reminders and their buttons', async () => {
  expect(rootDirection()).toBe('ltr');
  await tap('tab-settings', 'open-language', 'language-ar');
  expect(rootDirection()).toBe('rtl');
  expect(textOf('tab-settings')).toBe(arabic.tab.settings);
  const titles = device.phone.pending().map(({ title }) => title);
  expect(titles).toEqual([expect.stringContaining('أيام'), expect.stringContaining('يوم')]);
  expect([...device.phone.categories.values()][0][0].buttonTitle).toBe(arabic.payment.markPaid);
  await restart();
  expect(rootDirection()).toBe('rtl');
});

test('an error in one screen stays there, with a way back', async () => {
  jest.doMock('@/features/bills/BillFacts', () => ({
    BillFacts() {
      throw new Error('Broken on purpose');
    },
  }));
  await restart();
  jest.dontMock('@/features/bills/BillFacts');
  await openRow('row-upcoming');
  expect(screen.getByText('This screen ran into a problem')).toBeTruthy();
  expect(warnings.splice(0)).toEqual([expect.stringContaining('Broken on purpose')]);
  await tap('back');
  expect(textOf('row-upcoming')).toContain('Rent');
});
