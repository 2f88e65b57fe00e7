import type { CompoundCell } from '../cells/compoundCell';
import type { DateCell } from '../cells/dateCell';
import type { QuantityCell } from '../cells/quantityCell';
import type { SiteCell } from '../cells/siteCell';
import type { TimeCell } from '../cells/timeCell';

// A draft holds the parsed cells of one future record. Drafts depend on the column roles only, so
// the remaining questions are derived from them, and the answers then turn them into records.

/** `text` is empty for a blank cell. `value` is null for a blank or an unreadable one. */
export interface Cell<Value> {
  text: string;
  value: Value | null;
}

export interface DatedDraft {
  line: number;
  date: Cell<DateCell>;
  time: Cell<TimeCell>;
}

export interface QuantityDraft {
  quantity: Cell<QuantityCell>;
  /** From the unit column of the same row. */
  rowUnitText: string;
  /** From the header or from above it. A unit in the cell itself overrides it. */
  defaultUnitText: string;
}

export type DoseStatus = 'taken' | 'untaken';

export interface DoseDraft extends DatedDraft, QuantityDraft {
  compound: Cell<CompoundCell>;
  equivalentMg: Cell<QuantityCell>;
  site: SiteCell;
  /** Null when nothing in the table suggests that the dose may not have been taken. */
  status: Cell<DoseStatus> | null;
  isExtra: boolean;
  note: string;
}

export interface WeightDraft extends DatedDraft, QuantityDraft {}

export const RATING_NAMES = ['mood', 'energy', 'appetite'] as const;

export interface CheckInDraft extends DatedDraft, Record<(typeof RATING_NAMES)[number], string> {
  sideEffectsText: string;
  symptoms: { name: string; severityText: string }[];
  note: string;
}

export interface RowDrafts {
  /** A row without a record still shows the file's date order. */
  date: Cell<DateCell>;
  doses: DoseDraft[];
  weight: WeightDraft | null;
  checkIn: CheckInDraft | null;
}

export function getUnitText({ quantity, rowUnitText, defaultUnitText }: QuantityDraft): string {
  return quantity.value?.unitText || rowUnitText || defaultUnitText;
}
