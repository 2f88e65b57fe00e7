import { convertToInstant, convertToLocalDateTime, type LocalDateTime } from '@halflight/core/time';
import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import type { DateTimePicker, DateTimeRequest, InlinePickerProps } from '../dateTimePicker';
import type { RegionalSettings } from '../deviceSettings';

const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6] as const;

interface NativeDateOptions {
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  timeZoneName: string;
}

/** The zone is explicit because the zone that Hermes caches for `Date` can be stale. */
function createDateOptions(
  { value, minimum, maximum }: DateTimeRequest,
  timeZone: string,
): NativeDateOptions {
  const createDate = (dateTime: LocalDateTime): Date =>
    new Date(convertToInstant(dateTime, timeZone));
  return {
    value: createDate(value),
    minimumDate: minimum === undefined ? undefined : createDate(minimum),
    maximumDate: maximum === undefined ? undefined : createDate(maximum),
    timeZoneName: timeZone,
  };
}

export function IosPicker({
  label,
  locale,
  timeZone,
  isDark,
  onChange,
  ...request
}: InlinePickerProps): ReactNode {
  return (
    <NativePicker
      {...createDateOptions(request, timeZone)}
      accessibilityLabel={label}
      mode={request.mode}
      display={request.mode === 'time' ? 'spinner' : 'inline'}
      locale={locale}
      themeVariant={isDark ? 'dark' : 'light'}
      onValueChange={(_event, date) => onChange(convertToLocalDateTime(date.getTime(), timeZone))}
    />
  );
}

export async function openAndroidDialog(
  request: DateTimeRequest,
  settings: RegionalSettings,
): Promise<LocalDateTime | null> {
  const { mode } = request;
  if (mode === 'datetime') {
    const value = await openAndroidDialog({ ...request, mode: 'date' }, settings);
    return value === null ? null : openAndroidDialog({ mode: 'time', value }, settings);
  }
  return new Promise((resolve, reject) => {
    DateTimePickerAndroid.open({
      ...createDateOptions(request, settings.timeZone),
      mode,
      is24Hour: settings.uses24HourClock,
      firstDayOfWeek: WEEKDAYS[settings.firstWeekday],
      onValueChange: (_event, date) =>
        resolve(convertToLocalDateTime(date.getTime(), settings.timeZone)),
      onDismiss: () => resolve(null),
      onError: reject,
    });
  });
}

export const deviceDateTimePicker: DateTimePicker =
  Platform.OS === 'ios'
    ? { presentation: 'inline', InlinePicker: IosPicker }
    : { presentation: 'dialog', openDialog: openAndroidDialog };
