import isDeepEqual from 'fast-deep-equal';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { useTextActions } from '../../hooks/useTextActions';
import { MIN_TARGET_SIZE, spacing } from '../../theme/metrics';
import type { LiftedEntry } from '../../types/history';
import { getCopyText } from '../../usecases/quickActions';
import { ElapsedTime } from '../history/ElapsedTime';
import { PinButton } from '../history/PinButton';
import { SwipeToDelete } from '../history/SwipeToDelete';
import { AppText } from '../ui/AppText';
import { Card, type GroupPosition } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { IconTile } from '../ui/IconTile';
import { TouchTarget } from '../ui/TouchTarget';
import { describeEntry } from './describeEntry';
import { EntrySource } from './EntrySource';
import { QuickActionButton } from './QuickActionButton';

/** A longer value would wrap at the large size. */
const MAX_LARGE_VALUE_LENGTH = 15;

interface LiftedRowProps extends GroupPosition {
  entry: LiftedEntry;
  /** Opens the entry's source. Omitted on the source's own screen. */
  onOpen?: (entry: LiftedEntry) => void;
}

const LiftedRowView = ({ entry, onOpen, ...position }: LiftedRowProps) => {
  const { copyText } = useTextActions();
  const isNarrow = useIsNarrowLayout();
  const { icon, color, isUrl, title, caption } = describeEntry(entry);
  const isLarge = !isUrl && title.length <= MAX_LARGE_VALUE_LENGTH;
  const tile = <IconTile name={icon} color={color} />;

  return (
    <Card testID="lifted-row" {...position}>
      <SwipeToDelete record={entry}>
        {deleteActionProps => (
          <View style={[styles.row, isNarrow && styles.narrowRow]}>
            <View style={styles.kind}>
              {onOpen ? (
                <IconButton
                  label={`Details for ${title}`}
                  onPress={() => onOpen(entry)}
                >
                  {tile}
                </IconButton>
              ) : (
                tile
              )}
            </View>

            <TouchTarget
              accessibilityHint="Copies the value"
              onPress={() => copyText(getCopyText(entry))}
              style={styles.body}
              {...deleteActionProps}
            >
              <AppText
                variant={isLarge ? 'value' : 'longValue'}
                numberOfLines={isUrl ? 2 : undefined}
              >
                {title}
              </AppText>
              <View
                style={[
                  styles.details,
                  isNarrow && styles.narrowDetails,
                  entry.type === 'link' && styles.wrappingDetails,
                ]}
              >
                {onOpen && (
                  <EntrySource entry={entry} onPress={() => onOpen(entry)} />
                )}
                <AppText
                  variant="caption"
                  color="mutedText"
                  style={styles.caption}
                >
                  {caption}
                  {onOpen && (
                    <>
                      {' · '}
                      <ElapsedTime timestamp={entry.createdAt} />
                    </>
                  )}
                </AppText>
              </View>
            </TouchTarget>

            <View style={[styles.controls, isNarrow && styles.narrowControls]}>
              <PinButton record={entry} name={title} />
              <QuickActionButton entry={entry} name={title} />
            </View>
          </View>
        )}
      </SwipeToDelete>
    </Card>
  );
};

/** Queries return new objects, so rows compare by value and only changed ones render. */
export const LiftedRow = memo(LiftedRowView, isDeepEqual);

// In the narrow layout the value takes the full width, and the controls move to the caption's line.
const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
  },
  narrowRow: { alignItems: 'flex-start' },
  kind: {
    alignItems: 'center',
    width: MIN_TARGET_SIZE,
    paddingVertical: spacing.md,
  },
  body: {
    flex: 1,
    alignSelf: 'stretch',
    gap: spacing.xxs,
    paddingStart: spacing.sm,
    paddingVertical: spacing.md,
  },
  details: {
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: spacing.sm - spacing.xxs,
    rowGap: spacing.xxs,
  },
  narrowDetails: {
    minHeight: MIN_TARGET_SIZE - spacing.xs,
    marginEnd: 2 * MIN_TARGET_SIZE,
  },
  wrappingDetails: { flexWrap: 'wrap', alignContent: 'center' },
  caption: { flexShrink: 1 },
  controls: { flexDirection: 'row' },
  narrowControls: { position: 'absolute', end: spacing.sm, bottom: spacing.sm },
});
