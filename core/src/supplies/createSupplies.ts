import type { Supply } from '../records';
import type { WriteContext } from '../schedule';

/** How many identical supplies can be added at once. */
export const SUPPLY_COUNT_BOUNDS = { min: 1, max: 50 };

/** The fields of a supply that the user enters in its form. */
export type SupplyDraft = Omit<Supply, 'id' | 'finishedDate' | 'createdAt'>;

/** Returns `supplyCount` identical supplies. Only the first has the draft's `openedDate`. */
export function createSupplies(
  draft: SupplyDraft,
  supplyCount: number,
  { clock, createId }: WriteContext,
): [Supply, ...Supply[]] {
  const firstSupply = { ...draft, id: createId(), finishedDate: null, createdAt: clock.now };
  const otherSupplies = Array.from({ length: supplyCount - 1 }, () => ({
    ...firstSupply,
    id: createId(),
    openedDate: null,
  }));
  return [firstSupply, ...otherSupplies];
}
