import { createSampleDiary } from '../sampleData/sampleDiary';
import { test } from '../testing/browser/fixtures';
import { freezeAnimationFrames } from '../testing/browser/freezeAnimationFrames';
import { TEST_CLOCK } from '../testing/testClock';

test('report', async ({ app, page, captureScreen }) => {
  await app.open({ records: createSampleDiary(TEST_CLOCK), path: '/report' });
  await captureScreen('report');

  await app.pressButton(/^To,/);
  await app.pickDateTime('2026-03-31');
  await captureScreen('report-reversed-dates');

  await app.pressButton(/^From,/);
  await app.pickDateTime('2026-03-01');
  await captureScreen('report-empty');

  await app.pressButton('Use the whole diary');
  await page.evaluate(() => {
    URL.createObjectURL = () => {
      throw new Error('No space left on device');
    };
  });
  await app.pressButton('Share PDF');
  await page.getByText('The report could not be shared').waitFor();
  await captureScreen('report-failure');

  await freezeAnimationFrames(page);
  await app.pressButton('Share PDF');
  await captureScreen('report-busy');
});
