import { useState } from 'react';
import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import {
  clamp,
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { MOTION_DURATION_MS } from '../theme/metrics';
import type { Size } from '../types/geometry';

/** At full zoom the image is this many frames wide. */
const MAX_FRAME_WIDTHS = 3;

const TIMING = { duration: MOTION_DURATION_MS };

/**
 * Pinch, drag and double-tap for an image that is centred in `frame`. It starts
 * top-aligned at `startScale`, and zooms out until all of it fits inside `margin`.
 */
export function useZoomGesture(
  image: Size,
  frame: Size,
  startScale: number,
  margin: number,
) {
  const fitScale = Math.min(
    startScale,
    (frame.height - 2 * margin) / image.height,
  );
  const maxScale = (frame.width * MAX_FRAME_WIDTHS) / image.width;
  const doubleTapScale = Math.max(2 * startScale, frame.width / image.width);

  function clampOffset(x: number, y: number, atScale: number) {
    'worklet';
    const maxX = Math.max(0, (image.width * atScale - frame.width) / 2);
    const maxY = Math.max(
      0,
      (image.height * atScale - frame.height) / 2 + margin,
    );
    return { x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) };
  }

  const startOffset = clampOffset(0, Infinity, startScale);
  const scale = useSharedValue(startScale);
  const offsetX = useSharedValue(startOffset.x);
  const offsetY = useSharedValue(startOffset.y);

  const [isZoomed, setIsZoomed] = useState(false);
  useAnimatedReaction(
    () => scale.value > startScale,
    (isAboveStart, wasAboveStart) => {
      if (isAboveStart !== Boolean(wasAboveStart)) {
        scheduleOnRN(setIsZoomed, isAboveStart);
      }
    },
  );

  /** The offset that keeps the frame point (`focalX`, `focalY`) still at `nextScale`. */
  function getOffsetAtScale(nextScale: number, focalX: number, focalY: number) {
    'worklet';
    const ratio = nextScale / scale.value;
    const x = focalX - frame.width / 2;
    const y = focalY - frame.height / 2;
    return clampOffset(
      x + (offsetX.value - x) * ratio,
      y + (offsetY.value - y) * ratio,
      nextScale,
    );
  }

  const pinch = usePinchGesture({
    testID: 'screenshot-pinch',
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      'worklet';
      const nextScale = clamp(scale.value * scaleChange, fitScale, maxScale);
      const offset = getOffsetAtScale(nextScale, focalX, focalY);
      scale.value = nextScale;
      offsetX.value = offset.x;
      offsetY.value = offset.y;
    },
  });

  // Until the image is zoomed, a drag scrolls the page.
  const pan = usePanGesture({
    enabled: isZoomed,
    onUpdate: ({ changeX, changeY }) => {
      'worklet';
      const offset = clampOffset(
        offsetX.value + changeX,
        offsetY.value + changeY,
        scale.value,
      );
      offsetX.value = offset.x;
      offsetY.value = offset.y;
    },
  });

  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    onActivate: ({ x, y }) => {
      'worklet';
      const nextScale = isZoomed ? startScale : doubleTapScale;
      const offset = isZoomed ? startOffset : getOffsetAtScale(nextScale, x, y);
      scale.value = withTiming(nextScale, TIMING);
      offsetX.value = withTiming(offset.x, TIMING);
      offsetY.value = withTiming(offset.y, TIMING);
    },
  });

  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.value },
      { translateY: offsetY.value },
      { scale: scale.value },
    ],
  }));

  return {
    gesture: useSimultaneousGestures(pinch, pan, doubleTap),
    isZoomed,
    zoomStyle,
  };
}
