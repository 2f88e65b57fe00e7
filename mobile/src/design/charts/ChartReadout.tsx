import type { Instant } from '@halflight/core/time';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Line } from 'react-native-svg';
import { Row } from '../components/Layout';
import { Text } from '../components/Text';
import { createHorizontalPan } from '../horizontalPan';
import { createThemedStyles } from '../themeContext';
import { radii, spacing } from '../tokens';
import {
  findNearestPoint,
  type ChartGeometry,
  type ChartPoint,
  type TimeDomain,
} from './chartGeometry';
import { ChartPointMarker } from './ChartSeriesLayer';

/** A screen reader crosses the chart in at most this many adjustments. */
const MAX_ADJUSTMENT_COUNT = 50;

export interface ReadoutOptions<Point extends ChartPoint> {
  /** Describes the whole chart to screen readers. */
  summary: string;
  /** The points that a drag, a tap or a screen reader can select, in time order. */
  readablePoints: readonly Point[];
  /** Returns the value and the time of `point` as one short line. */
  describePoint: (point: Point) => string;
}

interface ChartReadoutProps<Point extends ChartPoint> extends ReadoutOptions<Point> {
  geometry: ChartGeometry;
  domain: TimeDomain;
  /** The instant from which a screen reader makes its first adjustment. */
  initialTime: Instant;
  color: string;
}

/** The interactive layer. It owns the selection, so a drag does not redraw the series below it. */
export function ChartReadout<Point extends ChartPoint>({
  summary,
  readablePoints,
  describePoint,
  geometry,
  domain,
  initialTime,
  color,
}: ChartReadoutProps<Point>): ReactNode {
  const { t } = useTranslation('charts');
  const [selectedTime, setSelectedTime] = useState<Instant | null>(null);
  const point = findNearestPoint(readablePoints, selectedTime ?? initialTime);

  const drag = createHorizontalPan()
    .onUpdate(({ x }) => setSelectedTime(geometry.getTime(x)))
    .onEnd(() => setSelectedTime(null));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(spacing.sm)
    .onStart(({ x }) => setSelectedTime(selectedTime === null ? geometry.getTime(x) : null));

  function adjustSelection({ nativeEvent }: AccessibilityActionEvent): void {
    if (!point) return;
    const stepMs = (domain.endAt - domain.startAt) / MAX_ADJUSTMENT_COUNT;
    if (nativeEvent.actionName === 'increment') {
      const nextPoint = readablePoints.find(({ time }) => time >= point.time + stepMs);
      setSelectedTime(nextPoint?.time ?? domain.endAt);
    } else {
      const previousPoint = readablePoints.findLast(({ time }) => time <= point.time - stepMs);
      setSelectedTime(previousPoint?.time ?? domain.startAt);
    }
  }

  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)} touchAction="pan-y">
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={summary}
        aria-valuetext={point ? describePoint(point) : undefined}
        accessibilityHint={t('adjustHint')}
        // VoiceOver lists every action, and speaks the name of one that has no label.
        accessibilityActions={[
          { name: 'increment', label: t('laterValue') },
          { name: 'decrement', label: t('earlierValue') },
        ]}
        onAccessibilityAction={adjustSelection}
        collapsable={false}
        style={StyleSheet.absoluteFill}
      >
        {point && selectedTime !== null && (
          <Selection point={point} text={describePoint(point)} geometry={geometry} color={color} />
        )}
      </View>
    </GestureDetector>
  );
}

interface SelectionProps {
  point: ChartPoint;
  text: string;
  geometry: ChartGeometry;
  color: string;
}

function Selection({ point, text, geometry, color }: SelectionProps): ReactNode {
  const styles = useStyles();
  const { plot } = geometry;
  const x = geometry.getX(point.time);
  return (
    <View style={styles.selection}>
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Line x1={x} x2={x} y1={spacing.md} y2={plot.bottom} stroke={color} strokeWidth={1.5} />
        <ChartPointMarker point={point} geometry={geometry} color={color} />
      </Svg>
      {/* The spacers divide the free width, so the tooltip follows x and stays inside the chart. */}
      <Row>
        <View style={{ flexGrow: x - plot.left }} />
        <View style={styles.tooltip}>
          <Text variant="captionStrong" color="card" align="center" style={styles.tooltipText}>
            {text}
          </Text>
        </View>
        <View style={{ flexGrow: plot.right - x }} />
      </Row>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  selection: { flex: 1, pointerEvents: 'none' },
  tooltip: {
    flexShrink: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: 2,
    borderRadius: radii.field,
    backgroundColor: colors.text,
  },
  tooltipText: { fontVariant: ['tabular-nums'] },
}));
