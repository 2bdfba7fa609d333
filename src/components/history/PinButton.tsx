import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { usePalette } from '../../context/AppearanceProvider';
import { useRecordActions } from '../../hooks/useRecordActions';
import { iconSizes, MOTION_DURATION_MS } from '../../theme/metrics';
import type { HistoryRecord } from '../../types/history';
import { IconButton } from '../ui/IconButton';

/** A thumbtack, which Ionicons lacks. */
const PIN_PATH = 'M8.5 3.5h7l-1 6 3.5 3.5v1.5H6V13l3.5-3.5zM12 14.5V21';

interface PinButtonProps {
  record: HistoryRecord;
  /** What screen readers call the record. */
  name: string;
}

export const PinButton = ({ record, name }: PinButtonProps) => {
  const palette = usePalette();
  const { togglePin } = useRecordActions();
  const isPinned = record.pinnedAt !== null;

  const tiltStyle = useAnimatedStyle(() => ({
    transform: [
      {
        rotate: withTiming(isPinned ? '0deg' : '40deg', {
          duration: MOTION_DURATION_MS,
        }),
      },
    ],
  }));

  return (
    <IconButton
      label={`${isPinned ? 'Unpin' : 'Pin'} ${name}`}
      onPress={() => togglePin(record)}
    >
      <Animated.View style={tiltStyle}>
        <Svg width={iconSizes.lg} height={iconSizes.lg} viewBox="0 0 24 24">
          <Path
            d={PIN_PATH}
            fill={isPinned ? palette.primary : 'none'}
            stroke={isPinned ? palette.primary : palette.mutedText}
            strokeWidth={1.6}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      </Animated.View>
    </IconButton>
  );
};
