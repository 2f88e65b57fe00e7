import { createNumberSchema, LIMITS } from '@halflight/core/records';
import { convertFromKg, convertToKg, type WeightUnit } from '@halflight/core/units';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { useFormatters } from '../../runtime';
import { useFieldSchemas } from '../forms';

interface WeightInput {
  /** Returns the field's text for the stored weight, or empty text when there is none. */
  formatStoredWeight: (unit: WeightUnit) => string;
  /** Parses text in `unit` to kg. The rounded stored weight parses to the unrounded one. */
  createWeightSchema: (unit: WeightUnit) => z.ZodType<number, string>;
}

export function useWeightInput(storedKg: number | null): WeightInput {
  const { t } = useTranslation('weight');
  const { formatNumber, formatUnit } = useFormatters();
  const { createDecimalSchema } = useFieldSchemas();

  function formatStoredWeight(unit: WeightUnit): string {
    return storedKg === null ? '' : formatNumber(convertFromKg(storedKg, unit), 1);
  }

  function createWeightSchema(unit: WeightUnit): z.ZodType<number, string> {
    const valueSchema = z
      .number()
      .transform((value) =>
        storedKg !== null && formatNumber(value) === formatStoredWeight(unit)
          ? storedKg
          : convertToKg(value, unit),
      )
      .pipe(createNumberSchema(LIMITS.weightKg));
    const rangeMessage = t('outOfRange', {
      min: formatNumber(convertFromKg(LIMITS.weightKg.min, unit), 1),
      max: formatNumber(convertFromKg(LIMITS.weightKg.max, unit), 1),
      unit: formatUnit(unit),
    });
    return createDecimalSchema(valueSchema, rangeMessage, t('required'));
  }

  return { formatStoredWeight, createWeightSchema };
}
