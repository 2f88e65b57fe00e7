import { listNextDoses, type ScheduledDose, type ScheduleRecords } from '@halflight/core/schedule';
import { convertToLocalDateAtOffset, countDaysBetween } from '@halflight/core/time';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { findLatestDoseLog } from '../../db/doseLogRepository';
import { Banner, Column, DividedList, Text } from '../../design';
import { useClock, useDatabaseQuery, useFormatters } from '../../runtime';
import { UpcomingDoseRow } from './UpcomingDoseRow';

const PREVIEW_DOSE_COUNT = 3;

interface ChangePreviewProps {
  /** The records after the change. */
  records: ScheduleRecords;
  protocolCompoundId: string;
  title: string;
  doseCount?: number;
}

/** The next doses of one schedule, and the days between the last logged dose and the first of them. */
export function ChangePreview({
  records,
  protocolCompoundId,
  title,
  doseCount = PREVIEW_DOSE_COUNT,
}: ChangePreviewProps): ReactNode {
  const { t } = useTranslation('schedule');
  const clock = useClock();
  const doses = listNextDoses(records, { count: doseCount, protocolCompoundId }, clock);
  const [nextDose] = doses;

  return (
    <Column gap="xs">
      <Text role="heading" variant="bodyStrong">
        {title}
      </Text>
      <DividedList>
        {doses.map((dose) => (
          <UpcomingDoseRow key={dose.id} dose={dose} />
        ))}
      </DividedList>
      {nextDose ? (
        <GapBanner nextDose={nextDose} />
      ) : (
        <Banner tone="neutral" message={t('preview.noDoses')} />
      )}
    </Column>
  );
}

export function GapBanner({ nextDose }: { nextDose: ScheduledDose }): ReactNode {
  const { t } = useTranslation('schedule');
  const { formatDate } = useFormatters();
  const lastLog = useDatabaseQuery({
    queryKey: ['latestDoseLog', nextDose.compoundId],
    tableNames: ['doseLog'],
    read: (database) => findLatestDoseLog(database, nextDose.compoundId),
  });
  if (!lastLog) return null;

  const lastDate = convertToLocalDateAtOffset(lastLog.takenAt, lastLog.utcOffsetMinutes);
  const count = countDaysBetween(lastDate, nextDose.date);
  return count > 0 ? (
    <Banner
      tone="accent"
      message={t('preview.daysSinceLast', { count, date: formatDate(lastDate) })}
    />
  ) : (
    <Banner tone="notice" message={t('preview.alreadyLogged', { date: formatDate(lastDate) })} />
  );
}
