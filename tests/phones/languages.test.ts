import { expect, test } from 'vitest';
import arabic from '@/i18n/locales/ar.json';
import { launch, restart } from './support/appProcess';
import { device } from './support/device';
import { addRent, chooseLanguage, tap } from './support/person';
import { findAll, textOf } from './support/screen';

/** How each language writes 2 February. */
const DUE_DATE = {
  es: '2 feb',
  fr: '2 févr.',
  de: '2. Feb.',
  'pt-BR': '2 de fev.',
  ru: '2 февр.',
  ar: 'فبراير',
  hi: '2 फ़र',
  'zh-Hans': '2月2日',
  ja: '2月2日',
};

const direction = () => findAll(({ props }) => props.direction)[0].props.direction;

test('on a US phone, dates follow the chosen language, on the screen and in reminders', async () => {
  await launch();
  await addRent();
  for (const [language, date] of Object.entries(DUE_DATE)) {
    await chooseLanguage(language);
    expect.soft(textOf('row-upcoming'), language).toContain(date);
    expect.soft(device.phone.pending()[0].body, language).toContain(date);
  }
});

test('Arabic turns the app round at once, and rewords the reminders and their buttons', async () => {
  await launch();
  await addRent();
  expect(direction()).toBe('ltr');
  await chooseLanguage('ar');
  expect(direction()).toBe('rtl');
  expect(textOf('tab-settings')).toBe(arabic.tab.settings);
  const titles = device.phone.pending().map(({ title }) => title);
  expect(titles).toEqual([expect.stringContaining('أيام'), expect.stringContaining('غدًا')]);
  expect(device.phone.categories.get('dueDate')![0].buttonTitle).toBe(arabic.payment.markPaid);
  await restart();
  expect(direction()).toBe('rtl');
});

test("a Saudi phone shows Gregorian dates, and asks the iPhone's picker for them", async () => {
  device.region = { languageTag: 'ar-SA', regionCode: 'SA', currencyCode: 'SAR' };
  device.phone.setPermission('granted');
  await launch();
  await addRent();
  expect(textOf('row-upcoming')).toContain(DUE_DATE.ar);
  expect(device.phone.pending()[0].body).toContain(DUE_DATE.ar);

  await tap('add-bill', 'bill-due-date');
  expect(textOf('bill-due-date')).toContain('يناير');
  if (device.os === 'ios') expect(findAll(({ props }) => props.locale)[0].props.locale).toMatch(/^ar-(?!SA)/);
});
