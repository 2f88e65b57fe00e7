import type { Supply } from '@halflight/core/records';
import { sumRemainingAmounts, type SupplyState } from '@halflight/core/supplies';
import { useTranslation } from 'react-i18next';
import { useIsNarrowLayout } from '../../design';
import { joinLabels } from '../../i18n/labels';
import { useFormatters, useToday } from '../../runtime';

interface SupplyFormatters {
  /** "2 mg" */
  formatTotal: (supply: Supply) => string;
  /** "1.5 mg" */
  formatRemaining: (state: SupplyState) => string;
  /** "2 mg pen" */
  formatName: (supply: Supply) => string;
  /** ["1.5 mg left", "Opened Jan 4", "Discard Mar 1", "Lot A12"] */
  listDetails: (state: SupplyState) => string[];
  /** Gives each detail its own line in a narrow layout, where a shared line would break inside a date. */
  joinDetails: (details: readonly (string | null)[]) => string;
  /** "5.5 mg left" */
  formatCombinedRemaining: (states: readonly SupplyState[]) => string;
}

export function useSupplyFormatters(): SupplyFormatters {
  const { t } = useTranslation('supplies');
  const { formatAmount, formatDate, formatList } = useFormatters();
  const today = useToday();
  const isNarrowLayout = useIsNarrowLayout();

  function formatTotal({ totalAmount, unit }: Supply): string {
    return formatAmount({ amount: totalAmount, unit });
  }

  function formatRemaining({ supply, remainingAmount }: SupplyState): string {
    return formatAmount({ amount: remainingAmount, unit: supply.unit });
  }

  return {
    formatTotal,
    formatRemaining,
    formatName: (supply) => t(`names.${supply.kind}`, { amount: formatTotal(supply) }),
    listDetails(state) {
      const { discardDate, lotNumber } = state.supply;
      return [
        state.status === 'open' && t('amountLeft', { amount: formatRemaining(state) }),
        state.openedDate !== null && t('openedOn', { date: formatDate(state.openedDate) }),
        discardDate !== null && t('discardOn', { date: formatDate(discardDate) }),
        lotNumber !== '' && t('lot', { lotNumber }),
      ].filter((detail) => detail !== false);
    },
    joinDetails: (details) =>
      isNarrowLayout ? details.filter(Boolean).join('\n') : joinLabels(details),
    formatCombinedRemaining(states) {
      const amounts = sumRemainingAmounts(states, today).map(formatAmount);
      return amounts.length > 0
        ? t('amountLeft', { amount: formatList(amounts) })
        : t('nothingLeft');
    },
  };
}
