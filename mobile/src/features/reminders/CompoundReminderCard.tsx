import {
  createUpsert,
  REMINDER_LEAD_MINUTES,
  type ProtocolCompound,
} from '@halflight/core/records';
import { parseScheduledDoseId } from '@halflight/core/schedule';
import { convertToLocalDateTime } from '@halflight/core/time';
import Syringe from 'lucide-react-native/icons/syringe';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, ListCard, Row, SegmentedControl, spacing, SwitchRow, Text } from '../../design';
import { joinLabels } from '../../i18n/labels';
import { useFormatters, useRegionalSettings, useSaveRecords } from '../../runtime';
import { useCompounds } from '../compounds/useCompounds';
import { useReminderState } from './ReminderProvider';
import type { CompoundReminder } from './reminderQueries';

export function CompoundReminderCard({ reminder }: { reminder: CompoundReminder }): ReactNode {
  const { protocol, protocolCompound, status, progress } = reminder;
  const { id, compoundId, reminderOn, reminderLeadMin } = protocolCompound;
  const { t } = useTranslation(['reminders', 'schedule']);
  const { formatDayAndTime } = useFormatters();
  const { timeZone } = useRegionalSettings();
  const { getCompound, getCompoundColor } = useCompounds();
  const saveRecords = useSaveRecords();
  const nextNotification = useReminderState((state) => state.scheduledNotifications).find(
    ({ doseIds }) =>
      doseIds.some((doseId) => parseScheduledDoseId(doseId)?.protocolCompoundId === id),
  );
  const names = { compound: getCompound(compoundId).name, protocol: protocol.name };

  function saveChanges(changes: Partial<ProtocolCompound>): void {
    saveRecords([createUpsert('protocolCompound', { ...protocolCompound, ...changes })]);
  }

  return (
    <ListCard>
      <SwitchRow
        icon={Syringe}
        tone={getCompoundColor(compoundId)}
        title={names.compound}
        description={joinLabels([
          protocol.name,
          status === 'paused' && t('compound.paused'),
          progress.phase === 'complete' && t('schedule:progress.complete'),
        ])}
        accessibilityLabel={t('compound.switchLabel', names)}
        value={reminderOn}
        onChange={(value) => saveChanges({ reminderOn: value })}
      />
      {reminderOn && (
        <Column gap="sm" style={styles.leadTime}>
          <Row wrap justify="space-between" gap="xs">
            <Text variant="caption" color="secondary">
              {t('compound.leadTime')}
            </Text>
            {nextNotification && (
              <Text variant="caption" color="secondary">
                {t('compound.next', {
                  dayAndTime: formatDayAndTime(
                    convertToLocalDateTime(nextNotification.fireAt, timeZone),
                  ),
                })}
              </Text>
            )}
          </Row>
          <SegmentedControl
            label={t('compound.leadTimeLabel', names)}
            options={REMINDER_LEAD_MINUTES.map((minutes) => ({
              value: minutes,
              label: minutes === 0 ? t('compound.onTime') : t('compound.minutes', { minutes }),
            }))}
            value={reminderLeadMin}
            onChange={(value) => saveChanges({ reminderLeadMin: value })}
          />
        </Column>
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({ leadTime: { paddingVertical: spacing.md } });
