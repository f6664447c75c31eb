import { getCalendars, getLocales } from 'expo-localization';
import { Platform } from 'react-native';

export interface DeviceLocale {
  /** The phone's languages, the preferred one first. */
  languageTags: string[];
  region: string | null;
  currency: string | null;
  /** Null where the system does not say, as in a browser. */
  uses24HourClock: boolean | null;
}

export function readDeviceLocale(): DeviceLocale {
  const locales = getLocales();
  // A language chosen for this app alone comes first in Android's list, and has no region. But a browser's later
  // languages say nothing of where it is: "ja, en-US" is not in the US.
  const regional = locales.find(
    ({ regionCode, languageCode }) =>
      regionCode && (Platform.OS !== 'web' || languageCode === locales[0].languageCode),
  );
  return {
    languageTags: locales.map(({ languageTag }) => languageTag),
    region: regional?.regionCode ?? null,
    currency: regional?.currencyCode ?? null,
    uses24HourClock: getCalendars()[0].uses24hourClock,
  };
}

/** Changes identity when the system reports a new language or region while the app is open. */
export { useLocales as useDeviceLocales } from 'expo-localization';
