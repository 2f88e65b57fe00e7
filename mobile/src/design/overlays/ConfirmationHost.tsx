import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Text } from '../components/Text';
import { ConfirmationButtons } from './ConfirmationButtons';
import { useOverlayStore } from './overlayStore';
import { Sheet } from './Sheet';

export function ConfirmationHost(): ReactNode {
  const store = useOverlayStore();
  const confirmation = useStore(store, (state) => state.confirmation);
  if (!confirmation) return null;

  const { title, message, resolve, ...buttonProps } = confirmation;

  function closeWithResult(isConfirmed: boolean): void {
    store.setState({ confirmation: null });
    resolve(isConfirmed);
  }

  return (
    <Sheet
      title={title}
      onClose={() => closeWithResult(false)}
      footer={
        <ConfirmationButtons
          {...buttonProps}
          onConfirm={() => closeWithResult(true)}
          onCancel={() => closeWithResult(false)}
        />
      }
    >
      <Text color="secondary">{message}</Text>
    </Sheet>
  );
}
