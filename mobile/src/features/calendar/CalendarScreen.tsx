import { localDateSchema } from '@halflight/core/records';
import { isDateInRange, type DateRange, type LocalDate } from '@halflight/core/time';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { announceMessage, Entrance, SegmentedControl, TabScreen } from '../../design';
import { capitalizeLabel } from '../../i18n/labels';
import { useFormatters, useRegionalSettings, useToday } from '../../runtime';
import { useScheduleQuery } from '../schedule/scheduleQueries';
import { FirstPullCard } from '../sync/FirstPullCard';
import { useIsFirstPullPending } from '../sync/useIsFirstPullPending';
import { CalendarCard } from './CalendarCard';
import { readCalendarDays } from './calendarDays';
import { addPeriods, CALENDAR_VIEWS, getViewRange, type CalendarView } from './calendarPeriods';
import { ComingUpSection, RestOfWeekSection, SelectedDaySection } from './EntrySections';

/** Date arithmetic assumes four-digit years, and no record precedes the Unix epoch. */
const SUPPORTED_RANGE = { startDate: '1970-01-01', endDate: '2199-12-31' };
const dateParamSchema = localDateSchema.refine((date) => isDateInRange(date, SUPPORTED_RANGE));

export function CalendarScreen(): ReactNode {
  const { t } = useTranslation('calendar');
  const { firstWeekday } = useRegionalSettings();
  const { formatDate, formatDateRange } = useFormatters();
  const today = useToday();
  const isFirstPullPending = useIsFirstPullPending();
  const [view, setView] = useState<CalendarView>('month');
  const selectedDate = dateParamSchema.safeParse(useLocalSearchParams().date).data ?? today;
  const range = getViewRange(view, selectedDate, firstWeekday);
  const days = useScheduleQuery(['calendarDays', range], (database, clock) =>
    readCalendarDays(database, range, clock),
  );

  function formatPeriod(period: DateRange): string {
    return view === 'week' ? formatDateRange(period) : formatDate(period.startDate, 'monthYear');
  }

  function selectDate(date: LocalDate): void {
    // Without the parameter, the selection follows today across midnight.
    router.setParams({ date: date === today ? undefined : date });
  }

  function changePeriod(periodCount: number): void {
    const date = addPeriods(view, selectedDate, periodCount);
    const nextRange = getViewRange(view, date, firstWeekday);
    selectDate(isDateInRange(today, nextRange) ? today : date);
    announceMessage(formatPeriod(nextRange));
  }

  // Until its log arrives, a taken dose would appear as missed.
  if (isFirstPullPending) {
    return (
      <TabScreen title={t('title')}>
        <FirstPullCard />
      </TabScreen>
    );
  }

  return (
    <TabScreen
      title={t('title')}
      headerAction={
        <SegmentedControl
          isCompact
          label={t('view')}
          background="page"
          options={CALENDAR_VIEWS.map((value) => ({ value, label: t(`${value}.name`) }))}
          value={view}
          onChange={setView}
        />
      }
    >
      <Entrance>
        <CalendarCard
          view={view}
          title={capitalizeLabel(formatPeriod(range))}
          days={days}
          selectedDate={selectedDate}
          onSelectDate={selectDate}
          onChangePeriod={changePeriod}
        />
      </Entrance>
      <SelectedDaySection days={days} selectedDate={selectedDate} />
      {view === 'week' && <RestOfWeekSection days={days} selectedDate={selectedDate} />}
      {view === 'month' && selectedDate === today && <ComingUpSection />}
    </TabScreen>
  );
}
