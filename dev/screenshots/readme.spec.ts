import path from 'node:path';
import { OUTPUT_DIRECTORY } from '../directories';
import { createSampleDiary } from '../sampleData/sampleDiary';
import { test } from '../testing/browser/fixtures';
import { TEST_CLOCK } from '../testing/testClock';

const RENDER_DELAY_MS = 500;

test('README images', async ({ app, page }) => {
  async function captureViewport(name, colorScheme) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(RENDER_DELAY_MS);
    await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, 'screenshots/readme', `${name}.png`),
    });
  }
  await app.open({ records: createSampleDiary(TEST_CLOCK), isPro: true });

  await app.navigateTo('/calendar');
  await captureViewport('calendar', 'light');
  await app.navigateTo('/levels');
  await captureViewport('levels', 'dark');
  await app.navigateTo('/insights');
  await captureViewport('insights', 'dark');
  await app.navigateTo('/');
  await captureViewport('home', 'light');
  await app.pressButton(/^Log dose/);
  await captureViewport('log-dose', 'light');
});
