import { sql } from 'drizzle-orm';
import * as z from 'zod';
import { ApiError } from './apiError';
import type { App } from './app';

const healthResponseSchema = z.object({ status: z.literal('ok') });

export function registerHealthRoutes(app: App): void {
  app.get(
    '/health',
    {
      // A load balancer would read a 429 as an unhealthy instance.
      config: { isPublic: true, rateLimit: false },
      schema: { response: { 200: healthResponseSchema } },
    },
    async () => {
      await app.database.execute(sql`select 1`).catch((cause: unknown) => {
        throw new ApiError(503, 'database_unavailable', 'The database did not respond', { cause });
      });
      return { status: 'ok' as const };
    },
  );
}
