import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Option } from '../components/SegmentedControl';
import { OptionSheet } from '../overlays/OptionSheet';
import type { FieldProps } from './FieldContainer';
import { PickerField } from './PickerField';

interface SelectFieldProps<Value> extends FieldProps {
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

export function SelectField<Value>({
  options,
  value,
  onChange,
  ...fieldProps
}: SelectFieldProps<Value>): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        {...fieldProps}
        valueText={options.find((option) => option.value === value)?.label ?? null}
        placeholder={t('choose')}
        icon={ChevronDown}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={fieldProps.label}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
