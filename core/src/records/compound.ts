import * as z from 'zod';
import { createNumberSchema, nameSchema, textSchema, type RecordOf } from './fields';
import { LIMITS } from './limits';

const halfLifeSourceSchema = textSchema.trim().min(1).max(LIMITS.sourceLength.max);

/** A user-defined compound, or a half-life override when the id is a catalog slug. */
export const compoundSchema = z
  .strictObject({
    name: nameSchema,
    /** PubChem compound id. */
    externalId: z.int().positive().nullable(),
    halfLifeHours: createNumberSchema(LIMITS.halfLifeHours).nullable(),
    halfLifeSource: halfLifeSourceSchema.nullable(),
    userDefined: z.boolean(),
  })
  .refine((compound) => compound.halfLifeHours === null || compound.halfLifeSource !== null, {
    path: ['halfLifeSource'],
    error: 'halfLifeSource is required when halfLifeHours is set',
  });

export type Compound = RecordOf<typeof compoundSchema>;
