import type { Entitlement, User } from '../api';
import type { Compound, Entity, ProtocolStatus, Setting, Stage, StoredRecord } from '../records';
import type { ScheduledDose } from '../schedule';
import type { Instant } from '../time';
import type { DoseUnit } from '../units';

/** Increment when an older app would misread the file. Every earlier version must still import. */
export const EXPORT_FORMAT_VERSION = 1;

/** A name is null when the record that it belongs to is deleted or absent. */
export interface ReferencedNames {
  protocolName: string | null;
  compoundName: string | null;
}

type Preferences = Record<
  'weightUnit' | 'locale' | 'analyticsOn' | 'lockOn',
  Setting['value'] | null
>;

type ScheduledDoseFields = Pick<
  ScheduledDose,
  | 'id'
  | 'protocolId'
  | 'protocolCompoundId'
  | 'compoundId'
  | 'stageId'
  | 'dueAt'
  | 'amount'
  | 'unit'
  | 'equivalentMg'
  | 'status'
>;

/** The row type of each exported table: a stored record with computed fields, or a computed row. */
export interface ExportRows {
  user: User & Preferences;
  entitlement: Entitlement;
  settings: StoredRecord<'setting'>;
  /** `updatedAt` is null for a bundled compound that the user has not changed. */
  compounds: Compound & { updatedAt: Instant | null };
  protocols: StoredRecord<'protocol'> & { status: ProtocolStatus };
  protocolStatusChanges: StoredRecord<'protocolStatusChange'> &
    Pick<ReferencedNames, 'protocolName'>;
  protocolCompounds: StoredRecord<'protocolCompound'> & ReferencedNames & { unit: DoseUnit | null };
  scheduleRevisions: StoredRecord<'scheduleRevision'> & ReferencedNames;
  stages: Stage &
    ReferencedNames & {
      scheduleRevisionId: string;
      protocolCompoundId: string;
      order: number;
      unit: DoseUnit;
    };
  scheduledDoses: ScheduledDoseFields & ReferencedNames & { doseLogId: string | null };
  doseLogs: StoredRecord<'doseLog'> & ReferencedNames;
  doseSkips: StoredRecord<'doseSkip'> & ReferencedNames;
  supplies: StoredRecord<'supply'> & Pick<ReferencedNames, 'compoundName'>;
  weightEntries: StoredRecord<'weightEntry'>;
  checkIns: StoredRecord<'checkIn'>;
  workouts: StoredRecord<'workout'>;
  coachMessages: StoredRecord<'coachMessage'>;
}

export type TableName = keyof ExportRows;
export type ExportTables = { [Name in TableName]: ExportRows[Name][] };

export const TABLE_NAME_BY_ENTITY: Record<Entity, TableName> = {
  setting: 'settings',
  compound: 'compounds',
  protocol: 'protocols',
  protocolStatusChange: 'protocolStatusChanges',
  protocolCompound: 'protocolCompounds',
  scheduleRevision: 'scheduleRevisions',
  doseLog: 'doseLogs',
  doseSkip: 'doseSkips',
  supply: 'supplies',
  weightEntry: 'weightEntries',
  checkIn: 'checkIns',
  workout: 'workouts',
  coachMessage: 'coachMessages',
};
