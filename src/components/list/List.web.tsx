import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { layout } from '@/design/layout';
import { SPACE } from '@/design/tokens';
import { END_SPACE, type ListProps } from './ListProps';

const FIRST_ROWS = 8;

/** FlashList recycles rows out of order, and a browser's keyboard and screen reader follow that order. */
export function List<Item extends { key: string; kind: string }>({
  items,
  renderItem,
  header,
  empty,
  ...props
}: ListProps<Item>): ReactElement {
  // Filled while its screen is hidden, it could measure no row, and would go on drawing them all.
  const [hasMeasuredRows, setMeasuredRows] = useState(false);
  return (
    <FlatList
      data={hasMeasuredRows ? items : items.slice(0, FIRST_ROWS)}
      renderItem={({ item }) => renderItem(item)}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      initialNumToRender={FIRST_ROWS}
      maxToRenderPerBatch={4}
      onContentSizeChange={() => setMeasuredRows(items.length > 0)}
      windowSize={7}
      onEndReachedThreshold={2}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[layout.column, styles.content]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ content: { paddingTop: SPACE.md, paddingBottom: END_SPACE } });
