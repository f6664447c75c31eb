import { createStore, useStore } from 'zustand';
import { readSettings, writeSettings } from '@/data/settings';
import { DEFAULT_SETTINGS, type Settings } from '@/domain/settings/settings';

export const settingsStore = createStore(() => DEFAULT_SETTINGS);

export const useSetting = <Name extends keyof Settings>(name: Name): Settings[Name] =>
  useStore(settingsStore, (settings) => settings[name]);

/** The screen changes only once they are stored. */
export async function saveSettings(settings: Partial<Settings>): Promise<void> {
  await writeSettings(settings);
  settingsStore.setState(settings);
}

export const saveSetting = <Name extends keyof Settings>(name: Name, value: Settings[Name]): Promise<void> =>
  saveSettings({ [name]: value });

export async function loadSettings(regionalCurrency: string): Promise<void> {
  const { settings, isFirstLaunch } = await readSettings();
  settingsStore.setState({ currency: regionalCurrency, ...settings });
  // Stored now, so that a later change of the phone's language cannot move it.
  if (isFirstLaunch) await saveSetting('currency', regionalCurrency).catch(() => undefined);
}
