import type { SupplyState } from '@halflight/core/supplies';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Badge, Column, Row, spacing, Text, Touchable, useTheme } from '../../design';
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
  const { formatName, formatDetails } = useSupplyFormatters();
  const badge = useStatusBadge(state, supplyCount);
  const name = formatName(state.supply);
  const details = formatDetails(state);

  return (
    <Touchable
      aria-label={[name, badge.label, details].filter(Boolean).join(', ')}
      onPress={() => openSupplyDetail(state.supply.id)}
    >
      <Row gap="md" style={styles.row}>
        <SupplyGauge state={state} />
        <Column fill gap="xs">
          <Row wrap gap="sm">
            <Text variant="bodyStrong">{name}</Text>
            <Badge {...badge} />
          </Row>
          {details !== '' && (
            <Text variant="caption" color="secondary">
              {details}
            </Text>
          )}
        </Column>
        <ChevronRight size={20} color={colors.secondary} />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: spacing.md } });
