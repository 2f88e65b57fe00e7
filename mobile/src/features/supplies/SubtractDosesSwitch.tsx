import type { ScheduledDose } from '@halflight/core/schedule';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { listActiveSupplies } from '../../db/supplyRepository';
import { ListCard, SwitchRow } from '../../design';
import { useSupplyQuery } from './supplyQueries';

interface SubtractDosesSwitchProps {
  doses: readonly ScheduledDose[];
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The supply field of doses that are logged in bulk. Renders nothing unless one of them has a supply. */
export function SubtractDosesSwitch({
  doses,
  ...switchProps
}: SubtractDosesSwitchProps): ReactNode {
  const { t } = useTranslation('supplies');
  const states = useSupplyQuery(['activeSupplies'], listActiveSupplies);
  const compoundIds = new Set(states.map(({ supply }) => supply.compoundId));
  if (!doses.some(({ compoundId }) => compoundIds.has(compoundId))) return null;

  return (
    <ListCard>
      <SwitchRow
        {...switchProps}
        title={t('missedDoses.title')}
        description={t('missedDoses.description')}
      />
    </ListCard>
  );
}
