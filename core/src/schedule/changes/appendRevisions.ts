import {
  createDeletion,
  createUpsert,
  getNextCreatedAt,
  type RecordWrite,
  type ScheduleRevision,
} from '../../records';
import { addDays } from '../../time';
import { createSkipWrite } from '../doses/doseRecords';
import {
  buildSchedules,
  convertFromSlot,
  convertToSlot,
  getSchedule,
  getSlot,
  type CompoundSchedule,
} from '../plan/compoundSchedule';
import { findPlannedDose, iteratePlannedDoses, type PlannedDose } from '../plan/plannedDoses';
import type { ScheduleRecords, WriteContext } from '../types';
import { applyWrites } from './applyWrites';

export type RevisionFields = Omit<
  ScheduleRevision,
  'id' | 'protocolCompoundId' | 'createdAt' | 'parentRevisionIds'
>;

interface ScheduleChange {
  /** Appended in order. */
  revisions: readonly RevisionFields[];
  /** The number of days by which later skips move. Defaults to 0. */
  skipShiftDays?: number;
}

/** Returns the writes of the new revisions, and of the skips whose dose ids they change. */
export function appendRevisions(
  records: ScheduleRecords,
  schedule: CompoundSchedule,
  { revisions, skipShiftDays = 0 }: ScheduleChange,
  { clock, createId }: WriteContext,
): RecordWrite[] {
  const protocolCompoundId = schedule.protocolCompound.id;
  const firstCreatedAt = getNextCreatedAt(records.scheduleRevision, clock.now);
  const revisionWrites: RecordWrite[] = [];
  let parentRevisionIds = schedule.headRevisions.map(({ id }) => id);
  for (const [index, fields] of revisions.entries()) {
    const identity = { id: createId(), protocolCompoundId, createdAt: firstCreatedAt + index };
    revisionWrites.push(
      createUpsert('scheduleRevision', { ...fields, ...identity, parentRevisionIds }),
    );
    parentRevisionIds = [identity.id];
  }

  const newSchedules = buildSchedules(applyWrites(records, revisionWrites));
  const newSchedule = getSchedule(newSchedules, protocolCompoundId);
  const startSlot = Math.min(...revisions.map(({ effectiveFrom }) => convertToSlot(effectiveFrom)));
  const skipDeletions: RecordWrite[] = [];
  const skipUpserts: RecordWrite[] = [];
  for (const skip of records.doseSkip) {
    const dose = findPlannedDose([schedule], skip.id);
    if (!dose || dose.slot < startSlot) continue;
    const newDose = findCorrespondingDose(newSchedule, dose, skipShiftDays);
    if (newDose?.id === skip.id) continue;
    skipDeletions.push(createDeletion('doseSkip', skip.id));
    if (newDose) skipUpserts.push(createSkipWrite(newDose.id, skip.skippedAt));
  }
  // Upserts come last, because one skip can move to the id that another one vacates.
  return [...revisionWrites, ...skipDeletions, ...skipUpserts];
}

/** Returns the revisions that shift `dose` and every later dose by `dayCount` days. */
export function shiftRevisions(
  schedule: CompoundSchedule,
  dose: PlannedDose,
  dayCount: number,
): RevisionFields[] {
  const slotCount = getSlot(dayCount);
  const laterSegments = schedule.segments.filter(({ startSlot }) => startSlot > dose.slot);
  return [
    {
      ...shiftDates({ ...dose.revision, firstDueDate: dose.date }, dayCount),
      effectiveFrom: convertFromSlot(Math.min(dose.slot, dose.slot + slotCount)),
    },
    ...laterSegments.map(({ revision, startSlot }) => ({
      ...shiftDates(revision, dayCount),
      effectiveFrom: convertFromSlot(startSlot + slotCount),
    })),
  ];
}

export function shiftDates(revision: RevisionFields, dayCount: number): RevisionFields {
  return {
    ...revision,
    scheduleStartDate: addDays(revision.scheduleStartDate, dayCount),
    firstDueDate: addDays(revision.firstDueDate, dayCount),
  };
}

/** Matches by time of day, or by index when the day still has the same number of doses. */
function findCorrespondingDose(
  newSchedule: CompoundSchedule,
  dose: PlannedDose,
  shiftDays: number,
): PlannedDose | null {
  const day = dose.day + shiftDays;
  const newDoses = [...iteratePlannedDoses(newSchedule, day, day)];
  const hasSameCount = newDoses.length === dose.period.stage.timesOfDay.length;
  const doseAtIndex = hasSameCount ? newDoses[dose.timeOfDayIndex] : null;
  return newDoses.find(({ time }) => time === dose.time) ?? doseAtIndex ?? null;
}
