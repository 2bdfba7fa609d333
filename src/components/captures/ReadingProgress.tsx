import { StyleSheet, View } from 'react-native';
import { useThemedStyles } from '../../context/AppearanceProvider';
import { radii, spacing } from '../../theme/metrics';
import type { ColorPalette } from '../../theme/palettes';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';

interface ReadingProgressProps {
  position: number;
  totalCount: number;
}

export const ReadingProgress = ({
  position,
  totalCount,
}: ReadingProgressProps) => {
  const styles = useThemedStyles(createStyles);
  const label = `Reading ${position} of ${totalCount}`;
  // The bar stops halfway through the screenshot that is being read.
  const percent = ((position - 0.5) / totalCount) * 100;
  return (
    <Card accessible role="progressbar" aria-label={label} style={styles.card}>
      <AppText variant="label">{label}</AppText>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${percent}%` }]} />
      </View>
    </Card>
  );
};

const createStyles = (palette: ColorPalette) =>
  StyleSheet.create({
    card: {
      gap: spacing.sm,
      marginTop: spacing.md,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.md,
    },
    track: { borderRadius: radii.round, backgroundColor: palette.inset },
    fill: {
      height: 4,
      borderRadius: radii.round,
      backgroundColor: palette.primary,
    },
  });
