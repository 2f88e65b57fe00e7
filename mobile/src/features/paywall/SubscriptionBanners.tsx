import type { Entitlement } from '@halflight/core/api';
import { convertToLocalDate } from '@halflight/core/time';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, useAnnouncement } from '../../design';
import { useClock, useFormatters } from '../../runtime';
import type { PurchaseNotice } from './usePurchase';

/** Renders nothing unless `entitlement` is a subscription that has ended. */
export function ExpiryBanner({ entitlement }: { entitlement: Entitlement }): ReactNode {
  const { t } = useTranslation('paywall');
  const { formatDate } = useFormatters();
  const { timeZone } = useClock();
  if (entitlement.isPro || entitlement.expiresAt === null) return null;

  const date = formatDate(convertToLocalDate(entitlement.expiresAt, timeZone));
  return <Banner title={t('expired.title', { date })} message={t('expired.message')} />;
}

export function PurchaseNoticeBanner({ notice }: { notice: PurchaseNotice }): ReactNode {
  const { t } = useTranslation('paywall');
  const title = t(`notices.${notice}.title`);
  const isFailure = notice === 'purchaseFailed' || notice === 'restoreFailed';
  // Banner announces only failures.
  useAnnouncement(isFailure ? null : title);
  return (
    <Banner
      tone={isFailure ? 'danger' : 'accent'}
      title={title}
      message={t(`notices.${notice}.message`)}
    />
  );
}
