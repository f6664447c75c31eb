import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { guardTap } from './tapGuard';

const at = (pageX, pageY) => ({ nativeEvent: { pageX, pageY } });

beforeEach(() => void vi.useFakeTimers());
afterEach(() => {
  vi.runAllTimers();
  vi.useRealTimers();
});

test.each([
  { second: 'on the same place, soon', wait: 449, event: at(110, 90), runs: 1 },
  { second: 'on the same place, later', wait: 450, event: at(100, 100), runs: 2 },
  { second: 'elsewhere', wait: 0, event: at(100, 128), runs: 2 },
])('a tap on another control $second makes $runs actions', ({ wait, event, runs }) => {
  const action = vi.fn();
  guardTap({}, at(100, 100), action);
  vi.advanceTimersByTime(wait);
  guardTap({}, event, action);
  expect(action).toHaveBeenCalledTimes(runs);
});

test('a keyboard holds only the control that it pressed', () => {
  const [control, action] = [{}, vi.fn()];
  for (const pressed of [control, control, {}]) guardTap(pressed, undefined, action);
  expect(action).toHaveBeenCalledTimes(2);
});

test.each(['resolve', 'reject'])('a control is held until its action has come to %s', async (outcome) => {
  const control = {};
  let finish;
  const action = vi.fn(() => new Promise((resolve, reject) => (finish = { resolve, reject }[outcome])));
  const running = guardTap(control, at(100, 100), action);
  vi.advanceTimersByTime(5000);
  guardTap(control, at(300, 100), action);
  expect(action).toHaveBeenCalledOnce();

  finish();
  await Promise.allSettled([running]);
  guardTap(control, at(300, 100), action);
  expect(action).toHaveBeenCalledTimes(2);
});
