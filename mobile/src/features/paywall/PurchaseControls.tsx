import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Row, spacing, Text } from '../../design';
import type { BillingPlan } from '../../services/billing';
import { PurchaseNoticeBanner } from './SubscriptionBanners';
import { usePriceFormatter } from './usePriceFormatter';
import { usePurchase } from './usePurchase';

const LINKED_DOCUMENTS = ['terms', 'privacy'] as const;

/** Offers only the restore and legal links when `plan` is null. */
export function PurchaseControls({ plan }: { plan: BillingPlan | null }): ReactNode {
  const { t } = useTranslation('paywall');
  const formatPrice = usePriceFormatter();
  const { purchasePlan, restorePurchases, isPurchasing, isRestoring, notice } = usePurchase();

  return (
    <>
      {notice && <PurchaseNoticeBanner notice={notice} />}
      {plan && (
        <>
          <Button
            label={t(`plans.${plan.id}.subscribe`, {
              price: formatPrice(plan.price, plan.currencyCode),
            })}
            isBusy={isPurchasing}
            onPress={() => purchasePlan(plan.id)}
          />
          <Text variant="caption" color="secondary" align="center">
            {t('renewal')}
          </Text>
        </>
      )}
      <Row wrap justify="center" style={styles.links}>
        <Button
          label={t('restore')}
          variant="text"
          size="small"
          isBusy={isRestoring}
          onPress={restorePurchases}
        />
        {/* Nested, so that the two links wrap together. */}
        <Row wrap justify="center" style={styles.documentLinks}>
          {LINKED_DOCUMENTS.map((document) => (
            <Button
              key={document}
              label={t(document)}
              variant="text"
              size="small"
              onPress={() => router.push(`/legal/${document}`)}
            />
          ))}
        </Row>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  links: { columnGap: spacing.xl, marginVertical: -spacing.sm },
  documentLinks: { flexShrink: 1, columnGap: spacing.xl },
});
