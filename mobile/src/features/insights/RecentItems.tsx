import { useState, type ReactNode } from 'react';
import { Button } from '../../design';

const INITIAL_COUNT = 2;
const PAGE_SIZE = 12;

interface RecentItemsProps<Item> {
  /** Oldest first. */
  items: readonly Item[];
  renderItem: (item: Item) => ReactNode;
  showEarlierLabel: string;
}

/** Renders the newest items first, and earlier ones a page at a time. */
export function RecentItems<Item>({
  items,
  renderItem,
  showEarlierLabel,
}: RecentItemsProps<Item>): ReactNode {
  const [visibleCount, setVisibleCount] = useState(INITIAL_COUNT);
  return (
    <>
      {items.slice(-visibleCount).toReversed().map(renderItem)}
      {items.length > visibleCount && (
        <Button
          label={showEarlierLabel}
          variant="tinted"
          size="small"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
