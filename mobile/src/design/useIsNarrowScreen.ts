import { useWindowDimensions } from 'react-native';

const REGULAR_PHONE_WIDTH = 390;

/** True when a line holds less text than on a regular phone at the default text size. */
export function useIsNarrowScreen(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < REGULAR_PHONE_WIDTH;
}
