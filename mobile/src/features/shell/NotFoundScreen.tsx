import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StackScreen, StatusCard } from '../../design';

/** Shown for an unknown route, and by any screen whose record is missing or deleted. */
export function NotFoundScreen(): ReactNode {
  const { t } = useTranslation('shell');
  return (
    <StackScreen title={t('notFound.header')}>
      <StatusCard
        icon={SearchX}
        tone="neutral"
        title={t('notFound.title')}
        message={t('notFound.message')}
        action={{ label: t('notFound.action'), onPress: () => router.dismissTo('/') }}
      />
    </StackScreen>
  );
}
