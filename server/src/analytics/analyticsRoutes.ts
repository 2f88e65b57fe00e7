import { analyticsRequestSchema } from '@halflight/core/api';
import { convertToLocalDateAtOffset } from '@halflight/core/time';
import type { App } from '../http/app';
import { incrementEventCounts } from './analyticsRepository';

export function registerAnalyticsRoutes(app: App): void {
  app.post(
    '/analytics/events',
    { config: { isPublic: true }, schema: { body: analyticsRequestSchema } },
    async (request, reply) => {
      const utcDate = convertToLocalDateAtOffset(app.getNow(), 0);
      await incrementEventCounts(app.database, utcDate, request.body.events);
      return reply.code(204).send();
    },
  );
}
