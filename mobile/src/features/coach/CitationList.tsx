import type { CoachRecord } from '@halflight/core/api';
import type { CoachMessage } from '@halflight/core/records';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, DividedList, spacing, Text, useIsNarrowLayout } from '../../design';
import { useCitedRecordsQuery } from './coachQueries';
import { CoachRecordRow } from './CoachRecordRow';

const COLLAPSED_ROW_COUNT = 3;

export function CitationList({ answer }: { answer: CoachMessage }): ReactNode {
  const { t } = useTranslation('coach');
  const records = useCitedRecordsQuery(answer);
  const isNarrowLayout = useIsNarrowLayout();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleRecords = isExpanded ? records : records.slice(0, COLLAPSED_ROW_COUNT);
  const missingCount = answer.citedIds.length - records.length;

  return (
    <View style={styles.list}>
      <DividedList>
        {visibleRecords.map((record) => (
          <CoachRecordRow
            key={record.id}
            record={record}
            hasIcon={!isNarrowLayout}
            onPress={() => router.push(getRecordPath(record))}
          />
        ))}
      </DividedList>
      {missingCount > 0 && (
        <Text variant="caption" style={styles.missingNote}>
          {t('citations.missing', { count: missingCount })}
        </Text>
      )}
      {records.length > COLLAPSED_ROW_COUNT && (
        <Button
          label={
            isExpanded
              ? t('citations.showFewer')
              : t('citations.showAll', { total: records.length })
          }
          variant="text"
          size="small"
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </View>
  );
}

function getRecordPath({ kind, id, date }: CoachRecord): string {
  return {
    dose: `/dose-logs/${id}`,
    untakenDose: `/log-dose?doseIds=${id}&date=${date}`,
    weight: `/weights/${id}`,
    checkIn: `/check-ins/${id}`,
    workout: `/workouts/${id}`,
  }[kind];
}

const styles = StyleSheet.create({
  // The rows have their own vertical padding, which replaces the card's gap.
  list: { marginVertical: -spacing.md },
  missingNote: { paddingVertical: spacing.md },
});
