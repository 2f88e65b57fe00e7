import { createDeletion, createSettingWrite, type RecordWrite } from '@halflight/core/records';
import { useTranslation } from 'react-i18next';
import { listRecords } from '../../db/recordRepository';
import { useConfirmation } from '../../design';
import { useRuntime, useSaveRecords } from '../../runtime';

interface CoachPrivacyActions {
  clearConversation: () => void;
  withdrawConsent: () => void;
}

/** Both actions ask for confirmation. */
export function useCoachPrivacyActions(): CoachPrivacyActions {
  const { t } = useTranslation('coach');
  const { database } = useRuntime().store;
  const requestConfirmation = useConfirmation();
  const saveRecords = useSaveRecords();

  /** `createWrites` runs after the confirmation, because an answer can arrive while it is open. */
  async function saveIfConfirmed(
    action: 'clear' | 'withdraw',
    createWrites: () => RecordWrite[],
  ): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t(`${action}.confirmTitle`),
      message: t(`${action}.confirmMessage`),
      confirmLabel: t(`${action}.confirm`),
      isDestructive: true,
    });
    if (isConfirmed) saveRecords(createWrites(), { message: t(`${action}.done`) });
  }

  return {
    clearConversation: () =>
      void saveIfConfirmed('clear', () =>
        listRecords(database, 'coachMessage').map(({ id }) => createDeletion('coachMessage', id)),
      ),
    withdrawConsent: () =>
      void saveIfConfirmed('withdraw', () => [createSettingWrite('coachConsentedAt', null)]),
  };
}
