import { ScrollView, StyleSheet, View } from 'react-native';
import { useThemedStyles } from '../../context/AppearanceProvider';
import { radii, spacing } from '../../theme/metrics';
import type { ColorPalette } from '../../theme/palettes';
import type { ItemKind } from '../../types/detection';
import { AppText } from '../ui/AppText';
import { TouchTarget } from '../ui/TouchTarget';
import { KIND_PRESENTATION } from './kindPresentation';

const KINDS = [null, ...(Object.keys(KIND_PRESENTATION) as ItemKind[])];

interface KindFilterProps {
  selectedKind: ItemKind | null;
  onSelect: (kind: ItemKind | null) => void;
}

export const KindFilter = ({ selectedKind, onSelect }: KindFilterProps) => {
  const styles = useThemedStyles(createStyles);
  return (
    <View role="radiogroup" aria-label="Filter by kind">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.chips}
      >
        {KINDS.map(kind => {
          const isSelected = kind === selectedKind;
          return (
            <TouchTarget
              key={kind ?? 'all'}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onSelect(kind)}
            >
              <View style={[styles.chip, isSelected && styles.selectedChip]}>
                <AppText
                  variant="captionStrong"
                  color={isSelected ? 'background' : 'secondaryText'}
                >
                  {kind ? KIND_PRESENTATION[kind].filterName : 'All'}
                </AppText>
              </View>
            </TouchTarget>
          );
        })}
      </ScrollView>
    </View>
  );
};

const createStyles = (palette: ColorPalette) =>
  StyleSheet.create({
    chips: {
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      paddingTop: spacing.xs,
    },
    chip: {
      alignItems: 'center',
      paddingHorizontal: spacing.md + spacing.xxs,
      paddingVertical: spacing.sm - spacing.xxs,
      backgroundColor: palette.card,
      borderColor: palette.border,
      borderWidth: 1,
      borderRadius: radii.round,
    },
    selectedChip: { backgroundColor: palette.text, borderColor: palette.text },
  });
