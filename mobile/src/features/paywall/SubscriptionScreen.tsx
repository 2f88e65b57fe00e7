import type { Entitlement } from '@halflight/core/api';
import { convertToLocalDate } from '@halflight/core/time';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Badge,
  Banner,
  Button,
  Card,
  Column,
  IconTile,
  Row,
  SectionHeader,
  StackScreen,
  Text,
} from '../../design';
import { useClock, useFormatters, useRuntime } from '../../runtime';
import { NeedsConnectionCard } from './NeedsConnectionCard';
import { ProBenefitsCard } from './ProBenefitsCard';
import { ExpiryBanner, PurchaseNoticeBanner } from './SubscriptionBanners';
import { useEntitlement } from './useEntitlement';
import { usePurchase } from './usePurchase';

export function SubscriptionScreen(): ReactNode {
  const { t } = useTranslation('paywall');
  const { entitlement, isFetching } = useEntitlement();
  const { restorePurchases, isRestoring, notice } = usePurchase();

  return (
    <StackScreen title={t('manage.title')}>
      {entitlement && <ExpiryBanner entitlement={entitlement} />}
      {entitlement ? (
        <CurrentPlanCard entitlement={entitlement} />
      ) : (
        <NeedsConnectionCard isConnecting={isFetching} />
      )}
      <SectionHeader title={t('manage.included')} />
      <ProBenefitsCard />
      {notice && <PurchaseNoticeBanner notice={notice} />}
      <Button
        label={t('restore')}
        variant="surface"
        isBusy={isRestoring}
        onPress={restorePurchases}
      />
      <Text variant="caption" color="secondary" align="center">
        {t('manage.storeNote')}
      </Text>
    </StackScreen>
  );
}

function CurrentPlanCard({ entitlement }: { entitlement: Entitlement }): ReactNode {
  const { t } = useTranslation('paywall');
  const { formatDate } = useFormatters();
  const { timeZone } = useClock();
  const openStoreMutation = useMutation({
    mutationFn: useRuntime().billing.openStoreSubscriptions,
  });
  const { isPro, plan, expiresAt } = entitlement;

  return (
    <Card>
      <Row gap="md">
        <IconTile icon={Sparkles} size="large" tone={isPro ? 'accent' : 'neutral'} />
        <Column fill gap="xs">
          <Text role="heading" variant="heading">
            {t(`manage.plans.${plan}`)}
          </Text>
          {isPro && <Badge tone="success" label={t('activated')} />}
        </Column>
      </Row>
      {isPro ? (
        <>
          {expiresAt !== null && (
            <Text color="secondary">
              {t('manage.activeUntil', {
                date: formatDate(convertToLocalDate(expiresAt, timeZone), 'yearMonthDay'),
              })}
            </Text>
          )}
          {openStoreMutation.isError && <Banner message={t('manage.storeFailed')} />}
          <Button
            label={t('manage.openStore')}
            icon={ExternalLink}
            variant="tinted"
            onPress={() => openStoreMutation.mutate()}
          />
        </>
      ) : (
        <>
          <Text color="secondary">{t('freeFeatures')}</Text>
          <Button label={t('manage.seePlans')} onPress={() => router.push('/paywall')} />
        </>
      )}
    </Card>
  );
}
