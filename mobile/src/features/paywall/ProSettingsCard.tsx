import { createSettingWrite } from '@halflight/core/records';
import { router } from 'expo-router';
import MessageCircleOff from 'lucide-react-native/icons/message-circle-off';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard, ListRow, useConfirmation } from '../../design';
import { useSaveRecords, useSettingQuery } from '../../runtime';
import { useEntitlement } from './useEntitlement';

export function ProSettingsCard(): ReactNode {
  const { t } = useTranslation(['paywall', 'coach']);
  const { entitlement } = useEntitlement();
  const hasConsent = useSettingQuery('coachConsentedAt') !== null;
  const requestConfirmation = useConfirmation();
  const saveRecords = useSaveRecords();

  async function withdrawConsent(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('coach:withdraw.confirmTitle'),
      message: t('coach:withdraw.confirmMessage'),
      confirmLabel: t('coach:withdraw.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    saveRecords([createSettingWrite('coachConsentedAt', null)], {
      message: t('coach:withdraw.done'),
    });
  }

  return (
    <ListCard>
      <ListRow
        icon={Sparkles}
        title={t('manage.title')}
        description={entitlement ? t(`manage.plans.${entitlement.plan}`) : t('title')}
        onPress={() => router.push('/subscription')}
      />
      {hasConsent && (
        <ListRow
          icon={MessageCircleOff}
          title={t('coach:withdraw.title')}
          description={t('coach:withdraw.description')}
          onPress={() => void withdrawConsent()}
        />
      )}
    </ListCard>
  );
}
