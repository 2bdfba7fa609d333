import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/metrics';
import type { LiftedEntry } from '../../types/history';
import { Thumbnail } from '../captures/Thumbnail';
import { Badge } from '../ui/Badge';
import { TouchTarget } from '../ui/TouchTarget';

interface EntrySourceProps {
  entry: LiftedEntry;
  onPress: () => void;
}

/**
 * The badge of a link or the thumbnail of an item. It is a shortcut to the
 * row's kind button, which is the full-size target that screen readers use.
 */
export const EntrySource = ({ entry, onPress }: EntrySourceProps) => (
  <TouchTarget
    role="none"
    testID="entry-source"
    accessible={false}
    tabIndex={-1}
    hitSlop={spacing.sm}
    onPress={onPress}
    style={styles.source}
  >
    {entry.type === 'link' ? (
      <Badge label={`${entry.removalCount} removed ›`} color="success" />
    ) : (
      <Thumbnail assetId={entry.assetId} size="small" />
    )}
  </TouchTarget>
);

const styles = StyleSheet.create({ source: { minWidth: 0, minHeight: 0 } });
