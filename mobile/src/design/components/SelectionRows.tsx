import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { createThemedStyles, useTheme } from '../themeContext';
import { radii } from '../tokens';
import { useHasLargeText } from '../useHasLargeText';
import { RowContent, rowStyles, type RowContentProps } from './ListRow';
import { Touchable } from './Touchable';

const SWITCH_THUMB_TRAVEL = 20;

interface ToggleRowProps extends RowContentProps {
  value: boolean;
  onChange: (value: boolean) => void;
  /** Defaults to the title. */
  accessibilityLabel?: string;
}

export function SwitchRow({ value, onChange, ...rowProps }: ToggleRowProps): ReactNode {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? SWITCH_THUMB_TRAVEL : 0, { duration: 160 }) }],
  }));
  return (
    <SelectionRow role="switch" isChecked={value} onPress={() => onChange(!value)} {...rowProps}>
      <View style={[styles.switchTrack, value && styles.filled]}>
        <Animated.View style={[styles.switchThumb, thumbStyle]} />
      </View>
    </SelectionRow>
  );
}

export function CheckboxRow({ value, onChange, ...rowProps }: ToggleRowProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <SelectionRow role="checkbox" isChecked={value} onPress={() => onChange(!value)} {...rowProps}>
      <View style={[styles.checkbox, value && styles.filled]}>
        {value && <Check size={16} strokeWidth={3} color={colors.onAccent} />}
      </View>
    </SelectionRow>
  );
}

interface RadioRowProps extends RowContentProps {
  isSelected: boolean;
  onSelect: () => void;
}

export function RadioRow({ isSelected, onSelect, ...content }: RadioRowProps): ReactNode {
  return (
    <SelectionRow role="radio" isChecked={isSelected} onPress={onSelect} {...content}>
      <RadioIndicator isSelected={isSelected} />
    </SelectionRow>
  );
}

interface SelectionRowProps extends RowContentProps {
  role: 'switch' | 'checkbox' | 'radio';
  isChecked: boolean;
  onPress: () => void;
  accessibilityLabel?: string;
  /** The indicator, which follows the text of a switch and precedes that of the other roles. */
  children: ReactNode;
}

function SelectionRow({
  role,
  isChecked,
  onPress,
  accessibilityLabel,
  children,
  ...content
}: SelectionRowProps): ReactNode {
  const hasLargeText = useHasLargeText();
  const isSwitch = role === 'switch';

  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel ?? content.title}
      accessibilityHint={content.description}
      aria-checked={isChecked}
      onPress={onPress}
      style={rowStyles.row}
    >
      {!isSwitch && children}
      <RowContent {...content}>
        {isSwitch && hasLargeText && <View style={rowStyles.stackedTrailing}>{children}</View>}
      </RowContent>
      {isSwitch && !hasLargeText && children}
    </Touchable>
  );
}

export function RadioIndicator({ isSelected }: { isSelected: boolean }): ReactNode {
  const styles = useStyles();
  return <View style={[styles.radio, isSelected && styles.selectedRadio]} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  switchTrack: {
    width: 50,
    height: 30,
    padding: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.outline,
  },
  switchThumb: {
    width: 26,
    height: 26,
    borderRadius: radii.pill,
    backgroundColor: colors.onGradient,
  },
  checkbox: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.secondary,
    borderRadius: radii.checkbox,
  },
  filled: { borderColor: colors.accent, backgroundColor: colors.accent },
  radio: {
    width: 22,
    height: 22,
    borderWidth: 2,
    borderColor: colors.secondary,
    borderRadius: radii.pill,
  },
  selectedRadio: { borderWidth: 7, borderColor: colors.accent },
}));
