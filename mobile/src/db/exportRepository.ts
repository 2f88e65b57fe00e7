import { ENTITIES, type Entity } from '@halflight/core/records';
import { count } from 'drizzle-orm';
import type { Database } from './database';
import { ENTITY_TABLES } from './entityTables';

export function countRecordsByEntity(database: Database): Map<Entity, number> {
  return new Map(
    ENTITIES.map((entity) => {
      const row = database.select({ rowCount: count() }).from(ENTITY_TABLES[entity]).get();
      return [entity, row?.rowCount ?? 0];
    }),
  );
}
