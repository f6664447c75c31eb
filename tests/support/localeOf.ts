import { createLocale, type Locale } from '@/i18n/locale';

export const localeOf = (
  language: string,
  region: string | null = null,
  uses24HourClock: boolean | null = null,
): Locale => createLocale(language, { languageTags: [], region, currency: null, uses24HourClock });

/** Without direction marks, and with plain spaces. */
export const plain = (text: string): string =>
  text.replace(/[\u200e\u200f\u2066-\u2069]/g, '').replace(/\s/g, ' ');

/** What the app uses on a phone that is set to a tag such as `zh-Hant-TW`. */
export const localeOfPhone = (tag: string): Locale =>
  createLocale('system', {
    languageTags: [tag],
    region: /-([A-Z]{2}|\d{3})\b/.exec(tag)?.[1] ?? null,
    currency: null,
    uses24HourClock: null,
  });
