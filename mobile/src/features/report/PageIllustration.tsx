import type { ReactNode } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import { useTheme } from '../../design';

/** A miniature of the summary page. */
export function PageIllustration(): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={72} height={96} viewBox="0 0 72 96" fill="none" strokeLinecap="round">
      <Rect x={6} y={6} width={66} height={90} rx={8} fill={colors.accentTint} />
      <Rect
        x={0.5}
        y={0.5}
        width={66}
        height={90}
        rx={8}
        fill={colors.card}
        stroke={colors.outline}
      />
      <Path d="M10 12h26" stroke={colors.accent} strokeWidth={4} />
      <Path d="M12 24h7m11 0h7m11 0h7" stroke={colors.inset} strokeWidth={8} />
      <Rect x={8} y={34} width={24} height={26} rx={3} fill={colors.inset} />
      <Rect x={34} y={34} width={25} height={26} rx={3} fill={colors.accentTint} />
      <Path d="M12 44c8-4 13 5 21 4s13 5 22 3" stroke={colors.accent} strokeWidth={2} />
      <Path d="M9 68h49M9 75h49M9 82h30" stroke={colors.outline} strokeWidth={2} />
    </Svg>
  );
}
