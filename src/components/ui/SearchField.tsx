import { StyleSheet, TextInput, View } from 'react-native';
import { usePalette, useThemedStyles } from '../../context/AppearanceProvider';
import { MIN_TARGET_SIZE, radii, spacing } from '../../theme/metrics';
import type { ColorPalette } from '../../theme/palettes';
import { typography } from '../../theme/typography';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

/** Bounds the number of search terms, each of which is an SQL parameter. */
const MAX_SEARCH_LENGTH = 200;

interface SearchFieldProps {
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
}

export const SearchField = ({
  placeholder,
  value,
  onChangeText,
}: SearchFieldProps) => {
  const palette = usePalette();
  const styles = useThemedStyles(createStyles);
  return (
    <View style={styles.field}>
      <Icon name="search-outline" color="mutedText" size="md" />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        placeholderTextColor={palette.mutedText}
        value={value}
        onChangeText={onChangeText}
        maxLength={MAX_SEARCH_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {value !== '' && (
        <IconButton label="Clear search" onPress={() => onChangeText('')}>
          <Icon name="close-circle" color="mutedText" size="md" />
        </IconButton>
      )}
    </View>
  );
};

const createStyles = (palette: ColorPalette) =>
  StyleSheet.create({
    field: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      marginHorizontal: spacing.lg,
      paddingStart: spacing.md,
      backgroundColor: palette.inset,
      borderColor: palette.border,
      borderWidth: 1,
      borderRadius: radii.md,
    },
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: MIN_TARGET_SIZE,
      padding: 0,
      outlineWidth: 0,
      outlineStyle: 'solid',
      color: palette.text,
      fontFamily: typography.paragraph.fontFamily,
      fontSize: typography.paragraph.fontSize,
    },
  });
