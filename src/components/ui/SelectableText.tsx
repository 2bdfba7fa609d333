import { Platform, StyleSheet, Text, TextInput } from 'react-native';
import { useThemedStyles } from '../../context/AppearanceProvider';
import type { ColorPalette } from '../../theme/palettes';
import { typography } from '../../theme/typography';

/**
 * Text of which the user can select any part. On iOS a selectable `Text`
 * copies only as a whole, and on Android a read-only `TextInput` is disabled.
 */
export const SelectableText = ({ text }: { text: string }) => {
  const styles = useThemedStyles(createStyles);
  return Platform.OS === 'ios' ? (
    <TextInput
      testID="selectable-text"
      value={text}
      multiline
      editable={false}
      scrollEnabled={false}
      style={styles.text}
    />
  ) : (
    <Text testID="selectable-text" selectable style={styles.text}>
      {text}
    </Text>
  );
};

const createStyles = (palette: ColorPalette) =>
  StyleSheet.create({
    text: { ...typography.paragraph, color: palette.text, paddingVertical: 0 },
  });
