import { createDeletion } from '@halflight/core/records';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters, useRecordQuery, useSaveRecords } from '../../runtime';
import { NotFoundScreen } from '../shell/NotFoundScreen';
import { DoseForm } from './DoseForm';
import { convertToFormValues } from './doseFormValues';

export function EditDoseScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <DoseLogEditor key={id} logId={id} />;
}

export function DoseLogEditor({
  logId,
  children,
}: {
  logId: string;
  children?: ReactNode;
}): ReactNode {
  const { t } = useTranslation('doseLog');
  const { formatNumber } = useFormatters();
  const saveRecords = useSaveRecords();
  // Keeps the first result, so that a deletion on another device does not discard the user's input.
  const [log] = useState(useRecordQuery('doseLog', logId));
  if (!log) return <NotFoundScreen />;

  function deleteLog(): boolean {
    return saveRecords([createDeletion('doseLog', logId)], {
      message: t('deleted'),
      isUndoable: true,
    });
  }

  return (
    <DoseForm
      title={t('editTitle')}
      defaultValues={convertToFormValues(log, formatNumber)}
      onDelete={deleteLog}
    >
      {children}
    </DoseForm>
  );
}
