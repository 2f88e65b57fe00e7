import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card, spacing, Text } from '../../design';

/** Grows to the height of the card beside it. */
export function SummaryCard({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactNode {
  return (
    <Card style={styles.card}>
      <Text role="heading" variant="caption" color="secondary">
        {title}
      </Text>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1, gap: spacing.sm } });
