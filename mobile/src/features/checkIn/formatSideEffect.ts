import { isCommonSideEffect } from '@halflight/core/records';
import type { TFunction } from 'i18next';

/** Translates a common side effect and leaves the user's own unchanged. */
export function formatSideEffect(t: TFunction<'checkIn'>, sideEffect: string): string {
  return isCommonSideEffect(sideEffect) ? t(`sideEffects.${sideEffect}`) : sideEffect;
}
