import { lateBehindFullMarks, type Figure } from '@/domain/history/history';
import type { Locale } from '@/i18n/locale';
import { percentOrDash } from '@/i18n/phrases';

export const countsOf = ({ t }: Locale, { onTimeCount, paidCount }: Figure): string =>
  paidCount === 0 ? t('onTime.nothingCounts') : t('onTime.counts', { onTime: onTimeCount, paid: paidCount });

export function lateOf({ t }: Locale, figure: Figure): string | null {
  const count = lateBehindFullMarks(figure);
  return count > 0 ? t('onTime.late', { count }) : null;
}

export const byHandOf = ({ t, format }: Locale, { byHandPercent }: Figure): string | null =>
  byHandPercent === null ? null : t('onTime.byHand', { percent: format.percent(byHandPercent) });

/** For the label of a card that shows the figure. */
export const spokenFigure = (locale: Locale, figure: Figure): string =>
  [
    locale.t('onTime.title'),
    percentOrDash(locale, figure.percent),
    lateOf(locale, figure),
    countsOf(locale, figure),
    byHandOf(locale, figure),
  ]
    .filter(Boolean)
    .join(', ');
