import { AuthRequest, exchangeCodeAsync, Prompt, TokenError } from 'expo-auth-session';
import { randomUUID } from 'expo-crypto';
import { GOOGLE_REDIRECT_URI, type GoogleSignIn, type GoogleSignInResult } from '../googleSignIn';

const GOOGLE_ENDPOINTS = {
  authorizationEndpoint: 'https://accounts.google.com/o/oauth2/v2/auth',
  tokenEndpoint: 'https://oauth2.googleapis.com/token',
};
const CODE_EXCHANGE_TIMEOUT_MS = 15_000;

/** The authorization code flow with PKCE. The "openid" scope discloses no name or email. */
export function createDeviceGoogleSignIn(clientId: string): GoogleSignIn {
  return {
    async requestIdToken() {
      const request = new AuthRequest({
        clientId,
        redirectUri: GOOGLE_REDIRECT_URI,
        scopes: ['openid'],
        prompt: Prompt.SelectAccount,
        extraParams: { nonce: randomUUID() },
      });
      const result = await request.promptAsync(GOOGLE_ENDPOINTS);
      if (result.type === 'error') return { status: 'refused' };
      if (result.type !== 'success') return { status: 'cancelled' };

      const { code } = result.params;
      const { codeVerifier } = request;
      return code && codeVerifier
        ? exchangeCode(clientId, code, codeVerifier)
        : { status: 'refused' };
    },
  };
}

async function exchangeCode(
  clientId: string,
  code: string,
  codeVerifier: string,
): Promise<GoogleSignInResult> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<never>((_, reject) => {
    timer = setTimeout(
      () => reject(new Error(`Code exchange exceeded ${CODE_EXCHANGE_TIMEOUT_MS} ms`)),
      CODE_EXCHANGE_TIMEOUT_MS,
    );
  });
  const exchange = exchangeCodeAsync(
    {
      clientId,
      code,
      redirectUri: GOOGLE_REDIRECT_URI,
      extraParams: { code_verifier: codeVerifier },
    },
    GOOGLE_ENDPOINTS,
  );
  try {
    const { idToken } = await Promise.race([exchange, timeout]);
    return idToken ? { status: 'success', idToken } : { status: 'refused' };
  } catch (error) {
    return { status: error instanceof TokenError ? 'refused' : 'offline' };
  } finally {
    clearTimeout(timer);
  }
}
