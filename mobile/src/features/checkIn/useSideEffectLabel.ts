import { useTranslation } from 'react-i18next';
import { formatSideEffect } from './formatSideEffect';

export function useSideEffectLabel(): (sideEffect: string) => string {
  const { t } = useTranslation('checkIn');
  return (sideEffect) => formatSideEffect(t, sideEffect);
}
