import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import {
  Banner,
  Button,
  Card,
  ListCard,
  ListRow,
  StackScreen,
  StatusCard,
  TextField,
  useToast,
} from '../../design';
import { useRuntime } from '../../runtime';

/** The same in every language. */
const CONFIRMATION_WORD = 'DELETE';

export function DeleteAccountScreen(): ReactNode {
  const { t } = useTranslation('account');
  const { session } = useRuntime();
  const showToast = useToast();
  const [confirmationText, setConfirmationText] = useState('');
  const [submitCount, setSubmitCount] = useState(0);
  const deletionMutation = useMutation({
    mutationFn: session.deleteAccount,
    onSuccess: () => showToast({ message: t('deletion.done') }),
    onError() {
      // An expired session closes this screen, which would otherwise look like a success.
      const isExpired = session.state.getState().status === 'expired';
      if (isExpired) showToast({ message: t('deletion.sessionExpired') });
    },
  });
  const isConfirmed = confirmationText.trim() === CONFIRMATION_WORD;
  const hasFieldError = submitCount > 0 && !isConfirmed;

  function submitDeletion(): void {
    Keyboard.dismiss();
    setSubmitCount(submitCount + 1);
    if (isConfirmed) deletionMutation.mutate();
  }

  return (
    <StackScreen
      title={t('deletion.title')}
      submitCount={submitCount}
      footer={
        <>
          {deletionMutation.isError && (
            <Banner
              tone="danger"
              title={t('deletion.failureTitle')}
              message={t('deletion.failureMessage')}
            />
          )}
          <Button
            variant="destructive"
            label={t('deletion.submit')}
            isBusy={deletionMutation.isPending}
            onPress={submitDeletion}
          />
        </>
      }
    >
      <StatusCard
        icon={Trash}
        tone="danger"
        title={t('deletion.heading')}
        message={t('deletion.message')}
      />
      <Banner title={t('deletion.subscriptionTitle')} message={t('deletion.subscriptionMessage')} />
      <ListCard>
        <ListRow
          icon={Share}
          title={t('deletion.exportTitle')}
          description={t('deletion.exportDescription')}
          onPress={() => router.push('/export')}
        />
      </ListCard>
      <Card>
        <TextField
          label={t('deletion.fieldLabel', { word: CONFIRMATION_WORD })}
          error={hasFieldError ? t('deletion.fieldError', { word: CONFIRMATION_WORD }) : undefined}
          value={confirmationText}
          onChangeText={setConfirmationText}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="done"
        />
      </Card>
    </StackScreen>
  );
}
