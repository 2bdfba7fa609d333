import { StyleSheet, View } from 'react-native';
import { useThemedStyles } from '../../context/AppearanceProvider';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { useSetting } from '../../hooks/useSetting';
import { radii, spacing } from '../../theme/metrics';
import type { ColorPalette } from '../../theme/palettes';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { TouchTarget } from '../ui/TouchTarget';

const OPTIONS = [
  { mode: 'system', label: 'System', icon: 'phone-portrait-outline' },
  { mode: 'light', label: 'Light', icon: 'sunny-outline' },
  { mode: 'dark', label: 'Dark', icon: 'moon-outline' },
] as const;

export const ThemePicker = () => {
  const styles = useThemedStyles(createStyles);
  const isNarrow = useIsNarrowLayout();
  const [selectedMode, setSelectedMode] = useSetting('theme');
  return (
    <View role="radiogroup" aria-label="Theme" style={styles.picker}>
      {OPTIONS.map(({ mode, label, icon }) => {
        const isSelected = mode === selectedMode;
        const color = isSelected ? 'text' : 'mutedText';
        return (
          <TouchTarget
            key={mode}
            role="radio"
            aria-checked={isSelected}
            onPress={() => setSelectedMode(mode)}
            style={[styles.option, isSelected && styles.selectedOption]}
          >
            {!isNarrow && <Icon name={icon} color={color} size="md" />}
            <AppText variant="label" color={color}>
              {label}
            </AppText>
          </TouchTarget>
        );
      })}
    </View>
  );
};

const createStyles = (palette: ColorPalette) =>
  StyleSheet.create({
    picker: {
      flexDirection: 'row',
      padding: spacing.xxs,
      backgroundColor: palette.inset,
      borderColor: palette.border,
      borderWidth: 1,
      borderRadius: radii.lg,
    },
    option: {
      flexGrow: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm - spacing.xxs,
      borderRadius: radii.md,
    },
    selectedOption: {
      backgroundColor: palette.card,
      boxShadow: `0 1px 3px ${palette.shadow}`,
    },
  });
