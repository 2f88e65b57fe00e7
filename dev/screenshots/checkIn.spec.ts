import { createSampleDiary } from '../sampleData/sampleDiary';
import { test } from '../testing/browser/fixtures';
import { TEST_CLOCK } from '../testing/testClock';

test('check-in, weight and workouts without records', async ({ app, page, captureScreen }) => {
  await app.open({ path: '/check-in' });
  await captureScreen('check-in-empty');
  await app.pressButton('Save check-in');
  await captureScreen('check-in-invalid');

  for (const name of [/^Mood 4/, /^Energy 3/, /^Appetite 2/]) {
    await page.getByRole('radio', { name }).click();
  }
  await app.pressButton('More side effects');
  await app.enterText('Another side effect', 'Dry mouth');
  await app.pressButton('Add side effect');
  await captureScreen('check-in-side-effects');

  await app.pressButton('Day, Today');
  await app.pickDateTime('2027-01-18');
  await captureScreen('check-in-discard');
  await app.pressButton('Keep editing');

  for (const route of ['check-ins', 'weights', 'workouts']) {
    await app.navigateTo(`/${route}`);
    await captureScreen(`${route}-empty`);
  }
  await app.pressButton('Add workout');
  await app.pressButton('Save workout');
  await captureScreen('workout-invalid');
  await app.navigateTo('/weights/new');
  await app.enterText('Weight', '9');
  await app.pressButton('Save weight');
  await captureScreen('weight-invalid');
});

test('check-in, weight and workouts with records', async ({ app, page, captureScreen }) => {
  const diary = createSampleDiary(TEST_CLOCK);
  const checkIn = diary.checkIn.filter(({ date }) => date < '2027-01-21');
  await app.open({
    records: { ...diary, checkIn },
    path: `/check-in?date=${checkIn.at(-2)?.date}`,
  });
  await captureScreen('check-in-earlier-day');

  await app.navigateTo('/check-in?date=2027-01-21');
  for (const name of [/^Mood 4/, /^Energy 3/, /^Appetite 2/]) {
    await page.getByRole('radio', { name }).click();
  }
  await page.getByRole('checkbox', { name: 'Nausea' }).click();
  await captureScreen('check-in');

  await app.pressButton('Check-ins');
  await captureScreen('check-ins');
  await app.navigateTo(`/check-ins/${checkIn.at(-1)?.id}`);
  await captureScreen('check-in-edit');

  await app.navigateTo('/workouts');
  await captureScreen('workouts');
  await app.navigateTo(`/workouts/${diary.workout.at(-1)?.id}`);
  await captureScreen('workout-edit');

  await app.navigateTo('/weights');
  await captureScreen('weights');
  await app.pressButton('Add weight');
  await app.enterText('Weight', '198.4');
  await captureScreen('weight-add');
});
