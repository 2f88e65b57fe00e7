import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '../themeContext';
import type { Tone } from '../themes';
import { spacing } from '../tokens';
import { useAnnouncement } from '../useAnnouncement';
import { Button, type Action } from './Button';
import { Column, Row } from './Layout';
import { Text } from './Text';

const TONE_ICONS: Record<Tone, LucideIcon> = {
  accent: Info,
  neutral: Info,
  success: CircleCheck,
  notice: TriangleAlert,
  danger: CircleAlert,
};

interface BannerProps {
  message: string;
  title?: string;
  tone?: Tone;
  /** Screen readers announce an alert when it appears. Defaults to true for "notice" and "danger". */
  isAlert?: boolean;
  icon?: LucideIcon;
  action?: Action;
}

export function Banner({
  message,
  title,
  tone = 'notice',
  isAlert = tone === 'notice' || tone === 'danger',
  icon,
  action,
}: BannerProps): ReactNode {
  const { color, tint } = useTheme().tones[tone];
  const Icon = icon ?? TONE_ICONS[tone];
  useAnnouncement(isAlert ? (title ?? message) : null);

  return (
    <Row
      role={isAlert ? 'alert' : undefined}
      align="flex-start"
      gap="md"
      style={[styles.banner, { backgroundColor: tint }]}
    >
      <Icon size={20} color={color} />
      <Column fill align="flex-start">
        {title !== undefined && (
          <Text variant="label" style={{ color }}>
            {title}
          </Text>
        )}
        <Text variant="caption" style={styles.message}>
          {message}
        </Text>
        {action && (
          <Column style={styles.action}>
            <Button {...action} variant="surface" size="small" />
          </Column>
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md, borderRadius: 18 },
  message: { marginTop: 1 },
  action: { maxWidth: '100%', marginTop: spacing.sm },
});
