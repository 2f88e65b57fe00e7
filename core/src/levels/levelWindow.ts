import {
  addDays,
  convertToInstant,
  getToday,
  joinDateTime,
  MS_PER_HOUR,
  type Clock,
  type DateRange,
  type Instant,
} from '../time';

/** Each `stepMs` is about one point of chart width on a phone. */
const SPANS = {
  full: { pastDayCount: 30, futureDayCount: 14, stepMs: 3 * MS_PER_HOUR },
  week: { pastDayCount: 4, futureDayCount: 2, stepMs: MS_PER_HOUR / 2 },
};
/** After this many half-lives, the remainder of an amount is below its floating-point precision. */
const LOOKBACK_HALF_LIFE_COUNT = 53;
const SHORT_HALF_LIFE_HOURS = 48;

export type LevelSpan = keyof typeof SPANS;

export interface LevelWindow extends DateRange {
  startAt: Instant;
  now: Instant;
  endAt: Instant;
  stepMs: number;
}

export function getLevelWindow(span: LevelSpan, clock: Clock): LevelWindow {
  const { pastDayCount, futureDayCount, stepMs } = SPANS[span];
  const today = getToday(clock);
  const startDate = addDays(today, -pastDayCount);
  const endDate = addDays(today, futureDayCount);
  return {
    startDate,
    endDate,
    startAt: convertToInstant(joinDateTime(startDate, '00:00'), clock.timeZone),
    now: clock.now,
    endAt: convertToInstant(joinDateTime(endDate, '23:59'), clock.timeZone),
    stepMs,
  };
}

/** Logs before the returned instant cannot affect a displayed value, so they need not be read. */
export function getLookbackStart(halfLifeHours: number, { startAt }: LevelWindow): Instant {
  return startAt - LOOKBACK_HALF_LIFE_COUNT * halfLifeHours * MS_PER_HOUR;
}

/** True when a dose decays too quickly for its curve to be legible over the full span. */
export function isShortHalfLife(halfLifeHours: number | null): boolean {
  return halfLifeHours !== null && halfLifeHours < SHORT_HALF_LIFE_HOURS;
}
