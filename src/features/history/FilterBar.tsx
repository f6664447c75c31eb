import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Chip } from '@/components/Chip';
import { chipRow } from '@/components/form/ChoiceChips';
import { SearchField } from '@/components/form/SearchField';
import { openSheet } from '@/components/overlay/sheets';
import { layout } from '@/design/layout';
import { useLocale } from '@/i18n/LocaleProvider';
import { changeFilters, clearFilters, filtersStore, hasFilters } from '@/state/historyFilters';
import { prefetchHistory } from '@/state/historyPages';
import { useFilterNames, type FilterName } from './filterNames';
import { BillFilterSheet, CategoryFilterSheet, RangeFilterSheet, StatusFilterSheet } from './filterSheets';

export function FilterBar(): ReactElement {
  const { t } = useLocale();
  const filters = useStore(filtersStore);
  const values = useFilterNames(filters);

  function pill(filter: FilterName, name: string, open: () => void): ReactElement {
    const value = values[filter];
    return (
      <Chip
        title={value ?? name}
        label={t('common.nameAndValue', { name, value: value ?? t('filter.all') })}
        isActive={value !== undefined}
        onPress={open}
        testID={`filter-${filter}`}
      />
    );
  }

  return (
    <View style={layout.tightStack}>
      <SearchField
        label={t('history.search')}
        value={filters.search ?? ''}
        onChange={(search) => changeFilters({ search })}
        testID="history-search"
      />
      <View style={chipRow}>
        {pill('bill', t('filter.bill'), () => openSheet(<BillFilterSheet />))}
        {pill('category', t('field.category'), () => openSheet(<CategoryFilterSheet />))}
        {pill('range', t('filter.dates'), () => openSheet(<RangeFilterSheet />))}
        {pill('status', t('filter.status'), () => openSheet(<StatusFilterSheet />))}
        {filters.currency && (
          <Chip
            title={filters.currency}
            label={t('filter.remove', { name: filters.currency })}
            isActive
            endIcon="close"
            onPress={() => changeFilters({ currency: undefined })}
            testID="filter-currency"
          />
        )}
        {hasFilters(filters) && (
          <Chip
            title={t('filter.clear')}
            icon="close"
            onPressIn={() => prefetchHistory({})}
            onPress={clearFilters}
            testID="clear-filters"
          />
        )}
      </View>
    </View>
  );
}
