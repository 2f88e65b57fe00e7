import { createSampleDiary } from '../sampleData/sampleDiary';
import { test } from '../testing/browser/fixtures';
import { buildDiary, buildPlan } from '../testing/diaryBuilders';
import { TEST_CLOCK } from '../testing/testClock';

const diary = createSampleDiary(TEST_CLOCK);

test('insights of the sample diary', async ({ app, page, captureScreen }) => {
  await app.open({ records: diary, isPro: true, path: '/insights' });
  await page.getByText('Weight, by stage').waitFor();
  await captureScreen('insights');

  await app.navigateTo('/height-and-goal');
  await app.enterText('Height, feet', '5');
  await app.enterText('Height, inches', '19');
  await app.enterText('Goal weight', '180');
  await app.pressButton('Save');
  await captureScreen('height-and-goal-invalid');
  await app.enterText('Height, inches', '9');
  await captureScreen('height-and-goal');
  await app.pressButton('Save');

  await page.getByRole('radio', { name: 'All', exact: true }).click();
  await page.getByRole('radio', { name: 'Appetite' }).click();
  await page.getByText('These figures describe your diary').scrollIntoViewIfNeeded();
  await captureScreen('insights-goal-and-weeks');
});

test('insights below the threshold', async ({ app, page, captureScreen }) => {
  const records = { doseLog: diary.doseLog.slice(-2), weightEntry: diary.weightEntry.slice(-3) };
  await app.open({ records, isPro: true, path: '/insights' });
  await page.getByText('Not enough data yet').waitFor();
  await captureScreen('insights-not-enough-data');
});

test('insights with few entries', async ({ app, page, captureScreen }) => {
  const logs = diary.doseLog.filter(({ compoundId }) => compoundId === 'semaglutide');
  const records = buildDiary(buildPlan({ compoundId: 'tirzepatide', startDate: '2027-02-01' }), {
    doseLog: [...logs.slice(0, 8), ...logs.slice(-5)],
    weightEntry: diary.weightEntry.slice(0, -18).filter((_, index) => index % 5 === 0),
  });
  await app.open({ records, isPro: true, path: '/insights' });
  await page.getByRole('radio', { name: 'All', exact: true }).click();
  await captureScreen('insights-few-entries');

  await page.getByRole('radio', { name: '4 weeks' }).click();
  await page.getByRole('radio', { name: 'Tirzepatide' }).click();
  await captureScreen('insights-empty-period');
});
