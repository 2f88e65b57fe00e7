import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { createThemedStyles, useTheme } from '../themeContext';
import { radii } from '../tokens';
import { RowContent, rowStyles, type RowContentProps } from './ListRow';
import { Touchable } from './Touchable';

const SWITCH_THUMB_TRAVEL = 20;

interface ToggleRowProps extends RowContentProps {
  value: boolean;
  onChange: (value: boolean) => void;
  /** Defaults to the title. */
  accessibilityLabel?: string;
}

export function SwitchRow({
  value,
  onChange,
  accessibilityLabel,
  ...content
}: ToggleRowProps): ReactNode {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? SWITCH_THUMB_TRAVEL : 0, { duration: 160 }) }],
  }));
  return (
    <Touchable
      role="switch"
      aria-label={accessibilityLabel ?? content.title}
      accessibilityHint={content.description}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={rowStyles.row}
    >
      <RowContent {...content} />
      <View style={[styles.switchTrack, value && styles.filled]}>
        <Animated.View style={[styles.switchThumb, thumbStyle]} />
      </View>
    </Touchable>
  );
}

export function CheckboxRow({
  value,
  onChange,
  accessibilityLabel,
  ...content
}: ToggleRowProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Touchable
      role="checkbox"
      aria-label={accessibilityLabel ?? content.title}
      accessibilityHint={content.description}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={rowStyles.row}
    >
      <View style={[styles.checkbox, value && styles.filled]}>
        {value && <Check size={16} strokeWidth={3} color={colors.onAccent} />}
      </View>
      <RowContent {...content} />
    </Touchable>
  );
}

interface RadioRowProps extends RowContentProps {
  isSelected: boolean;
  onSelect: () => void;
}

export function RadioRow({ isSelected, onSelect, ...content }: RadioRowProps): ReactNode {
  return (
    <Touchable
      role="radio"
      aria-label={content.title}
      accessibilityHint={content.description}
      aria-checked={isSelected}
      onPress={onSelect}
      style={rowStyles.row}
    >
      <RadioIndicator isSelected={isSelected} />
      <RowContent {...content} />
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
