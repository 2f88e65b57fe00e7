import { isCommonSideEffect } from '@halflight/core/records';
import { useTranslation } from 'react-i18next';

/** Returns a function that translates a common side effect and leaves the user's own unchanged. */
export function useSideEffectLabel(): (sideEffect: string) => string {
  const { t } = useTranslation('checkIn');
  return (sideEffect) =>
    isCommonSideEffect(sideEffect) ? t(`sideEffects.${sideEffect}`) : sideEffect;
}
