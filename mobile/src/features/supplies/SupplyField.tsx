import {
  findSupplyMismatch,
  groupIdenticalSupplies,
  type DatedDose,
  type SupplyState,
} from '@halflight/core/supplies';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, SelectField, type Option } from '../../design';
import { joinLabels } from '../../i18n/labels';
import { useFormatters, useRegionalSettings } from '../../runtime';
import { LabelCheckBanner } from './labelCheck';
import { readSupplyOptions, resolveSupplyId, type LogKey, type SupplyChoice } from './supplyChoice';
import { useSupplyQuery } from './supplyQueries';
import { useSupplyFormatters } from './useSupplyFormatters';

interface SupplyFieldProps extends LogKey {
  /** Distinguishes the fields when the form has several compounds. */
  compoundName: string | null;
  /** Null while the form has no valid amount. */
  dose: DatedDose | null;
  value: SupplyChoice;
  onChange: (choice: SupplyChoice) => void;
}

/** Selects the supply of a log. Renders nothing for a compound without one, and never blocks saving. */
export function SupplyField({
  logId,
  compoundId,
  compoundName,
  dose,
  value,
  onChange,
}: SupplyFieldProps): ReactNode {
  const { t } = useTranslation('supplies');
  const { timeZone } = useRegionalSettings();
  const { formatName, formatRemaining, listDetails } = useSupplyFormatters();
  const { states, storedSupplyId } = useSupplyQuery(
    ['supplyOptions', logId, compoundId],
    (database) => readSupplyOptions(database, { logId, compoundId }),
  );
  if (states.length === 0) return null;

  const supplyId = resolveSupplyId(value, states, dose, timeZone);
  const selectedState = states.find(({ supply }) => supply.id === supplyId);
  const isOpening = selectedState?.status === 'unopened' && supplyId !== storedSupplyId;

  const options = groupIdenticalSupplies(states).map(
    ({ state, supplyIds }): Option<string | null> => ({
      value: supplyIds.find((id) => id === supplyId) ?? state.supply.id,
      label: formatName(state.supply),
      description: joinLabels([
        state.status === 'unopened' && t('unopenedCount', { count: supplyIds.length }),
        state.status === 'finished' && t('status.finished'),
        ...listDetails(state),
      ]),
    }),
  );

  function getHint(): string | undefined {
    if (!selectedState) {
      if (value !== 'automatic') return undefined;
      return t(dose ? 'field.noMatchHint' : 'field.noAmountHint');
    }
    if (isOpening) return t('field.openingHint');
    if (supplyId === storedSupplyId) return undefined;
    return t('field.remainingHint', { amount: formatRemaining(selectedState) });
  }

  return (
    <>
      <SelectField
        label={
          compoundName === null ? t('field.label') : t('field.labelFor', { compound: compoundName })
        }
        options={[...options, { value: null, label: t('field.none') }]}
        value={selectedState?.supply.id ?? null}
        onChange={(id) => onChange({ supplyId: id })}
        hint={getHint()}
      />
      {selectedState && dose && <MismatchBanner state={selectedState} dose={dose} />}
      {isOpening && <LabelCheckBanner supply={selectedState.supply} />}
    </>
  );
}

function MismatchBanner({ state, dose }: { state: SupplyState; dose: DatedDose }): ReactNode {
  const { t } = useTranslation('supplies');
  const { formatUnit } = useFormatters();
  const { formatTotal, formatRemaining } = useSupplyFormatters();
  const mismatch = findSupplyMismatch(state, dose);
  if (mismatch === null) return null;

  return (
    <Banner
      tone={mismatch === 'otherUnit' ? 'neutral' : 'notice'}
      message={t(`field.mismatch.${mismatch}`, {
        unit: formatUnit(state.supply.unit),
        total: formatTotal(state.supply),
        remaining: formatRemaining(state),
      })}
    />
  );
}
