import type { Instant } from '../time';
import type { Entity, EntityRecord, RecordData } from './entities';
import type { SettingKey, SettingValue } from './setting';

/** An upsert, or a deletion when `data` is null. */
export interface RecordWrite<E extends Entity = Entity> {
  entity: E;
  id: string;
  data: RecordData<E> | null;
  /** When the user made this edit, if that was before now, as for a record restored from a backup. */
  editedAt?: Instant;
}

/** A write with its last-write-wins timestamp, as stored and synced. */
export interface Change<E extends Entity = Entity> extends RecordWrite<E> {
  updatedAt: Instant;
  /** True exactly when `data` is null. */
  deleted: boolean;
}

export type RecordReference = Pick<RecordWrite, 'entity' | 'id'>;

/** An id is unique only within its entity. This key is unique within a diary. */
export function getRecordKey({ entity, id }: RecordReference): string {
  return `${entity}/${id}`;
}

/** Accepts a stored record too; its `updatedAt` is dropped because the write path assigns a new one. */
export function createUpsert<E extends Entity>(
  entity: E,
  record: EntityRecord<E> & { updatedAt?: Instant },
): RecordWrite<E> {
  const { id, updatedAt, ...data } = record;
  // TypeScript cannot reduce Omit over a generic intersection to RecordData<E>.
  return { entity, id, data: data as unknown as RecordData<E> };
}

export function createDeletion<E extends Entity>(entity: E, id: string): RecordWrite<E> {
  return { entity, id, data: null };
}

/** A null `value` unsets the preference. */
export function createSettingWrite<Key extends SettingKey>(
  key: Key,
  value: SettingValue<Key> | null,
): RecordWrite<'setting'> {
  return { entity: 'setting', id: key, data: value === null ? null : { value } };
}
