import { instantSchema, parseRecordWrite, type Change } from '../records';
import type { ChangeEnvelope } from './sync';

/** `message` names the invalid fields and never contains their values, which are health data. */
type ChangeParseResult = { success: true; change: Change } | { success: false; message: string };

/** Validates and sanitizes the content of a pushed or pulled change. A tombstone's data is dropped. */
export function parseChange(envelope: ChangeEnvelope): ChangeParseResult {
  const { id, updatedAt, deleted } = envelope;
  if (!instantSchema.safeParse(updatedAt).success) {
    return { success: false, message: 'updatedAt: must be an instant in epoch milliseconds' };
  }
  if (!deleted && envelope.data === null) {
    return { success: false, message: 'data: required unless deleted is true' };
  }

  const result = parseRecordWrite({ ...envelope, data: deleted ? null : envelope.data });
  if (!result.success) return result;
  const { entity, data } = result.write;
  return { success: true, change: { entity, id, updatedAt, deleted, data } };
}
