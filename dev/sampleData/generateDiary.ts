import type { DiarySnapshot } from '@halflight/core/records';
import { addDays, getToday, listDates, type Clock, type LocalDate } from '@halflight/core/time';
import { buildDiary } from '../testing/diaryBuilders';
import { generateCheckIn, generateWeightEntry, generateWorkout } from './generateDailyRecords';
import { generateProtocol, type ProtocolOptions } from './generateProtocol';
import { createRandom } from './random';

interface DiaryOptions {
  seed: number;
  startDate: LocalDate;
  protocols: ProtocolOptions[];
  /** The probability that a day has a record of each kind. */
  dailyProbabilities: Record<'weightEntry' | 'checkIn' | 'workout', number>;
}

/** Returns an invented diary from `startDate` through yesterday. */
export function generateDiary(
  { seed, startDate, protocols, dailyProbabilities }: DiaryOptions,
  clock: Clock,
): DiarySnapshot {
  const random = createRandom(seed);
  const context = { startDate, timeZone: clock.timeZone, random };
  const dates = listDates({ startDate, endDate: addDays(getToday(clock), -1) });
  const pickDates = (probability: number): LocalDate[] =>
    dates.filter(() => random() < probability);

  return buildDiary(...protocols.map((protocol) => generateProtocol(protocol, clock, random)), {
    weightEntry: pickDates(dailyProbabilities.weightEntry).map((date) =>
      generateWeightEntry(date, context),
    ),
    checkIn: pickDates(dailyProbabilities.checkIn).map((date) => generateCheckIn(date, context)),
    workout: pickDates(dailyProbabilities.workout).map((date) => generateWorkout(date, context)),
  });
}
