import { LIMITS, type RecordWrite } from '../../records';
import {
  convertFromEpochDay,
  convertToEpochDay,
  getToday,
  isDateInRange,
  type Clock,
  type DateRange,
  type LocalDate,
} from '../../time';
import { buildSchedules, hasConflict, type CompoundSchedule } from '../plan/compoundSchedule';
import { findLastPlannedDose, getDueAt, type PlannedDose } from '../plan/plannedDoses';
import type { ScheduleRecords, WriteContext } from '../types';
import { appendRevisions, shiftRevisions } from './appendRevisions';
import { createScheduledFilter, findNextOpenDose } from './changeBoundary';

/** A longer break is a pause. */
const MAX_POSTPONEMENT_DAYS = LIMITS.intervalDays.max;

interface MovableDose {
  schedule: CompoundSchedule;
  dose: PlannedDose;
}

/** Returns the next open dose of each interval stage, if it is the first of its day. */
export function findMovableDoseIds(records: ScheduleRecords, clock: Clock): string[] {
  return listMovableDoses(records, clock).map(({ dose }) => dose.id);
}

/** Returns the dates to which the dose can move, or null when it cannot move. */
export function getMoveRange(
  records: ScheduleRecords,
  doseId: string,
  clock: Clock,
): DateRange | null {
  const movable = listMovableDoses(records, clock).find(({ dose }) => dose.id === doseId);
  return movable ? getTargetRange(records, movable, clock) : null;
}

/** Returns the writes that move a dose to `date` and shift all later doses and their skips. */
export function moveDose(
  records: ScheduleRecords,
  { doseId, date }: { doseId: string; date: LocalDate },
  context: WriteContext,
): RecordWrite[] {
  const movable = listMovableDoses(records, context.clock).find(({ dose }) => dose.id === doseId);
  if (!movable) throw new Error(`doseId ${doseId} is not the next open dose of an interval stage`);
  const range = getTargetRange(records, movable, context.clock);
  if (!isDateInRange(date, range)) {
    throw new RangeError(
      `date must be from ${range.startDate} to ${range.endDate}, received ${date}`,
    );
  }

  const { schedule, dose } = movable;
  const dayCount = convertToEpochDay(date) - dose.day;
  if (dayCount === 0) return [];
  const revisions = shiftRevisions(schedule, dose, dayCount);
  return appendRevisions(records, schedule, { revisions, skipShiftDays: dayCount }, context);
}

function listMovableDoses(records: ScheduleRecords, clock: Clock): MovableDose[] {
  return buildSchedules(records)
    .filter((schedule) => schedule.status === 'active' && !hasConflict(schedule))
    .flatMap((schedule) => {
      const dose = findNextOpenDose(records, schedule, clock);
      const isMovable = dose?.timeOfDayIndex === 0 && dose.period.stage.intervalDays !== null;
      return isMovable ? { schedule, dose } : [];
    });
}

function getTargetRange(
  records: ScheduleRecords,
  { schedule, dose }: MovableDose,
  clock: Clock,
): DateRange {
  const today = getToday(clock);
  const hasTimePassed = getDueAt({ date: today, time: dose.time }, clock.timeZone) <= clock.now;
  const firstFutureDay = convertToEpochDay(today) + (hasTimePassed ? 1 : 0);
  const previousDose = findLastPlannedDose(schedule, dose.day - 1, createScheduledFilter(records));
  return {
    startDate: convertFromEpochDay(Math.max(firstFutureDay, (previousDose?.day ?? -Infinity) + 1)),
    endDate: convertFromEpochDay(dose.day + MAX_POSTPONEMENT_DAYS),
  };
}
