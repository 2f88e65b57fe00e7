import { getNextTimestamp } from '@halflight/core/coach';
import {
  COACH_WINDOW_DAYS,
  createSettingWrite,
  type CoachWindowDays,
  type RecordWrite,
} from '@halflight/core/records';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Card,
  Column,
  Divider,
  Row,
  SegmentedControl,
  spacing,
  SwitchRow,
  Text,
} from '../../design';
import { useFormatters, useRuntime, useSaveRecords } from '../../runtime';
import { useConversationQuery, type CoachContext } from './coachQueries';

export function ContextOptionsCard({ context }: { context: CoachContext }): ReactNode {
  const { t } = useTranslation('coach');
  const { formatDateRange, formatDuration } = useFormatters();
  const { environment } = useRuntime();
  const conversation = useConversationQuery();
  const saveRecords = useSaveRecords();

  function saveOption(write: RecordWrite): void {
    const changedAt = getNextTimestamp(conversation, environment.readClock().now);
    saveRecords([write, createSettingWrite('coachContextChangedAt', changedAt)]);
  }

  function selectWindow(windowDays: CoachWindowDays): void {
    if (windowDays !== context.windowDays)
      saveOption(createSettingWrite('coachWindowDays', windowDays));
  }

  return (
    <Card style={styles.card}>
      <Row wrap justify="space-between" gap="sm">
        <Text variant="bodyStrong">{t('context.period')}</Text>
        <Text variant="caption" color="secondary">
          {formatDateRange(context.window)}
        </Text>
      </Row>
      <SegmentedControl
        label={t('context.period')}
        options={COACH_WINDOW_DAYS.map((value) => ({
          value,
          label: formatDuration(value, 'days'),
        }))}
        value={context.windowDays}
        onChange={selectWindow}
      />
      <Column>
        <Divider />
        <SwitchRow
          title={t('context.notes')}
          description={t('context.notesDescription')}
          value={context.hasNotes}
          onChange={(hasNotes) => saveOption(createSettingWrite('coachNotesOn', hasNotes))}
        />
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingBottom: spacing.xs } });
