import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, Text, useTheme, type Tone } from '../../design';
import { useFormatters } from '../../runtime';

export type StageState = 'finished' | 'current' | 'other';

const STATE_TONES: Record<StageState, Tone> = {
  finished: 'success',
  current: 'accent',
  other: 'neutral',
};

/** The number of a stage in a circle, or a check mark once it is finished. */
export function StageMarker({ number, state }: { number: number; state: StageState }): ReactNode {
  const { color, tint } = useTheme().tones[STATE_TONES[state]];
  const { formatCount } = useFormatters();
  return (
    <View aria-hidden style={[styles.marker, { backgroundColor: tint }]}>
      {state === 'finished' ? (
        <Check size={15} strokeWidth={2.5} color={color} />
      ) : (
        <Text variant="captionStrong" maxFontSizeMultiplier={1.3} style={{ color }}>
          {formatCount(number)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  marker: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
