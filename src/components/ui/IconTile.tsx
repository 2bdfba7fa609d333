import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../context/AppearanceProvider';
import { radii } from '../../theme/metrics';
import { toTint, type ColorName } from '../../theme/palettes';
import { Icon, type IconName } from './Icon';

const SHAPES = {
  small: { side: 34, borderRadius: radii.sm, iconSize: 'md' },
  regular: { side: 40, borderRadius: radii.md, iconSize: 'lg' },
  round: { side: 40, borderRadius: radii.round, iconSize: 'md' },
  large: { side: 56, borderRadius: radii.lg, iconSize: 'xl' },
} as const;

interface IconTileProps {
  name: IconName;
  color: ColorName;
  shape?: keyof typeof SHAPES;
}

export const IconTile = ({ name, color, shape = 'regular' }: IconTileProps) => {
  const backgroundColor = toTint(usePalette()[color]);
  const { side, borderRadius, iconSize } = SHAPES[shape];
  return (
    <View
      style={[
        styles.tile,
        { width: side, height: side, borderRadius, backgroundColor },
      ]}
    >
      <Icon name={name} color={color} size={iconSize} />
    </View>
  );
};

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
