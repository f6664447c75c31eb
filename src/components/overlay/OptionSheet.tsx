import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { layout } from '@/design/layout';
import { SPACE } from '@/design/tokens';
import { matchesSearch } from '@/domain/text';
import { useLocale } from '@/i18n/LocaleProvider';
import { Box } from '../Box';
import { CategoryTile } from '../CategoryTile';
import { EmptyState } from '../EmptyState';
import { SearchField } from '../form/SearchField';
import { ChoiceRow } from '../list/SettingRow';
import { Sheet, SheetFrame } from './Sheet';
import { SheetInput } from './SheetInput';
import { closeSheet } from './sheets';

export interface Option<Value> {
  value: Value;
  title: string;
  caption?: string;
  categoryId?: number;
  /** Other names that a search finds it by. */
  keywords?: string;
}

interface OptionSheetProps<Value> {
  title: string;
  options: Option<Value>[];
  /** For a long list, which also gets the full height. */
  isSearchable?: boolean;
  chosen: Value;
  onChoose: (value: Value) => void;
  /** A finger is on this option, so work for it may start. */
  onAim?: (value: Value) => void;
}

export function OptionSheet<Value extends string | number | undefined>({
  title,
  options,
  isSearchable,
  chosen,
  onChoose,
  onAim,
}: OptionSheetProps<Value>): ReactElement {
  const { t } = useLocale();
  const [search, setSearch] = useState('');

  const renderOption = ({ value, categoryId, title, caption }: Option<Value>): ReactElement => (
    <ChoiceRow
      key={String(value)}
      title={title}
      caption={caption}
      start={categoryId !== undefined && <CategoryTile categoryId={categoryId} />}
      isChosen={value === chosen}
      testID={`option-${value ?? 'all'}`}
      onPressIn={() => onAim?.(value)}
      onPress={() => {
        closeSheet();
        onChoose(value);
      }}
    />
  );

  if (!isSearchable) {
    return (
      <Sheet title={title}>
        <Box role="radiogroup" style={styles.fullWidth}>
          {options.map(renderOption)}
        </Box>
      </Sheet>
    );
  }
  return (
    <SheetFrame title={title} isTall>
      {(header, paddingBottom) => (
        <>
          {header}
          <Box style={layout.column}>
            <SearchField
              label={t('common.search')}
              value={search}
              onChange={setSearch}
              Input={SheetInput}
              testID="option-search"
            />
          </Box>
          <BottomSheetFlatList
            data={
              search === ''
                ? options
                : options.filter((option) =>
                    matchesSearch([option.title, option.caption, option.keywords].join(' '), search),
                  )
            }
            keyExtractor={(option: Option<Value>) => String(option.value)}
            renderItem={({ item }: { item: Option<Value> }) => renderOption(item)}
            ListEmptyComponent={<EmptyState icon="search-off" title={t('common.noMatch')} />}
            initialNumToRender={14}
            windowSize={5}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{ paddingBottom }}
          />
        </>
      )}
    </SheetFrame>
  );
}

// The rows have a gutter of their own.
const styles = StyleSheet.create({ fullWidth: { marginHorizontal: -SPACE.md } });
