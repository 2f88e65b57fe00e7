import { renderApp } from '@halflight/dev/testing/renderApp';
import {
  enterText,
  pressButton,
  pressControl,
  runAction,
} from '@halflight/dev/testing/screenActions';
import { screen } from '@testing-library/react-native';
import { writeDeviceValue } from '../../../db/deviceValueRepository';
import { LOCK_ON } from '../lockController';

const LOCK_TITLE = 'Halflight is locked';

function renderWithLockOn(authenticationResult, url = '/settings') {
  return renderApp({
    url,
    prepare({ services, store }) {
      writeDeviceValue(store, LOCK_ON, true);
      services.localAuthentication.setResult(authenticationResult);
    },
  });
}

async function resumeAppAfter(services, elapsedMs) {
  services.localAuthentication.setResult('cancelled');
  await runAction(() => services.appLifecycle.setState('background'));
  jest.setSystemTime(Date.now() + elapsedMs);
  await runAction(() => services.appLifecycle.setState('active'));
}

async function unlockApp(services) {
  services.localAuthentication.setResult('success');
  await pressButton('Unlock');
}

describe('the app lock', () => {
  it('acceptance check 12: requires authentication after 2 minutes in the background', async () => {
    const { services } = await renderWithLockOn('success');

    await resumeAppAfter(services, 120_000);
    expect(screen.getByText(LOCK_TITLE)).toBeOnTheScreen();

    await unlockApp(services);
    expect(screen.getByRole('heading', { name: 'Settings' })).toBeVisible();
  });

  it('stays open after 59 s in the background', async () => {
    const { services } = await renderWithLockOn('success');

    await resumeAppAfter(services, 59_000);

    expect(screen.queryByText(LOCK_TITLE)).toBeNull();
  });

  it('locks when the clock was set back in the background', async () => {
    const { services } = await renderWithLockOn('success');

    await resumeAppAfter(services, -5000);

    expect(screen.getByText(LOCK_TITLE)).toBeOnTheScreen();
  });

  it('never locks while it is turned off', async () => {
    const { services } = await renderApp();

    await resumeAppAfter(services, 120_000);

    expect(screen.queryByText(LOCK_TITLE)).toBeNull();
  });

  it('hides a deep-linked screen from sight and from screen readers at launch', async () => {
    await renderWithLockOn('cancelled');

    expect(screen.queryByText('Settings')).toBeNull();
    expect(screen.getByText('Settings', { includeHiddenElements: true })).not.toBeVisible();
  });

  it('hides an open sheet', async () => {
    const { services } = await renderWithLockOn('success');
    await pressButton(/^Language/);

    await resumeAppAfter(services, 120_000);

    expect(screen.queryByText('Deutsch')).toBeNull();
    expect(screen.getByText(LOCK_TITLE)).toBeOnTheScreen();
  });

  it('keeps the input of a half-filled form', async () => {
    const { services } = await renderWithLockOn('success', '/log-dose');
    await enterText('Note', 'Half typed');

    await resumeAppAfter(services, 120_000);
    await unlockApp(services);

    expect(screen.getByDisplayValue('Half typed')).toBeOnTheScreen();
  });

  it('hides the diary in the app switcher', async () => {
    const { services } = await renderWithLockOn('success');

    await runAction(() => services.appLifecycle.setState('inactive'));

    expect(services.screenPrivacy.isEnabled()).toBe(true);
    expect(screen.queryByText('Settings')).toBeNull();
  });

  it('does not prompt again after a cancelled prompt returns to the app', async () => {
    const { services } = await renderWithLockOn('cancelled');

    await resumeAppAfter(services, 1000);

    expect(services.localAuthentication.getPromptCount()).toBe(1);
  });

  it.each([
    ['failed', /could not confirm/],
    ['lockedOut', /Too many attempts/],
  ])('stays locked and explains the result "%s"', async (result, expectedMessage) => {
    await renderWithLockOn(result);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('opens on a phone whose passcode was removed', async () => {
    await renderWithLockOn('noPasscode');

    await pressButton('Open my diary');

    expect(screen.getByRole('heading', { name: 'Settings' })).toBeVisible();
  });
});

describe('the lock switch', () => {
  it.each([
    ['success', true],
    ['cancelled', false],
    ['noPasscode', false],
  ])('after the result "%s" is on: %s', async (result, checked) => {
    const { services } = await renderApp({ url: '/settings' });
    services.localAuthentication.setResult(result);

    await pressControl('switch', 'App lock');

    expect(screen.getByRole('switch', { name: 'App lock', checked })).toBeOnTheScreen();
  });

  it('stays on when authentication fails', async () => {
    const { services } = await renderWithLockOn('success');
    services.localAuthentication.setResult('failed');

    await pressControl('switch', 'App lock');

    expect(screen.getByRole('switch', { name: 'App lock' })).toBeChecked();
  });
});
