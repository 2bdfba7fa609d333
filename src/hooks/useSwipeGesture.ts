import { useCallback, useState } from 'react';
import { usePanGesture } from 'react-native-gesture-handler';
import {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { MAX_CONTENT_WIDTH, MOTION_DURATION_MS } from '../theme/metrics';

/** A drag becomes a swipe after this distance to the left, unless it scrolls first. */
const ACTIVATION_DISTANCE = 12;

/** A released row leaves when its offset, projected ahead by its velocity, passes this. */
const COMMIT_DISTANCE = 110;
const PROJECTION_SECONDS = 0.05;

const TIMING = { duration: MOTION_DURATION_MS };

/**
 * A left swipe that slides a row out and then calls `onSwipe`. ReanimatedSwipeable
 * does not report a cancelled drag, which `isSliding` depends on.
 */
export function useSwipeGesture(testID: string, onSwipe: () => void) {
  const offsetX = useSharedValue(0);
  const [isSliding, setIsSliding] = useState(false);

  // A timer outlasts the release even when reduced motion skips the animation.
  function finishSliding(): void {
    setTimeout(() => setIsSliding(false), MOTION_DURATION_MS);
  }

  const gesture = usePanGesture({
    testID,
    activeOffsetX: -ACTIVATION_DISTANCE,
    failOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onActivate: () => {
      'worklet';
      scheduleOnRN(setIsSliding, true);
    },
    onUpdate: ({ translationX }) => {
      'worklet';
      offsetX.value = Math.min(0, translationX);
    },
    onDeactivate: ({ canceled, translationX, velocityX }) => {
      'worklet';
      scheduleOnRN(finishSliding);
      const projectedX = translationX + velocityX * PROJECTION_SECONDS;
      const isCommitted = !canceled && projectedX <= -COMMIT_DISTANCE;
      const targetX = isCommitted ? -MAX_CONTENT_WIDTH : 0;
      offsetX.value = withTiming(targetX, TIMING, isFinished => {
        if (isFinished && isCommitted) {
          scheduleOnRN(onSwipe);
        }
      });
    },
  });

  const rowStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offsetX.value }],
  }));

  // At rest the background would show through the antialiased corners of the row.
  const backgroundStyle = useAnimatedStyle(() => ({
    opacity: offsetX.value < 0 ? 1 : 0,
  }));

  const resetSwipe = useCallback(() => {
    offsetX.value = 0;
  }, [offsetX]);

  return { gesture, isSliding, rowStyle, backgroundStyle, resetSwipe };
}
