import { createLocale, type Locale } from '@/i18n/locale';

export const localeOf = (
  language: string,
  region: string | null = null,
  uses24HourClock: boolean | null = null,
): Locale => createLocale(language, { languageTags: [], region, currency: null, uses24HourClock });

/** Without direction marks, and with plain spaces. */
export const plain = (text: string): string =>
  text.replace(/[\u200e\u200f\u2066-\u2069]/g, '').replace(/\s/g, ' ');
