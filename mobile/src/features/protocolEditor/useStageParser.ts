import { sortBy } from '@halflight/core/collections';
import { LIMITS, stageSchema, type Stage } from '@halflight/core/records';
import { isVolumeUnit } from '@halflight/core/units';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { useFieldSchemas } from '../forms';
import type { ScheduleValues, StageValues } from './stageValues';

export type StageErrors = Partial<Record<keyof Stage, string[]>>;

export interface ParsedStage {
  values: StageValues;
  /** Null when `errors` has an entry. */
  stage: Stage | null;
  errors: StageErrors;
  canBeOngoing: boolean;
}

/** Returns a function that validates every stage of a schedule, ignoring the fields that are hidden. */
export function useStageParser(): (schedule: ScheduleValues) => ParsedStage[] {
  const { t } = useTranslation('protocolEditor');
  const { amountSchema, optionalAmountSchema, createWholeNumberSchema } = useFieldSchemas();
  const { intervalDays, durationWeeks, restWeeks } = LIMITS;

  const fieldsSchema = z.object({
    id: z.string(),
    amount: amountSchema,
    equivalentMg: optionalAmountSchema,
    intervalDays: createWholeNumberSchema(
      intervalDays,
      t('errors.dayRange', intervalDays),
    ).nullable(),
    weekdays: z
      .array(z.number())
      .min(1, t('errors.weekdayRequired'))
      .transform((weekdays) => sortBy(weekdays, (weekday) => weekday))
      .nullable(),
    timesOfDay: z
      .array(z.string())
      .refine((times) => new Set(times).size === times.length, t('errors.duplicateTime'))
      .transform((times) => sortBy(times, (time) => time)),
    durationWeeks: createWholeNumberSchema(
      durationWeeks,
      t('errors.weekRange', durationWeeks),
    ).nullable(),
    restWeeks: createWholeNumberSchema(restWeeks, t('errors.weekRange', restWeeks)),
  });

  function parseStage(
    values: StageValues,
    hasEquivalent: boolean,
    canBeOngoing: boolean,
  ): Pick<ParsedStage, 'stage' | 'errors'> {
    const result = fieldsSchema.safeParse({
      ...values,
      equivalentMg: hasEquivalent ? values.equivalentMg : '',
      intervalDays: values.cadence === 'interval' ? values.intervalDays : null,
      weekdays: values.cadence === 'weekdays' ? values.weekdays : null,
      durationWeeks:
        canBeOngoing && values.durationWeeks.trim() === '' ? null : values.durationWeeks,
      restWeeks: values.restWeeks ?? '0',
    });
    if (!result.success) return { stage: null, errors: z.flattenError(result.error).fieldErrors };

    // Once each field is valid, the only rule left is that the duration covers the interval.
    return stageSchema.safeParse(result.data).success
      ? { stage: result.data, errors: {} }
      : { stage: null, errors: { durationWeeks: [t('errors.stageTooShort')] } };
  }

  return ({ unit, isRepeating, stages }) =>
    stages.map((values, index) => {
      const canBeOngoing = !isRepeating && index === stages.length - 1 && values.restWeeks === null;
      return { values, canBeOngoing, ...parseStage(values, isVolumeUnit(unit), canBeOngoing) };
    });
}

/** Returns null unless every stage is valid. */
export function collectStages(parsedStages: readonly ParsedStage[]): Stage[] | null {
  const stages = parsedStages.flatMap(({ stage }) => stage ?? []);
  return stages.length === parsedStages.length ? stages : null;
}
