import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SCREEN_PADDING } from '../theme/spacing';

export interface ListProps<Item> {
  items: readonly Item[];
  getKey: (item: Item) => string;
  /** Rows are recycled, so a row must not keep local state. */
  renderItem: (item: Item) => ReactElement | null;
  getItemType?: (item: Item) => string;
  header?: ReactElement | null;
  footer?: ReactElement | null;
  empty?: ReactElement | null;
  onEndReached?: () => void;
}

/** A virtualized list that fills a non-scrolling screen or sheet, edge to edge. */
export function List<Item>({
  items,
  getKey,
  renderItem,
  header,
  footer,
  empty,
  ...props
}: ListProps<Item>) {
  return (
    <View className="-mx-5 flex-1">
      <FlashList
        {...props}
        data={items}
        keyExtractor={getKey}
        renderItem={({ item }) => renderItem(item)}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        ListEmptyComponent={empty}
        // The default keeps the first visible row in position, which hides a new first row.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{ paddingHorizontal: SCREEN_PADDING, paddingBottom: SCREEN_PADDING }}
      />
    </View>
  );
}
