import {
  createDeletion,
  createUpsert,
  getNextCreatedAt,
  type ProtocolStatus,
  type RecordWrite,
} from '../../records';
import {
  convertToEpochDay,
  convertToLocalDateTime,
  getDatePart,
  getTimePart,
  joinDateTime,
} from '../../time';
import { getPatternDays } from '../plan/cadence';
import {
  assertNoConflict,
  getCurrentDay,
  getSlot,
  listProtocolSchedules,
  type CompoundSchedule,
} from '../plan/compoundSchedule';
import { findNextPlannedDose } from '../plan/plannedDoses';
import { getInactiveSince, getProtocolStatus } from '../plan/protocolStatus';
import { parseScheduledDoseId } from '../plan/scheduledDoseId';
import type { PlanRecords, ScheduleRecords, WriteContext } from '../types';
import { appendRevisions, shiftRevisions } from './appendRevisions';
import { findLastTakenDose } from './changeBoundary';

const ALLOWED_TRANSITIONS: Record<ProtocolStatus, readonly ProtocolStatus[]> = {
  active: ['paused', 'ended'],
  paused: ['active', 'ended'],
  ended: [],
};

export function pauseProtocol(
  records: PlanRecords,
  protocolId: string,
  context: WriteContext,
): RecordWrite[] {
  return [createStatusWrite(records, protocolId, 'paused', context)];
}

export function endProtocol(
  records: PlanRecords,
  protocolId: string,
  context: WriteContext,
): RecordWrite[] {
  return [createStatusWrite(records, protocolId, 'ended', context)];
}

/** Each schedule continues from the first dose that the pause removed, so no stage is shortened. */
export function resumeProtocol(
  records: ScheduleRecords,
  protocolId: string,
  context: WriteContext,
): RecordWrite[] {
  return [
    createStatusWrite(records, protocolId, 'active', context),
    ...listProtocolSchedules(records, protocolId).flatMap((schedule) =>
      rescheduleRemovedDoses(records, schedule, context),
    ),
  ];
}

/** Deletes the protocol with its plan records and skips. Its dose logs are kept. */
export function deleteProtocol(
  records: Omit<ScheduleRecords, 'doseLog'>,
  protocolId: string,
): RecordWrite[] {
  const compounds = records.protocolCompound.filter((entry) => entry.protocolId === protocolId);
  const isOwned = (child: { protocolCompoundId: string } | null): boolean =>
    compounds.some(({ id }) => id === child?.protocolCompoundId);
  return [
    createDeletion('protocol', protocolId),
    ...compounds.map(({ id }) => createDeletion('protocolCompound', id)),
    ...records.protocolStatusChange
      .filter((change) => change.protocolId === protocolId)
      .map(({ id }) => createDeletion('protocolStatusChange', id)),
    ...records.scheduleRevision
      .filter(isOwned)
      .map(({ id }) => createDeletion('scheduleRevision', id)),
    ...records.doseSkip
      .filter(({ id }) => isOwned(parseScheduledDoseId(id)))
      .map(({ id }) => createDeletion('doseSkip', id)),
  ];
}

function createStatusWrite(
  records: PlanRecords,
  protocolId: string,
  status: ProtocolStatus,
  { clock, createId }: WriteContext,
): RecordWrite {
  const currentStatus = getProtocolStatus(records, protocolId);
  if (!ALLOWED_TRANSITIONS[currentStatus].includes(status)) {
    throw new Error(`Protocol ${protocolId} cannot change from "${currentStatus}" to "${status}"`);
  }
  return createUpsert('protocolStatusChange', {
    id: createId(),
    protocolId,
    status,
    effectiveAt: convertToLocalDateTime(clock.now, clock.timeZone),
    createdAt: getNextCreatedAt(records.protocolStatusChange, clock.now),
  });
}

function rescheduleRemovedDoses(
  records: ScheduleRecords,
  schedule: CompoundSchedule,
  context: WriteContext,
): RecordWrite[] {
  assertNoConflict(schedule);
  const { clock } = context;
  const resumedAt = convertToLocalDateTime(clock.now, clock.timeZone);
  const pausedAt = getInactiveSince(schedule) ?? resumedAt;
  const fromSlot = Math.max(
    getSlot(getCurrentDay(schedule, clock)),
    (findLastTakenDose(records, schedule, clock)?.slot ?? -Infinity) + 1,
  );
  const dose = findNextPlannedDose(
    schedule,
    fromSlot,
    ({ date, time }) => joinDateTime(date, time) > pausedAt,
  );
  if (!dose || joinDateTime(dose.date, dose.time) > resumedAt) return [];

  const hasTimePassed = dose.time <= getTimePart(resumedAt);
  const firstFutureDay = convertToEpochDay(getDatePart(resumedAt)) + (hasTimePassed ? 1 : 0);
  const patternDays = getPatternDays(dose.period.stage);
  const dayCount = Math.ceil((firstFutureDay - dose.day) / patternDays) * patternDays;
  const revisions = shiftRevisions(schedule, dose, dayCount);
  return appendRevisions(records, schedule, { revisions }, context);
}
