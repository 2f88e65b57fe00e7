import type { DoseLog } from '@halflight/core/records';
import { convertToLocalDateTimeAtOffset } from '@halflight/core/time';
import { router } from 'expo-router';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge, ListRow, Row, spacing, Text } from '../../design';
import { joinAccessibilityLabels, joinLabels } from '../../i18n/labels';
import { useFormatters } from '../../runtime';
import { CompoundTile } from '../compounds/CompoundTile';
import { useDoseTitle } from '../schedule/useDoseTitle';
import { useSiteLabel } from '../sites/useSiteLabel';

interface DoseLogRowProps {
  log: DoseLog;
  isPossibleDuplicate?: boolean;
}

/** Opens the log for editing. It keeps no state, because FlashList recycles it. */
export function DoseLogRow({ log, isPossibleDuplicate = false }: DoseLogRowProps): ReactNode {
  const { t } = useTranslation('doseLog');
  const { formatDayAndTime } = useFormatters();
  const getDoseTitle = useDoseTitle();
  const getSiteLabel = useSiteLabel();

  const title = getDoseTitle(log);
  const description = joinLabels([
    formatDayAndTime(convertToLocalDateTimeAtOffset(log.takenAt, log.utcOffsetMinutes)),
    getSiteLabel(log),
  ]);
  const extraLabel = log.isExtra ? t('row.extra') : null;
  const duplicateLabel = isPossibleDuplicate ? t('row.possibleDuplicate') : null;

  return (
    <ListRow
      leading={<CompoundTile compoundId={log.compoundId} />}
      title={title}
      description={description}
      accessibilityLabel={joinAccessibilityLabels([
        title,
        description,
        extraLabel,
        duplicateLabel,
        log.note,
      ])}
      onPress={() => router.push(`/dose-logs/${log.id}`)}
    >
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
    </ListRow>
  );
}

const styles = StyleSheet.create({ badges: { marginTop: spacing.xs } });
