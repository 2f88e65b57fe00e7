import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Badge,
  Column,
  createThemedStyles,
  RadioIndicator,
  radii,
  Row,
  spacing,
  Text,
  Touchable,
  useIsNarrowLayout,
} from '../../design';
import { joinAccessibilityLabels } from '../../i18n/labels';
import { useFormatters } from '../../runtime';
import type { BillingPlan } from '../../services/billing';
import { getMonthlyPrice } from './planPricing';
import { usePriceFormatter } from './usePriceFormatter';

interface PlanCardProps {
  plan: BillingPlan;
  savingRatio: number;
  isSelected: boolean;
  onSelect: () => void;
}

export function PlanCard({ plan, savingRatio, isSelected, onSelect }: PlanCardProps): ReactNode {
  const { t } = useTranslation('paywall');
  const { formatPercent } = useFormatters();
  const formatPrice = usePriceFormatter();
  const styles = useStyles();
  const isNarrowLayout = useIsNarrowLayout();
  const name = t(`plans.${plan.id}.name`);
  const price = formatPrice(plan.price, plan.currencyCode);
  const description = t(`plans.${plan.id}.description`, {
    monthlyPrice: formatPrice(getMonthlyPrice(plan), plan.currencyCode),
  });
  const saving =
    savingRatio > 0 ? t('plans.saving', { percent: formatPercent(savingRatio) }) : null;
  const priceText = <Text variant="cardTitle">{price}</Text>;

  return (
    <Touchable
      role="radio"
      aria-label={joinAccessibilityLabels([name, price, description, saving])}
      aria-checked={isSelected}
      onPress={onSelect}
      style={[styles.card, isSelected && styles.selectedCard]}
    >
      <RadioIndicator isSelected={isSelected} />
      <Column fill>
        <Row wrap style={styles.name}>
          <Text variant="bodyStrong">{name}</Text>
          {saving !== null && <Badge tone="success" label={saving} />}
        </Row>
        {isNarrowLayout && priceText}
        <Text variant="caption" color="secondary">
          {description}
        </Text>
      </Column>
      {!isNarrowLayout && priceText}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, elevation }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderWidth: 2,
    borderColor: colors.card,
    borderRadius: radii.card,
    backgroundColor: colors.card,
    ...elevation,
  },
  selectedCard: { borderColor: colors.accent },
  name: { columnGap: spacing.sm },
}));
