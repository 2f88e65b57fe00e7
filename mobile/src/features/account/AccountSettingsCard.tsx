import { router } from 'expo-router';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { ListCard, ListRow, useTheme } from '../../design';
import { useSignOut } from './useSignOut';

export function AccountSettingsCard(): ReactNode {
  const { t } = useTranslation('account');
  const { colors } = useTheme();
  const { requestSignOut, isSyncing } = useSignOut();

  return (
    <ListCard>
      <ListRow
        icon={LogOut}
        title={t('signOut.title')}
        description={t(isSyncing ? 'signOut.syncing' : 'signOut.description')}
        trailing={isSyncing && <ActivityIndicator aria-hidden color={colors.accent} />}
        onPress={requestSignOut}
      />
      <ListRow
        icon={Trash}
        tone="danger"
        title={t('deletion.title')}
        description={t('deletion.description')}
        onPress={() => router.push('/delete-account')}
      />
    </ListCard>
  );
}
