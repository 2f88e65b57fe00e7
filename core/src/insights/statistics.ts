import { sumBy } from '../collections';

export interface Point {
  x: number;
  y: number;
}

/** A least-squares line, which passes through the mean of its points. */
interface Line {
  mean: Point;
  slope: number;
}

export interface Average {
  value: number;
  entryCount: number;
}

/** Ignores nulls. Returns null when no value remains. */
export function calculateAverage(values: readonly (number | null)[]): Average | null {
  const numbers = values.filter((value) => value !== null);
  if (numbers.length === 0) return null;
  return { value: sumBy(numbers, (value) => value) / numbers.length, entryCount: numbers.length };
}

/**
 * Weighted least squares. Ignores points whose weight is not positive.
 * The slope is 0 when every x is the same.
 */
export function fitLine(
  points: readonly Point[],
  getWeight: (x: number) => number = () => 1,
): Line {
  const mean = { x: 0, y: 0 };
  let weightSum = 0;
  let covariance = 0;
  let variance = 0;
  // West's incremental algorithm needs one pass and has no cancellation error for large x.
  for (const { x, y } of points) {
    const weight = getWeight(x);
    if (weight <= 0) continue;
    const deltaX = x - mean.x;
    weightSum += weight;
    mean.x += (weight / weightSum) * deltaX;
    mean.y += (weight / weightSum) * (y - mean.y);
    covariance += weight * deltaX * (y - mean.y);
    variance += weight * deltaX * (x - mean.x);
  }
  return { mean, slope: variance === 0 ? 0 : covariance / variance };
}
