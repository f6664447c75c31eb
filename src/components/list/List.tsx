import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View, type ScrollViewProps } from 'react-native';
import { useTheme } from '@/design/theme';
import { SPACE } from '@/design/tokens';
import { END_SPACE, type ListProps } from './ListProps';

// FlashList's default scroll view is an animated one, which only sticky headers need.
const plainScroller = (props: ScrollViewProps): ReactElement => <ScrollView {...props} />;

// By default FlashList fills the first screen two rows at a time, with a render for each step.
const WHOLE_SCREEN_AT_ONCE = { initialDrawBatchSize: 16 };

export function List<Item extends { key: string; kind: string }>({
  items,
  renderItem,
  header,
  empty,
  ...props
}: ListProps<Item>): ReactElement {
  const gutter = (useWindowDimensions().width - useTheme().contentWidth) / 2;
  return (
    <FlashList
      data={items}
      renderItem={({ item }) => renderItem(item)}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.kind}
      renderScrollComponent={plainScroller}
      CellRendererComponent={View}
      overrideProps={WHOLE_SCREEN_AT_ONCE}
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
}
