import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import History from 'lucide-react-native/icons/rotate-ccw-clock';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, IconButton, Row, spacing, Text, useIsNarrowLayout } from '../../design';
import { capitalizeLabel } from '../../i18n/labels';
import { useFormatters, useToday } from '../../runtime';

const LINKS = [
  { name: 'history', icon: History },
  { name: 'reminders', icon: Bell },
  { name: 'settings', icon: Settings },
] as const;

export function HomeHeader(): ReactNode {
  const { t } = useTranslation(['home', 'common']);
  const { formatDate } = useFormatters();
  const today = useToday();
  const isNarrow = useIsNarrowLayout();

  return (
    <Row gap="sm">
      <Column fill style={styles.title}>
        <Text variant="caption" color="onGradient">
          {capitalizeLabel(formatDate(today, isNarrow ? 'weekdayMonthDay' : 'long'))}
        </Text>
        <Text role="heading" variant="title" color="onGradient">
          {t('common:today')}
        </Text>
      </Column>
      {LINKS.map(({ name, icon }) => (
        <IconButton
          key={name}
          icon={icon}
          variant="onGradient"
          label={t(`header.${name}`)}
          onPress={() => router.push(`/${name}`)}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ title: { paddingLeft: spacing.xs } });
