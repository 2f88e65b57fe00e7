import { router } from 'expo-router';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard, SectionHeader, SegmentedControl, StackScreen, StatusCard } from '../../design';
import { useDatabaseQuery, useFormatters, useToday } from '../../runtime';
import { SiteMapCard } from './SiteMapCard';
import { getRelativeFrequency, readSiteSummaries } from './siteSummaries';
import { SiteSummaryRow } from './SiteSummaryRow';

const DEFAULT_DAY_COUNT = 90;
/** Null is all time. */
const PERIOD_DAY_COUNTS = [30, DEFAULT_DAY_COUNT, null];

export function SiteMapScreen(): ReactNode {
  const { t } = useTranslation(['sites', 'doseLog']);
  const { formatDuration } = useFormatters();
  const today = useToday();
  const [dayCount, setDayCount] = useState<number | null>(DEFAULT_DAY_COUNT);
  const summaries = useDatabaseQuery({
    queryKey: ['siteSummaries', dayCount, today],
    tableNames: ['doseLog'],
    read: (database) => readSiteSummaries(database, dayCount, today),
  });

  if (summaries.every(({ lastUsedDate }) => lastUsedDate === null)) {
    return (
      <StackScreen title={t('map.title')}>
        <StatusCard
          icon={PersonStanding}
          title={t('map.emptyTitle')}
          message={t('map.emptyMessage')}
          action={{ label: t('doseLog:title'), onPress: () => router.push('/log-dose') }}
        />
      </StackScreen>
    );
  }

  return (
    <StackScreen title={t('map.title')}>
      <SegmentedControl
        label={t('map.period')}
        background="page"
        options={PERIOD_DAY_COUNTS.map((value) => ({
          value,
          label: value === null ? t('map.allTime') : formatDuration(value, 'days'),
        }))}
        value={dayCount}
        onChange={setDayCount}
      />
      <SiteMapCard summaries={summaries.filter(({ site }) => site !== 'other')} />
      <SectionHeader title={t('map.allSites')} />
      <ListCard>
        {summaries.map((summary) => (
          <SiteSummaryRow
            key={summary.site}
            summary={summary}
            relativeFrequency={getRelativeFrequency(summary, summaries)}
          />
        ))}
      </ListCard>
    </StackScreen>
  );
}
