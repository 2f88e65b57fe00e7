import { FREE_ENTITLEMENT } from '@halflight/core/api';
import { describe, expect, it } from 'vitest';
import { formatFailure, setUpTestApi, START_TIME } from '../../__tests__/testApi';
import { grantEntitlement } from '../entitlementRepository';

const { server, createDevice } = await setUpTestApi();
const { database } = server.app;

describe('GET /entitlement', () => {
  it.each([
    ['Pro before the expiry', { isPro: true, plan: 'monthly', expiresAt: START_TIME + 1 }],
    ['Pro without an expiry', { isPro: true, plan: 'monthly', expiresAt: null }],
    ['free from the expiry on', { isPro: false, plan: 'none', expiresAt: START_TIME }],
  ])('reports %s', async (_description, expected) => {
    const device = await createDevice();

    await grantEntitlement(database, device.user.id, {
      plan: 'monthly',
      expiresAt: expected.expiresAt,
    });

    expect((await device.inject({ url: '/entitlement' })).json()).toEqual(expected);
  });

  it('reports free when only another user has a plan', async () => {
    const device = await createDevice();
    const subscriber = await createDevice();

    await grantEntitlement(database, subscriber.user.id, { plan: 'annual', expiresAt: null });

    expect((await device.inject({ url: '/entitlement' })).json()).toEqual(FREE_ENTITLEMENT);
  });

  it.each(['POST', 'PUT', 'PATCH'] as const)('has no %s counterpart', async (method) => {
    const device = await createDevice();

    const response = await device.inject({ method, url: '/entitlement', body: { isPro: true } });

    expect(formatFailure(response)).toBe('404 not_found');
  });
});
