import { useContext } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { PressLockContext } from '../../context/PressLockContext';
import { MIN_TARGET_SIZE } from '../../theme/metrics';

export interface TouchTargetProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a button role, the minimum size and a pressed state. */
export const TouchTarget = ({ style, ...pressableProps }: TouchTargetProps) => {
  const isLocked = useContext(PressLockContext);
  return (
    <Pressable
      role="button"
      disabled={isLocked}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
};

const styles = StyleSheet.create({
  target: {
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    justifyContent: 'center',
  },
  pressed: { opacity: 0.55 },
});
