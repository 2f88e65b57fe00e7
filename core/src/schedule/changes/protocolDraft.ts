import { createUpsert, getNextCreatedAt, type RecordWrite } from '../../records';
import type { Clock, DateRange, LocalDate } from '../../time';
import {
  assertNoConflict,
  buildSchedules,
  convertFromSlot,
  convertToSlot,
  findSchedule,
  getFirstSlot,
  isRemoved,
  listProtocolSchedules,
  type CompoundSchedule,
} from '../plan/compoundSchedule';
import type { ScheduleRecords, WriteContext } from '../types';
import { appendRevisions, type RevisionFields } from './appendRevisions';
import { getChangeBoundary } from './changeBoundary';
import { buildEditRevision, type ScheduleEdit } from './editRevision';
import { buildInitialRevision, excludePastDoses, isReplaceable } from './initialRevision';
import { hasSameContent } from './scheduleContent';

export interface CompoundDraft extends ScheduleEdit {
  protocolCompoundId: string;
  /** Applies to a new entry only, because stored logs name the doses of an existing one. */
  compoundId: string;
  /** Applies only while canChangeStartDate is true. */
  startDate: LocalDate;
}

/** A new or edited protocol. A stored compound that is absent from `compounds` is removed. */
export interface ProtocolDraft {
  id: string;
  name: string;
  startDate: LocalDate;
  compounds: CompoundDraft[];
}

interface DraftContext extends WriteContext {
  /** False to omit the doses before today from schedules that are created or replaced. */
  isPastTracked: boolean;
}

export function canChangeStartDate(
  records: ScheduleRecords,
  protocolCompoundId: string,
  clock: Clock,
): boolean {
  const schedule = findSchedule(buildSchedules(records), protocolCompoundId);
  return !schedule || isReplaceable(records, schedule, clock);
}

/** Returns the dates that the user can pick for the first dose after an edit, if there is a choice. */
export function getFirstDueDateRange(
  records: ScheduleRecords,
  draft: CompoundDraft,
  clock: Clock,
): DateRange | null {
  const schedule = findSchedule(buildSchedules(records), draft.protocolCompoundId);
  if (!schedule || isReplaceable(records, schedule, clock)) return null;
  return buildEditRevision(records, schedule, draft, clock).firstDueDateRange;
}

/** Returns the writes of the plan records that differ from `draft`. */
export function createPlanWrites(
  records: ScheduleRecords,
  draft: ProtocolDraft,
  context: DraftContext,
): RecordWrite[] {
  const { id, name, startDate, compounds } = draft;
  const protocol = records.protocol.find((record) => record.id === id);
  const schedules = listProtocolSchedules(records, id).filter((schedule) => !isRemoved(schedule));
  const writes: RecordWrite[] = [];

  if (protocol?.name !== name || protocol.startDate !== startDate) {
    const createdAt = protocol?.createdAt ?? context.clock.now;
    writes.push(createUpsert('protocol', { id, name, startDate, createdAt }));
  }
  for (const schedule of schedules) {
    const compound = compounds.find(
      (entry) => entry.protocolCompoundId === schedule.protocolCompound.id,
    );
    const revision = compound
      ? buildChangedRevision(records, schedule, compound, context)
      : buildRemovalRevision(records, schedule, context.clock);
    if (!revision) continue;
    assertNoConflict(schedule);
    writes.push(...appendRevisions(records, schedule, { revisions: [revision] }, context));
  }

  const firstCreatedAt = getNextCreatedAt(
    schedules.map(({ protocolCompound }) => protocolCompound),
    context.clock.now,
  );
  const additionWrites = compounds
    .filter(({ protocolCompoundId }) => !findSchedule(schedules, protocolCompoundId))
    .flatMap((compound, index) =>
      createAdditionWrites(id, compound, firstCreatedAt + index, context),
    );
  return [...writes, ...additionWrites];
}

function createAdditionWrites(
  protocolId: string,
  draft: CompoundDraft,
  createdAt: number,
  context: DraftContext,
): RecordWrite[] {
  const { protocolCompoundId, compoundId } = draft;
  return [
    createUpsert('protocolCompound', {
      id: protocolCompoundId,
      protocolId,
      compoundId,
      reminderOn: true,
      reminderLeadMin: 0,
      createdAt,
    }),
    createUpsert('scheduleRevision', {
      ...buildRevisionFromStart(draft, context),
      id: context.createId(),
      protocolCompoundId,
      createdAt,
      parentRevisionIds: [],
    }),
  ];
}

/** Returns null when `draft` changes nothing. */
function buildChangedRevision(
  records: ScheduleRecords,
  schedule: CompoundSchedule,
  draft: CompoundDraft,
  context: DraftContext,
): RevisionFields | null {
  const { latestRevision } = schedule;
  const isContentUnchanged = hasSameContent(latestRevision, draft);
  if (isReplaceable(records, schedule, context.clock)) {
    const isUnchanged = isContentUnchanged && latestRevision.scheduleStartDate === draft.startDate;
    return isUnchanged ? null : extendToFirstSlot(schedule, buildRevisionFromStart(draft, context));
  }
  if (isContentUnchanged) return null;
  return buildEditRevision(records, schedule, draft, context.clock).revision;
}

function buildRemovalRevision(
  records: ScheduleRecords,
  schedule: CompoundSchedule,
  clock: Clock,
): RevisionFields {
  const effectiveFrom = convertFromSlot(getChangeBoundary(records, schedule, clock).startSlot);
  const revision = { ...schedule.latestRevision, stages: [], effectiveFrom };
  return isReplaceable(records, schedule, clock) ? extendToFirstSlot(schedule, revision) : revision;
}

function buildRevisionFromStart(draft: CompoundDraft, context: DraftContext): RevisionFields {
  const revision = buildInitialRevision(draft, draft.startDate);
  return context.isPastTracked ? revision : excludePastDoses(revision, context.clock);
}

/** Makes `revision` decide every slot that an earlier revision of `schedule` decided. */
function extendToFirstSlot(schedule: CompoundSchedule, revision: RevisionFields): RevisionFields {
  const startSlot = Math.min(getFirstSlot(schedule), convertToSlot(revision.effectiveFrom));
  return { ...revision, effectiveFrom: convertFromSlot(startSlot) };
}
