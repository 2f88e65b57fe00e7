import { ERROR_CODES } from '@halflight/core/api';
import type { FastifyRequest } from 'fastify';
import { ApiError } from '../http/apiError';
import type { App } from '../http/app';
import { resumeSession, type ActiveSession, type Session } from './sessionRepository';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Exempts the route from authentication. */
    isPublic?: boolean;
  }

  interface FastifyRequest {
    /** Null on a public route, and when the request has no bearer token. */
    session: Session | null;
  }
}

const BEARER_TOKEN_PATTERN = /^Bearer (\S+)$/i;

/** Requires an active session on every route that does not set `config.isPublic`. */
export function registerAuthentication(app: App): void {
  app.decorateRequest('session', null);

  app.addHook('onRequest', async (request) => {
    const sessionToken = request.headers.authorization?.match(BEARER_TOKEN_PATTERN)?.[1];
    if (sessionToken !== undefined && isProtectedRoute(request)) {
      request.session = await resumeSession(app.database, sessionToken, app.getNow());
    }
  });

  // preParsing runs after the rate limiter has counted the request and before the body is read.
  app.addHook('preParsing', (request, _reply, payload, done) => {
    if (isProtectedRoute(request)) requireSession(request);
    done(null, payload);
  });
}

/** Returns the active session, or throws a 401. */
export function requireSession({ session }: FastifyRequest): ActiveSession {
  if (session?.status === 'active') return session;
  if (session?.status === 'accountDeleted') throw createAccountDeletedError();
  throw new ApiError(
    401,
    ERROR_CODES.unauthorized,
    'The session token is missing, unknown or expired',
  );
}

export function createAccountDeletedError(): ApiError {
  return new ApiError(401, ERROR_CODES.accountDeleted, 'The account was deleted');
}

function isProtectedRoute(request: FastifyRequest): boolean {
  return !request.is404 && !request.routeOptions.config.isPublic;
}
