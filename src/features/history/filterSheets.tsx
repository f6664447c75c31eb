import type { ReactElement } from 'react';
import { OptionSheet } from '@/components/overlay/OptionSheet';
import { openSheet } from '@/components/overlay/sheets';
import { byName } from '@/domain/bills/bill';
import { CATEGORIES } from '@/domain/bills/categories';
import { RANGE_PRESETS, STATUS_FILTERS } from '@/domain/history/history';
import { useLocale } from '@/i18n/LocaleProvider';
import { categoryName } from '@/i18n/phrases';
import { useBills } from '@/state/bills';
import { changeFilters, filtersStore, type Filters } from '@/state/historyFilters';
import { prefetchHistory } from '@/state/historyPages';
import { CustomRangeSheet } from './CustomRangeSheet';
import { statusFilterName } from './filterNames';

interface Choice<Value> {
  chosen: Value;
  onChoose: (value: Value) => void;
  prefetch?: (value: Value) => void;
}

const choiceOf = <Name extends keyof Filters>(name: Name): Required<Choice<Filters[Name]>> => ({
  chosen: filtersStore.getState()[name],
  prefetch: (value) => prefetchHistory({ ...filtersStore.getState(), [name]: value }),
  onChoose: (value) => changeFilters({ [name]: value }),
});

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
      {...choiceOf('billId')}
    />
  );
}

export function CategorySheet(choice: Choice<number | undefined>): ReactElement {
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

export const CategoryFilterSheet = (): ReactElement => <CategorySheet {...choiceOf('categoryId')} />;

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
      {...choiceOf('status')}
    />
  );
}

export function RangeFilterSheet(): ReactElement {
  const { t } = useLocale();
  const { chosen, prefetch, onChoose } = choiceOf('range');
  const presets = RANGE_PRESETS.map((value) => ({ value, title: t(`filter.range.${value}`) }));
  return (
    <OptionSheet
      title={t('filter.dates')}
      options={[
        { value: undefined, title: t('filter.all') },
        ...presets,
        { value: 'custom' as const, title: t('common.custom') },
      ]}
      chosen={typeof chosen === 'object' ? 'custom' : chosen}
      prefetch={(choice) => choice !== 'custom' && prefetch(choice)}
      onChoose={(choice) => (choice === 'custom' ? openSheet(<CustomRangeSheet />) : onChoose(choice))}
    />
  );
}
