import { test } from '../testing/browser/fixtures';

test('unknown route', async ({ app, captureScreen }) => {
  await app.open({ path: '/unknown' });
  await captureScreen('failure-not-found');
});

test('database that does not open', async ({ app, page, captureScreen }) => {
  await page.addInitScript(() => {
    indexedDB.open = () => {
      throw new Error('Simulated storage failure');
    };
  });
  await app.launch();
  await page.getByText('Your diary could not be opened').waitFor();
  await captureScreen('failure-startup');
});

test('render error', async ({ app, page, captureScreen }) => {
  await app.open();
  await page.evaluate(() => {
    window.halflight.connectivity.subscribe = () => {
      throw new Error('Simulated render failure');
    };
  });
  await app.navigateTo('/insights');
  await page.getByText('Something went wrong').waitFor();
  await captureScreen('failure-crash');
});

test('full disk', async ({ app, page, captureScreen }) => {
  await app.open({ path: '/weights/new' });
  await page.evaluate(() => window.halflight.setStorageFull(true));
  await app.enterText('Weight', '180');
  await app.pressButton('Save weight');
  await page.getByRole('heading', { name: 'Your phone is out of space' }).waitFor();
  await captureScreen('failure-storage-full');
});
