import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../design';
import { useSyncStatus } from './useSyncStatus';

export function SyncSettingsRow(): ReactNode {
  const { t } = useTranslation('sync');
  const { icon, tone, title } = useSyncStatus();
  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={t('title')}
      description={title}
      onPress={() => router.push('/sync')}
    />
  );
}
