import { getAmountWarning } from '@halflight/core/schedule';
import type { Quantity } from '@halflight/core/units';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../design';
import { useFormatters } from '../../runtime';

interface AmountChangeWarningProps {
  entered: Quantity;
  planned: Quantity;
}

/** Flags a change large enough to be a wrong decimal mark or unit. Renders nothing otherwise. */
export function AmountChangeWarning({ entered, planned }: AmountChangeWarningProps): ReactNode {
  const { t } = useTranslation('schedule');
  const { formatAmount } = useFormatters();
  const warning = getAmountWarning(entered, planned);
  if (!warning) return null;
  const amounts = { entered: formatAmount(entered), planned: formatAmount(planned) };
  return <Banner message={t(`amountWarning.${warning}`, amounts)} />;
}
