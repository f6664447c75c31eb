import type { Day } from '@/domain/calendar/day';
import { daysSoFar, type Cost, type PriceRise, type YearReview } from '@/domain/history/yearReview';
import { asLine } from '@/i18n/bidi';
import type { Locale } from '@/i18n/locale';
import { rangeName } from '../rangeName';

export function changeInCost({ t, format }: Locale, { paidCompared: paid, paidBefore }: Cost): string {
  const change = paid.amount - paidBefore.amount;
  if (change === 0) return t('year.same');
  const isEstimate = paid.isEstimate ?? paidBefore.isEstimate;
  const amount = format.money({ amount: Math.abs(change), currency: paid.currency, isEstimate });
  return change > 0 ? t('year.more', { amount }) : t('year.less', { amount });
}

export const riseInPrice = ({ t, format }: Locale, { before, after }: PriceRise): string =>
  t('year.rose', { before: format.money(before), after: format.money(after) });

export function comparisonNote(locale: Locale, { comparison }: YearReview): string | null {
  if (!comparison) return null;
  const { t } = locale;
  const compared = t('year.comparedWith', { dates: rangeName(locale, comparison.daysBefore) });
  return comparison.isPartial ? `${compared}\n${t('year.comparedPart')}` : compared;
}

/** A year under way says up to which day it goes, so that nobody takes it for a whole one. */
export function yearAsText(locale: Locale, review: YearReview, today: Day): string {
  const { t, format, isRtl } = locale;
  const line = (name: string, value: string): string => t('common.nameAndValue', { name, value });
  const costLine = (name: string, cost: Cost): string => {
    const paid = format.money(cost.paid);
    return line(name, review.comparison ? format.facts(paid, changeInCost(locale, cost)) : paid);
  };
  const rises = review.rises.map((rise) => line(rise.bill.name, riseInPrice(locale, rise)));
  const paragraphs = [
    [
      t('year.shareTitle', { dates: rangeName(locale, daysSoFar(review.year, today)) }),
      comparisonNote(locale, review)?.split('\n') ?? [],
    ].flat(),
    // A bill that has ended has its line too, or the changes would not add up to the total's.
    review.costs.map((cost) => costLine(cost.bill.name, cost)),
    review.totals.map((total) => costLine(t('history.totalPaid'), total)),
    rises.length > 0 ? [t('year.rises'), ...rises] : [],
  ];
  return paragraphs
    .filter((lines) => lines.length > 0)
    .map((lines) => lines.map((text) => asLine(text, isRtl)).join('\n'))
    .join('\n\n');
}
