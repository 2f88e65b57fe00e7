import { ERROR_CODES } from '@halflight/core/api';
import { MS_PER_SECOND, type Instant } from '@halflight/core/time';
import { errors, jwtVerify, type JWTVerifyGetKey } from 'jose';
import * as z from 'zod';
import { ApiError } from '../http/apiError';
import { hashToken } from './hashToken';

export const GOOGLE_KEYS_URL = 'https://www.googleapis.com/oauth2/v3/certs';
const GOOGLE_ISSUERS = ['https://accounts.google.com', 'accounts.google.com'];
const CLOCK_TOLERANCE_SECONDS = 30;

const claimsSchema = z.object({ sub: z.string().min(1), exp: z.int() });

export interface GoogleConfig {
  /** The accepted audiences. */
  clientIds: string[];
  /** Resolves the public key that a token's header names. */
  getKey: JWTVerifyGetKey;
}

export interface VerifiedIdToken {
  subject: string;
  /** Covers the signed header and payload only, because one signature has several encodings. */
  tokenHash: string;
  expiresAt: Instant;
}

export function createInvalidIdTokenError(): ApiError {
  return new ApiError(
    401,
    ERROR_CODES.invalidIdToken,
    'idToken is invalid, expired or already used',
  );
}

/** Rejects with a 401 for an invalid token, or a 503 when the signing keys cannot be fetched. */
export async function verifyIdToken(
  google: GoogleConfig,
  idToken: string,
  now: Instant,
): Promise<VerifiedIdToken> {
  try {
    const { payload } = await jwtVerify(idToken, wrapKeyFetchErrors(google.getKey), {
      algorithms: ['RS256'],
      issuer: GOOGLE_ISSUERS,
      audience: google.clientIds,
      currentDate: new Date(now),
      clockTolerance: CLOCK_TOLERANCE_SECONDS,
    });
    const { sub, exp } = claimsSchema.parse(payload);
    return {
      subject: sub,
      tokenHash: hashToken(idToken.slice(0, idToken.lastIndexOf('.'))),
      expiresAt: exp * MS_PER_SECOND,
    };
  } catch (error) {
    throw error instanceof ApiError ? error : createInvalidIdTokenError();
  }
}

/** Distinguishes an outage of the key endpoint from a token whose header matches no single key. */
function wrapKeyFetchErrors(getKey: JWTVerifyGetKey): JWTVerifyGetKey {
  return async (header, token) => {
    try {
      return await getKey(header, token);
    } catch (cause) {
      const isKeyMismatch =
        cause instanceof errors.JWKSNoMatchingKey ||
        cause instanceof errors.JWKSMultipleMatchingKeys;
      if (isKeyMismatch) throw cause;
      throw new ApiError(503, 'google_unavailable', "Google's signing keys could not be fetched", {
        cause,
      });
    }
  };
}
