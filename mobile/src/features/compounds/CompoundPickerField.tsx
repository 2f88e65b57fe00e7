import type { Compound } from '@halflight/core/records';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PickerField, type FieldProps } from '../../design';
import { CompoundPickerSheet } from './CompoundPickerSheet';

interface CompoundPickerFieldProps extends FieldProps {
  compoundName: string | null;
  onChange: (compound: Compound) => void;
}

export function CompoundPickerField({
  compoundName,
  onChange,
  ...fieldProps
}: CompoundPickerFieldProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        {...fieldProps}
        valueText={compoundName}
        placeholder={t('choose')}
        icon={ChevronDown}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <CompoundPickerSheet onSelect={onChange} onClose={() => setIsOpen(false)} />}
    </>
  );
}
