import type { ScheduledDose } from '@halflight/core/schedule';
import { getToday } from '@halflight/core/time';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ClockIcon from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../design';
import { joinLabels } from '../../i18n/labels';
import { useClock, useFormatters } from '../../runtime';

export function DueBadge({ dose }: { dose: ScheduledDose }): ReactNode {
  const { t } = useTranslation('home');
  const { formatDay, formatTime } = useFormatters();
  const clock = useClock();
  const today = getToday(clock);
  const time = formatTime(dose.time);

  if (dose.date > today) {
    return (
      <Badge icon={CalendarDays} label={joinLabels([t('dose.next'), formatDay(dose.date), time])} />
    );
  }
  if (dose.dueAt > clock.now) {
    return <Badge icon={ClockIcon} tone="accent" label={t('dose.dueToday', { time })} />;
  }
  const label = t(dose.date === today ? 'dose.dueSince' : 'dose.dueSinceYesterday', { time });
  return <Badge icon={ClockIcon} tone="notice" label={label} />;
}
