import { dropRequest, PULL_ROUTE } from '@halflight/dev/testing/interceptedTransport';
import { buildDoseLog } from '@halflight/dev/testing/recordBuilders';
import { renderApp } from '@halflight/dev/testing/renderApp';
import { pressButton, pressControl } from '@halflight/dev/testing/screenActions';
import { TEST_SESSION } from '@halflight/dev/testing/testServices';
import { screen } from '@testing-library/react-native';

const SIGN_IN_ROUTE = 'POST /auth/google';

async function acceptAndContinue() {
  await pressControl('checkbox', 'I am 18 or older');
  await pressControl('checkbox', 'I understand this is a diary');
  await pressButton('Continue with Google');
}

describe('Onboarding', () => {
  it('replaces a deep link into the diary while signed out', async () => {
    await renderApp({ url: '/settings', isSignedIn: false });

    expect(screen).toHavePathname('/onboarding');
  });

  it.each([
    ['I am 18 or older', 'Accept the disclaimer to continue.'],
    ['I understand this is a diary', 'Halflight is for adults. Confirm your age to continue.'],
  ])('does not sign in with only "%s" checked', async (checkedName, expectedError) => {
    const { services } = await renderApp({ isSignedIn: false });

    await pressControl('checkbox', checkedName);
    await pressButton('Continue with Google');

    expect(screen.getByText(expectedError)).toBeOnTheScreen();
    expect(services.httpTransport.listRequests(SIGN_IN_ROUTE)).toEqual([]);
  });

  it('opens Home after sign-in', async () => {
    await renderApp({ isSignedIn: false });

    await acceptAndContinue();

    expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
  });

  it('stores analytics as off by default', async () => {
    const { listRecords } = await renderApp({ isSignedIn: false });

    await acceptAndContinue();

    expect(listRecords('setting')).toMatchObject([{ id: 'analyticsOn', value: false }]);
  });

  it('says so when another device deleted the account', async () => {
    const response = { status: 401, data: { code: 'account_deleted', message: '' } };

    await renderApp({
      prepare: ({ services }) => services.httpTransport.intercept(PULL_ROUTE, () => response),
    });

    expect(screen.getByText('Your account was deleted')).toBeOnTheScreen();
  });

  it('shows the disclaimer before sign-in', async () => {
    await renderApp({ isSignedIn: false });

    await pressButton('Disclaimer');

    expect(screen.getByText('A diary, not medical advice')).toBeOnTheScreen();
  });

  it.each([
    ['cancelled', 'Sign-in was cancelled'],
    ['offline', 'No connection'],
    ['refused', 'Sign-in was not accepted'],
  ])('explains the Google result "%s"', async (status, expectedTitle) => {
    const { services } = await renderApp({ isSignedIn: false });
    services.googleSignIn.requestIdToken = async () => ({ status });

    await acceptAndContinue();

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });

  it.each([
    ['no response', dropRequest, 'No connection'],
    ['a 401', () => ({ status: 401 }), 'Sign-in was not accepted'],
    ['a 503', () => ({ status: 503 }), 'Sign-in is not available right now'],
  ])('explains %s from the server', async (_, handler, expectedTitle) => {
    const { services } = await renderApp({ isSignedIn: false });
    services.httpTransport.intercept(SIGN_IN_ROUTE, handler);

    await acceptAndContinue();

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });
});

describe('Onboarding after the session expires', () => {
  function renderExpiredApp() {
    return renderApp({
      records: { doseLog: [buildDoseLog()] },
      prepare: ({ services }) =>
        services.httpTransport.interceptOnce(PULL_ROUTE, () => ({ status: 401 })),
    });
  }

  async function signInAsAnotherAccount(services) {
    const user = { ...TEST_SESSION.user, id: 'other-user', googleSub: 'other-subject' };
    services.httpTransport.intercept(SIGN_IN_ROUTE, () => ({
      status: 200,
      data: { ...TEST_SESSION, user },
    }));
    await acceptAndContinue();
  }

  it('asks to sign in again and keeps the diary', async () => {
    const { listRecords } = await renderExpiredApp();

    expect(screen.getByText('Please sign in again')).toBeOnTheScreen();
    expect(listRecords('doseLog')).toHaveLength(1);
  });

  it('does not open the diary for a different account', async () => {
    const { services, listRecords } = await renderExpiredApp();

    await signInAsAnotherAccount(services);
    await pressButton('Use the previous account');

    expect(screen).toHavePathname('/onboarding');
    expect(listRecords('doseLog')).toHaveLength(1);
  });

  it('erases the diary when a different account chooses to continue', async () => {
    const { services, listRecords } = await renderExpiredApp();

    await signInAsAnotherAccount(services);
    await pressButton('Erase and continue');

    expect(screen).toHavePathname('/');
    expect(listRecords('doseLog')).toEqual([]);
  });
});
