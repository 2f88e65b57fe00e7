import { grantEntitlement } from '@halflight/server/entitlement/entitlementRepository';
import { test } from '../testing/browser/fixtures';

test('paywall', async ({ app, page, captureScreen }) => {
  await app.open({ path: '/insights' });
  await page.getByRole('radio', { name: /^Annual/ }).waitFor();
  await captureScreen('paywall-tab');

  await app.navigateTo('/subscription');
  await captureScreen('subscription-free');
  await app.pressButton('See Pro plans');
  await captureScreen('paywall');

  for (const behavior of ['cancel', 'fail'] as const) {
    await page.evaluate((value) => window.halflight.billing.setBehavior(value), behavior);
    await app.pressButton(/^Subscribe/);
    await captureScreen(`paywall-${behavior}`);
  }
  await app.pressButton('Restore purchases');
  await captureScreen('paywall-nothing-to-restore');

  await page.evaluate(() => window.halflight.connectivity.setOnline(false));
  await captureScreen('paywall-offline');
  await page.evaluate(() => window.halflight.connectivity.setOnline(true));

  await page.evaluate(() => window.halflight.billing.setBehavior('succeed'));
  await app.pressButton(/^Subscribe/);
  await page.getByRole('heading', { name: 'Annual plan' }).waitFor();
  await captureScreen('subscription-purchased');

  await app.pressButton('Back');
  await page.evaluate(() => window.halflight.connectivity.setOnline(false));
  await captureScreen('pro-needs-connection');
});

test('paywall without plans', async ({ app, page, captureScreen }) => {
  await app.open();
  await page.evaluate(() => window.halflight.billing.setBehavior('unreachable'));
  await app.navigateTo('/paywall');
  await page.getByText('Plans could not be loaded').waitFor();
  await captureScreen('paywall-store-failure');

  await page.evaluate(() => window.halflight.billing.setBehavior('noPlans'));
  await app.pressButton('Try again');
  await captureScreen('paywall-no-plans');
});

test('expired subscription', async ({ app, page, server, captureScreen }) => {
  const { user } = await server.signIn('empty');
  const expiresAt = Date.parse('2026-12-15T12:00Z');
  await grantEntitlement(server.app.database, user.id, { plan: 'monthly', expiresAt });

  await app.open({ path: '/insights' });
  await page.getByText(/^Your subscription ended/).waitFor();
  await captureScreen('paywall-expired');
});

test('unreachable server', async ({ app, page, server, captureScreen }) => {
  const entitlementUrl = `${server.url}/entitlement`;
  // A handler that never fulfills the route leaves the request pending.
  await page.route(entitlementUrl, () => undefined);
  await app.open({ path: '/insights' });
  await captureScreen('pro-checking');
  await page.clock.fastForward('00:15');
  await captureScreen('pro-check-failed');

  await page.route(entitlementUrl, (route) => route.abort());
  await app.navigateTo('/subscription');
  await app.pressButton('Restore purchases');
  await captureScreen('subscription-restore-failed');
});
