import { indexById } from '../../collections';
import { findCompoundByName } from '../../compounds';
import {
  ENTITIES,
  type Change,
  type Compound,
  type DoseLog,
  type Entity,
  type RecordWrite,
} from '../../records';
import {
  createDuplicateLogWrite,
  findMatchingLogs,
  findMatchingWeights,
  hasDefaultTime,
} from './duplicates';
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

  // A deleted log is a duplicate too when the user has entered it again.
  const absentWrites = [...additions, ...deletedRecordWrites];
  const duplicateIds = findDuplicateIds(absentWrites, backup, context);
  const isDistinct = ({ id }: RecordWrite): boolean => !duplicateIds.has(id);
  return {
    ...EMPTY_PLAN,
    writes: [...additions.filter(isDistinct), ...updates],
    duplicateWrites: absentWrites.filter((write) => !isDistinct(write)).map(markLogAsExtra),
    deletedRecordWrites: deletedRecordWrites.filter(isDistinct),
    unchangedCount,
    newerEditCount,
  };
}

function markLogAsExtra(write: RecordWrite): RecordWrite {
  const [log] = listWrittenRecords([write], 'doseLog');
  return log ? { ...write, ...createDuplicateLogWrite(log) } : write;
}

function hasSameValues(record: Fields, data: Fields): boolean {
  return Object.keys(data).every(
    (name) =>
      record[name] === data[name] || JSON.stringify(record[name]) === JSON.stringify(data[name]),
  );
}

/** Finds the doses and weights of a backup that the diary has under other ids. */
function findDuplicateIds(
  writes: readonly RecordWrite[],
  backup: readonly Change[],
  { diary, clock }: PlanContext,
): Set<string> {
  const backupIds = new Set(backup.map(({ id }) => id));
  const doseLog = diary.doseLog.filter(({ id }) => !backupIds.has(id));
  const weights = diary.weightEntry.filter(({ id }) => !backupIds.has(id));
  if (doseLog.length === 0 && weights.length === 0) return new Set();

  const logs = listComparableLogs(
    writes,
    backup,
    diary.compound.filter(({ id }) => !backupIds.has(id)),
  );
  const untimedLogIds = new Set(logs.filter(hasDefaultTime).map(({ id }) => id));
  const duplicates = [
    ...findMatchingLogs(logs, { records: { ...diary, doseLog }, untimedLogIds, clock }),
    ...findMatchingWeights(listWrittenRecords(writes, 'weightEntry'), weights),
  ];
  return new Set(duplicates.map(({ id }) => id));
}

/** Returns the logs of `writes`, with the id of the local compound that has their compound's name. */
function listComparableLogs(
  writes: readonly RecordWrite[],
  backup: readonly Change[],
  localCompounds: readonly Compound[],
): DoseLog[] {
  const localIdsByBackupId = new Map(
    listWrittenRecords(backup, 'compound').map(({ id, name }) => [
      id,
      findCompoundByName(localCompounds, name)?.id,
    ]),
  );
  return listWrittenRecords(writes, 'doseLog').map((log) => {
    const compoundId = localIdsByBackupId.get(log.compoundId);
    return compoundId === undefined ? log : { ...log, compoundId };
  });
}
