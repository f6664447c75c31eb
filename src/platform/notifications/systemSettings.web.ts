import type * as Phone from './systemSettings';

/** A page cannot open the browser's settings. */
export const openNotificationSettings: typeof Phone.openNotificationSettings = async () => false;

export const hasExactAlarmSetting: typeof Phone.hasExactAlarmSetting = false;

export const isExactAlarmOffAtFirst: typeof Phone.isExactAlarmOffAtFirst = false;
