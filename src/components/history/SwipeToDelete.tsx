import { useLayoutEffect, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useThemedStyles } from '../../context/AppearanceProvider';
import { PressLockContext } from '../../context/PressLockContext';
import { useRecordActions } from '../../hooks/useRecordActions';
import { useSwipeGesture } from '../../hooks/useSwipeGesture';
import { spacing } from '../../theme/metrics';
import type { ColorPalette } from '../../theme/palettes';
import type { RecordKey } from '../../types/history';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: 'Delete' }];

type DeleteActionProps = Pick<
  ViewProps,
  'accessibilityActions' | 'onAccessibilityAction'
>;

interface SwipeToDeleteProps {
  record: RecordKey;
  /** Spread the argument on the row's main control: it replaces the swipe for screen readers. */
  children: (deleteActionProps: DeleteActionProps) => ReactNode;
}

export const SwipeToDelete = ({ record, children }: SwipeToDeleteProps) => {
  const styles = useThemedStyles(createStyles);
  const { deleteWithUndo } = useRecordActions();

  async function handleDelete(): Promise<void> {
    if (!(await deleteWithUndo(record))) {
      resetSwipe();
    }
  }

  const { gesture, isSliding, rowStyle, backgroundStyle, resetSwipe } =
    useSwipeGesture(`swipe-${record.id}`, handleDelete);

  // The list recycles a swiped row for another record.
  useLayoutEffect(resetSwipe, [record.id, resetSwipe]);

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View>
        <Animated.View aria-hidden style={[styles.background, backgroundStyle]}>
          <Icon name="trash-outline" color="onPrimary" size="md" />
          <AppText variant="bodyStrong" color="onPrimary">
            Delete
          </AppText>
        </Animated.View>
        <Animated.View style={[styles.row, rowStyle]}>
          <PressLockContext value={isSliding}>
            {children({
              accessibilityActions: ACCESSIBILITY_ACTIONS,
              onAccessibilityAction: handleDelete,
            })}
          </PressLockContext>
        </Animated.View>
      </View>
    </GestureDetector>
  );
};

const createStyles = (palette: ColorPalette) =>
  StyleSheet.create({
    row: { backgroundColor: palette.card },
    background: {
      ...StyleSheet.absoluteFill,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'flex-end',
      gap: spacing.xs,
      paddingEnd: spacing.lg,
      backgroundColor: palette.danger,
    },
  });
