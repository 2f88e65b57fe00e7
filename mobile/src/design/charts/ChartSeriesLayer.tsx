import { useId, type ReactNode } from 'react';
import { Circle, Defs, LinearGradient, Path, Stop, type PathProps } from 'react-native-svg';
import { useTheme } from '../themeContext';
import type { ChartCurve, ChartGeometry, ChartPoint } from './chartGeometry';

const DOT_RADIUS = 2.5;
const THIN_STROKE = { strokeWidth: 1.1 };
export const STROKES = {
  line: { strokeWidth: 2.25 },
  area: { strokeWidth: 2.25 },
  dashed: { strokeWidth: 1.75, strokeDasharray: [3, 4.5] },
  muted: { strokeWidth: 2.25, strokeOpacity: 0.45 },
} satisfies Record<string, PathProps>;

export interface ChartSeries {
  /** "area" is a line with a gradient below it. */
  variant: keyof typeof STROKES | 'dots';
  /** In time order. */
  points: readonly ChartPoint[];
  curve?: ChartCurve;
  isThin?: boolean;
}

interface LayerProps {
  geometry: ChartGeometry;
  color: string;
}

export function ChartSeriesLayer({
  series: { variant, points, curve, isThin },
  geometry,
  color,
}: LayerProps & { series: ChartSeries }): ReactNode {
  const gradientId = useId();
  if (variant === 'dots') {
    return <Path d={geometry.createDotsPath(points, DOT_RADIUS)} fill={color} fillOpacity={0.45} />;
  }
  return (
    <>
      {variant === 'area' && (
        <>
          <Defs>
            <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
              <Stop offset={0} stopColor={color} stopOpacity={0.3} />
              <Stop offset={1} stopColor={color} stopOpacity={0.02} />
            </LinearGradient>
          </Defs>
          <Path d={geometry.createAreaPath(points, curve)} fill={`url(#${gradientId})`} />
        </>
      )}
      <Path
        d={geometry.createLinePath(points, curve)}
        fill="none"
        stroke={color}
        strokeLinecap="round"
        strokeLinejoin="round"
        {...STROKES[variant]}
        {...(isThin && THIN_STROKE)}
      />
    </>
  );
}

export function ChartPointMarker({
  point,
  geometry,
  color,
}: LayerProps & { point: ChartPoint }): ReactNode {
  const { colors } = useTheme();
  return (
    <Circle
      cx={geometry.getX(point.time)}
      cy={geometry.getY(point.value)}
      r={5.5}
      fill={color}
      stroke={colors.card}
      strokeWidth={2}
    />
  );
}
