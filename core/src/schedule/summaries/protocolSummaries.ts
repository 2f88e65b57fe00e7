import {
  sortByCreation,
  type Protocol,
  type ProtocolCompound,
  type ProtocolStatus,
  type ScheduleRevision,
} from '../../records';
import type { Clock, LocalDateTime } from '../../time';
import { listUpcomingDoses } from '../doses/currentDoses';
import {
  buildSchedules,
  getCurrentDay,
  hasConflict,
  type CompoundSchedule,
} from '../plan/compoundSchedule';
import { getStatusHistory } from '../plan/protocolStatus';
import type { PlanRecords, ScheduledDose, ScheduleRecords } from '../types';
import { getStageProgress, type StageProgress } from './stageProgress';

export interface CompoundSummary {
  protocolCompound: ProtocolCompound;
  revision: ScheduleRevision;
  /** As of today, or of the day on which the protocol was paused or ended. */
  progress: StageProgress;
  /** Null when the protocol is not active or the plan is complete. */
  nextDose: ScheduledDose | null;
  hasConflict: boolean;
}

export interface ProtocolSummary {
  protocol: Protocol;
  status: ProtocolStatus;
  statusChangedAt: LocalDateTime | null;
  /** Excludes removed compounds. */
  compounds: CompoundSummary[];
}

export interface ScheduleConflict {
  protocolCompound: ProtocolCompound;
  /** The competing revisions, oldest first. */
  revisions: ScheduleRevision[];
}

/** Returns one summary per protocol in creation order. */
export function summarizeProtocols(records: ScheduleRecords, clock: Clock): ProtocolSummary[] {
  const schedules = buildSchedules(records);
  return sortByCreation(records.protocol).map((protocol) => {
    const { status, statusChangedAt } = getStatusHistory(records, protocol.id);
    const compounds = schedules
      .filter(({ protocolCompound }) => protocolCompound.protocolId === protocol.id)
      .flatMap((schedule) => summarizeCompound(records, schedule, clock) ?? []);
    return { protocol, status, statusChangedAt, compounds };
  });
}

export function listScheduleConflicts(records: PlanRecords): ScheduleConflict[] {
  return buildSchedules(records)
    .filter(hasConflict)
    .map(({ protocolCompound, headRevisions }) => ({ protocolCompound, revisions: headRevisions }));
}

function summarizeCompound(
  records: ScheduleRecords,
  schedule: CompoundSchedule,
  clock: Clock,
): CompoundSummary | null {
  const progress = getStageProgress(schedule.latestRevision, getCurrentDay(schedule, clock));
  if (!progress) return null;
  return {
    protocolCompound: schedule.protocolCompound,
    revision: schedule.latestRevision,
    progress,
    nextDose: listUpcomingDoses(records, schedule, 1, clock)[0] ?? null,
    hasConflict: hasConflict(schedule),
  };
}
