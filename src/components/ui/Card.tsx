import { StyleSheet, View, type ViewProps } from 'react-native';
import { useThemedStyles } from '../../context/AppearanceProvider';
import { radii } from '../../theme/metrics';
import type { ColorPalette } from '../../theme/palettes';

/** Where a row is in its group. Consecutive rows join into one card. */
export interface GroupPosition {
  isFirst?: boolean;
  isLast?: boolean;
}

export const Card = ({
  isFirst = true,
  isLast = true,
  style,
  ...viewProps
}: ViewProps & GroupPosition) => {
  const styles = useThemedStyles(createStyles);
  return (
    <View
      style={[
        styles.card,
        isFirst && styles.first,
        isLast && styles.last,
        style,
      ]}
      {...viewProps}
    />
  );
};

const createStyles = (palette: ColorPalette) =>
  StyleSheet.create({
    card: {
      overflow: 'hidden',
      backgroundColor: palette.card,
      borderColor: palette.border,
      borderWidth: 1,
      borderTopWidth: 0,
    },
    first: {
      borderTopWidth: 1,
      borderTopLeftRadius: radii.lg,
      borderTopRightRadius: radii.lg,
    },
    last: {
      borderBottomLeftRadius: radii.lg,
      borderBottomRightRadius: radii.lg,
    },
  });
