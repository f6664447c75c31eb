import { jest } from '@jest/globals';
import { act, cleanup, render } from '@testing-library/react-native';
import { createElement, type ComponentType } from 'react';
import { instantOf } from '../../support/fakePhone/localTime';
import { device } from './device';

const STEP_MS = 50;
const STEPS = 12;

/** Lets 0.6 s pass, which outlasts every animation and the guard against double taps. */
export async function settle() {
  for (let step = 0; step < STEPS; step += 1) {
    await act(async () => {
      await jest.advanceTimersByTimeAsync(STEP_MS);
      await device.phone.advanceTo(Date.now());
    });
  }
}

/** Does something to the app, and waits for all that follows from it. */
export async function perform(action: () => unknown) {
  await act(async () => void action());
  await settle();
}

/** A cold start: the app's entry file and all its modules are evaluated afresh. */
export async function launch() {
  let Root: ComponentType | undefined;
  jest.doMock('expo', () => ({ registerRootComponent: (root: ComponentType) => (Root = root) }));
  jest.isolateModules(() => jest.requireActual('../../../index'));
  jest.dontMock('expo');
  device.phone.setForeground(true);
  render(createElement(Root!));
  await settle();
}

export async function quit() {
  await act(async () => cleanup());
  jest.clearAllTimers();
  device.phone.quit();
  device.database.close();
}

export async function restart() {
  await quit();
  await launch();
}

/** Moves to a local `YYYY-MM-DD HH:mm` while the app is closed or suspended, so its timers do not run. */
export async function waitUntil(moment: string) {
  await device.phone.advanceTo(instantOf(moment, device.phone.timeZone()));
  jest.setSystemTime(device.phone.now());
}

/** Leaves the app for as long as `meanwhile` takes. */
export async function whileAway(meanwhile: () => unknown) {
  device.phone.setForeground(false);
  await perform(() => device.system.setAppState('background'));
  await act(async () => void (await meanwhile()));
  device.phone.setForeground(true);
  await perform(() => device.system.setAppState('active'));
}
