import { useWindowDimensions } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

const MIN_REGULAR_WIDTH = 370;

/** True on a small phone or at a large font scale, where side-by-side content must stack. */
export function useIsNarrowLayout(): boolean {
  const { width } = useSafeAreaFrame();
  const { fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
