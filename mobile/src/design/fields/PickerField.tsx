import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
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
  const styles = useFieldStyles();
  const text = valueText ?? placeholder;
  const isEmpty = valueText === null;

  return (
    <FieldContainer error={error} hint={hint}>
      <Touchable
        aria-label={joinAccessibilityLabels([label, text])}
        accessibilityHint={error ?? hint}
        onPress={onPress}
        style={[
          styles.box,
          size === 'large' && styles.largeBox,
          error !== undefined && styles.invalidBox,
        ]}
      >
        <Column fill>
          <Text variant="caption" color="secondary">
            {label}
          </Text>
          <Text
            variant={isEmpty ? 'body' : 'bodyStrong'}
            color={isEmpty ? 'secondary' : 'text'}
            style={size === 'large' && styles.largeValue}
          >
            {text}
          </Text>
        </Column>
        {Icon && <Icon size={18} color={colors.secondary} />}
      </Touchable>
    </FieldContainer>
  );
}
