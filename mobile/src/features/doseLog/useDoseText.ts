import type { ScheduledDose } from '@halflight/core/schedule';
import { useFormatters } from '../../runtime';
import { useCompounds } from '../compounds/useCompounds';

type DoseText = Record<'compound' | 'date' | 'time', string>;

/** Returns a function that formats the placeholders of a sentence about a scheduled dose. */
export function useDoseText(): (dose: ScheduledDose) => DoseText {
  const { formatDate, formatTime } = useFormatters();
  const { getCompound } = useCompounds();
  return ({ compoundId, date, time }) => ({
    compound: getCompound(compoundId).name,
    date: formatDate(date, 'weekdayMonthDay'),
    time: formatTime(time),
  });
}
