import type { DoseLog } from '@halflight/core/records';
import { convertToLocalDateTimeAtOffset } from '@halflight/core/time';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge, Column, Row, spacing, Text, Touchable, useTheme } from '../../design';
import { joinAccessibilityLabels, joinLabels } from '../../i18n/labels';
import { useFormatters } from '../../runtime';
import { CompoundTile } from '../compounds/CompoundTile';
import { useCompounds } from '../compounds/useCompounds';
import { useScheduleFormatters } from '../schedule/useScheduleFormatters';
import { useSiteLabel } from '../sites/useSiteLabel';

interface DoseLogRowProps {
  log: DoseLog;
  isPossibleDuplicate?: boolean;
}

/** Opens the log for editing. It keeps no state, because FlashList recycles it. */
export function DoseLogRow({ log, isPossibleDuplicate = false }: DoseLogRowProps): ReactNode {
  const { t } = useTranslation('doseLog');
  const { colors } = useTheme();
  const { formatDayAndTime } = useFormatters();
  const { formatDoseAmount } = useScheduleFormatters();
  const { getCompound } = useCompounds();
  const getSiteLabel = useSiteLabel();

  const title = t('compoundAndAmount', {
    compound: getCompound(log.compoundId).name,
    amount: formatDoseAmount(log),
  });
  const description = joinLabels([
    formatDayAndTime(convertToLocalDateTimeAtOffset(log.takenAt, log.utcOffsetMinutes)),
    getSiteLabel(log),
  ]);
  const extraLabel = log.isExtra ? t('row.extra') : null;
  const duplicateLabel = isPossibleDuplicate ? t('row.possibleDuplicate') : null;

  return (
    <Touchable
      aria-label={joinAccessibilityLabels([
        title,
        description,
        extraLabel,
        duplicateLabel,
        log.note,
      ])}
      onPress={() => router.push(`/dose-logs/${log.id}`)}
    >
      <Row gap="md" style={styles.row}>
        <CompoundTile compoundId={log.compoundId} />
        <Column fill>
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="caption" color="secondary">
            {description}
          </Text>
          {log.note !== '' && (
            <Text variant="caption" numberOfLines={2}>
              {log.note}
            </Text>
          )}
          {(extraLabel ?? duplicateLabel) && (
            <Row wrap gap="xs" style={styles.badges}>
              {extraLabel && <Badge label={extraLabel} />}
              {duplicateLabel && <Badge label={duplicateLabel} tone="notice" icon={Copy} />}
            </Row>
          )}
        </Column>
        <ChevronRight size={20} color={colors.secondary} />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  badges: { marginTop: spacing.xs },
});
