import { isVolumeUnit } from '@halflight/core/units';
import type { ReactNode } from 'react';
import type { FieldErrors } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../design';
import { AmountRow, EquivalentMgField } from '../forms';
import { changeEntryAmount, type EntryValues } from './doseFormValues';
import type { EntryProps } from './entryProps';

export interface AmountFieldsProps extends Pick<EntryProps, 'entry' | 'onChange'> {
  errors: FieldErrors<EntryValues> | undefined;
  /** Distinguishes the fields for screen readers when the form has several compounds. */
  compoundName: string | null;
  timeField: ReactNode;
}

export function AmountFields({
  entry,
  onChange,
  errors,
  compoundName,
  timeField,
}: AmountFieldsProps): ReactNode {
  const { t } = useTranslation('doseLog');

  return (
    <>
      <AmountRow
        accessibilityLabel={
          compoundName === null ? undefined : t('amountOf', { compound: compoundName })
        }
        size="large"
        amount={entry.amount}
        unit={entry.unit}
        onAmountChange={(amount) => onChange(changeEntryAmount(entry, { amount }))}
        onUnitChange={(unit) => onChange(changeEntryAmount(entry, { unit }))}
        error={errors?.amount?.message}
        timeField={timeField}
      />
      {isVolumeUnit(entry.unit) && (
        <>
          <EquivalentMgField
            accessibilityLabel={
              compoundName === null ? undefined : t('equivalentMgOf', { compound: compoundName })
            }
            value={entry.equivalentMg}
            onChangeText={(equivalentMg) =>
              onChange({ ...entry, equivalentMg, equivalentMgState: 'entered' })
            }
            error={errors?.equivalentMg?.message}
          />
          {entry.equivalentMgState === 'cleared' && <Banner message={t('equivalentMgCleared')} />}
        </>
      )}
    </>
  );
}
