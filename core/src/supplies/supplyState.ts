import { groupBy, sumBy } from '../collections';
import type { Supply } from '../records';
import { getDatePart, type LocalDate } from '../time';
import { convertAmount, getEffectiveQuantity, type DoseUnit, type Quantity } from '../units';
import type { DoseQuantity, SupplyState, SupplyUse } from './types';

/** Up to LIMITS.amount.max, floating-point error stays far below the last of these decimals. */
export const AMOUNT_DECIMAL_COUNT = 9;
const AMOUNT_SCALE = 10 ** AMOUNT_DECIMAL_COUNT;

/** Rounds to fixed decimals, because significant digits would keep the error of a difference near 0. */
export function roundAmount(amount: number): number {
  return Math.round(amount * AMOUNT_SCALE) / AMOUNT_SCALE;
}

/** Returns `dose` in `supplyUnit`, or null when neither its unit nor its `equivalentMg` converts. */
export function getDrawnAmount(dose: DoseQuantity, supplyUnit: DoseUnit): number | null {
  return convertAmount(dose, supplyUnit) ?? convertAmount(getEffectiveQuantity(dose), supplyUnit);
}

export function deriveSupplyState(supply: Supply, uses: readonly SupplyUse[]): SupplyState {
  const doseCount = sumBy(uses, (use) => use.doseCount);
  const drawnAmount = sumBy(uses, (use) => (getDrawnAmount(use, supply.unit) ?? 0) * use.doseCount);
  const balance = roundAmount(supply.totalAmount - drawnAmount);
  // Any log empties a single-use pen, whatever its amount and unit.
  const isUsedSingleUsePen = supply.kind === 'singleUsePen' && doseCount > 0;
  const remainingAmount = isUsedSingleUsePen ? 0 : Math.max(0, balance);
  const uncountedUses = uses.filter(
    (use) => !isUsedSingleUsePen && getDrawnAmount(use, supply.unit) === null,
  );

  const startDates = [supply.openedDate, ...uses.map((use) => getDatePart(use.firstUsedAt))];
  const openedDate = startDates.filter((date) => date !== null).sort()[0] ?? null;
  const isFinished = supply.finishedDate !== null || remainingAmount === 0;
  const activeStatus = openedDate === null ? 'unopened' : 'open';

  return {
    supply,
    status: isFinished ? 'finished' : activeStatus,
    remainingAmount,
    isOverdrawn: balance < 0,
    doseCount,
    uncountedDoseCount: sumBy(uncountedUses, (use) => use.doseCount),
    openedDate,
    lastUsedAt:
      uses
        .map((use) => use.lastUsedAt)
        .sort()
        .at(-1) ?? null,
  };
}

/** A supply still counts on its discard date. */
export function isPastDiscardDate({ discardDate }: Supply, date: LocalDate): boolean {
  return discardDate !== null && date > discardDate;
}

/** Returns when a finished supply was marked finished, or else the date of its last log. */
export function getFinishedDate({ supply, lastUsedAt }: SupplyState): LocalDate | null {
  return supply.finishedDate ?? (lastUsedAt && getDatePart(lastUsedAt));
}

/** Returns one total per unit, without the supplies that are past their discard date. */
export function sumRemainingAmounts(states: readonly SupplyState[], today: LocalDate): Quantity[] {
  const usableStates = states.filter(({ supply }) => !isPastDiscardDate(supply, today));
  return [...groupBy(usableStates, ({ supply }) => supply.unit)].map(([unit, unitStates]) => ({
    amount: roundAmount(sumBy(unitStates, (state) => state.remainingAmount)),
    unit,
  }));
}

interface SupplyGroup {
  /** The first supply of the group. */
  state: SupplyState;
  supplyIds: string[];
}

/** Merges unopened supplies that differ only in `id` and `createdAt`. Keeps the order of `states`. */
export function groupIdenticalSupplies(states: readonly SupplyState[]): SupplyGroup[] {
  const groups = groupBy(states, ({ supply, status }) => {
    if (status !== 'unopened') return supply.id;
    const { compoundId, kind, totalAmount, unit, discardDate, lotNumber, note } = supply;
    return JSON.stringify([compoundId, kind, totalAmount, unit, discardDate, lotNumber, note]);
  });
  return [...groups.values()].flatMap((group) =>
    group[0] ? { state: group[0], supplyIds: group.map(({ supply }) => supply.id) } : [],
  );
}
