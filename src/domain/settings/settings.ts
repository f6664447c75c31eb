import { REMINDER_OFFSETS, type ReminderOffset } from '../bills/bill';
import { isDay, type Day } from '../calendar/day';
import { isWallTime, type WallTime } from '../calendar/zone';
import { isCurrency } from '../money/currency';

export const THEME_CHOICES = ['system', 'light', 'dark'] as const;

export interface Settings {
  defaultOffsets: ReminderOffset[];
  reminderTime: WallTime;
  hideAmounts: boolean;
  furtherAhead: boolean;
  untilPaid: boolean;
  dailySummary: boolean;
  /** Home's offer to keep reminding was accepted or declined. */
  answeredReminderOffer: boolean;
  /** The daily summary was accepted or declined on Home, or its switch was used. */
  answeredSummaryOffer: boolean;
  currency: string;
  /** A language tag, or `system`. */
  language: string;
  theme: (typeof THEME_CHOICES)[number];
  /** The app opens only with the phone's own lock. */
  appLock: boolean;
  lastExportedOn: Day | null;
  /** A share sheet cannot say whether the backup was kept. */
  lastBackupOfferedOn: Day | null;
  backupNudgedOn: Day | null;
  restoredOn: Day | null;
  askedForPermission: boolean;
  /** Android reports a notification's tap again when the app is reopened from Recents. */
  handledResponses: string[];
}

export const DEFAULT_SETTINGS: Settings = {
  defaultOffsets: [...REMINDER_OFFSETS],
  reminderTime: '09:00',
  hideAmounts: false,
  furtherAhead: false,
  untilPaid: false,
  dailySummary: false,
  answeredReminderOffer: false,
  answeredSummaryOffer: false,
  currency: 'USD',
  language: 'system',
  theme: 'system',
  appLock: false,
  lastExportedOn: null,
  lastBackupOfferedOn: null,
  backupNudgedOn: null,
  restoredOn: null,
  askedForPermission: false,
  handledResponses: [],
};

const isBoolean = (value: unknown): boolean => typeof value === 'boolean';
const isText =
  (check: (text: string) => boolean = () => true) =>
  (value: unknown): boolean =>
    typeof value === 'string' && check(value);
const isOneOf =
  (choices: readonly unknown[]) =>
  (value: unknown): boolean =>
    choices.includes(value);
const isListOf =
  (check: (value: unknown) => boolean) =>
  (value: unknown): boolean =>
    Array.isArray(value) && value.every(check);

// Plain checks rather than a schema library, because settings are read before the first frame.
const CHECKS: Record<keyof Settings, (value: unknown) => boolean> = {
  defaultOffsets: isListOf(isOneOf(REMINDER_OFFSETS)),
  reminderTime: isText(isWallTime),
  hideAmounts: isBoolean,
  furtherAhead: isBoolean,
  untilPaid: isBoolean,
  dailySummary: isBoolean,
  answeredReminderOffer: isBoolean,
  answeredSummaryOffer: isBoolean,
  currency: isText(isCurrency),
  language: isText(),
  theme: isOneOf(THEME_CHOICES),
  appLock: isBoolean,
  lastExportedOn: isText(isDay),
  lastBackupOfferedOn: isText(isDay),
  backupNudgedOn: isText(isDay),
  restoredOn: isText(isDay),
  askedForPermission: isBoolean,
  handledResponses: isListOf(isText()),
};

export const SETTING_NAMES = Object.keys(CHECKS) as (keyof Settings)[];

/** The stored setting, or nothing when it cannot be read. One damaged setting never costs another. */
export function readSetting(name: keyof Settings, stored: string | null | undefined): Partial<Settings> {
  try {
    const value: unknown = JSON.parse(stored ?? 'null');
    return CHECKS[name](value) ? { [name]: value } : {};
  } catch {
    return {};
  }
}
