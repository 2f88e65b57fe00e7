import { calculateWeightTrend, getPeriodRange, type Period } from '@halflight/core/insights';
import { getWeightDate } from '@halflight/core/records';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { findFirstWeightEntry, listWeightEntriesInRange } from '../../db/weightEntryRepository';
import { Column, SectionHeader } from '../../design';
import { useDatabaseQuery, useToday } from '../../runtime';
import { PeriodControl } from './PeriodControl';
import { WeightChartCard } from './WeightChartCard';

/** The header of the weight list: the plain chart for a chosen period. */
export function WeightOverview(): ReactNode {
  const { t } = useTranslation('weight');
  const today = useToday();
  const [period, setPeriod] = useState<Period>('twelveWeeks');
  const chartData = useDatabaseQuery({
    queryKey: ['weightChart', period, today],
    tableNames: ['weightEntry'],
    read(database) {
      const firstEntry = findFirstWeightEntry(database);
      const range = getPeriodRange(period, firstEntry ? getWeightDate(firstEntry) : today, today);
      const entries = listWeightEntriesInRange(database, range);
      return { range, entries, days: calculateWeightTrend(entries) };
    },
  });

  return (
    <Column gap="md">
      <PeriodControl value={period} onChange={setPeriod} />
      <WeightChartCard title={t('latest')} {...chartData} />
      <SectionHeader title={t('allEntries')} />
    </Column>
  );
}
