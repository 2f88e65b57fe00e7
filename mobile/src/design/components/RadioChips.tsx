import type { ReactNode } from 'react';
import { Chip } from './Chip';
import { Row } from './Layout';

interface RadioChipsProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  values: readonly Value[];
  getLabel: (value: Value) => string;
  selectedValue: Value | null;
  onChange: (value: Value) => void;
}

/** A single-choice group of chips that wraps. */
export function RadioChips<Value extends string>({
  label,
  values,
  getLabel,
  selectedValue,
  onChange,
}: RadioChipsProps<Value>): ReactNode {
  return (
    <Row role="radiogroup" aria-label={label} wrap gap="sm">
      {values.map((value) => (
        <Chip
          key={value}
          role="radio"
          label={getLabel(value)}
          isSelected={value === selectedValue}
          onPress={() => onChange(value)}
        />
      ))}
    </Row>
  );
}
