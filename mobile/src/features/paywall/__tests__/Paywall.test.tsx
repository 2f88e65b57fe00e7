import { FREE_ENTITLEMENT, type Entitlement } from '@halflight/core/api';
import { MS_PER_MINUTE } from '@halflight/core/time';
import type { BillingBehavior } from '@halflight/dev/mobile/standIns/billing';
import {
  EXPIRED_ENTITLEMENT,
  PRO_ENTITLEMENT,
  setServerEntitlement,
} from '@halflight/dev/testing/entitlements';
import { dropRequest } from '@halflight/dev/testing/interceptedTransport';
import { launchApp, renderApp, type RenderedApp } from '@halflight/dev/testing/renderApp';
import {
  advanceTime,
  pressButton,
  openTab,
  pressControl,
  runAction,
} from '@halflight/dev/testing/screenActions';
import { TEST_CLOCK } from '@halflight/dev/testing/testClock';
import { screen } from '@testing-library/react-native';
import { readDeviceValue } from '../../../db/deviceValueRepository';
import { CACHED_ENTITLEMENT } from '../useEntitlement';

const GRANT_ROUTE = 'POST /dev/entitlement';
const SUBSCRIBE_LABEL = 'Subscribe for $39.99 a year';

interface AccountOptions {
  url?: string;
  entitlement?: Entitlement;
  behavior?: BillingBehavior;
}

function renderAccount({
  url = '/insights',
  entitlement = FREE_ENTITLEMENT,
  behavior = 'succeed',
}: AccountOptions = {}): Promise<RenderedApp> {
  return renderApp({
    url,
    prepare({ services }) {
      services.billing.setBehavior(behavior);
      setServerEntitlement(services, entitlement);
      services.httpTransport.intercept(GRANT_ROUTE, () => {
        setServerEntitlement(services, PRO_ENTITLEMENT);
        return { status: 200 };
      });
    },
  });
}

function expectInsights(): void {
  expect(screen.getByRole('button', { name: 'Ask Coach' })).toBeOnTheScreen();
}

describe('the paywall', () => {
  it('acceptance check 9: appears when a free user taps Insights', async () => {
    await renderAccount({ url: '/' });

    await openTab('Insights');

    expect(screen.getByRole('heading', { name: 'Halflight Pro' })).toBeOnTheScreen();
    expect(
      screen.getByRole('radio', { name: 'Annual, $39.99, $3.33 a month, billed yearly, Save 44%' }),
    ).toBeChecked();
    expect(screen.getByRole('radio', { name: /^Monthly, \$5.99/ })).not.toBeChecked();
  });

  it('purchases the selected plan and opens Insights', async () => {
    const { services } = await renderAccount();

    await pressControl('radio', /^Monthly/);
    await pressButton('Subscribe for $5.99 a month');

    expect(services.httpTransport.listRequests(GRANT_ROUTE)).toMatchObject([
      { bodyText: '{"plan":"monthly"}' },
    ]);
    expectInsights();
  });

  it.each([
    ['cancel', 'Purchase cancelled'],
    ['fail', 'The purchase did not go through'],
  ] as const)('explains a purchase with outcome %s', async (behavior, expectedTitle) => {
    await renderAccount({ behavior });

    await pressButton(SUBSCRIBE_LABEL);

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });

  it('restores a subscription', async () => {
    const { services } = await renderAccount();
    setServerEntitlement(services, PRO_ENTITLEMENT);

    await pressButton('Restore purchases');

    expectInsights();
  });

  it('says when there is nothing to restore', async () => {
    await renderAccount();

    await pressButton('Restore purchases');

    expect(screen.getByText('Nothing to restore')).toBeOnTheScreen();
  });

  it('says when restoring fails', async () => {
    const { services } = await renderAccount();
    services.httpTransport.intercept('GET /entitlement', dropRequest);

    await pressButton('Restore purchases');

    expect(screen.getByText('Purchases could not be restored')).toBeOnTheScreen();
  });

  it('offers no purchase in a build without plans', async () => {
    await renderAccount({ behavior: 'noPlans' });

    expect(screen.getByText('Purchases are not available in this build')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Subscribe/ })).not.toBeOnTheScreen();
  });

  it('loads the plans again after a store failure', async () => {
    const { services } = await renderAccount({ behavior: 'unreachable' });
    services.billing.setBehavior('succeed');

    await pressButton('Try again');

    expect(screen.getByRole('button', { name: SUBSCRIBE_LABEL })).toBeOnTheScreen();
  });
});

describe('the entitlement', () => {
  it('is cached, so a subscriber who restarts offline sees no paywall', async () => {
    const { services } = await renderAccount({ entitlement: PRO_ENTITLEMENT });
    screen.unmount();

    services.connectivity.setOnline(false);
    await launchApp(services, '/insights');

    expect(screen.getByText('Needs connection')).toBeOnTheScreen();
    expect(screen.queryByText('Halflight Pro')).not.toBeOnTheScreen();
  });

  it('can be requested again when the first request fails', async () => {
    await renderApp({
      url: '/insights',
      prepare({ services }) {
        setServerEntitlement(services, PRO_ENTITLEMENT);
        services.httpTransport.interceptOnce('GET /entitlement', dropRequest);
      },
    });

    await pressButton('Try again');

    expectInsights();
  });

  it('is refreshed when the app resumes', async () => {
    const { services } = await renderAccount({ entitlement: PRO_ENTITLEMENT });
    await runAction(() => services.appLifecycle.setState('background'));
    setServerEntitlement(services, EXPIRED_ENTITLEMENT);

    await runAction(() => services.appLifecycle.setState('active'));

    expect(screen.getByText('Your subscription ended on Jan 10')).toBeOnTheScreen();
  });

  it('is refreshed when it expires while the app is open', async () => {
    const expiresAt = TEST_CLOCK.now + MS_PER_MINUTE;
    const { services } = await renderAccount({ entitlement: { ...PRO_ENTITLEMENT, expiresAt } });
    setServerEntitlement(services, { ...FREE_ENTITLEMENT, expiresAt });

    await advanceTime(2 * MS_PER_MINUTE);
    await advanceTime();

    expect(screen.getByText('Your subscription ended on Jan 21')).toBeOnTheScreen();
  });

  it('is not cached when it arrives after a sign-out', async () => {
    const response = { status: 200, data: PRO_ENTITLEMENT };
    const { runtime } = await renderApp({
      url: '/insights',
      prepare: ({ services }) =>
        services.httpTransport.intercept(
          'GET /entitlement',
          () => new Promise((resolve) => setTimeout(() => resolve(response), 5000)),
        ),
    });

    await runAction(() => runtime.session.signOut());
    await advanceTime(5000);

    expect(readDeviceValue(runtime.store.database, CACHED_ENTITLEMENT)).toBeNull();
  });
});

describe('Manage subscription', () => {
  it('opens the store for a subscriber', async () => {
    const { services } = await renderAccount({ url: '/settings', entitlement: PRO_ENTITLEMENT });

    await pressButton('Manage subscription, Annual plan');
    await pressButton('Change or cancel in the store');

    expect(services.billing.getStoreOpenCount()).toBe(1);
  });

  it('is shown again, with the new plan, after a purchase', async () => {
    await renderAccount({ url: '/subscription' });

    await pressButton('See Pro plans');
    await pressButton(SUBSCRIBE_LABEL);

    expect(screen.getByText('The current period ends on Jan 10, 2028.')).toBeOnTheScreen();
  });
});
