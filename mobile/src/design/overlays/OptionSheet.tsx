import type { ReactNode } from 'react';
import { View } from 'react-native';
import { DividedList } from '../components/Card';
import type { Option } from '../components/SegmentedControl';
import { RadioRow } from '../components/SelectionRows';
import { Sheet } from './Sheet';

interface OptionSheetProps<Value> {
  title: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  onClose: () => void;
}

/** A single-choice list that closes on selection. */
export function OptionSheet<Value>({
  title,
  options,
  value,
  onChange,
  onClose,
}: OptionSheetProps<Value>): ReactNode {
  return (
    <Sheet title={title} onClose={onClose}>
      <View role="radiogroup" aria-label={title}>
        <DividedList>
          {options.map((option, index) => (
            <RadioRow
              key={index}
              title={option.label}
              description={option.description}
              isSelected={option.value === value}
              onSelect={() => {
                onClose();
                onChange(option.value);
              }}
            />
          ))}
        </DividedList>
      </View>
    </Sheet>
  );
}
