import fastifyRateLimit, { normalizeIP } from '@fastify/rate-limit';
import { ERROR_CODES } from '@halflight/core/api';
import { MS_PER_MINUTE } from '@halflight/core/time';
import type { FastifyRequest } from 'fastify';
import { ApiError } from './apiError';
import type { App } from './app';

/** Requests a minute, counted by each server instance. */
export interface RateLimits {
  perUser: number;
  /** Applies, per route, to requests without a valid session. */
  perAddress: number;
}

/** The first sync of the largest allowed account takes 1,000 requests. */
export const DEFAULT_RATE_LIMITS: RateLimits = { perUser: 1200, perAddress: 60 };

const MAX_TRACKED_KEY_COUNT = 100_000;

export async function registerRateLimits(app: App, limits: RateLimits): Promise<void> {
  await app.register(fastifyRateLimit, {
    timeWindow: MS_PER_MINUTE,
    cache: MAX_TRACKED_KEY_COUNT,
    keyGenerator: getRateLimitKey,
    max: ({ session }) => (session?.status === 'active' ? limits.perUser : limits.perAddress),
    errorResponseBuilder: (_request, { max }) =>
      new ApiError(
        429,
        ERROR_CODES.rateLimited,
        `The limit of ${max} requests a minute is reached`,
      ),
  });
}

function getRateLimitKey({ session, ip, routeOptions }: FastifyRequest): string {
  return session?.status === 'active' ? session.userId : `${normalizeIP(ip)} ${routeOptions.url}`;
}
