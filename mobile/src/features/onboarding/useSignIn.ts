import { createSettingWrite } from '@halflight/core/records';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { HttpError, NetworkError } from '../../api/apiErrors';
import { useConfirmation } from '../../design';
import { useRuntime, useSaveRecords } from '../../runtime';

export type SignInFailure = 'cancelled' | 'offline' | 'refused' | 'unavailable';

interface SignInControls {
  signIn: (analyticsOn: boolean) => void;
  isSigningIn: boolean;
  failure: SignInFailure | null;
}

/** The caller must have obtained the age confirmation and the disclaimer acceptance. */
export function useSignIn(): SignInControls {
  const { t } = useTranslation('onboarding');
  const { session, services, environment } = useRuntime();
  const requestConfirmation = useConfirmation();
  const saveRecords = useSaveRecords();

  function confirmErasure(unsyncedChangeCount: number): Promise<boolean> {
    return requestConfirmation({
      title: t('differentAccount.title'),
      message:
        unsyncedChangeCount === 0
          ? t('differentAccount.message')
          : t('differentAccount.unsyncedMessage', { count: unsyncedChangeCount }),
      confirmLabel: t('differentAccount.erase'),
      cancelLabel: t('differentAccount.keep'),
      isDestructive: true,
    });
  }

  async function attemptSignIn(analyticsOn: boolean): Promise<SignInFailure | null> {
    if (!services.connectivity.isOnline()) return 'offline';
    const disclaimerAcceptedAt = environment.readClock().now;
    const googleResult = await services.googleSignIn.requestIdToken();
    if (googleResult.status !== 'success') return googleResult.status;

    const result = await session.signIn({
      idToken: googleResult.idToken,
      ageConfirmed: true,
      disclaimerAcceptedAt,
    });
    if (result.status === 'differentAccount') {
      if (!(await confirmErasure(result.unsyncedChangeCount))) {
        result.cancel();
        return null;
      }
      await result.eraseAndContinue();
    }
    saveRecords([createSettingWrite('analyticsOn', analyticsOn)]);
    return null;
  }

  const { mutate, isPending, data, error } = useMutation({ mutationFn: attemptSignIn });
  return {
    signIn: mutate,
    isSigningIn: isPending,
    failure: error ? classifyError(error) : (data ?? null),
  };
}

function classifyError(error: Error): SignInFailure {
  if (error instanceof NetworkError) return 'offline';
  return error instanceof HttpError && error.status === 401 ? 'refused' : 'unavailable';
}
