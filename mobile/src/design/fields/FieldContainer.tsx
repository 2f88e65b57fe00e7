import type { ReactNode } from 'react';
import { Column } from '../components/Layout';
import { Text } from '../components/Text';
import { createThemedStyles } from '../themeContext';
import { radii, spacing } from '../tokens';
import { FieldError } from './FieldError';

export interface FieldProps {
  label: string;
  error?: string;
  /** Shown under the field while it has no error. */
  hint?: string;
}

export function FieldContainer({
  error,
  hint,
  children,
}: Omit<FieldProps, 'label'> & { children: ReactNode }): ReactNode {
  const styles = useFieldStyles();
  return (
    <Column gap="xs">
      {children}
      <FieldError message={error} />
      {hint !== undefined && error === undefined && (
        <Text variant="caption" color="secondary" style={styles.hint}>
          {hint}
        </Text>
      )}
    </Column>
  );
}

export const useFieldStyles = createThemedStyles(({ colors }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: 60,
    paddingHorizontal: 11,
    paddingVertical: 7,
    borderWidth: 1.5,
    borderColor: colors.inset,
    borderRadius: radii.field,
    backgroundColor: colors.inset,
  },
  largeBox: { minHeight: 72 },
  focusedBox: { borderColor: colors.accent },
  invalidBox: { borderColor: colors.danger },
  hint: { paddingHorizontal: spacing.xs },
}));
