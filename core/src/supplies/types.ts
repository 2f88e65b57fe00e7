import type { DoseLog, RecordWrite, Supply } from '../records';
import type { Instant, LocalDate, LocalDateTime } from '../time';
import type { DoseUnit } from '../units';

export type DoseQuantity = Pick<DoseLog, 'amount' | 'unit' | 'equivalentMg'>;

export interface DatedDose extends DoseQuantity {
  date: LocalDate;
}

/** An aggregate of the logs that draw the same quantity from one supply. */
export interface SupplyUse extends DoseQuantity {
  doseCount: number;
  firstUsedAt: LocalDateTime;
  lastUsedAt: LocalDateTime;
}

/** Computed on read; never stored or synced. */
export interface SupplyState {
  supply: Supply;
  /** "finished" is empty or marked finished. A discard date does not change the status. */
  status: 'unopened' | 'open' | 'finished';
  /** In the supply's unit, and never negative. */
  remainingAmount: number;
  /** True when the logs add up to more than `supply.totalAmount`. */
  isOverdrawn: boolean;
  doseCount: number;
  /** Logs that are not subtracted, because their unit does not convert to the supply's. */
  uncountedDoseCount: number;
  /** The earlier of `supply.openedDate` and the date of the first log. */
  openedDate: LocalDate | null;
  lastUsedAt: LocalDateTime | null;
}

/** `doseCount` is the number of consecutive upcoming doses that the supplies cover. */
export type SupplyForecast =
  /** `runOutDate` is the date of the first dose that is not covered. */
  | { kind: 'runsOut'; doseCount: number; runOutDate: LocalDate }
  /** Every dose within FORECAST_MONTHS is covered. */
  | { kind: 'covered'; doseCount: number }
  | { kind: 'unitMismatch'; doseUnit: DoseUnit; supplyUnit: DoseUnit }
  | { kind: 'conflict' }
  | { kind: 'unscheduled' };

export interface SupplyChange {
  writes: RecordWrite[];
  /** The supplies that `writes` open, each of which can require a label check. */
  openedSupplies: Supply[];
}

/** The supplies of one compound. */
export interface Inventory {
  compoundId: string;
  /** The supplies that are not finished, in the order in which doses draw from them. */
  states: SupplyState[];
  forecast: SupplyForecast;
  /** The latest `createdAt`, finished supplies included. */
  lastAddedAt: Instant;
}
