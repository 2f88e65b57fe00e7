import { groupBy } from '../collections';
import type { Supply } from '../records';
import { buildSchedules, type PlanRecords } from '../schedule';
import { addDays, type LocalDate } from '../time';
import { isVolumeUnit, type DoseUnit } from '../units';
import type { Inventory } from './types';

const LOW_SUPPLY_DAYS = 14;

interface BaseNotice {
  compoundId: string;
  /** The first date on which the notice applies. */
  startDate: LocalDate;
}

export interface LowSupplyNotice extends BaseNotice, Pick<Inventory, 'lastAddedAt'> {
  kind: 'low';
  doseCount: number;
  runOutDate: LocalDate;
}

/** `startDate` is the discard date of each of `supplyIds`. */
export interface DiscardNotice extends BaseNotice {
  kind: 'discard';
  supplyIds: string[];
}

export type SupplyNotice = LowSupplyNotice | DiscardNotice;

export interface LabelCheck {
  protocolId: string;
  unit: DoseUnit;
}

/** Returns current and future notices. */
export function listSupplyNotices(inventories: readonly Inventory[]): SupplyNotice[] {
  return inventories.flatMap((inventory) => {
    const lowNotice = findLowSupplyNotice(inventory);
    return [...(lowNotice ? [lowNotice] : []), ...listDiscardNotices(inventory)];
  });
}

export function isRunningLow(inventory: Inventory, today: LocalDate): boolean {
  const notice = findLowSupplyNotice(inventory);
  return notice !== null && notice.startDate <= today;
}

/**
 * Returns the plan that the user must compare with the label when `supply` is opened. A volume is
 * the same dose only while the concentration is the same, and a new vial can have another.
 */
export function findLabelCheck(supply: Supply, records: PlanRecords): LabelCheck | null {
  if (supply.kind !== 'vial') return null;
  const schedule = buildSchedules(records).findLast(
    ({ protocolCompound, status, latestRevision }) =>
      protocolCompound.compoundId === supply.compoundId &&
      status !== 'ended' &&
      latestRevision.stages.length > 0 &&
      isVolumeUnit(latestRevision.unit),
  );
  if (!schedule) return null;
  return { protocolId: schedule.protocolCompound.protocolId, unit: schedule.latestRevision.unit };
}

function findLowSupplyNotice({
  compoundId,
  forecast,
  lastAddedAt,
}: Inventory): LowSupplyNotice | null {
  if (forecast.kind !== 'runsOut') return null;
  const { doseCount, runOutDate } = forecast;
  const startDate = addDays(runOutDate, -LOW_SUPPLY_DAYS);
  return { kind: 'low', compoundId, startDate, doseCount, runOutDate, lastAddedAt };
}

function listDiscardNotices({ compoundId, states }: Inventory): DiscardNotice[] {
  return [...groupBy(states, ({ supply }) => supply.discardDate)].flatMap(([startDate, group]) => {
    if (startDate === null) return [];
    return {
      kind: 'discard',
      compoundId,
      startDate,
      supplyIds: group.map(({ supply }) => supply.id),
    };
  });
}
