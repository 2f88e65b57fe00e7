import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BarChart as GiftedBarChart } from 'react-native-gifted-charts';
import { Row } from '../components/Layout';
import { Text } from '../components/Text';
import { spacing } from '../tokens';

const BAR_WIDTH_RATIO = 0.72;
const MAX_BAR_WIDTH = 28;
const MUTED_ALPHA_HEX = '59';
/** Keeps a bar of 0 visible. */
const MIN_BAR_HEIGHT = 3;

interface Bar {
  value: number;
  isMuted?: boolean;
}

interface BarChartProps {
  bars: readonly Bar[];
  /** In the form #RRGGBB. */
  color: string;
  /** Must be greater than 0. */
  maxValue: number;
  height: number;
  /** Describes every bar to screen readers. */
  summary: string;
  /** One per bar, above the chart. */
  valueLabels?: readonly string[];
  /** One per bar, below the chart. */
  axisLabels?: readonly string[];
}

/** Bars of equal width that fill the width of the parent. */
export function BarChart({
  bars,
  color,
  maxValue,
  height,
  summary,
  valueLabels,
  axisLabels,
}: BarChartProps): ReactNode {
  const [width, setWidth] = useState(0);
  const columnWidth = width / bars.length;
  const barWidth = Math.min(columnWidth * BAR_WIDTH_RATIO, MAX_BAR_WIDTH);
  const barGap = columnWidth - barWidth;

  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      {valueLabels && <BarLabels labels={valueLabels} color="text" />}
      <View style={[styles.plot, { height, paddingLeft: barGap / 2 }]}>
        {width > 0 && (
          <GiftedBarChart
            data={bars.map(({ value, isMuted }) => ({
              value,
              frontColor: isMuted ? color + MUTED_ALPHA_HEX : color,
            }))}
            width={width}
            height={height}
            maxValue={maxValue}
            minHeight={MIN_BAR_HEIGHT}
            barWidth={barWidth}
            barBorderRadius={Math.min(barWidth / 3, 8)}
            spacing={barGap}
            // The library applies initialSpacing twice, so the parent's padding replaces it.
            initialSpacing={0}
            endSpacing={0}
            yAxisLabelWidth={0}
            yAxisThickness={0}
            yAxisExtraHeight={0}
            xAxisThickness={0}
            hideAxesAndRules
            disablePress
            disableScroll
          />
        )}
      </View>
      {axisLabels && <BarLabels labels={axisLabels} color="secondary" />}
    </View>
  );
}

interface BarLabelsProps {
  labels: readonly string[];
  color: 'text' | 'secondary';
}

/** A row of labels that line up with the bars of a BarChart of the same width. */
export function BarLabels({ labels, color }: BarLabelsProps): ReactNode {
  return (
    <Row>
      {labels.map((label, index) => (
        <Text
          key={index}
          variant="micro"
          color={color}
          align="center"
          maxFontSizeMultiplier={1.15}
          style={styles.label}
        >
          {label}
        </Text>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  plot: { overflow: 'hidden', marginVertical: spacing.xs, pointerEvents: 'none' },
  // A label such as "100%" can be slightly wider than its column on a small phone.
  label: { flex: 1, marginHorizontal: -spacing.xs, fontSize: 11 },
});
