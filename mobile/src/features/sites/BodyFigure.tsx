import type { InjectionSite } from '@halflight/core/records';
import { useId, type ReactNode } from 'react';
import Svg, { Circle, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { useTheme } from '../../design';
import {
  BODY_DETAIL_PATHS,
  BODY_HEIGHT,
  BODY_OUTLINE_PATH,
  BODY_WIDTH,
  MIDDLE_LEADER_PATH,
  SITE_REGIONS,
  type BodyView,
  type SiteRegion,
} from './bodyGeometry';

const FADE_HEIGHT = 20;
const CHECK_MARK_PATH = 'M-3.5,0L-1,2.6L3.5,-2.6';
const CLOCK_HANDS_PATH = 'M0,-2.2V0L1.6,1';

export interface SiteAppearance {
  caption: string;
  isRecent: boolean;
  /** From 0, the tint, to 1, the accent color. */
  intensity: number;
  isSelected: boolean;
}

interface BodyFigureProps {
  view: BodyView;
  /** Points per viewBox unit. */
  scale: number;
  getAppearance: (site: InjectionSite) => SiteAppearance;
}

export function BodyFigure({ view, scale, getAppearance }: BodyFigureProps): ReactNode {
  const { colors } = useTheme();
  const gradientId = useId();
  const left = -BODY_WIDTH / 2;

  return (
    <Svg
      width={BODY_WIDTH * scale}
      height={BODY_HEIGHT * scale}
      viewBox={`${left} 0 ${BODY_WIDTH} ${BODY_HEIGHT}`}
    >
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={colors.card} stopOpacity={0} />
          <Stop offset={1} stopColor={colors.card} />
        </LinearGradient>
      </Defs>
      <G stroke={colors.outline} strokeWidth={0.8} strokeLinecap="round" fill="none">
        <Path d={BODY_OUTLINE_PATH} fill={colors.inset} />
        <Path d={BODY_DETAIL_PATHS[view]} />
        {view === 'front' && <Path d={MIDDLE_LEADER_PATH} stroke={colors.secondary} />}
      </G>
      <Rect
        x={left}
        y={BODY_HEIGHT - FADE_HEIGHT}
        width={BODY_WIDTH}
        height={FADE_HEIGHT}
        fill={`url(#${gradientId})`}
      />
      {SITE_REGIONS[view].map((region) => (
        <SiteShape key={region.site} region={region} appearance={getAppearance(region.site)} />
      ))}
    </Svg>
  );
}

function SiteShape({
  region: { path, center, side },
  appearance: { isRecent, intensity, isSelected },
}: {
  region: SiteRegion;
  appearance: SiteAppearance;
}): ReactNode {
  const { colors, tones } = useTheme();
  const { color, tint } = isRecent && intensity === 0 ? tones.notice : tones.accent;
  const scaleX = side === 'left' ? -1 : 1;

  return (
    <G strokeLinecap="round" strokeLinejoin="round">
      <G transform={`scale(${scaleX} 1)`}>
        <Path d={path} fill={tint} />
        <Path d={path} fill={color} fillOpacity={intensity} stroke={color} />
      </G>
      <G transform={`translate(${scaleX * center.x} ${center.y})`} fill="none">
        {isSelected && <Path d={CHECK_MARK_PATH} stroke={colors.onAccent} strokeWidth={1.8} />}
        {isRecent && !isSelected && (
          <G stroke={colors.notice}>
            <Circle r={4.2} fill={colors.noticeTint} />
            <Path d={CLOCK_HANDS_PATH} />
          </G>
        )}
      </G>
    </G>
  );
}
