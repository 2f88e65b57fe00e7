import type { LocalDate } from '@halflight/core/time';
import Check from 'lucide-react-native/icons/check';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, type ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Button, Card, Column, IconButton, Row } from '../../design';
import { useRecordQuery } from '../../runtime';
import { CheckInFields } from './CheckInFields';
import { useCheckInForm } from './useCheckInForm';

interface CheckInCardProps {
  date: LocalDate;
  /** Receives `date` while the form has unsaved input, and null otherwise. */
  onDraftDateChange: (date: LocalDate | null) => void;
  onInvalidSubmit: () => void;
}

export function CheckInCard({
  date,
  onDraftDateChange,
  onInvalidSubmit,
}: CheckInCardProps): ReactNode {
  const { t } = useTranslation('checkIn');
  const checkIn = useRecordQuery('checkIn', date);
  const checkInForm = useCheckInForm(date, checkIn);
  const { form, saveCheckIn, deleteCheckIn } = checkInForm;
  const { isDirty } = useFormState({ control: form.control });

  useEffect(() => onDraftDateChange(isDirty ? date : null), [date, isDirty, onDraftDateChange]);

  function submitForm(): void {
    Keyboard.dismiss();
    void form.handleSubmit(saveCheckIn, onInvalidSubmit)();
  }

  return (
    <Card>
      <CheckInFields checkInForm={checkInForm} />
      <Row gap="sm">
        <Column fill>
          {checkIn && !isDirty ? (
            <Button label={t('savedState')} icon={Check} variant="tinted" onPress={submitForm} />
          ) : (
            <Button label={t(checkIn ? 'saveChanges' : 'save')} onPress={submitForm} />
          )}
        </Column>
        {checkIn && (
          <IconButton icon={Trash} label={t('delete')} variant="inset" onPress={deleteCheckIn} />
        )}
      </Row>
    </Card>
  );
}
