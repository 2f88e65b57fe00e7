import { router } from 'expo-router';
import Eraser from 'lucide-react-native/icons/eraser';
import MessageCircleOff from 'lucide-react-native/icons/message-circle-off';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard, ListRow } from '../../design';
import { useSettingQuery } from '../../runtime';
import { useConversationQuery } from '../coach/coachQueries';
import { useCoachPrivacyActions } from '../coach/useCoachPrivacyActions';
import { useEntitlement } from './useEntitlement';

/** The Coach rows do not depend on Pro, so they stay available after a subscription ends. */
export function ProSettingsCard(): ReactNode {
  const { t } = useTranslation(['paywall', 'coach']);
  const { entitlement } = useEntitlement();
  const hasConsent = useSettingQuery('coachConsentedAt') !== null;
  const messageCount = useConversationQuery().messages.length;
  const { clearConversation, withdrawConsent } = useCoachPrivacyActions();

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
          onPress={withdrawConsent}
        />
      )}
      {messageCount > 0 && (
        <ListRow
          icon={Eraser}
          title={t('coach:clear.title')}
          description={t('coach:clear.description', { count: messageCount })}
          onPress={clearConversation}
        />
      )}
    </ListCard>
  );
}
