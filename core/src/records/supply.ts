import * as z from 'zod';
import {
  amountSchema,
  doseUnitSchema,
  idSchema,
  instantSchema,
  localDateSchema,
  noteSchema,
  textSchema,
  type RecordOf,
} from './fields';
import { LIMITS } from './limits';

export const SUPPLY_KINDS = ['pen', 'singleUsePen', 'vial'] as const;
export type SupplyKind = (typeof SUPPLY_KINDS)[number];

/** One pen or vial. The remaining amount is derived from the dose logs that reference it. */
export const supplySchema = z.strictObject({
  compoundId: idSchema,
  kind: z.enum(SUPPLY_KINDS),
  totalAmount: amountSchema,
  unit: doseUnitSchema,
  openedDate: localDateSchema.nullable(),
  discardDate: localDateSchema.nullable(),
  /** Set when the user marks the supply finished before it is empty. */
  finishedDate: localDateSchema.nullable(),
  lotNumber: textSchema.max(LIMITS.nameLength.max),
  note: noteSchema,
  createdAt: instantSchema,
});
export type Supply = RecordOf<typeof supplySchema>;
