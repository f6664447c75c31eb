import type { ReactElement } from 'react';
import { MomentField } from '@/components/form/MomentField';
import { dayRule } from '@/components/form/rules';
import { isDay, type Day } from '@/domain/calendar/day';
import type { DayRange } from '@/domain/history/history';
import { useLocale } from '@/i18n/LocaleProvider';

export const isRange = ({ from, to }: DayRange): boolean => isDay(from) && isDay(to) && from <= to;

interface RangeFieldsProps {
  /** As typed, so not always two days in order. */
  range: DayRange;
  onChange: (range: DayRange) => void;
}

export function RangeFields({ range: { from, to }, onChange }: RangeFieldsProps): ReactElement {
  const locale = useLocale();
  const { t, format } = locale;
  const errorOf = (text: string, check: (day: Day) => string | false): string | undefined =>
    dayRule(locale, check).safeParse(text).error?.issues[0]?.message;
  return (
    <>
      <MomentField
        mode="date"
        label={t('filter.from')}
        value={from}
        onChange={(day) => onChange({ from: day, to })}
        error={errorOf(from, () => false)}
        testID="range-from"
      />
      <MomentField
        mode="date"
        label={t('filter.to')}
        value={to}
        onChange={(day) => onChange({ from, to: day })}
        error={errorOf(
          to,
          (day) => isDay(from) && day < from && t('problem.dateFrom', { date: format.dayWithYear(from) }),
        )}
        testID="range-to"
      />
    </>
  );
}
