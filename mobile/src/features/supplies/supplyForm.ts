import { LIMITS, SUPPLY_KINDS, type Compound } from '@halflight/core/records';
import { SUPPLY_COUNT_BOUNDS, type SupplyDraft } from '@halflight/core/supplies';
import { DOSE_UNITS } from '@halflight/core/units';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type Control, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { useFieldSchemas } from '../forms';

export interface SupplyFormValues extends Omit<SupplyDraft, 'compoundId' | 'totalAmount'> {
  compound: Compound | null;
  totalAmount: string;
  supplyCount: string;
  /** Whether the logs since `openedDate` that have no supply draw from a new one. */
  areEarlierLogsIncluded: boolean;
}

export interface ValidSupplyForm {
  draft: SupplyDraft;
  /** Not stored yet when the user entered a free name. */
  compound: Compound;
  supplyCount: number;
  areEarlierLogsIncluded: boolean;
}

export type SupplyFormControl = Control<SupplyFormValues, unknown, ValidSupplyForm>;

const BLANK_VALUES: SupplyFormValues = {
  compound: null,
  kind: 'pen',
  totalAmount: '',
  unit: 'mg',
  supplyCount: '1',
  openedDate: null,
  discardDate: null,
  areEarlierLogsIncluded: true,
  lotNumber: '',
  note: '',
};

export function useSupplyForm(
  initialValues: Partial<SupplyFormValues>,
): UseFormReturn<SupplyFormValues, unknown, ValidSupplyForm> {
  const { t } = useTranslation('supplies');
  const { amountSchema, noteSchema, createTextSchema, createWholeNumberSchema } = useFieldSchemas();

  const fieldsSchema = z
    .object({
      compound: z
        .custom<Compound | null>()
        .pipe(z.custom<Compound>(Boolean, t('form.compoundRequired'))),
      kind: z.enum(SUPPLY_KINDS),
      totalAmount: amountSchema,
      unit: z.enum(DOSE_UNITS),
      supplyCount: createWholeNumberSchema(SUPPLY_COUNT_BOUNDS),
      openedDate: z.string().nullable(),
      discardDate: z.string().nullable(),
      areEarlierLogsIncluded: z.boolean(),
      lotNumber: createTextSchema(LIMITS.nameLength.max),
      note: noteSchema,
    })
    .refine(
      ({ openedDate, discardDate }) => !openedDate || !discardDate || openedDate <= discardDate,
      {
        path: ['discardDate'],
        error: t('form.discardBeforeOpened'),
      },
    );

  const schema = z
    .custom<SupplyFormValues>()
    .transform(omitHiddenValues)
    .pipe(fieldsSchema)
    .transform(({ compound, supplyCount, areEarlierLogsIncluded, ...fields }): ValidSupplyForm => ({
      draft: { ...fields, compoundId: compound.id },
      compound,
      supplyCount,
      areEarlierLogsIncluded,
    }));

  return useForm({
    resolver: zodResolver(schema),
    defaultValues: { ...BLANK_VALUES, ...initialValues },
  });
}

/** A single-use pen is opened by its log, so its form has no opened date. */
function omitHiddenValues(values: SupplyFormValues): SupplyFormValues {
  return values.kind === 'singleUsePen' ? { ...values, openedDate: null } : values;
}
