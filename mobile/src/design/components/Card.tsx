import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { createThemedStyles } from '../themeContext';
import { radii, spacing } from '../tokens';
import { Touchable } from './Touchable';

/** Stacks its children with a gap of 12. */
export function Card({ style, ...viewProps }: ViewProps): ReactNode {
  const styles = useStyles();
  return <View style={[styles.card, style]} {...viewProps} />;
}

interface TouchableCardProps extends Pick<ViewProps, 'style' | 'children'> {
  accessibilityLabel: string;
  onPress: () => void;
}

export function TouchableCard({
  accessibilityLabel,
  onPress,
  style,
  children,
}: TouchableCardProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable aria-label={accessibilityLabel} onPress={onPress} style={[styles.card, style]}>
      {children}
    </Touchable>
  );
}

/** A card of rows with a divider between each two. */
export function ListCard({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <Card style={styles.listCard}>
      <DividedList>{children}</DividedList>
    </Card>
  );
}

export function DividedList({ children }: { children: ReactNode }): ReactNode {
  return (
    <View>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <Divider />}
            {child}
          </Fragment>
        ))}
    </View>
  );
}

export function Divider(): ReactNode {
  const styles = useStyles();
  return <View style={styles.divider} />;
}

const useStyles = createThemedStyles(({ colors, elevation }) => ({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.card,
    ...elevation,
  },
  listCard: { paddingVertical: spacing.xs },
  divider: { height: 1, backgroundColor: colors.border },
}));
