import type { DoseUnit, WeightUnit } from '@halflight/core/units';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, PickerField, Row } from '../../design';
import { useFormatters } from '../../runtime';
import { CompoundPickerSheet } from '../compounds/CompoundPickerSheet';

/** No control has a default, because a preselected answer would be a guess. */
interface ControlProps<Value> {
  value: Value | undefined;
  onChange: (value: Value) => void;
}

export function UnitAnswer<Unit extends DoseUnit | WeightUnit>({
  units,
  value,
  onChange,
}: ControlProps<Unit> & { units: readonly Unit[] }): ReactNode {
  const { formatUnit } = useFormatters();
  return (
    <Row wrap gap="sm">
      {units.map((unit) => (
        <Chip
          key={unit}
          role="radio"
          label={formatUnit(unit)}
          isSelected={unit === value}
          onPress={() => onChange(unit)}
        />
      ))}
    </Row>
  );
}

export function CompoundAnswer({ value, onChange }: ControlProps<string>): ReactNode {
  const { t } = useTranslation(['dataImport', 'common']);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        label={t('questions.compound.label')}
        valueText={value ?? null}
        placeholder={t('common:choose')}
        icon={ChevronDown}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <CompoundPickerSheet
          onSelect={({ name }) => onChange(name)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
