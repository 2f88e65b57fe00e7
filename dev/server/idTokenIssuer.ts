import { generateKeyPairSync, randomUUID, type KeyObject } from 'node:crypto';
import { MS_PER_SECOND, type Instant } from '@halflight/core/time';
import type { GoogleConfig } from '@halflight/server/auth/googleIdToken';
import { createLocalJWKSet, SignJWT, type JSONWebKeySet, type JWTPayload } from 'jose';

const CLIENT_ID = 'halflight-dev';
const TOKEN_LIFETIME_SECONDS = 3600;

interface SigningKey {
  id: string;
  privateKey: KeyObject;
  publicKeySet: JSONWebKeySet;
}

export function generateSigningKey(id: string): SigningKey {
  const { privateKey, publicKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const publicKeySet = { keys: [{ ...publicKey.export({ format: 'jwk' }), kid: id }] };
  return { id, privateKey, publicKeySet };
}

/** Generated per process and never stored. */
export const DEV_SIGNING_KEY = generateSigningKey('dev');

/** Makes the production verifier accept the tokens of `signIdToken` in place of Google's. */
export const DEV_GOOGLE_CONFIG: GoogleConfig = {
  clientIds: [CLIENT_ID],
  getKey: createLocalJWKSet(DEV_SIGNING_KEY.publicKeySet),
};

/** Signs a token with the claims of a Google ID token. `claims` overrides the defaults. */
export function signIdToken(
  claims: JWTPayload,
  now: Instant,
  signingKey = DEV_SIGNING_KEY,
): Promise<string> {
  const nowSeconds = Math.floor(now / MS_PER_SECOND);
  return new SignJWT({
    iss: 'https://accounts.google.com',
    aud: CLIENT_ID,
    iat: nowSeconds,
    exp: nowSeconds + TOKEN_LIFETIME_SECONDS,
    nonce: randomUUID(),
    ...claims,
  })
    .setProtectedHeader({ alg: 'RS256', kid: signingKey.id })
    .sign(signingKey.privateKey);
}
