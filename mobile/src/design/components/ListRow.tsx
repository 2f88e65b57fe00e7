import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { joinAccessibilityLabels, preventLabelBreaks } from '../../i18n/labels';
import { useTheme } from '../themeContext';
import type { ColorPair, Tone } from '../themes';
import { spacing } from '../tokens';
import { useHasLargeText } from '../useHasLargeText';
import { useIsNarrowLayout } from '../useIsNarrowLayout';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** The number of characters that fit a line of the narrowest row, at the default text size. */
const MIN_LINE_LENGTHS = { title: 15, description: 18 };

export interface RowContentProps {
  title: string;
  description?: string;
  icon?: LucideIcon;
  tone?: Tone | ColorPair;
}

interface ListRowProps extends RowContentProps {
  /** Rendered before the text, in place of an icon. */
  leading?: ReactNode;
  /** Secondary text at the end of the row. */
  value?: string;
  /** A Badge at the end of the row, or below the text in a narrow layout. */
  badge?: ReactNode;
  /** Rendered at the end of the row. It must not be a control when `onPress` is set. */
  trailing?: ReactNode;
  /** Makes the whole row a button, with a chevron unless `trailing` or `badge` ends it. */
  onPress?: () => void;
  /** Defaults to the title, description and value. */
  accessibilityLabel?: string;
  /** Rendered below the description. */
  children?: ReactNode;
}

/** At large text sizes, `value` and `trailing` move below the text, which needs the full width. */
export function ListRow({
  leading,
  value,
  badge,
  trailing,
  onPress,
  accessibilityLabel,
  children,
  ...contentProps
}: ListRowProps): ReactNode {
  const { colors } = useTheme();
  const hasLargeText = useHasLargeText();
  const isNarrow = useIsNarrowLayout();
  const stackedBadge = isNarrow && badge;
  const trailingContent = trailing ?? (!isNarrow && badge);
  const trailingStyle = hasLargeText ? rowStyles.stackedTrailing : rowStyles.trailing;
  const accessories = (
    <>
      {value !== undefined && (
        <Text
          variant="caption"
          color="secondary"
          align={hasLargeText ? undefined : 'right'}
          style={trailingStyle}
        >
          {value}
        </Text>
      )}
      {trailingContent ? <View style={trailingStyle}>{trailingContent}</View> : null}
    </>
  );
  const content = (
    <>
      {leading}
      <RowContent {...contentProps}>
        {children}
        {stackedBadge ? <View style={rowStyles.stackedTrailing}>{stackedBadge}</View> : null}
        {hasLargeText && accessories}
      </RowContent>
      {!hasLargeText && accessories}
    </>
  );
  if (!onPress) return <View style={rowStyles.row}>{content}</View>;

  const defaultLabel = joinAccessibilityLabels([
    contentProps.title,
    contentProps.description,
    value,
  ]);
  return (
    <Touchable
      aria-label={accessibilityLabel ?? defaultLabel}
      onPress={onPress}
      style={rowStyles.row}
    >
      {content}
      {!trailingContent && <ChevronRight size={20} color={colors.secondary} />}
    </Touchable>
  );
}

export function RowContent({
  title,
  description,
  icon,
  tone,
  children,
}: RowContentProps & { children?: ReactNode }): ReactNode {
  const hasLargeText = useHasLargeText();
  const { fontScale } = useWindowDimensions();
  return (
    <>
      {icon && !hasLargeText && <IconTile icon={icon} tone={tone} />}
      <View style={rowStyles.text}>
        <Text variant="bodyStrong">
          {preventLabelBreaks(title, MIN_LINE_LENGTHS.title / fontScale)}
        </Text>
        {description ? (
          <Text variant="caption" color="secondary">
            {preventLabelBreaks(description, MIN_LINE_LENGTHS.description / fontScale)}
          </Text>
        ) : null}
        {children}
      </View>
    </>
  );
}

export const rowStyles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 52,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
  trailing: { maxWidth: '42%' },
  stackedTrailing: { alignSelf: 'flex-start', maxWidth: '100%', marginTop: spacing.xs },
});
