import { entitlementSchema } from '@halflight/core/api';
import { isKnownTimeZone } from '@halflight/core/time';
import { requireSession } from '@halflight/server/auth/authentication';
import {
  getEntitlement,
  grantEntitlement,
  revokeEntitlement,
} from '@halflight/server/entitlement/entitlementRepository';
import type { App } from '@halflight/server/http/app';
import * as z from 'zod';
import { TEST_ACCOUNTS } from '../testAccounts';
import { getBillingPeriodEnd } from './billingPeriod';
import { signIdToken } from './idTokenIssuer';
import { seedTestAccount } from './seedTestAccount';

const idTokenRequestSchema = z.object({
  /** As in a Google token, at most 255 ASCII characters. */
  subject: z.string().regex(/^[ -~]{1,255}$/),
  /** The zone in which the sample diary is dated. */
  timeZone: z
    .string()
    .refine(isKnownTimeZone, 'must be an IANA time zone')
    .default(Intl.DateTimeFormat().resolvedOptions().timeZone),
});

/** Plan "none" revokes. `expiresAt` defaults to the end of one billing period. */
const entitlementRequestSchema = entitlementSchema
  .omit({ isPro: true })
  .partial({ expiresAt: true });

export function registerDevRoutes(app: App): void {
  app.post(
    '/dev/id-token',
    {
      config: { isPublic: true },
      schema: { body: idTokenRequestSchema, response: { 200: z.object({ idToken: z.string() }) } },
    },
    async (request) => {
      const { subject, timeZone } = request.body;
      const now = app.getNow();
      const account = TEST_ACCOUNTS.find((testAccount) => testAccount.subject === subject);
      if (account?.hasSampleData) await seedTestAccount(app.database, account, { now, timeZone });
      return { idToken: await signIdToken({ sub: subject }, now) };
    },
  );

  app.post(
    '/dev/entitlement',
    {
      schema: {
        body: entitlementRequestSchema,
        response: { 200: entitlementSchema },
      },
    },
    async (request) => {
      const { userId } = requireSession(request);
      const { plan } = request.body;
      const now = app.getNow();
      if (plan === 'none') {
        await revokeEntitlement(app.database, userId);
      } else {
        const { expiresAt = getBillingPeriodEnd(plan, now) } = request.body;
        await grantEntitlement(app.database, userId, { plan, expiresAt });
      }
      return getEntitlement(app.database, userId, now);
    },
  );
}
