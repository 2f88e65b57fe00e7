import { isVolumeUnit } from '@halflight/core/units';
import type { ReactNode } from 'react';
import type { FieldErrors } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner, TextField } from '../../design';
import { AmountRow } from '../forms';
import { changeEntryAmount, type EntryValues } from './doseFormValues';
import type { EntryProps } from './entryProps';

export interface AmountFieldsProps extends Pick<EntryProps, 'entry' | 'onChange'> {
  errors: FieldErrors<EntryValues> | undefined;
  /** Distinguishes the fields for screen readers when the form has several compounds. */
  compound: string | null;
  timeField: ReactNode;
}

export function AmountFields({
  entry,
  onChange,
  errors,
  compound,
  timeField,
}: AmountFieldsProps): ReactNode {
  const { t } = useTranslation(['doseLog', 'common', 'forms']);

  return (
    <>
      <AmountRow
        accessibilityLabel={compound === null ? undefined : t('amountOf', { compound })}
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
          <TextField
            label={t('forms:equivalentMg.label')}
            accessibilityLabel={compound === null ? undefined : t('equivalentMgOf', { compound })}
            hint={t('forms:equivalentMg.hint')}
            suffix={t('common:units.mg')}
            inputMode="decimal"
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
