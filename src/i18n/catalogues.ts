import type { Language } from './languages';
import type en from './locales/en.json';

/** Required on demand, so that only the language in use and English are evaluated. */
export const CATALOGUES: Record<Language, () => typeof en> = {
  en: () => require('./locales/en.json'),
  es: () => require('./locales/es.json'),
  fr: () => require('./locales/fr.json'),
  de: () => require('./locales/de.json'),
  'pt-BR': () => require('./locales/pt-BR.json'),
  ru: () => require('./locales/ru.json'),
  ar: () => require('./locales/ar.json'),
  hi: () => require('./locales/hi.json'),
  'zh-Hans': () => require('./locales/zh-Hans.json'),
  ja: () => require('./locales/ja.json'),
};
