import { listDates } from '@halflight/core/time';
import { buildDiary, buildPlan, type DiaryRecords } from './diaryBuilders';
import { buildLogs } from './doseScenarios';
import { buildCompound, buildStage } from './recordBuilders';

const START_DATE = '2026-12-14';

export const LONG_NAME_COMPOUND = buildCompound({
  name: 'Compounded tirzepatide with cyanocobalamin and glycine',
  halfLifeHours: 120,
  halfLifeSource: 'The leaflet that came with the vial from my compounding pharmacy, page 2',
});

/** Many compounds with long names, every dose status, and logs in two units. */
export function buildCrowdedDiary(): DiaryRecords {
  const dailyTimes = listDates({ startDate: START_DATE, endDate: '2027-01-20' })
    .filter((date) => date !== '2027-01-12' && date !== '2027-01-19')
    .map((date) => `${date}T08:00`);
  const dailyPlans = ['liraglutide', 'tesamorelin', 'choriogonadotropin-alfa'].flatMap(
    (compoundId): DiaryRecords[] => {
      const stages = [buildStage({ amount: 0.125, intervalDays: 1 })];
      const plan = buildPlan({ name: 'Mornings', compoundId, startDate: START_DATE, stages });
      const doseSkip = [{ id: `${plan.protocolCompound[0].id}:2027-01-19:0`, skippedAt: 1 }];
      return [plan, { doseSkip }, buildLogs(dailyTimes, { compoundId, amount: 0.125 })];
    },
  );
  const compoundId = LONG_NAME_COMPOUND.id;

  return buildDiary(
    { compound: [LONG_NAME_COMPOUND] },
    ...dailyPlans,
    buildPlan({
      name: 'The slow titration that I agreed with my endocrinologist',
      compoundId,
      startDate: '2027-01-07',
      unit: 'units',
      stages: [buildStage({ amount: 37.5, equivalentMg: 3.75, timesOfDay: ['20:30'] })],
    }),
    buildLogs(['2027-01-07T20:30'], { compoundId, amount: 25, unit: 'units' }),
    buildLogs(['2027-01-15T00:20'], {
      compoundId,
      amount: 37.5,
      unit: 'units',
      equivalentMg: 3.75,
      siteZone: 'upper',
    }),
    buildPlan({ name: 'Vitamin B12', compoundId: 'cyanocobalamin', unit: 'mL' }),
    buildLogs(['2026-05-28T08:00']),
    buildLogs(['2027-01-18T13:00'], { compoundId: 'bpc-157', amount: 250, unit: 'mcg' }),
  );
}
