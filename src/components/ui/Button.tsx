import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useThemedStyles } from '../../context/AppearanceProvider';
import { radii, spacing } from '../../theme/metrics';
import type { ColorPalette } from '../../theme/palettes';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { TouchTarget } from './TouchTarget';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: 'primary' | 'secondary';
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
}

export const Button = ({
  label,
  onPress,
  variant = 'primary',
  icon,
  style,
}: ButtonProps) => {
  const styles = useThemedStyles(createStyles);
  const color = variant === 'primary' ? 'onPrimary' : 'text';
  return (
    <TouchTarget
      aria-label={label}
      onPress={onPress}
      style={[styles.button, styles[variant], style]}
    >
      {icon && <Icon name={icon} color={color} size="md" />}
      <AppText variant="button" color={color} style={styles.label}>
        {label}
      </AppText>
    </TouchTarget>
  );
};

const createStyles = (palette: ColorPalette) =>
  StyleSheet.create({
    button: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      minHeight: 50,
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.sm,
      borderRadius: radii.md,
    },
    primary: { backgroundColor: palette.primary },
    secondary: {
      backgroundColor: palette.card,
      borderColor: palette.border,
      borderWidth: 1,
    },
    label: { flexShrink: 1, textAlign: 'center' },
  });
