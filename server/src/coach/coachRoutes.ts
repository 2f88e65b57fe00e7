import {
  COACH_DAILY_QUOTA,
  COACH_ERROR_CODES,
  coachRequestSchema,
  coachResponseSchema,
  getCoachQuotaResetAt,
} from '@halflight/core/api';
import { convertToLocalDateAtOffset, MS_PER_SECOND } from '@halflight/core/time';
import type { FastifyRequest } from 'fastify';
import { requireSession } from '../auth/authentication';
import { getEntitlement } from '../entitlement/entitlementRepository';
import { ApiError } from '../http/apiError';
import type { App } from '../http/app';
import { answerQuestion } from './answerQuestion';
import { CoachProviderError, type CoachProvider, type ProviderErrorCode } from './coachProvider';
import { releaseQuestion, reserveQuestion } from './coachUsageRepository';

/** Covers the draft and its review, and is shorter than the app's 30 s request timeout. */
const PROVIDER_TIMEOUT_MS = 25_000;

/** The provider's own status is never relayed: its 401 would sign the user out. */
const PROVIDER_ERROR_RESPONSES: Record<ProviderErrorCode, { statusCode: number; code: string }> = {
  declined: { statusCode: 422, code: COACH_ERROR_CODES.declined },
  unavailable: { statusCode: 502, code: COACH_ERROR_CODES.failed },
  invalid_reply: { statusCode: 502, code: COACH_ERROR_CODES.failed },
  timeout: { statusCode: 504, code: COACH_ERROR_CODES.timeout },
};

export function registerCoachRoutes(app: App, provider: CoachProvider | null): void {
  async function requirePro(request: FastifyRequest): Promise<void> {
    const { userId } = requireSession(request);
    const { isPro } = await getEntitlement(app.database, userId, app.getNow());
    if (!isPro) {
      throw new ApiError(403, COACH_ERROR_CODES.proRequired, 'The account has no Pro entitlement');
    }
  }

  app.post(
    '/coach',
    {
      // Runs before the body is read, so an account without Pro gets 403 whatever it sends.
      preParsing: requirePro,
      schema: { body: coachRequestSchema, response: { 200: coachResponseSchema } },
    },
    async (request, reply) => {
      const { userId } = requireSession(request);
      const now = app.getNow();

      if (!request.body.consentedAt) {
        throw new ApiError(403, COACH_ERROR_CODES.consentRequired, 'consentedAt is required');
      }
      if (provider === null) {
        throw new ApiError(503, COACH_ERROR_CODES.notConfigured, 'No model provider is configured');
      }

      const usageKey = { userId, utcDate: convertToLocalDateAtOffset(now, 0) };
      if (!(await reserveQuestion(app.database, usageKey))) {
        const resetDelayMs = getCoachQuotaResetAt(now) - now;
        void reply.header('Retry-After', Math.ceil(resetDelayMs / MS_PER_SECOND));
        const message = `The quota of ${COACH_DAILY_QUOTA} questions per UTC day is reached`;
        throw new ApiError(429, COACH_ERROR_CODES.quotaExceeded, message);
      }

      try {
        return await answerQuestion(
          provider,
          request.body,
          AbortSignal.timeout(PROVIDER_TIMEOUT_MS),
        );
      } catch (error) {
        if (!(error instanceof CoachProviderError)) throw error;
        // An outage does not use up the quota. Other failures count, because the model ran.
        if (error.code === 'unavailable') await releaseQuestion(app.database, usageKey);
        const { statusCode, code } = PROVIDER_ERROR_RESPONSES[error.code];
        throw new ApiError(statusCode, code, error.message, { cause: error });
      }
    },
  );
}
