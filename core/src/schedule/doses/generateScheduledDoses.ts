import { groupBy, indexById } from '../../collections';
import type { DoseLog } from '../../records';
import {
  convertToEpochDay,
  isDateInRange,
  MS_PER_DAY,
  type Clock,
  type DateRange,
  type Instant,
} from '../../time';
import { buildSchedules, hasConflict, type CompoundSchedule } from '../plan/compoundSchedule';
import { getDueAt, iteratePlannedDoses, type PlannedDose } from '../plan/plannedDoses';
import { parseScheduledDoseId } from '../plan/scheduledDoseId';
import type { ScheduledDose, ScheduleRecords } from '../types';
import { findNearestDose, LINK_WINDOW_DAYS, LINK_WINDOW_MS } from './nearestDose';
import { findDoseOrReplacement, findReplacedDoseLog, MAX_REPLACEMENT_DAYS } from './replacedDose';

/** A dose without a log or skip is missed from this long after it is due. */
export const MISSED_AFTER_MS = MS_PER_DAY;

/** Doses this many days outside a range can compete for a log with the doses inside it. */
export const RANGE_MARGIN_DAYS = Math.max(LINK_WINDOW_DAYS + 1, MAX_REPLACEMENT_DAYS);

/**
 * Returns the doses dated in `range`, ordered by `dueAt`, then by protocol and compound.
 * `records` needs only the logs and skips within RANGE_MARGIN_DAYS of `range`, by time or dose id.
 */
export function generateScheduledDoses(
  records: ScheduleRecords,
  range: DateRange,
  clock: Clock,
): ScheduledDose[] {
  const schedules = buildSchedules(records);
  const startDay = convertToEpochDay(range.startDate) - RANGE_MARGIN_DAYS;
  const endDay = convertToEpochDay(range.endDate) + RANGE_MARGIN_DAYS;
  const logsByDoseId = indexLogsByDoseId(records.doseLog);
  const skipsByDoseId = indexById(records.doseSkip);

  const doses: ScheduledDose[] = [];
  for (const schedule of schedules) {
    for (const plannedDose of iteratePlannedDoses(schedule, startDay, endDay)) {
      const log =
        logsByDoseId.get(plannedDose.id) ??
        findReplacedDoseLog(schedule, plannedDose, logsByDoseId);
      if (!plannedDose.isActive && !log) continue;
      const dose = createUnloggedDose(schedule, plannedDose, clock);
      if (log) markTaken(dose, log);
      else if (skipsByDoseId.has(dose.id)) dose.status = 'skipped';
      doses.push(dose);
    }
  }
  doses.sort((first, second) => first.dueAt - second.dueAt);
  linkByTime(doses, listUnlinkedLogs(records.doseLog, doses, schedules));
  return doses.filter(({ date }) => isDateInRange(date, range));
}

export function generateScheduledDose(
  records: ScheduleRecords,
  doseId: string,
  clock: Clock,
): ScheduledDose | null {
  const key = parseScheduledDoseId(doseId);
  if (!key) return null;
  const doses = generateScheduledDoses(records, { startDate: key.date, endDate: key.date }, clock);
  return doses.find(({ id }) => id === doseId) ?? null;
}

/** Keeps every protocol of the compound, because their doses compete for the same logs. */
export function selectCompoundRecords(
  records: ScheduleRecords,
  compoundId: string,
): ScheduleRecords {
  return {
    ...records,
    protocolCompound: records.protocolCompound.filter((entry) => entry.compoundId === compoundId),
    doseLog: records.doseLog.filter((log) => log.compoundId === compoundId),
  };
}

/** When two devices log the same dose, the earlier log takes it and the other links to nothing. */
export function indexLogsByDoseId(logs: readonly DoseLog[]): Map<string, DoseLog> {
  const logsByDoseId = new Map<string, DoseLog>();
  for (const log of logs) {
    if (log.scheduledDoseId === null || log.isExtra) continue;
    const otherLog = logsByDoseId.get(log.scheduledDoseId);
    if (!otherLog || compareLogs(log, otherLog) < 0) logsByDoseId.set(log.scheduledDoseId, log);
  }
  return logsByDoseId;
}

function compareLogs(first: DoseLog, second: DoseLog): number {
  return first.takenAt - second.takenAt || (first.id < second.id ? -1 : 1);
}

function createUnloggedDose(
  schedule: CompoundSchedule,
  plannedDose: PlannedDose,
  { now, timeZone }: Clock,
): ScheduledDose {
  const { protocolCompound } = schedule;
  const { period, revision } = plannedDose;
  const dueAt = getDueAt(plannedDose, timeZone);
  return {
    id: plannedDose.id,
    protocolId: protocolCompound.protocolId,
    protocolCompoundId: protocolCompound.id,
    compoundId: protocolCompound.compoundId,
    stageId: period.stage.id,
    stageIndex: period.stageIndex,
    stageCount: revision.stages.length,
    date: plannedDose.date,
    time: plannedDose.time,
    timeOfDayIndex: plannedDose.timeOfDayIndex,
    dueAt,
    amount: period.stage.amount,
    unit: revision.unit,
    equivalentMg: period.stage.equivalentMg,
    hasConflict: hasConflict(schedule),
    status: now - dueAt >= MISSED_AFTER_MS ? 'missed' : 'upcoming',
    log: null,
  };
}

function markTaken(dose: ScheduledDose, log: DoseLog): void {
  dose.status = 'taken';
  dose.log = log;
}

/** Returns the logs near `sortedDoses` that are not extra and name no existing dose, oldest first. */
function listUnlinkedLogs(
  logs: readonly DoseLog[],
  sortedDoses: readonly ScheduledDose[],
  schedules: readonly CompoundSchedule[],
): DoseLog[] {
  const earliestAt = (sortedDoses[0]?.dueAt ?? Infinity) - LINK_WINDOW_MS;
  const latestAt = (sortedDoses.at(-1)?.dueAt ?? -Infinity) + LINK_WINDOW_MS;
  const linkedLogs = new Set(sortedDoses.map(({ log }) => log));
  return logs
    .filter((log) => log.takenAt >= earliestAt && log.takenAt <= latestAt)
    .filter((log) => !log.isExtra && !linkedLogs.has(log))
    .filter((log) => !log.scheduledDoseId || !findDoseOrReplacement(schedules, log.scheduledDoseId))
    .sort(compareLogs);
}

/** Marks the nearest dose of each log as taken. A log whose nearest dose is taken stays unlinked. */
function linkByTime(sortedDoses: readonly ScheduledDose[], logs: readonly DoseLog[]): void {
  const getBucketIndex = (instant: Instant): number => Math.floor(instant / LINK_WINDOW_MS);
  const dosesByBucketIndex = groupBy(sortedDoses, ({ dueAt }) => getBucketIndex(dueAt));

  for (const log of logs) {
    const bucketIndex = getBucketIndex(log.takenAt);
    const candidates = [bucketIndex - 1, bucketIndex, bucketIndex + 1]
      .flatMap((index) => dosesByBucketIndex.get(index) ?? [])
      .filter(({ compoundId }) => compoundId === log.compoundId);
    const dose = findNearestDose(candidates, log.takenAt);
    if (dose && !dose.log) markTaken(dose, log);
  }
}
