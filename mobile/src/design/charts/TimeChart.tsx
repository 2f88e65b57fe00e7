import type { Instant, LocalDate } from '@halflight/core/time';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Path } from 'react-native-svg';
import { useTheme } from '../themeContext';
import type { ColorPair } from '../themes';
import { spacing } from '../tokens';
import { ChartBands, type ChartBand } from './ChartBands';
import {
  createChartGeometry,
  createCirclePath,
  listValueTicks,
  type ChartGeometry,
  type ChartPoint,
  type TimeDomain,
} from './chartGeometry';
import {
  CENTERED_LABEL_WIDTH,
  ChartLabel,
  estimateLabelWidth,
  getCenteredLabelStyle,
  LABEL_HEIGHT,
} from './ChartLabel';
import { ChartReadout, type ReadoutOptions } from './ChartReadout';
import { ChartPointMarker, ChartSeriesLayer, type ChartSeries } from './ChartSeriesLayer';
import { listDateTicks, type DateTick } from './dateTicks';

/** Holds the "Now" label and the readout above the plot, and the date labels below it. */
const VERTICAL_MARGIN = LABEL_HEIGHT + spacing.sm;
const MARKER_RADIUS = { min: 1, max: 3 };

interface BaselineMarker {
  time: Instant;
  isFilled: boolean;
}

interface TimeChartProps<Point extends ChartPoint> extends ReadoutOptions<Point> {
  domain: TimeDomain;
  timeZone: string;
  /** Drawn in order, so the last is on top. */
  series: readonly ChartSeries[];
  tone: ColorPair;
  formatDate: (date: LocalDate, style: DateTick['style']) => string;
  formatValue: (value: number) => string;
  isZeroBased?: boolean;
  /** Replace the horizontal grid lines. */
  bands?: readonly ChartBand[];
  markers?: readonly BaselineMarker[];
  nowPoint?: ChartPoint;
  height?: number;
}

export function TimeChart<Point extends ChartPoint>({
  domain,
  timeZone,
  series,
  tone,
  formatDate,
  formatValue,
  isZeroBased = false,
  bands = [],
  markers = [],
  nowPoint,
  height = 230,
  ...readoutOptions
}: TimeChartProps<Point>): ReactNode {
  const { t } = useTranslation('charts');
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);

  const points = series.flatMap((entry) => entry.points);
  const valueTicks = listValueTicks(points, isZeroBased);
  const axisWidth = Math.max(...valueTicks.map((value) => estimateLabelWidth(formatValue(value))));
  const plot = {
    left: spacing.xs,
    top: VERTICAL_MARGIN,
    right: width - axisWidth - spacing.sm,
    bottom: height - VERTICAL_MARGIN,
  };
  const geometry = createChartGeometry({ plot, domain, points, isZeroBased });
  const { getX, getY } = geometry;
  const maxCount = Math.max(1, Math.floor((plot.right - plot.left) / CENTERED_LABEL_WIDTH));
  const dateTicks = listDateTicks({ domain, timeZone, maxCount, anchorAt: nowPoint?.time });

  return (
    <View style={{ height }} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
      {width > 0 && (
        <View aria-hidden style={StyleSheet.absoluteFill}>
          <ChartBands bands={bands} geometry={geometry} highlight={tone} />
          <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
            {bands.length === 0 &&
              valueTicks.map((value) => (
                <Line
                  key={value}
                  x1={plot.left}
                  x2={plot.right}
                  y1={getY(value)}
                  y2={getY(value)}
                  stroke={colors.border}
                />
              ))}
            {nowPoint && (
              <Line
                x1={getX(nowPoint.time)}
                x2={getX(nowPoint.time)}
                y1={plot.top - spacing.xs}
                y2={plot.bottom}
                stroke={colors.outline}
              />
            )}
            {series.map((entry, index) => (
              <ChartSeriesLayer key={index} series={entry} geometry={geometry} color={tone.color} />
            ))}
            <BaselineMarkers markers={markers} geometry={geometry} color={tone.color} />
            {nowPoint && (
              <ChartPointMarker point={nowPoint} geometry={geometry} color={tone.color} />
            )}
          </Svg>
          {valueTicks.map((value) => (
            <ChartLabel
              key={value}
              text={formatValue(value)}
              style={{ right: 0, top: getY(value) - LABEL_HEIGHT / 2 }}
            />
          ))}
          {dateTicks.map(({ date, time, style }) => (
            <ChartLabel
              key={date}
              text={formatDate(date, style)}
              style={[styles.dateLabel, getCenteredLabelStyle(getX(time), width)]}
            />
          ))}
          {nowPoint && (
            <ChartLabel
              text={t('now')}
              isStrong
              style={[styles.nowLabel, getCenteredLabelStyle(getX(nowPoint.time), width)]}
            />
          )}
        </View>
      )}
      <ChartReadout
        {...readoutOptions}
        geometry={geometry}
        domain={domain}
        initialTime={nowPoint?.time ?? domain.endAt}
        color={tone.color}
      />
    </View>
  );
}

interface BaselineMarkersProps {
  markers: readonly BaselineMarker[];
  geometry: ChartGeometry;
  color: string;
}

/** Markers shrink as their count grows, so that they stay distinct. */
function BaselineMarkers({
  markers,
  geometry: { plot, getX },
  color,
}: BaselineMarkersProps): ReactNode {
  const { colors } = useTheme();
  if (markers.length === 0) return null;
  const fittingRadius = (plot.right - plot.left) / markers.length / 4;
  const radius = Math.min(MARKER_RADIUS.max, Math.max(MARKER_RADIUS.min, fittingRadius));

  return [true, false].map((isFilled) => (
    <Path
      key={String(isFilled)}
      d={markers
        .filter((marker) => marker.isFilled === isFilled)
        .map(({ time }) => createCirclePath(getX(time), plot.bottom, radius))
        .join('')}
      fill={isFilled ? colors.success : colors.card}
      stroke={isFilled ? colors.success : color}
      strokeWidth={radius / 2}
    />
  ));
}

const styles = StyleSheet.create({ dateLabel: { bottom: 0 }, nowLabel: { top: 2 } });
