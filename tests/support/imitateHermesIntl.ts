const MISSING = [
  'PluralRules',
  'RelativeTimeFormat',
  'DisplayNames',
  'ListFormat',
  'Locale',
  'Segmenter',
  'supportedValuesOf',
];
const CALENDAR_OF_REGION: Record<string, string> = {
  SA: 'islamic-umalqura',
  TH: 'buddhist',
  IR: 'persian',
  AF: 'persian',
};

type Options = Intl.NumberFormatOptions & Intl.DateTimeFormatOptions;

/** On Android, making a formatter and each use of one is a call into Java. A test may listen for them. */
export const intlCalls: { listener?: (call: string) => void } = {};

function reportCalls<Formatter extends object>(
  formatter: Formatter,
  name: string,
  listener: (call: string) => void,
) {
  listener(`new ${name}`);
  return new Proxy(formatter, {
    get(target, key) {
      const member = Reflect.get(target, key);
      if (typeof member !== 'function') return member;
      return (...values: unknown[]) => {
        const result = member.apply(target, values);
        listener(`${name}.${String(key)}(${values}): ${result}`);
        return result;
      };
    },
  });
}

/**
 * Node has all of Intl and the phones do not. This gives a global the faults of Hermes on both platforms at
 * once. For a `vm` context, pass `vm.runInContext('globalThis', context)`.
 */
export function imitateHermesIntl({ Intl: intl }: { Intl: typeof Intl }, phoneLocale = 'en-US'): void {
  const { NumberFormat } = intl;
  for (const part of MISSING) Reflect.deleteProperty(intl, part);
  Reflect.deleteProperty(NumberFormat.prototype, 'formatToParts');

  /** Android's best fit takes only a tag that ICU has exactly (LocaleMatcher.java). */
  function match(requested: string | string[] = phoneLocale, { localeMatcher }: Options): string {
    const tag = ([requested].flat()[0] ?? phoneLocale).replace(/-u-.*/, '');
    return localeMatcher === 'lookup' || new NumberFormat(tag).resolvedOptions().locale === tag
      ? tag
      : phoneLocale;
  }

  function replace(
    name: 'NumberFormat' | 'DateTimeFormat' | 'Collator',
    adjust: (options: Options, locale: string) => Options,
  ) {
    const standIn = new Proxy(intl[name], {
      construct(target, [requested, options = {}]) {
        const locale = match(requested, options);
        const formatter = new target(locale, adjust(options, locale) as never);
        return intlCalls.listener ? reportCalls(formatter, name, intlCalls.listener) : formatter;
      },
    });
    Reflect.set(intl, name, standIn);
  }

  replace('Collator', (options) => options);
  replace('NumberFormat', (options) => {
    if (options.notation === 'compact' || options.signDisplay)
      throw new Error('Hermes on iOS lacks this option');
    return options;
  });
  // iOS is handed the name "gregory", which it lacks, so the region decides (PlatformIntlApple.mm).
  replace('DateTimeFormat', (options, locale) => ({
    ...options,
    calendar: CALENDAR_OF_REGION[locale.slice(-2)],
  }));
}
