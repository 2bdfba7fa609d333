import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { usePalette } from '../../context/AppearanceProvider';
import { useImportState } from '../../hooks/useImportState';
import { MAX_BAR_FONT_SCALE, spacing } from '../../theme/metrics';
import { AppText } from '../ui/AppText';

/** Says that more rows are coming. It sits in the title bar, so the list never shifts for it. */
export const ReadingIndicator = () => {
  const palette = usePalette();
  const progress = useImportState('progress');
  if (!progress) {
    return null;
  }
  const { position, totalCount } = progress;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={`Reading screenshot ${position} of ${totalCount}`}
      style={styles.indicator}
    >
      <ActivityIndicator aria-hidden color={palette.primary} />
      <AppText
        variant="captionStrong"
        color="mutedText"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      >
        {position} of {totalCount}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  indicator: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
