import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '../themeContext';
import type { ColorName } from '../themes';
import { MIN_TOUCH_SIZE, radii } from '../tokens';
import { Touchable } from './Touchable';

type IconButtonVariant = 'surface' | 'plain' | 'inset' | 'primary' | 'destructive' | 'onGradient';

const VARIANT_COLORS: Record<
  IconButtonVariant,
  { background: ColorName | null; foreground: ColorName }
> = {
  surface: { background: 'card', foreground: 'text' },
  plain: { background: null, foreground: 'text' },
  inset: { background: 'inset', foreground: 'text' },
  primary: { background: 'accent', foreground: 'onAccent' },
  destructive: { background: 'dangerTint', foreground: 'danger' },
  onGradient: { background: 'gradientControl', foreground: 'onGradient' },
};

interface IconButtonProps {
  icon: LucideIcon;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  variant?: IconButtonVariant;
}

export function IconButton({
  icon: Icon,
  label,
  onPress,
  variant = 'surface',
}: IconButtonProps): ReactNode {
  const { colors } = useTheme();
  const { background, foreground } = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.button, background && { backgroundColor: colors[background] }]}
    >
      <Icon size={21} color={colors[foreground]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
