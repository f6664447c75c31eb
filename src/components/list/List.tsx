import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useTheme } from '@/design/theme';
import { SPACE } from '@/design/tokens';
import { END_SPACE, type ListProps } from './ListProps';
import { SwipeArea } from './SwipeArea';

export function List<Item extends { key: string; kind: string }>({
  items,
  renderItem,
  header,
  empty,
  hasSwipes,
  ...props
}: ListProps<Item>): ReactElement {
  const gutter = (useWindowDimensions().width - useTheme().contentWidth) / 2;
  const list = (
    <FlashList
      data={items}
      renderItem={({ item }) => renderItem(item)}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.kind}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      // Left on, a row added at the top would arrive out of sight, above the ones held in place.
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReachedThreshold={2}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingHorizontal: gutter, paddingTop: SPACE.md, paddingBottom: END_SPACE }}
      {...props}
    />
  );
  return hasSwipes ? <SwipeArea>{list}</SwipeArea> : list;
}
