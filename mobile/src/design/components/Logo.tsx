import { useId, type ReactNode } from 'react';
import Svg, { ClipPath, Defs, Path } from 'react-native-svg';
import { DECAY_CURVE_PATH, DROP_PATH } from '../logoPaths';
import { useTheme } from '../themeContext';
import type { ColorName } from '../themes';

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
