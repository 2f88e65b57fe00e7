import { findBundledCompound } from '@halflight/core/compounds';
import { createNumberSchema, LIMITS, type Compound } from '@halflight/core/records';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import type { Formatters } from '../../i18n/formatters';
import { useFormatters } from '../../runtime';
import { allowBlank, useFieldSchemas } from '../forms';

export interface HalfLifeValues {
  compound: Compound;
  hours: string;
  source: string;
}

export function createHalfLifeValues(
  compound: Compound,
  { formatNumber }: Formatters,
): HalfLifeValues {
  return {
    compound,
    hours: compound.halfLifeHours === null ? '' : formatNumber(compound.halfLifeHours),
    source: compound.halfLifeSource ?? '',
  };
}

/** Parses the fields into the updated compound. Blank hours remove the half-life and its source. */
export function useHalfLifeSchema(): z.ZodType<Compound, HalfLifeValues> {
  const { t } = useTranslation('compounds');
  const { formatNumber } = useFormatters();
  const { createDecimalSchema, createTextSchema } = useFieldSchemas();
  const { min, max } = LIMITS.halfLifeHours;
  const rangeMessage = t('halfLife.range', { min: formatNumber(min), max: formatNumber(max) });

  return z
    .object({
      compound: z.custom<Compound>(),
      hours: allowBlank(createDecimalSchema(createNumberSchema({ min, max }), rangeMessage)),
      source: createTextSchema(LIMITS.sourceLength.max),
    })
    .refine(({ hours, source }) => hours === null || source !== '', {
      path: ['source'],
      error: t('halfLife.sourceRequired'),
    })
    .refine(
      ({ compound, hours, source }) => {
        const bundled = findBundledCompound(compound.id);
        return (
          hours === null || source !== bundled?.halfLifeSource || hours === bundled.halfLifeHours
        );
      },
      { path: ['source'], error: t('halfLife.sourceOutdated') },
    )
    .transform(({ compound, hours, source }) => ({
      ...compound,
      halfLifeHours: hours,
      halfLifeSource: hours === null ? null : source,
    }));
}
