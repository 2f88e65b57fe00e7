import { createSampleDiary } from '../sampleData/sampleDiary';
import { test } from '../testing/browser/fixtures';
import { buildDiary, buildPlan } from '../testing/diaryBuilders';
import { buildConflictingRevision, getDoseId } from '../testing/doseBuilders';
import { buildDuePlan } from '../testing/doseScenarios';
import { buildDoseLog, buildSupply } from '../testing/recordBuilders';
import { buildSupplyLogs } from '../testing/supplyBuilders';
import { TEST_CLOCK } from '../testing/testClock';

const TODAY = '2027-01-21';
const penPlan = buildDuePlan();
const vialPlan = buildDuePlan(
  { amount: 20, equivalentMg: 1 },
  { name: 'Morning vial', compoundId: 'tesamorelin', unit: 'units' },
);
const pen = buildSupply({
  discardDate: '2027-03-04',
  lotNumber: 'MP5D417',
  note: 'In the fridge door.',
});
const newVial = buildSupply({ compoundId: 'tesamorelin', kind: 'vial', totalAmount: 10 });
const expiredVial = { ...newVial, id: 'expired-vial', discardDate: '2027-01-19' };
const records = buildDiary(penPlan, vialPlan, {
  supply: [pen, newVial, { ...newVial, id: 'spare-vial' }, expiredVial],
  doseLog: [
    ...buildSupplyLogs(pen, ['2027-01-07', '2027-01-14']),
    ...buildSupplyLogs(expiredVial, ['2027-01-07'], { amount: 20, unit: 'units', equivalentMg: 1 }),
    ...buildSupplyLogs(expiredVial, ['2027-01-14'], { amount: 20, unit: 'units' }),
  ],
});

test('supplies of the sample diary', async ({ app, captureScreen }) => {
  await app.open({ records: createSampleDiary(TEST_CLOCK), path: '/supplies' });
  await captureScreen('supplies');
  await app.pressButton(/^Finished/);
  await captureScreen('supplies-finished');
  await app.pressButton(/2\smg total · Finished/);
  await captureScreen('supply-finished');
});

test('add a supply', async ({ app, captureScreen }) => {
  await app.open({ records: { doseLog: [buildDoseLog()] }, path: '/supplies' });
  await captureScreen('supplies-empty');
  await app.pressButton('Add a pen or vial');
  await captureScreen('supply-new');
  await app.enterText('How many', '0');
  await app.pressButton('Save supply');
  await captureScreen('supply-new-errors');
  await app.enterText('Total per pen or vial', '2');
  await app.enterText('How many', '3');
  await app.pressButton(/^Opened/);
  await app.pickDateTime('2027-01-04');
  await captureScreen('supply-new-several');
});

test('low and expired supplies', async ({ app, captureScreen }) => {
  await app.open({ records });
  await captureScreen('home-supply-notices');
  await app.pressButton('View supplies');
  await captureScreen('supplies-low');
  await app.navigateTo(`/supplies/${expiredVial.id}`);
  await captureScreen('supply-past-discard-date');
  await app.navigateTo(`/supplies/${pen.id}`);
  await captureScreen('supply');
  await app.pressButton('Edit supply');
  await captureScreen('supply-edit');
  await app.navigateTo(`/supplies/${newVial.id}`);
  await captureScreen('supply-unopened');
  await app.pressButton('Mark as opened');
  await captureScreen('supply-label-check');
});

test('a compound that has run out', async ({ app, captureScreen }) => {
  await app.open({ records: buildDiary(penPlan, { supply: [{ ...pen, finishedDate: TODAY }] }) });
  await captureScreen('home-supply-out');
  await app.pressButton('View supplies');
  await captureScreen('supplies-out');
});

test('the supply field of Log Dose', async ({ app, captureScreen }) => {
  const doseIds = [penPlan, vialPlan].map((plan) => getDoseId(plan, TODAY));
  await app.open({ records, path: `/log-dose?doseIds=${getDoseId(penPlan, TODAY)}` });
  await captureScreen('log-dose-supply');
  await app.pressButton('Close');
  await app.navigateTo(`/log-dose?doseIds=${doseIds.join(',')}`);
  await app.enterText(/^Amount.*Semaglutide/, '1.2');
  await captureScreen('log-dose-supply-warnings');
  await app.pressButton(/^Tesamorelin taken from/);
  await captureScreen('log-dose-supply-options');
});

test('supplies without a run-out date', async ({ app, captureScreen }) => {
  const conflictingPlan = buildPlan({ compoundId: 'liraglutide' });
  const singleUsePens = Array.from({ length: 4 }, () =>
    buildSupply({ kind: 'singleUsePen', totalAmount: 0.5 }),
  );
  await app.open({
    path: '/supplies',
    records: buildDiary(
      buildDuePlan({ durationWeeks: 4 }),
      buildDuePlan({ amount: 20 }, { compoundId: 'tesamorelin', unit: 'units' }),
      conflictingPlan,
      {
        scheduleRevision: [buildConflictingRevision(conflictingPlan)],
        supply: [
          ...singleUsePens,
          newVial,
          buildSupply({ compoundId: 'liraglutide' }),
          buildSupply({ compoundId: 'tirzepatide' }),
        ],
      },
    ),
  });
  await captureScreen('supplies-without-run-out-date');
  await app.navigateTo('/missed-doses');
  await captureScreen('missed-doses-supplies');
});
