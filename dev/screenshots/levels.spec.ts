import { createSampleDiary } from '../sampleData/sampleDiary';
import { test } from '../testing/browser/fixtures';
import { buildCrowdedDiary, LONG_NAME_COMPOUND } from '../testing/crowdedDiary';
import { TEST_CLOCK } from '../testing/testClock';

test('Levels', async ({ app, page, captureScreen }) => {
  await app.open({ records: createSampleDiary(TEST_CLOCK), path: '/levels' });
  await captureScreen('levels');

  await page.getByRole('slider').click({ position: { x: 260, y: 100 } });
  await captureScreen('levels-readout');

  await page.getByRole('radio', { name: 'Cyanocobalamin' }).click();
  await captureScreen('levels-no-half-life');

  await app.pressButton(/^How this is estimated/);
  await captureScreen('levels-method');
});

test('Levels with many compounds', async ({ app, page, captureScreen }) => {
  await app.open({ records: buildCrowdedDiary() });
  const compoundIdsByState = {
    daily: 'liraglutide',
    'short-half-life': 'tesamorelin',
    'two-units': LONG_NAME_COMPOUND.id,
    'no-recent-doses': 'semaglutide',
  };

  for (const [state, compoundId] of Object.entries(compoundIdsByState)) {
    await app.navigateTo(`/levels?compoundId=${compoundId}`);
    await captureScreen(`levels-${state}`);
  }

  await app.navigateTo('/levels?compoundId=liraglutide');
  await page.getByRole('radio', { name: '7 days' }).click();
  await captureScreen('levels-week');
});

test('half-life', async ({ app, captureScreen }) => {
  await app.open({ path: '/half-life?compoundId=semaglutide' });
  await captureScreen('half-life');

  await app.enterText('Half-life', '5000');
  await app.pressButton('Save half-life');
  await captureScreen('half-life-invalid');
});
