import type { DoseLog } from '../records';
import { convertFromEpochDay } from '../time';
import { getIntervalDays } from './cadence';
import type { CompoundSchedule } from './compoundSchedule';
import { findPlannedDose, type PlannedDose } from './plannedDoses';
import { formatScheduledDoseId } from './scheduledDoseId';

/** The most days between a removed dose and the dose that counts as its replacement. */
export const MAX_REPLACEMENT_DAYS = 3;

/**
 * Returns the log of a removed dose that is less than half an interval from `dose`. One device can
 * log a dose while another, offline, moves it, and the moved dose must not be prompted again.
 */
export function findReplacedDoseLog(
  schedule: CompoundSchedule,
  { day, timeOfDayIndex, period, isActive }: PlannedDose,
  logsByDoseId: ReadonlyMap<string, DoseLog>,
): DoseLog | null {
  const halfIntervalDays = Math.floor((getIntervalDays(period.stage) - 1) / 2);
  const maxOffset = Math.min(halfIntervalDays, MAX_REPLACEMENT_DAYS);
  if (!isActive || maxOffset === 0 || logsByDoseId.size === 0) return null;

  const protocolCompoundId = schedule.protocolCompound.id;
  for (let offset = -maxOffset; offset <= maxOffset; offset += 1) {
    const date = convertFromEpochDay(day + offset);
    const doseId = formatScheduledDoseId({ protocolCompoundId, date, timeOfDayIndex });
    const log = logsByDoseId.get(doseId);
    if (log && !findPlannedDose([schedule], doseId)) return log;
  }
  return null;
}
