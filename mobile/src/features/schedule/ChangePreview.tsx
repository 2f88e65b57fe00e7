import { listNextDoses, type ScheduleRecords } from '@halflight/core/schedule';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Column, DividedList, Text } from '../../design';
import { useClock } from '../../runtime';
import { GapBanner } from './GapBanner';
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
    <Column gap="sm">
      <Text role="heading" variant="bodyStrong">
        {title}
      </Text>
      {nextDose ? (
        <GapBanner nextDose={nextDose} />
      ) : (
        <Banner tone="neutral" message={t('preview.noDoses')} />
      )}
      <DividedList>
        {doses.map((dose) => (
          <UpcomingDoseRow key={dose.id} dose={dose} />
        ))}
      </DividedList>
    </Column>
  );
}
