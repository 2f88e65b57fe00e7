import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { InsightsReport } from '../../db/insightsRepository';
import { Column, EqualColumns, Text, useIsNarrowLayout } from '../../design';
import { WeightChartCard } from '../weight/WeightChartCard';
import { AdherenceCard } from './AdherenceCard';
import { DaysSinceDoseSection } from './DaysSinceDoseSection';
import { HeightAndGoalSection } from './HeightAndGoalSection';
import { StageComparison } from './StageComparison';
import { StageSection } from './StageSection';
import { WeekSection } from './WeekSection';
import { WorkoutMinutesCard } from './WorkoutMinutesCard';

/** The window width at which a half-width card holds "100%" beside its ring. */
const MIN_TWO_COLUMN_WIDTH = 390;

export function InsightsSections({ report }: { report: InsightsReport }): ReactNode {
  const { t } = useTranslation('insights');
  const { range, weightEntries, weightTrend, stages, adherence, weeks, daysSinceDose } = report;
  const SummaryLayout = useIsNarrowLayout(MIN_TWO_COLUMN_WIDTH) ? Column : EqualColumns;
  return (
    <>
      <WeightChartCard
        title={t('weightTitle')}
        range={range}
        entries={weightEntries}
        days={weightTrend}
        stageBands={stages}
      >
        <StageComparison stages={stages} />
      </WeightChartCard>
      <SummaryLayout gap="md">
        <AdherenceCard adherence={adherence} />
        <WorkoutMinutesCard weeks={weeks} stageStartDate={(stages.at(-1) ?? range).startDate} />
      </SummaryLayout>
      <StageSection stages={stages} />
      <DaysSinceDoseSection
        groups={daysSinceDose}
        sideEffects={report.checkIns.sideEffects.map(({ sideEffect }) => sideEffect)}
      />
      <HeightAndGoalSection />
      <WeekSection weeks={weeks} />
      <Text variant="caption" color="secondary" align="center">
        {t('disclaimer')}
      </Text>
    </>
  );
}
