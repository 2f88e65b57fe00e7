import type { User } from '@halflight/core/api';
import { eq, or, sql } from 'drizzle-orm';
import { runTransaction, type Database, type QueryExecutor } from '../db/database';
import { deletedAccountTokens, records, sessions, users } from '../db/tables';

/** Creates the user, or records the new disclaimer acceptance of an existing one. Locks the row. */
export async function upsertUser(database: QueryExecutor, fields: Omit<User, 'id'>): Promise<User> {
  const [user] = await database
    .insert(users)
    .values(fields)
    .onConflictDoUpdate({
      target: users.googleSub,
      set: { disclaimerAcceptedAt: fields.disclaimerAcceptedAt },
    })
    .returning();
  if (!user) throw new Error('The upsert into users returned no row');
  return user;
}

/** `identifier` is a user id or a Google subject. */
export async function findUserId(
  database: QueryExecutor,
  identifier: string,
): Promise<string | null> {
  const [user] = await database
    .select({ id: users.id })
    .from(users)
    .where(or(eq(sql`${users.id}::text`, identifier), eq(users.googleSub, identifier)));
  return user?.id ?? null;
}

/** Locks the user's row until the transaction ends. Returns false if the user does not exist. */
export async function lockUser(transaction: QueryExecutor, userId: string): Promise<boolean> {
  const rows = await transaction.select().from(users).where(eq(users.id, userId)).for('update');
  return rows.length > 0;
}

/** Deletes the user, its records and, by cascade, its other rows. Keeps its session token hashes. */
export async function deleteUser(database: Database, userId: string): Promise<void> {
  await runTransaction(database, async (transaction) => {
    // The lock keeps a concurrent sign-in or push from adding a row that the statements below miss.
    await lockUser(transaction, userId);
    const tokenHashes = transaction
      .select({ tokenHash: sessions.tokenHash })
      .from(sessions)
      .where(eq(sessions.userId, userId));
    await transaction.insert(deletedAccountTokens).select(tokenHashes);
    await transaction.delete(records).where(eq(records.userId, userId));
    await transaction.delete(users).where(eq(users.id, userId));
  });
}
