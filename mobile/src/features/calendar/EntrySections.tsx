import type { LocalDate } from '@halflight/core/time';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, ListCard, SectionHeader, Text } from '../../design';
import { capitalizeLabel } from '../../i18n/labels';
import { useFormatters, useToday } from '../../runtime';
import { useDoseAgendaQuery } from '../schedule/scheduleQueries';
import { createDoseEntry, type CalendarDay, type CalendarEntry } from './calendarDays';
import { EntryRow } from './EntryRow';

interface PeriodSectionProps {
  days: readonly CalendarDay[];
  selectedDate: LocalDate;
}

export function SelectedDaySection({ days, selectedDate: date }: PeriodSectionProps): ReactNode {
  const { t } = useTranslation('calendar');
  const { formatDate, formatDay } = useFormatters();
  const today = useToday();
  const entries = days.find((day) => day.date === date)?.entries ?? [];
  const addAction = {
    label: t('day.add'),
    accessibilityLabel: t('day.addLabel', { date: formatDate(date, 'long') }),
    icon: Plus,
    onPress: () => router.push({ pathname: '/log-dose', params: { date } }),
  };

  return (
    <>
      <SectionHeader
        title={capitalizeLabel(formatDay(date))}
        action={date <= today ? addAction : undefined}
      />
      {entries.length > 0 ? (
        <EntryList entries={entries} listDate={date} />
      ) : (
        <Card>
          <Text color="secondary" align="center">
            {t('day.empty')}
          </Text>
        </Card>
      )}
    </>
  );
}

export function RestOfWeekSection({ days, selectedDate }: PeriodSectionProps): ReactNode {
  const { t } = useTranslation('calendar');
  const entries = days.filter(({ date }) => date !== selectedDate).flatMap((day) => day.entries);
  // A dose that was logged on another day has an entry on both days.
  const uniqueEntries = new Map(entries.map((entry) => [entry.log?.id ?? entry.id, entry]));
  return <OptionalSection title={t('restOfWeek')} entries={[...uniqueEntries.values()]} />;
}

export function ComingUpSection(): ReactNode {
  const { t } = useTranslation('calendar');
  const { nextDoses } = useDoseAgendaQuery();
  return <OptionalSection title={t('comingUp')} entries={nextDoses.map(createDoseEntry)} />;
}

function OptionalSection({
  title,
  entries,
}: {
  title: string;
  entries: readonly CalendarEntry[];
}): ReactNode {
  if (entries.length === 0) return null;
  return (
    <>
      <SectionHeader title={title} />
      <EntryList entries={entries} />
    </>
  );
}

function EntryList({
  entries,
  listDate,
}: {
  entries: readonly CalendarEntry[];
  listDate?: LocalDate;
}): ReactNode {
  return (
    <ListCard>
      {entries.map((entry) => (
        <EntryRow key={entry.id} entry={entry} listDate={listDate} />
      ))}
    </ListCard>
  );
}
