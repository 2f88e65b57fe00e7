import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../themeContext';
import type { Tone } from '../themes';
import { radii, spacing } from '../tokens';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
}

export function Badge({ label, tone = 'neutral', icon: Icon }: BadgeProps): ReactNode {
  const { color, tint } = useTheme().tones[tone];
  return (
    <View style={styles.container}>
      <View style={[styles.badge, { backgroundColor: tint }]}>
        {Icon && <Icon size={14} color={color} style={styles.icon} />}
        <Text variant="micro" style={{ color }}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Keeps the badge at its content width in both a row and a column.
  container: { flexDirection: 'row', flexShrink: 1 },
  badge: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.field,
  },
  icon: { flexShrink: 0 },
});
