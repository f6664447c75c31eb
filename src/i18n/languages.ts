export interface LanguageFacts {
  /** In the language itself. */
  name: string;
  /** Stands in when the phone names no region. */
  homeRegion: string;
  isRtl?: boolean;
  /** Its marks above and below the line need more room. */
  isTall?: boolean;
  /** Goes before an estimated amount, where the language has something better than ≈. */
  estimateMark?: string;
}

const FACTS = {
  en: { name: 'English', homeRegion: 'US' },
  es: { name: 'Español', homeRegion: 'ES' },
  fr: { name: 'Français', homeRegion: 'FR' },
  de: { name: 'Deutsch', homeRegion: 'DE' },
  'pt-BR': { name: 'Português (Brasil)', homeRegion: 'BR' },
  ru: { name: 'Русский', homeRegion: 'RU' },
  ar: { name: 'العربية', homeRegion: 'SA', isRtl: true, isTall: true },
  hi: { name: 'हिन्दी', homeRegion: 'IN', isTall: true },
  'zh-Hans': { name: '简体中文', homeRegion: 'CN', estimateMark: '约' },
  ja: { name: '日本語', homeRegion: 'JP', estimateMark: '約' },
} satisfies Record<string, LanguageFacts>;

export type Language = keyof typeof FACTS;

export const LANGUAGES: Record<Language, LanguageFacts> = FACTS;
export const LANGUAGE_TAGS = Object.keys(FACTS) as Language[];

const baseOf = (tag: string): string | undefined => tag.toLowerCase().split(/[-_]/)[0];

/** The first of the phone's languages that the app has, else English. */
export const systemLanguage = (deviceTags: readonly string[]): Language =>
  deviceTags.flatMap((tag) => LANGUAGE_TAGS.filter((language) => baseOf(language) === baseOf(tag)))[0] ??
  'en';

export const resolveLanguage = (choice: string, deviceTags: readonly string[]): Language =>
  LANGUAGE_TAGS.find((language) => language === choice) ?? systemLanguage(deviceTags);

/** The language with the phone's region, so that English in the UK puts the day first. */
export const formatLocale = (language: Language, region: string | null): string =>
  `${language.replace(/-[A-Z]{2}$/, '')}-${region ?? LANGUAGES[language].homeRegion}`;
