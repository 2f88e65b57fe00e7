import { sortBy } from '../../collections';
import { getDoseLogDate, LIMITS, type DoseLog } from '../../records';
import {
  convertFromEpochDay,
  convertToEpochDay,
  convertToLocalDate,
  type Clock,
  type DateRange,
  type Instant,
} from '../../time';
import { buildSchedules, getSlot } from '../plan/compoundSchedule';
import { findLastPlannedDose, findNextPlannedDose, type PlannedDose } from '../plan/plannedDoses';
import { parseScheduledDoseId } from '../plan/scheduledDoseId';
import type { PlanRecords, ScheduledDose, ScheduleRecords } from '../types';
import {
  generateScheduledDose,
  generateScheduledDoses,
  selectCompoundRecords,
} from './generateScheduledDoses';
import { findNearestDose, isWithinLinkWindow, LINK_WINDOW_DAYS } from './nearestDose';

/** A dose further than this from a log is not offered as its link. */
const MAX_LINK_DISTANCE_DAYS = LIMITS.intervalDays.max;

type LinkFields = Pick<
  DoseLog,
  'scheduledDoseId' | 'protocolCompoundId' | 'stageId' | 'isExtra' | 'isLinkManual'
>;

/** The current values of a log that is being entered or edited. */
export interface LinkRequest {
  compoundId: string;
  takenAt: Instant;
  /** The dose from which the form was opened. */
  openedDoseId: string | null;
  /** The stored version of the log that is being edited. */
  editedLog: DoseLog | null;
}

/** The status of every dose in a proposal disregards `editedLog`. */
export interface LinkProposal {
  /** The dose that the log counts as unless the user picks another. */
  dose: ScheduledDose | null;
  /** The log's fields for `dose`. */
  fields: LinkFields;
  /** The matching dose when another log has taken it, which makes this log an extra dose. */
  alreadyTakenDose: ScheduledDose | null;
  /** The missed dose to ask about when none is within 24 h: is this that dose, taken late? */
  lateDose: ScheduledDose | null;
  /** The opened dose when it is over 24 h ahead and none is nearer: is this it, taken early? */
  earlyDose: ScheduledDose | null;
  /** The doses without a log that the user can pick, ordered by `dueAt`. */
  candidates: ScheduledDose[];
}

/** `records` must cover the range that getLinkRange returns. */
export function proposeLink(
  records: ScheduleRecords,
  request: LinkRequest,
  clock: Clock,
): LinkProposal {
  const { takenAt, openedDoseId, editedLog } = request;
  const doses = listDosesWithoutEditedLog(records, request, clock);
  const openedDose = doses.find(({ id }) => id === openedDoseId);
  const storedDose = doses.find(({ id }) => id === editedLog?.scheduledDoseId);
  const previousDose = doses.findLast(({ dueAt }) => dueAt <= takenAt);
  const nextDose = doses.find(({ dueAt }) => dueAt > takenAt);
  const relatedDoses = [openedDose, storedDose, previousDose, nextDose];
  const unlinked: LinkProposal = {
    dose: null,
    fields: createLinkFields(null),
    alreadyTakenDose: null,
    lateDose: null,
    earlyDose: null,
    candidates: doses.filter(
      (dose) => !dose.log && (isWithinLinkWindow(dose, takenAt) || relatedDoses.includes(dose)),
    ),
  };

  const isOpenedDoseNear = openedDose && isWithinLinkWindow(openedDose, takenAt);
  const dose = isOpenedDoseNear ? openedDose : findNearestDose(doses, takenAt);

  if (editedLog && isStoredLinkKept(editedLog, request)) {
    const { scheduledDoseId, protocolCompoundId, stageId, isExtra, isLinkManual } = editedLog;
    const fields = { scheduledDoseId, protocolCompoundId, stageId, isExtra, isLinkManual };
    if (storedDose && !storedDose.log) return { ...unlinked, dose: storedDose, fields };
    // A named dose can be absent because its protocol has not synced yet.
    if (isExtra || (scheduledDoseId && !storedDose && !dose)) return { ...unlinked, fields };
  }

  if (dose?.log) {
    return { ...unlinked, alreadyTakenDose: dose, fields: { ...unlinked.fields, isExtra: true } };
  }
  if (dose) return { ...unlinked, dose, fields: createLinkFields(dose) };

  const isOpenedDoseAhead = openedDose !== undefined && openedDose.dueAt > takenAt;
  const pastDose = isOpenedDoseAhead ? previousDose : (openedDose ?? previousDose);
  return {
    ...unlinked,
    lateDose: pastDose?.status === 'missed' ? pastDose : null,
    earlyDose: isOpenedDoseAhead && !openedDose.log ? openedDose : null,
  };
}

/** Returns the fields of a log that is linked automatically to `dose`, or to nothing yet. */
export function createLinkFields(dose: ScheduledDose | null): LinkFields {
  return {
    scheduledDoseId: dose?.id ?? null,
    protocolCompoundId: dose?.protocolCompoundId ?? null,
    stageId: dose?.stageId ?? null,
    isExtra: false,
    isLinkManual: false,
  };
}

/** Returns the fields of a log for which the user picked `dose`. Picking none makes it extra. */
export function createManualLinkFields(dose: ScheduledDose | null): LinkFields {
  return { ...createLinkFields(dose), isExtra: dose === null, isLinkManual: true };
}

/** Returns the link window, extended to the doses on either side and those that `request` names. */
export function getLinkRange(
  records: PlanRecords,
  { compoundId, takenAt, openedDoseId, editedLog }: LinkRequest,
  timeZone: string,
): DateRange {
  const logDay = convertToEpochDay(convertToLocalDate(takenAt, timeZone));
  const isTooFar = (day: number): boolean => Math.abs(day - logDay) > MAX_LINK_DISTANCE_DAYS;
  const isSearchEnd = ({ isActive, day }: PlannedDose): boolean => isActive || isTooFar(day);

  const adjacentDays = buildSchedules(records)
    .filter(({ protocolCompound }) => protocolCompound.compoundId === compoundId)
    .flatMap((schedule) => [
      findLastPlannedDose(schedule, logDay - 1, isSearchEnd),
      findNextPlannedDose(schedule, getSlot(logDay + 1), isSearchEnd),
    ])
    .flatMap((dose) => (dose && !isTooFar(dose.day) ? dose.day : []));
  const namedDays = [openedDoseId, editedLog?.scheduledDoseId]
    .flatMap((id) => (id ? (parseScheduledDoseId(id) ?? []) : []))
    .map(({ date }) => convertToEpochDay(date));

  const days = [
    logDay - LINK_WINDOW_DAYS,
    logDay + LINK_WINDOW_DAYS,
    ...adjacentDays,
    ...namedDays,
  ];
  return {
    startDate: convertFromEpochDay(Math.min(...days)),
    endDate: convertFromEpochDay(Math.max(...days)),
  };
}

function listDosesWithoutEditedLog(
  records: ScheduleRecords,
  request: LinkRequest,
  clock: Clock,
): ScheduledDose[] {
  const { compoundId, editedLog } = request;
  const compoundRecords = selectCompoundRecords(records, compoundId);
  const doseLog = compoundRecords.doseLog.filter(({ id }) => id !== editedLog?.id);
  const range = getLinkRange(records, request, clock.timeZone);
  const doses = generateScheduledDoses({ ...compoundRecords, doseLog }, range, clock);
  const storedDoseId = editedLog?.scheduledDoseId;
  if (!storedDoseId || doses.some(({ id }) => id === storedDoseId)) return doses;

  // A dose of a paused or ended protocol exists only through its log, and stays a candidate for it.
  const inactiveDose = generateScheduledDose(compoundRecords, storedDoseId, clock);
  if (!inactiveDose) return doses;
  const freedDose: ScheduledDose = { ...inactiveDose, status: 'upcoming', log: null };
  return sortBy([...doses, freedDose], ({ dueAt }) => dueAt);
}

/** An automatic link is kept while the time is unchanged; a manual one, while the day is. */
function isStoredLinkKept(log: DoseLog, { compoundId, takenAt }: LinkRequest): boolean {
  if (log.compoundId !== compoundId) return false;
  if (!log.isLinkManual) return log.takenAt === takenAt;
  return getDoseLogDate(log) === getDoseLogDate({ ...log, takenAt });
}
