import {
  createUpsert,
  ENTITIES,
  type DiarySnapshot,
  type Entity,
  type EntityRecord,
  type Protocol,
  type ProtocolCompound,
  type RecordWrite,
  type ScheduleRevision,
} from '@halflight/core/records';
import { buildProtocol, buildProtocolCompound, buildScheduleRevision } from './recordBuilders';

/** Part of a diary, keyed by entity. */
export type DiaryRecords = { [E in Entity]?: readonly EntityRecord<E>[] };

interface PlanOptions extends Partial<Pick<ScheduleRevision, 'unit' | 'isRepeating' | 'stages'>> {
  name?: string;
  compoundId?: string;
  startDate?: string;
}

interface PlanRecords {
  protocol: [Protocol];
  protocolCompound: [ProtocolCompound];
  scheduleRevision: [ScheduleRevision];
}

/** Builds a protocol with one compound. Defaults to semaglutide 0.5 mg on Mondays from 2027-01-04. */
export function buildPlan({
  name = 'Weekly plan',
  compoundId = 'semaglutide',
  startDate = '2027-01-04',
  ...schedule
}: PlanOptions = {}): PlanRecords {
  const createdAt = Date.parse(startDate);
  const protocol = buildProtocol({ name, startDate, createdAt });
  const protocolCompound = buildProtocolCompound({
    protocolId: protocol.id,
    compoundId,
    createdAt,
  });
  const revision = buildScheduleRevision({
    protocolCompoundId: protocolCompound.id,
    scheduleStartDate: startDate,
    createdAt,
    ...schedule,
  });
  return {
    protocol: [protocol],
    protocolCompound: [protocolCompound],
    scheduleRevision: [revision],
  };
}

/** Concatenates `parts` into a snapshot that has every entity. `updatedAt` defaults to 1. */
export function buildDiary(...parts: DiaryRecords[]): DiarySnapshot {
  const entries = ENTITIES.map((entity) => [
    entity,
    parts.flatMap((part) => (part[entity] ?? []).map((record) => ({ updatedAt: 1, ...record }))),
  ]);
  // Object.fromEntries loses the relation between each entity and its record type.
  return Object.fromEntries(entries) as DiarySnapshot;
}

export function convertToWrites(records: DiaryRecords): RecordWrite[] {
  return ENTITIES.flatMap((entity) =>
    (records[entity] ?? []).map((record) => createUpsert(entity, record)),
  );
}
