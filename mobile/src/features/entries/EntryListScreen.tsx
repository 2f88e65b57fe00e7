import { FlashList } from '@shopify/flash-list';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  createThemedStyles,
  Divider,
  IconButton,
  radii,
  spacing,
  StackScreen,
  type Action,
} from '../../design';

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
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  if (entries.length === 0) return <StackScreen title={title}>{emptyState}</StackScreen>;

  const lastIndex = entries.length - 1;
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
          <View
            style={[
              styles.row,
              index === 0 && styles.firstRow,
              index === lastIndex && styles.lastRow,
            ]}
          >
            {index > 0 && <Divider />}
            {renderRow(item, index)}
          </View>
        )}
      />
    </StackScreen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: { paddingTop: spacing.xs, paddingHorizontal: spacing.lg },
  header: { paddingBottom: spacing.md },
  row: { paddingHorizontal: spacing.lg, backgroundColor: colors.card },
  firstRow: {
    paddingTop: spacing.xs,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastRow: {
    paddingBottom: spacing.xs,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
}));
