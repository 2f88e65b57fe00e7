import fastifyCors, { type FastifyCorsOptions } from '@fastify/cors';
import { buildApp, type AppDependencies } from '@halflight/server/buildApp';
import type { App } from '@halflight/server/http/app';
import type { FastifyRequest } from 'fastify';
import { createCoachStandIn } from './coach/coachStandIn';
import { registerDevRoutes } from './devRoutes';
import { DEV_GOOGLE_CONFIG } from './idTokenIssuer';

/** Tests and benchmarks send the traffic of many devices from one address. */
const DEV_RATE_LIMITS = { perUser: 1_000_000, perAddress: 1_000_000 };
const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];

type DevAppOptions = Pick<AppDependencies, 'databaseUrl'> & Partial<AppDependencies>;

/** Builds the production app with a local ID token issuer, the /dev routes and CORS for the preview. */
export async function buildDevApp(options: DevAppOptions): Promise<App> {
  const app = await buildApp({
    google: DEV_GOOGLE_CONFIG,
    coachProvider: createCoachStandIn(),
    trustedProxies: [],
    rateLimits: DEV_RATE_LIMITS,
    log: { level: 'warn' },
    getNow: () => Date.now(),
    ...options,
  });
  await app.register(fastifyCors, {
    delegator: (request, callback) => callback(null, getCorsOptions(request)),
  });
  registerDevRoutes(app);
  return app;
}

/** Allows pages on any port of this machine, which is where the preview is served. */
function getCorsOptions(request: FastifyRequest): FastifyCorsOptions {
  const origin = request.headers.origin ?? '';
  const allowedHostnames = [...LOOPBACK_HOSTNAMES, request.socket.localAddress];
  return {
    origin: URL.canParse(origin) && allowedHostnames.includes(new URL(origin).hostname),
    methods: ['GET', 'POST', 'DELETE'],
    exposedHeaders: ['Retry-After'],
  };
}
