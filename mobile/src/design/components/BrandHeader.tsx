import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../tokens';
import { Column } from './Layout';
import { Logo } from './Logo';
import { Text } from './Text';

interface BrandHeaderProps {
  title: string;
  subtitle: string;
  size?: 'large' | 'small';
}

/** The logo, a title and a subtitle, for the top of a GradientScreen. */
export function BrandHeader({ title, subtitle, size = 'large' }: BrandHeaderProps): ReactNode {
  const isLarge = size === 'large';
  return (
    <Column align="center" gap="xs" style={styles[size]}>
      <Logo size={isLarge ? 104 : 64} color="onGradient" />
      <Text role="heading" variant={isLarge ? 'figure' : 'title'} color="onGradient" align="center">
        {title}
      </Text>
      <Text color="onGradient" align="center">
        {subtitle}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  large: { paddingTop: spacing.xxl, paddingBottom: spacing.xl },
  small: { paddingBottom: spacing.md },
});
