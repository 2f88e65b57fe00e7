import type { ScheduledDose } from '@halflight/core/schedule';
import type { LocalDate } from '@halflight/core/time';
import { router } from 'expo-router';

/** With a past `date`, the form starts at the due time instead of now. */
export function openLogForm(doses: readonly ScheduledDose[], date?: LocalDate): void {
  const doseIds = doses.map(({ id }) => id).join(',');
  router.push({ pathname: '/log-dose', params: { doseIds, ...(date && { date }) } });
}

export function openMoveForm({ id: doseId }: ScheduledDose): void {
  router.push({ pathname: '/move-dose', params: { doseId } });
}

export function openCompoundLogForm(compoundId: string): void {
  router.push({ pathname: '/log-dose', params: { compoundId } });
}
