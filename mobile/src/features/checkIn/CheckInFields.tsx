import type { ReactNode } from 'react';
import { Column } from '../../design';
import { NoteField } from '../forms';
import { RatingField } from './RatingField';
import { RATING_SCALES } from './ratings';
import { SideEffectsField } from './SideEffectsField';
import type { CheckInForm } from './useCheckInForm';

export function CheckInFields({ checkInForm }: { checkInForm: CheckInForm }): ReactNode {
  const { control } = checkInForm.form;
  return (
    <Column gap="lg">
      {RATING_SCALES.map((scale) => (
        <RatingField key={scale} control={control} scale={scale} />
      ))}
      <SideEffectsField checkInForm={checkInForm} />
      <NoteField control={control} name="note" />
    </Column>
  );
}
