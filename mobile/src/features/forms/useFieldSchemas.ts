import {
  amountSchema,
  createIntegerSchema,
  LIMITS,
  MAX_FUTURE_ENTRY_MS,
  type Bounds,
} from '@halflight/core/records';
import { getDecimalSeparator, isAmbiguousDecimal, parseDecimal } from '@halflight/core/units';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { useFormatters, useRegionalSettings, useRuntime } from '../../runtime';
import type { EntryTime } from './entryTime';

type TextSchema<Output> = z.ZodType<Output, string>;

/** Schemas from the text of a field to a record value, with errors in the user's language. */
interface FieldSchemas {
  amountSchema: TextSchema<number>;
  optionalAmountSchema: TextSchema<number | null>;
  nameSchema: TextSchema<string>;
  noteSchema: TextSchema<string>;
  entryTimeSchema: z.ZodType<EntryTime, EntryTime>;
  createTextSchema: (maxLength: number) => z.ZodString;
  createDecimalSchema: (
    valueSchema: z.ZodType<number>,
    rangeMessage: string,
    requiredMessage?: string,
  ) => TextSchema<number>;
  createWholeNumberSchema: (bounds: Bounds, rangeMessage?: string) => TextSchema<number>;
}

/** Parses blank text as null, and any other text with `schema`. */
export function allowBlank<Output>(schema: TextSchema<Output>): TextSchema<Output | null> {
  return z
    .string()
    .transform((text) => (text.trim() === '' ? null : text))
    .pipe(schema.nullable());
}

export function useFieldSchemas(): FieldSchemas {
  const { t } = useTranslation('forms');
  const { environment } = useRuntime();
  const { locale } = useRegionalSettings();
  const { formatNumber } = useFormatters();

  function createDecimalSchema(
    valueSchema: z.ZodType<number>,
    rangeMessage: string,
    requiredMessage: string = t('errors.numberRequired'),
  ): TextSchema<number> {
    function describeParseFailure(text: string): string {
      if (text.trim() === '') return requiredMessage;
      return isAmbiguousDecimal(text, locale)
        ? t('errors.ambiguousNumber', { separator: getDecimalSeparator(locale) })
        : t('errors.notANumber');
    }

    return z.string().transform((text, context) => {
      const value = parseDecimal(text, locale);
      const result = valueSchema.safeParse(value);
      if (result.success) return result.data;
      context.addIssue(value === null ? describeParseFailure(text) : rangeMessage);
      return z.NEVER;
    });
  }

  function createTextSchema(maxLength: number): z.ZodString {
    return z
      .string()
      .trim()
      .max(maxLength, t('errors.tooLong', { max: maxLength }));
  }

  const amountTextSchema = createDecimalSchema(
    amountSchema,
    t('errors.amountRange', { max: formatNumber(LIMITS.amount.max) }),
    t('errors.amountRequired'),
  );

  return {
    amountSchema: amountTextSchema,
    optionalAmountSchema: allowBlank(amountTextSchema),
    nameSchema: createTextSchema(LIMITS.nameLength.max).min(1, t('errors.nameRequired')),
    noteSchema: createTextSchema(LIMITS.noteLength.max),
    entryTimeSchema: z
      .object({ instant: z.number(), utcOffsetMinutes: z.number() })
      .refine(
        ({ instant }) => instant <= environment.readClock().now + MAX_FUTURE_ENTRY_MS,
        t('errors.futureTime'),
      ),
    createTextSchema,
    createDecimalSchema,
    createWholeNumberSchema: (bounds, rangeMessage = t('errors.integerRange', { ...bounds })) =>
      createDecimalSchema(createIntegerSchema(bounds), rangeMessage, rangeMessage),
  };
}
