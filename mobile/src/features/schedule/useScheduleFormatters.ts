import { useTranslation } from 'react-i18next';
import { useFormatters, useRegionalSettings } from '../../runtime';
import { createScheduleFormatters, type ScheduleFormatters } from './scheduleFormatters';

export function useScheduleFormatters(): ScheduleFormatters {
  const { t } = useTranslation('schedule');
  const { firstWeekday } = useRegionalSettings();
  return createScheduleFormatters(t, useFormatters(), firstWeekday);
}
