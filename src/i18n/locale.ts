// Hermes has no PluralRules, and without them i18next would silently use English plurals everywhere.
import 'intl-pluralrules';
import { createInstance, type i18n, type TFunction } from 'i18next';
import type { DeviceLocale } from '@/platform/deviceLocale';
import { asLine } from './bidi';
import { CATALOGUES } from './catalogues';
import { createFormat, type Format } from './format';
import { LANGUAGES, resolveLanguage, type Language } from './languages';
import { recentResults } from './remember';

/** Everything that depends on the language and region. A change of either makes a new one. */
export interface Locale {
  language: Language;
  isRtl: boolean;
  uses24HourClock: boolean | null;
  i18next: i18n;
  t: TFunction;
  format: Format;
}

/**
 * i18next's own `t` spends most of its time on namespaces, contexts and fallbacks, which the catalogues never
 * need. This one takes only its lookup, plural rules and interpolation, and remembers the results.
 */
function quickTranslator(i18next: i18n, language: Language, isRtl: boolean): TFunction {
  const { pluralResolver, interpolator } = i18next.services;
  const remember = recentResults<string>();
  const find = (key: string): string | undefined => i18next.getResource(language, 'translation', key);

  function translate(key: string, values?: { count?: number }): string {
    const plural = values?.count === undefined ? '' : pluralResolver.getSuffix(language, values.count);
    const text = find(key + plural) ?? find(key) ?? key;
    return asLine(values ? interpolator.interpolate(text, values, language, {}) : text, isRtl);
  }
  return ((key: string, values?: object) =>
    remember(values ? key + JSON.stringify(values) : key, () => translate(key, values))) as TFunction;
}

export function createLocale(choice: string, device: DeviceLocale): Locale {
  const language = resolveLanguage(choice, device.languageTags);
  const { uses24HourClock } = device;
  const isRtl = LANGUAGES[language].isRtl ?? false;
  const format = createFormat(language, device);

  const i18next = createInstance().use({
    type: 'formatter',
    init: () => undefined,
    add: () => undefined,
    addCached: () => undefined,
    // Every placeholder passes through here: counts get the region's digits, and text keeps its own direction.
    format: (value: unknown) =>
      typeof value === 'number' ? format.number(value) : format.userText(String(value)),
  });
  // A sentence that starts with a placeholder would otherwise take its direction from what fills it.
  i18next.use({ type: 'postProcessor', name: 'direction', process: (text: string) => asLine(text, true) });
  void i18next.init({
    lng: language,
    fallbackLng: 'en',
    resources: { en: { translation: CATALOGUES.en() }, [language]: { translation: CATALOGUES[language]() } },
    initAsync: false,
    postProcess: isRtl && 'direction',
    interpolation: { escapeValue: false, alwaysFormat: true },
  });
  return { language, isRtl, uses24HourClock, i18next, t: quickTranslator(i18next, language, isRtl), format };
}
