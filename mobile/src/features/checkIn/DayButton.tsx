import { getDatePart, joinDateTime, type LocalDate } from '@halflight/core/time';
import Calendar from 'lucide-react-native/icons/calendar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../design';
import { useFormatters, useToday } from '../../runtime';
import { useDateTimePicker } from '../forms';

interface DayButtonProps {
  date: LocalDate;
  onChange: (date: LocalDate) => void;
}

/** Picks today or an earlier day. It is highlighted while the day is not today. */
export function DayButton({ date, onChange }: DayButtonProps): ReactNode {
  const { t } = useTranslation('checkIn');
  const { formatDay } = useFormatters();
  const today = useToday();
  const { openPicker, pickerSheet } = useDateTimePicker(t('chooseDay'), (dateTime) =>
    onChange(getDatePart(dateTime)),
  );

  function pickDate(): void {
    openPicker({
      mode: 'date',
      value: joinDateTime(date, '12:00'),
      maximum: joinDateTime(today, '23:59'),
    });
  }

  return (
    <>
      <Chip
        icon={Calendar}
        label={formatDay(date)}
        accessibilityLabel={t('dayButton', { day: formatDay(date) })}
        isSelected={date !== today}
        onPress={pickDate}
      />
      {pickerSheet}
    </>
  );
}
