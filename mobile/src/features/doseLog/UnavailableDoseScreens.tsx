import { router } from 'expo-router';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { listRecordsByIds } from '../../db/recordRepository';
import { Banner, ListCard, StackScreen, StatusCard } from '../../design';
import { useDatabaseQuery } from '../../runtime';
import { NotFoundScreen } from '../shell/NotFoundScreen';
import { DoseLogRow } from './DoseLogRow';

export function MissingDoseScreen(): ReactNode {
  const { t } = useTranslation('doseLog');
  return (
    <StackScreen title={t('title')} dismissal="close">
      <StatusCard
        icon={CalendarOff}
        tone="neutral"
        title={t('opening.missingTitle')}
        message={t('opening.missingMessage')}
        action={{ label: t('opening.goHome'), onPress: () => router.dismissTo('/') }}
        secondaryAction={{
          label: t('opening.logAnother'),
          onPress: () => router.replace('/log-dose'),
        }}
      />
    </StackScreen>
  );
}

/** Shown instead of the form when several doses were requested and all of them are logged. */
export function LoggedDosesScreen({ logIds }: { logIds: readonly string[] }): ReactNode {
  const { t } = useTranslation('doseLog');
  const logs = useDatabaseQuery({
    queryKey: ['doseLogsByIds', logIds],
    tableNames: ['doseLog'],
    read: (database) => listRecordsByIds(database, 'doseLog', logIds),
  });
  if (logs.length === 0) return <NotFoundScreen />;

  return (
    <StackScreen title={t('groupTitle')} dismissal="close">
      <Banner
        tone="success"
        isAlert
        title={t('opening.allLoggedTitle')}
        message={t('opening.allLoggedMessage')}
      />
      <ListCard>
        {logs.map((log) => (
          <DoseLogRow key={log.id} log={log} />
        ))}
      </ListCard>
    </StackScreen>
  );
}
