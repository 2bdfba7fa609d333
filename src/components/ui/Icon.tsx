import { Ionicons } from '@react-native-vector-icons/ionicons/static';
import type { ComponentProps } from 'react';
import { usePalette } from '../../context/AppearanceProvider';
import { iconSizes } from '../../theme/metrics';
import type { ColorName } from '../../theme/palettes';

export type IconName = ComponentProps<typeof Ionicons>['name'];

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: keyof typeof iconSizes;
}

/** Always decorative: the surrounding control carries the label. */
export const Icon = ({
  name,
  color = 'secondaryText',
  size = 'lg',
}: IconProps) => {
  const palette = usePalette();
  return (
    <Ionicons
      name={name}
      color={palette[color]}
      size={iconSizes[size]}
      aria-hidden
    />
  );
};
