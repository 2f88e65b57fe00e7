import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESS_TIMING = { duration: 110 };

interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'children' | 'onPressIn' | 'onPressOut' | 'onPress'
> {
  'aria-label': string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: requires a label, and scales and fades while pressed. */
export function Touchable({
  role = 'button',
  onPress,
  style,
  ...pressableProps
}: TouchableProps): ReactNode {
  const pressProgress = useSharedValue(0);
  const pressStyle = useAnimatedStyle(() => ({
    opacity: 1 - 0.25 * pressProgress.get(),
    transform: [{ scale: 1 - 0.03 * pressProgress.get() }],
  }));

  return (
    <AnimatedPressable
      role={role}
      onPress={() => onPress()}
      onPressIn={() => pressProgress.set(withTiming(1, PRESS_TIMING))}
      onPressOut={() => pressProgress.set(withTiming(0, PRESS_TIMING))}
      style={[style, pressStyle]}
      {...pressableProps}
    />
  );
}
