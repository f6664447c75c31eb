import { Platform } from 'react-native';
import type { SqlJsStatic } from 'sql.js';
import { createFakePhone } from '../../support/fakePhone';
import { instantOf } from '../../support/fakePhone/localTime';
import { createFiles } from './standIns/files';
import { createKeyValue } from './standIns/keyValue';
import { createSqlite } from './standIns/sqlite';
import { createSystem } from './standIns/system';

const HOME_ZONE = 'America/Chicago';

const createDevice = (engine: SqlJsStatic) => ({
  phone: createFakePhone({
    os: Platform.OS === 'ios' ? 'ios' : 'android',
    now: instantOf('2027-01-28 10:00', HOME_ZONE),
    timeZone: HOME_ZONE,
    permission: 'notAsked',
  }),
  database: createSqlite(engine),
  files: createFiles(),
  settings: createKeyValue(),
  system: createSystem(),
});

/** All that outlives the app's process. Each test gets a new one: in Chicago, at 10:00 on 28 January 2027. */
export const device = {} as ReturnType<typeof createDevice>;

export const replaceDevice = (engine: SqlJsStatic) => void Object.assign(device, createDevice(engine));
