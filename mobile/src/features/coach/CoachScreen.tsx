import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSettingQuery } from '../../runtime';
import { useDiscardGuard } from '../forms';
import { ProGate } from '../paywall/ProGate';
import { CoachChat } from './CoachChat';
import { CoachConsent } from './CoachConsent';

export function CoachScreen(): ReactNode {
  const { t } = useTranslation('coach');
  const hasConsent = useSettingQuery('coachConsentedAt') !== null;
  // Held above both gates, so the draft survives an expired subscription or a withdrawn consent.
  const [draft, setDraft] = useState('');
  useDiscardGuard(draft.trim() !== '', () => false);

  return (
    <ProGate title={t('title')} hasOfflineState>
      {hasConsent ? <CoachChat draft={draft} onDraftChange={setDraft} /> : <CoachConsent />}
    </ProGate>
  );
}
