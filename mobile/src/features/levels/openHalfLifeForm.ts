import type { Compound } from '@halflight/core/records';
import { router } from 'expo-router';

export function openHalfLifeForm({ id: compoundId }: Compound): void {
  router.push({ pathname: '/half-life', params: { compoundId } });
}
