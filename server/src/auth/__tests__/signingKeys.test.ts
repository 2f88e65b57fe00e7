import { DEV_GOOGLE_CONFIG, DEV_SIGNING_KEY } from '@halflight/dev/server/idTokenIssuer';
import { createRemoteJWKSet, customFetch } from 'jose';
import { describe, expect, it, vi } from 'vitest';
import { formatFailure, setUpTestApi } from '../../__tests__/testApi';

const fetchKeys = vi.fn(async () => Response.json(DEV_SIGNING_KEY.publicKeySet));
const getKey = createRemoteJWKSet(new URL('https://keys.invalid'), {
  [customFetch]: fetchKeys,
  cacheMaxAge: 0,
});
const { server, postIdToken } = await setUpTestApi({ google: { ...DEV_GOOGLE_CONFIG, getKey } });

describe('POST /auth/google with remote signing keys', () => {
  it.each<[string, () => Promise<Response>]>([
    ['is unreachable', () => Promise.reject(new TypeError('fetch failed'))],
    ['times out', () => Promise.reject(new DOMException('Timed out', 'TimeoutError'))],
    ['responds with 500', async () => new Response(null, { status: 500 })],
    ['responds with HTML', async () => new Response('<html>')],
  ])('responds with 503 when the key endpoint %s', async (_description, failFetch) => {
    fetchKeys.mockImplementationOnce(failFetch);

    const response = await postIdToken(await server.requestIdToken('subject'));

    expect(formatFailure(response)).toBe('503 google_unavailable');
  });

  it('accepts the same ID token once the key endpoint recovers', async () => {
    const idToken = await server.requestIdToken('subject');
    fetchKeys.mockRejectedValueOnce(new TypeError('fetch failed'));
    await postIdToken(idToken);

    expect((await postIdToken(idToken)).statusCode).toBe(200);
  });
});
