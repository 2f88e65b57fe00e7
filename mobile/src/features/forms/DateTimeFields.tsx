import {
  addDays,
  convertToLocalDateTimeAtOffset,
  getDatePart,
  getTimePart,
  joinDateTime,
  type LocalDate,
  type TimeOfDay,
} from '@halflight/core/time';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PickerField, type FieldProps, type PickerFieldProps } from '../../design';
import { useFormatters, useRegionalSettings, useToday } from '../../runtime';
import type { DateTimeRequest } from '../../services/dateTimePicker';
import { moveEntryTime, type EntryTime } from './entryTime';
import { useDateTimePicker } from './useDateTimePicker';

/** No time zone has a transition on this date, so every time of day exists on it. */
const TIME_PICKER_DATE = '2020-02-05';
const NOON = '12:00';
const EARLIEST_DATE = '2000-01-01';

interface ValueFieldProps<Value> extends FieldProps, Pick<PickerFieldProps, 'size'> {
  onChange: (value: Value) => void;
}

interface DateFieldProps extends ValueFieldProps<LocalDate> {
  value: LocalDate | null;
  minimumDate?: LocalDate;
  maximumDate?: LocalDate;
}

export function DateField({
  value,
  onChange,
  minimumDate = EARLIEST_DATE,
  maximumDate,
  ...fieldProps
}: DateFieldProps): ReactNode {
  const { formatDay } = useFormatters();
  const today = useToday();
  return (
    <DateTimePickerField
      {...fieldProps}
      valueText={value && formatDay(value)}
      request={{
        mode: 'date',
        value: joinDateTime(value ?? today, NOON),
        minimum: joinDateTime(minimumDate, '00:00'),
        maximum: maximumDate && joinDateTime(maximumDate, '23:59'),
      }}
      onChange={(dateTime) => onChange(getDatePart(dateTime))}
    />
  );
}

export function TimeField({
  value,
  onChange,
  ...fieldProps
}: ValueFieldProps<TimeOfDay> & { value: TimeOfDay | null }): ReactNode {
  const { formatTime } = useFormatters();
  return (
    <DateTimePickerField
      {...fieldProps}
      valueText={value && formatTime(value)}
      request={{ mode: 'time', value: joinDateTime(TIME_PICKER_DATE, value ?? NOON) }}
      onChange={(dateTime) => onChange(getTimePart(dateTime))}
    />
  );
}

export function EntryTimeField({
  value,
  onChange,
  ...fieldProps
}: ValueFieldProps<EntryTime> & { value: EntryTime }): ReactNode {
  const { formatDayAndTime } = useFormatters();
  const { timeZone } = useRegionalSettings();
  const today = useToday();
  const dateTime = convertToLocalDateTimeAtOffset(value.instant, value.utcOffsetMinutes);
  return (
    <DateTimePickerField
      {...fieldProps}
      valueText={formatDayAndTime(dateTime)}
      // An entry from a zone further east can be dated tomorrow. entryTimeSchema has the exact limit.
      request={{
        mode: 'datetime',
        value: dateTime,
        minimum: joinDateTime(EARLIEST_DATE, '00:00'),
        maximum: joinDateTime(addDays(today, 1), '23:59'),
      }}
      onChange={(pickedDateTime) => {
        if (pickedDateTime !== dateTime) onChange(moveEntryTime(value, pickedDateTime, timeZone));
      }}
    />
  );
}

interface DateTimePickerFieldProps extends ValueFieldProps<DateTimeRequest['value']> {
  valueText: string | null;
  request: DateTimeRequest;
}

function DateTimePickerField({
  request,
  onChange,
  ...fieldProps
}: DateTimePickerFieldProps): ReactNode {
  const { t } = useTranslation();
  const { openPicker, pickerSheet } = useDateTimePicker(fieldProps.label, onChange);
  return (
    <>
      <PickerField {...fieldProps} placeholder={t('choose')} onPress={() => openPicker(request)} />
      {pickerSheet}
    </>
  );
}
