import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { InsightsReport } from '../../db/insightsRepository';
import { EqualColumns, Text } from '../../design';
import { WeightChartCard } from '../weight/WeightChartCard';
import { AdherenceCard } from './AdherenceCard';
import { DaysSinceDoseSection } from './DaysSinceDoseSection';
import { HeightAndGoalSection } from './HeightAndGoalSection';
import { StageComparison } from './StageComparison';
import { StageSection } from './StageSection';
import { WeekSection } from './WeekSection';
import { WorkoutMinutesCard } from './WorkoutMinutesCard';

export function InsightsSections({ report }: { report: InsightsReport }): ReactNode {
  const { t } = useTranslation('insights');
  const { range, weightEntries, weightTrend, stages, adherence, weeks, daysSinceDose } = report;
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
      <EqualColumns gap="md">
        <AdherenceCard adherence={adherence} />
        <WorkoutMinutesCard weeks={weeks} />
      </EqualColumns>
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
