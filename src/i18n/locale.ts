import './pluralRules';
import { createInstance, type i18n, type TFunction } from 'i18next';
import { memoize } from '@/domain/shared/memoize';
import type { DeviceLocale } from '@/platform/deviceLocale';
import { asLine } from './bidi';
import { CATALOGUES } from './catalogues';
import { createFormat, type Format } from './format';
import { LANGUAGES, resolveLanguage, type Language } from './languages';
import { overlayFor } from './overlays';

/** Everything that depends on the language and region. A change of either makes a new one. */
export interface Locale {
  language: Language;
  isRtl: boolean;
  uses24HourClock: boolean | null;
  i18next: i18n;
  t: TFunction;
  format: Format;
}

/** A list asks for the same few sentences in every row, so each is translated once. */
function rememberTranslations(i18next: i18n, isRtl: boolean): TFunction {
  const translate = i18next.t as (key: string, values: object) => string;
  const sentence = memoize((key: string) => memoize((values: string) => translate(key, JSON.parse(values))));
  const plain = memoize((key: string) => {
    const text: string | undefined = i18next.getResource(i18next.language, 'translation', key);
    // What an overlay leaves out is found by i18next's fallback.
    return text === undefined ? translate(key, {}) : asLine(text, isRtl);
  });
  return ((key: string, values?: object) =>
    values ? sentence(key)(JSON.stringify(values)) : plain(key)) as TFunction;
}

export function createLocale(choice: string, device: DeviceLocale): Locale {
  const language = resolveLanguage(choice, device.languageTags);
  const { uses24HourClock } = device;
  const isRtl = LANGUAGES[language].isRtl ?? false;
  const format = createFormat(language, device);
  const overlay = overlayFor(language, device.region);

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
    lng: overlay?.tag ?? language,
    fallbackLng: [language, 'en'],
    load: 'currentOnly',
    resources: {
      en: { translation: CATALOGUES.en() },
      [language]: { translation: CATALOGUES[language]() },
      ...(overlay && { [overlay.tag]: { translation: overlay.load() } }),
    },
    initAsync: false,
    nsSeparator: false,
    ignoreJSONStructure: false,
    postProcess: isRtl && 'direction',
    interpolation: { escapeValue: false, alwaysFormat: true },
  });
  return { language, isRtl, uses24HourClock, i18next, t: rememberTranslations(i18next, isRtl), format };
}
