import { earlierOf, type Day } from '@/domain/calendar/day';
import { yearRange } from '@/domain/history/history';
import type { Cost, PriceRise, YearReview } from '@/domain/history/yearReview';
import { asLine } from '@/i18n/bidi';
import type { Locale } from '@/i18n/locale';
import { rangeName } from '../filterNames';

export function changeInCost({ t, format }: Locale, { paid, paidBefore }: Cost): string {
  const change = paid.amount - paidBefore.amount;
  if (change === 0) return t('year.same');
  const isEstimate = paid.isEstimate ?? paidBefore.isEstimate;
  const amount = format.money({ amount: Math.abs(change), currency: paid.currency, isEstimate });
  return change > 0 ? t('year.more', { amount }) : t('year.less', { amount });
}

export const riseInPrice = ({ t, format }: Locale, { before, after }: PriceRise): string =>
  t('year.rose', { before: format.money(before), after: format.money(after) });

export const comparisonNote = (locale: Locale, { comparedWith }: YearReview): string | null =>
  comparedWith && locale.t('year.comparedWith', { dates: rangeName(locale, comparedWith) });

/** A year under way says up to which day it goes, so that nobody takes it for a whole one. */
export function yearAsText(locale: Locale, review: YearReview, today: Day): string {
  const { t, format, isRtl } = locale;
  const { from, to } = yearRange(review.year);
  const line = (name: string, value: string): string => t('common.nameAndValue', { name, value });
  const costLine = (name: string, cost: Cost): string => {
    const paid = format.money(cost.paid);
    return line(name, review.comparedWith ? format.facts(paid, changeInCost(locale, cost)) : paid);
  };
  const isPaid = ({ paid }: Cost): boolean => paid.amount > 0;
  const rises = review.rises.map((rise) => line(rise.bill.name, riseInPrice(locale, rise)));
  const paragraphs = [
    [
      t('year.shareTitle', { dates: rangeName(locale, { from, to: earlierOf(to, today) }) }),
      comparisonNote(locale, review) ?? [],
    ].flat(),
    review.costs.filter(isPaid).map((cost) => costLine(cost.bill.name, cost)),
    review.totals.filter(isPaid).map((total) => costLine(t('history.totalPaid'), total)),
    rises.length > 0 ? [t('year.rises'), ...rises] : [],
  ];
  return paragraphs
    .filter((lines) => lines.length > 0)
    .map((lines) => lines.map((text) => asLine(text, isRtl)).join('\n'))
    .join('\n\n');
}
