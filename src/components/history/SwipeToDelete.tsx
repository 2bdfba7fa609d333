import { useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import { useThemedStyles } from '../../context/AppearanceProvider';
import { useRecordActions } from '../../hooks/useRecordActions';
import { spacing } from '../../theme/metrics';
import type { ColorPalette } from '../../theme/palettes';
import type { RecordKey } from '../../types/history';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

const DELETE_THRESHOLD = 96;
const SPRING = { mass: 1, stiffness: 600, damping: 40 };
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

const DeleteBackground = () => {
  const styles = useThemedStyles(createStyles);
  return (
    <View aria-hidden style={styles.background}>
      <Icon name="trash-outline" color="onPrimary" size="md" />
      <AppText variant="bodyStrong" color="onPrimary">
        Delete
      </AppText>
    </View>
  );
};

const renderDeleteBackground = () => <DeleteBackground />;

export const SwipeToDelete = ({ record, children }: SwipeToDeleteProps) => {
  const styles = useThemedStyles(createStyles);
  const { deleteWithUndo } = useRecordActions();
  const swipeable = useRef<SwipeableMethods>(null);
  const [isSwiping, setIsSwiping] = useState(false);

  // The list recycles a swiped row for another record.
  useLayoutEffect(() => {
    swipeable.current?.reset();
    setIsSwiping(false);
  }, [record.id]);

  async function handleDelete(): Promise<void> {
    if (!(await deleteWithUndo(record))) {
      swipeable.current?.close();
    }
  }

  return (
    <ReanimatedSwipeable
      ref={swipeable}
      rightThreshold={DELETE_THRESHOLD}
      overshootRight={false}
      animationOptions={SPRING}
      renderRightActions={renderDeleteBackground}
      onSwipeableOpenStartDrag={() => setIsSwiping(true)}
      onSwipeableClose={() => setIsSwiping(false)}
      onSwipeableOpen={handleDelete}
    >
      <View style={[styles.content, isSwiping && styles.inert]}>
        {children({
          accessibilityActions: ACCESSIBILITY_ACTIONS,
          onAccessibilityAction: handleDelete,
        })}
      </View>
    </ReanimatedSwipeable>
  );
};

const createStyles = (palette: ColorPalette) =>
  StyleSheet.create({
    content: { backgroundColor: palette.card },
    inert: { pointerEvents: 'none' },
    background: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'flex-end',
      gap: spacing.xs,
      paddingEnd: spacing.lg,
      backgroundColor: palette.danger,
    },
  });
