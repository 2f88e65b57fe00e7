import type { DoseLog } from '@halflight/core/records';
import type { ScheduledDose } from '@halflight/core/schedule';
import { useTranslation } from 'react-i18next';
import { joinLabels } from '../../i18n/labels';
import { useCompounds } from '../compounds/useCompounds';
import { useScheduleFormatters } from './useScheduleFormatters';

/** Returns a function that formats "Semaglutide 0.5 mg". A conflicting amount is never stated. */
export function useDoseTitle(): (dose: ScheduledDose | DoseLog) => string {
  const { t } = useTranslation('doseLog');
  const { formatDoseAmount } = useScheduleFormatters();
  const { getCompound } = useCompounds();

  return (dose) => {
    const compound = getCompound(dose.compoundId).name;
    const amount = formatDoseAmount(dose);
    const hasConflict = 'hasConflict' in dose && dose.hasConflict;
    return hasConflict
      ? joinLabels([compound, amount])
      : t('compoundAndAmount', { compound, amount });
  };
}
