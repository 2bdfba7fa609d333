import { StyleSheet, View } from 'react-native';
import { usePalette, useThemedStyles } from '../../context/AppearanceProvider';
import { radii, spacing } from '../../theme/metrics';
import { toTint, type ColorPalette } from '../../theme/palettes';

/** Back to front. */
const SHEETS = [
  { color: 'success', translateX: -58, translateY: 8, rotate: '-10deg' },
  { color: 'confirmation', translateX: 58, translateY: 8, rotate: '10deg' },
  { color: 'primary', translateX: 0, translateY: 0, rotate: '0deg' },
] as const;

/** Three fanned screenshots, each with one highlighted value. */
export const ScreenshotsIllustration = () => {
  const palette = usePalette();
  const styles = useThemedStyles(createStyles);
  return (
    <View aria-hidden style={styles.illustration}>
      {SHEETS.map(({ color, translateX, translateY, rotate }) => (
        <View
          key={color}
          style={[
            styles.sheet,
            { transform: [{ translateX }, { translateY }, { rotate }] },
          ]}
        >
          <View style={[styles.header, { backgroundColor: palette[color] }]} />
          <View style={styles.line} />
          <View
            style={[styles.value, { backgroundColor: toTint(palette[color]) }]}
          >
            <View style={[styles.line, { backgroundColor: palette[color] }]} />
          </View>
          <View style={styles.line} />
          <View style={[styles.line, styles.shortLine]} />
        </View>
      ))}
    </View>
  );
};

const createStyles = (palette: ColorPalette) =>
  StyleSheet.create({
    illustration: { width: 72, height: 132, marginTop: spacing.sm },
    sheet: {
      position: 'absolute',
      width: 72,
      height: 120,
      gap: spacing.sm,
      overflow: 'hidden',
      backgroundColor: palette.card,
      borderColor: palette.border,
      borderWidth: 1,
      borderRadius: radii.md,
      boxShadow: `0 6px 16px ${palette.shadow}`,
    },
    header: { height: 28, marginBottom: spacing.xxs },
    line: {
      height: 4,
      marginHorizontal: spacing.sm,
      borderRadius: radii.round,
      backgroundColor: palette.border,
    },
    shortLine: { width: 32 },
    value: {
      marginHorizontal: spacing.sm,
      paddingVertical: spacing.sm - spacing.xxs,
      borderRadius: radii.xs,
    },
  });
