import { useState, type ReactNode } from 'react';
import { OptionSheet } from '../overlays/OptionSheet';
import { useIsNarrowLayout } from '../useIsNarrowLayout';
import { ListRow, type RowContentProps } from './ListRow';
import type { Option } from './SegmentedControl';

interface SelectRowProps<Value> extends RowContentProps {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A row that shows the selected option and opens a sheet to change it. */
export function SelectRow<Value>({
  options,
  value,
  onChange,
  ...content
}: SelectRowProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const isNarrow = useIsNarrowLayout();
  const selectedLabel = options.find((option) => option.value === value)?.label;
  const textProps = isNarrow
    ? { description: [content.description, selectedLabel].filter(Boolean).join('\n') }
    : { value: selectedLabel };

  return (
    <>
      <ListRow {...content} {...textProps} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <OptionSheet
          title={content.title}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
