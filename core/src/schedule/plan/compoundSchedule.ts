import { groupBy } from '../../collections';
import {
  LIMITS,
  sortByCreation,
  type ProtocolCompound,
  type SchedulePosition,
  type ScheduleRevision,
} from '../../records';
import {
  convertFromEpochDay,
  convertToEpochDay,
  getDatePart,
  getToday,
  type Clock,
  type LocalDate,
} from '../../time';
import type { PlanRecords } from '../types';
import { getInactiveSince, getStatusHistory, type StatusHistory } from './protocolStatus';
import { findStagePeriod } from './stagePeriods';

/** A slot is a SchedulePosition as one integer, so that positions compare with `<`. */
const SLOTS_PER_DAY = LIMITS.timesPerDay.max;

/** The slots that a revision decides. `endSlot` is exclusive. */
export interface RevisionSegment {
  revision: ScheduleRevision;
  startSlot: number;
  endSlot: number;
}

/** The plan records of one compound in one protocol. */
export interface CompoundSchedule extends StatusHistory {
  protocolCompound: ProtocolCompound;
  latestRevision: ScheduleRevision;
  /** The revisions without a successor, oldest first. More than one is a conflict. */
  headRevisions: ScheduleRevision[];
  /** In slot order, without gaps or overlaps. */
  segments: RevisionSegment[];
}

export function getSlot(day: number, timeOfDayIndex = 0): number {
  return day * SLOTS_PER_DAY + timeOfDayIndex;
}

export function getSlotDay(slot: number): number {
  return Math.floor(slot / SLOTS_PER_DAY);
}

export function convertToSlot({ date, timeOfDayIndex }: SchedulePosition): number {
  return getSlot(convertToEpochDay(date), timeOfDayIndex);
}

export function convertFromSlot(slot: number): SchedulePosition {
  const day = getSlotDay(slot);
  return { date: convertFromEpochDay(day), timeOfDayIndex: slot - getSlot(day) };
}

/** Returns schedules in creation order. Ignores records whose parent is deleted or not synced yet. */
export function buildSchedules(records: PlanRecords): CompoundSchedule[] {
  const compoundsByProtocolId = groupBy(records.protocolCompound, (entry) => entry.protocolId);
  const revisionsByOwnerId = groupBy(records.scheduleRevision, (entry) => entry.protocolCompoundId);

  return sortByCreation(records.protocol).flatMap(({ id }) => {
    const statusHistory = getStatusHistory(records, id);
    return sortByCreation(compoundsByProtocolId.get(id) ?? []).flatMap((protocolCompound) => {
      const revisions = sortByCreation(revisionsByOwnerId.get(protocolCompound.id) ?? []);
      const latestRevision = revisions.at(-1);
      if (!latestRevision) return [];
      return {
        ...statusHistory,
        protocolCompound,
        latestRevision,
        headRevisions: listHeadRevisions(revisions),
        segments: buildSegments(revisions),
      };
    });
  });
}

export function findSchedule(
  schedules: readonly CompoundSchedule[],
  protocolCompoundId: string,
): CompoundSchedule | null {
  return schedules.find((schedule) => schedule.protocolCompound.id === protocolCompoundId) ?? null;
}

export function getSchedule(
  schedules: readonly CompoundSchedule[],
  protocolCompoundId: string,
): CompoundSchedule {
  const schedule = findSchedule(schedules, protocolCompoundId);
  if (!schedule) throw new Error(`No schedule has protocolCompoundId ${protocolCompoundId}`);
  return schedule;
}

export function listProtocolSchedules(
  records: PlanRecords,
  protocolId: string,
): CompoundSchedule[] {
  const protocol = records.protocol.filter(({ id }) => id === protocolId);
  return buildSchedules({ ...records, protocol });
}

/** A new revision succeeds every head, so it would resolve a conflict without the user's answer. */
export function assertNoConflict(schedule: CompoundSchedule): void {
  if (hasConflict(schedule)) {
    throw new Error(`Schedule ${schedule.protocolCompound.id} has an unresolved conflict`);
  }
}

/** An ended protocol has no conflict, because no answer could change one of its doses. */
export function hasConflict({ headRevisions, status }: CompoundSchedule): boolean {
  return headRevisions.length > 1 && status !== 'ended';
}

export function isRemoved({ latestRevision }: CompoundSchedule): boolean {
  return latestRevision.stages.length === 0;
}

export function isRunning(schedule: CompoundSchedule): boolean {
  return schedule.status === 'active' && !isRemoved(schedule);
}

/** Returns today, or the day on which a paused or ended protocol stopped. */
export function getCurrentDay(schedule: CompoundSchedule, clock: Clock): number {
  const inactiveSince = getInactiveSince(schedule);
  return convertToEpochDay(inactiveSince ? getDatePart(inactiveSince) : getToday(clock));
}

export function getFirstSlot({ segments }: CompoundSchedule): number {
  return Math.min(...segments.map(({ startSlot }) => startSlot));
}

/** Returns null for a schedule that repeats, is ongoing or has no stages. */
export function findDateAfterLastStage({ latestRevision }: CompoundSchedule): LocalDate | null {
  if (latestRevision.isRepeating) return null;
  const endDay = findStagePeriod(latestRevision, Infinity)?.endDay ?? Infinity;
  return Number.isFinite(endDay) ? convertFromEpochDay(endDay) : null;
}

function listHeadRevisions(revisions: readonly ScheduleRevision[]): ScheduleRevision[] {
  const parentIds = new Set(revisions.flatMap((revision) => revision.parentRevisionIds));
  return revisions.filter(({ id }) => !parentIds.has(id));
}

function buildSegments(revisions: readonly ScheduleRevision[]): RevisionSegment[] {
  const segments: RevisionSegment[] = [];
  let endSlot = Infinity;
  for (const revision of revisions.toReversed()) {
    const startSlot = convertToSlot(revision.effectiveFrom);
    if (startSlot >= endSlot) continue;
    segments.unshift({ revision, startSlot, endSlot });
    endSlot = startSlot;
  }
  return segments;
}
