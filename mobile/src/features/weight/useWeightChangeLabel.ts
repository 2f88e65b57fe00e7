import { convertFromKg, convertToKg } from '@halflight/core/units';
import { useFormatters, useLocalePreferences } from '../../runtime';

/**
 * Returns a function that formats the difference between two weights as they are displayed, so
 * that it agrees with the rounded values beside it.
 */
export function useWeightChangeLabel(): (fromKg: number, toKg: number) => string {
  const { weightUnit } = useLocalePreferences();
  const { formatWeightChange } = useFormatters();
  const roundWeight = (valueKg: number): number =>
    convertToKg(Number(convertFromKg(valueKg, weightUnit).toFixed(1)), weightUnit);
  return (fromKg, toKg) => formatWeightChange(roundWeight(toKg) - roundWeight(fromKg));
}
