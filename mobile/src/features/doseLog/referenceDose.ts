import { LIMITS } from '@halflight/core/records';
import { generateScheduledDoses, type ScheduledDose } from '@halflight/core/schedule';
import { addDays, type Clock } from '@halflight/core/time';
import type { Database } from '../../db/database';
import { readPlanRecords } from '../../db/scheduleRepository';
import type { EntryTime } from '../forms/entryTime';
import { getEntryDate } from './doseFormValues';

/**
 * Returns the dose whose amount an unlinked log is compared with: the compound's latest planned
 * dose up to `time`, or else its first one after. The status of the result disregards all logs.
 */
export function findReferenceDose(
  database: Database,
  compoundId: string,
  time: EntryTime,
  clock: Clock,
): ScheduledDose | null {
  const plan = readPlanRecords(database);
  const protocolCompound = plan.protocolCompound.filter((entry) => entry.compoundId === compoundId);
  const date = getEntryDate(time);
  const doses = generateScheduledDoses(
    { ...plan, protocolCompound, doseLog: [], doseSkip: [] },
    {
      startDate: addDays(date, -LIMITS.intervalDays.max),
      endDate: addDays(date, LIMITS.intervalDays.max),
    },
    clock,
  );
  return doses.findLast(({ dueAt }) => dueAt <= time.instant) ?? doses[0] ?? null;
}
