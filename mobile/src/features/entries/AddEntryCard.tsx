import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, IconTile, Text, TouchableCard, type ColorPair } from '../../design';
import { joinAccessibilityLabels } from '../../i18n/labels';

interface AddEntryCardProps {
  title: string;
  description: string;
  icon: LucideIcon;
  tone?: ColorPair;
  onPress: () => void;
}

export function AddEntryCard({
  title,
  description,
  icon,
  tone,
  onPress,
}: AddEntryCardProps): ReactNode {
  return (
    <TouchableCard
      accessibilityLabel={joinAccessibilityLabels([title, description])}
      onPress={onPress}
      style={styles.card}
    >
      <IconTile icon={icon} tone={tone} />
      <Column>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="caption" color="secondary">
          {description}
        </Text>
      </Column>
    </TouchableCard>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1 } });
