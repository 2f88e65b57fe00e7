import type { Change } from '@halflight/core/records';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Card, Column, Row, RowContent, useConfirmation, type Action } from '../../design';
import { useAttemptWrite, useRuntime } from '../../runtime';
import { discardFailedChange, retryFailedChange } from '../../sync/failedChanges';
import { ENTITY_ICONS } from './entityIcons';
import { useChangeDescription } from './useChangeDescription';

export function FailedChangeCard({ change }: { change: Change }): ReactNode {
  const { t } = useTranslation(['sync', 'common']);
  const { store } = useRuntime();
  const attemptWrite = useAttemptWrite();
  const requestConfirmation = useConfirmation();
  const { name, details, openEditor } = useChangeDescription(change);

  async function confirmAndDiscard(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('failed.discardTitle'),
      message: t('failed.discardMessage', { name }),
      confirmLabel: t('failed.discardConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) attemptWrite(() => discardFailedChange(store, change));
  }

  return (
    <Card>
      <Row gap="md">
        <RowContent
          icon={ENTITY_ICONS[change.entity]}
          tone="notice"
          title={name}
          description={details}
        />
      </Row>
      <Row wrap gap="sm">
        {openEditor && (
          <ChangeActionButton
            label={t('common:edit')}
            accessibilityLabel={t('failed.editLabel', { name })}
            onPress={openEditor}
          />
        )}
        <ChangeActionButton
          label={t('failed.retry')}
          accessibilityLabel={t('failed.retryLabel', { name })}
          onPress={() => attemptWrite(() => retryFailedChange(store, change))}
        />
        <ChangeActionButton
          isDestructive
          label={t('failed.discard')}
          accessibilityLabel={t('failed.discardLabel', { name })}
          onPress={() => void confirmAndDiscard()}
        />
      </Row>
    </Card>
  );
}

/** Grows to fill its row, and wraps to the next row when the labels do not fit. */
function ChangeActionButton({
  isDestructive,
  ...action
}: Action & { isDestructive?: boolean }): ReactNode {
  return (
    <Column style={styles.action}>
      <Button {...action} size="small" variant={isDestructive ? 'destructive' : 'tinted'} />
    </Column>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1, maxWidth: '100%' } });
