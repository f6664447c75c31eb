import { localTime } from '../../support/fakePhone/localTime';
import { app, perform, quit, settle, waitUntil } from './appProcess';
import { device } from './device';
import type { View } from './runtime/fabric';
import { byId, count, findAll } from './screen';
import type { PickerRequest } from './standIns/datePicker';

const PRESS_MS = 80;
export const EXACT_ALARMS = 'Remind me at the exact time';
const GESTURE = { undetermined: 0, failed: 1, began: 2, active: 4, end: 5 };

/** A finger comes down on a view, or lifts from it. React Native works out who answers. */
export function touch(view: View, phase: 'Start' | 'End' | 'Cancel') {
  const place = { pageX: 20, pageY: 20, locationX: 20, locationY: 20 };
  const finger = { identifier: 0, target: view.tag, timestamp: device.phone.now(), ...place };
  app().fabric.send(view, `topTouch${phase}`, {
    ...finger,
    touches: phase === 'Start' ? [finger] : [],
    changedTouches: [finger],
  });
}

/** The finger lifts at once, so work that starts under it gains nothing. */
export function tapAtOnce(view: View) {
  touch(view, 'Start');
  touch(view, 'End');
}

export async function press(view: View) {
  const [alert] = device.system.alerts;
  if (alert) throw new Error(`The alert "${alert.title}" covers the screen`);
  const drag = gestureOver(view) === undefined ? undefined : dragOver(view);
  touch(view, 'Start');
  drag?.begin();
  await settle(PRESS_MS);
  drag?.fail();
  await perform(() => touch(view, 'End'));
}

export async function tap(...testIDs: string[]) {
  for (const testID of testIDs) await press(byId(testID));
}

/** A row's id is on the frame around its buttons. */
export const buttonIn = (testID: string, words?: string) =>
  findAll(({ props }) => (props.role ?? props.accessibilityRole) === 'button', [byId(testID, words)])[0];

export const openRow = (testID: string, words?: string) => press(buttonIn(testID, words));

export function flip(testID: string) {
  const view = byId(testID);
  return perform(() => app().fabric.send(view, 'topChange', { value: !(view.props.value ?? view.props.on) }));
}

export function type(testID: string, text: string) {
  const view = byId(testID);
  const eventCount = view.props.mostRecentEventCount + 1;
  return perform(() => app().fabric.send(view, 'topChange', { text, eventCount }));
}

/** Opens a field's picker. */
export async function openPicker(
  testID: string,
): Promise<{ request: PickerRequest; close: (timestamp: number) => void }> {
  await tap(testID);
  if (device.os === 'android') return device.datePicker.dialog()!;
  // Other fields may have theirs open too. A field's picker is the first one after it.
  const field = byId(testID);
  const views = findAll((view) => view === field || view.name === 'RNDateTimePicker');
  const view = views[views.indexOf(field) + 1];
  return {
    request: { ...view.props, value: view.props.date },
    close: (timestamp) => app().fabric.send(view, 'topChange', { timestamp }),
  };
}

/** Chooses `YYYY-MM-DD` or `HH:mm`. */
export async function pick(testID: string, choice: string) {
  const { request, close } = await openPicker(testID);
  const { first = choice, last = choice } = device.datePicker.daysOf(request);
  if (choice < first || choice > last)
    throw new Error(`The picker offers ${first} to ${last}, not ${choice}`);
  await perform(() => close(device.datePicker.timestampFor(request, choice)));
}

/** The tag of the innermost view around this one that has a gesture. */
const gestureOver = (view: View) =>
  findAll(
    (outer) => app().uiThread.gestures.has(outer.tag) && findAll((inner) => inner === view, [outer]).length,
  ).at(-1)?.tag;

/** The gesture of the list that holds this view. Its events go to its worklets on the UI thread, as on a phone. */
export function dragOver(view: View) {
  const { uiThread } = app();
  const tag = gestureOver(view)!;
  const send = (event: string, state: number, more: object) =>
    uiThread.send(tag, `onGestureHandler${event}`, {
      handlerTag: uiThread.gestures.get(tag),
      state,
      ...more,
    });
  return {
    begin: () => send('StateChange', GESTURE.began, { oldState: GESTURE.undetermined, translationX: 0 }),
    move(translationX: number) {
      send('StateChange', GESTURE.active, { oldState: GESTURE.began, translationX: 0 });
      send('Event', GESTURE.active, { translationX });
    },
    /** The finger lifts without having dragged. */
    fail: () => send('StateChange', GESTURE.failed, { oldState: GESTURE.began, translationX: 0 }),
    end: (translationX: number) =>
      send('StateChange', GESTURE.end, { oldState: GESTURE.active, translationX }),
  };
}

/** Drags a row sideways. */
export async function swipe(testID: string, distance: number) {
  const button = buttonIn(testID);
  const drag = dragOver(button);
  touch(button, 'Start');
  drag.begin();
  await settle(PRESS_MS);
  touch(button, 'Cancel');
  drag.move(distance);
  await settle(PRESS_MS);
  await perform(() => drag.end(distance));
}

/** A dialog has a window of its own, which takes the key before the app hears of it. */
export function pressBack() {
  const { alerts } = device.system;
  const picker = device.datePicker.dialog();
  return perform(() => {
    if (picker) picker.dismiss();
    else if (alerts.length === 0) app().emit('hardwareBackPress');
    else if (alerts[0].dismiss) alerts.shift()!.dismiss!();
  });
}

export async function answerAlert(title: string, button: string) {
  const alert = device.system.alerts.shift();
  if (alert?.title !== title) throw new Error(`The alert is "${alert?.title}", not "${title}"`);
  await perform(alert.buttons[button]);
}

export async function fillBill(name: string, amount: string, dueDate: string) {
  await tap(count('add-bill') > 0 ? 'add-bill' : 'add-first-bill');
  await type('bill-name', name);
  await type('bill-amount', amount);
  await pick('bill-due-date', dueDate);
}

/** Android follows the first grant of permission with an offer, which this declines. */
export async function addBill(name: string, amount: string, dueDate: string) {
  await fillBill(name, amount, dueDate);
  await tap('bill-save');
  await declineExactAlarms();
}

export async function declineExactAlarms() {
  if (device.system.alerts[0]?.title === EXACT_ALARMS) await answerAlert(EXACT_ALARMS, 'No thanks');
}

/** Due in five days, so it has the reminders of three days and one day before. */
export const addRent = () => addBill('Rent', '1200.00', '2027-02-02');

/** What the system will show, as local time and title. */
export const pendingReminders = () =>
  device.phone
    .pending()
    .map(({ firesAt, title }) => `${localTime(firesAt!, device.phone.timeZone())} ${title}`);

export const storedPayments = () =>
  device.database.query('SELECT due_date, paid_date, amount_paid FROM payments ORDER BY due_date');

/** Ends on Home. */
export const chooseLanguage = (tag: string) =>
  tap('tab-settings', 'open-language', `language-${tag}`, 'back', 'tab-dashboard');

/** In Settings. */
export async function deleteAllData() {
  await tap('delete-all');
  await answerAlert('Delete all data?', 'Continue');
  await answerAlert('Are you sure?', 'Delete everything');
}

/** Taps a button that opens the share sheet, and closes the sheet. */
export async function share(testID: string) {
  await tap(testID);
  await perform(device.files.closeShareSheet);
}

/** In Settings. */
export async function importShared() {
  device.files.willPick(device.files.shared);
  await tap('import-csv', 'import-confirm');
}

/** Closes the app until Rent's first reminder has come, and returns its id. */
export async function firstReminder() {
  quit();
  await waitUntil('2027-01-30 09:05');
  return device.phone.tray()[0];
}
