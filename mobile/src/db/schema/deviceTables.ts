import type { Entity } from '@halflight/core/records';
import { integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

const recordVersionColumns = {
  entity: text('entity').$type<Entity>().notNull(),
  id: text('id').notNull(),
  updatedAt: integer('updated_at').notNull(),
};

/** Deleted records. A record is in its entity table or here, never in both. */
export const tombstones = sqliteTable('tombstones', recordVersionColumns, (table) => [
  primaryKey({ columns: [table.entity, table.id] }),
]);

/** One entry per record whose latest version the server has not acknowledged. */
export const outbox = sqliteTable(
  'outbox',
  {
    ...recordVersionColumns,
    /** The server's reason for rejecting this version; null while the entry is pending. */
    failureMessage: text('failure_message'),
  },
  (table) => [primaryKey({ columns: [table.entity, table.id] })],
);

/** Key-value state that is never synced. */
export const deviceValues = sqliteTable('device_values', {
  key: text('key').primaryKey(),
  json: text('json').notNull(),
});
