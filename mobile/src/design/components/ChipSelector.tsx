import { useEffect, useRef, useState, type ReactNode } from 'react';
import { View, type ScrollView } from 'react-native';
import { Chip, ChipScroller } from './Chip';
import type { Option } from './SegmentedControl';

/** Keeps the end of the previous chip visible, which shows that the line scrolls. */
const SCROLL_MARGIN = 48;

interface ChipSelectorProps<Value> {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A single-choice line of chips that scrolls through the page margins to the selected one. */
export function ChipSelector<Value>({
  options,
  value,
  onChange,
}: ChipSelectorProps<Value>): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const [offsetsByIndex, setOffsetsByIndex] = useState<Record<number, number>>({});
  const selectedOffset = offsetsByIndex[options.findIndex((option) => option.value === value)];

  useEffect(() => {
    if (selectedOffset === undefined) return;
    scrollViewRef.current?.scrollTo({ x: Math.max(0, selectedOffset - SCROLL_MARGIN) });
  }, [selectedOffset]);

  function storeOffset(index: number, offset: number): void {
    setOffsetsByIndex((offsets) => ({ ...offsets, [index]: offset }));
  }

  return (
    <ChipScroller ref={scrollViewRef}>
      {options.map((option, index) => (
        <View key={index} onLayout={(event) => storeOffset(index, event.nativeEvent.layout.x)}>
          <Chip
            role="radio"
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        </View>
      ))}
    </ChipScroller>
  );
}
