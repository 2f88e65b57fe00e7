import BellRing from 'lucide-react-native/icons/bell-ring';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { listRecords } from '../../db/recordRepository';
import { Button, DividedList, ListRow, Sheet } from '../../design';
import { useRuntime } from '../../runtime';
import { useReminderController } from './ReminderProvider';
import { useReminderProblem } from './reminderQueries';

/** Gives the reason for the system's permission prompt when the user saves a new protocol. */
export function PermissionPrompt(): ReactNode {
  const { t } = useTranslation('reminders');
  const { store } = useRuntime();
  const { requestPermission } = useReminderController();
  const isPermissionNeeded = useReminderProblem() === 'permissionNeeded';
  const [isOpen, setIsOpen] = useState(false);

  useEffect(() => {
    if (!isPermissionNeeded) return;
    let previousCount = listRecords(store.database, 'protocol').length;
    return store.subscribe(({ origin, tableNames }) => {
      if (!tableNames.includes('protocol')) return;
      const protocolCount = listRecords(store.database, 'protocol').length;
      if (origin === 'user' && protocolCount > previousCount) setIsOpen(true);
      previousCount = protocolCount;
    });
  }, [store, isPermissionNeeded]);

  function handleContinue(): void {
    setIsOpen(false);
    void requestPermission();
  }

  if (!isOpen) return null;
  return (
    <Sheet
      title={t('prompt.title')}
      onClose={() => setIsOpen(false)}
      footer={
        <>
          <Button label={t('prompt.continue')} onPress={handleContinue} />
          <Button label={t('prompt.notNow')} variant="neutral" onPress={() => setIsOpen(false)} />
        </>
      }
    >
      <DividedList>
        <ListRow icon={BellRing} title={t('prompt.reasonTitle')} description={t('prompt.reason')} />
        <ListRow icon={EyeOff} title={t('prompt.privacyTitle')} description={t('prompt.privacy')} />
      </DividedList>
    </Sheet>
  );
}
