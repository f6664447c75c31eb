import { beforeEach, describe, expect, test } from 'vitest';
import {
  app,
  launch,
  leave,
  perform,
  pressNotification,
  quit,
  restart,
  waitUntil,
  whileAway,
} from './support/appProcess';
import { device } from './support/device';
import { addRent, flip, storedPayments, tap, type } from './support/person';
import { byId, count, textOf, wordsIn } from './support/screen';

const recognise = () => perform(device.lock.recognise);
const cancel = () => perform(device.lock.cancel);
const isOn = () => device.settings.items.get('settings.appLock') === 'true';
const awayFor = (seconds: number) =>
  whileAway(() => device.phone.advanceTo(device.phone.now() + seconds * 1000));

beforeEach(async () => {
  await launch();
  await addRent();
  await tap('tab-settings');
});

test('it is not switched on by someone who is not recognised, or on a phone with no passcode', async () => {
  await flip('app-lock');
  await cancel();
  device.lock.removePasscode();
  await flip('app-lock');
  expect([textOf('toast'), isOn()]).toEqual(['Set a passcode on this phone first.', false]);
});

describe('once it is on', () => {
  beforeEach(async () => {
    await flip('app-lock');
    await recognise();
  });

  test('amounts are hidden in notifications, and switching it off asks too', async () => {
    expect([isOn(), device.settings.items.get('settings.hideAmounts')]).toEqual([true, 'true']);
    await flip('app-lock');
    await cancel();
    expect(isOn()).toBe(true);
    await flip('app-lock');
    await recognise();
    expect(isOn()).toBe(false);
  });

  test('a launch shows nothing until the owner is recognised', async () => {
    await restart();
    await cancel();
    expect(wordsIn()).toMatch(/^[^|]+ \| Unlock$/);
    await tap('unlock');
    await recognise();
    expect([wordsIn().includes('Rent'), count('lock-cover')]).toEqual([true, 0]);
  });

  test('it asks again only after a minute away, and keeps what was typed', async () => {
    await tap('tab-dashboard', 'add-bill');
    await type('bill-name', 'Water');
    await awayFor(50);
    expect([device.lock.isAsking(), count('bill-name')]).toEqual([false, 1]);
    await awayFor(60);
    expect([device.lock.isAsking(), count('bill-name')]).toEqual([true, 0]);
    await recognise();
    expect(byId('bill-name').props.text).toBe('Water');
  });

  test('the app is covered in the switcher', async () => {
    await perform(() =>
      device.os === 'ios'
        ? app().emit('appStateDidChange', { app_state: 'inactive' })
        : app().emit('appStateFocusChange', false),
    );
    expect([count('lock-cover'), count('app-lock'), count('unlock')]).toEqual([1, 0, 0]);
  });

  test('a prompt that takes the app out of the foreground does not bring up another', async () => {
    await restart();
    await leave();
    await cancel();
    await launch();
    expect([device.lock.isAsking(), count('unlock')]).toEqual([false, 1]);
  });

  test('a phone whose passcode has been removed opens', async () => {
    device.lock.removePasscode();
    await restart();
    expect(wordsIn()).toContain('Rent');
  });

  describe.each([
    ['closed', async () => quit()],
    ['in the background', leave],
  ])('Mark paid on a notification, with the app %s,', (_, goAway) => {
    beforeEach(async () => {
      await goAway();
      await waitUntil('2027-01-30 09:05');
      const [id] = device.phone.tray();
      await pressNotification(id, device.phone.buttonsOf(id)[0].identifier);
    });

    test('waits for the unlock', async () => {
      expect([device.lock.isAsking(), storedPayments()]).toEqual([true, []]);
      await recognise();
      expect(storedPayments()).toHaveLength(1);
    });

    test('is dropped if the app is left locked', async () => {
      await cancel();
      await awayFor(5);
      await recognise();
      expect(storedPayments()).toEqual([]);
    });
  });
});
