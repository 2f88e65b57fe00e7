import {
  convertToEpochDay,
  MS_PER_DAY,
  type DateRange,
  type Instant,
  type LocalDate,
} from '@halflight/core/time';
import { convertFromKg, type WeightUnit } from '@halflight/core/units';
import type { ChartPoint, TimeDomain } from '../../design/charts/chartGeometry';

/** In UTC, like every time on a weight chart. */
export function getMiddayTime(date: LocalDate): Instant {
  return (convertToEpochDay(date) + 0.5) * MS_PER_DAY;
}

export function createWeightPoint(date: LocalDate, valueKg: number, unit: WeightUnit): ChartPoint {
  return { time: getMiddayTime(date), value: convertFromKg(valueKg, unit) };
}

export function convertToDomain({ startDate, endDate }: DateRange): TimeDomain {
  return {
    startAt: convertToEpochDay(startDate) * MS_PER_DAY,
    endAt: (convertToEpochDay(endDate) + 1) * MS_PER_DAY - 1,
  };
}
