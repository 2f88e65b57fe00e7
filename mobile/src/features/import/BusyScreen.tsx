import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StackScreen, StatusCard, useAnnouncement } from '../../design';

export function BusyScreen({ title }: { title: string }): ReactNode {
  const { t } = useTranslation('dataImport');
  useAnnouncement(title);
  return (
    <StackScreen title={t('title')}>
      <StatusCard isBusy title={title} message={t('busy.message')} />
    </StackScreen>
  );
}
