import { getWeightDate, type WeightEntry } from '@halflight/core/records';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../runtime';

/** Returns a function that describes an entry as "91.2 kg on Jan 19". */
export function useWeightEntryLabel(): (entry: WeightEntry) => string {
  const { t } = useTranslation('weight');
  const { formatDate, formatWeight } = useFormatters();
  return (entry) =>
    t('weightOnDate', {
      weight: formatWeight(entry.valueKg),
      date: formatDate(getWeightDate(entry)),
    });
}
