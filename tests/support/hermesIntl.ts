// Node has all of Intl and the phones do not, so these runs take away what Hermes lacks.
for (const part of [
  'PluralRules',
  'RelativeTimeFormat',
  'DisplayNames',
  'ListFormat',
  'Locale',
  'Segmenter',
  'supportedValuesOf',
]) {
  Reflect.deleteProperty(Intl, part);
}
Reflect.deleteProperty(Intl.NumberFormat.prototype, 'formatToParts');

Intl.NumberFormat = new Proxy(Intl.NumberFormat, {
  construct(target, [locale, options]) {
    if (options?.notation === 'compact' || options?.signDisplay)
      throw new Error('Hermes on iOS lacks this option');
    return new target(locale, options);
  },
});
