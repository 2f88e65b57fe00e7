import { indexById } from '../../collections';
import { ENTITIES, type Change, type Entity, type RecordWrite } from '../../records';
import { findMatchingLogs, findMatchingWeights } from './duplicates';
import { listWrittenRecords } from './summarizeWrites';
import { EMPTY_PLAN, type ImportPlan, type PlanContext } from './types';

type Fields = Partial<Record<string, unknown>>;

/** Merges a backup by the rule that sync uses: of two versions of a record, the later one wins. */
export function planRestore(backup: readonly Change[], context: PlanContext): ImportPlan {
  const { diary, clock, findEditedAt } = context;
  const recordsByEntity = new Map<Entity, Map<string, Fields>>(
    ENTITIES.map((entity) => [entity, indexById<{ id: string }>(diary[entity])]),
  );
  const additions: RecordWrite[] = [];
  const updates: RecordWrite[] = [];
  const deletedRecordWrites: RecordWrite[] = [];
  let unchangedCount = 0;
  let newerEditCount = 0;

  for (const { entity, id, data, updatedAt } of backup) {
    // The write keeps the backup's timestamp, so it also loses to an edit that has not synced yet.
    const write = { entity, id, data, editedAt: Math.min(updatedAt, clock.now) };
    const record = recordsByEntity.get(entity)?.get(id);
    const isBackupNewer = write.editedAt > (findEditedAt(entity, id) ?? -Infinity);
    if (!record) (isBackupNewer ? additions : deletedRecordWrites).push(write);
    else if (hasSameValues(record, data ?? {})) unchangedCount += 1;
    else if (isBackupNewer) updates.push(write);
    else newerEditCount += 1;
  }

  const duplicateIds = findDuplicateIds(additions, backup, context);
  return {
    ...EMPTY_PLAN,
    writes: [...additions.filter(({ id }) => !duplicateIds.has(id)), ...updates],
    duplicateWrites: additions.filter(({ id }) => duplicateIds.has(id)),
    deletedRecordWrites,
    unchangedCount,
    newerEditCount,
  };
}

function hasSameValues(record: Fields, data: Fields): boolean {
  return Object.keys(data).every(
    (name) =>
      record[name] === data[name] || JSON.stringify(record[name]) === JSON.stringify(data[name]),
  );
}

/** Finds the doses and weights of a backup that the diary has under other ids. */
function findDuplicateIds(
  additions: readonly RecordWrite[],
  backup: readonly Change[],
  { diary, clock }: PlanContext,
): Set<string> {
  const backupIds = new Set(backup.map(({ id }) => id));
  const doseLog = diary.doseLog.filter(({ id }) => !backupIds.has(id));
  const weights = diary.weightEntry.filter(({ id }) => !backupIds.has(id));
  const duplicates = [
    ...findMatchingLogs(listWrittenRecords(additions, 'doseLog'), { ...diary, doseLog }, clock),
    ...findMatchingWeights(listWrittenRecords(additions, 'weightEntry'), weights),
  ];
  return new Set(duplicates.map(({ id }) => id));
}
