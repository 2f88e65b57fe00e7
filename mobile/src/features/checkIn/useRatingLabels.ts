import type { CheckIn } from '@halflight/core/records';
import { useTranslation } from 'react-i18next';
import { RATING_SCALES, type RatingScale } from './ratings';

/** Returns a function that lists each rating that is set, as "Mood 4". */
export function useRatingLabels(): (ratings: Pick<CheckIn, RatingScale>) => string[] {
  const { t } = useTranslation('checkIn');
  return (ratings) =>
    RATING_SCALES.flatMap((scale) => {
      const rating = ratings[scale];
      return rating === null ? [] : t('ratingSummary', { scale: t(`${scale}.label`), rating });
    });
}
