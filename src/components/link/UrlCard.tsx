import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useThemedStyles } from '../../context/AppearanceProvider';
import { spacing } from '../../theme/metrics';
import { toTint, type ColorPalette } from '../../theme/palettes';
import type { TextRange } from '../../types/removal';
import { formatCount } from '../../utils/formatCount';
import { Card } from '../ui/Card';
import { HighlightedText } from '../ui/HighlightedText';
import { TextButton } from '../ui/TextButton';

const COLLAPSED_LENGTH = 280;

interface UrlCardProps {
  url: string;
  /** Given for an original URL, in which these ranges are struck through. */
  removedRanges?: TextRange[];
}

export const UrlCard = ({ url, removedRanges }: UrlCardProps) => {
  const styles = useThemedStyles(createStyles);
  const [isExpanded, setIsExpanded] = useState(false);
  const isLong = url.length > COLLAPSED_LENGTH;
  const isTruncated = isLong && !isExpanded;

  return (
    <Card style={styles.card}>
      <HighlightedText
        testID={removedRanges ? 'original-url' : 'clean-url'}
        variant={removedRanges ? 'code' : 'longValue'}
        color={removedRanges ? 'secondaryText' : 'text'}
        text={url}
        window={{ start: 0, end: isTruncated ? COLLAPSED_LENGTH : url.length }}
        ranges={removedRanges ?? []}
        rangeStyle={styles.removed}
      >
        {isTruncated && '…'}
      </HighlightedText>
      {isLong && (
        <View style={styles.toggle}>
          <TextButton
            label={
              isExpanded
                ? 'Show less'
                : `Show all ${formatCount(url.length, 'character')}`
            }
            onPress={() => setIsExpanded(!isExpanded)}
          />
        </View>
      )}
    </Card>
  );
};

const createStyles = (palette: ColorPalette) =>
  StyleSheet.create({
    card: { padding: spacing.lg },
    removed: {
      color: palette.danger,
      backgroundColor: toTint(palette.danger),
      textDecorationLine: 'line-through',
    },
    toggle: {
      alignSelf: 'flex-start',
      marginStart: -spacing.xs,
      marginBottom: -spacing.md,
    },
  });
