import { readSetting, SETTING_NAMES, type Settings } from '@/domain/settings/settings';
import { keyValueStorage } from '@/platform/keyValue';

const keyOf = (name: string): string => `settings.${name}`;

export async function writeSettings(settings: Partial<Settings>): Promise<void> {
  const entries = Object.entries(settings);
  // On phones, async-storage refuses an empty list.
  if (entries.length === 0) return;
  await keyValueStorage.multiSet(entries.map(([name, value]) => [keyOf(name), JSON.stringify(value)]));
}

export interface StoredSettings {
  /** Those that could be read. */
  settings: Partial<Settings>;
  /** No currency was ever stored, as opposed to one that could not be read. */
  isFirstLaunch: boolean;
}

/** Never rejects: with unreadable settings the app runs on its defaults, and overwrites nothing. */
export async function readSettings(): Promise<StoredSettings> {
  const stored = new Map(await keyValueStorage.multiGet(SETTING_NAMES.map(keyOf)).catch(() => []));
  return {
    settings: Object.assign({}, ...SETTING_NAMES.map((name) => readSetting(name, stored.get(keyOf(name))))),
    isFirstLaunch: stored.get(keyOf('currency')) === null,
  };
}
