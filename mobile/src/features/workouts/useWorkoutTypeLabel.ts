import { isCommonWorkoutType } from '@halflight/core/records';
import { useTranslation } from 'react-i18next';

/** Returns a function that translates a common workout type and leaves the user's own unchanged. */
export function useWorkoutTypeLabel(): (type: string) => string {
  const { t } = useTranslation('workouts');
  return (type) => (isCommonWorkoutType(type) ? t(`types.${type}`) : type);
}
