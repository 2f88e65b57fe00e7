import { useTranslation } from 'react-i18next';
import { joinAccessibilityLabels } from '../../i18n/labels';
import { useFormatters, useToday } from '../../runtime';
import { DOSE_STATUSES, type CalendarDay } from './calendarDays';

/** Seven columns cannot grow with the system text size, so their text scales less. */
export const DAY_MAX_FONT_SCALE = 1.3;

interface DayLabels {
  dayOfMonth: string;
  /** "Today, Thursday, January 21, 1 dose taken" */
  accessibilityLabel: string;
}

export function useDayLabels({ date, statuses }: CalendarDay): DayLabels {
  const { t } = useTranslation(['calendar', 'common']);
  const { formatCount, formatDate } = useFormatters();
  const todayLabel = date === useToday() && t('common:today');
  const statusLabels = DOSE_STATUSES.flatMap((status) => {
    const count = statuses.filter((entry) => entry === status).length;
    return count > 0 ? t(`statusCount.${status}`, { count }) : [];
  });

  return {
    dayOfMonth: formatCount(Number(date.slice(-2))),
    accessibilityLabel: joinAccessibilityLabels([
      todayLabel,
      formatDate(date, 'long'),
      ...statusLabels,
    ]),
  };
}
