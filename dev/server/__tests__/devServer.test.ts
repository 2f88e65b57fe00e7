import { MS_PER_DAY } from '@halflight/core/time';
import { formatFailure, setUpTestApi, START_TIME } from '@halflight/server/__tests__/testApi';
import { describe, expect, it } from 'vitest';

const { server, clock, createDevice } = await setUpTestApi();

describe('the test accounts', () => {
  it.each([
    { subject: 'empty', hasDoseLogs: false, plan: 'none' },
    { subject: 'sample', hasDoseLogs: true, plan: 'none' },
    { subject: 'pro', hasDoseLogs: true, plan: 'annual' },
  ])('seeds $subject with its data and plan', async ({ subject, hasDoseLogs, plan }) => {
    const device = await createDevice(subject);

    const changes = await server.pullAllChanges(device.sessionToken);

    expect(changes.some((change) => change.entity === 'doseLog')).toBe(hasDoseLogs);
    expect((await device.inject({ url: '/entitlement' })).json().plan).toBe(plan);
  });

  it('does not seed an account again', async () => {
    const { sessionToken } = await createDevice('sample');
    const seededChanges = await server.pullAllChanges(sessionToken);
    clock.now += MS_PER_DAY;

    await createDevice('sample');

    expect(await server.pullAllChanges(sessionToken)).toEqual(seededChanges);
  });

  it('rejects an unknown time zone', async () => {
    const body = { subject: 'sample', timeZone: 'Mars/Olympus_Mons' };

    const response = await server.app.inject({ method: 'POST', url: '/dev/id-token', body });

    expect(formatFailure(response)).toBe('400 invalid_request');
  });
});

describe('POST /dev/entitlement', () => {
  it.each([
    [
      { plan: 'monthly' },
      { isPro: true, plan: 'monthly', expiresAt: START_TIME + 30 * MS_PER_DAY },
    ],
    [
      { plan: 'annual', expiresAt: 0 },
      { isPro: false, plan: 'none', expiresAt: 0 },
    ],
    [{ plan: 'none' }, { isPro: false, plan: 'none', expiresAt: null }],
  ])('replaces the entitlement by %o', async (body, expected) => {
    const device = await createDevice();
    await device.inject({ method: 'POST', url: '/dev/entitlement', body: { plan: 'annual' } });

    await device.inject({ method: 'POST', url: '/dev/entitlement', body });

    expect((await device.inject({ url: '/entitlement' })).json()).toEqual(expected);
  });
});

describe('CORS', () => {
  async function getPreflightHeaders(origin: string): Promise<object> {
    const headers = { origin, 'access-control-request-method': 'DELETE' };
    return (await server.app.inject({ method: 'OPTIONS', url: '/account', headers })).headers;
  }

  it('allows the preview to send DELETE and read Retry-After', async () => {
    expect(await getPreflightHeaders('http://localhost:8081')).toMatchObject({
      'access-control-allow-origin': 'http://localhost:8081',
      'access-control-allow-methods': expect.stringContaining('DELETE'),
      'access-control-expose-headers': 'Retry-After',
    });
  });

  it('does not allow a page of another host', async () => {
    expect(await getPreflightHeaders('https://site.example')).not.toHaveProperty(
      'access-control-allow-origin',
    );
  });
});
