import { beforeEach, expect, inject, test } from 'vitest';
import { CATALOGUES } from '@/i18n/catalogues';
import { app, launch, settle } from './support/appProcess';
import { device } from './support/device';
import { addRent, tap, type } from './support/person';
import { byId, count, findAll, textOf, wordsIn } from './support/screen';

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
  expect(device.system.sharedTexts).toEqual([expect.stringMatching(/\$33\.34[^]*\$33\.33/)]);
  await tap('split-save', 'split-new', 'open-saved-splits');
  expect(textOf('saved-split')).toContain('$100.00');
});

test('a currency is found in the searchable sheet of Settings', async () => {
  await tap('tab-settings', 'open-currency');
  await type('option-search', 'yen');
  await tap('option-JPY');
  expect(textOf('open-currency')).toContain('JPY');
});

test('a sheet opens as high as its content, and grows with it', async () => {
  await tap('tab-settings', 'open-theme');
  const [scroller] = findAll(({ name }) => name === 'RCTScrollView', [byId('sheet')]);
  const heights = () =>
    findAll(({ tag }) => app().uiThread.animated.get(tag)?.height, [byId('sheet')]).map(
      ({ tag }) => app().uiThread.animated.get(tag)!.height,
    );
  for (const height of [240, 300]) {
    const layout = { x: 0, y: 0, width: device.window.width, height };
    app().fabric.send(scroller.children[0], 'topLayout', { layout });
    await settle(1000);
    expect(heights()).toEqual([height]);
  }
});

test("a field's error and a stepper's new title are live on Android, and announced on iOS", async () => {
  const heard = (text: string) =>
    inject('os') === 'ios'
      ? device.system.announced.includes(text)
      : findAll((view) => view.props.accessibilityLiveRegion === 'polite' && wordsIn([view]) === text)
          .length > 0;
  device.system.announced.length = 0;
  await tap('open-calendar');
  expect(device.system.announced).toEqual([]);
  await tap('next-month');
  expect(heard('February 2027')).toBe(true);

  await tap('back', 'add-bill', 'bill-save');
  expect(heard(CATALOGUES.en().problem.nameBlank)).toBe(true);
});

test("text grows with the system's size as far as its kind may, and icons do not", () => {
  expect(byId('on-time-percent').props).toMatchObject({
    allowFontScaling: true,
    maxFontSizeMultiplier: 1.6,
    fontSize: 22,
  });
  expect(byId('add-bill').children[0].props.allowFontScaling).toBe(false);
});
