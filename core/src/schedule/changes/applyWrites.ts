import { indexById } from '../../collections';
import type { Entity, EntityRecord, RecordWrite } from '../../records';
import type { ScheduleRecords } from '../types';

/** Returns `records` as they would be after `writes`, without storing anything. */
export function applyWrites(
  records: ScheduleRecords,
  writes: readonly RecordWrite[],
): ScheduleRecords {
  function applyToEntity<E extends Entity>(
    entity: E,
    entityRecords: readonly EntityRecord<E>[],
  ): readonly EntityRecord<E>[] {
    const entityWrites = writes.filter((write): write is RecordWrite<E> => write.entity === entity);
    if (entityWrites.length === 0) return entityRecords;

    const recordsById = indexById(entityRecords);
    for (const { id, data } of entityWrites) {
      if (data) recordsById.set(id, { ...data, id });
      else recordsById.delete(id);
    }
    return [...recordsById.values()];
  }

  return {
    protocol: applyToEntity('protocol', records.protocol),
    protocolStatusChange: applyToEntity('protocolStatusChange', records.protocolStatusChange),
    protocolCompound: applyToEntity('protocolCompound', records.protocolCompound),
    scheduleRevision: applyToEntity('scheduleRevision', records.scheduleRevision),
    doseLog: applyToEntity('doseLog', records.doseLog),
    doseSkip: applyToEntity('doseSkip', records.doseSkip),
  };
}
