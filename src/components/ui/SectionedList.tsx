import { useScrollToTop } from '@react-navigation/native';
import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/metrics';
import type { SectionRow } from '../../utils/createSectionRows';
import type { GroupPosition } from './Card';

type ListProps<Item> = Pick<
  FlashListProps<SectionRow<Item>>,
  | 'ListEmptyComponent'
  | 'ListHeaderComponent'
  | 'ListFooterComponent'
  | 'onEndReached'
  | 'refreshControl'
>;

interface SectionedListProps<Item> extends ListProps<Item> {
  rows: SectionRow<Item>[];
  /** The list scrolls to the top when this changes. */
  scrollResetKey: string;
  renderHeader: (firstItem: Item) => ReactElement;
  renderItem: (item: Item, position: GroupPosition) => ReactElement;
}

// By default FlashList would keep new and newly pinned rows above the viewport.
const UNANCHORED = { disabled: true };

export const SectionedList = <Item,>({
  rows,
  scrollResetKey,
  renderHeader,
  renderItem,
  ...listProps
}: SectionedListProps<Item>) => {
  const list = useRef<FlashListRef<SectionRow<Item>>>(null);
  useScrollToTop(list);

  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  return (
    <FlashList
      ref={list}
      tabIndex={0}
      data={rows}
      keyExtractor={row => row.key}
      getItemType={row => row.type}
      renderItem={({ item: row }) =>
        row.type === 'header'
          ? renderHeader(row.firstItem)
          : renderItem(row.item, { isFirst: row.isFirst, isLast: row.isLast })
      }
      maintainVisibleContentPosition={UNANCHORED}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      {...listProps}
    />
  );
};

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xl },
});
