import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/Button';

interface ConfirmationButtonsProps {
  confirmLabel: string;
  /** Defaults to "Cancel". Null omits the button. */
  cancelLabel?: string | null;
  isDestructive?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

/** The footer of a Sheet. Cancel covers the screen's own footer, so a double tap never confirms. */
export function ConfirmationButtons({
  confirmLabel,
  cancelLabel,
  isDestructive,
  onConfirm,
  onCancel,
}: ConfirmationButtonsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'destructive' : 'primary'}
        onPress={onConfirm}
      />
      {cancelLabel !== null && (
        <Button label={cancelLabel ?? t('cancel')} variant="neutral" onPress={onCancel} />
      )}
    </>
  );
}
