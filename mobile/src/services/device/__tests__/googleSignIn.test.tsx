import { AuthRequest, exchangeCodeAsync, TokenError } from 'expo-auth-session';
import appConfig from '../../../../app.json';
import { redirectSystemPath } from '../../../app/+native-intent';
import { GOOGLE_REDIRECT_URI } from '../../googleSignIn';
import { createDeviceGoogleSignIn } from '../googleSignIn';

jest.mock('expo-auth-session', () => ({
  ...jest.requireActual('expo-auth-session'),
  exchangeCodeAsync: jest.fn(),
}));
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  randomUUID: () => 'random-nonce',
}));

const { requestIdToken } = createDeviceGoogleSignIn('client-id');

function mockPrompt(result = { type: 'success', params: { code: 'code' } }) {
  return jest.spyOn(AuthRequest.prototype, 'promptAsync').mockImplementation(async function () {
    this.codeVerifier = 'verifier';
    return result;
  });
}

beforeEach(() => {
  jest.useFakeTimers();
  exchangeCodeAsync.mockResolvedValue({ idToken: 'id-token' });
});

describe('the Google sign-in adapter', () => {
  it('requests a code with PKCE, a nonce and only the openid scope', async () => {
    const prompt = mockPrompt();

    await requestIdToken();

    expect(prompt.mock.contexts.at(-1)).toMatchObject({
      responseType: 'code',
      usePKCE: true,
      scopes: ['openid'],
      extraParams: { nonce: 'random-nonce' },
    });
  });

  it('exchanges the code with its verifier and no secret', async () => {
    mockPrompt();

    expect(await requestIdToken()).toEqual({ status: 'success', idToken: 'id-token' });
    expect(exchangeCodeAsync.mock.lastCall[0]).toEqual({
      clientId: 'client-id',
      code: 'code',
      redirectUri: GOOGLE_REDIRECT_URI,
      extraParams: { code_verifier: 'verifier' },
    });
  });

  it.each([
    ['cancel', 'cancelled'],
    ['dismiss', 'cancelled'],
    ['locked', 'cancelled'],
    ['error', 'refused'],
  ])('maps the prompt result "%s" to "%s"', async (type, status) => {
    mockPrompt({ type });

    expect(await requestIdToken()).toEqual({ status });
  });

  it.each([
    ['refused', new TokenError({ error: 'invalid_grant' })],
    ['offline', new TypeError('Network request failed')],
  ])('reports a failed exchange as "%s"', async (status, error) => {
    mockPrompt();
    exchangeCodeAsync.mockRejectedValue(error);

    expect(await requestIdToken()).toEqual({ status });
  });

  it('times out an exchange after 15 s', async () => {
    mockPrompt();
    exchangeCodeAsync.mockReturnValue(new Promise(() => {}));

    const result = requestIdToken();
    await jest.advanceTimersByTimeAsync(15_000);

    expect(await result).toEqual({ status: 'offline' });
  });
});

describe('the sign-in redirect', () => {
  it('uses a scheme that app.json registers', () => {
    expect(appConfig.expo.scheme).toContain(GOOGLE_REDIRECT_URI.split(':')[0]);
  });

  it('is not routed as a deep link', () => {
    expect(redirectSystemPath({ path: `${GOOGLE_REDIRECT_URI}?code=code` })).toBeNull();
  });
});
