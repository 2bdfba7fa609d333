import { useEffect } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { useThemedStyles } from '../../context/AppearanceProvider';
import { radii, spacing } from '../../theme/metrics';
import type { ColorPalette } from '../../theme/palettes';

const LINE_WIDTHS: DimensionValue[] = ['92%', '70%', '82%', '54%'];
const PULSE_DURATION_MS = 800;

/** Pulsing bars in place of text. Reanimated stops the pulse under reduced motion. */
export const PlaceholderLines = ({ lineCount = LINE_WIDTHS.length }) => {
  const styles = useThemedStyles(createStyles);
  const opacity = useSharedValue(0.45);

  useEffect(() => {
    opacity.value = withRepeat(
      withTiming(1, { duration: PULSE_DURATION_MS }),
      -1,
      true,
    );
  }, [opacity]);

  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.value }));

  return (
    <Animated.View style={[styles.lines, pulseStyle]}>
      {LINE_WIDTHS.slice(0, lineCount).map((width, index) => (
        <View key={index} style={[styles.line, { width }]} />
      ))}
    </Animated.View>
  );
};

const createStyles = (palette: ColorPalette) =>
  StyleSheet.create({
    lines: { gap: spacing.md, paddingVertical: spacing.xs },
    line: {
      height: 10,
      borderRadius: radii.round,
      backgroundColor: palette.border,
    },
  });
