import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, DividedList } from '../../design';
import { useFormatters } from '../../runtime';

const INITIAL_ROW_COUNT = 3;
const PAGE_SIZE = 50;

interface PagedRowsProps<Item> {
  items: readonly Item[];
  /** Must return an element with a key. */
  renderRow: (item: Item, index: number) => ReactNode;
}

/** Renders a long list page by page, because it shares a scroll view with other sections. */
export function PagedRows<Item>({ items, renderRow }: PagedRowsProps<Item>): ReactNode {
  const { t } = useTranslation('dataImport');
  const { formatCount } = useFormatters();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  return (
    <DividedList>
      {items.slice(0, rowCount).map(renderRow)}
      {items.length > rowCount && (
        <Button
          variant="text"
          size="small"
          label={t('preview.showMore', { value: formatCount(items.length - rowCount) })}
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
    </DividedList>
  );
}
