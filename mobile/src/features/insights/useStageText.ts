import type { StageSummary, WorkoutTotal } from '@halflight/core/insights';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../runtime';
import type { StatisticProps } from './Statistic';

type FigureText = Omit<StatisticProps, 'label'>;

interface StageText {
  name: string;
  weightChange: FigureText;
  weightRate: FigureText;
  minutes: FigureText;
  sets: FigureText;
}

/** Formats each figure of `stage` with its entry count, or gives the reason why it has none. */
export function useStageText({ stageIndex, weight, workouts }: StageSummary): StageText {
  const { t } = useTranslation(['insights', 'workouts']);
  const { formatNumber, formatWeightChange } = useFormatters();

  function describeWeightFigure(
    valueKg: number | null,
    formatValue: (valueKg: number) => string,
  ): FigureText {
    const caption = t('weightCount', { count: weight.entryCount });
    return valueKg === null
      ? { value: t('stages.tooFew'), isMissing: true, caption }
      : { value: formatValue(valueKg), caption };
  }

  function describeWorkoutFigure(
    { perWeek, entryCount }: WorkoutTotal,
    emptyText: string,
    formatValue: (perWeek: number) => string,
  ): FigureText {
    const caption = t('workoutCount', { count: entryCount });
    if (entryCount === 0) return { value: emptyText, isMissing: true };
    if (perWeek === null) return { value: t('stages.tooShort'), isMissing: true, caption };
    return { value: formatValue(perWeek), caption };
  }

  return {
    name:
      stageIndex === null
        ? t('stages.unscheduled')
        : t('stages.numbered', { number: stageIndex + 1 }),
    weightChange: describeWeightFigure(weight.changeKg, formatWeightChange),
    weightRate: describeWeightFigure(weight.rateKgPerWeek, (rate) => formatWeightChange(rate, 2)),
    minutes: describeWorkoutFigure(workouts.minutes, t('noWorkouts'), (minutes) =>
      t('workouts:duration', { minutes: formatNumber(minutes, 0) }),
    ),
    sets: describeWorkoutFigure(workouts.sets, t('stages.noSets'), (sets) => formatNumber(sets, 1)),
  };
}
