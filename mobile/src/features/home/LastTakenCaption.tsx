import {
  addDays,
  convertToLocalDateTimeAtOffset,
  getDatePart,
  getTimePart,
} from '@halflight/core/time';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { listLatestDoseLogs } from '../../db/doseLogRepository';
import { Text } from '../../design';
import { joinLabels } from '../../i18n/labels';
import { useDatabaseQuery, useFormatters, useToday } from '../../runtime';
import { useCompounds } from '../compounds/useCompounds';
import { useSiteLabel } from '../sites/useSiteLabel';

interface LastTakenCaptionProps {
  compoundId: string;
  hasSite?: boolean;
}

export function LastTakenCaption(props: LastTakenCaptionProps): ReactNode {
  return (
    <Text variant="caption" color="secondary">
      {useLastTakenLabel(props)}
    </Text>
  );
}

function useLastTakenLabel({ compoundId, hasSite = false }: LastTakenCaptionProps): string {
  const { t } = useTranslation('home');
  const { formatDate, formatTime } = useFormatters();
  const getSiteLabel = useSiteLabel();
  const today = useToday();
  const { usedCompoundIds } = useCompounds();
  // Every caption shares this query.
  const latestLogs = useDatabaseQuery({
    queryKey: ['latestDoseLogs', usedCompoundIds],
    tableNames: ['doseLog'],
    read: (database) => listLatestDoseLogs(database, usedCompoundIds),
  });
  const log = latestLogs.find((latestLog) => latestLog.compoundId === compoundId);
  if (!log) return t('dose.neverTaken');

  const dateTime = convertToLocalDateTimeAtOffset(log.takenAt, log.utcOffsetMinutes);
  const date = getDatePart(dateTime);
  const time = formatTime(getTimePart(dateTime));
  const labelsByDate = {
    [today]: t('dose.lastTakenToday', { time }),
    [addDays(today, -1)]: t('dose.lastTakenYesterday', { time }),
  };
  return joinLabels([
    labelsByDate[date] ?? t('dose.lastTaken', { date: formatDate(date) }),
    hasSite && log.site !== 'other' && getSiteLabel(log),
  ]);
}
