import type {
  DoseLog,
  DoseSkip,
  Protocol,
  ProtocolCompound,
  ProtocolStatusChange,
  ScheduleRevision,
} from '../records';
import type { Clock, Instant, LocalDate, TimeOfDay } from '../time';
import type { DoseUnit } from '../units';

/** The records that determine when doses are due, keyed by entity like a DiarySnapshot. */
export interface PlanRecords {
  protocol: readonly Protocol[];
  protocolStatusChange: readonly ProtocolStatusChange[];
  protocolCompound: readonly ProtocolCompound[];
  scheduleRevision: readonly ScheduleRevision[];
}

/** Adds the records that determine the status of each dose. */
export interface ScheduleRecords extends PlanRecords {
  doseLog: readonly DoseLog[];
  doseSkip: readonly DoseSkip[];
}

export type DoseStatus = 'upcoming' | 'taken' | 'missed' | 'skipped';

/** Computed on read; never stored or synced. */
export interface ScheduledDose {
  /** `<protocolCompoundId>:<date>:<timeOfDayIndex>` */
  id: string;
  protocolId: string;
  protocolCompoundId: string;
  compoundId: string;
  stageId: string;
  /** Index into the stages of the revision that decides this dose. */
  stageIndex: number;
  stageCount: number;
  date: LocalDate;
  time: TimeOfDay;
  timeOfDayIndex: number;
  dueAt: Instant;
  /** The planned amount. A taken dose is displayed with the amount of its `log`. */
  amount: number;
  unit: DoseUnit;
  equivalentMg: number | null;
  /** While true, `amount` must not be pre-filled or displayed as certain. */
  hasConflict: boolean;
  status: DoseStatus;
  /** The linked log, set exactly when `status` is "taken". */
  log: DoseLog | null;
}

/** The part of a revision that the user enters. */
export type ScheduleContent = Pick<ScheduleRevision, 'unit' | 'isRepeating' | 'stages'>;

export interface WriteContext {
  clock: Clock;
  createId: () => string;
}
