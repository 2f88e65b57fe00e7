import { convertFromKg, convertToKg, type WeightUnit } from '@halflight/core/units';

/** Returns the weight that is displayed for `valueKg` in `unit`, converted back to kg. */
export function calculateDisplayedKg(valueKg: number, unit: WeightUnit): number {
  return convertToKg(Number(convertFromKg(valueKg, unit).toFixed(1)), unit);
}

/** Subtracts the weights as they are displayed, so that the result agrees with the values beside it. */
export function calculateDisplayedChangeKg(fromKg: number, toKg: number, unit: WeightUnit): number {
  return calculateDisplayedKg(toKg, unit) - calculateDisplayedKg(fromKg, unit);
}
