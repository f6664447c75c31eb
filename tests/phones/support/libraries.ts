import { jest } from '@jest/globals';
import { randomUUID } from 'node:crypto';
import { Platform } from 'react-native';
import { device } from './device';
import { androidDialog } from './standIns/datePicker';

const LOCALES = [{ languageTag: 'en-US', regionCode: 'US', currencyCode: 'USD' }];

/** Asked for again at each launch. */
const STAND_INS: Record<string, () => unknown> = {
  'expo-notifications': () => device.phone.module,
  'expo-sqlite': () => device.database.module,
  'expo-file-system': () => device.files.fileSystem,
  'expo-sharing': () => device.files.sharing,
  'expo-document-picker': () => device.files.documentPicker,
  '@react-native-async-storage/async-storage': () => device.settings.module,
  'expo-crypto': () => ({ randomUUID }),
  'expo-constants': () => ({
    expoConfig: jest.requireActual<{ default: object }>('../../../app.config').default,
  }),
  'expo-localization': () => ({
    getLocales: () => LOCALES,
    useLocales: () => LOCALES,
    getCalendars: () => [{ timeZone: device.phone.timeZone(), uses24hourClock: false }],
  }),
};

/** Real, and loaded once for all launches: they are slow to load, and there must be only one React. */
const KEPT_LOADED = [
  'react',
  'react-native',
  'react-native/Libraries/Utilities/Platform',
  'react-native-safe-area-context',
  'react-native-worklets',
  'react-native-reanimated',
  'react-native-gesture-handler',
  'react-native-svg',
  'react-native-toast-message',
  '@expo/vector-icons/createIconSet',
  '@gorhom/bottom-sheet',
  '@shopify/flash-list',
  '@react-native-community/datetimepicker',
  '@react-navigation/native',
  '@react-navigation/native-stack',
  '@react-navigation/bottom-tabs',
  '@tanstack/react-query',
  'expo-clipboard',
  'expo-haptics',
  'expo-intent-launcher',
  'expo-splash-screen',
  'expo-status-bar',
  'expo-system-ui',
  'react-hook-form',
  'zod/mini',
];

function replaceNativeHalves() {
  const picker = '@react-native-community/datetimepicker/src/specs';
  jest.doMock(`${picker}/NativeModuleDatePicker`, () => androidDialog('dateSetAction'));
  jest.doMock(`${picker}/NativeModuleTimePicker`, () => androidDialog('timeSetAction'));
  for (const unused of ['Date', 'Time'])
    jest.doMock(`${picker}/NativeModuleMaterial${unused}Picker`, () => ({}));

  jest.doMock('expo-intent-launcher/build/ExpoIntentLauncher', () => ({
    startActivity: (...request: unknown[]) => device.system.startActivity(...request),
  }));
  jest.doMock('@gorhom/bottom-sheet/src/utilities/findNodeHandle', () => ({ findNodeHandle: () => 1 }));

  const safeArea = jest.requireActual<{ default: object }>('react-native-safe-area-context/jest/mock');
  jest.doMock('react-native-safe-area-context', () => safeArea.default);

  // Nothing is laid out here. The list is told that it is tall enough for every row.
  const measuring = '@shopify/flash-list/dist/recyclerview/utils/measureLayout';
  const box = (height: number) => () => ({ x: 0, y: 0, width: 400, height });
  jest.doMock(measuring, () => ({
    ...jest.requireActual<object>(measuring),
    measureParentSize: box(4000),
    measureFirstChildLayout: box(4000),
    measureItemLayout: box(70),
  }));

  if (Platform.OS === 'android') jest.spyOn(Platform, 'Version', 'get').mockReturnValue(35);
}

export function prepareLibraries() {
  replaceNativeHalves();
  for (const name of KEPT_LOADED) {
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- an import would run before the mocks
    const library = require(name);
    jest.doMock(name, () => library);
  }
  for (const [name, standIn] of Object.entries(STAND_INS)) jest.doMock(name, standIn);
}
