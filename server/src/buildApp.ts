import type { Instant } from '@halflight/core/time';
import Fastify from 'fastify';
import {
  serializerCompiler,
  validatorCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';
import { registerAccountRoutes } from './account/accountRoutes';
import { registerAnalyticsRoutes } from './analytics/analyticsRoutes';
import { registerAuthentication } from './auth/authentication';
import { registerAuthRoutes } from './auth/authRoutes';
import type { GoogleConfig } from './auth/googleIdToken';
import type { CoachProvider } from './coach/coachProvider';
import { registerCoachRoutes } from './coach/coachRoutes';
import { closeDatabase, openDatabase } from './db/database';
import { migrateDatabase } from './db/migrateDatabase';
import { registerEntitlementRoutes } from './entitlement/entitlementRoutes';
import type { App } from './http/app';
import { handleError, handleNotFound } from './http/errorHandlers';
import { registerHealthRoutes } from './http/healthRoutes';
import { createLoggerOptions, SingleLineLogController, type LogOptions } from './http/logging';
import { registerRateLimits, type RateLimits } from './http/rateLimits';
import { registerResponseHeaders } from './http/responseHeaders';
import { registerSyncRoutes } from './sync/syncRoutes';

/** The time allowed for receiving a request, not for handling it. */
const REQUEST_TIMEOUT_MS = 60_000;

export interface AppDependencies {
  databaseUrl: string;
  google: GoogleConfig;
  /** Null when no model provider is configured. */
  coachProvider: CoachProvider | null;
  /** Addresses and CIDR ranges whose X-Forwarded-For header is trusted. */
  trustedProxies: string[];
  rateLimits: RateLimits;
  log: LogOptions;
  getNow: () => Instant;
}

/** Migrates the database and returns the app, not yet listening. Closing it closes its pool. */
export async function buildApp(dependencies: AppDependencies): Promise<App> {
  const app = Fastify({
    logger: createLoggerOptions(dependencies.log),
    logController: new SingleLineLogController(),
    trustProxy: dependencies.trustedProxies,
    requestTimeout: REQUEST_TIMEOUT_MS,
    return503OnClosing: false,
    frameworkErrors: handleError,
  }).withTypeProvider<ZodTypeProvider>();

  app.decorate('getNow', dependencies.getNow);
  await registerDatabase(app, dependencies.databaseUrl);

  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(handleNotFound);
  await registerResponseHeaders(app);
  registerAuthentication(app);
  await registerRateLimits(app, dependencies.rateLimits);

  registerHealthRoutes(app);
  registerAuthRoutes(app, dependencies.google);
  registerSyncRoutes(app);
  registerEntitlementRoutes(app);
  registerCoachRoutes(app, dependencies.coachProvider);
  registerAccountRoutes(app);
  registerAnalyticsRoutes(app);
  return app;
}

async function registerDatabase(app: App, databaseUrl: string): Promise<void> {
  const database = await openDatabase(databaseUrl, (error) =>
    app.log.warn({ err: error }, 'Database connection dropped'),
  );
  await migrateDatabase(database);
  app.decorate('database', database);
  app.addHook('onClose', () => closeDatabase(database));
}
