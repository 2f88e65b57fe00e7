import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../tokens';

/** The virtualized content of a StackScreen with `isScrollable={false}`. */
export function ScreenList<Item>(listProps: FlashListProps<Item>): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <FlashList
      // FlashList holds the scroll position by default, which would hide a new first row.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{
        paddingTop: spacing.xs,
        paddingHorizontal: spacing.lg,
        paddingBottom: insets.bottom + spacing.xl,
      }}
      {...listProps}
    />
  );
}
