import { useStore } from 'zustand';
import { wallClockAt } from '@/domain/calendar/zone';
import type { Debt } from '@/domain/splits/debts';
import { breakDown, type Split, type SplitInput } from '@/domain/splits/split';
import { asLine } from '@/i18n/bidi';
import type { Locale } from '@/i18n/locale';
import { useLocale } from '@/i18n/LocaleProvider';
import { timeZoneStore, useToday } from '@/platform/clock';

export const splitTitle = ({ t }: Locale, { title }: SplitInput): string => title || t('split.untitled');

export const placeholderName = ({ t }: Locale, position: number): string =>
  t('split.person', { number: position + 1 });

export const personName = (locale: Locale, { people }: SplitInput, position: number): string =>
  people[position]?.name || placeholderName(locale, position);

/** Words the day on which a split was saved. */
export function useSplitDate(): (split: Split) => string {
  const [{ format }, timeZone, today] = [useLocale(), useStore(timeZoneStore), useToday()];
  return ({ createdAt }) => format.day(wallClockAt(Date.parse(createdAt), timeZone).day, today);
}

const asMessage = ({ isRtl }: Locale, lines: string[]): string =>
  lines.map((line) => asLine(line, isRtl)).join('\n');

/** A title line, a line for each person, and the total. */
export function splitText(locale: Locale, split: SplitInput): string {
  const { t, format } = locale;
  const { people, grand } = breakDown(split);
  const line = (name: string, amount: number): string =>
    t('common.nameAndValue', { name, value: format.money({ amount, currency: split.currency }) });
  return asMessage(locale, [
    format.userText(splitTitle(locale, split)),
    ...people.map(({ total }, position) => line(personName(locale, split, position), total)),
    line(t('split.total'), grand),
  ]);
}

interface DebtWords {
  name: string;
  payer: string;
  /** Its one split, which tells unnamed people apart, or else how many there are. */
  source: string;
}

/** `dateOf` words the day of a split, which stands in for a missing title. */
export function describeDebt(locale: Locale, { shares }: Debt, dateOf: (split: Split) => string): DebtWords {
  const [{ split, position }] = shares;
  return {
    name: personName(locale, split, position),
    payer: personName(locale, split, split.paidBy ?? 0),
    source:
      shares.length > 1 ? locale.t('split.count', { count: shares.length }) : split.title || dateOf(split),
  };
}

/** A heading, and a line for each debt. */
export function debtsText(locale: Locale, debts: readonly Debt[], dateOf: (split: Split) => string): string {
  const { t, format } = locale;
  const lines = debts.map((debt) => {
    const { name, payer, source } = describeDebt(locale, debt, dateOf);
    return format.facts(t('split.owes', { name, payer, value: format.money(debt) }), source);
  });
  return asMessage(locale, [t('split.stillOwed'), ...lines]);
}
