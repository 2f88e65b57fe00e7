import { useFormatters, useLocalePreferences } from '../../runtime';
import { calculateDisplayedChangeKg } from './displayedChange';

export function useWeightChangeLabel(): (fromKg: number, toKg: number) => string {
  const { weightUnit } = useLocalePreferences();
  const { formatWeightChange } = useFormatters();
  return (fromKg, toKg) => formatWeightChange(calculateDisplayedChangeKg(fromKg, toKg, weightUnit));
}
