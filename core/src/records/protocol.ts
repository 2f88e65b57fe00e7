import * as z from 'zod';
import {
  idSchema,
  instantSchema,
  localDateSchema,
  localDateTimeSchema,
  nameSchema,
  type RecordOf,
} from './fields';

export const PROTOCOL_STATUSES = ['active', 'paused', 'ended'] as const;
export type ProtocolStatus = (typeof PROTOCOL_STATUSES)[number];

export const REMINDER_LEAD_MINUTES = [0, 15, 30, 60] as const;
export type ReminderLeadMinutes = (typeof REMINDER_LEAD_MINUTES)[number];

export const protocolSchema = z.strictObject({
  name: nameSchema,
  startDate: localDateSchema,
  createdAt: instantSchema,
});
export type Protocol = RecordOf<typeof protocolSchema>;

/** Append-only. Status is not a protocol field, so an offline rename cannot revert a pause. */
export const protocolStatusChangeSchema = z.strictObject({
  protocolId: idSchema,
  status: z.enum(PROTOCOL_STATUSES),
  effectiveAt: localDateTimeSchema,
  createdAt: instantSchema,
});
export type ProtocolStatusChange = RecordOf<typeof protocolStatusChangeSchema>;

export const protocolCompoundSchema = z.strictObject({
  protocolId: idSchema,
  compoundId: idSchema,
  reminderOn: z.boolean(),
  reminderLeadMin: z.literal(REMINDER_LEAD_MINUTES),
  /** Orders the compounds of a protocol. */
  createdAt: instantSchema,
});
export type ProtocolCompound = RecordOf<typeof protocolCompoundSchema>;
