import { sessions } from '@halflight/server/db/tables';
import { test as baseTest, expect } from '../testing/browser/fixtures';
import { logUnscheduledDose } from '../testing/browser/logUnscheduledDose';
import { PreviewApp } from '../testing/browser/PreviewApp';
import { buildPlan } from '../testing/diaryBuilders';

const test = baseTest.extend<{ secondApp: PreviewApp }>({
  async secondApp({ browser, server }, provideFixture) {
    const context = await browser.newContext();
    await provideFixture(new PreviewApp(await context.newPage(), server));
    await context.close();
  },
});

async function signInAndPull(app: PreviewApp): Promise<void> {
  await app.launch();
  const pullResponse = app.page.waitForResponse('**/sync/pull');
  await app.signIn();
  await pullResponse;
  await app.page.getByRole('heading', { name: 'Today' }).waitFor();
}

async function resumeApp({ page }: PreviewApp): Promise<void> {
  await page.evaluate(() => {
    window.halflight.appLifecycle.setState('background');
    window.halflight.appLifecycle.setState('active');
  });
}

test('acceptance check 8: a dose logged offline reaches a second device', async ({
  app,
  secondApp,
  context,
}) => {
  await app.open();
  await signInAndPull(secondApp);
  await secondApp.navigateTo('/history');
  await context.setOffline(true);
  await logUnscheduledDose(app, '0.25');
  await expect(secondApp.page.getByText('No doses logged')).toBeVisible();

  const pushResponse = app.page.waitForResponse('**/sync/push');
  await context.setOffline(false);
  await pushResponse;
  await resumeApp(secondApp);

  await expect(secondApp.page.getByRole('button', { name: /^Semaglutide 0.25\smg/ })).toBeVisible();
});

test('deleting the account signs out a second device', async ({ app, secondApp }) => {
  await app.open({ records: buildPlan(), path: '/delete-account' });
  await signInAndPull(secondApp);

  await app.enterText('Type DELETE to confirm', 'DELETE');
  await app.pressButton('Delete my account');
  await expect(app.page.getByText('Your account was deleted')).toBeVisible();
  await resumeApp(secondApp);

  await expect(secondApp.page.getByRole('button', { name: 'Continue with Google' })).toBeVisible();
});

test('an expired session is not mistaken for a deleted account', async ({ app, server }) => {
  await app.open({ path: '/delete-account' });
  await app.enterText('Type DELETE to confirm', 'DELETE');
  await server.app.database.delete(sessions);

  await app.pressButton('Delete my account');

  await expect(app.page.getByText(/Your account was not deleted/)).toBeVisible();
});
