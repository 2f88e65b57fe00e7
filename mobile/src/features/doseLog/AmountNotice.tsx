import { getAmountWarning } from '@halflight/core/schedule';
import type { DoseQuantity } from '@halflight/core/supplies';
import { convertAmount, getEffectiveQuantity, type Quantity } from '@halflight/core/units';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../design';
import { useFormatters } from '../../runtime';
import { useReferenceDoseQuery } from './doseFormQueries';
import type { EntryProps } from './entryProps';

interface AmountNoticeProps extends Pick<EntryProps, 'link' | 'time'> {
  compoundId: string;
  quantity: DoseQuantity | null;
}

/** Compares the entered amount with the user's own plan. It never blocks saving. */
export function AmountNotice({ compoundId, quantity, link, time }: AmountNoticeProps): ReactNode {
  const { t } = useTranslation('doseLog');
  const { formatAmount } = useFormatters();
  const referenceDose = useReferenceDoseQuery(compoundId, time);
  const dose = link.dose ?? link.alreadyTakenDose ?? link.earlyDose ?? referenceDose;
  if (dose?.hasConflict) return <Banner message={t('warnings.conflict')} />;
  if (!dose) return null;

  const plannedAmountBanner = link.dose && (
    <Banner
      tone="neutral"
      message={t('warnings.differentAmount', { planned: formatAmount(dose) })}
    />
  );
  if (!quantity) return plannedAmountBanner;

  function describeWarning(entered: Quantity, planned: Quantity): string | null {
    const warning = getAmountWarning(entered, planned);
    return (
      warning &&
      t(`warnings.${warning}`, { entered: formatAmount(entered), planned: formatAmount(planned) })
    );
  }

  const warningMessage =
    describeWarning(quantity, dose) ??
    describeWarning(getEffectiveQuantity(quantity), getEffectiveQuantity(dose));
  if (warningMessage) return <Banner title={t('warnings.amountTitle')} message={warningMessage} />;

  // Relinking never changes the amount, so a pre-filled one can belong to another stage.
  return convertAmount(quantity, dose.unit) === dose.amount ? null : plannedAmountBanner;
}
