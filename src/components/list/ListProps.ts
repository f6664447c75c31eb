import type { ReactElement } from 'react';

export interface ListProps<Item extends { key: string; kind: string }> {
  items: readonly Item[];
  renderItem: (item: Item) => ReactElement | null;
  header?: ReactElement;
  /** Shown under the header when there are no items. */
  empty?: ReactElement;
  onEndReached?: () => void;
  testID?: string;
}

/** Room under the last row for the add button or a toast. */
export const END_SPACE = 104;
