import { entitlementSchema } from '@halflight/core/api';
import { requireSession } from '../auth/authentication';
import type { App } from '../http/app';
import { getEntitlement } from './entitlementRepository';

export function registerEntitlementRoutes(app: App): void {
  app.get('/entitlement', { schema: { response: { 200: entitlementSchema } } }, (request) =>
    getEntitlement(app.database, requireSession(request).userId, app.getNow()),
  );
}
