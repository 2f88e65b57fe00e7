import { convertFromKg, convertToKg, type WeightUnit } from '@halflight/core/units';

/** Subtracts the weights as they are displayed, so that the result agrees with the values beside it. */
export function calculateDisplayedChangeKg(fromKg: number, toKg: number, unit: WeightUnit): number {
  const roundWeight = (valueKg: number): number =>
    convertToKg(Number(convertFromKg(valueKg, unit).toFixed(1)), unit);
  return roundWeight(toKg) - roundWeight(fromKg);
}
