import { Chip, Column, Row, Text } from '@halflight/mobile/src/design';
import { useState, type ReactNode } from 'react';

interface ChoiceGroupProps<Value> {
  label: string;
  hint?: string;
  values: readonly Value[];
  initialValue: Value;
  onChange: (value: Value) => void;
}

export function ChoiceGroup<Value extends string>({
  label,
  hint,
  values,
  initialValue,
  onChange,
}: ChoiceGroupProps<Value>): ReactNode {
  const [selectedValue, setSelectedValue] = useState(initialValue);

  function selectValue(value: Value): void {
    setSelectedValue(value);
    onChange(value);
  }

  return (
    <Column gap="sm">
      <Text variant="bodyStrong">{label}</Text>
      <Row wrap gap="sm" role="radiogroup" aria-label={label}>
        {values.map((value) => (
          <Chip
            key={value}
            role="radio"
            label={value}
            isSelected={value === selectedValue}
            onPress={() => selectValue(value)}
          />
        ))}
      </Row>
      {hint !== undefined && (
        <Text variant="caption" color="secondary">
          {hint}
        </Text>
      )}
    </Column>
  );
}
