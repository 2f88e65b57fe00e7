import {
  generateScheduledDose,
  type ScheduledDose,
  type ScheduleRecords,
} from '@halflight/core/schedule';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useClock } from '../../runtime';
import { useCurrentScheduleRecordsQuery } from '../schedule/scheduleQueries';

/**
 * Returns the dose that the `doseId` route parameter names, from the records as of the first
 * render. Saving can remove that dose, and the form must stay intact during its exit animation.
 */
export function useRouteDose(): { records: ScheduleRecords; dose: ScheduledDose | null } {
  const { doseId = '' } = useLocalSearchParams<{ doseId?: string }>();
  const [records] = useState(useCurrentScheduleRecordsQuery());
  const clock = useClock();
  return { records, dose: generateScheduledDose(records, doseId, clock) };
}
