import type * as z from 'zod';
import type { Instant } from '../time';
import { checkInSchema } from './checkIn';
import { coachMessageSchema } from './coachMessage';
import { compoundSchema } from './compound';
import { doseLogSchema, doseSkipSchema } from './doseLog';
import { protocolCompoundSchema, protocolSchema, protocolStatusChangeSchema } from './protocol';
import { scheduleRevisionSchema } from './scheduleRevision';
import { settingSchema } from './setting';
import { supplySchema } from './supply';
import { weightEntrySchema } from './weightEntry';
import { workoutSchema } from './workout';

/** The schema of `data` for every synced entity. */
export const ENTITY_SCHEMAS = {
  setting: settingSchema,
  compound: compoundSchema,
  protocol: protocolSchema,
  protocolStatusChange: protocolStatusChangeSchema,
  protocolCompound: protocolCompoundSchema,
  scheduleRevision: scheduleRevisionSchema,
  doseLog: doseLogSchema,
  doseSkip: doseSkipSchema,
  supply: supplySchema,
  weightEntry: weightEntrySchema,
  checkIn: checkInSchema,
  workout: workoutSchema,
  coachMessage: coachMessageSchema,
};

export type Entity = keyof typeof ENTITY_SCHEMAS;
export type RecordData<E extends Entity> = z.infer<(typeof ENTITY_SCHEMAS)[E]>;
export type EntityRecord<E extends Entity> = { id: string } & RecordData<E>;
export type StoredRecord<E extends Entity> = EntityRecord<E> & { updatedAt: Instant };

/** Every record of a diary that is not deleted, by entity. */
export type DiarySnapshot = { [E in Entity]: StoredRecord<E>[] };

export function isEntity(name: string): name is Entity {
  return Object.hasOwn(ENTITY_SCHEMAS, name);
}

export const ENTITIES = Object.keys(ENTITY_SCHEMAS).filter(isEntity);
