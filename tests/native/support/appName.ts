import { readFileSync } from 'node:fs';

export const appNameIn = (language: string): string =>
  JSON.parse(readFileSync(`src/i18n/locales/${language}.json`, 'utf8')).app.name;
