import type { Entitlement, PaidPlan } from '@halflight/core/api';
import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { BrandHeader, Column, GradientScreen, IconButton, navigateBack, Text } from '../../design';
import { useIsOnline, useRuntime } from '../../runtime';
import { PlanCard } from './PlanCard';
import { getSavingRatio } from './planPricing';
import { PlansStatus } from './PlansStatus';
import { ProBenefitsCard } from './ProBenefitsCard';
import { PurchaseControls } from './PurchaseControls';
import { ExpiryBanner } from './SubscriptionBanners';

/** At the default text size. In a shorter window, pinned controls would leave no room for the plans. */
const MIN_PINNED_WINDOW_HEIGHT = 640;

interface PaywallProps {
  entitlement: Entitlement;
  /** In a tab there is no close button, and the tab bar applies the bottom inset. */
  isInTab: boolean;
}

export function Paywall({ entitlement, isInTab }: PaywallProps): ReactNode {
  const { t } = useTranslation(['paywall', 'common']);
  const { billing } = useRuntime();
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const { height, fontScale } = useWindowDimensions();
  const areControlsPinned = height >= MIN_PINNED_WINDOW_HEIGHT * fontScale;
  const insets = useSafeAreaInsets();
  const [selectedPlanId, setSelectedPlanId] = useState<PaidPlan | null>(null);

  const plansQuery = useQuery({
    queryKey: ['plans'],
    queryFn: billing.getPlans,
    enabled: isOnline,
  });
  const plans = isOnline ? (plansQuery.data ?? []) : [];
  const selectedPlan = plans.find(({ id }) => id === selectedPlanId) ?? plans[0] ?? null;
  const controls = <PurchaseControls plan={selectedPlan} />;

  return (
    <SafeAreaInsetsContext value={isInTab ? { ...insets, bottom: 0 } : insets}>
      <GradientScreen
        isFocused={isFocused}
        header={
          <View>
            <BrandHeader size="small" title={t('title')} subtitle={t('subtitle')} />
            {!isInTab && (
              <View style={styles.closeButton}>
                <IconButton
                  icon={X}
                  label={t('common:close')}
                  variant="onGradient"
                  onPress={navigateBack}
                />
              </View>
            )}
          </View>
        }
        footer={areControlsPinned && controls}
      >
        <ExpiryBanner entitlement={entitlement} />
        <ProBenefitsCard />
        {selectedPlan ? (
          <Column role="radiogroup" aria-label={t('plans.label')} gap="md">
            {plans.map((plan) => (
              <PlanCard
                key={plan.id}
                plan={plan}
                savingRatio={getSavingRatio(plan, plans)}
                isSelected={plan === selectedPlan}
                onSelect={() => setSelectedPlanId(plan.id)}
              />
            ))}
          </Column>
        ) : (
          <PlansStatus plansQuery={plansQuery} />
        )}
        <Text variant="caption" color="secondary" align="center">
          {t('freeFeatures')}
        </Text>
        {!areControlsPinned && controls}
      </GradientScreen>
    </SafeAreaInsetsContext>
  );
}

const styles = StyleSheet.create({ closeButton: { position: 'absolute' } });
