import { getDoseLogDate } from '@halflight/core/records';
import type { ScheduledDose } from '@halflight/core/schedule';
import { countDaysBetween } from '@halflight/core/time';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { findLatestDoseLog } from '../../db/doseLogRepository';
import { Banner } from '../../design';
import { useDatabaseQuery, useFormatters } from '../../runtime';

/** States the days between the compound's latest log and `nextDose`. */
export function GapBanner({ nextDose }: { nextDose: ScheduledDose }): ReactNode {
  const { t } = useTranslation('schedule');
  const { formatDate } = useFormatters();
  const lastLog = useDatabaseQuery({
    queryKey: ['latestDoseLog', nextDose.compoundId],
    tableNames: ['doseLog'],
    read: (database) => findLatestDoseLog(database, nextDose.compoundId),
  });
  if (!lastLog) return null;

  const lastDate = getDoseLogDate(lastLog);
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
