import { createSampleDiary } from '../sampleData/sampleDiary';
import { test } from '../testing/browser/fixtures';
import { buildCrowdedDiary } from '../testing/crowdedDiary';
import { buildDiary } from '../testing/diaryBuilders';
import { addConflict, buildLogs, buildThursdayPlan } from '../testing/doseScenarios';
import { buildProtocolStatusChange } from '../testing/recordBuilders';
import { TEST_CLOCK } from '../testing/testClock';

test('empty Home, Calendar and Levels', async ({ app, captureScreen }) => {
  await app.open();
  await captureScreen('home-empty');

  for (const name of ['calendar', 'levels']) {
    await app.navigateTo(`/${name}`);
    await captureScreen(`${name}-empty`);
  }
});

test('Home with a due dose', async ({ app, captureScreen }) => {
  await app.open({ records: createSampleDiary(TEST_CLOCK) });
  await captureScreen('home');

  await app.pressButton(/^More actions/);
  await captureScreen('home-dose-menu');

  await app.pressButton('Skip dose');
  await captureScreen('home-next-dose');
});

test('Home with many compounds', async ({ app, captureScreen }) => {
  await app.open({ records: buildCrowdedDiary() });
  await captureScreen('home-crowded');
});

test('Home with a paused protocol', async ({ app, captureScreen }) => {
  const plan = buildThursdayPlan({ startDate: '2027-01-14' });
  const pause = buildProtocolStatusChange({
    protocolId: plan.protocol[0].id,
    effectiveAt: '2027-01-16T12:00',
  });
  await app.open({
    records: buildDiary(plan, buildLogs(['2027-01-14T10:00']), { protocolStatusChange: [pause] }),
  });
  await captureScreen('home-paused');
});

test('Home and Levels with a schedule conflict', async ({ app, captureScreen }) => {
  await app.open({
    records: buildDiary(addConflict(buildThursdayPlan()), buildLogs(['2027-01-14T10:00'])),
  });
  await captureScreen('home-conflict');

  await app.navigateTo('/levels');
  await captureScreen('levels-conflict');
});
