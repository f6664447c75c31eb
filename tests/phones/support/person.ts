import { expect } from '@jest/globals';
import { fireEvent, screen, userEvent, within } from '@testing-library/react-native';
import { GestureDetector, State } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';
import { localTime } from '../../support/fakePhone/localTime';
import { perform, settle } from './appProcess';
import { device } from './device';
import { chooseInPicker } from './standIns/datePicker';

type Element = ReturnType<typeof screen.getByTestId>;

export const count = (testID: string) => screen.queryAllByTestId(testID).length;

/** The words inside the first element with this id, without icons. */
export const textOf = (testID: string) =>
  within(screen.getAllByTestId(testID)[0])
    .getAllByText(/./)
    .map(({ children }) => children.filter((child: unknown) => typeof child === 'string').join(''))
    .join(' | ');

export async function press(element: Element) {
  await userEvent.press(element);
  await settle();
}

export async function tap(...testIDs: string[]) {
  for (const testID of testIDs) await press(screen.getAllByTestId(testID)[0]);
}

/** Opens a list's row, whose id is on the frame around its buttons. */
export const openRow = (testID: string) =>
  press(within(screen.getAllByTestId(testID)[0]).getAllByRole('button')[0]);

export const flip = (testID: string) =>
  perform(() =>
    fireEvent(screen.getByTestId(testID), 'valueChange', !screen.getByTestId(testID).props.value),
  );

export const type = (testID: string, text: string) =>
  perform(() => fireEvent.changeText(screen.getByTestId(testID), text));

export async function pick(testID: string, choice: string) {
  await tap(testID);
  await perform(() => chooseInPicker(choice, device.phone.timeZone()));
}

export function swipe(testID: string, distance: number) {
  const { gesture } = screen.getAllByTestId(testID)[0].findByType(GestureDetector).props;
  return perform(() =>
    fireGestureHandler(gesture, [
      { state: State.BEGAN, translationX: 0 },
      { state: State.ACTIVE, translationX: distance / 2 },
      { state: State.END, translationX: distance },
    ]),
  );
}

export async function answerAlert(title: string, button: string) {
  const alert = device.system.alerts.shift();
  expect(alert?.title).toBe(title);
  await perform(() => alert!.buttons.find(({ text }) => text === button)!.onPress!());
}

export async function fillBill(name: string, amount: string, dueDate: string) {
  await tap(count('add-bill') > 0 ? 'add-bill' : 'add-first-bill');
  await type('bill-name', name);
  await type('bill-amount', amount);
  await pick('bill-due-date', dueDate);
}

/** Due in five days, so it has the reminders of three days and one day before. */
export async function addRent() {
  await fillBill('Rent', '1200.00', '2027-02-02');
  await tap('bill-save');
}

/** What the system will show, as local time and title. */
export const pendingReminders = () =>
  device.phone
    .pending()
    .map(({ firesAt, title }) => `${localTime(firesAt!, device.phone.timeZone())} ${title}`);

export const storedPayments = () =>
  device.database.query('SELECT due_date, paid_date, amount_paid FROM payments ORDER BY due_date');
