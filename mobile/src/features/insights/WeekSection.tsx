import type { CheckInFigures, WeeklySummary } from '@halflight/core/insights';
import { LIMITS } from '@halflight/core/records';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Card, Column, EqualColumns, Row, SectionHeader, Text } from '../../design';
import { useFormatters } from '../../runtime';
import { RATING_SCALES } from '../checkIn/ratings';
import { useSideEffectLabel } from '../checkIn/useSideEffectLabel';
import { useWeightChangeLabel } from '../weight/useWeightChangeLabel';
import { RecentItems } from './RecentItems';
import { Statistic } from './Statistic';

export function WeekSection({ weeks }: { weeks: readonly WeeklySummary[] }): ReactNode {
  const { t } = useTranslation('insights');
  return (
    <>
      <SectionHeader title={t('weeks.title')} />
      <RecentItems
        items={weeks}
        renderItem={(week) => <WeekCard key={week.startDate} week={week} />}
        showEarlierLabel={t('weeks.showEarlier')}
      />
    </>
  );
}

function WeekCard({ week }: { week: WeeklySummary }): ReactNode {
  const { adherence, doseLogCount, checkIns } = week;
  const { takenCount, dueCount } = adherence;
  const { t } = useTranslation('insights');
  const { formatDateRange } = useFormatters();

  return (
    <Card>
      <Row wrap gap="sm" justify="space-between">
        <Text role="heading" variant="bodyStrong">
          {formatDateRange(week)}
        </Text>
        {dueCount > 0 && <Badge label={t('weeks.takenDoses', { takenCount, count: dueCount })} />}
        {(dueCount === 0 || doseLogCount > takenCount) && (
          <Badge label={t('weeks.loggedDoses', { count: doseLogCount })} />
        )}
      </Row>
      <Column gap="sm">
        <EqualColumns>
          <WeightStatistic week={week} />
          <WorkoutStatistic week={week} />
        </EqualColumns>
        {checkIns.entryCount > 0 ? (
          <CheckInSummary checkIns={checkIns} />
        ) : (
          <Text variant="caption" color="secondary">
            {t('weeks.noCheckIns')}
          </Text>
        )}
      </Column>
    </Card>
  );
}

function WeightStatistic({ week }: { week: WeeklySummary }): ReactNode {
  const { weightKg, weightChangeKg } = week;
  const { t } = useTranslation('insights');
  const { formatWeight } = useFormatters();
  const getChangeLabel = useWeightChangeLabel();
  const label = t('weeks.weight');
  if (!weightKg) return <Statistic label={label} value={t('noEntries')} isMissing />;

  const { value: averageKg, entryCount } = weightKg;
  const caption =
    weightChangeKg === null
      ? t('weightCount', { count: entryCount })
      : t('weeks.weightChange', { change: getChangeLabel(averageKg - weightChangeKg, averageKg) });
  return <Statistic label={label} value={formatWeight(averageKg)} caption={caption} />;
}

function WorkoutStatistic({ week }: { week: WeeklySummary }): ReactNode {
  const { total, entryCount } = week.workouts.minutes;
  const { t } = useTranslation(['insights', 'workouts']);
  const { formatCount } = useFormatters();
  const label = t('weeks.workouts');
  if (entryCount === 0) return <Statistic label={label} value={t('noEntries')} isMissing />;

  return (
    <Statistic
      label={label}
      value={t('workouts:duration', { minutes: formatCount(total) })}
      caption={t('workoutCount', { count: entryCount })}
    />
  );
}

function CheckInSummary({ checkIns }: { checkIns: CheckInFigures }): ReactNode {
  const { t } = useTranslation(['insights', 'checkIn']);
  const { formatNumber } = useFormatters();
  const getSideEffectLabel = useSideEffectLabel();

  return (
    <>
      <EqualColumns>
        {RATING_SCALES.map((scale) => {
          const average = checkIns[scale];
          const value = average
            ? t('weeks.rating', { value: formatNumber(average.value, 1), max: LIMITS.rating.max })
            : t('noEntries');
          return (
            <Statistic
              key={scale}
              label={t(`checkIn:${scale}.label`)}
              value={value}
              isMissing={!average}
            />
          );
        })}
      </EqualColumns>
      <Row wrap gap="sm">
        <Text variant="caption" color="secondary">
          {t('checkInCount', { count: checkIns.entryCount })}
        </Text>
        {checkIns.sideEffects.length === 0 && <Badge label={t('weeks.noSideEffects')} />}
        {checkIns.sideEffects.map(({ sideEffect, count }) => (
          <Badge
            key={sideEffect}
            tone="notice"
            label={t('weeks.sideEffectCount', {
              sideEffect: getSideEffectLabel(sideEffect),
              count,
            })}
          />
        ))}
      </Row>
    </>
  );
}
