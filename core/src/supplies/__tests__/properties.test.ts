import { buildDiary, buildPlan } from '@halflight/dev/testing/diaryBuilders';
import { buildStage, buildSupply } from '@halflight/dev/testing/recordBuilders';
import { TEST_CLOCK } from '@halflight/dev/testing/testClock';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { sumBy } from '../../collections';
import { SUPPLY_KINDS } from '../../records';
import { createPlannedLog, generateScheduledDoses, type ScheduleRecords } from '../../schedule';
import { addDays, getToday, joinDateTime, type Instant } from '../../time';
import { forecastSupplies } from '../forecastSupplies';
import { selectSupply } from '../selectSupply';
import { deriveSupplyState } from '../supplyState';
import type { SupplyForecast, SupplyState, SupplyUse } from '../types';
import { buildState, buildUse } from './fixtures';

const OPTIONS = { seed: 20_270_121, numRuns: 300 };
const TODAY = getToday(TEST_CLOCK);

const supplyArbitrary = fc
  .record({
    kind: fc.constantFrom(...SUPPLY_KINDS),
    totalAmount: fc.constantFrom(0.3, 0.5, 0.7, 1, 2.1),
    openedDate: fc.constantFrom(null, '2027-01-10', '2027-01-15'),
    discardDate: fc.option(
      fc.integer({ min: -3, max: 60 }).map((dayCount) => addDays(TODAY, dayCount)),
      { freq: 2 },
    ),
  })
  .map(buildSupply);
const suppliesArbitrary = fc.array(supplyArbitrary, { maxLength: 5 });

const stageArbitrary = fc.record({
  amount: fc.constantFrom(0.3, 0.5, 0.7),
  intervalDays: fc.integer({ min: 1, max: 7 }),
  timesOfDay: fc.subarray(['10:00', '22:00'], { minLength: 1 }),
});
const diaryArbitrary = fc.tuple(stageArbitrary, stageArbitrary).map(([firstStage, lastStage]) => {
  const stages = [buildStage({ ...firstStage, durationWeeks: 1 }), buildStage(lastStage)];
  return buildDiary(buildPlan({ startDate: TODAY, stages }));
});

function getForecast(
  states: SupplyState[],
  records: ScheduleRecords,
  now: Instant = TEST_CLOCK.now,
): SupplyForecast {
  return forecastSupplies({ compoundId: 'semaglutide', states }, records, { ...TEST_CLOCK, now });
}

describe('supply properties', () => {
  it('the remaining amount equals integer arithmetic in mcg', () => {
    const useArbitrary = fc.record({
      amountMcg: fc.integer({ min: 1, max: 2500 }),
      doseCount: fc.integer({ min: 1, max: 20 }),
      unit: fc.constantFrom('mcg', 'mg', 'units'),
    });

    fc.assert(
      fc.property(
        fc.integer({ min: 1, max: 200_000 }),
        fc.array(useArbitrary),
        (totalMcg, uses) => {
          const state = buildState(
            { totalAmount: totalMcg / 1000 },
            ...uses.map(({ amountMcg, doseCount, unit }) => ({
              doseCount,
              unit,
              amount: unit === 'mg' ? amountMcg / 1000 : amountMcg,
              equivalentMg: unit === 'units' ? amountMcg / 1000 : null,
            })),
          );
          const expectedMcg = Math.max(
            0,
            totalMcg - sumBy(uses, (use) => use.amountMcg * use.doseCount),
          );

          expect(state.remainingAmount).toBe(expectedMcg / 1000);
        },
      ),
      OPTIONS,
    );
  });

  it('logging a dose as scheduled lowers the doses left by one and keeps the run-out date', () => {
    fc.assert(
      fc.property(suppliesArbitrary, diaryArbitrary, (supplies, diary) => {
        const uses: (SupplyUse & { supplyId: string | undefined })[] = [];
        const deriveStates = (): SupplyState[] =>
          supplies.map((supply) =>
            deriveSupplyState(
              supply,
              uses.filter((use) => use.supplyId === supply.id),
            ),
          );
        const forecast = getForecast(deriveStates(), diary);
        if (forecast.kind !== 'runsOut') {
          throw new Error(`Expected runsOut, received ${forecast.kind}`);
        }
        const range = { startDate: TODAY, endDate: forecast.runOutDate };
        const coveredDoses = generateScheduledDoses(diary, range, TEST_CLOCK).slice(
          0,
          forecast.doseCount,
        );

        let records: ScheduleRecords = diary;
        for (const dose of coveredDoses) {
          const use = buildUse({
            amount: dose.amount,
            lastUsedAt: joinDateTime(dose.date, dose.time),
          });
          uses.push({ ...use, supplyId: selectSupply(deriveStates(), dose, 'UTC')?.id });
          records = {
            ...records,
            doseLog: [...records.doseLog, createPlannedLog(dose, dose.id, 'UTC')],
          };

          expect(getForecast(deriveStates(), records, dose.dueAt)).toEqual({
            ...forecast,
            doseCount: forecast.doseCount - uses.length,
          });
        }
      }),
      OPTIONS,
    );
  });

  it('the forecast does not depend on the order in which supplies are read', () => {
    fc.assert(
      fc.property(suppliesArbitrary, diaryArbitrary, (supplies, diary) => {
        const states = supplies.map((supply) => deriveSupplyState(supply, []));

        expect(getForecast([...states].reverse(), diary)).toEqual(getForecast(states, diary));
      }),
      OPTIONS,
    );
  });
});
