import type { Clock } from '@halflight/core/time';
import { upsertUser } from '@halflight/server/account/userRepository';
import { runTransaction, type Database } from '@halflight/server/db/database';
import { records } from '@halflight/server/db/tables';
import { grantEntitlement } from '@halflight/server/entitlement/entitlementRepository';
import { parseChanges } from '@halflight/server/sync/changeBatch';
import { storeChanges } from '@halflight/server/sync/storeChanges';
import { eq } from 'drizzle-orm';
import { createSampleDiary } from '../sampleData/sampleDiary';
import type { TestAccount } from '../testAccounts';
import { convertToWrites } from '../testing/diaryBuilders';
import { buildChange } from '../testing/serverClient';
import { getBillingPeriodEnd } from './billingPeriod';

/** Gives the account the sample diary and its plan, unless it already has records. */
export async function seedTestAccount(
  database: Database,
  { subject, plan }: TestAccount,
  clock: Clock,
): Promise<void> {
  const { now } = clock;
  await runTransaction(database, async (transaction) => {
    const user = await upsertUser(transaction, {
      googleSub: subject,
      createdAt: now,
      ageConfirmed: true,
      disclaimerAcceptedAt: now,
    });
    if ((await transaction.$count(records, eq(records.userId, user.id))) > 0) return;

    const changes = convertToWrites(createSampleDiary(clock)).map((write) =>
      buildChange(write, now),
    );
    await storeChanges(transaction, user.id, parseChanges(changes));
    if (plan === null) return;
    await grantEntitlement(transaction, user.id, {
      plan,
      expiresAt: getBillingPeriodEnd(plan, now),
    });
  });
}
