import {
  COMMON_SIDE_EFFECTS,
  createDeletion,
  createUpsert,
  LIMITS,
  type CheckIn,
} from '@halflight/core/records';
import type { LocalDate } from '@halflight/core/time';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import * as z from 'zod';
import { listCustomSideEffects } from '../../db/checkInRepository';
import { useDatabaseQuery, useSaveRecords } from '../../runtime';
import { resolveTag } from '../entries/resolveTag';
import { useFieldSchemas } from '../forms';
import type { RatingScale } from './ratings';
import { useSideEffectLabel } from './useSideEffectLabel';

export interface CheckInValues extends Omit<CheckIn, 'id' | 'date'> {
  /** Text that is not yet in `sideEffects`. Saving adds it. */
  customSideEffect: string;
}

export interface CheckInForm {
  form: UseFormReturn<CheckInValues, unknown, CheckInValues>;
  /** The common side effects, then the user's own from earlier check-ins. */
  knownSideEffects: string[];
  addCustomSideEffect: () => Promise<void>;
  saveCheckIn: (values: CheckInValues) => boolean;
  deleteCheckIn: () => boolean;
}

/** When `checkIn` changes, as after a sync or an undo, the fields that are not edited follow it. */
export function useCheckInForm(date: LocalDate, checkIn: CheckIn | null): CheckInForm {
  const { t } = useTranslation('checkIn');
  const { noteSchema, createTextSchema } = useFieldSchemas();
  const getSideEffectLabel = useSideEffectLabel();
  const saveRecords = useSaveRecords();
  const customSideEffects = useDatabaseQuery({
    queryKey: ['customSideEffects'],
    tableNames: ['checkIn'],
    read: listCustomSideEffects,
  });
  const knownSideEffects = [...COMMON_SIDE_EFFECTS, ...customSideEffects];

  function mergeSideEffects({ sideEffects, customSideEffect }: CheckInValues): string[] {
    const text = customSideEffect.trim();
    if (text === '') return sideEffects;
    const tag = resolveTag(text, [...knownSideEffects, ...sideEffects], getSideEffectLabel);
    return [...new Set([...sideEffects, tag])];
  }

  function createRatingSchema(scale: RatingScale): z.ZodType<number | null, number | null> {
    return z
      .number()
      .nullable()
      .refine((rating) => rating !== null, t(`${scale}.required`));
  }

  const schema = z
    .object({
      mood: createRatingSchema('mood'),
      energy: createRatingSchema('energy'),
      appetite: createRatingSchema('appetite'),
      sideEffects: z.array(z.string()),
      customSideEffect: createTextSchema(LIMITS.nameLength.max),
      note: noteSchema,
    })
    .refine((values) => mergeSideEffects(values).length <= LIMITS.sideEffectCount.max, {
      path: ['sideEffects'],
      error: t('sideEffectField.tooMany', LIMITS.sideEffectCount),
    });
  const form = useForm<CheckInValues, unknown, CheckInValues>({
    resolver: zodResolver(schema),
    values: createValues(checkIn),
    resetOptions: { keepDirtyValues: true },
  });

  return {
    form,
    knownSideEffects,
    async addCustomSideEffect() {
      if (!(await form.trigger('customSideEffect'))) return;
      form.setValue('sideEffects', mergeSideEffects(form.getValues()), { shouldDirty: true });
      form.setValue('customSideEffect', '', { shouldDirty: true });
    },
    saveCheckIn(values) {
      const { customSideEffect, ...fields } = values;
      const record = { ...fields, id: date, date, sideEffects: mergeSideEffects(values) };
      const isSaved = saveRecords([createUpsert('checkIn', record)], { message: t('saved') });
      if (isSaved) form.reset(createValues(record), { keepDirtyValues: false });
      return isSaved;
    },
    deleteCheckIn() {
      // The keyboard would cover the toast's Undo.
      Keyboard.dismiss();
      const feedback = { message: t('deleted'), isUndoable: true };
      const isDeleted = saveRecords([createDeletion('checkIn', date)], feedback);
      if (isDeleted) form.reset(createValues(null), { keepDirtyValues: false });
      return isDeleted;
    },
  };
}

function createValues(checkIn: CheckIn | null): CheckInValues {
  return {
    mood: checkIn?.mood ?? null,
    energy: checkIn?.energy ?? null,
    appetite: checkIn?.appetite ?? null,
    sideEffects: checkIn?.sideEffects ?? [],
    customSideEffect: '',
    note: checkIn?.note ?? '',
  };
}
