import { Children, isValidElement, type ReactNode } from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type ViewProps,
  type ViewStyle,
} from 'react-native';
import { spacing, type Spacing } from '../tokens';
import { useHasLargeText } from '../useHasLargeText';

interface FlexProps extends ViewProps {
  gap?: Spacing;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the remaining space of the parent. */
  fill?: boolean;
}

export function Column({ gap, align, justify, fill, style, ...viewProps }: FlexProps): ReactNode {
  const flexStyle = { gap: gap && spacing[gap], alignItems: align, justifyContent: justify };
  return <View style={[flexStyle, fill && styles.fill, style]} {...viewProps} />;
}

export function Row({
  align = 'center',
  wrap,
  style,
  ...flexProps
}: FlexProps & { wrap?: boolean }): ReactNode {
  return <Column align={align} style={[styles.row, wrap && styles.wrap, style]} {...flexProps} />;
}

/** Gives each child the same width, or stacks the children when the system text size is large. */
export function EqualColumns({
  gap = 'sm',
  children,
}: {
  gap?: Spacing;
  children: ReactNode;
}): ReactNode {
  const isStacked = useHasLargeText();
  return (
    <Column gap={gap} style={!isStacked && styles.row}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child) => (
          <View key={child.key} style={!isStacked && styles.fill}>
            {child}
          </View>
        ))}
    </Column>
  );
}

interface WrappingColumnProps {
  /** In points at the default text size. */
  minWidth: number;
  children: ReactNode;
}

/** A child of `Row wrap` that shares a line only while it gets `minWidth`. */
export function WrappingColumn({ minWidth, children }: WrappingColumnProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  return <View style={[styles.flexible, { flexBasis: minWidth * fontScale }]}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  fill: { flex: 1 },
  flexible: { flexGrow: 1, flexShrink: 1 },
});
