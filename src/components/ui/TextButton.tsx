import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/metrics';
import type { ColorName } from '../../theme/palettes';
import { AppText } from './AppText';
import { TouchTarget } from './TouchTarget';

interface TextButtonProps {
  label: string;
  onPress: () => void;
  color?: ColorName;
}

export const TextButton = ({
  label,
  onPress,
  color = 'primary',
}: TextButtonProps) => (
  <TouchTarget onPress={onPress} style={styles.button}>
    <AppText variant="bodyStrong" color={color}>
      {label}
    </AppText>
  </TouchTarget>
);

const styles = StyleSheet.create({
  button: { paddingHorizontal: spacing.xs },
});
