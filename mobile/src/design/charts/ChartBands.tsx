import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../themeContext';
import type { ColorPair } from '../themes';
import { spacing } from '../tokens';
import type { ChartGeometry, TimeDomain } from './chartGeometry';
import { ChartLabel, estimateLabelWidth } from './ChartLabel';

const BAND_GAP = 2;

export interface ChartBand extends TimeDomain {
  label: string;
  isHighlighted?: boolean;
}

interface ChartBandsProps {
  bands: readonly ChartBand[];
  geometry: ChartGeometry;
  highlight: ColorPair;
}

/** A label that does not fit its band is omitted, because a truncated number reads as another. */
export function ChartBands({ bands, geometry, highlight }: ChartBandsProps): ReactNode {
  const { tones } = useTheme();
  const { top, bottom } = geometry.plot;

  return bands.map(({ startAt, endAt, label, isHighlighted }) => {
    const left = geometry.getX(startAt);
    const width = Math.max(1, geometry.getX(endAt) - left - BAND_GAP);
    const { color, tint } = isHighlighted ? highlight : tones.neutral;
    return (
      <View
        key={startAt}
        style={[styles.band, { left, top, width, height: bottom - top, backgroundColor: tint }]}
      >
        {estimateLabelWidth(label) + spacing.sm <= width && (
          <ChartLabel text={label} isStrong style={[styles.label, { color }]} />
        )}
      </View>
    );
  });
}

const styles = StyleSheet.create({
  band: { position: 'absolute', borderRadius: 10 },
  label: { top: spacing.xs, left: spacing.sm },
});
