/* eslint-disable @typescript-eslint/no-require-imports -- a catalogue is evaluated only when its language is used */
import type { ResourceKey } from 'i18next';
import type { Language } from './languages';

export const CATALOGUES: Record<Language, () => ResourceKey> = {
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
