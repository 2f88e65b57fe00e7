import type { ReactNode } from 'react';
import { RadioList } from '../components/RadioList';
import type { Option } from '../components/SegmentedControl';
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
      <RadioList
        label={title}
        options={options}
        value={value}
        onChange={(selectedValue) => {
          onClose();
          onChange(selectedValue);
        }}
      />
    </Sheet>
  );
}
