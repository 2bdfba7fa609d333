import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useThemedStyles } from '../../context/AppearanceProvider';
import {
  useToastControls,
  type Toast,
  type ToastTone,
} from '../../context/ToastProvider';
import { MOTION_DURATION_MS, radii, spacing } from '../../theme/metrics';
import type { ColorName, ColorPalette } from '../../theme/palettes';
import { AppText } from '../ui/AppText';
import { Icon, type IconName } from '../ui/Icon';
import { TextButton } from '../ui/TextButton';

const TONE_ICONS: Record<ToastTone, { name: IconName; color: ColorName }> = {
  success: { name: 'checkmark-circle', color: 'toastSuccess' },
  info: { name: 'information-circle', color: 'toastAction' },
  error: { name: 'alert-circle', color: 'toastDanger' },
};

const ENTERING = FadeIn.duration(MOTION_DURATION_MS);

export const ToastCard = ({ toast }: { toast: Toast }) => {
  const styles = useThemedStyles(createStyles);
  const { dismissToast } = useToastControls();

  function handleUndo(): void {
    dismissToast(toast.slot);
    toast.onUndo?.();
  }

  return (
    <Animated.View
      testID="toast"
      entering={ENTERING}
      style={[styles.card, !toast.onUndo && styles.passive]}
    >
      <Icon {...TONE_ICONS[toast.tone]} />
      <AppText variant="label" color="toastText" style={styles.message}>
        {toast.message}
      </AppText>
      {toast.onUndo && (
        <TextButton label="Undo" color="toastAction" onPress={handleUndo} />
      )}
    </Animated.View>
  );
};

const createStyles = (palette: ColorPalette) =>
  StyleSheet.create({
    card: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.xs,
      borderRadius: radii.lg,
      backgroundColor: palette.toast,
      boxShadow: `0 8px 24px ${palette.shadow}`,
    },
    passive: { alignSelf: 'center', maxWidth: '100%', pointerEvents: 'none' },
    message: { flexGrow: 1, flexShrink: 1, paddingVertical: spacing.sm },
  });
