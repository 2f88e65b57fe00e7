import type { ScheduledDose } from '@halflight/core/schedule';
import {
  addDays,
  convertToLocalDateTimeAtOffset,
  getDatePart,
  getTimePart,
  getToday,
} from '@halflight/core/time';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ClockIcon from 'lucide-react-native/icons/clock';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { findLatestDoseLog } from '../../db/doseLogRepository';
import { Badge, IconButton, Text } from '../../design';
import { useClock, useDatabaseQuery, useFormatters, useToday } from '../../runtime';
import { DoseActionSheet } from '../doseActions/DoseActionSheet';
import { useDoseTitle } from '../doseActions/useDoseTitle';
import { joinLabels } from '../schedule/useScheduleFormatters';
import { useSiteLabel } from '../sites/useSiteLabel';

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

interface LastTakenCaptionProps {
  compoundId: string;
  hasSite?: boolean;
}

export function LastTakenCaption(props: LastTakenCaptionProps): ReactNode {
  return (
    <Text variant="caption" color="secondary">
      {useLastTakenLabel(props)}
    </Text>
  );
}

export function DoseMenuButton({ dose }: { dose: ScheduledDose }): ReactNode {
  const { t } = useTranslation('home');
  const getDoseTitle = useDoseTitle();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  return (
    <>
      <IconButton
        icon={Ellipsis}
        variant="inset"
        label={t('dose.moreActions', { dose: getDoseTitle(dose) })}
        onPress={() => setIsMenuOpen(true)}
      />
      {isMenuOpen && (
        <DoseActionSheet dose={dose} hasProtocolLink onClose={() => setIsMenuOpen(false)} />
      )}
    </>
  );
}

function useLastTakenLabel({ compoundId, hasSite = false }: LastTakenCaptionProps): string {
  const { t } = useTranslation('home');
  const { formatDate, formatTime } = useFormatters();
  const getSiteLabel = useSiteLabel();
  const today = useToday();
  const log = useDatabaseQuery({
    queryKey: ['latestDoseLog', compoundId],
    tableNames: ['doseLog'],
    read: (database) => findLatestDoseLog(database, compoundId),
  });
  if (!log) return t('dose.neverTaken');

  const dateTime = convertToLocalDateTimeAtOffset(log.takenAt, log.utcOffsetMinutes);
  const date = getDatePart(dateTime);
  const time = formatTime(getTimePart(dateTime));
  const labelsByDate = {
    [today]: t('dose.lastTakenToday', { time }),
    [addDays(today, -1)]: t('dose.lastTakenYesterday', { time }),
  };
  return joinLabels([
    labelsByDate[date] ?? t('dose.lastTaken', { date: formatDate(date) }),
    hasSite && log.site !== 'other' && getSiteLabel(log),
  ]);
}
