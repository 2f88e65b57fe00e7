import { createUpsert, type Supply } from '@halflight/core/records';
import { isPastDiscardDate, type SupplyState } from '@halflight/core/supplies';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Banner, Button, Card, Column, Figure, Row, Text } from '../../design';
import { useFormatters, useSaveRecords, useToday } from '../../runtime';
import { useLabelCheckPrompt } from './labelCheck';
import { SupplyGauge } from './SupplyGauge';
import { useStatusBadge } from './useStatusBadge';
import { useSupplyFormatters } from './useSupplyFormatters';

export function SupplyStatusCard({ state }: { state: SupplyState }): ReactNode {
  const { t } = useTranslation('supplies');
  const { formatNumber, formatUnit } = useFormatters();
  const { formatTotal } = useSupplyFormatters();
  const today = useToday();
  const badge = useStatusBadge(state);
  const { supply, remainingAmount, uncountedDoseCount } = state;
  const isFinished = state.status === 'finished';

  return (
    <Card>
      <Row gap="lg">
        <Column fill gap="xs" align="flex-start">
          <Badge {...badge} />
          <Figure
            value={formatNumber(remainingAmount)}
            unit={formatUnit(supply.unit, remainingAmount)}
          />
          <Text variant="caption" color="secondary">
            {t('detail.remaining', { amount: formatTotal(supply) })}
          </Text>
        </Column>
        <SupplyGauge state={state} size={92} />
      </Row>
      {!isFinished && isPastDiscardDate(supply, today) && (
        <Banner message={t('detail.pastDiscardDate')} />
      )}
      {uncountedDoseCount > 0 && (
        <Banner
          message={t('detail.uncounted', {
            count: uncountedDoseCount,
            unit: formatUnit(supply.unit),
          })}
        />
      )}
      {state.isOverdrawn && <Banner tone="neutral" message={t('detail.overdrawn')} />}
      <StatusActions state={state} />
    </Card>
  );
}

function StatusActions({ state }: { state: SupplyState }): ReactNode {
  const { t } = useTranslation('supplies');
  const today = useToday();
  const saveRecords = useSaveRecords();
  const promptLabelCheck = useLabelCheckPrompt();
  const { supply, status, remainingAmount } = state;

  function updateSupply(changes: Partial<Supply>, message: string): boolean {
    const write = createUpsert('supply', { ...supply, ...changes });
    return saveRecords([write], { message, isUndoable: true });
  }

  function markOpened(): void {
    if (updateSupply({ openedDate: today }, t('detail.opened'))) void promptLabelCheck([supply]);
  }

  if (remainingAmount === 0) return null;
  if (status === 'finished') {
    return (
      <Button
        label={t('detail.restore')}
        variant="tinted"
        onPress={() => updateSupply({ finishedDate: null }, t('detail.restored'))}
      />
    );
  }
  return (
    <>
      {status === 'unopened' && supply.kind !== 'singleUsePen' && (
        <Button label={t('detail.open')} onPress={markOpened} />
      )}
      <Button
        label={t('detail.finish')}
        variant="tinted"
        onPress={() => updateSupply({ finishedDate: today }, t('detail.markedFinished'))}
      />
    </>
  );
}
