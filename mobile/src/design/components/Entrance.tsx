import type { ReactNode } from 'react';
import Animated, { FadeInDown } from 'react-native-reanimated';

const DURATION_MS = 280;
const STAGGER_MS = 50;

/** Fades `children` in once, on mount, delayed by the position `index` among its siblings. */
export function Entrance({
  index = 0,
  children,
}: {
  index?: number;
  children: ReactNode;
}): ReactNode {
  return (
    <Animated.View entering={FadeInDown.duration(DURATION_MS).delay(index * STAGGER_MS)}>
      {children}
    </Animated.View>
  );
}
