import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { useTheme } from '../themeContext';
import type { ColorName } from '../themes';
import { typography, type TextVariant } from '../tokens';

const MAX_FONT_SCALE = 2;

/** Display sizes scale less than body text, as the system's own large titles do. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  figure: 1.4,
  title: 1.4,
  heading: 1.6,
};

export function getMaxFontScale(variant: TextVariant): number {
  return MAX_FONT_SCALES[variant] ?? MAX_FONT_SCALE;
}

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}: TextProps): ReactNode {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align, flexShrink: 1 },
        style,
      ]}
      {...textProps}
    />
  );
}
