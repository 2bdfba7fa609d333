import { Image, PixelRatio, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useZoomGesture } from '../../hooks/useZoomGesture';
import type { Size } from '../../types/geometry';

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
    frame.width / size.width,
    frame.height / size.height,
  );
  const { gesture, zoomStyle } = useZoomGesture(size, frame, fitScale);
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
          <Image source={{ uri }} alt="Screenshot" style={size} />
        </Animated.View>
      </View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  image: { position: 'absolute', pointerEvents: 'none' },
});
