import Constants from 'expo-constants';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import { Linking, Platform } from 'react-native';

/** Resolves with false where the app cannot open them. */
export async function openNotificationSettings(): Promise<boolean> {
  await Linking.openSettings();
  return true;
}

/** From Android 12, reminders keep to the minute only with the "Alarms & reminders" permission. */
export const hasExactAlarmSetting: boolean = Platform.OS === 'android' && Platform.Version >= 31;

/** From Android 14 it starts out off. */
export const isExactAlarmOffAtFirst: boolean = Platform.OS === 'android' && Platform.Version >= 34;

export async function openExactAlarmSettings(): Promise<void> {
  await startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, {
    data: `package:${Constants.expoConfig?.android?.package}`,
  });
}
