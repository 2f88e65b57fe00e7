import { sortBy } from '../../collections';
import type { DoseLog } from '../../records';
import { convertFromEpochDay, convertToEpochDay } from '../../time';
import { getIntervalDays } from '../plan/cadence';
import { findSchedule, type CompoundSchedule } from '../plan/compoundSchedule';
import { iteratePlannedDoses, type PlannedDose } from '../plan/plannedDoses';
import { formatScheduledDoseId, parseScheduledDoseId } from '../plan/scheduledDoseId';

// One device can log a dose while another, offline, moves it. The log then names a removed dose, and
// takes the replacement so that the user is not prompted twice.

/** The most days between a removed dose and its replacement. */
export const MAX_REPLACEMENT_DAYS = 3;

/** Returns the dose with `doseId`, or else the nearest one if it is under half an interval away. */
export function findDoseOrReplacement(
  schedules: readonly CompoundSchedule[],
  doseId: string,
): PlannedDose | null {
  const key = parseScheduledDoseId(doseId);
  const schedule = key && findSchedule(schedules, key.protocolCompoundId);
  if (!schedule) return null;

  const day = convertToEpochDay(key.date);
  const getDistanceDays = (dose: PlannedDose): number => Math.abs(dose.day - day);
  const candidates = [
    ...iteratePlannedDoses(schedule, day - MAX_REPLACEMENT_DAYS, day + MAX_REPLACEMENT_DAYS),
  ].filter(({ timeOfDayIndex }) => timeOfDayIndex === key.timeOfDayIndex);
  const [nearestDose] = sortBy(candidates, getDistanceDays);
  return nearestDose && getDistanceDays(nearestDose) <= getMaxDistanceDays(nearestDose)
    ? nearestDose
    : null;
}

/** Returns the log of a removed dose that `dose` replaces. */
export function findReplacedDoseLog(
  schedule: CompoundSchedule,
  dose: PlannedDose,
  logsByDoseId: ReadonlyMap<string, DoseLog>,
): DoseLog | null {
  const maxDistanceDays = getMaxDistanceDays(dose);
  if (!dose.isActive || maxDistanceDays === 0 || logsByDoseId.size === 0) return null;

  const key = {
    protocolCompoundId: schedule.protocolCompound.id,
    timeOfDayIndex: dose.timeOfDayIndex,
  };
  for (let day = dose.day - maxDistanceDays; day <= dose.day + maxDistanceDays; day += 1) {
    const doseId = formatScheduledDoseId({ ...key, date: convertFromEpochDay(day) });
    const log = logsByDoseId.get(doseId);
    if (log && findDoseOrReplacement([schedule], doseId)?.id === dose.id) return log;
  }
  return null;
}

function getMaxDistanceDays({ period }: PlannedDose): number {
  return Math.min(Math.floor((getIntervalDays(period.stage) - 1) / 2), MAX_REPLACEMENT_DAYS);
}
