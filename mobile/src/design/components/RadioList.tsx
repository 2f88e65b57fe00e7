import type { ReactNode } from 'react';
import { View } from 'react-native';
import { DividedList } from './Card';
import type { Option } from './SegmentedControl';
import { RadioRow } from './SelectionRows';

interface RadioListProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

export function RadioList<Value>({
  label,
  options,
  value,
  onChange,
}: RadioListProps<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label}>
      <DividedList>
        {options.map((option, index) => (
          <RadioRow
            key={index}
            title={option.label}
            description={option.description}
            isSelected={option.value === value}
            onSelect={() => onChange(option.value)}
          />
        ))}
      </DividedList>
    </View>
  );
}
