import { renderApp } from '@halflight/dev/testing/renderApp';
import {
  pressButton,
  openTab,
  pressControl,
  runAction,
} from '@halflight/dev/testing/screenActions';
import { screen } from '@testing-library/react-native';
import { THEMES } from '../../../design';

describe('Settings', () => {
  it('stores the weight unit as a synced setting', async () => {
    const { listRecords } = await renderApp({ url: '/settings' });

    await pressButton('Weight unit, Pounds');
    await pressControl('radio', 'Kilograms');

    expect(listRecords('setting')).toMatchObject([{ id: 'weightUnit', value: 'kg' }]);
  });

  it('applies the chosen theme without syncing it', async () => {
    const { listRecords } = await renderApp({ url: '/settings' });

    await pressButton(/^Appearance/);
    await pressControl('radio', 'Dark');

    expect(screen.getByText('Settings')).toHaveStyle({ color: THEMES.dark.colors.text });
    expect(listRecords('setting')).toEqual([]);
  });

  it('starts in the language of the device', async () => {
    await renderApp({
      url: '/settings',
      prepare: ({ services }) =>
        services.deviceSettings.setRegionalSettings({ languageCodes: ['nl', 'de'] }),
    });

    expect(screen.getByRole('heading', { name: 'Einstellungen' })).toBeOnTheScreen();
  });

  it('applies a language without a restart', async () => {
    await renderApp({ url: '/settings' });

    await pressButton(/^Language/);
    await pressControl('radio', 'Italiano');

    expect(screen.getByRole('heading', { name: 'Impostazioni' })).toBeOnTheScreen();
  });

  it('shows the version under About', async () => {
    await renderApp({ url: '/settings' });

    await pressButton('About Halflight');

    expect(screen.getByText('Version 1.0.0')).toBeOnTheScreen();
  });

  it('lists the bundled citations under About', async () => {
    await renderApp({ url: '/about' });

    await pressButton('Half-life sources');

    expect(screen.getByText(/^Ozempic US prescribing information/)).toBeOnTheScreen();
  });
});

describe('analytics', () => {
  const records = { setting: [{ id: 'analyticsOn', value: true }] };

  async function listRequestsAfterBackgrounding(services) {
    await runAction(() => services.appLifecycle.setState('background'));
    return services.httpTransport.listRequests('POST /analytics/events');
  }

  it('makes no request while it is off, which is the default', async () => {
    const { services } = await renderApp();

    await openTab('Calendar');

    expect(await listRequestsAfterBackgrounding(services)).toEqual([]);
  });

  it('sends only event names, without a token, while it is on', async () => {
    const { services } = await renderApp({ records });

    await openTab('Calendar');

    expect(await listRequestsAfterBackgrounding(services)).toMatchObject([
      { authorization: undefined, bodyText: '{"events":["calendar_viewed","home_viewed"]}' },
    ]);
  });

  it('discards queued events when it is turned off', async () => {
    const { services } = await renderApp({ records });

    await pressButton('Settings');
    await pressControl('switch', 'Share usage counts');

    expect(await listRequestsAfterBackgrounding(services)).toEqual([]);
  });
});
