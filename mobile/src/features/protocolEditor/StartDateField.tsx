import { addMonths, getEarlierDate, getLaterDate, type LocalDate } from '@halflight/core/time';
import type { ReactNode } from 'react';
import { useToday } from '../../runtime';
import { DateField } from '../forms';

/** Saving generates every dose since the start date, so a mistaken century would block the app. */
const MAX_DISTANCE_MONTHS = 120;

interface StartDateFieldProps {
  label: string;
  value: LocalDate;
  onChange: (date: LocalDate) => void;
}

export function StartDateField({ label, value, onChange }: StartDateFieldProps): ReactNode {
  const today = useToday();
  return (
    <DateField
      label={label}
      value={value}
      minimumDate={getEarlierDate(value, addMonths(today, -MAX_DISTANCE_MONTHS))}
      maximumDate={getLaterDate(value, addMonths(today, MAX_DISTANCE_MONTHS))}
      onChange={onChange}
    />
  );
}
