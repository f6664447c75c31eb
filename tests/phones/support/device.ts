import { createFakePhone } from '../../support/fakePhone';
import type { Os, Travel } from '../../support/fakePhone/alarms';
import { instantOf } from '../../support/fakePhone/localTime';
import type { Bundle } from './runtime/bundle';
import type { Meter } from './runtime/eventLoop';
import { createDatePicker } from './standIns/datePicker';
import { createFiles } from './standIns/files';
import { createKeyValue } from './standIns/keyValue';
import { createLock } from './standIns/lock';
import { createPrinter } from './standIns/print';
import type { Sqlite } from './standIns/sqlite';
import { createSystem } from './standIns/system';
import { createTasks } from './standIns/tasks';

const HOME_ZONE = 'America/Chicago';

export interface DeviceOptions {
  os: Os;
  bundle: Bundle;
  /** The app's config, which a native build embeds. */
  config: object;
  database: Sqlite;
  meter?: Meter;
  travel?: Travel;
}

function createDevice(options: DeviceOptions) {
  const phone = createFakePhone({
    os: options.os,
    now: instantOf('2027-01-28 10:00', HOME_ZONE),
    timeZone: HOME_ZONE,
    travel: options.travel,
    permission: 'notAsked',
  });
  const files = createFiles(phone);
  return {
    ...options,
    phone,
    files,
    printer: createPrinter(phone, files),
    datePicker: createDatePicker(phone),
    settings: createKeyValue(),
    tasks: createTasks(),
    lock: createLock(),
    system: createSystem(),
    region: { languageTag: 'en-US', regionCode: 'US', currencyCode: 'USD' },
    /** Tall enough that a list draws every row. */
    window: { width: 390, height: 4000 },
    /** What was logged, thrown or left unhandled. A test fails unless it takes out those that it expects. */
    problems: [] as string[],
  };
}

/** All that outlives the app's process. Each test gets a new one: in Chicago, at 10:00 on 28 January 2027. */
export const device = {} as ReturnType<typeof createDevice>;

export const replaceDevice = (options: DeviceOptions) => void Object.assign(device, createDevice(options));

/** The errors that the app caught and kept. They fail a test too, unless it takes them out. */
export function takeKeptErrors() {
  const kept = device.settings.items.get('errors');
  device.settings.items.delete('errors');
  return kept?.split('\n\n') ?? [];
}
