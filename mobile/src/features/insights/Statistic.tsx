import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, radii, spacing, Text, useIsNarrowLayout } from '../../design';
import { joinAccessibilityLabels } from '../../i18n/labels';

export interface StatisticProps {
  label: string;
  /** The figure, or the reason why there is none when `isMissing`. */
  value: string;
  isMissing?: boolean;
  caption?: string;
}

export function Statistic({ label, value, isMissing = false, caption }: StatisticProps): ReactNode {
  const styles = useStyles();
  const isNarrowLayout = useIsNarrowLayout();
  return (
    <View
      accessible
      role="group"
      aria-label={joinAccessibilityLabels([label, value, caption])}
      style={[styles.tile, isNarrowLayout && styles.narrowTile]}
    >
      <Text variant="caption" color="secondary">
        {label}
      </Text>
      <Text variant={isMissing ? 'label' : 'bodyStrong'} color={isMissing ? 'secondary' : 'text'}>
        {value}
      </Text>
      {caption !== undefined && (
        <Text variant="caption" color="secondary">
          {caption}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    flexGrow: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.field,
    backgroundColor: colors.inset,
  },
  narrowTile: { paddingHorizontal: spacing.sm },
}));
