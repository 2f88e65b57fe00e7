import type {
  DoseLog,
  DoseSkip,
  Protocol,
  ProtocolCompound,
  ProtocolStatusChange,
  ScheduleRevision,
} from '../records';
import type { Instant, LocalDate, TimeOfDay } from '../time';
import type { DoseUnit } from '../units';

/** The records that determine scheduled doses, keyed by entity like a DiarySnapshot. */
export interface ScheduleRecords {
  protocol: readonly Protocol[];
  protocolStatusChange: readonly ProtocolStatusChange[];
  protocolCompound: readonly ProtocolCompound[];
  scheduleRevision: readonly ScheduleRevision[];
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
  date: LocalDate;
  time: TimeOfDay;
  timeOfDayIndex: number;
  dueAt: Instant;
  /** The planned amount. A taken dose is displayed with the amount of its `log`. */
  amount: number;
  unit: DoseUnit;
  equivalentMg: number | null;
  status: DoseStatus;
  /** The linked log, set exactly when `status` is "taken". */
  log: DoseLog | null;
}
