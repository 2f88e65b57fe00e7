import { sumBy } from '../collections';

export interface Point {
  x: number;
  y: number;
}

/** A least-squares line, which passes through the mean of its points. */
export interface Line {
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

/** `points` must not be empty. The slope is 0 when every x is the same. */
export function fitLine(points: readonly Point[]): Line {
  const meanX = sumBy(points, ({ x }) => x) / points.length;
  const meanY = sumBy(points, ({ y }) => y) / points.length;
  let covariance = 0;
  let variance = 0;
  for (const { x, y } of points) {
    covariance += (x - meanX) * (y - meanY);
    variance += (x - meanX) * (x - meanX);
  }
  return { mean: { x: meanX, y: meanY }, slope: variance === 0 ? 0 : covariance / variance };
}
