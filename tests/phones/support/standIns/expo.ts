import { randomUUID } from 'node:crypto';
import type { FakePhone } from '../../../support/fakePhone';
import { EventEmitter, type Bridge } from '../runtime/bridge';

export interface Region {
  languageTag: string;
  regionCode: string;
  currencyCode: string;
}

const done = async () => undefined;

/** The `expo` global, with the modules that tests have no reason to look into. */
export function expoGlobal(
  { expoModule }: Bridge,
  phone: FakePhone,
  region: Region,
  config: object,
  others: object,
) {
  return {
    EventEmitter,
    NativeModule: EventEmitter,
    SharedObject: EventEmitter,
    SharedRef: EventEmitter,
    uuidv4: randomUUID,
    getViewConfig: () => ({ validAttributes: {}, directEventTypes: {} }),
    modules: {
      ExponentConstants: expoModule({ manifest: JSON.stringify(config), executionEnvironment: 'bare' }),
      ExpoApplication: expoModule(),
      ExpoAsset: expoModule({ downloadAsync: async (uri: string) => `file:///assets/${uri}` }),
      ExpoCrypto: expoModule({ randomUUID: () => randomUUID() }),
      ExpoCryptoAES: expoModule({ EncryptionKey: EventEmitter, SealedData: EventEmitter }),
      ExpoFontLoader: expoModule({ getLoadedFonts: () => [], loadAsync: done }),
      ExpoHaptics: expoModule({ notificationAsync: done }),
      ExpoLocalization: expoModule({
        getLocales: () => [region],
        getCalendars: () => [{ timeZone: phone.timeZone(), uses24hourClock: false, firstWeekday: 1 }],
      }),
      ExpoSplashScreen: expoModule({ preventAutoHideAsync: done, hide: () => undefined }),
      ExpoSystemUI: expoModule({ setBackgroundColorAsync: done }),
      ...others,
    },
  };
}
