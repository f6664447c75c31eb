import { createStore } from 'zustand';
import { currencyOfRegion, isCurrency } from '@/domain/money/currency';
import { LANGUAGES, systemLanguage } from '@/i18n/languages';
import { createLocale, type Locale } from '@/i18n/locale';
import { readDeviceLocale } from '@/platform/deviceLocale';
import { loadSettings, settingsStore } from './settings';

/** Null until the settings are read, so that the first frame is already in the chosen language. */
export const localeStore = createStore<Locale | null>(() => null);

export function currentLocale(): Locale {
  const locale = localeStore.getState();
  if (!locale) throw new Error('The language is not known before the settings are read');
  return locale;
}

let appliedInputs = '';

function refreshLocale(): void {
  const [choice, device] = [settingsStore.getState().language, readDeviceLocale()];
  const inputs = JSON.stringify([choice, device]);
  if (inputs === appliedInputs) return;
  appliedInputs = inputs;
  localeStore.setState(createLocale(choice, device), true);
}

/** For when the phone's language or region may have changed. */
export function followDeviceLocale(): void {
  if (localeStore.getState()) refreshLocale();
}

/** Reads the settings, and keeps the locale in step with them from then on. */
export async function loadLocale(): Promise<void> {
  const { currency, region, languageTags } = readDeviceLocale();
  const fromRegion = currencyOfRegion(region ?? LANGUAGES[systemLanguage(languageTags)].homeRegion);
  await loadSettings(currency && isCurrency(currency) ? currency : fromRegion);
  refreshLocale();
  settingsStore.subscribe(refreshLocale);
}
