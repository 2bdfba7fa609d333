import { Text, type TextStyle } from 'react-native';
import type { TextRange } from '../../types/removal';
import { splitByRanges } from '../../utils/splitByRanges';
import { AppText, type AppTextProps } from './AppText';

interface HighlightedTextProps extends AppTextProps {
  text: string;
  /** The part of `text` to show. */
  window: TextRange;
  ranges: TextRange[];
  rangeStyle: TextStyle;
}

export const HighlightedText = ({
  text,
  window,
  ranges,
  rangeStyle,
  children,
  ...textProps
}: HighlightedTextProps) => (
  <AppText {...textProps}>
    {splitByRanges(text, ranges, window).map(segment =>
      segment.isInRange ? (
        <Text key={segment.start} style={rangeStyle}>
          {segment.text}
        </Text>
      ) : (
        segment.text
      ),
    )}
    {children}
  </AppText>
);
