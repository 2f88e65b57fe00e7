import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type TextStyle } from 'react-native';
import { Text } from '../components/Text';
import { fontFamilies } from '../tokens';

export const LABEL_HEIGHT = 16;
export const CENTERED_LABEL_WIDTH = 68;
/** Labels have fixed positions. The readout and the summary follow the full system text size. */
const MAX_FONT_SCALE = 1.15;
/** The width of a digit at MAX_FONT_SCALE. */
const CHARACTER_WIDTH = 8;

interface ChartLabelProps {
  text: string;
  isStrong?: boolean;
  /** Positions the label within the chart. */
  style: StyleProp<TextStyle>;
}

export function ChartLabel({ text, isStrong = false, style }: ChartLabelProps): ReactNode {
  return (
    <Text
      variant="micro"
      color="secondary"
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[styles.label, !isStrong && styles.regular, style]}
    >
      {text}
    </Text>
  );
}

export function estimateLabelWidth(text: string): number {
  return text.length * CHARACTER_WIDTH;
}

/** Centers a label on `x`, or aligns it with the edge of the chart that it would otherwise cross. */
export function getCenteredLabelStyle(x: number, chartWidth: number): TextStyle {
  const width = CENTERED_LABEL_WIDTH;
  const minEdgeDistance = width / 3;
  if (x < minEdgeDistance) return { left: 0, width, textAlign: 'left' };
  if (x > chartWidth - minEdgeDistance) return { right: 0, width, textAlign: 'right' };
  return { left: x - width / 2, width, textAlign: 'center' };
}

const styles = StyleSheet.create({
  label: { position: 'absolute', fontSize: 11, lineHeight: LABEL_HEIGHT },
  regular: { fontFamily: fontFamilies.medium },
});
