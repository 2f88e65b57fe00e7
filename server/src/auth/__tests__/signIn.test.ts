import { MS_PER_DAY, MS_PER_HOUR, MS_PER_SECOND } from '@halflight/core/time';
import {
  DEV_GOOGLE_CONFIG,
  DEV_SIGNING_KEY,
  generateSigningKey,
  signIdToken,
} from '@halflight/dev/server/idTokenIssuer';
import { decodeJwt, SignJWT, UnsecuredJWT, type JWTPayload } from 'jose';
import { describe, expect, it } from 'vitest';
import { formatFailure, setUpTestApi, START_TIME } from '../../__tests__/testApi';
import { usedIdTokens, users } from '../../db/tables';

const { server, clock, postIdToken } = await setUpTestApi({
  google: { ...DEV_GOOGLE_CONFIG, clientIds: [...DEV_GOOGLE_CONFIG.clientIds, 'second-client'] },
});

function createIdToken(claims: JWTPayload = {}, signingKey = DEV_SIGNING_KEY): Promise<string> {
  return signIdToken({ sub: 'subject', ...claims }, clock.now, signingKey);
}

describe('POST /auth/google', () => {
  it('creates a user at the first sign-in', async () => {
    const response = await postIdToken(await createIdToken({ sub: 'new-subject' }));

    expect(response.json()).toEqual({
      sessionToken: expect.stringMatching(/^[\w-]{43}$/),
      user: {
        id: expect.any(String),
        googleSub: 'new-subject',
        createdAt: START_TIME,
        ageConfirmed: true,
        disclaimerAcceptedAt: START_TIME,
      },
    });
  });

  it('returns one user to concurrent sign-ins of a subject', async () => {
    const idTokens = [await createIdToken({ sub: 'twice' }), await createIdToken({ sub: 'twice' })];

    const [first, second] = await Promise.all(idTokens.map(postIdToken));

    expect(second.json().user.id).toBe(first.json().user.id);
  });

  it('stores no email address or name', async () => {
    await postIdToken(await createIdToken({ email: 'ada@example.com', name: 'Ada Lovelace' }));

    const storedUsers = await server.app.database.select().from(users);

    expect(JSON.stringify(storedUsers)).not.toMatch(/example\.com|Lovelace/);
  });

  it('requires the age confirmation', async () => {
    const body = { idToken: await createIdToken(), ageConfirmed: false, disclaimerAcceptedAt: 0 };

    const response = await server.app.inject({ method: 'POST', url: '/auth/google', body });

    expect(formatFailure(response)).toBe('400 invalid_request');
  });

  it.each([
    { iss: 'accounts.google.com' },
    { iss: 'https://accounts.google.com' },
    { aud: 'second-client' },
  ])('accepts an ID token with %o', async (claims) => {
    const response = await postIdToken(await createIdToken(claims));

    expect(response.statusCode).toBe(200);
  });

  it.each<[string, () => Promise<string>]>([
    ['is expired', () => createIdToken({ exp: START_TIME / MS_PER_SECOND - 60 })],
    ['has no expiry', () => createIdToken({ exp: undefined })],
    ['has the wrong audience', () => createIdToken({ aud: 'another-app' })],
    ['has no audience', () => createIdToken({ aud: undefined })],
    ['has the wrong issuer', () => createIdToken({ iss: 'https://issuer.example' })],
    ['has no subject', () => createIdToken({ sub: undefined })],
    ['is signed by another key', () => createIdToken({}, generateSigningKey(DEV_SIGNING_KEY.id))],
    ['names an unknown key', () => createIdToken({}, { ...DEV_SIGNING_KEY, id: 'unknown' })],
    ['is unsigned', async () => new UnsecuredJWT(decodeJwt(await createIdToken())).encode()],
    [
      'is signed with HS256',
      async () =>
        new SignJWT(decodeJwt(await createIdToken()))
          .setProtectedHeader({ alg: 'HS256', kid: DEV_SIGNING_KEY.id })
          .sign(new Uint8Array(32)),
    ],
    ['is not a JWT', async () => 'not.a.jwt\0'],
  ])('rejects an ID token that %s', async (_description, createInvalidToken) => {
    const response = await postIdToken(await createInvalidToken());

    expect(formatFailure(response)).toBe('401 invalid_id_token');
  });

  it('accepts an ID token once, also from concurrent requests', async () => {
    const idToken = await createIdToken();

    const responses = await Promise.all([idToken, idToken, idToken].map(postIdToken));

    expect(responses.map((response) => response.statusCode).sort()).toEqual([200, 401, 401]);
  });

  it('treats two encodings of a signature as one ID token', async () => {
    const idToken = await createIdToken();
    // The last base64url character of a 256-byte signature has four unused low bits.
    const lastCharacter = String.fromCharCode(idToken.charCodeAt(idToken.length - 1) + 1);

    const reencodedResponse = await postIdToken(idToken.slice(0, -1) + lastCharacter);
    const originalResponse = await postIdToken(idToken);

    expect([reencodedResponse.statusCode, originalResponse.statusCode]).toEqual([200, 401]);
  });

  it('rejects a used ID token within the clock tolerance after its expiry', async () => {
    const idToken = await createIdToken();
    await postIdToken(idToken);
    clock.now += MS_PER_HOUR + 10 * MS_PER_SECOND;

    expect(formatFailure(await postIdToken(idToken))).toBe('401 invalid_id_token');
  });

  it('deletes the hashes of expired ID tokens', async () => {
    await postIdToken(await createIdToken());
    clock.now += MS_PER_DAY;

    await postIdToken(await createIdToken());

    expect(await server.app.database.$count(usedIdTokens)).toBe(1);
  });
});
