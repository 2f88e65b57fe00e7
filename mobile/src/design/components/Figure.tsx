import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { typography } from '../tokens';
import { Text } from './Text';

interface FigureProps {
  value: string;
  unit?: string;
  variant?: 'figure' | 'title' | 'heading';
}

/** A large number followed by its unit, which screen readers and tests read as one text. */
export function Figure({ value, unit, variant = 'figure' }: FigureProps): ReactNode {
  return (
    <Text variant={variant}>
      {value}
      {unit !== undefined && (
        <>
          {' '}
          <Text variant={variant} color="secondary" style={styles.unit}>
            {unit}
          </Text>
        </>
      )}
    </Text>
  );
}

// The unit keeps the figure's line height, because Android applies a nested one to the whole line.
const styles = StyleSheet.create({
  unit: {
    fontFamily: typography.bodyStrong.fontFamily,
    fontSize: typography.bodyStrong.fontSize,
    letterSpacing: 0,
  },
});
