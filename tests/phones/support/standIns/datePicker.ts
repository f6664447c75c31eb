import type { FakePhone } from '../../../support/fakePhone';
import { instantOf, localTime } from '../../../support/fakePhone/localTime';
import type { Bridge } from '../runtime/bridge';

export interface PickerRequest {
  value: number;
  minimumDate?: number;
  maximumDate?: number;
  timeZoneName?: string;
}

/** The system's date and time pickers. iOS draws its own as a view; Android opens a dialog. */
export function createDatePicker(phone: FakePhone) {
  let dialog: { request: PickerRequest; close: (timestamp: number) => void; dismiss: () => void } | undefined;
  const zoneOf = ({ timeZoneName }: PickerRequest) => timeZoneName || phone.timeZone();

  const dialogModule = ({ expose }: Bridge, action: string) =>
    expose({
      open: (request: PickerRequest) =>
        new Promise((resolve) => {
          const answer = (result: object) => {
            dialog = undefined;
            resolve(result);
          };
          dialog = {
            request,
            close: (timestamp) => answer({ action, timestamp }),
            dismiss: () => answer({ action: 'dismissedAction' }),
          };
        }),
    });

  function limitOf(request: PickerRequest, instant: number | undefined, edge: string) {
    if (!instant) return undefined;
    const day = localTime(instant, zoneOf(request)).slice(0, 10);
    // Android takes the edge of that day in the zone that was named, and its calendar reads that in the phone's.
    if (phone.os === 'ios') return day;
    return localTime(instantOf(`${day} ${edge}`, zoneOf(request)), phone.timeZone()).slice(0, 10);
  }

  return {
    modules: (bridge: Bridge) => ({
      RNCDatePicker: dialogModule(bridge, 'dateSetAction'),
      RNCTimePicker: dialogModule(bridge, 'timeSetAction'),
      RNCMaterialDatePicker: {},
      RNCMaterialTimePicker: {},
    }),
    /** Android's, while it is open. */
    dialog: () => dialog,
    /** The day that a picker opens on, and the first and last that it offers. */
    daysOf: (request: PickerRequest) => ({
      first: limitOf(request, request.minimumDate, '00:00'),
      chosen: localTime(request.value, zoneOf(request)).slice(0, 10),
      last: limitOf(request, request.maximumDate, '23:59'),
    }),
    /** A picker changes only the day (`YYYY-MM-DD`) or the time (`HH:mm`) of its value. */
    timestampFor(request: PickerRequest, choice: string) {
      const [day, time] = localTime(request.value, zoneOf(request)).split(' ');
      return instantOf(choice.includes(':') ? `${day} ${choice}` : `${choice} ${time}`, zoneOf(request));
    },
  };
}
