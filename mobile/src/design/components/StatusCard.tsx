import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme } from '../themeContext';
import type { ColorPair, Tone } from '../themes';
import { spacing } from '../tokens';
import { Button, type Action } from './Button';
import { Card } from './Card';
import { IconTile } from './IconTile';
import { Column } from './Layout';
import { Text } from './Text';

interface StatusCardProps {
  title: string;
  message?: string;
  icon?: LucideIcon;
  tone?: Tone | ColorPair;
  /** Full-width artwork above the title. */
  illustration?: ReactNode;
  isBusy?: boolean;
  action?: Action;
  secondaryAction?: Action;
}

/** The empty, loading or failure state of a screen. */
export function StatusCard({
  title,
  message,
  icon,
  tone,
  illustration,
  isBusy,
  action,
  secondaryAction,
}: StatusCardProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Card style={styles.card}>
      {illustration}
      <Column align="center" gap="md">
        {isBusy && <ActivityIndicator aria-label={title} size="large" color={colors.accent} />}
        {icon && <IconTile icon={icon} tone={tone} size="large" />}
        <Column gap="xs">
          <Text role="heading" variant="heading" align="center">
            {title}
          </Text>
          {message !== undefined && (
            <Text color="secondary" align="center">
              {message}
            </Text>
          )}
        </Column>
      </Column>
      {(action ?? secondaryAction) && (
        <Column gap="sm">
          {action && <Button {...action} />}
          {secondaryAction && <Button {...secondaryAction} variant="tinted" />}
        </Column>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.lg, padding: spacing.xl } });
