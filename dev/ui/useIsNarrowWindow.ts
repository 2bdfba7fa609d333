import { useWindowDimensions } from 'react-native';

/** Matches the `max-width` media queries in styles/. */
const MAX_NARROW_WIDTH = 759;

export function useIsNarrowWindow(): boolean {
  return useWindowDimensions().width <= MAX_NARROW_WIDTH;
}
