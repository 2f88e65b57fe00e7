import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import { STROKES } from './ChartSeriesLayer';

interface LineSwatchProps {
  variant: keyof typeof STROKES;
  color: string;
}

/** A sample of a series' stroke, for a legend. */
export function LineSwatch({ variant, color }: LineSwatchProps): ReactNode {
  return (
    <Svg aria-hidden width={22} height={4}>
      <Path d="M2,2H20" stroke={color} strokeLinecap="round" {...STROKES[variant]} />
    </Svg>
  );
}
