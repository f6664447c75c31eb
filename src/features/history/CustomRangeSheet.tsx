import { useState, type ReactElement } from 'react';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/overlay/Sheet';
import { closeSheet } from '@/components/overlay/sheets';
import { presetRange } from '@/domain/history/history';
import { useLocale } from '@/i18n/LocaleProvider';
import { today } from '@/platform/clock';
import { changeFilters, filtersStore } from '@/state/historyFilters';
import { isRange, RangeFields } from './RangeFields';

export function CustomRangeSheet(): ReactElement {
  const { t } = useLocale();
  const [range, setRange] = useState(() => {
    const { range = 'thisMonth' } = filtersStore.getState();
    return typeof range === 'string' ? presetRange(range, today()) : range;
  });

  function apply(): void {
    closeSheet();
    changeFilters({ range });
  }

  return (
    <Sheet title={t('filter.dates')}>
      <RangeFields range={range} onChange={setRange} />
      <Button title={t('common.done')} onPress={apply} disabled={!isRange(range)} testID="range-apply" />
    </Sheet>
  );
}
