import { ANALYTICS_EVENTS, PAID_PLANS } from '@halflight/core/api';
import type { Entity, RecordData } from '@halflight/core/records';
import {
  bigint,
  boolean,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

// Columns named *_at hold epoch milliseconds, as the API does.

export const users = pgTable('users', {
  id: uuid('id').primaryKey().defaultRandom(),
  googleSub: text('google_sub').notNull().unique(),
  createdAt: bigint('created_at', { mode: 'number' }).notNull(),
  ageConfirmed: boolean('age_confirmed').notNull(),
  disclaimerAcceptedAt: bigint('disclaimer_accepted_at', { mode: 'number' }).notNull(),
  /** Part of every pull cursor. Changing it invalidates the cursors of the user's devices. */
  syncEpoch: uuid('sync_epoch').notNull().defaultRandom(),
  /** The highest record version allocated so far. */
  lastVersion: bigint('last_version', { mode: 'number' }).notNull().default(0),
});

const userReference = {
  userId: uuid('user_id')
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' }),
};

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text('token_hash').primaryKey(),
    ...userReference,
    lastUsedAt: bigint('last_used_at', { mode: 'number' }).notNull(),
  },
  (table) => [index('sessions_user_id_index').on(table.userId)],
);

/** Session tokens of deleted accounts. A device that presents one is told to erase its data. */
export const deletedAccountTokens = pgTable('deleted_account_tokens', {
  tokenHash: text('token_hash').primaryKey(),
});

/** Google ID tokens that were exchanged for a session, kept until verification would reject them. */
export const usedIdTokens = pgTable(
  'used_id_tokens',
  {
    tokenHash: text('token_hash').primaryKey(),
    expiresAt: bigint('expires_at', { mode: 'number' }).notNull(),
  },
  (table) => [index('used_id_tokens_expires_at_index').on(table.expiresAt)],
);

export const records = pgTable(
  'records',
  {
    /**
     * Not a foreign key, whose per-row check is a fifth of a push's database time. `storeChanges`
     * writes only while it locks the user's row, and `deleteUser` deletes the records.
     */
    userId: uuid('user_id').notNull(),
    entity: text('entity').$type<Entity>().notNull(),
    id: text('id').notNull(),
    version: bigint('version', { mode: 'number' }).notNull(),
    updatedAt: bigint('updated_at', { mode: 'number' }).notNull(),
    /** Null in a tombstone. */
    data: jsonb('data').$type<RecordData<Entity>>(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.entity, table.id] }),
    uniqueIndex('records_user_id_version_index').on(table.userId, table.version),
  ],
);

export const entitlements = pgTable(
  'entitlements',
  {
    ...userReference,
    plan: text('plan', { enum: PAID_PLANS }).notNull(),
    /** Null means that the entitlement does not expire. */
    expiresAt: bigint('expires_at', { mode: 'number' }),
  },
  (table) => [primaryKey({ columns: [table.userId] })],
);

export const coachUsage = pgTable(
  'coach_usage',
  {
    ...userReference,
    utcDate: date('utc_date').notNull(),
    questionCount: integer('question_count').notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.utcDate] })],
);

export const analyticsCounts = pgTable(
  'analytics_counts',
  {
    utcDate: date('utc_date').notNull(),
    event: text('event', { enum: ANALYTICS_EVENTS }).notNull(),
    eventCount: bigint('event_count', { mode: 'number' }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.utcDate, table.event] })],
);
