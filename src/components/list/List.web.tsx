import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { layout } from '@/design/layout';
import { SPACE } from '@/design/tokens';
import { END_SPACE, type ListProps } from './ListProps';

/** FlashList recycles rows out of order, and a browser's keyboard and screen reader follow that order. */
export function List<Item extends { key: string; kind: string }>({
  items,
  renderItem,
  header,
  empty,
  footer,
  ...props
}: ListProps<Item>): ReactElement {
  return (
    <FlatList
      data={items}
      renderItem={({ item }) => renderItem(item)}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      ListFooterComponent={footer}
      initialNumToRender={8}
      maxToRenderPerBatch={4}
      windowSize={7}
      onEndReachedThreshold={2}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[layout.column, styles.content]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ content: { paddingTop: SPACE.md, paddingBottom: END_SPACE } });
