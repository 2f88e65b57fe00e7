import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card, spacing, Text } from '../../design';

/** A half-width card that grows to the height of its neighbor. */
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
