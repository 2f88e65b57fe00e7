import { RECORD_LIMIT_MESSAGE } from '@halflight/core/api';
import type { Page, Route } from '@playwright/test';
import { createSampleDiary } from '../sampleData/sampleDiary';
import { expect, test } from '../testing/browser/fixtures';
import { logUnscheduledDose } from '../testing/browser/logUnscheduledDose';
import { convertToWrites } from '../testing/diaryBuilders';
import { buildPushRefusal } from '../testing/pushRefusal';
import { buildCheckIn } from '../testing/recordBuilders';
import { TEST_CLOCK } from '../testing/testClock';

async function setOnline(page: Page, isOnline: boolean): Promise<void> {
  await page.evaluate((value) => window.halflight.connectivity.setOnline(value), isOnline);
}

async function refusePush(route: Route, message?: string): Promise<void> {
  const { status, data } = buildPushRefusal(route.request().postData() ?? '', message);
  await route.fulfill({ status, json: data });
}

async function sendUnknownEntity(route: Route): Promise<void> {
  const changes = [{ entity: 'bloodTest', id: 'test', updatedAt: 1, deleted: true }];
  await route.fulfill({ json: { changes, cursor: 'next', hasMore: false } });
}

test('sync status', async ({ app, page, captureScreen }) => {
  await app.open({ records: createSampleDiary(TEST_CLOCK), path: '/sync' });
  await captureScreen('sync-up-to-date');

  const pendingPull = new Promise<Route>((resolve) => {
    void page.route('**/sync/pull*', resolve, { times: 1 });
  });
  await app.pressButton('Sync now');
  await captureScreen('sync-syncing');
  await (await pendingPull).continue();
  await expect(page.getByRole('heading', { name: 'Up to date' })).toBeVisible();

  await page.route('**/sync/pull*', (route) => route.fulfill({ json: {} }));
  await app.pressButton('Sync now');
  await captureScreen('sync-did-not-finish');

  await page.route('**/sync/pull*', (route) => route.abort());
  await app.pressButton('Sync now');
  await captureScreen('sync-server-unreachable');

  await page.route('**/sync/pull*', sendUnknownEntity);
  await app.pressButton('Sync now');
  await captureScreen('sync-update-required');
  await app.pressButton('Back');
  await captureScreen('sync-update-required-home');
});

test('unsynced changes', async ({ app, page, captureScreen }) => {
  await app.open({ records: createSampleDiary(TEST_CLOCK) });
  await setOnline(page, false);
  await logUnscheduledDose(app, '0.25');
  await app.navigateTo('/settings');
  await page.getByRole('switch', { name: 'Share usage counts' }).click();
  await app.pressButton(/^Sign out/);
  await captureScreen('account-sign-out-unsynced');
  await app.pressButton('Stay signed in');
  await app.pressButton(/^Sync/);
  await captureScreen('sync-offline');

  await page.route('**/sync/push', (route) => refusePush(route));
  await setOnline(page, true);
  await captureScreen('sync-failed-changes');
  await page
    .getByRole('button', { name: /^Discard/ })
    .first()
    .click();
  await captureScreen('sync-discard');
  await app.pressButton('Cancel');
  await app.pressButton('Back');
  await app.pressButton('Back');
  await captureScreen('sync-failed-changes-home');
});

test('full storage', async ({ app, page, server, captureScreen }) => {
  await app.open({ path: '/sync' });
  await expect(page.getByRole('heading', { name: 'Up to date' })).toBeVisible();
  await page.evaluate(() => window.halflight.setStorageFull(true));
  const { sessionToken } = await server.signIn('empty');
  await server.pushWrites(sessionToken, convertToWrites({ checkIn: [buildCheckIn()] }));
  await app.pressButton('Sync now');
  await captureScreen('sync-storage-full');
});

test('full account', async ({ app, page, captureScreen }) => {
  await app.open({ records: createSampleDiary(TEST_CLOCK) });
  await page.route('**/sync/push', (route) => refusePush(route, RECORD_LIMIT_MESSAGE));
  await logUnscheduledDose(app, '0.25');
  await app.navigateTo('/sync');
  await expect(page.getByText(/reached its limit/)).toBeVisible();
  await captureScreen('sync-account-full');
});

test('first pull', async ({ app, page, server, captureScreen }) => {
  const { sessionToken } = await server.signIn('empty');
  await server.pushWrites(sessionToken, convertToWrites(createSampleDiary(TEST_CLOCK)));
  const changes = await server.pullAllChanges(sessionToken);
  await page.route('**/sync/pull', (route) =>
    route.fulfill({ json: { changes, cursor: 'next', hasMore: true } }),
  );
  const secondPage = new Promise<Route>((resolve) => {
    void page.route(/\/sync\/pull\?since=/, resolve);
  });

  await app.launch();
  await app.signIn();
  await expect(page.getByText(/entries so far/)).toBeVisible();
  await captureScreen('sync-first-pull');

  await (await secondPage).abort();
  await captureScreen('sync-first-pull-failed');

  await setOnline(page, false);
  await expect(page.getByText(/This phone is offline/)).toBeVisible();
  await captureScreen('sync-first-pull-offline');
});

test('sign out and delete account', async ({ app, page, captureScreen }) => {
  await app.open({ path: '/settings' });
  await app.pressButton(/^Sign out/);
  await captureScreen('account-sign-out');
  await app.pressButton('Stay signed in');

  await app.pressButton(/^Delete account/);
  await captureScreen('account-delete');
  await app.pressButton('Delete my account');
  await captureScreen('account-delete-invalid');

  await setOnline(page, false);
  await app.enterText('Type DELETE to confirm', 'DELETE');
  await app.pressButton('Delete my account');
  await captureScreen('account-delete-failed');

  await setOnline(page, true);
  await app.pressButton('Delete my account');
  await expect(page.getByText('Your account was deleted')).toBeVisible();
  await captureScreen('account-deleted');
});
