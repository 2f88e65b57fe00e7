import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme } from '../themeContext';
import type { ColorName } from '../themes';
import { MIN_TOUCH_SIZE, radii, spacing } from '../tokens';
import { useHasLargeText } from '../useHasLargeText';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'tinted' | 'neutral' | 'destructive' | 'surface' | 'text';

const VARIANT_COLORS: Record<
  ButtonVariant,
  { background: ColorName | null; foreground: ColorName }
> = {
  primary: { background: 'accent', foreground: 'onAccent' },
  tinted: { background: 'accentTint', foreground: 'accent' },
  neutral: { background: 'inset', foreground: 'secondary' },
  destructive: { background: 'dangerTint', foreground: 'danger' },
  surface: { background: 'card', foreground: 'accent' },
  text: { background: null, foreground: 'accent' },
};

/** A labelled callback, as accepted by components that render a button for their caller. */
export interface Action {
  label: string;
  onPress: () => void;
  icon?: LucideIcon;
  /** Replaces `label` for screen readers when the visible text needs its context, as "Edit" does. */
  accessibilityLabel?: string;
}

interface ButtonProps extends Action {
  variant?: ButtonVariant;
  size?: 'large' | 'small';
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
}

export function Button({
  label,
  onPress,
  icon: Icon,
  accessibilityLabel = label,
  variant = 'primary',
  size = 'large',
  isBusy = false,
}: ButtonProps): ReactNode {
  const { colors, elevation } = useTheme();
  const { background, foreground } = VARIANT_COLORS[variant];
  const hasLargeText = useHasLargeText();

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={onPress}
      style={[
        styles.button,
        styles[size],
        background ? { backgroundColor: colors[background] } : styles.text,
        variant === 'surface' && elevation,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {Icon && !isBusy && !hasLargeText && (
        <Icon size={18} color={colors[foreground]} style={styles.icon} />
      )}
      <Text variant={size === 'large' ? 'bodyStrong' : 'label'} color={foreground} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
  },
  large: { minHeight: 52, paddingHorizontal: spacing.md },
  small: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: spacing.lg },
  text: { paddingHorizontal: 0 },
  icon: { flexShrink: 0 },
});
