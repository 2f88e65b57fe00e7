import type { SiteSelection } from '@halflight/core/sites';
import { DOSE_UNITS, isVolumeUnit } from '@halflight/core/units';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useFieldSchemas } from '../forms';
import type { DoseFormValues, EntryValues } from './doseFormValues';
import type { ValidDoseForm } from './doseLogWrites';

export function useDoseFormSchema(): z.ZodType<ValidDoseForm, DoseFormValues> {
  const { t } = useTranslation('doseLog');
  const { amountSchema, optionalAmountSchema, entryTimeSchema, noteSchema } = useFieldSchemas();

  const includedEntrySchema = z.object({
    logId: z.string(),
    compoundId: createRequiredSchema<string>(t('errors.compoundRequired')),
    newCompound: z.custom<EntryValues['newCompound']>(),
    openedDoseId: z.string().nullable(),
    pickedLink: z.custom<EntryValues['pickedLink']>(),
    amount: amountSchema,
    unit: z.enum(DOSE_UNITS),
    equivalentMg: optionalAmountSchema,
    siteSelection: createRequiredSchema<SiteSelection>(t('errors.siteRequired')),
    supplyChoice: z.custom<EntryValues['supplyChoice']>(),
  });

  /** A value that the form does not show is neither validated nor saved. */
  function omitHiddenValues(entry: EntryValues): z.input<typeof includedEntrySchema> | null {
    if (!entry.isIncluded) return null;
    return isVolumeUnit(entry.unit) ? entry : { ...entry, equivalentMg: '' };
  }

  return z.object({
    entries: z
      .array(
        z.custom<EntryValues>().transform(omitHiddenValues).pipe(includedEntrySchema.nullable()),
      )
      .transform((entries) => entries.filter((entry) => entry !== null))
      .refine((entries) => entries.length > 0, t('errors.entryRequired')),
    time: entryTimeSchema,
    note: noteSchema,
  });
}

function createRequiredSchema<Value>(message: string): z.ZodType<Value, Value | null> {
  return z.custom<Value>((value) => value !== null, message);
}
