import { createSampleDiary } from '../sampleData/sampleDiary';
import { test } from '../testing/browser/fixtures';
import { freezeAnimationFrames } from '../testing/browser/freezeAnimationFrames';
import { TEST_CLOCK } from '../testing/testClock';

test('export', async ({ app, page, captureScreen }) => {
  await app.open({ records: createSampleDiary(TEST_CLOCK), path: '/export' });
  await captureScreen('export');

  await page.evaluate(() => {
    URL.createObjectURL = () => {
      throw new Error('No space left on device');
    };
  });
  await app.pressButton('Export JSON');
  await page.getByText('The file could not be shared').waitFor();
  await captureScreen('export-failure');

  await freezeAnimationFrames(page);
  await app.pressButton('Export JSON');
  await captureScreen('export-busy');
});
