import { test } from '../testing/browser/fixtures';
import { buildDiary, buildPlan } from '../testing/diaryBuilders';
import { buildConflictingRevision, buildLinkedLog, getDoseId } from '../testing/doseBuilders';
import { buildDoseLog, buildStage } from '../testing/recordBuilders';

const TODAY = '2027-01-21';
const weeklyPlan = buildPlan({
  startDate: '2026-12-24',
  stages: [buildStage({ timesOfDay: ['10:00'] })],
});
const vialPlan = buildPlan({
  name: 'Morning vial',
  compoundId: 'tesamorelin',
  startDate: TODAY,
  unit: 'units',
  stages: [buildStage({ amount: 20, equivalentMg: 1, timesOfDay: ['10:00'] })],
});
const records = buildDiary(weeklyPlan, vialPlan, {
  doseLog: [
    buildLinkedLog(weeklyPlan, '2026-12-24', { site: 'thighL' }),
    buildLinkedLog(weeklyPlan, '2026-12-31', { site: 'armL' }),
    buildLinkedLog(weeklyPlan, '2027-01-07', { site: 'abdomenL' }),
    buildLinkedLog(weeklyPlan, '2027-01-14', { site: 'abdomenR' }),
    buildDoseLog({
      compoundId: 'cyanocobalamin',
      site: 'thighR',
      takenAt: Date.parse('2027-01-18T08:00Z'),
    }),
  ],
});
const dosePath = `/log-dose?doseIds=${getDoseId(weeklyPlan, TODAY)}`;

test('log a due dose', async ({ app, page, captureScreen }) => {
  const selectRadio = (name: string): Promise<void> =>
    page.getByRole('radio', { name, exact: true }).click();
  await app.open({ records, path: dosePath });
  await captureScreen('log-dose');
  await selectRadio('Left abdomen');
  await captureScreen('log-dose-site');
  await selectRadio('Back');
  await selectRadio('Right glute');
  await captureScreen('log-dose-back');
  await selectRadio('List');
  await captureScreen('log-dose-list');

  await selectRadio('Front');
  await selectRadio('Right thigh');
  await app.enterText('Amount', '5');
  await captureScreen('log-dose-warnings');

  await app.enterText('Amount', '0.125');
  await captureScreen('log-dose-different-amount');

  await app.enterText('Amount', '0.5');
  await selectRadio('Middle abdomen');
  await page.getByRole('checkbox', { name: 'Upper' }).click();
  await app.pressButton(/^Change compound or dose/);
  await captureScreen('log-dose-counts-as');
  await page.getByRole('radio', { name: /^Today/ }).click();
  await app.pressButton('Save dose');

  await page.getByText('Dose saved').waitFor();
  await app.navigateTo(dosePath);
  await captureScreen('log-dose-already-logged');
  await app.pressButton('Close');
  await app.navigateTo('/log-dose?compoundId=semaglutide');
  await captureScreen('log-dose-extra');
});

test('log compounds that are due together', async ({ app, page, captureScreen }) => {
  const path = `${dosePath},${getDoseId(vialPlan, TODAY)}`;
  await app.open({ records, path });
  await captureScreen('log-dose-group');

  await page.getByRole('radio', { name: 'Left arm' }).click();
  await page.getByRole('switch', { name: 'Same site for all' }).click();
  await app.enterText('Amount of Tesamorelin', '25');
  await captureScreen('log-dose-group-sites');

  await app.pressButton('Save 2 doses');
  await page.getByText('2 doses saved').waitFor();
  await app.navigateTo(path);
  await captureScreen('log-dose-group-logged');
});

test('log an unscheduled dose', async ({ app, captureScreen }) => {
  const conflict = { scheduleRevision: [buildConflictingRevision(weeklyPlan)] };
  await app.open({ records: buildDiary(records, conflict), path: '/log-dose?doseIds=removed' });
  await captureScreen('log-dose-no-longer-scheduled');
  await app.pressButton('Log a dose I took');
  await captureScreen('log-dose-blank');
  await app.pressButton('Save dose');
  await captureScreen('log-dose-invalid');
  await app.pressButton('Semaglutide');
  await captureScreen('log-dose-conflict');
});

test('log a dose late', async ({ app, page, captureScreen }) => {
  const plan = buildPlan({ startDate: '2027-01-19' });
  await app.open({ records: plan, path: `/log-dose?doseIds=${getDoseId(plan, '2027-01-19')}` });
  await page.getByRole('radio', { name: 'Left thigh' }).click();
  await captureScreen('log-dose-late');
  await app.pressButton('Save dose');
  await captureScreen('log-dose-late-question');
  await app.pressButton('Yes, taken late');
  await captureScreen('log-dose-late-offer');
});

test('missed doses', async ({ app, page, captureScreen }) => {
  await app.open({ records: buildPlan({ startDate: '2026-12-21' }), path: '/missed-doses' });
  await page.getByRole('checkbox', { name: /Jan 18/ }).click();
  await page.getByRole('checkbox', { name: /Jan 11/ }).click();
  await captureScreen('missed-doses');
  await app.pressButton('Select all');
  await app.pressButton('Mark skipped');
  await captureScreen('missed-doses-empty');
});
