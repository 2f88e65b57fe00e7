import { FREE_ENTITLEMENT, type Entitlement, type PaidPlan } from '@halflight/core/api';
import type { Instant } from '@halflight/core/time';
import { eq } from 'drizzle-orm';
import type { QueryExecutor } from '../db/database';
import { entitlements } from '../db/tables';

/** An expired entitlement is free but keeps its `expiresAt`, so the app can say when Pro ended. */
export async function getEntitlement(
  database: QueryExecutor,
  userId: string,
  now: Instant,
): Promise<Entitlement> {
  const [grant] = await database.select().from(entitlements).where(eq(entitlements.userId, userId));
  if (!grant) return FREE_ENTITLEMENT;
  const { plan, expiresAt } = grant;
  const isExpired = expiresAt !== null && expiresAt <= now;
  return isExpired ? { ...FREE_ENTITLEMENT, expiresAt } : { isPro: true, plan, expiresAt };
}

/** Replaces the user's entitlement. A null `expiresAt` never expires. */
export async function grantEntitlement(
  database: QueryExecutor,
  userId: string,
  grant: { plan: PaidPlan; expiresAt: Instant | null },
): Promise<void> {
  await database
    .insert(entitlements)
    .values({ userId, ...grant })
    .onConflictDoUpdate({ target: entitlements.userId, set: grant });
}

export async function revokeEntitlement(database: QueryExecutor, userId: string): Promise<void> {
  await database.delete(entitlements).where(eq(entitlements.userId, userId));
}
