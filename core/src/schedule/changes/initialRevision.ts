import {
  convertFromEpochDay,
  convertToEpochDay,
  getLaterDate,
  getToday,
  MS_PER_DAY,
  type Clock,
  type LocalDate,
} from '../../time';
import { getIntervalDays } from '../plan/cadence';
import { getCurrentDay, type CompoundSchedule } from '../plan/compoundSchedule';
import { findLastLayoutDoseDay, findNextDoseDay } from '../plan/stagePeriods';
import type { ScheduleContent, ScheduleRecords } from '../types';
import type { RevisionFields } from './appendRevisions';
import { getChangeBoundary, listRecordedDates } from './changeBoundary';

const CORRECTION_WINDOW_MS = MS_PER_DAY;

/** Returns true when an edit replaces the schedule from its start, so its start date can change. */
export function isReplaceable(
  records: ScheduleRecords,
  schedule: CompoundSchedule,
  clock: Clock,
): boolean {
  const { latestRevision } = schedule;
  const currentDay = getCurrentDay(schedule, clock);
  // A move or resume shifts past doses too, and only firstDueDate keeps them from being due again.
  const lastOmittedDose = findLastLayoutDoseDay(
    latestRevision,
    convertToEpochDay(latestRevision.firstDueDate),
  );
  if (lastOmittedDose && lastOmittedDose.day >= currentDay) return false;

  const isRecent = listRecentScheduleIds(records, clock).includes(schedule.protocolCompound.id);
  if (isRecent && listRecordedDates(records, schedule).length === 0) return true;

  const isBeforeFirstDose =
    !getChangeBoundary(records, schedule, clock).lastFixedDose &&
    !findLastLayoutDoseDay(latestRevision, currentDay);
  return isBeforeFirstDose;
}

/** Returns the ids of the schedules whose whole history of logs and skips isReplaceable needs. */
export function listRecentScheduleIds(
  records: Pick<ScheduleRecords, 'protocolCompound'>,
  clock: Clock,
): string[] {
  return records.protocolCompound
    .filter(({ createdAt }) => clock.now - createdAt < CORRECTION_WINDOW_MS)
    .map(({ id }) => id);
}

export function buildInitialRevision(
  { unit, isRepeating, stages }: ScheduleContent,
  startDate: LocalDate,
): RevisionFields {
  return {
    unit,
    isRepeating,
    stages,
    effectiveFrom: { date: startDate, timeOfDayIndex: 0 },
    scheduleStartDate: startDate,
    firstDueDate: startDate,
  };
}

/** Removes the doses before today from an initial revision. Later doses keep their dates. */
export function excludePastDoses(revision: RevisionFields, clock: Clock): RevisionFields {
  const today = getToday(clock);
  const currentDay = convertToEpochDay(today);
  const previousDose = findLastLayoutDoseDay(revision, currentDay);
  if (!previousDose) return revision;

  const intervalEndDay = previousDose.day + getIntervalDays(previousDose.period.stage);
  const nextDoseDay = findNextDoseDay(revision, currentDay)?.day ?? Infinity;
  return {
    ...revision,
    effectiveFrom: { date: today, timeOfDayIndex: 0 },
    firstDueDate: getLaterDate(today, convertFromEpochDay(Math.min(intervalEndDay, nextDoseDay))),
  };
}
