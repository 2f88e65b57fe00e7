import type { Entitlement, PaidPlan } from '@halflight/core/api';
import { useMutation } from '@tanstack/react-query';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../design';
import { useRuntime, useSaveDeviceValue } from '../../runtime';
import { CACHED_ENTITLEMENT, refreshEntitlement } from './useEntitlement';

const MUTATION_KEY = ['billing'];

export type PurchaseNotice = 'cancelled' | 'purchaseFailed' | 'nothingToRestore' | 'restoreFailed';

interface PurchaseState {
  purchasePlan: (plan: PaidPlan) => void;
  restorePurchases: () => void;
  isPurchasing: boolean;
  isRestoring: boolean;
  /** Why the latest attempt did not activate Pro. */
  notice: PurchaseNotice | null;
}

export function usePurchase(): PurchaseState {
  const { t } = useTranslation('paywall');
  const { billing, queryClient } = useRuntime();
  const saveDeviceValue = useSaveDeviceValue();
  const showToast = useToast();
  const [notice, setNotice] = useState<PurchaseNotice | null>(null);

  // The refresh supersedes an older request, and also runs if this screen has been closed.
  const options = { mutationKey: MUTATION_KEY, onSettled: () => refreshEntitlement(queryClient) };
  const purchaseMutation = useMutation({ ...options, mutationFn: billing.purchase });
  const restoreMutation = useMutation({ ...options, mutationFn: billing.restore });

  /** Ignores the attempt while another is pending, so a double tap opens the store once. */
  function startAttempt(mutate: () => void): void {
    if (queryClient.isMutating({ mutationKey: MUTATION_KEY }) > 0) return;
    setNotice(null);
    mutate();
  }

  function applyEntitlement(entitlement: Entitlement, noticeWithoutPro: PurchaseNotice): void {
    saveDeviceValue(CACHED_ENTITLEMENT, entitlement);
    if (entitlement.isPro) {
      void notificationAsync(NotificationFeedbackType.Success);
      showToast({ message: t('activated') });
    } else {
      setNotice(noticeWithoutPro);
    }
  }

  return {
    notice,
    isPurchasing: purchaseMutation.isPending,
    isRestoring: restoreMutation.isPending,
    purchasePlan: (plan) =>
      startAttempt(() =>
        purchaseMutation.mutate(plan, {
          onSuccess(result) {
            if (result.status === 'cancelled') setNotice('cancelled');
            else applyEntitlement(result.entitlement, 'purchaseFailed');
          },
          onError: () => setNotice('purchaseFailed'),
        }),
      ),
    restorePurchases: () =>
      startAttempt(() =>
        restoreMutation.mutate(undefined, {
          onSuccess: (entitlement) => applyEntitlement(entitlement, 'nothingToRestore'),
          onError: () => setNotice('restoreFailed'),
        }),
      ),
  };
}
