import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import {
  Column,
  createThemedStyles,
  IconTile,
  radii,
  Row,
  spacing,
  Text,
  useTheme,
} from '../../design';

export function NotificationPreview({ title, body }: { title: string; body: string }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Row accessible gap="md" style={styles.preview}>
      <IconTile icon={Bell} tone={{ color: colors.onAccent, tint: colors.accent }} />
      <Column fill>
        <Text variant="label">{title}</Text>
        <Text variant="caption" color="secondary">
          {body}
        </Text>
      </Column>
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  preview: { padding: spacing.md, borderRadius: radii.field, backgroundColor: colors.inset },
}));
