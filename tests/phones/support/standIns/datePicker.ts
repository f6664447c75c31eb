import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { instantOf, localTime } from '../../../support/fakePhone/localTime';

interface Request {
  value: number;
  timeZoneName?: string;
}

let dialog: (Request & { resolve: (result: object) => void }) | undefined;

/** Only the native half is replaced, so the library's own checks and conversions run. */
export const androidDialog = (action: string) => ({
  __esModule: true,
  default: {
    open: (request: Request) =>
      new Promise(
        (resolve) => (dialog = { ...request, resolve: (result) => resolve({ action, ...result }) }),
      ),
  },
});

/** A picker changes only the day or the time of its value, in the zone that it was given, else in the phone's. */
function timestampFor(choice: string, { value, timeZoneName }: Request, phoneZone: string) {
  const zone = timeZoneName ?? phoneZone;
  const [day, time] = localTime(value, zone).split(' ');
  return instantOf(choice.includes(':') ? `${day} ${choice}` : `${choice} ${time}`, zone);
}

/** Chooses `YYYY-MM-DD` or `HH:mm` in the picker that is open. */
export function chooseInPicker(choice: string, phoneZone: string) {
  if (Platform.OS === 'android') {
    dialog!.resolve({ timestamp: timestampFor(choice, dialog!, phoneZone) });
    dialog = undefined;
    return;
  }
  const picker = screen.root.find(({ type }) => String(type) === 'RNDateTimePicker');
  const { date: value, timeZoneName } = picker.props;
  fireEvent(picker, 'change', {
    nativeEvent: { timestamp: timestampFor(choice, { value, timeZoneName }, phoneZone) },
  });
}
