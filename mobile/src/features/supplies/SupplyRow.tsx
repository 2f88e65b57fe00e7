import type { SupplyState } from '@halflight/core/supplies';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Badge, Column, Row, spacing, Text, Touchable, useTheme } from '../../design';
import { joinAccessibilityLabels } from '../../i18n/labels';
import { SupplyGauge } from './SupplyGauge';
import { openSupplyDetail } from './supplyNavigation';
import { useStatusBadge } from './useStatusBadge';
import { useSupplyFormatters } from './useSupplyFormatters';

interface SupplyRowProps {
  state: SupplyState;
  /** How many identical supplies the row stands for. */
  supplyCount: number;
}

export function SupplyRow({ state, supplyCount }: SupplyRowProps): ReactNode {
  const { colors } = useTheme();
  const { formatName, listDetails, joinDetails } = useSupplyFormatters();
  const badge = useStatusBadge(state, supplyCount);
  const name = formatName(state.supply);
  const details = listDetails(state);

  return (
    <Touchable
      aria-label={joinAccessibilityLabels([name, badge.label, ...details])}
      onPress={() => openSupplyDetail(state.supply.id)}
    >
      <Row gap="md" style={styles.row}>
        <SupplyGauge state={state} />
        <Column fill gap="xs">
          <Row wrap style={styles.title}>
            <Text variant="bodyStrong">{name}</Text>
            <Badge {...badge} />
          </Row>
          {details.length > 0 && (
            <Text variant="caption" color="secondary">
              {joinDetails(details)}
            </Text>
          )}
        </Column>
        <ChevronRight size={20} color={colors.secondary} />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  title: { columnGap: spacing.sm, rowGap: spacing.xs },
});
