import { FlashList } from '@shopify/flash-list';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton, spacing, StackScreen, type Action } from '../../design';
import { CardSegment } from '../history/CardSegment';

interface EntryListScreenProps<Entry> {
  title: string;
  entries: readonly Entry[];
  renderRow: (entry: Entry, index: number) => ReactNode;
  emptyState: ReactNode;
  /** Scrolls with the rows. */
  header?: ReactElement;
  addAction?: Action;
}

/** A virtualized list whose rows are drawn as one card. */
export function EntryListScreen<Entry extends { id: string }>({
  title,
  entries,
  renderRow,
  emptyState,
  header,
  addAction,
}: EntryListScreenProps<Entry>): ReactNode {
  const insets = useSafeAreaInsets();
  if (entries.length === 0) return <StackScreen title={title}>{emptyState}</StackScreen>;

  return (
    <StackScreen
      title={title}
      isScrollable={false}
      headerAction={addAction && <IconButton {...addAction} icon={Plus} variant="primary" />}
    >
      <FlashList
        data={entries}
        keyExtractor={({ id }) => id}
        // The default would keep a new first row above the visible area.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ ...styles.content, paddingBottom: insets.bottom + spacing.xl }}
        ListHeaderComponent={header}
        ListHeaderComponentStyle={styles.header}
        renderItem={({ item, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === entries.length - 1}>
            {renderRow(item, index)}
          </CardSegment>
        )}
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.xs, paddingHorizontal: spacing.lg },
  header: { paddingBottom: spacing.md },
});
