import type { ReactNode } from 'react';
import { View } from 'react-native';
import { PieChart } from 'react-native-gifted-charts';
import { useTheme } from '../themeContext';
import type { ColorPair } from '../themes';

const INNER_RADIUS_RATIO = 0.7;

interface ProgressRingProps {
  /** From 0 to 1. */
  ratio: number;
  tone: ColorPair;
  size: number;
}

/** For use on a card. Screen readers skip it, so state its value beside it. */
export function ProgressRing({ ratio, tone, size }: ProgressRingProps): ReactNode {
  const { colors } = useTheme();
  const radius = size / 2;
  const slices = [
    { value: ratio, color: tone.color },
    { value: 1 - ratio, color: tone.tint },
  ];
  return (
    <View aria-hidden style={{ width: size, height: size, pointerEvents: 'none' }}>
      <PieChart
        donut
        data={slices.filter(({ value }) => value > 0)}
        radius={radius}
        innerRadius={radius * INNER_RADIUS_RATIO}
        innerCircleColor={colors.card}
      />
    </View>
  );
}
