import { beforeEach, describe, expect, inject, test } from 'vitest';
import { app, launch, perform, pressNotification, settle, waitUntil, whileAway } from './support/appProcess';
import { device } from './support/device';
import { addRent, answerAlert, deleteAllData, openRow, tap, tapAtOnce, touch, type } from './support/person';
import { byId, count, findAll, textOf } from './support/screen';

const TAB_BAR = 65;

const SYSTEM_BAR = 34;

/** What the screen in sight leaves free beneath it. */
const roomBelow = () =>
  findAll(({ props }) => props.flex === 1 && props.marginBottom !== undefined)[0].props.marginBottom;

beforeEach(async () => {
  await launch();
  await addRent();
});

test('the editor takes the room of the tabs but not of the system’s bar, and gives it back', async () => {
  const atHome = roomBelow();
  expect(atHome).toBeGreaterThanOrEqual(TAB_BAR);
  await tap('add-bill');
  expect([count('tab-history'), roomBelow()]).toEqual([0, SYSTEM_BAR]);
  await tap('cancel');
  expect([count('tab-history'), roomBelow()]).toEqual([1, atHome]);
});

test('History never says that there are no payments while it reads them', async () => {
  await tap('pay-urgent');
  tapAtOnce(byId('tab-history'));
  await app().loop.runFor(1000, () => count('history-list') > 0);
  expect(textOf('history-on-time')).toContain('100%');
});

test.each([
  ['tab-settings', 'Settings'],
  ['tab-charts', 'Charts'],
  ['tab-dashboard', 'Home'],
])('%s, tapped while History is being read, is the tab that stays', async (testID, title) => {
  await perform(() => ['tab-history', testID].forEach((id) => tapAtOnce(byId(id))));
  const chosen = findAll(
    ({ props }) => props.testID?.startsWith('tab-') && props.accessibilityState.selected,
  );
  expect(chosen.map(({ props }) => props.accessibilityLabel)).toEqual([title]);
});

test('deleting a bill closes its editor and its details, and nothing under them', async () => {
  await tap('open-all-bills');
  await openRow('bill-row');
  await tap('edit-bill', 'bill-delete');
  await answerAlert(device.system.alerts[0].title, 'Delete');
  expect([count('bill-name'), count('bill-title'), count('add-bill'), count('back')]).toEqual([0, 0, 0, 1]);
});

test('a reminder that is tapped over unsaved changes asks before the editor makes way', async () => {
  await tap('add-bill');
  await type('bill-name', 'Gym');
  await whileAway(() => waitUntil('2027-01-30 09:05'));
  await pressNotification(device.phone.tray()[0]);
  expect([count('bill-name'), count('bill-title')]).toEqual([1, 0]);
  await answerAlert('Discard changes?', 'Discard');
  expect([count('bill-name'), textOf('bill-title')]).toEqual([0, 'Rent']);
  await tap('back');
  expect(count('add-bill')).toBe(1);
});

test('a tab keeps its open screen until it is tapped again, or all data is deleted', async () => {
  await openRow('row-upcoming');
  await tap('tab-history', 'tab-dashboard');
  expect(count('bill-title')).toBe(1);
  await tap('tab-dashboard');
  expect(count('bill-title')).toBe(0);

  await tap('open-all-bills', 'tab-settings');
  await deleteAllData();
  expect(count('open-language')).toBe(1);
  await tap('tab-dashboard');
  expect(count('add-first-bill')).toBe(1);
});

test('a button ripples under the finger on Android and dims on iOS, and says what it is', async () => {
  expect(byId('tab-dashboard').props).toMatchObject({
    accessible: true,
    role: inject('os') === 'ios' ? 'button' : 'tab',
    accessibilityLabel: 'Home',
    accessibilityState: { selected: true },
  });
  touch(byId('add-bill'), 'Start');
  await settle(50);
  expect(byId('add-bill').props).toMatchObject(
    inject('os') === 'android'
      ? { nativeForegroundAndroid: { type: 'RippleAndroid' }, overflow: 'hidden' }
      : { opacity: 0.6 },
  );
  await perform(() => touch(byId('add-bill'), 'Cancel'));
  expect([byId('add-bill').props.opacity ?? 1, count('bill-name')]).toEqual([1, 0]);
});

test('the tabs are in a bar of the kind that the screen reader knows', () => {
  const [bar] = findAll(({ children }) => children.includes(byId('tab-dashboard')));
  expect(bar.props).toMatchObject({
    accessibilityRole: inject('os') === 'ios' ? 'tabbar' : 'tablist',
    collapsable: false,
  });
});

test.runIf(inject('os') === 'ios')('a screen with rows to swipe goes back only from its edge', async () => {
  const swipesFromAnywhere = () =>
    findAll(({ name }) => name === 'RNSScreen').at(-1)!.props.fullScreenSwipeEnabled;
  await tap('open-all-bills');
  expect(swipesFromAnywhere()).toBe('undefined');
  await tap('back', 'open-calendar');
  expect(swipesFromAnywhere()).toBe('false');
  await tap('tab-splitter', 'open-saved-splits');
  expect(swipesFromAnywhere()).toBe('false');
});

describe.runIf(inject('os') === 'android')('on Android', () => {
  test('a screen ends where the keyboard begins', async () => {
    await tap('tab-splitter');
    const aboveTabs = roomBelow();
    const endCoordinates = { screenY: device.window.height - 300, screenX: 0, width: 390, height: 276 };
    await perform(() => app().emit('keyboardDidShow', { endCoordinates }));
    expect(roomBelow()).toBe(300);
    await perform(() => app().emit('keyboardDidHide', { endCoordinates }));
    expect(roomBelow()).toBe(aboveTabs);
  });
});
