import { sumBy } from '../collections';
import { MS_PER_HOUR, type Instant } from '../time';

/** `amount` is in the unit of the series that the dose belongs to. */
export interface LevelDose {
  time: Instant;
  amount: number;
}

export interface LevelPoint {
  time: Instant;
  value: number;
}

interface SamplingWindow {
  startAt: Instant;
  endAt: Instant;
  /** Samples are at multiples of `stepMs`, so they keep their times when the window moves. */
  stepMs: number;
}

/** Returns Σ amount · 0.5^((time − dose time) / half-life) over the doses at or before `time`. */
export function estimateLevel(
  doses: readonly LevelDose[],
  halfLifeHours: number,
  time: Instant,
): number {
  return sumBy(doses, (dose) =>
    dose.time <= time ? applyDecay(dose.amount, time - dose.time, halfLifeHours) : 0,
  );
}

/**
 * Returns `estimateLevel` at both ends of the window, every `stepMs`, at each dose and 1 ms before
 * it, in strictly increasing time order. Each point is derived from the previous one, so the cost
 * is linear in the number of doses and samples.
 */
export function buildLevelSeries(
  sortedDoses: readonly LevelDose[],
  halfLifeHours: number,
  { startAt, endAt, stepMs }: SamplingWindow,
): LevelPoint[] {
  if (!(stepMs > 0)) throw new RangeError(`stepMs must be greater than 0, received ${stepMs}`);
  let lastPoint = { time: startAt, value: estimateLevel(sortedDoses, halfLifeHours, startAt) };
  let nextSampleAt = Math.ceil(startAt / stepMs) * stepMs;
  const points = [lastPoint];

  function appendPoint(time: Instant): void {
    if (time <= lastPoint.time) return;
    lastPoint = { time, value: applyDecay(lastPoint.value, time - lastPoint.time, halfLifeHours) };
    points.push(lastPoint);
  }

  function extendSeries(time: Instant): void {
    for (; nextSampleAt < time; nextSampleAt += stepMs) appendPoint(nextSampleAt);
    appendPoint(time);
  }

  for (const { time, amount } of sortedDoses) {
    if (time <= startAt || time > endAt) continue;
    extendSeries(time - 1);
    appendPoint(time);
    lastPoint.value += amount;
  }
  extendSeries(endAt);
  return points;
}

function applyDecay(amount: number, elapsedMs: number, halfLifeHours: number): number {
  return amount * 0.5 ** (elapsedMs / (halfLifeHours * MS_PER_HOUR));
}
