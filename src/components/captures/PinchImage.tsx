import { Image, PixelRatio, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { usePalette } from '../../context/AppearanceProvider';
import { useZoomGesture } from '../../hooks/useZoomGesture';
import { radii, spacing } from '../../theme/metrics';
import type { Size } from '../../types/geometry';

/** The space between the fitted image and its frame. */
export const IMAGE_MARGIN = spacing.md;

/** Android downsamples unless told not to, but it cannot draw a much larger bitmap than this. */
const MAX_FULL_SIZE_PIXELS = 16_000_000;

interface PinchImageProps {
  uri: string;
  pixelSize: Size;
  frame: Size;
}

/**
 * Shows all of an image in `frame`, with pinch to zoom. Images are decoded at
 * their layout size, so it is laid out at full size and scaled down.
 */
export const PinchImage = ({ uri, pixelSize, frame }: PinchImageProps) => {
  const size = {
    width: pixelSize.width / PixelRatio.get(),
    height: pixelSize.height / PixelRatio.get(),
  };
  const fitScale = Math.min(
    (frame.width - 2 * IMAGE_MARGIN) / size.width,
    (frame.height - 2 * IMAGE_MARGIN) / size.height,
  );
  const { gesture, zoomStyle } = useZoomGesture(size, frame, fitScale);
  const isOversized = pixelSize.width * pixelSize.height > MAX_FULL_SIZE_PIXELS;
  const outline = {
    borderColor: usePalette().border,
    borderWidth: 1 / fitScale,
    borderRadius: radii.md / fitScale,
  };
  const position = {
    left: (frame.width - size.width) / 2,
    top: (frame.height - size.height) / 2,
  };

  return (
    <GestureDetector gesture={gesture}>
      <View style={frame}>
        <Animated.View
          testID="zoomed-image"
          style={[styles.image, position, zoomStyle]}
        >
          <Image
            source={{ uri }}
            alt="Screenshot"
            resizeMethod={isOversized ? 'resize' : 'none'}
            style={[size, outline]}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  image: { position: 'absolute', pointerEvents: 'none' },
});
