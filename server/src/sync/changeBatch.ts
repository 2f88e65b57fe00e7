import { parseChange, type ChangeEnvelope, type RejectedChange } from '@halflight/core/api';
import { getRecordKey, type Change } from '@halflight/core/records';
import { createChangesRejectedError } from './changesRejectedError';

/** Validates every change. Throws a 422 that lists the invalid ones. */
export function parseChanges(envelopes: readonly ChangeEnvelope[]): Change[] {
  const changes: Change[] = [];
  const rejectedChanges: RejectedChange[] = [];
  for (const envelope of envelopes) {
    const result = parseChange(envelope);
    if (result.success) {
      changes.push(result.change);
    } else {
      rejectedChanges.push({ entity: envelope.entity, id: envelope.id, message: result.message });
    }
  }
  if (rejectedChanges.length > 0) throw createChangesRejectedError(rejectedChanges);
  return changes;
}

/**
 * Keeps one change per record, because an upsert cannot affect a row twice. It is the change that
 * would win if each were pushed separately.
 */
export function deduplicateChanges(changes: readonly Change[]): Change[] {
  const changesByKey = new Map<string, Change>();
  for (const change of changes) {
    const key = getRecordKey(change);
    const previous = changesByKey.get(key);
    if (!previous || change.updatedAt > previous.updatedAt) changesByKey.set(key, change);
  }
  return [...changesByKey.values()];
}
