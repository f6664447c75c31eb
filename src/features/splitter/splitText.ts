import { useStore } from 'zustand';
import type { Day } from '@/domain/calendar/day';
import { wallClockAt } from '@/domain/calendar/zone';
import type { Debt } from '@/domain/splits/debts';
import { payToOf } from '@/domain/splits/names';
import type { Party } from '@/domain/splits/parties';
import type { Repayment } from '@/domain/splits/repayment';
import { breakDown, type Split, type SplitInput } from '@/domain/splits/split';
import { asLine } from '@/i18n/bidi';
import type { Locale } from '@/i18n/locale';
import { useLocale } from '@/i18n/LocaleProvider';
import { nameOrNumber } from '@/i18n/phrases';
import { timeZoneStore, useToday } from '@/platform/clock';

export const splitTitle = ({ t }: Locale, { title }: SplitInput): string => title || t('split.untitled');

export const personName = (locale: Locale, { people }: SplitInput, position: number): string =>
  nameOrNumber(locale, people[position]?.name, position);

export const partyName = (locale: Locale, { name, seat }: Party): string =>
  nameOrNumber(locale, name, seat?.position ?? 0);

/** A split from before 1.2 has no date of its own, and stands under the day on which it was saved. */
export const splitDay = ({ date, createdAt }: Split, timeZone: string): Day =>
  date ?? wallClockAt(Date.parse(createdAt), timeZone).day;

export function useSplitDay(): (split: Split) => Day {
  const timeZone = useStore(timeZoneStore);
  return (split) => splitDay(split, timeZone);
}

export function useSplitDate(): (split: Split) => string {
  const [{ format }, dayOf, today] = [useLocale(), useSplitDay(), useToday()];
  return (split) => format.day(dayOf(split), today);
}

const payToLine = ({ t }: Locale, name: string, details: string): string[] =>
  details ? [t('split.payToLine', { name, details })] : [];

const asMessage = ({ isRtl }: Locale, lines: string[]): string =>
  lines.map((line) => asLine(line, isRtl)).join('\n');

/** A title line, a line for each person, the total, and how to pay the payer. */
export function splitText(locale: Locale, split: SplitInput, today: Day): string {
  const { t, format } = locale;
  const { people, grand } = breakDown(split);
  const line = (name: string, amount: number): string =>
    t('common.nameAndValue', { name, value: format.money({ amount, currency: split.currency }) });
  // A bill has the same title every month.
  const date = split.billId && split.date && format.day(split.date, today);
  return asMessage(locale, [
    locale.format.facts(format.userText(splitTitle(locale, split)), date),
    ...people.map(({ total }, position) => line(personName(locale, split, position), total)),
    line(t('split.total'), grand),
    ...payToLine(locale, personName(locale, split, split.paidBy ?? 0), split.payTo),
  ]);
}

export const debtSentence = (locale: Locale, debt: Debt): string =>
  locale.t('split.owes', {
    name: partyName(locale, debt.from),
    payer: partyName(locale, debt.to),
    value: locale.format.money(debt),
  });

export const repaymentSentence = (locale: Locale, repayment: Repayment): string =>
  locale.t('split.repaid', {
    name: nameOrNumber(locale, repayment.from, repayment.fromPosition ?? 0),
    payer: nameOrNumber(locale, repayment.to, repayment.toPosition ?? 0),
    value: locale.format.money(repayment),
  });

/** What a debt is for. `dateOf` words the day of a split, which stands in for a missing title. */
export function debtSource({ t }: Locale, { group, splits }: Debt, dateOf: (split: Split) => string): string {
  const [split] = splits;
  if (group) return group;
  if (!split) return t('split.overpaid');
  return splits.length > 1 ? t('split.count', { count: splits.length }) : split.title || dateOf(split);
}

/** A heading, a line for each debt, and how to pay each person who is owed. */
export function debtsText(
  locale: Locale,
  splits: readonly Split[],
  debts: readonly Debt[],
  dateOf: (split: Split) => string,
): string {
  const creditors = new Map(debts.map(({ to }) => [to.key, to]));
  const detailsOf = ({ name, seat }: Party): string =>
    seat
      ? (splits.find(({ id, paidBy }) => id === seat.splitId && paidBy === seat.position)?.payTo ?? '')
      : payToOf(splits, name);
  return asMessage(locale, [
    locale.t('split.stillOwed'),
    ...debts.map((debt) => locale.format.facts(debtSentence(locale, debt), debtSource(locale, debt, dateOf))),
    ...[...creditors.values()].flatMap((party) =>
      payToLine(locale, partyName(locale, party), detailsOf(party)),
    ),
  ]);
}
