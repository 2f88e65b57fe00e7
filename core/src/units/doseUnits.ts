export const DOSE_UNITS = ['mg', 'mcg', 'IU', 'mL', 'units'] as const;
export type DoseUnit = (typeof DOSE_UNITS)[number];

export interface Quantity {
  amount: number;
  unit: DoseUnit;
}

const MCG_PER_MG = 1000;

export function isMassUnit(unit: DoseUnit): unit is 'mg' | 'mcg' {
  return unit === 'mg' || unit === 'mcg';
}

/** The mass of a volume depends on the vial's concentration, so the user may enter `equivalentMg`. */
export function isVolumeUnit(unit: DoseUnit): unit is 'mL' | 'units' {
  return unit === 'mL' || unit === 'units';
}

/** Rounds to 15 significant digits, so that 0.1 + 0.2 equals 0.3. */
export function removeFloatingPointError(value: number): number {
  return Number(value.toPrecision(15));
}

/** Returns the amount in `targetUnit`, or null when the units differ and are not mg and mcg. */
export function convertAmount({ amount, unit }: Quantity, targetUnit: DoseUnit): number | null {
  if (unit === targetUnit) return amount;
  if (!isMassUnit(unit) || !isMassUnit(targetUnit)) return null;
  return removeFloatingPointError(unit === 'mg' ? amount * MCG_PER_MG : amount / MCG_PER_MG);
}

/** Returns the user's `equivalentMg` in mg when it is set, otherwise the entered amount and unit. */
export function getEffectiveQuantity(dose: Quantity & { equivalentMg: number | null }): Quantity {
  return dose.equivalentMg === null
    ? { amount: dose.amount, unit: dose.unit }
    : { amount: dose.equivalentMg, unit: 'mg' };
}
