import type { CoachRecord } from '@halflight/core/api';
import { convertToKg, getEffectiveQuantity } from '@halflight/core/units';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../runtime';
import { useRatingLabels } from '../checkIn/useRatingLabels';
import { useSideEffectLabel } from '../checkIn/useSideEffectLabel';
import { useSiteLabel } from '../sites/useSiteLabel';
import { useWorkoutTypeLabel } from '../workouts/useWorkoutTypeLabel';

interface RecordLabels {
  name: string;
  /** The details to show on each line. */
  lines: (string | null)[][];
}

/** Covers every field besides the id and the date, because the preview promises to be exact. */
export function useRecordLabels(record: CoachRecord): RecordLabels {
  const { t } = useTranslation(['coach', 'workouts']);
  const { formatAmount, formatDuration, formatTime, formatWeight } = useFormatters();
  const listRatingLabels = useRatingLabels();
  const getSideEffectLabel = useSideEffectLabel();
  const getSiteLabel = useSiteLabel();
  const getWorkoutTypeLabel = useWorkoutTypeLabel();

  function formatNote(note: string | null): string | null {
    return note === null ? null : t('records.note', { note });
  }

  function formatDaysSinceDose(count: number | null): string | null {
    if (count === null) return null;
    return count === 0 ? t('records.doseDay') : t('records.daysSinceDose', { count });
  }

  switch (record.kind) {
    case 'dose': {
      const equivalent =
        record.equivalentMg === null
          ? null
          : t('records.equivalent', { amount: formatAmount(getEffectiveQuantity(record)) });
      const site = getSiteLabel({ site: record.site, siteZone: null });
      const details = [formatAmount(record), equivalent, formatTime(record.time), site];
      return { name: record.compound, lines: [details, [formatNote(record.note)]] };
    }
    case 'untakenDose':
      return {
        name: t(`records.${record.status}`),
        lines: [[record.compound, formatTime(record.time)]],
      };
    case 'weight':
      return {
        name: t('records.weight'),
        lines: [[formatWeight(convertToKg(record.value, record.unit))]],
      };
    case 'checkIn': {
      const details = [
        ...record.sideEffects.map(getSideEffectLabel),
        formatDaysSinceDose(record.daysSinceDose),
      ];
      return {
        name: t('records.checkIn'),
        lines: [details, listRatingLabels(record), [formatNote(record.note)]],
      };
    }
    case 'workout': {
      const sets = record.sets === null ? null : t('workouts:setCount', { count: record.sets });
      return {
        name: getWorkoutTypeLabel(record.type),
        lines: [[formatDuration(record.minutes, 'minutes'), sets]],
      };
    }
  }
}
