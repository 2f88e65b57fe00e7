import { groupBy } from '@halflight/core/collections';
import { planImport, type ImportPlan, type ParsedImport } from '@halflight/core/import';
import { getRecordKey, type RecordReference, type RecordWrite } from '@halflight/core/records';
import type { Clock, Instant } from '@halflight/core/time';
import * as z from 'zod';
import { getUpdatedAtById } from './changeRepository';
import type { Database } from './database';
import { readDeviceValue, writeDeviceValue, type DeviceValue } from './deviceValueRepository';
import type { LocalStore } from './localStore';
import { listRecords, readDiarySnapshot } from './recordRepository';
import { createUndoWrites } from './undoWrites';
import { writeRecords } from './writeRecords';

/** What undoImport needs to revert one import. */
export interface ImportReceipt {
  undoWrites: RecordWrite[];
  /** By record key. A record that the import created has no entry. */
  previousEditedAtByKey: Map<string, Instant>;
  /** By record key: the version that the import wrote. */
  importedAtByKey: Map<string, Instant>;
}

const undoneVersionSchema = z.object({ updatedAt: z.number(), editedAt: z.number().nullable() });

/**
 * An undo leaves tombstones and reverted records that are newer than the backup. This maps each
 * such version to the edit before the import, so that the backup can be restored again.
 */
const UNDONE_VERSIONS: DeviceValue<Record<string, z.infer<typeof undoneVersionSchema>>> = {
  key: 'undoneImportVersions',
  schema: z.record(z.string(), undoneVersionSchema),
  defaultValue: {},
};

export function createImportPlan(
  database: Database,
  parsed: ParsedImport,
  createId: () => string,
  clock: Clock,
): ImportPlan {
  const editedAtByKey = getEditedAtByKey(database, parsed.backup ?? []);
  return planImport(parsed, {
    diary: readDiarySnapshot(database),
    findEditedAt: (entity, id) => editedAtByKey.get(getRecordKey({ entity, id })) ?? null,
    createId,
    clock,
  });
}

/** Stores all of `writes` or none. */
export function commitImport(
  store: LocalStore,
  writes: readonly RecordWrite[],
  now: Instant,
): ImportReceipt {
  const { database } = store;
  const previousEditedAtByKey = getEditedAtByKey(database, writes);
  const undoWrites = createUndoWrites(database, writes);
  const changes = writeRecords(store, writes, now);
  return {
    undoWrites,
    previousEditedAtByKey,
    importedAtByKey: new Map(changes.map((change) => [getRecordKey(change), change.updatedAt])),
  };
}

/** Reverts an import, except for the records that were edited after it. */
export function undoImport(store: LocalStore, receipt: ImportReceipt, now: Instant): void {
  const { database } = store;
  const currentByKey = getUpdatedAtByKey(database, receipt.undoWrites);
  const uneditedWrites = receipt.undoWrites.filter(
    (write) =>
      currentByKey.get(getRecordKey(write)) === receipt.importedAtByKey.get(getRecordKey(write)),
  );
  const writes = excludeUsedCompounds(database, uneditedWrites);

  const undoneVersions = { ...readDeviceValue(database, UNDONE_VERSIONS) };
  const timedWrites = writes.map((write) => {
    const key = getRecordKey(write);
    // The lowest version above the import's, so that an edit that has not synced yet still wins.
    const updatedAt = (currentByKey.get(key) ?? 0) + 1;
    undoneVersions[key] = { updatedAt, editedAt: receipt.previousEditedAtByKey.get(key) ?? null };
    return { ...write, editedAt: updatedAt };
  });
  // If the second commit fails, the first describes versions that do not exist and has no effect.
  writeDeviceValue(store, UNDONE_VERSIONS, undoneVersions);
  writeRecords(store, timedWrites, now);
}

/** Drops the deletion of each compound that a remaining record refers to. */
function excludeUsedCompounds(database: Database, writes: readonly RecordWrite[]): RecordWrite[] {
  const deletedKeys = new Set(writes.filter(({ data }) => data === null).map(getRecordKey));
  const usedCompoundIds = new Set(
    (['doseLog', 'protocolCompound', 'supply'] as const).flatMap((entity) =>
      listRecords(database, entity)
        .filter(({ id }) => !deletedKeys.has(getRecordKey({ entity, id })))
        .map(({ compoundId }) => compoundId),
    ),
  );
  return writes.filter(
    ({ entity, id, data }) => !(entity === 'compound' && data === null && usedCompoundIds.has(id)),
  );
}

/** Like getUpdatedAtByKey, but as if no undone import had happened. */
function getEditedAtByKey(
  database: Database,
  records: readonly RecordReference[],
): Map<string, Instant> {
  const undoneVersions = readDeviceValue(database, UNDONE_VERSIONS);
  const editedAtByKey = new Map<string, Instant>();
  for (const [key, updatedAt] of getUpdatedAtByKey(database, records)) {
    const undoneVersion = undoneVersions[key];
    const editedAt = undoneVersion?.updatedAt === updatedAt ? undoneVersion.editedAt : updatedAt;
    if (editedAt !== null) editedAtByKey.set(key, editedAt);
  }
  return editedAtByKey;
}

function getUpdatedAtByKey(
  database: Database,
  records: readonly RecordReference[],
): Map<string, Instant> {
  const updatedAtByKey = new Map<string, Instant>();
  for (const [entity, entityRecords] of groupBy(records, (record) => record.entity)) {
    const ids = entityRecords.map(({ id }) => id);
    getUpdatedAtById(database, entity, ids).forEach((updatedAt, id) => {
      updatedAtByKey.set(getRecordKey({ entity, id }), updatedAt);
    });
  }
  return updatedAtByKey;
}
