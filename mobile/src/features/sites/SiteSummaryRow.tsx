import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Column,
  createThemedStyles,
  radii,
  Row,
  spacing,
  Text,
  useHasLargeText,
} from '../../design';
import { joinAccessibilityLabels } from '../../i18n/labels';
import { useFormatters } from '../../runtime';
import type { SiteSummary } from './siteSummaries';

interface SiteSummaryRowProps {
  summary: SiteSummary;
  /** The length of the bar, from 0 to 1. */
  relativeFrequency: number;
}

export function SiteSummaryRow({ summary, relativeFrequency }: SiteSummaryRowProps): ReactNode {
  const { t } = useTranslation('sites');
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const { formatCount, formatRelativeDay } = useFormatters();
  const { site, doseCount, zoneCounts, lastUsedDate, isRecent } = summary;

  const name = t(`names.${site}`);
  const countText = t('map.doseCount', { count: doseCount, value: formatCount(doseCount) });
  const recencyText = lastUsedDate
    ? t('map.lastUsed', { day: formatRelativeDay(lastUsedDate) })
    : t('notUsed');
  const zoneText = zoneCounts.upper + zoneCounts.lower > 0 ? t('map.zoneCounts', zoneCounts) : null;

  return (
    <Row
      accessible
      role="group"
      aria-label={joinAccessibilityLabels([name, countText, recencyText, zoneText])}
      gap="md"
      style={[styles.row, hasLargeText && styles.stackedRow]}
    >
      <Column fill={!hasLargeText}>
        <Text variant="bodyStrong">{name}</Text>
        <Text variant="caption" color={isRecent ? 'notice' : 'secondary'}>
          {recencyText}
        </Text>
        {zoneText && (
          <Text variant="caption" color="secondary">
            {zoneText}
          </Text>
        )}
      </Column>
      <Column gap="xs" style={!hasLargeText && styles.frequency}>
        <Text variant="label" color={doseCount > 0 ? 'text' : 'secondary'} align="right">
          {countText}
        </Text>
        <View style={styles.track}>
          <View style={[styles.bar, { width: `${100 * relativeFrequency}%` }]} />
        </View>
      </Column>
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { paddingVertical: spacing.md },
  stackedRow: { flexDirection: 'column', alignItems: 'stretch' },
  frequency: { width: '32%' },
  track: { borderRadius: radii.pill, backgroundColor: colors.inset },
  bar: { height: 6, borderRadius: radii.pill, backgroundColor: colors.accent },
}));
