import { Image, PixelRatio, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { usePalette } from '../../context/AppearanceProvider';
import { useZoomGesture } from '../../hooks/useZoomGesture';
import { radii, spacing } from '../../theme/metrics';
import type { Size } from '../../types/geometry';

/** The space between the fitted image and its frame. */
export const IMAGE_MARGIN = spacing.md;

/** A narrower screenshot cannot be read, so a tall one starts cropped at this width. */
const MIN_START_WIDTH = 200;

/** Android downsamples unless told not to, but it cannot draw a much larger bitmap than this. */
const MAX_FULL_SIZE_PIXELS = 16_000_000;

interface PinchImageProps {
  uri: string;
  pixelSize: Size;
  frame: Size;
}

/**
 * Shows an image in `frame`, with pinch to zoom. Images are decoded at
 * their layout size, so it is laid out at full size and scaled down.
 */
export const PinchImage = ({ uri, pixelSize, frame }: PinchImageProps) => {
  const size = {
    width: pixelSize.width / PixelRatio.get(),
    height: pixelSize.height / PixelRatio.get(),
  };
  const startScale = Math.min(
    (frame.width - 2 * IMAGE_MARGIN) / size.width,
    Math.max(
      (frame.height - 2 * IMAGE_MARGIN) / size.height,
      MIN_START_WIDTH / size.width,
    ),
  );
  const { gesture, isZoomed, zoomStyle } = useZoomGesture(
    size,
    frame,
    startScale,
    IMAGE_MARGIN,
  );
  const isOversized = pixelSize.width * pixelSize.height > MAX_FULL_SIZE_PIXELS;
  const outline = {
    borderColor: usePalette().border,
    borderWidth: 1 / startScale,
    borderRadius: radii.md / startScale,
  };
  const position = {
    left: (frame.width - size.width) / 2,
    top: (frame.height - size.height) / 2,
  };

  return (
    <GestureDetector
      gesture={gesture}
      touchAction={isZoomed ? 'none' : 'pan-y'}
    >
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
