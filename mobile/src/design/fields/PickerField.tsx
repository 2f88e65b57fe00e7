import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { joinAccessibilityLabels } from '../../i18n/labels';
import { Column } from '../components/Layout';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { useTheme } from '../themeContext';
import { FieldContainer, useFieldStyles, type FieldProps } from './FieldContainer';

export interface PickerFieldProps extends FieldProps {
  /** Null shows `placeholder`. */
  valueText: string | null;
  placeholder: string;
  onPress: () => void;
  icon?: LucideIcon;
  size?: 'regular' | 'large';
}

/** A field whose value is chosen elsewhere, such as in a sheet or a date picker. */
export function PickerField({
  label,
  error,
  hint,
  valueText,
  placeholder,
  onPress,
  icon: Icon,
  size,
}: PickerFieldProps): ReactNode {
  const { colors } = useTheme();
  const fieldStyles = useFieldStyles();
  const text = valueText ?? placeholder;
  const isEmpty = valueText === null;
  const isLarge = size === 'large';

  return (
    <FieldContainer error={error} hint={hint}>
      <Touchable
        aria-label={joinAccessibilityLabels([label, text])}
        accessibilityHint={error ?? hint}
        onPress={onPress}
        style={[
          fieldStyles.box,
          isLarge && fieldStyles.largeBox,
          error !== undefined && fieldStyles.invalidBox,
        ]}
      >
        <Column fill>
          <Text variant="caption" color="secondary">
            {label}
          </Text>
          <Column justify="center" style={isLarge && styles.largeValue}>
            <Text
              variant={isEmpty ? 'body' : 'bodyStrong'}
              color={isEmpty ? 'secondary' : 'text'}
              style={isLarge && styles.largeValueText}
            >
              {text}
            </Text>
          </Column>
        </Column>
        {Icon && <Icon size={18} color={colors.secondary} />}
      </Touchable>
    </FieldContainer>
  );
}

// One line and two both take the height of a large TextField's input, so adjacent fields align.
const styles = StyleSheet.create({
  largeValue: { minHeight: 40, marginVertical: -1 },
  largeValueText: { lineHeight: 20 },
});
