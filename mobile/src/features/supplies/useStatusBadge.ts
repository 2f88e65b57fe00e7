import { isPastDiscardDate, type SupplyState } from '@halflight/core/supplies';
import { useTranslation } from 'react-i18next';
import type { Tone } from '../../design';
import { useToday } from '../../runtime';

/** Returns the props of a Badge for `supplyCount` supplies that share one state. */
export function useStatusBadge(
  { supply, status }: SupplyState,
  supplyCount = 1,
): { label: string; tone: Tone } {
  const { t } = useTranslation('supplies');
  const today = useToday();
  if (status !== 'finished' && isPastDiscardDate(supply, today)) {
    return { label: t('pastDiscardCount', { count: supplyCount }), tone: 'notice' };
  }
  if (supplyCount > 1)
    return { label: t('unopenedCount', { count: supplyCount }), tone: 'neutral' };
  return { label: t(`status.${status}`), tone: status === 'open' ? 'accent' : 'neutral' };
}
