import { FREE_ENTITLEMENT } from '@halflight/core/api';
import { ENTITIES } from '@halflight/core/records';
import BookOpen from 'lucide-react-native/icons/book-open';
import LockOpen from 'lucide-react-native/icons/lock-open';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { countRecordsByEntity } from '../../db/diaryRepository';
import { Banner, ListCard, RadioList, SectionHeader, StackScreen } from '../../design';
import { useDatabaseQuery, useDeviceValueQuery, useRuntime } from '../../runtime';
import { LOCK_ON } from '../lock/lockController';
import { CACHED_ENTITLEMENT } from '../paywall/useEntitlement';
import { useIsFirstPullPending } from '../sync/useIsFirstPullPending';
import { createExportFile, EXPORT_FORMATS, type ExportFormat } from './createExportFile';
import { RecordCountsCard } from './RecordCountsCard';
import { ShareControls } from './ShareControls';

export function ExportScreen(): ReactNode {
  const { t } = useTranslation('dataExport');
  const { store, session, environment, services } = useRuntime();
  const entitlement = useDeviceValueQuery(CACHED_ENTITLEMENT) ?? FREE_ENTITLEMENT;
  const isLockOn = useDeviceValueQuery(LOCK_ON);
  const isFirstPullPending = useIsFirstPullPending();
  const countByEntity = useDatabaseQuery({
    queryKey: ['recordCounts'],
    tableNames: ENTITIES,
    read: countRecordsByEntity,
  });
  const [format, setFormat] = useState<ExportFormat>('json');
  const formatOptions = EXPORT_FORMATS.map((value) => ({
    value,
    label: t(`${value}.title`),
    description: t(`${value}.description`),
  }));

  async function shareExport(): Promise<void> {
    const { user } = session.state.getState();
    // The account was deleted on another device, and this screen is closing.
    if (!user) return;
    const account = { user, entitlement, isLockOn };
    const file = await createExportFile(store.database, format, account, environment.readClock());
    await services.fileSystem.shareFile(file);
  }

  return (
    <StackScreen
      title={t('title')}
      footer={
        <ShareControls
          namespace="dataExport"
          label={t(`${format}.action`)}
          shareFile={shareExport}
        />
      }
    >
      {isFirstPullPending && <Banner message={t('firstPullPending')} />}
      <RecordCountsCard
        icon={BookOpen}
        title={t('contents.title')}
        description={t('contents.description')}
        countByEntity={countByEntity}
      />

      <SectionHeader title={t('format')} />
      <ListCard>
        <RadioList
          label={t('format')}
          options={formatOptions}
          value={format}
          onChange={setFormat}
        />
      </ListCard>
      <Banner tone="accent" icon={LockOpen} message={t('privacy')} />
    </StackScreen>
  );
}
