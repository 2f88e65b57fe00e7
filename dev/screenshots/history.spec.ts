import { createSampleDiary } from '../sampleData/sampleDiary';
import { test } from '../testing/browser/fixtures';
import { buildDiary } from '../testing/diaryBuilders';
import { buildDoseLog } from '../testing/recordBuilders';
import { TEST_CLOCK } from '../testing/testClock';

test('history and the site map', async ({ app, page, captureScreen }) => {
  const diary = createSampleDiary(TEST_CLOCK);
  const doseLog = [
    ...diary.doseLog.slice(-1).map((log) => ({ ...log, id: 'duplicate-log' })),
    buildDoseLog({
      isExtra: true,
      amount: 0.125,
      siteZone: 'upper',
      note: 'The pen ran out halfway',
    }),
  ];
  await app.open({ records: buildDiary(diary, { doseLog }), path: '/history' });
  await captureScreen('history');

  await app.pressButton(/^Semaglutide.*Dec 31/);
  await captureScreen('edit-dose');
  await app.pressButton('Close');

  await app.pressButton('Protocol, All protocols');
  await page.getByRole('radio', { name: 'Vitamin B12' }).click();
  await captureScreen('history-filtered');

  await app.pressButton('Compound, All compounds');
  await page.getByRole('radio', { name: 'Semaglutide' }).click();
  await captureScreen('history-no-match');

  await app.pressButton(/^Injection sites/);
  await captureScreen('site-map');
});

test('history and the site map without logs', async ({ app, captureScreen }) => {
  await app.open({ path: '/history' });
  await captureScreen('history-empty');
  await app.navigateTo('/sites');
  await captureScreen('site-map-empty');
});
