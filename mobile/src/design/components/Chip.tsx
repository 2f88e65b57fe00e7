import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode, Ref } from 'react';
import { ScrollView } from 'react-native';
import { createThemedStyles, useTheme } from '../themeContext';
import { MIN_TOUCH_SIZE, radii, spacing } from '../tokens';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** "radio" selects one of several, "checkbox" any of several, and "button" runs an action. */
  role?: 'radio' | 'checkbox' | 'button';
  isSelected?: boolean;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  role = 'button',
  isSelected = false,
  icon,
  trailingIcon: TrailingIcon,
  accessibilityLabel = label,
}: ChipProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const Icon = role === 'checkbox' && isSelected ? Check : icon;
  const foreground = isSelected ? 'onAccent' : 'text';

  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selectedChip]}
    >
      {Icon && <Icon size={16} color={colors[foreground]} />}
      <Text variant="label" color={foreground}>
        {label}
      </Text>
      {TrailingIcon && <TrailingIcon size={16} color={colors[foreground]} />}
    </Touchable>
  );
}

interface ChipScrollerProps {
  ref?: Ref<ScrollView>;
  children: ReactNode;
}

/** One line of chips that scrolls through the page margins. */
export function ChipScroller({ ref, children }: ChipScrollerProps): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      ref={ref}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors, isDark }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    flexShrink: 1,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: isDark ? colors.outline : colors.border,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
  selectedChip: { borderColor: colors.accent, backgroundColor: colors.accent },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  scrollerContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
}));
