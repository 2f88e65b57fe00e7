import { getUtcOffsetMinutes, type Instant } from '@halflight/core/time';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useController, useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card, FieldError } from '../../design';
import { useRegionalSettings } from '../../runtime';
import { createEntryTime, EntryTimeField, FormScreen, NoteField } from '../forms';
import { useEntryLinksQuery } from './doseFormQueries';
import type { DoseFormValues, EntryValues } from './doseFormValues';
import { EntryCard } from './EntryCard';
import { NO_LINK } from './entryLinks';
import { EntrySites } from './EntrySites';
import { useClearUncertainAmounts } from './useClearUncertainAmounts';
import { useDoseFormSchema } from './useDoseFormSchema';
import { useDoseSubmission } from './useDoseSubmission';

interface DoseFormProps {
  title: string;
  defaultValues: DoseFormValues;
  /** Set when the form edits a stored log. Returns true when the log was deleted. */
  onDelete?: () => boolean;
  /** Notices above the fields. */
  children?: ReactNode;
}

export function DoseForm({ title, defaultValues, onDelete, children }: DoseFormProps): ReactNode {
  const { t } = useTranslation(['doseLog', 'common']);
  const { timeZone } = useRegionalSettings();
  const form = useForm({ defaultValues, resolver: zodResolver(useDoseFormSchema()) });
  const { control } = form;
  const { errors } = useFormState({ control });
  const { value: entries, onChange: setEntries } = useController({
    control,
    name: 'entries',
  }).field;
  const { value: time, onChange: setTime } = useController({ control, name: 'time' }).field;
  const { submitDoses, leaveForm, questionSheet } = useDoseSubmission();

  const includedEntries = entries.filter(({ isIncluded }) => isIncluded);
  const linksByLogId = useEntryLinksQuery(includedEntries, time);
  useClearUncertainAmounts(entries, linksByLogId, setEntries);
  const isGroup = entries.length > 1;
  const isOtherTimeZone = getUtcOffsetMinutes(time.instant, timeZone) !== time.utcOffsetMinutes;

  function replaceEntry(changedEntry: EntryValues): void {
    setEntries(entries.map((entry) => (entry.logId === changedEntry.logId ? changedEntry : entry)));
  }

  function setInstant(instant: Instant): void {
    setTime(createEntryTime({ now: instant, timeZone }));
  }

  const timeField = (
    <EntryTimeField
      label={t('common:when')}
      size={isGroup ? 'regular' : 'large'}
      value={time}
      onChange={setTime}
      hint={isOtherTimeZone ? t('otherTimeZone') : undefined}
      error={errors.time?.message}
    />
  );

  return (
    <FormScreen
      title={title}
      form={form}
      submitLabel={
        onDelete ? t('saveChanges') : t('save', { count: Math.max(1, includedEntries.length) })
      }
      onSubmit={submitDoses}
      onSaved={leaveForm}
      deletion={onDelete && { label: t('delete'), onDelete }}
    >
      {children}
      {entries.map((entry, index) => (
        <EntryCard
          key={entry.logId}
          entry={entry}
          link={linksByLogId.get(entry.logId) ?? NO_LINK}
          time={time}
          errors={errors.entries?.[index]}
          isInGroup={isGroup}
          timeField={isGroup ? null : timeField}
          onChange={replaceEntry}
          onInstantChange={setInstant}
        />
      ))}
      <FieldError message={errors.entries?.message} />
      {isGroup && <Card>{timeField}</Card>}
      <EntrySites entries={entries} time={time} errors={errors.entries} onChange={setEntries} />
      <Card>
        <NoteField control={control} name="note" />
      </Card>
      {questionSheet}
    </FormScreen>
  );
}
