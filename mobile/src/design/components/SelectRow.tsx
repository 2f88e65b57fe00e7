import { useState, type ReactNode } from 'react';
import { joinAccessibilityLabels } from '../../i18n/labels';
import { OptionSheet } from '../overlays/OptionSheet';
import { useIsNarrowLayout } from '../useIsNarrowLayout';
import { ListRow, type RowContentProps } from './ListRow';
import type { Option } from './SegmentedControl';
import { Text } from './Text';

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

  return (
    <>
      <ListRow
        {...content}
        value={isNarrow ? undefined : selectedLabel}
        accessibilityLabel={joinAccessibilityLabels([
          content.title,
          content.description,
          selectedLabel,
        ])}
        onPress={() => setIsOpen(true)}
      >
        {isNarrow && (
          <Text variant="captionStrong" color="accent">
            {selectedLabel}
          </Text>
        )}
      </ListRow>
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
