import { SUPPLY_KINDS } from '@halflight/core/records';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card, Chip, Column, PickerField, Row, Text } from '../../design';
import { CompoundPickerSheet } from '../compounds/CompoundPickerSheet';
import { FormTextField, NoteField, UnitButton } from '../forms';
import type { SupplyFormControl } from './supplyForm';

interface ControlProps {
  control: SupplyFormControl;
}

export function CompoundField({ control }: ControlProps): ReactNode {
  const { t } = useTranslation(['supplies', 'common']);
  const { field, fieldState } = useController({ control, name: 'compound' });
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        label={t('form.compound')}
        valueText={field.value?.name ?? null}
        placeholder={t('common:choose')}
        icon={ChevronDown}
        error={fieldState.error?.message}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <CompoundPickerSheet onSelect={field.onChange} onClose={() => setIsOpen(false)} />}
    </>
  );
}

export function KindAndAmountFields({ control }: ControlProps): ReactNode {
  const { t } = useTranslation('supplies');
  const { value: selectedKind, onChange: setKind } = useController({ control, name: 'kind' }).field;
  const { value: unit, onChange: setUnit } = useController({ control, name: 'unit' }).field;
  return (
    <>
      <Column gap="xs">
        <Row wrap gap="sm" role="radiogroup" aria-label={t('form.kind')}>
          {SUPPLY_KINDS.map((kind) => (
            <Chip
              key={kind}
              role="radio"
              label={t(`kinds.${kind}`)}
              isSelected={kind === selectedKind}
              onPress={() => setKind(kind)}
            />
          ))}
        </Row>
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
