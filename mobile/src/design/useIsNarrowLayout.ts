import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 375;

/** True when the window is narrower than `minWidth` points, scaled by the system text size. */
export function useIsNarrowLayout(minWidth = MIN_REGULAR_WIDTH): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width < minWidth * Math.max(fontScale, 1);
}
