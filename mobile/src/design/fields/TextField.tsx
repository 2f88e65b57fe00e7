import { useRef, useState, type ReactNode } from 'react';
import { Pressable, TextInput, type TextInputProps } from 'react-native';
import { Column, Row } from '../components/Layout';
import { getMaxFontScale, Text } from '../components/Text';
import { createThemedStyles, useTheme } from '../themeContext';
import { fontFamilies, typography } from '../tokens';
import { useHasLargeText } from '../useHasLargeText';
import { FieldContainer, useFieldStyles, type FieldProps } from './FieldContainer';

export interface TextFieldProps
  extends FieldProps, Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  /** A unit shown after the text. */
  suffix?: string;
  /** A control at the end of the field, or below the input at large text sizes. */
  accessory?: ReactNode;
  size?: 'regular' | 'large';
}

export function TextField({
  label,
  error,
  hint,
  suffix,
  accessory,
  size = 'regular',
  accessibilityLabel = label,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { colors, isDark } = useTheme();
  const fieldStyles = useFieldStyles();
  const styles = useStyles();
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const hasLargeText = useHasLargeText();
  const isLarge = size === 'large';

  return (
    <FieldContainer error={error} hint={hint}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => inputRef.current?.focus()}
        style={[
          fieldStyles.box,
          isLarge && fieldStyles.largeBox,
          isFocused && fieldStyles.focusedBox,
          error !== undefined && fieldStyles.invalidBox,
        ]}
      >
        <Column fill>
          <Text aria-hidden variant="caption" color="secondary">
            {label}
          </Text>
          <Row gap="xs">
            <TextInput
              ref={inputRef}
              aria-label={accessibilityLabel}
              accessibilityHint={error ?? hint}
              keyboardAppearance={isDark ? 'dark' : 'light'}
              maxFontSizeMultiplier={getMaxFontScale(isLarge ? 'title' : 'body')}
              placeholderTextColor={colors.secondary}
              cursorColor={colors.accent}
              onFocus={() => setIsFocused(true)}
              onBlur={() => setIsFocused(false)}
              style={[
                styles.input,
                isLarge && styles.largeInput,
                inputProps.multiline && styles.multilineInput,
                !inputProps.value && styles.emptyInput,
              ]}
              {...inputProps}
            />
            {suffix !== undefined && (
              <Text variant="label" color="secondary" style={styles.suffix}>
                {suffix}
              </Text>
            )}
          </Row>
          {hasLargeText && accessory ? <Row>{accessory}</Row> : null}
        </Column>
        {!hasLargeText && accessory}
      </Pressable>
    </FieldContainer>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // No lineHeight: iOS misaligns the text of a single-line input that has one.
  input: {
    flex: 1,
    minWidth: 0,
    padding: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
    color: colors.text,
    fontFamily: fontFamilies.bold,
    fontSize: typography.body.fontSize,
  },
  largeInput: { fontFamily: fontFamilies.extraBold, fontSize: typography.title.fontSize },
  multilineInput: { minHeight: 44, fontFamily: fontFamilies.medium, textAlignVertical: 'top' },
  emptyInput: { fontFamily: fontFamilies.medium },
  suffix: { flexShrink: 0 },
}));
