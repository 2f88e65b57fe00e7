import { PAID_PLANS } from '@halflight/core/api';
import { instantSchema, localDateSchema } from '@halflight/core/records';
import type { Instant } from '@halflight/core/time';
import { deleteUser, findUserId } from '../account/userRepository';
import type { Database } from '../db/database';
import { grantEntitlement, revokeEntitlement } from '../entitlement/entitlementRepository';
import { rotateSyncEpochs } from '../sync/rotateSyncEpochs';

/** Performs a parsed command and returns the line to print. */
type SupportCommand = (database: Database) => Promise<string>;

const USAGE = `Commands:
  grant-entitlement <user> <${PAID_PLANS.join('|')}> <YYYY-MM-DD|never>
  revoke-entitlement <user>
  delete-account <user> --confirm
  rotate-epoch
<user> is a user id or a Google subject. An entitlement expires at 00:00 UTC on its date.`;

/** Throws on invalid arguments, before any database connection is needed. */
export function parseSupportCommand(commandLine: readonly string[], now: Instant): SupportCommand {
  const [name, ...operands] = commandLine;
  const [user = '', plan = '', expiry = ''] = operands;

  if (name === 'grant-entitlement' && operands.length === 3) {
    return createGrantCommand(user, plan, parseExpiry(expiry, now));
  }
  if (name === 'revoke-entitlement' && operands.length === 1) return createRevokeCommand(user);
  if (name === 'delete-account' && operands.length === 2 && operands[1] === '--confirm') {
    return createDeleteCommand(user);
  }
  if (name === 'rotate-epoch' && operands.length === 0) {
    return async (database) =>
      `Accounts with a new sync epoch: ${await rotateSyncEpochs(database)}`;
  }
  throw new Error(USAGE);
}

function createGrantCommand(
  user: string,
  planName: string,
  expiresAt: Instant | null,
): SupportCommand {
  const plan = PAID_PLANS.find((paidPlan) => paidPlan === planName);
  if (!plan) throw new Error(`plan must be ${PAID_PLANS.join(' or ')}, received "${planName}"`);

  return async (database) => {
    const userId = await requireUserId(database, user);
    await grantEntitlement(database, userId, { plan, expiresAt });
    return `Granted the ${plan} plan to user ${userId}`;
  };
}

function createRevokeCommand(user: string): SupportCommand {
  return async (database) => {
    const userId = await requireUserId(database, user);
    await revokeEntitlement(database, userId);
    return `Revoked the entitlement of user ${userId}`;
  };
}

function createDeleteCommand(user: string): SupportCommand {
  return async (database) => {
    const userId = await requireUserId(database, user);
    await deleteUser(database, userId);
    return `Deleted user ${userId}`;
  };
}

function parseExpiry(expiry: string, now: Instant): Instant | null {
  if (expiry === 'never') return null;
  const futureDateSchema = localDateSchema.transform(Date.parse).pipe(instantSchema.gt(now));
  const result = futureDateSchema.safeParse(expiry);
  if (result.success) return result.data;
  throw new Error(`expiry must be a future YYYY-MM-DD date or "never", received "${expiry}"`);
}

async function requireUserId(database: Database, user: string): Promise<string> {
  const userId = await findUserId(database, user);
  if (userId === null) throw new Error(`No user has the id or Google subject "${user}"`);
  return userId;
}
