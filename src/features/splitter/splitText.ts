import { breakDown, type SplitInput } from '@/domain/split';
import { asLine } from '@/i18n/bidi';
import type { Locale } from '@/i18n/locale';

export const splitTitle = ({ t }: Locale, { title }: SplitInput): string => title || t('split.untitled');

/** A title line, a line for each person, and the total. */
export function splitText(locale: Locale, split: SplitInput): string {
  const { t, format, isRtl } = locale;
  const { people, grand } = breakDown(split);
  const line = (name: string, amount: number): string =>
    t('common.nameAndValue', { name, value: format.money({ amount, currency: split.currency }) });
  const lines = [
    format.userText(splitTitle(locale, split)),
    ...people.map(({ name, total }) => line(name, total)),
    line(t('split.total'), grand),
  ];
  return lines.map((text) => asLine(text, isRtl)).join('\n');
}
