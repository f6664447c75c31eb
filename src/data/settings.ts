import { useSyncExternalStore } from 'react';
import { DEFAULT_SETTINGS, readSetting, SETTING_NAMES, type Settings } from '@/domain/settings';
import { keyValueStorage } from '@/platform/keyValue';
import { createStore } from '@/platform/store';

export const settingsStore = createStore(DEFAULT_SETTINGS);

const keyOf = (name: keyof Settings): string => `settings.${name}`;

/** The screen changes only once the setting is stored. */
export async function saveSetting<Name extends keyof Settings>(
  name: Name,
  value: Settings[Name],
): Promise<void> {
  await keyValueStorage.setItem(keyOf(name), JSON.stringify(value));
  settingsStore.set({ ...settingsStore.get(), [name]: value });
}

/** Never rejects: with unreadable settings the app runs on its defaults, and overwrites nothing. */
export async function loadSettings(regionalCurrency: string): Promise<void> {
  const stored = new Map(await keyValueStorage.multiGet(SETTING_NAMES.map(keyOf)).catch(() => []));
  const found = SETTING_NAMES.map((name) => readSetting(name, stored.get(keyOf(name))));
  settingsStore.set(Object.assign({ ...DEFAULT_SETTINGS, currency: regionalCurrency }, ...found));
  // Stored at the first launch, so that a later change of the phone's language cannot move it.
  if (stored.get(keyOf('currency')) === null)
    await saveSetting('currency', regionalCurrency).catch(() => undefined);
}

export const useSetting = <Name extends keyof Settings>(name: Name): Settings[Name] =>
  useSyncExternalStore(settingsStore.subscribe, () => settingsStore.get()[name]);
