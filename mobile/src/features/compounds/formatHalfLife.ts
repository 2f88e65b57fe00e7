import { HOURS_PER_DAY } from '@halflight/core/time';
import type { Formatters } from '../../i18n/formatters';

const MINUTES_PER_HOUR = 60;

/** Uses minutes below one hour, days for a whole number of days, and otherwise exact hours. */
export function formatHalfLife(halfLifeHours: number, { formatDuration }: Formatters): string {
  if (halfLifeHours < 1)
    return formatDuration(Math.round(halfLifeHours * MINUTES_PER_HOUR), 'minutes');
  const dayCount = halfLifeHours / HOURS_PER_DAY;
  return Number.isInteger(dayCount)
    ? formatDuration(dayCount, 'days')
    : formatDuration(halfLifeHours, 'hours');
}
