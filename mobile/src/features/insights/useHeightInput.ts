import { createNumberSchema, LIMITS } from '@halflight/core/records';
import {
  convertFromCm,
  convertToCm,
  INCHES_PER_FOOT,
  type WeightUnit,
} from '@halflight/core/units';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { useFormatters } from '../../runtime';
import { allowBlank, useFieldSchemas } from '../forms';

type HeightFieldName = 'heightCm' | 'feet' | 'inches';
type HeightTexts = Record<HeightFieldName, string>;

interface HeightInput {
  fieldNames: HeightFieldName[];
  defaultTexts: HeightTexts;
  /** Parses the fields of `fieldNames` to centimeters, or to null when they are blank. */
  schema: z.ZodType<number | null, HeightTexts>;
}

const heightCmSchema = createNumberSchema(LIMITS.heightCm);

/** Height is entered in feet and inches when weight is in pounds, and in centimeters otherwise. */
export function useHeightInput(storedCm: number | null, weightUnit: WeightUnit): HeightInput {
  const { t } = useTranslation('insights');
  const { formatNumber } = useFormatters();
  const { createDecimalSchema } = useFieldSchemas();

  function formatHeight(heightCm: number): HeightTexts {
    const { feet, inches } = convertFromCm(heightCm);
    return {
      heightCm: formatNumber(heightCm, 1),
      feet: formatNumber(feet),
      inches: formatNumber(inches),
    };
  }

  const defaultTexts =
    storedCm === null ? { heightCm: '', feet: '', inches: '' } : formatHeight(storedCm);
  const metricSchema = z
    .object({
      heightCm: allowBlank(
        createDecimalSchema(heightCmSchema, t('body.metricRange', LIMITS.heightCm)),
      ),
      feet: z.string(),
      inches: z.string(),
    })
    .transform(({ heightCm }) => heightCm);
  const imperialSchema = z
    .object({
      heightCm: z.string(),
      feet: allowBlank(createDecimalSchema(z.int(), t('body.wholeFeet'))),
      inches: allowBlank(
        createDecimalSchema(z.number().lt(INCHES_PER_FOOT), t('body.inchesRange')),
      ),
    })
    .transform(({ feet, inches }) =>
      feet === null && inches === null
        ? null
        : convertToCm({ feet: feet ?? 0, inches: inches ?? 0 }),
    )
    .refine((heightCm) => heightCmSchema.nullable().safeParse(heightCm).success, {
      path: ['feet'],
      error: t('body.imperialRange'),
    });

  return weightUnit === 'kg'
    ? { fieldNames: ['heightCm'], defaultTexts, schema: metricSchema }
    : { fieldNames: ['feet', 'inches'], defaultTexts, schema: imperialSchema };
}
