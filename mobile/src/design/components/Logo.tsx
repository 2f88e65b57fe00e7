import { useId, type ReactNode } from 'react';
import Svg, { ClipPath, Defs, Path } from 'react-native-svg';
import { useTheme } from '../themeContext';
import type { ColorName } from '../themes';

const DROP_PATH = 'M32 5C32 5 12 27 12 40a20 20 0 0 0 40 0C52 27 32 5 32 5Z';
const DECAY_CURVE_PATH = 'M8 20C18 36 30 42 56 43V64H8Z';

export function Logo({ size, color = 'accent' }: { size: number; color?: ColorName }): ReactNode {
  const fill = useTheme().colors[color];
  const clipPathId = useId();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 64 64">
      <Defs>
        <ClipPath id={clipPathId}>
          <Path d={DROP_PATH} />
        </ClipPath>
      </Defs>
      <Path d={DROP_PATH} fill={fill} opacity={0.35} />
      <Path d={DECAY_CURVE_PATH} fill={fill} clipPath={`url(#${clipPathId})`} />
    </Svg>
  );
}
