import { Text, type TextProps } from 'react-native';
import { usePalette } from '../../context/AppearanceProvider';
import type { ColorName } from '../../theme/palettes';
import { typography, type TextVariant } from '../../theme/typography';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
}

export const AppText = ({
  variant = 'body',
  color = 'text',
  style,
  ...textProps
}: AppTextProps) => {
  const palette = usePalette();
  return (
    <Text
      style={[typography[variant], { color: palette[color] }, style]}
      {...textProps}
    />
  );
};
