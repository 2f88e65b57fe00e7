import { createSampleDiary } from '../sampleData/sampleDiary';
import { test } from '../testing/browser/fixtures';
import { buildCrowdedDiary } from '../testing/crowdedDiary';
import { TEST_CLOCK } from '../testing/testClock';

test('Calendar', async ({ app, page, captureScreen }) => {
  await app.open({ records: createSampleDiary(TEST_CLOCK), path: '/calendar' });
  await captureScreen('calendar');

  await page.getByRole('radio', { name: 'Week' }).click();
  await captureScreen('calendar-week');
});

test('Calendar with many compounds', async ({ app, captureScreen }) => {
  await app.open({ records: buildCrowdedDiary(), path: '/calendar?date=2027-01-15' });
  await captureScreen('calendar-late-log');

  await app.pressButton(/^Monday, January 18/);
  await captureScreen('calendar-crowded');

  await app.pressButton(/^Tuesday, January 19/);
  await app.pressButton(/^Liraglutide.*Skipped$/);
  await captureScreen('calendar-skipped-menu');
});
