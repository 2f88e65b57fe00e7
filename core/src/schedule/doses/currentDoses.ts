import { sortBy } from '../../collections';
import type { ProtocolCompound } from '../../records';
import {
  addDays,
  convertToEpochDay,
  getToday,
  joinDateTime,
  type Clock,
  type DateRange,
  type LocalDate,
} from '../../time';
import { getPatternDays } from '../plan/cadence';
import {
  buildSchedules,
  convertFromSlot,
  getCurrentDay,
  getFirstSlot,
  getSlot,
  isRunning,
  type CompoundSchedule,
} from '../plan/compoundSchedule';
import {
  findLastPlannedDose,
  findNextPlannedDose,
  iteratePlannedDoses,
} from '../plan/plannedDoses';
import type { PlanRecords, ScheduledDose, ScheduleRecords } from '../types';
import {
  generateScheduledDoses,
  indexLogsByDoseId,
  selectCompoundRecords,
} from './generateScheduledDoses';
import { LINK_WINDOW_DAYS } from './nearestDose';
import { findReplacedDoseLog } from './replacedDose';

/** The doses of active protocols that need the user's attention. Each list is ordered by `dueAt`. */
export interface DoseAgenda {
  /** Upcoming doses that are overdue or due later today. */
  dueDoses: ScheduledDose[];
  /** The latest dose of each schedule if it was missed, until the day of the next one. */
  missedDoses: ScheduledDose[];
  /** The first upcoming dose after today of each schedule. */
  nextDoses: ScheduledDose[];
}

interface NextDoseFilter {
  count: number;
  protocolId?: string;
  protocolCompoundId?: string;
}

interface LatestDoseDate {
  protocolCompound: ProtocolCompound;
  date: LocalDate;
}

/** Returns the first `count` upcoming doses of active protocols, overdue ones included. */
export function listNextDoses(
  records: ScheduleRecords,
  { count, protocolId, protocolCompoundId }: NextDoseFilter,
  clock: Clock,
): ScheduledDose[] {
  const doses = buildSchedules(records)
    .filter(({ protocolCompound }) => !protocolId || protocolCompound.protocolId === protocolId)
    .filter(
      ({ protocolCompound }) => !protocolCompoundId || protocolCompound.id === protocolCompoundId,
    )
    .flatMap((schedule) => listUpcomingDoses(records, schedule, count, clock));
  return sortByDueAt(doses).slice(0, count);
}

export function buildDoseAgenda(records: ScheduleRecords, clock: Clock): DoseAgenda {
  const today = getToday(clock);
  const schedules = buildSchedules(records).filter(isRunning);
  const doseLists = schedules.map((schedule) => listUpcomingDoses(records, schedule, 1, clock));
  return {
    dueDoses: sortByDueAt(doseLists.flat().filter(({ date }) => date <= today)),
    missedDoses: sortByDueAt(
      schedules.flatMap((schedule) => findRecentMissedDose(records, schedule, clock) ?? []),
    ),
    nextDoses: sortByDueAt(
      doseLists.flatMap((doses) => doses.find(({ date }) => date > today) ?? []),
    ),
  };
}

/**
 * Returns, for each schedule that has not ended, the date of its latest dose before today, or else
 * its start date. Functions that describe or change the present need the logs from that date on.
 */
export function listLatestDoseDates(records: PlanRecords, clock: Clock): LatestDoseDate[] {
  return buildSchedules(records)
    .filter(({ status }) => status !== 'ended')
    .map((schedule) => {
      const currentDay = getCurrentDay(schedule, clock);
      const dose = findLastPlannedDose(schedule, currentDay - 1, ({ isActive }) => isActive);
      const { date } = dose ?? convertFromSlot(getFirstSlot(schedule));
      return { protocolCompound: schedule.protocolCompound, date };
    });
}

/** Returns upcoming doses in order, with at least `minimumCount` after today if the plan has them. */
export function listUpcomingDoses(
  records: ScheduleRecords,
  schedule: CompoundSchedule,
  minimumCount: number,
  clock: Clock,
): ScheduledDose[] {
  if (!isRunning(schedule)) return [];
  const today = getToday(clock);
  const recordedDoseIds = getRecordedDoseIds(records);
  const logsByDoseId = indexLogsByDoseId(records.doseLog);

  // Beyond the link window, only a record that names a dose, or the one it replaced, can close it.
  let endDate = addDays(today, LINK_WINDOW_DAYS);
  let openCount = 0;
  for (const dose of iteratePlannedDoses(schedule, convertToEpochDay(endDate) + 1)) {
    endDate = dose.date;
    const isClosed =
      recordedDoseIds.has(dose.id) || findReplacedDoseLog(schedule, dose, logsByDoseId) !== null;
    if (!isClosed) openCount += 1;
    if (openCount >= minimumCount) break;
  }

  const range = { startDate: addDays(today, -LINK_WINDOW_DAYS), endDate };
  return generateDosesOfSchedule(records, schedule, range, clock).filter(
    ({ status }) => status === 'upcoming',
  );
}

export function generateDosesOfSchedule(
  records: ScheduleRecords,
  { protocolCompound }: CompoundSchedule,
  range: DateRange,
  clock: Clock,
): ScheduledDose[] {
  const compoundRecords = selectCompoundRecords(records, protocolCompound.compoundId);
  return generateScheduledDoses(compoundRecords, range, clock).filter(
    ({ protocolCompoundId }) => protocolCompoundId === protocolCompound.id,
  );
}

/** Returns the dose ids that a log or a skip names. */
export function getRecordedDoseIds({ doseLog, doseSkip }: ScheduleRecords): Set<string> {
  return new Set([
    ...doseLog.flatMap(({ scheduledDoseId }) => scheduledDoseId ?? []),
    ...doseSkip.map(({ id }) => id),
  ]);
}

function findRecentMissedDose(
  records: ScheduleRecords,
  schedule: CompoundSchedule,
  clock: Clock,
): ScheduledDose | null {
  const currentDay = getCurrentDay(schedule, clock);
  const latestDose = findLastPlannedDose(schedule, currentDay, ({ isActive }) => isActive);
  if (!latestDose || latestDose.day === currentDay) return null;

  const { date, time, day, slot, period } = latestDose;
  const wasPausedSince = schedule.inactiveIntervals.some(
    ({ startAt }) => startAt >= joinDateTime(date, time),
  );
  // The final dose of a plan has no successor, so it expires when one would have been due.
  const hasExpired =
    !findNextPlannedDose(schedule, slot + 1) && currentDay >= day + getPatternDays(period.stage);
  if (wasPausedSince || hasExpired) return null;

  // A later dose that was taken early also supersedes the missed one.
  const endDate = findNextPlannedDose(schedule, getSlot(currentDay + 1))?.date ?? date;
  const doses = generateDosesOfSchedule(records, schedule, { startDate: date, endDate }, clock);
  const dose = doses.findLast(({ id, log }) => id === latestDose.id || log !== null);
  return dose?.status === 'missed' ? dose : null;
}

function sortByDueAt(doses: readonly ScheduledDose[]): ScheduledDose[] {
  return sortBy(doses, ({ dueAt }) => dueAt);
}
