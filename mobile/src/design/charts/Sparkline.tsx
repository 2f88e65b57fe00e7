import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { createChartGeometry, type ChartPoint, type TimeDomain } from './chartGeometry';
import { ChartPointMarker, ChartSeriesLayer, type ChartSeries } from './ChartSeriesLayer';

/** Keeps the marker inside the SVG at the extremes of the data. */
const INSET = 7;

interface SparklineProps {
  domain: TimeDomain;
  series: readonly ChartSeries[];
  color: string;
  height: number;
  isZeroBased?: boolean;
  nowPoint?: ChartPoint;
}

/** A chart without axes or gestures. Screen readers skip it, so state its value beside it. */
export function Sparkline({
  domain,
  series,
  color,
  height,
  isZeroBased = false,
  nowPoint,
}: SparklineProps): ReactNode {
  const [width, setWidth] = useState(0);
  const geometry = createChartGeometry({
    plot: { left: INSET, top: INSET, right: width - INSET, bottom: height - INSET },
    domain,
    points: series.flatMap(({ points }) => points),
    isZeroBased,
  });

  return (
    <View
      aria-hidden
      style={{ height }}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      {width > 0 && (
        <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
          {series.map((entry, index) => (
            <ChartSeriesLayer key={index} series={entry} geometry={geometry} color={color} />
          ))}
          {nowPoint && <ChartPointMarker point={nowPoint} geometry={geometry} color={color} />}
        </Svg>
      )}
    </View>
  );
}
