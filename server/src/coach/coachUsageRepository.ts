import { COACH_DAILY_QUOTA } from '@halflight/core/api';
import type { LocalDate } from '@halflight/core/time';
import { and, eq, lt, sql } from 'drizzle-orm';
import type { QueryExecutor } from '../db/database';
import { coachUsage } from '../db/tables';

interface UsageKey {
  userId: string;
  utcDate: LocalDate;
}

/** Counts one question atomically. Returns false, and counts nothing, when the quota is used up. */
export async function reserveQuestion(database: QueryExecutor, key: UsageKey): Promise<boolean> {
  const rows = await database
    .insert(coachUsage)
    .values({ ...key, questionCount: 1 })
    .onConflictDoUpdate({
      target: [coachUsage.userId, coachUsage.utcDate],
      set: { questionCount: sql`${coachUsage.questionCount} + 1` },
      setWhere: lt(coachUsage.questionCount, COACH_DAILY_QUOTA),
    })
    .returning();
  return rows.length > 0;
}

/** Reverts one `reserveQuestion`. */
export async function releaseQuestion(database: QueryExecutor, key: UsageKey): Promise<void> {
  await database
    .update(coachUsage)
    .set({ questionCount: sql`${coachUsage.questionCount} - 1` })
    .where(and(eq(coachUsage.userId, key.userId), eq(coachUsage.utcDate, key.utcDate)));
}
