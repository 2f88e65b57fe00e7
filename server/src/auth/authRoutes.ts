import { signInRequestSchema, signInResponseSchema } from '@halflight/core/api';
import { upsertUser } from '../account/userRepository';
import { runTransaction } from '../db/database';
import type { App } from '../http/app';
import { requireSession } from './authentication';
import { createInvalidIdTokenError, verifyIdToken, type GoogleConfig } from './googleIdToken';
import { createSession, deleteSession } from './sessionRepository';
import { claimIdToken, deleteExpiredIdTokens } from './usedIdTokenRepository';

export function registerAuthRoutes(app: App, google: GoogleConfig): void {
  app.post(
    '/auth/google',
    {
      config: { isPublic: true },
      schema: { body: signInRequestSchema, response: { 200: signInResponseSchema } },
    },
    async (request) => {
      const { idToken, ageConfirmed, disclaimerAcceptedAt } = request.body;
      const now = app.getNow();
      const verifiedToken = await verifyIdToken(google, idToken, now);
      await deleteExpiredIdTokens(app.database, now);

      return runTransaction(app.database, async (transaction) => {
        if (!(await claimIdToken(transaction, verifiedToken))) throw createInvalidIdTokenError();
        const user = await upsertUser(transaction, {
          googleSub: verifiedToken.subject,
          createdAt: now,
          ageConfirmed,
          disclaimerAcceptedAt,
        });
        return { sessionToken: await createSession(transaction, user.id, now), user };
      });
    },
  );

  app.delete('/auth/session', async (request, reply) => {
    await deleteSession(app.database, requireSession(request).tokenHash);
    return reply.code(204).send();
  });
}
