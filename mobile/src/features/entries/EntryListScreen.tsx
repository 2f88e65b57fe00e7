import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  CardSegment,
  IconButton,
  ScreenList,
  spacing,
  StackScreen,
  type Action,
} from '../../design';
import { FirstPullGate } from '../sync/FirstPullGate';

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
  if (entries.length === 0) {
    return (
      <StackScreen title={title}>
        <FirstPullGate>{emptyState}</FirstPullGate>
      </StackScreen>
    );
  }

  return (
    <StackScreen
      title={title}
      isScrollable={false}
      headerAction={addAction && <IconButton {...addAction} icon={Plus} variant="primary" />}
    >
      <ScreenList
        data={entries}
        keyExtractor={({ id }) => id}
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

const styles = StyleSheet.create({ header: { paddingBottom: spacing.md } });
