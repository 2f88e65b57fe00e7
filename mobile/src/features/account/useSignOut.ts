import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { countOutboxEntries } from '../../db/outboxRepository';
import { useConfirmation } from '../../design';
import { useFormatters, useRuntime } from '../../runtime';

interface SignOutControls {
  /** Syncs, asks for confirmation, then signs out. */
  requestSignOut: () => void;
  isSyncing: boolean;
}

export function useSignOut(): SignOutControls {
  const { t } = useTranslation('account');
  const { formatCount } = useFormatters();
  const { store, session, syncEngine } = useRuntime();
  const requestConfirmation = useConfirmation();
  const syncMutation = useMutation({ mutationFn: syncEngine.syncNow });
  const signOutMutation = useMutation({ mutationFn: session.signOut, throwOnError: true });

  async function confirmAndSignOut(): Promise<void> {
    const { totalCount } = countOutboxEntries(store.database);
    const prompt =
      totalCount === 0
        ? {
            title: t('signOut.confirmTitle'),
            message: t('signOut.confirmMessage'),
            confirmLabel: t('signOut.title'),
          }
        : {
            title: t('signOut.unsyncedTitle', {
              count: totalCount,
              formattedCount: formatCount(totalCount),
            }),
            message: t('signOut.unsyncedMessage', { count: totalCount }),
            confirmLabel: t('signOut.unsyncedConfirm'),
            isDestructive: true,
          };
    if (await requestConfirmation({ ...prompt, cancelLabel: t('signOut.cancel') }))
      signOutMutation.mutate();
  }

  return {
    // A callback passed to `mutate` runs only for the latest call, and not after unmounting.
    requestSignOut: () =>
      syncMutation.mutate(undefined, { onSuccess: () => void confirmAndSignOut() }),
    isSyncing: syncMutation.isPending,
  };
}
