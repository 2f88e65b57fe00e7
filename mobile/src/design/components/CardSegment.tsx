import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../themeContext';
import { radii, spacing } from '../tokens';
import { Divider } from './Card';

interface CardSegmentProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row of a virtualized list. Consecutive segments look like one ListCard. */
export function CardSegment({ isFirst, isLast, children }: CardSegmentProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.segment, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, isDark }) => ({
  segment: {
    paddingHorizontal: spacing.lg - 1,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: isDark ? colors.border : colors.card,
    backgroundColor: colors.card,
  },
  first: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
}));
