import type { Change } from '@halflight/core/records';
import { convertToLocalDateTime } from '@halflight/core/time';
import { useTranslation } from 'react-i18next';
import { readPlanRecords } from '../../db/scheduleRepository';
import { joinLabels } from '../../i18n/labels';
import { useFormatters, useRegionalSettings } from '../../runtime';
import { useCompounds } from '../compounds/useCompounds';
import { useScheduleQuery } from '../schedule/scheduleQueries';
import { useWorkoutTypeLabel } from '../workouts/useWorkoutTypeLabel';
import { describeRecord } from './describeRecord';

interface ChangeDescription {
  name: string;
  details: string;
  /** Absent when there is nothing to edit, as for a deletion. */
  openEditor?: () => void;
}

export function useChangeDescription({ entity, id, updatedAt, data }: Change): ChangeDescription {
  const { t } = useTranslation('sync');
  const formatters = useFormatters();
  const { timeZone } = useRegionalSettings();
  const { getCompound } = useCompounds();
  const getWorkoutTypeLabel = useWorkoutTypeLabel();
  const plan = useScheduleQuery(['planRecords'], readPlanRecords);
  const entityLabel = t(`entities.${entity}`);

  if (data === null) {
    const deletionTime = formatters.formatDayAndTime(convertToLocalDateTime(updatedAt, timeZone));
    return { name: entityLabel, details: joinLabels([t('failed.deleted'), deletionTime]) };
  }

  const context = { ...formatters, t, plan, timeZone, getCompound, getWorkoutTypeLabel };
  const { name, detail = '', openEditor } = describeRecord(entity, { id, ...data }, context);
  return name === undefined
    ? { name: entityLabel, details: detail, openEditor }
    : { name, details: joinLabels([entityLabel, detail]), openEditor };
}
