import { SUPPLY_KINDS } from '@halflight/core/records';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card, Column, RadioChips, Text } from '../../design';
import { CompoundPickerField } from '../compounds/CompoundPickerField';
import { FormTextField, NoteField, UnitButton } from '../forms';
import type { SupplyFormControl } from './supplyForm';

interface ControlProps {
  control: SupplyFormControl;
}

export function CompoundField({ control }: ControlProps): ReactNode {
  const { t } = useTranslation('supplies');
  const { field, fieldState } = useController({ control, name: 'compound' });
  return (
    <CompoundPickerField
      label={t('form.compound')}
      compoundName={field.value?.name ?? null}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}

export function KindAndAmountFields({ control }: ControlProps): ReactNode {
  const { t } = useTranslation('supplies');
  const { value: selectedKind, onChange: setKind } = useController({ control, name: 'kind' }).field;
  const { value: unit, onChange: setUnit } = useController({ control, name: 'unit' }).field;
  return (
    <>
      <Column gap="xs">
        <RadioChips
          label={t('form.kind')}
          values={SUPPLY_KINDS}
          getLabel={(kind) => t(`kinds.${kind}`)}
          selectedValue={selectedKind}
          onChange={setKind}
        />
        <Text variant="caption" color="secondary">
          {t(`form.kindHints.${selectedKind}`)}
        </Text>
      </Column>
      <FormTextField
        control={control}
        name="totalAmount"
        label={t('form.totalAmount')}
        hint={t('form.totalAmountHint')}
        size="large"
        inputMode="decimal"
        accessory={<UnitButton value={unit} onChange={setUnit} />}
      />
    </>
  );
}

export function LotAndNoteCard({ control }: ControlProps): ReactNode {
  const { t } = useTranslation(['supplies', 'common']);
  return (
    <Card>
      <FormTextField
        control={control}
        name="lotNumber"
        label={t('form.lotNumber')}
        placeholder={t('common:optional')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <NoteField control={control} name="note" />
    </Card>
  );
}
