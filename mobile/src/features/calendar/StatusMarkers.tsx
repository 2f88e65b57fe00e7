import type { DoseStatus } from '@halflight/core/schedule';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row, THEMES, useTheme, type ColorName } from '../../design';
import { DOSE_STATUSES } from './calendarDays';

const STATUS_COLORS: Record<DoseStatus, { onCard: ColorName; onGradient: ColorName }> = {
  taken: { onCard: 'success', onGradient: 'successOnGradient' },
  missed: { onCard: 'danger', onGradient: 'dangerTint' },
  upcoming: { onCard: 'accent', onGradient: 'onGradient' },
  skipped: { onCard: 'secondary', onGradient: 'onGradient' },
};

/** The gradient, and the white highlight on it, take the same marker colors in both themes. */
type MarkerBackground = 'card' | 'gradient' | 'gradientHighlight';

interface StatusMarkersProps {
  statuses: readonly DoseStatus[];
  background?: MarkerBackground;
}

/** One marker per distinct status. Each status has its own shape as well as its own color. */
export function StatusMarkers({ statuses, background = 'card' }: StatusMarkersProps): ReactNode {
  const theme = useTheme();
  const { colors } = background === 'card' ? theme : THEMES.light;
  return (
    <Row style={styles.markers}>
      {DOSE_STATUSES.filter((status) => statuses.includes(status)).map((status) => {
        const { onCard, onGradient } = STATUS_COLORS[status];
        const color = colors[background === 'gradient' ? onGradient : onCard];
        const colorStyle =
          status === 'upcoming' ? { borderColor: color } : { backgroundColor: color };
        return <View key={status} style={[styles[status], colorStyle]} />;
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  markers: { gap: 3, height: 10 },
  taken: { width: 7, height: 7, borderRadius: 4 },
  missed: { width: 7, height: 7, borderRadius: 1, transform: [{ rotate: '45deg' }] },
  upcoming: { width: 8, height: 8, borderRadius: 4, borderWidth: 1.5 },
  skipped: { width: 7, height: 2.5, borderRadius: 1 },
});
