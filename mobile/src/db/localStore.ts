import { ENTITIES, type Entity } from '@halflight/core/records';
import type { Database } from './database';
import { deviceValues, outbox, tombstones } from './schema/deviceTables';
import { ENTITY_TABLES } from './schema/entityTables';

/** A table that queries can depend on. */
export type TableName = Entity | 'outbox' | 'deviceValue';

export interface CommitEvent {
  /** "user" commits add outbox entries; "system" commits, such as a pull, do not. */
  origin: 'user' | 'system';
  tableNames: readonly TableName[];
}

/** The database and its commit notifications, which drive queries, sync and reminders. */
export interface LocalStore {
  database: Database;
  /**
   * Runs `write` in a transaction, then notifies subscribers. Commits do not nest. The return type
   * of `write` excludes async functions, which Drizzle would commit at their first `await`.
   */
  commit: (event: CommitEvent, write: () => undefined) => void;
  subscribe: (listener: (event: CommitEvent) => void) => () => void;
}

export function createLocalStore(database: Database): LocalStore {
  const listeners = new Set<(event: CommitEvent) => void>();
  return {
    database,
    commit(event, write) {
      database.transaction(write);
      listeners.forEach((listener) => listener(event));
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

/** Deletes every record, tombstone, outbox entry and device value. */
export function eraseLocalStore(store: LocalStore): void {
  store.commit({ origin: 'system', tableNames: [...ENTITIES, 'outbox', 'deviceValue'] }, () => {
    for (const table of [...Object.values(ENTITY_TABLES), tombstones, outbox, deviceValues]) {
      store.database.delete(table).run();
    }
  });
}
