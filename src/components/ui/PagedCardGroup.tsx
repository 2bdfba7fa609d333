import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/metrics';
import { Card, type GroupPosition } from './Card';
import { TextButton } from './TextButton';

const ROWS_PER_PAGE = 20;

interface PagedCardGroupProps<Item> {
  items: Item[];
  /** Returns a `Card` at `position`, with a `key`. */
  renderRow: (item: Item, position: GroupPosition) => ReactElement;
}

/** Rows that join into one card inside a scroll view, where a long list cannot be virtualized. */
export const PagedCardGroup = <Item,>({
  items,
  renderRow,
}: PagedCardGroupProps<Item>) => {
  const [rowCount, setRowCount] = useState(ROWS_PER_PAGE);
  return (
    <>
      {items.slice(0, rowCount).map((item, index) =>
        renderRow(item, {
          isFirst: index === 0,
          isLast: index === items.length - 1,
        }),
      )}
      {items.length > rowCount && (
        <Card isFirst={false} style={styles.more}>
          <TextButton
            label="Show more"
            onPress={() => setRowCount(rowCount + ROWS_PER_PAGE)}
          />
        </Card>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  more: { paddingHorizontal: spacing.md },
});
