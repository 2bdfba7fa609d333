import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../context/AppearanceProvider';
import { radii, spacing } from '../../theme/metrics';
import { toTint, type ColorName } from '../../theme/palettes';
import { AppText } from './AppText';

interface BadgeProps {
  label: string;
  color: ColorName;
}

export const Badge = ({ label, color }: BadgeProps) => {
  const backgroundColor = toTint(usePalette()[color]);
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      <AppText variant="badge" color={color}>
        {label}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  badge: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: radii.round,
  },
});
