import { FREE_ENTITLEMENT, type Entitlement } from '@halflight/core/api';
import type { TestServices } from './testServices';

export const PRO_ENTITLEMENT: Entitlement = {
  isPro: true,
  plan: 'annual',
  expiresAt: Date.parse('2028-01-10T12:00Z'),
};

export const EXPIRED_ENTITLEMENT: Entitlement = {
  ...FREE_ENTITLEMENT,
  expiresAt: Date.parse('2027-01-10T12:00Z'),
};

/** Sets the response of GET /entitlement in a screen test. */
export function setServerEntitlement(services: TestServices, entitlement: Entitlement): void {
  services.httpTransport.intercept('GET /entitlement', () => ({ status: 200, data: entitlement }));
}
