import {
  MAX_PUSH_BYTES,
  pullQuerySchema,
  pullResponseSchema,
  pushRejectionSchema,
  pushRequestSchema,
  pushResponseSchema,
} from '@halflight/core/api';
import { requireSession } from '../auth/authentication';
import type { App } from '../http/app';
import { parseChanges } from './changeBatch';
import { parseCursor } from './cursor';
import { pullChanges } from './pullChanges';
import { pushChanges } from './pushChanges';

export function registerSyncRoutes(app: App): void {
  app.post(
    '/sync/push',
    {
      bodyLimit: MAX_PUSH_BYTES,
      schema: {
        body: pushRequestSchema,
        response: { 200: pushResponseSchema, 422: pushRejectionSchema },
      },
    },
    async (request) => {
      const { userId } = requireSession(request);
      const changes = parseChanges(request.body.changes);
      await pushChanges(app.database, userId, changes);
      return {};
    },
  );

  app.get(
    '/sync/pull',
    { schema: { querystring: pullQuerySchema, response: { 200: pullResponseSchema } } },
    (request) => {
      const { since } = request.query;
      const cursor = since ? parseCursor(since) : null;
      return pullChanges(app.database, requireSession(request).userId, cursor);
    },
  );
}
