import { groupBy, sortBy, sumBy } from '../collections';
import { getWeightDate, type WeightEntry } from '../records';
import { convertToEpochDay, DAYS_PER_WEEK, type LocalDate } from '../time';
import { fitLine, type Point } from './statistics';

export const MIN_RATE_WEIGHT_COUNT = 3;
export const MIN_RATE_DAY_COUNT = DAYS_PER_WEEK;

/** The influence of a day on the trend falls linearly to 0 at this distance. */
const TREND_RADIUS_DAYS = 21;

export interface WeightFigures {
  entryCount: number;
  /** The last entry minus the first. Null with fewer than 2 entries. */
  changeKg: number | null;
  /** Null unless MIN_RATE_WEIGHT_COUNT days have a weight and span MIN_RATE_DAY_COUNT days. */
  rateKgPerWeek: number | null;
}

export interface WeightTrendPoint {
  date: LocalDate;
  /** The mean of the day's entries. */
  valueKg: number;
  trendKg: number;
}

/** x is the epoch day of `date`; y is the mean of its entries in kg. */
interface DailyWeight extends Point {
  date: LocalDate;
}

/** `entries` must be in chronological order. */
export function calculateWeightFigures(entries: readonly WeightEntry[]): WeightFigures {
  const [first] = entries;
  const last = entries.at(-1);
  return {
    entryCount: entries.length,
    changeKg: first && last && first !== last ? last.valueKg - first.valueKg : null,
    rateKgPerWeek: calculateWeeklyRate(listDailyWeights(entries)),
  };
}

/**
 * Returns one point per day with a weight. The trend is a local linear regression, which, unlike a
 * moving average, does not lag behind a steady change at either end of the data.
 */
export function calculateWeightTrend(entries: readonly WeightEntry[]): WeightTrendPoint[] {
  const dailyWeights = listDailyWeights(entries);
  return dailyWeights.map(({ date, x, y }, index) => {
    // Days are distinct, so every neighbor is within TREND_RADIUS_DAYS indexes too.
    const neighbors = dailyWeights.slice(
      Math.max(0, index - TREND_RADIUS_DAYS),
      index + TREND_RADIUS_DAYS,
    );
    const { mean, slope } = fitLine(neighbors, (day) => TREND_RADIUS_DAYS - Math.abs(day - x));
    return { date, valueKg: y, trendKg: mean.y + slope * (x - mean.x) };
  });
}

function calculateWeeklyRate(dailyWeights: readonly DailyWeight[]): number | null {
  const spanDays = (dailyWeights.at(-1)?.x ?? 0) - (dailyWeights[0]?.x ?? 0);
  if (dailyWeights.length < MIN_RATE_WEIGHT_COUNT || spanDays < MIN_RATE_DAY_COUNT) return null;
  return fitLine(dailyWeights).slope * DAYS_PER_WEEK;
}

function listDailyWeights(entries: readonly WeightEntry[]): DailyWeight[] {
  const dailyWeights = [...groupBy(entries, getWeightDate)].map(([date, dayEntries]) => ({
    date,
    x: convertToEpochDay(date),
    y: sumBy(dayEntries, ({ valueKg }) => valueKg) / dayEntries.length,
  }));
  return sortBy(dailyWeights, ({ x }) => x);
}
