// Every Intl object is built here. With its default matcher, Hermes on Android drops a tag that ICU lacks
// exactly, such as ja-US, and formats in the phone's language instead.
const MATCHER = { localeMatcher: 'lookup' } as const;

/** Regions whose dates default to another calendar. */
const OTHER_CALENDAR = /-(SA|TH|IR|AF)$/;

/**
 * A locale that writes dates alike, in the Gregorian calendar. Asking for that calendar is not enough:
 * Hermes hands "gregory" to iOS, which knows it only as "gregorian".
 */
export const gregorianLocale = (locale: string): string =>
  locale === 'ar-SA' ? 'ar-EG' : locale.replace(OTHER_CALENDAR, '-AE');

export const numberFormat = (locale: string, options?: Intl.NumberFormatOptions): Intl.NumberFormat =>
  new Intl.NumberFormat(locale, { ...options, ...MATCHER });

export const dateFormat = (locale: string, options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat =>
  new Intl.DateTimeFormat(gregorianLocale(locale), { ...options, ...MATCHER });

export const collator = (locale: string): Intl.Collator => new Intl.Collator(locale, MATCHER);
