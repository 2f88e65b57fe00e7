import { test } from '../testing/browser/fixtures';

test('settings', async ({ app, captureScreen }) => {
  await app.open({ path: '/settings' });
  await captureScreen('settings');

  await app.pressButton(/^Language/);
  await captureScreen('settings-language');
  await app.pressButton('Close');

  await app.pressButton('About Halflight');
  await captureScreen('settings-about');

  await app.pressButton('Half-life sources');
  await captureScreen('settings-sources');
});

test('lock', async ({ app, page, captureScreen }) => {
  await app.open({ path: '/settings' });
  await page.getByRole('switch', { name: 'App lock' }).click();
  await page.getByRole('switch', { name: 'App lock', checked: true }).waitFor();

  await page.evaluate(() => window.halflight.localAuthentication.setResult('cancelled'));
  await page.evaluate(() => window.halflight.appLifecycle.setState('background'));
  await page.clock.fastForward('02:00');
  await page.evaluate(() => window.halflight.appLifecycle.setState('active'));
  await captureScreen('lock');

  for (const result of ['failed', 'noPasscode']) {
    await page.evaluate((value) => window.halflight.localAuthentication.setResult(value), result);
    await app.pressButton('Unlock');
    await captureScreen(`lock-${result}`);
  }
});
