import {
  DEFAULT_IMPORT_TIME,
  listOverlappingCompoundIds,
  listWrittenRecords,
  type ImportPlan,
} from '@halflight/core/import';
import { LIMITS, type RecordWrite } from '@halflight/core/records';
import ClockIcon from 'lucide-react-native/icons/clock';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { readPlanRecords } from '../../db/scheduleRepository';
import { Banner } from '../../design';
import { useClock, useFormatters } from '../../runtime';
import { useCompounds } from '../compounds/useCompounds';
import { useScheduleQuery } from '../schedule/scheduleQueries';
import { useIsFirstPullPending } from '../sync/useIsFirstPullPending';

interface PreviewNoticesProps {
  plan: ImportPlan;
  /** The writes that the user has selected. */
  writes: readonly RecordWrite[];
}

export function PreviewNotices({ plan, writes }: PreviewNoticesProps): ReactNode {
  const { t } = useTranslation('dataImport');
  const { formatCount, formatList, formatTime } = useFormatters();
  const { compoundsById, getCompound } = useCompounds();
  const clock = useClock();
  const isFirstPullPending = useIsFirstPullPending();
  const planRecords = useScheduleQuery(['planRecords'], readPlanRecords);

  const { defaultTimeCount, truncatedNoteCount } = plan;
  const overlappingNames = listOverlappingCompoundIds(writes, planRecords, clock).map(
    (id) => getCompound(id).name,
  );
  const newNames = listWrittenRecords(writes, 'compound')
    .filter(({ id }) => !compoundsById.has(id))
    .map(({ name }) => name);

  return (
    <>
      {isFirstPullPending && <Banner message={t('preview.firstPullPending')} />}
      {overlappingNames.length > 0 && (
        <Banner
          title={t('preview.overlapTitle')}
          message={t('preview.overlap', { names: formatList(overlappingNames) })}
        />
      )}
      {truncatedNoteCount > 0 && (
        <Banner
          message={t('preview.truncatedNotes', {
            count: truncatedNoteCount,
            value: formatCount(truncatedNoteCount),
            length: LIMITS.noteLength.max,
          })}
        />
      )}
      {defaultTimeCount > 0 && (
        <Banner
          tone="accent"
          icon={ClockIcon}
          message={t('preview.defaultTime', {
            count: defaultTimeCount,
            value: formatCount(defaultTimeCount),
            time: formatTime(DEFAULT_IMPORT_TIME),
          })}
        />
      )}
      {newNames.length > 0 && (
        <Banner
          tone="accent"
          icon={Plus}
          message={t('preview.newCompounds', {
            count: newNames.length,
            names: formatList(newNames),
          })}
        />
      )}
    </>
  );
}
