import type { DiarySnapshot } from '@halflight/core/records';
import { addDays, DAYS_PER_WEEK, getToday, getWeekday, type Clock } from '@halflight/core/time';
import { addSupplies } from './addSupplies';
import { generateDiary } from './generateDiary';

const WEEK_COUNT = 22;

/** Five months of invented records, with a dose due today. The amounts are not guidance. */
export function createSampleDiary(clock: Clock): DiarySnapshot {
  const today = getToday(clock);
  const startDate = addDays(today, -WEEK_COUNT * DAYS_PER_WEEK);
  const vitaminStartDate = addDays(today, -52);

  const diary = generateDiary(
    {
      seed: 20_270_104,
      startDate,
      dailyProbabilities: { weightEntry: 0.4, checkIn: 0.6, workout: 0.35 },
      protocols: [
        {
          name: 'Weekly plan',
          compoundId: 'semaglutide',
          unit: 'mg',
          startDate,
          stages: [
            { amount: 0.25, durationWeeks: 16, timesOfDay: ['10:00'] },
            { amount: 0.5, durationWeeks: 8, timesOfDay: ['10:00'] },
            { amount: 1, timesOfDay: ['10:00'] },
          ],
        },
        {
          name: 'Vitamin B12',
          compoundId: 'cyanocobalamin',
          unit: 'mL',
          startDate: vitaminStartDate,
          stages: [{ amount: 1, weekdays: [getWeekday(vitaminStartDate)] }],
        },
      ],
    },
    clock,
  );
  return addSupplies(diary, [
    { compoundId: 'semaglutide', kind: 'pen', dosesPerSupply: 4, unopenedAmounts: [4, 4] },
    { compoundId: 'cyanocobalamin', kind: 'vial', dosesPerSupply: 10, unopenedAmounts: [10] },
  ]);
}
