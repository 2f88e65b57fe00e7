export const WEIGHT_UNITS = ['kg', 'lb'] as const;
export type WeightUnit = (typeof WEIGHT_UNITS)[number];

const KG_PER_LB = 0.45359237;
const POUND_REGION_CODES = ['US', 'PR', 'GB', 'LR', 'MM'];

export function convertToKg(value: number, unit: WeightUnit): number {
  return unit === 'kg' ? value : value * KG_PER_LB;
}

export function convertFromKg(valueKg: number, unit: WeightUnit): number {
  return unit === 'kg' ? valueKg : valueKg / KG_PER_LB;
}

/** Returns the customary unit of body weight in the region of `locale`, a BCP 47 tag. */
export function getDefaultWeightUnit(locale: string): WeightUnit {
  return locale.split('-').some((subtag) => POUND_REGION_CODES.includes(subtag)) ? 'lb' : 'kg';
}
