import { useState, type ReactElement } from 'react';
import { Button } from '@/components/Button';
import { MomentField } from '@/components/form/MomentField';
import { OptionSheet } from '@/components/overlay/OptionSheet';
import { Sheet } from '@/components/overlay/Sheet';
import { closeSheet, openSheet } from '@/components/overlay/sheets';
import { CATEGORIES } from '@/domain/categories';
import { isDay } from '@/domain/day';
import { presetRange, RANGE_PRESETS, STATUS_FILTERS } from '@/domain/history';
import { useLocale } from '@/i18n/LocaleProvider';
import { categoryName } from '@/i18n/phrases';
import { today } from '@/platform/clock';
import { byName } from '@/domain/bill';
import { useBills } from '@/state/bills';
import { changeFilters, filtersStore } from '@/state/historyFilters';
import { statusFilterName } from './filterNames';

export function BillFilterSheet(): ReactElement {
  const { t, format } = useLocale();
  const options = byName(useBills(), format.compareNames).map(({ id, name, categoryId }) => ({
    value: id,
    title: format.userText(name),
    categoryId,
  }));
  return (
    <OptionSheet<string | undefined>
      title={t('filter.bill')}
      options={[{ value: undefined, title: t('filter.all') }, ...options]}
      isSearchable
      chosen={filtersStore.getState().billId}
      onChoose={(billId) => changeFilters({ billId })}
    />
  );
}

interface CategorySheetProps {
  chosen: number | undefined;
  onChoose: (categoryId: number | undefined) => void;
}

export function CategorySheet(choice: CategorySheetProps): ReactElement {
  const locale = useLocale();
  const options = CATEGORIES.map(({ id }) => ({
    value: id,
    title: categoryName(locale, id),
    categoryId: id,
  }));
  return (
    <OptionSheet<number | undefined>
      title={locale.t('field.category')}
      options={[
        { value: undefined, title: locale.t('filter.all') },
        ...options.sort((a, b) => locale.format.compareNames(a.title, b.title)),
      ]}
      isSearchable
      {...choice}
    />
  );
}

export function StatusFilterSheet(): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  return (
    <OptionSheet
      title={t('filter.status')}
      options={[undefined, ...STATUS_FILTERS].map((value) => ({
        value,
        title: value ? statusFilterName(locale, value) : t('filter.all'),
      }))}
      chosen={filtersStore.getState().status}
      onChoose={(status) => changeFilters({ status })}
    />
  );
}

function CustomRangeSheet(): ReactElement {
  const { t, format } = useLocale();
  const [{ from, to }, setRange] = useState(() => {
    const { range = 'thisMonth' } = filtersStore.getState();
    return typeof range === 'string' ? presetRange(range, today()) : range;
  });
  const fromError = isDay(from) ? undefined : t('problem.badDate');
  const orderError =
    !fromError && to < from ? t('problem.dateFrom', { date: format.dayWithYear(from) }) : undefined;
  const toError = isDay(to) ? orderError : t('problem.badDate');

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

export function RangeFilterSheet(): ReactElement {
  const { t } = useLocale();
  const { range } = filtersStore.getState();
  const presets = RANGE_PRESETS.map((value) => ({ value, title: t(`filter.range.${value}`) }));
  return (
    <OptionSheet
      title={t('filter.dates')}
      options={[
        { value: undefined, title: t('filter.all') },
        ...presets,
        { value: 'custom' as const, title: t('common.custom') },
      ]}
      chosen={typeof range === 'object' ? 'custom' : range}
      onChoose={(choice) =>
        choice === 'custom' ? openSheet(<CustomRangeSheet />) : changeFilters({ range: choice })
      }
    />
  );
}
