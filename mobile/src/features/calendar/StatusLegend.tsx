import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row, Text, useIsNarrowLayout } from '../../design';
import { DOSE_STATUSES } from './calendarDays';
import { StatusMarkers } from './StatusMarkers';

const CHARACTER_WIDTH = 7;
/** The markers, the gaps, and the page and card padding. */
const FIXED_WIDTH = 142;

/** One line where all labels fit, and otherwise two columns. */
export function StatusLegend(): ReactNode {
  const { t } = useTranslation('calendar');
  const labelText = DOSE_STATUSES.map((status) => t(`status.${status}`)).join('');
  const hasTwoColumns = useIsNarrowLayout(FIXED_WIDTH + labelText.length * CHARACTER_WIDTH);

  return (
    <Row aria-hidden wrap gap="sm" justify="space-between">
      {DOSE_STATUSES.map((status) => (
        <Row key={status} style={[styles.entry, hasTwoColumns && styles.columnEntry]}>
          <StatusMarkers statuses={[status]} />
          <Text variant="caption" color="secondary">
            {t(`status.${status}`)}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ entry: { gap: 6 }, columnEntry: { minWidth: '48%' } });
