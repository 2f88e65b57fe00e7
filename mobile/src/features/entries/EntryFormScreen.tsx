import { createDeletion, type RecordWrite } from '@halflight/core/records';
import type { ReactNode } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSaveRecords } from '../../runtime';
import { FormScreen } from '../forms';

const NAMESPACE_BY_ENTITY = { weightEntry: 'weight', workout: 'workouts' } as const;

interface EntryFormScreenProps<Input extends FieldValues, Output> {
  entity: keyof typeof NAMESPACE_BY_ENTITY;
  /** Absent when the form adds a record. */
  editedId?: string;
  form: UseFormReturn<Input, unknown, Output>;
  createWrite: (values: Output) => RecordWrite;
  children: ReactNode;
}

/** Saves one record, and offers an undoable deletion when the record already exists. */
export function EntryFormScreen<Input extends FieldValues, Output>({
  entity,
  editedId,
  form,
  createWrite,
  children,
}: EntryFormScreenProps<Input, Output>): ReactNode {
  const { t } = useTranslation(NAMESPACE_BY_ENTITY[entity]);
  const saveRecords = useSaveRecords();

  function deleteRecord(id: string): boolean {
    return saveRecords([createDeletion(entity, id)], { message: t('deleted'), isUndoable: true });
  }

  return (
    <FormScreen
      title={t(editedId ? 'edit' : 'add')}
      form={form}
      submitLabel={t('save')}
      onSubmit={(values) => saveRecords([createWrite(values)], { message: t('saved') })}
      deletion={
        editedId ? { label: t('delete'), onDelete: () => deleteRecord(editedId) } : undefined
      }
    >
      {children}
    </FormScreen>
  );
}
