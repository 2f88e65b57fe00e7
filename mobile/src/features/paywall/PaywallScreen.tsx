import { useFocusEffect } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { navigateBack } from '../../design';
import { ProGate } from './ProGate';

/** Returns to the previous screen as soon as the account has Pro. */
export function PaywallScreen(): ReactNode {
  const { t } = useTranslation('paywall');
  return (
    <ProGate title={t('title')}>
      <BackRedirect />
    </ProGate>
  );
}

function BackRedirect(): ReactNode {
  useFocusEffect(navigateBack);
  return null;
}
