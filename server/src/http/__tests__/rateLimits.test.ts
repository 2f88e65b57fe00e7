import { MAX_ACCOUNT_RECORD_COUNT, MAX_PUSH_CHANGE_COUNT } from '@halflight/core/api';
import type { InjectOptions } from 'fastify';
import { beforeEach, describe, expect, it } from 'vitest';
import { formatFailure, setUpTestApi, type TestDevice } from '../../__tests__/testApi';
import { DEFAULT_RATE_LIMITS } from '../rateLimits';

const REQUEST_LIMIT = 2;
// `inject` opens no socket, so these addresses only label its requests.
const PROXY_ADDRESS = '192.0.2.1';
const CLIENT_ADDRESS = '192.0.2.2';
const OTHER_CLIENT_ADDRESS = '192.0.2.3';
const SIGN_IN_REQUEST: InjectOptions = {
  method: 'POST',
  url: '/auth/google',
  remoteAddress: CLIENT_ADDRESS,
};
const PULL_REQUEST: InjectOptions = { url: '/sync/pull' };
const INVALID_TOKEN_REQUEST = { ...PULL_REQUEST, headers: { authorization: 'Bearer unknown' } };

const { server, createDevice } = await setUpTestApi({
  rateLimits: { perUser: REQUEST_LIMIT, perAddress: REQUEST_LIMIT },
  trustedProxies: [PROXY_ADDRESS],
});

// A new instance has empty counters.
beforeEach(() => server.restart());

type Client = Pick<TestDevice, 'inject'>;

async function exhaustLimit(client: Client, request: InjectOptions): Promise<void> {
  for (let count = 0; count < REQUEST_LIMIT; count += 1) await client.inject(request);
}

async function isRateLimited(client: Client, request: InjectOptions): Promise<boolean> {
  return (await client.inject(request)).statusCode === 429;
}

function buildForwardedRequest(remoteAddress: string, forwardedAddress: string): InjectOptions {
  return { ...SIGN_IN_REQUEST, remoteAddress, headers: { 'x-forwarded-for': forwardedAddress } };
}

describe('the limit per user', () => {
  it('responds with 429 and Retry-After', async () => {
    const device = await createDevice();
    await exhaustLimit(device, PULL_REQUEST);

    const response = await device.inject(PULL_REQUEST);

    expect(formatFailure(response)).toBe('429 rate_limited');
    expect(Number(response.headers['retry-after'])).toBeGreaterThan(0);
  });

  it("is shared by the user's devices", async () => {
    const phone = await createDevice();
    await exhaustLimit(phone, PULL_REQUEST);

    expect(await isRateLimited(await createDevice(phone.user.googleSub), PULL_REQUEST)).toBe(true);
  });

  it('does not affect another user at the same address', async () => {
    await exhaustLimit(await createDevice(), PULL_REQUEST);

    expect(await isRateLimited(await createDevice(), PULL_REQUEST)).toBe(false);
  });

  it('by default allows the first sync of the largest account', () => {
    expect(DEFAULT_RATE_LIMITS.perUser).toBeGreaterThan(
      MAX_ACCOUNT_RECORD_COUNT / MAX_PUSH_CHANGE_COUNT,
    );
  });
});

describe('the limit per address', () => {
  it.each([
    ['sign-in attempts', SIGN_IN_REQUEST],
    ['invalid session tokens', INVALID_TOKEN_REQUEST],
  ])('applies to %s', async (_description, request) => {
    await exhaustLimit(server.app, request);

    expect(await isRateLimited(server.app, request)).toBe(true);
  });

  it('does not affect a signed-in user at that address', async () => {
    await exhaustLimit(server.app, INVALID_TOKEN_REQUEST);

    expect(await isRateLimited(await createDevice(), PULL_REQUEST)).toBe(false);
  });

  it('counts the clients of a trusted proxy separately', async () => {
    await exhaustLimit(server.app, buildForwardedRequest(PROXY_ADDRESS, CLIENT_ADDRESS));

    const request = buildForwardedRequest(PROXY_ADDRESS, OTHER_CLIENT_ADDRESS);

    expect(await isRateLimited(server.app, request)).toBe(false);
  });

  it('ignores X-Forwarded-For from an untrusted address', async () => {
    await exhaustLimit(server.app, SIGN_IN_REQUEST);

    const request = buildForwardedRequest(CLIENT_ADDRESS, OTHER_CLIENT_ADDRESS);

    expect(await isRateLimited(server.app, request)).toBe(true);
  });

  it('exempts health checks', async () => {
    await exhaustLimit(server.app, { url: '/health' });

    expect(await isRateLimited(server.app, { url: '/health' })).toBe(false);
  });
});
