import type { Language } from './languages';

/** The strings that some regions word differently. Every other string falls back to the language's catalogue. */
export interface Overlay {
  tag: string;
  language: Language;
  regions: string;
  load: () => object;
}

export const OVERLAYS: readonly Overlay[] = [
  {
    tag: 'en-GB',
    language: 'en',
    regions: 'GB IE GG IM JE GI MT AU NZ IN PK BD LK SG MY HK ZA NG KE GH',
    load: () => require('./overlays/en-GB.json'),
  },
  {
    tag: 'es-419',
    language: 'es',
    regions: '419 AR BO BR BZ CA CL CO CR CU DO EC GT HN MX NI PA PE PR PY SV US UY VE',
    load: () => require('./overlays/es-419.json'),
  },
  { tag: 'fr-CA', language: 'fr', regions: 'CA', load: () => require('./overlays/fr-CA.json') },
  {
    tag: 'pt-PT',
    language: 'pt-BR',
    regions: 'PT AO CV GW MO MZ ST TL',
    load: () => require('./overlays/pt-PT.json'),
  },
];

export const overlayFor = (language: Language, region: string | null): Overlay | undefined =>
  OVERLAYS.find(
    (overlay) => overlay.language === language && overlay.regions.split(' ').includes(region ?? ''),
  );
