import { useState, type ReactElement } from 'react';
import { Button } from '@/components/Button';
import { MomentField } from '@/components/form/MomentField';
import { dayRule } from '@/components/form/rules';
import { Sheet } from '@/components/overlay/Sheet';
import { closeSheet } from '@/components/overlay/sheets';
import type { Day } from '@/domain/calendar/day';
import { presetRange } from '@/domain/history/history';
import { useLocale } from '@/i18n/LocaleProvider';
import { today } from '@/platform/clock';
import { changeFilters, filtersStore } from '@/state/historyFilters';

export function CustomRangeSheet(): ReactElement {
  const locale = useLocale();
  const { t, format } = locale;
  const [{ from, to }, setRange] = useState(() => {
    const { range = 'thisMonth' } = filtersStore.getState();
    return typeof range === 'string' ? presetRange(range, today()) : range;
  });
  const errorOf = (text: string, check: (day: Day) => string | false): string | undefined =>
    dayRule(locale, check).safeParse(text).error?.issues[0]?.message;
  const fromError = errorOf(from, () => false);
  const toError = errorOf(
    to,
    (day) => !fromError && day < from && t('problem.dateFrom', { date: format.dayWithYear(from) }),
  );

  function apply(): void {
    closeSheet();
    changeFilters({ range: { from, to } });
  }

  return (
    <Sheet title={t('filter.dates')}>
      <MomentField
        mode="date"
        label={t('filter.from')}
        value={from}
        onChange={(day) => setRange({ from: day, to })}
        error={fromError}
        testID="range-from"
      />
      <MomentField
        mode="date"
        label={t('filter.to')}
        value={to}
        onChange={(day) => setRange({ from, to: day })}
        error={toError}
        testID="range-to"
      />
      <Button
        title={t('common.done')}
        onPress={apply}
        disabled={Boolean(fromError ?? toError)}
        testID="range-apply"
      />
    </Sheet>
  );
}
