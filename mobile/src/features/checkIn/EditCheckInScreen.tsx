import type { CheckIn } from '@halflight/core/records';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../design';
import { useFormatters } from '../../runtime';
import { useEditedRecord } from '../entries/useEditedRecord';
import { FormScreen } from '../forms';
import { NotFoundScreen } from '../shell/NotFoundScreen';
import { CheckInFields } from './CheckInFields';
import { useCheckInForm } from './useCheckInForm';

export function EditCheckInScreen(): ReactNode {
  const checkIn = useEditedRecord('checkIn');
  return checkIn ? <CheckInFormScreen checkIn={checkIn} /> : <NotFoundScreen />;
}

function CheckInFormScreen({ checkIn }: { checkIn: CheckIn }): ReactNode {
  const { t } = useTranslation('checkIn');
  const { formatDate } = useFormatters();
  const checkInForm = useCheckInForm(checkIn.date, checkIn);
  return (
    <FormScreen
      title={t('titleWithDate', { date: formatDate(checkIn.date) })}
      form={checkInForm.form}
      submitLabel={t('saveChanges')}
      onSubmit={checkInForm.saveCheckIn}
      deletion={{ label: t('delete'), onDelete: checkInForm.deleteCheckIn }}
    >
      <Card>
        <CheckInFields checkInForm={checkInForm} />
      </Card>
    </FormScreen>
  );
}
