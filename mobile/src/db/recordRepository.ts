import {
  ENTITIES,
  type DiarySnapshot,
  type Entity,
  type StoredRecord,
} from '@halflight/core/records';
import { getTableColumns, type SQL } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { Database } from './database';
import { ENTITY_TABLES } from './schema/entityTables';
import { matchIds } from './sql/matchIds';
import { selectRows } from './sql/selectRows';

/** Returns the records of `entity` in no particular order. */
export function listRecords<E extends Entity>(
  database: Database,
  entity: E,
  condition?: SQL,
): StoredRecord<E>[] {
  const table: SQLiteTable = ENTITY_TABLES[entity];
  const records = selectRows(database, table, getTableColumns(table), condition);
  // ENTITY_TABLES is checked against StoredRecord, but Drizzle cannot infer a generic table's rows.
  return records as StoredRecord<E>[];
}

export function listRecordsByIds<E extends Entity>(
  database: Database,
  entity: E,
  ids: readonly string[],
): StoredRecord<E>[] {
  return listRecords(database, entity, matchIds(ENTITY_TABLES[entity].id, ids));
}

export function findRecord<E extends Entity>(
  database: Database,
  entity: E,
  id: string,
): StoredRecord<E> | null {
  return listRecordsByIds(database, entity, [id])[0] ?? null;
}

export function readDiarySnapshot(database: Database): DiarySnapshot {
  const entries = ENTITIES.map((entity) => [entity, listRecords(database, entity)]);
  // Object.fromEntries loses the relation between each entity and its record type.
  return Object.fromEntries(entries) as DiarySnapshot;
}
