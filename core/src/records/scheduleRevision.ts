import * as z from 'zod';
import { DAYS_PER_WEEK } from '../time';
import {
  amountSchema,
  createIntegerSchema,
  doseUnitSchema,
  idSchema,
  instantSchema,
  localDateSchema,
  timeOfDaySchema,
  type RecordOf,
} from './fields';
import { LIMITS } from './limits';

const MAX_PARENT_REVISION_COUNT = 100;

function isStrictlyAscending(values: readonly (string | number)[]): boolean {
  return values.every((value, index) => {
    const previousValue = values[index - 1];
    return previousValue === undefined || previousValue < value;
  });
}

export const stageSchema = z
  .strictObject({
    /** Stable across revisions. */
    id: idSchema,
    amount: amountSchema,
    equivalentMg: amountSchema.nullable(),
    intervalDays: createIntegerSchema(LIMITS.intervalDays).nullable(),
    /** 0 is Sunday. */
    weekdays: z
      .array(z.int().min(0).max(6))
      .min(1)
      .refine(isStrictlyAscending, 'weekdays must be strictly ascending')
      .nullable(),
    timesOfDay: z
      .array(timeOfDaySchema)
      .min(LIMITS.timesPerDay.min)
      .max(LIMITS.timesPerDay.max)
      .refine(isStrictlyAscending, 'timesOfDay must be strictly ascending'),
    /** Null means ongoing. */
    durationWeeks: createIntegerSchema(LIMITS.durationWeeks).nullable(),
    restWeeks: createIntegerSchema(LIMITS.restWeeks),
  })
  .refine((stage) => (stage.intervalDays === null) !== (stage.weekdays === null), {
    path: ['intervalDays'],
    error: 'Exactly one of intervalDays and weekdays must be set',
  })
  .refine(
    ({ durationWeeks, intervalDays }) =>
      durationWeeks === null ||
      intervalDays === null ||
      durationWeeks * DAYS_PER_WEEK >= intervalDays,
    { path: ['durationWeeks'], error: 'durationWeeks must cover at least intervalDays' },
  );
export type Stage = z.infer<typeof stageSchema>;

const schedulePositionSchema = z.strictObject({
  date: localDateSchema,
  timeOfDayIndex: z.int().min(0).max(LIMITS.timesPerDay.max),
});
export type SchedulePosition = z.infer<typeof schedulePositionSchema>;

/** Append-only. A revision without stages removes the compound from its protocol. */
export const scheduleRevisionSchema = z
  .strictObject({
    protocolCompoundId: idSchema,
    createdAt: instantSchema,
    parentRevisionIds: z.array(idSchema).max(MAX_PARENT_REVISION_COUNT),
    effectiveFrom: schedulePositionSchema,
    scheduleStartDate: localDateSchema,
    firstDueDate: localDateSchema,
    unit: doseUnitSchema,
    isRepeating: z.boolean(),
    stages: z.array(stageSchema).max(LIMITS.stageCount.max),
  })
  .refine(
    ({ stages, isRepeating }) =>
      (isRepeating ? stages : stages.slice(0, -1)).every((stage) => stage.durationWeeks !== null),
    {
      path: ['stages'],
      error: 'Only the last stage of a non-repeating schedule may omit durationWeeks',
    },
  );
export type ScheduleRevision = RecordOf<typeof scheduleRevisionSchema>;
