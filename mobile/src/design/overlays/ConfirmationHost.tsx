import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Button } from '../components/Button';
import { Text } from '../components/Text';
import { useOverlayStore } from './overlayStore';
import { Sheet } from './Sheet';

export function ConfirmationHost(): ReactNode {
  const { t } = useTranslation();
  const store = useOverlayStore();
  const confirmation = useStore(store, (state) => state.confirmation);
  if (!confirmation) return null;

  const { title, message, confirmLabel, cancelLabel, isDestructive, resolve } = confirmation;

  function closeWithResult(isConfirmed: boolean): void {
    store.setState({ confirmation: null });
    resolve(isConfirmed);
  }

  return (
    <Sheet
      title={title}
      onClose={() => closeWithResult(false)}
      footer={
        <>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'destructive' : 'primary'}
            onPress={() => closeWithResult(true)}
          />
          {cancelLabel !== null && (
            <Button
              label={cancelLabel ?? t('cancel')}
              variant="neutral"
              onPress={() => closeWithResult(false)}
            />
          )}
        </>
      }
    >
      <Text color="secondary">{message}</Text>
    </Sheet>
  );
}
