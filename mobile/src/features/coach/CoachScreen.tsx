import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StackScreen } from '../../design';
import { useSettingQuery } from '../../runtime';
import { useDiscardGuard } from '../forms';
import { ProGate } from '../paywall/ProGate';
import { FirstPullCard } from '../sync/FirstPullCard';
import { useIsFirstPullPending } from '../sync/useIsFirstPullPending';
import { CoachChat } from './CoachChat';
import { CoachConsent } from './CoachConsent';

export function CoachScreen(): ReactNode {
  const { t } = useTranslation('coach');
  const hasConsent = useSettingQuery('coachConsentedAt') !== null;
  const isFirstPullPending = useIsFirstPullPending();
  // Held above both gates, so the draft survives an expired subscription or a withdrawn consent.
  const [draft, setDraft] = useState('');
  useDiscardGuard(draft.trim() !== '', () => false);

  // In a partial diary, a dose whose log has not been pulled yet would be sent as missed.
  if (isFirstPullPending) {
    return (
      <StackScreen title={t('title')}>
        <FirstPullCard />
      </StackScreen>
    );
  }

  return (
    <ProGate title={t('title')} hasOfflineState>
      {hasConsent ? <CoachChat draft={draft} onDraftChange={setDraft} /> : <CoachConsent />}
    </ProGate>
  );
}
