import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, spacing } from '../tokens';
import { Button, type Action } from './Button';
import { Row } from './Layout';
import { Text } from './Text';

export function SectionHeader({ title, action }: { title: string; action?: Action }): ReactNode {
  return (
    <Row justify="space-between" gap="md" style={styles.header}>
      <Text role="heading" variant="cardTitle" style={styles.title}>
        {title}
      </Text>
      {action && <Button {...action} variant="text" size="small" />}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: MIN_TOUCH_SIZE, marginBottom: -spacing.sm, paddingHorizontal: spacing.xs },
  title: { paddingVertical: spacing.sm },
});
