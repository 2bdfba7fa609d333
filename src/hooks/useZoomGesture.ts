import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import {
  clamp,
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { MOTION_DURATION_MS } from '../theme/metrics';
import type { Size } from '../types/geometry';

/** At full zoom the image is this many frames wide. */
const MAX_FRAME_WIDTHS = 3;

const TIMING = { duration: MOTION_DURATION_MS };

/**
 * Pinch, drag and double-tap for an image that is centred in `frame`.
 * `fitScale` is the scale at which all of `image` is visible.
 */
export function useZoomGesture(image: Size, frame: Size, fitScale: number) {
  const zoom = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);
  const isZoomed = useDerivedValue(() => zoom.value > 1);

  const fittedWidth = image.width * fitScale;
  const fittedHeight = image.height * fitScale;
  const fillZoom = Math.max(2, frame.width / fittedWidth);
  const maxZoom = (frame.width * MAX_FRAME_WIDTHS) / fittedWidth;

  function clampOffset(x: number, y: number, atZoom: number) {
    'worklet';
    const maxX = Math.max(0, (fittedWidth * atZoom - frame.width) / 2);
    const maxY = Math.max(0, (fittedHeight * atZoom - frame.height) / 2);
    return { x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) };
  }

  /** The offset that keeps the frame point (`focalX`, `focalY`) still at `nextZoom`. */
  function getOffsetAtZoom(nextZoom: number, focalX: number, focalY: number) {
    'worklet';
    const ratio = nextZoom / zoom.value;
    const x = focalX - frame.width / 2;
    const y = focalY - frame.height / 2;
    return clampOffset(
      x + (offsetX.value - x) * ratio,
      y + (offsetY.value - y) * ratio,
      nextZoom,
    );
  }

  const pinch = usePinchGesture({
    testID: 'screenshot-pinch',
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      'worklet';
      const nextZoom = clamp(zoom.value * scaleChange, 1, maxZoom);
      const offset = getOffsetAtZoom(nextZoom, focalX, focalY);
      zoom.value = nextZoom;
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
        zoom.value,
      );
      offsetX.value = offset.x;
      offsetY.value = offset.y;
    },
  });

  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    onActivate: ({ x, y }) => {
      'worklet';
      const nextZoom = isZoomed.value ? 1 : fillZoom;
      const offset = getOffsetAtZoom(nextZoom, x, y);
      zoom.value = withTiming(nextZoom, TIMING);
      offsetX.value = withTiming(offset.x, TIMING);
      offsetY.value = withTiming(offset.y, TIMING);
    },
  });

  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.value },
      { translateY: offsetY.value },
      { scale: fitScale * zoom.value },
    ],
  }));

  return { gesture: useSimultaneousGestures(pinch, pan, doubleTap), zoomStyle };
}
