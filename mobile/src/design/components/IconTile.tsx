import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../themeContext';
import type { ColorPair, Tone } from '../themes';
import { radii } from '../tokens';

const ICON_SIZES = { medium: 20, large: 26 };

interface IconTileProps {
  icon: LucideIcon;
  tone?: Tone | ColorPair;
  size?: keyof typeof ICON_SIZES;
}

export function IconTile({
  icon: Icon,
  tone = 'accent',
  size = 'medium',
}: IconTileProps): ReactNode {
  const { tones } = useTheme();
  const { color, tint } = typeof tone === 'string' ? tones[tone] : tone;
  return (
    <View aria-hidden style={[styles.tile, styles[size], { backgroundColor: tint }]}>
      <Icon size={ICON_SIZES[size]} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
  medium: { width: 40, height: 40, borderRadius: radii.field },
  large: { width: 56, height: 56, borderRadius: 18 },
});
