import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useTranslation } from 'react-i18next';
import { useConfirmation } from '../../design';

/** Returns a function that asks whether to discard unsaved input. */
export function useDiscardConfirmation(): () => Promise<boolean> {
  const { t } = useTranslation('forms');
  const requestConfirmation = useConfirmation();
  return () =>
    requestConfirmation({
      title: t('discard.title'),
      message: t('discard.message'),
      confirmLabel: t('discard.confirm'),
      cancelLabel: t('discard.cancel'),
      isDestructive: true,
    });
}

/** While `hasChanges`, asks before any navigation removes the screen, unless `isFinished()`. */
export function useDiscardGuard(hasChanges: boolean, isFinished: () => boolean): void {
  const navigation = useNavigation();
  const confirmDiscard = useDiscardConfirmation();

  usePreventRemove(hasChanges, ({ data: { action } }) => {
    if (isFinished()) return navigation.dispatch(action);
    void confirmDiscard().then((isConfirmed) => {
      if (isConfirmed) navigation.dispatch(action);
    });
  });
}
