import { useEffect, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { layout } from '@/design/layout';
import { SPACE } from '@/design/tokens';
import { matchesSearch } from '@/domain/text/text';
import { useLocale } from '@/i18n/LocaleProvider';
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
  /** Starts to read what an option will show, as the finger comes down on it. */
  prefetch?: (value: Value) => void;
}

export function OptionSheet<Value extends string | number | undefined>({
  title,
  options,
  isSearchable,
  chosen,
  onChoose,
  prefetch,
}: OptionSheetProps<Value>): ReactElement {
  const { t, language } = useLocale();
  // The options may have been worded when the sheet opened, so it closes if the phone's language changes.
  const [openedIn] = useState(language);
  useEffect(() => void (language !== openedIn && closeSheet()), [language, openedIn]);
  const [search, setSearch] = useState('');

  function choose(value: Value): void {
    closeSheet();
    onChoose(value);
  }

  const renderOption = ({ value, categoryId, title, caption }: Option<Value>): ReactElement => (
    <ChoiceRow
      key={String(value)}
      title={title}
      caption={caption}
      start={categoryId !== undefined && <CategoryTile categoryId={categoryId} />}
      isChosen={value === chosen}
      testID={`option-${value ?? 'all'}`}
      onPressIn={() => prefetch?.(value)}
      onPress={() => choose(value)}
    />
  );

  if (!isSearchable) {
    return (
      <Sheet title={title}>
        <View role="radiogroup" style={styles.fullWidth}>
          {options.map(renderOption)}
        </View>
      </Sheet>
    );
  }
  return (
    <SheetFrame title={title} isTall>
      {(header, paddingBottom) => (
        <>
          {header}
          <View style={layout.column}>
            <SearchField
              label={t('common.search')}
              value={search}
              onChange={setSearch}
              Input={SheetInput}
              testID="option-search"
            />
          </View>
          <FlatList
            data={
              search === ''
                ? options
                : options.filter((option) =>
                    matchesSearch([option.title, option.caption, option.keywords].join(' '), search),
                  )
            }
            keyExtractor={(option) => String(option.value)}
            renderItem={({ item }) => renderOption(item)}
            ListEmptyComponent={<EmptyState icon="search-off" title={t('common.noMatch')} />}
            initialNumToRender={14}
            windowSize={5}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="interactive"
            contentContainerStyle={{ paddingBottom }}
          />
        </>
      )}
    </SheetFrame>
  );
}

// The rows have a gutter of their own.
const styles = StyleSheet.create({ fullWidth: { marginHorizontal: -SPACE.md } });
