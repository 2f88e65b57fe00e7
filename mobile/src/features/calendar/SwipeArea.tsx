import type { ReactNode } from 'react';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { createHorizontalPan, spacing } from '../../design';

const SWIPE_DISTANCE = 60;
/** A flick counts as the distance that its velocity covers in this time. */
const FLICK_DURATION_SECONDS = 0.1;
const MAX_OFFSET = spacing.lg;
const MAX_FADE = 0.6;

interface SwipeAreaProps {
  /** Receives 1 for a swipe to the left and -1 for a swipe to the right. */
  onSwipe: (direction: number) => void;
  children: ReactNode;
}

/** `children` follow the finger, and after a swipe they return from the opposite side. */
export function SwipeArea({ onSwipe, children }: SwipeAreaProps): ReactNode {
  const progress = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: 1 - MAX_FADE * Math.abs(progress.get()),
    transform: [{ translateX: MAX_OFFSET * progress.get() }],
  }));

  const pan = createHorizontalPan()
    .onUpdate(({ translationX }) => progress.set(Math.tanh(translationX / SWIPE_DISTANCE)))
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      const distance = translationX + velocityX * FLICK_DURATION_SECONDS;
      if (isCompleted && Math.abs(distance) >= SWIPE_DISTANCE) {
        const direction = -Math.sign(distance);
        progress.set(withSequence(withTiming(direction, { duration: 0 }), withTiming(0)));
        onSwipe(direction);
      } else {
        progress.set(withTiming(0));
      }
    });

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <Animated.View style={animatedStyle}>{children}</Animated.View>
    </GestureDetector>
  );
}
