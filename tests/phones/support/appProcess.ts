import { instantOf } from '../../support/fakePhone/localTime';
import { device } from './device';
import type { TaskKind } from './standIns/tasks';
import { startProcess } from './startProcess';

/** Outlasts every animation, and the guard against double taps. */
const SETTLE_MS = 600;
const TASK_LIMIT_MS = 15_000;

let running: ReturnType<typeof startProcess> | undefined;

export function app() {
  if (!running) throw new Error('The app is not running');
  return running;
}

export const settle = (milliseconds = SETTLE_MS) => app().loop.runFor(milliseconds);

/** Does something to the app, and waits for all that follows from it. */
export async function perform(action: () => unknown) {
  action();
  await settle();
}

/** The tap on the app's icon, with no time for it to answer yet. */
export function open() {
  running ??= startProcess();
  device.phone.setForeground(true);
  running.showWindow();
}

export const launch = () => perform(open);

/** The system starts the process, with no window, if it has ended. */
function startTask(kind: TaskKind, data: object) {
  running ??= startProcess();
  device.tasks.start(kind, data);
}

/** The system may stop the process as soon as its tasks say that they are done, so nothing later counts. */
const finishTasks = () => app().loop.runFor(TASK_LIMIT_MS, () => !device.tasks.isBusy());

export async function runInBackground() {
  startTask('backgroundFetch', {});
  await finishTasks();
}

/** Presses a notification or one of its buttons, and returns a way to report that again, as Android's Recents does. */
export async function pressNotification(id: string, button?: string) {
  const { phone } = device;
  phone.onButtonTask((data) => startTask('notificationButton', data));
  const reportAgain = phone.press(id, button);
  await (phone.isInForeground() ? launch() : finishTasks());
  return reportAgain;
}

export function quit() {
  running = undefined;
  device.phone.quit();
  device.database.close();
}

export async function restart() {
  quit();
  await launch();
}

/** Moves to a local `YYYY-MM-DD HH:mm` while the app is closed or suspended, so its timers do not run. */
export const waitUntil = (moment: string) =>
  device.phone.advanceTo(instantOf(moment, device.phone.timeZone()));

export function leave() {
  device.phone.setForeground(false);
  return perform(() => app().setAppState('background'));
}

/** Leaves the app for as long as `meanwhile` takes. */
export async function whileAway(meanwhile: () => unknown) {
  await leave();
  await meanwhile();
  await launch();
}
