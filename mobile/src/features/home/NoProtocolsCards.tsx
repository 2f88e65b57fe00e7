import { router } from 'expo-router';
import FileUp from 'lucide-react-native/icons/file-up';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Entrance, ListCard, ListRow, StatusCard } from '../../design';
import { LevelIllustration } from '../levels/LevelIllustration';

export function NoProtocolsCards(): ReactNode {
  const { t } = useTranslation(['home', 'doseLog']);
  return (
    <>
      <Entrance>
        <StatusCard
          illustration={<LevelIllustration />}
          title={t('empty.title')}
          message={t('empty.message')}
          action={{
            label: t('empty.createProtocol'),
            onPress: () => router.push('/protocols/new'),
          }}
          secondaryAction={{ label: t('doseLog:title'), onPress: () => router.push('/log-dose') }}
        />
      </Entrance>
      <Entrance index={1}>
        <ListCard>
          <ListRow
            icon={FileUp}
            title={t('empty.importTitle')}
            description={t('empty.importDescription')}
            onPress={() => router.push('/import')}
          />
        </ListCard>
      </Entrance>
    </>
  );
}
