import { addDays, convertFromEpochDay, getLaterDate, type Clock } from '../../time';
import {
  generateDosesOfSchedule,
  getRecordedDoseIds,
  listUpcomingDoses,
} from '../doses/currentDoses';
import { indexLogsByDoseId } from '../doses/generateScheduledDoses';
import { LINK_WINDOW_DAYS } from '../doses/nearestDose';
import { MAX_REPLACEMENT_DAYS } from '../doses/replacedDose';
import { getCurrentDay, getSlot, type CompoundSchedule } from '../plan/compoundSchedule';
import {
  findLastPlannedDose,
  findPlannedDose,
  getDueAt,
  type PlannedDose,
} from '../plan/plannedDoses';
import { parseScheduledDoseId } from '../plan/scheduledDoseId';
import type { ScheduledDose, ScheduleRecords } from '../types';

/** The point from which an edit may change a schedule. */
interface ChangeBoundary {
  /** The last dose that is due, taken on any date, or skipped today. */
  lastFixedDose: PlannedDose | null;
  /** The first slot after `lastFixedDose` that is not before today. */
  startSlot: number;
}

export function getChangeBoundary(
  records: ScheduleRecords,
  schedule: CompoundSchedule,
  clock: Clock,
): ChangeBoundary {
  const currentDay = getCurrentDay(schedule, clock);
  const currentDate = convertFromEpochDay(currentDay);
  const isFixed = ({ status, date, dueAt }: ScheduledDose): boolean =>
    dueAt <= clock.now || status === 'taken' || (status === 'skipped' && date === currentDate);
  const isScheduled = createScheduledFilter(records);
  const isDue = (dose: PlannedDose): boolean =>
    isScheduled(dose) && getDueAt(dose, clock.timeZone) <= clock.now;

  const lastFixedDose =
    findLastRecentDose(records, schedule, clock, isFixed) ??
    findLastPlannedDose(schedule, currentDay, isDue);
  const startSlot = Math.max(getSlot(currentDay), (lastFixedDose?.slot ?? -Infinity) + 1);
  return { lastFixedDose, startSlot };
}

/** Matches the planned doses that are scheduled: active ones, and inactive ones with a log. */
export function createScheduledFilter(records: ScheduleRecords): (dose: PlannedDose) => boolean {
  const logsByDoseId = indexLogsByDoseId(records.doseLog);
  return ({ id, isActive }) => isActive || logsByDoseId.has(id);
}

/** Considers only the link window before today and all later dates. */
export function findLastTakenDose(
  records: ScheduleRecords,
  schedule: CompoundSchedule,
  clock: Clock,
): PlannedDose | null {
  return findLastRecentDose(records, schedule, clock, ({ status }) => status === 'taken');
}

/** Returns the first upcoming dose at or after `fromSlot` that no taken dose follows. */
export function findNextOpenDose(
  records: ScheduleRecords,
  schedule: CompoundSchedule,
  clock: Clock,
  fromSlot = -Infinity,
): PlannedDose | null {
  const lastTakenSlot = findLastTakenDose(records, schedule, clock)?.slot ?? -Infinity;
  for (const { id } of listUpcomingDoses(records, schedule, 1, clock)) {
    const dose = findPlannedDose([schedule], id);
    if (dose && dose.slot > lastTakenSlot && dose.slot >= fromSlot) return dose;
  }
  return null;
}

/** Returns the dates of the doses of `schedule` that a log or a skip names. */
export function listRecordedDates(records: ScheduleRecords, schedule: CompoundSchedule): string[] {
  return [...getRecordedDoseIds(records)]
    .filter((doseId) => doseId.startsWith(`${schedule.protocolCompound.id}:`))
    .flatMap((doseId) => parseScheduledDoseId(doseId)?.date ?? []);
}

function findLastRecentDose(
  records: ScheduleRecords,
  schedule: CompoundSchedule,
  clock: Clock,
  isMatch: (dose: ScheduledDose) => boolean,
): PlannedDose | null {
  const currentDay = getCurrentDay(schedule, clock);
  const range = {
    startDate: convertFromEpochDay(currentDay - LINK_WINDOW_DAYS),
    endDate: listRecordedDates(records, schedule)
      .map((date) => addDays(date, MAX_REPLACEMENT_DAYS))
      .reduce(getLaterDate, convertFromEpochDay(currentDay + LINK_WINDOW_DAYS)),
  };
  const dose = generateDosesOfSchedule(records, schedule, range, clock).findLast(isMatch);
  return dose ? findPlannedDose([schedule], dose.id) : null;
}
