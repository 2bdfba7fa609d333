import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { useThemedStyles } from '../../context/AppearanceProvider';
import { useSetting } from '../../hooks/useSetting';
import { MOTION_DURATION_MS, radii, spacing } from '../../theme/metrics';
import type { ColorPalette } from '../../theme/palettes';
import { SettingsRow, type SettingsRowProps } from './SettingsRow';

const THUMB_SIZE = 26;
const THUMB_TRAVEL = 20;

interface SwitchRowProps extends SettingsRowProps {
  setting: 'autoClean' | 'autoImport';
}

export const SwitchRow = ({ setting, ...rowProps }: SwitchRowProps) => {
  const styles = useThemedStyles(createStyles);
  const [isOn, setIsOn] = useSetting(setting);

  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      {
        translateX: withTiming(isOn ? THUMB_TRAVEL : 0, {
          duration: MOTION_DURATION_MS,
        }),
      },
    ],
  }));

  return (
    <SettingsRow
      {...rowProps}
      role="switch"
      aria-checked={isOn}
      onPress={() => setIsOn(!isOn)}
      accessory={
        <View style={[styles.track, isOn && styles.activeTrack]}>
          <Animated.View style={[styles.thumb, thumbStyle]} />
        </View>
      }
    />
  );
};

const createStyles = (palette: ColorPalette) =>
  StyleSheet.create({
    track: {
      padding: spacing.xxs,
      paddingRight: spacing.xxs + THUMB_TRAVEL,
      borderRadius: radii.round,
      backgroundColor: palette.track,
    },
    activeTrack: { backgroundColor: palette.primary },
    thumb: {
      width: THUMB_SIZE,
      height: THUMB_SIZE,
      borderRadius: radii.round,
      backgroundColor: palette.thumb,
    },
  });
