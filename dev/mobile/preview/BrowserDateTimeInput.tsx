import { getDatePart, getTimePart, joinDateTime, type LocalDateTime } from '@halflight/core/time';
import { radii, spacing, typography, useTheme } from '@halflight/mobile/src/design';
import type { InlinePickerProps } from '@halflight/mobile/src/services/dateTimePicker';
import type { ReactNode } from 'react';

interface InputMode {
  type: string;
  formatValue: (dateTime: LocalDateTime) => string;
  mergeValue: (dateTime: LocalDateTime, text: string) => LocalDateTime;
}

const INPUT_MODES: Record<InlinePickerProps['mode'], InputMode> = {
  date: {
    type: 'date',
    formatValue: getDatePart,
    mergeValue: (dateTime, text) => joinDateTime(text, getTimePart(dateTime)),
  },
  time: {
    type: 'time',
    formatValue: getTimePart,
    mergeValue: (dateTime, text) => joinDateTime(getDatePart(dateTime), text),
  },
  datetime: {
    type: 'datetime-local',
    formatValue: (dateTime) => dateTime,
    mergeValue: (_, text) => text,
  },
};

export function BrowserDateTimeInput({
  mode,
  value,
  minimum,
  maximum,
  label,
  isDark,
  onChange,
}: InlinePickerProps): ReactNode {
  const { colors } = useTheme();
  const { type, formatValue, mergeValue } = INPUT_MODES[mode];
  return (
    <input
      required
      type={type}
      aria-label={label}
      defaultValue={formatValue(value)}
      min={minimum && formatValue(minimum)}
      max={maximum && formatValue(maximum)}
      onChange={({ target }) => target.validity.valid && onChange(mergeValue(value, target.value))}
      style={{
        alignSelf: 'stretch',
        padding: spacing.lg,
        border: 0,
        borderRadius: radii.field,
        background: colors.inset,
        color: colors.text,
        colorScheme: isDark ? 'dark' : 'light',
        fontFamily: typography.cardTitle.fontFamily,
        fontSize: typography.cardTitle.fontSize,
      }}
    />
  );
}
