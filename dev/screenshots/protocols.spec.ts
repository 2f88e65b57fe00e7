import { test } from '../testing/browser/fixtures';
import { buildDiary, buildPlan } from '../testing/diaryBuilders';
import {
  buildConflictFixture,
  buildPlanFixture,
  buildTitrationFixture,
} from '../testing/planFixtures';
import { buildStage } from '../testing/recordBuilders';

test('new protocol', async ({ app, page, captureScreen }) => {
  await app.open({ path: '/protocols/new' });
  await captureScreen('protocol-editor-empty');

  await app.pressButton('Choose a compound');
  await captureScreen('protocol-editor-compounds');
  await app.pressButton(/^Semaglutide/);
  await captureScreen('protocol-editor-first-stage');

  await app.enterText('Name', 'Weekly plan');
  await app.enterText('Amount', '0.25');
  await app.enterText('Interval in days', '7');
  await app.enterText('Length in weeks', '4');
  await app.pressButton('Add stage');
  await app.enterText('Amount', '0.5');
  await app.enterText('Length in weeks', '4');
  await captureScreen('protocol-editor-filled');

  await app.pressButton(/^Starts/);
  await app.pickDateTime('2026-12-10');
  await app.pressButton('Save protocol');
  await captureScreen('protocol-editor-past-doses');
  await app.pressButton('Close');

  await app.pressButton('Options for stage 2');
  await captureScreen('protocol-editor-stage-options');
  await app.pressButton('Add a time of day');
  await app.pressButton('Options for stage 2');
  await app.pressButton('Add rest weeks');
  await page.getByRole('radio', { name: 'On set days' }).click();
  await app.enterText('Amount', '1,000');
  await captureScreen('protocol-editor-invalid');

  await app.enterText('Amount', '10');
  await app.enterText('Rest in weeks', '2');
  await page.getByRole('checkbox', { name: 'Monday' }).click();
  await page.getByRole('checkbox', { name: 'Thursday' }).click();
  await page.getByRole('switch', { name: 'Repeat as a cycle' }).click();
  await app.pressButton('Unit, mg');
  await page.getByRole('radio', { name: 'units' }).click();
  await app.pressButton('Edit Semaglutide');
  await captureScreen('protocol-editor-all-fields');
});

test('protocol detail and changes', async ({ app, captureScreen }) => {
  const { records, detailPath } = buildTitrationFixture();
  await app.open({ records, path: detailPath });
  await captureScreen('protocol-detail');

  await app.pressButton('Edit protocol');
  await captureScreen('protocol-editor-edit');
  await app.enterText('Interval in days', '9');
  await app.pressButton('Save protocol');
  await captureScreen('protocol-editor-review');
  await app.pressButton('Confirm and save');

  await app.pressButton(/January 27/);
  await app.pressButton('Move this and later doses');
  await app.pressButton('One day later');
  await captureScreen('protocol-move');
  await app.pressButton('Move doses');

  await app.pressButton(/January 28/);
  await app.pressButton('Change amount from this dose');
  await app.enterText('New amount', '5');
  await captureScreen('protocol-change-amount');
});

test('protocol status', async ({ app, captureScreen }) => {
  const { records, detailPath, getDoseId } = buildTitrationFixture();
  await app.open({ records, path: detailPath });

  for (const action of ['Pause', 'Resume', 'End']) {
    await app.pressButton(action);
    await captureScreen(`protocol-${action.toLowerCase()}-question`);
    await app.pressButton(`${action} protocol`);
    await captureScreen(`protocol-${action.toLowerCase()}-done`);
  }
  await app.pressButton('Delete');
  await captureScreen('protocol-delete-question');
  await app.pressButton('Cancel');

  await app.navigateTo(`/move-dose?doseId=${getDoseId('2027-01-18')}`);
  await captureScreen('protocol-move-unavailable');
});

test('cycle, complete plan and conflict', async ({ app, page, captureScreen }) => {
  const cycle = buildPlanFixture({
    name: 'Recovery plan agreed with the clinic for the winter season',
    compoundId: 'ipamorelin',
    unit: 'units',
    isRepeating: true,
    stages: [
      buildStage({
        amount: 10,
        equivalentMg: 0.2,
        weekdays: [1, 3, 5],
        timesOfDay: ['08:00', '20:00'],
        durationWeeks: 2,
        restWeeks: 1,
      }),
    ],
  });
  const second = buildPlan({ compoundId: 'tesamorelin', startDate: '2027-01-21' });
  const protocolCompound = cycle.records.protocol.map(({ id }) => ({
    ...second.protocolCompound[0],
    protocolId: id,
  }));
  const complete = buildPlanFixture({
    name: 'Short course',
    compoundId: 'cyanocobalamin',
    stages: [buildStage({ durationWeeks: 1 })],
  });
  const conflict = buildConflictFixture();
  const records = buildDiary(cycle.records, complete.records, conflict.records, {
    protocolCompound,
    scheduleRevision: second.scheduleRevision,
  });

  await app.open({ records });
  await captureScreen('protocol-cards');
  await app.navigateTo(cycle.detailPath);
  await captureScreen('protocol-detail-cycle');
  await app.navigateTo(complete.detailPath);
  await captureScreen('protocol-detail-complete');
  await app.navigateTo(conflict.detailPath);
  await page.getByRole('radio', { name: /^Next: 0.5/ }).click();
  await captureScreen('protocol-detail-conflict');
});
