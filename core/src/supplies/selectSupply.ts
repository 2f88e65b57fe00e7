import { sortBy } from '../collections';
import { getDoseLogDate, sortByCreation, type DoseLog, type Supply } from '../records';
import {
  convertToLocalDate,
  getEarlierDate,
  joinDateTime,
  type LocalDate,
  type LocalDateTime,
} from '../time';
import { getDrawnAmount, isPastDiscardDate, roundAmount } from './supplyState';
import type { DatedDose, SupplyState } from './types';

const NO_DISCARD_DATE = '9999-12-31';

type SupplyMismatch = 'pastDiscardDate' | 'otherUnit' | 'otherAmount' | 'notEnough';

type SupplyBalance = Pick<SupplyState, 'supply' | 'remainingAmount'>;

interface QueueEntry extends SupplyBalance {
  /** Earlier doses do not draw from this supply automatically. */
  startDate: LocalDate;
}

/** Supplies that are not finished, in the order in which a dose tries them. */
type SupplyQueue = readonly QueueEntry[];

/** Returns why a supply cannot provide the whole of `dose`, or null when it can. */
export function findSupplyMismatch(
  { supply, remainingAmount }: SupplyBalance,
  dose: DatedDose,
): SupplyMismatch | null {
  if (isPastDiscardDate(supply, dose.date)) return 'pastDiscardDate';
  const drawnAmount = getDrawnAmount(dose, supply.unit);
  if (drawnAmount === null) return 'otherUnit';
  const balance = roundAmount(remainingAmount - drawnAmount);
  if (supply.kind === 'singleUsePen') return balance === 0 ? null : 'otherAmount';
  return balance < 0 ? 'notEnough' : null;
}

/** Returns open supplies, the last used or opened first, then unopened ones by discard date and age. */
export function sortByDrawOrder(states: readonly SupplyState[]): SupplyState[] {
  const oldestFirst = sortByCreation(
    states.map((state) => ({ id: state.supply.id, createdAt: state.supply.createdAt, state })),
  ).map(({ state }) => state);
  const openStates = oldestFirst.filter(({ status }) => status === 'open');
  const unopenedStates = oldestFirst.filter(({ status }) => status === 'unopened');
  return [
    ...sortBy(openStates, getLastActivityTime).reverse(),
    ...sortBy(unopenedStates, ({ supply }) => supply.discardDate ?? NO_DISCARD_DATE),
  ];
}

export function createSupplyQueue(states: readonly SupplyState[], timeZone: string): SupplyQueue {
  return sortByDrawOrder(states).map((state) => ({
    supply: state.supply,
    remainingAmount: state.remainingAmount,
    startDate: getStartDate(state, timeZone),
  }));
}

/** A dose is never split between two supplies. */
export function findCoveringEntry(queue: SupplyQueue, dose: DatedDose): QueueEntry | undefined {
  return queue.find((entry) => entry.startDate <= dose.date && !findSupplyMismatch(entry, dose));
}

/** Returns the queue after `dose` has drawn from `entry`, which becomes the last used supply. */
export function drawDose(queue: SupplyQueue, entry: QueueEntry, dose: DatedDose): SupplyQueue {
  const drawnAmount = getDrawnAmount(dose, entry.supply.unit) ?? 0;
  const remainingAmount = roundAmount(entry.remainingAmount - drawnAmount);
  const otherEntries = queue.filter((otherEntry) => otherEntry !== entry);
  return remainingAmount > 0 ? [{ ...entry, remainingAmount }, ...otherEntries] : otherEntries;
}

/** Returns the supply that a new log of `dose` draws from. `states` must be of its compound. */
export function selectSupply(
  states: readonly SupplyState[],
  dose: DatedDose,
  timeZone: string,
): Supply | null {
  return selectEntry(createSupplyQueue(states, timeZone), dose)?.supply ?? null;
}

/** Returns `logs`, oldest first, each with the supply that it draws from after the earlier ones. */
export function assignSupplies(
  states: readonly SupplyState[],
  logs: readonly DoseLog[],
  timeZone: string,
): DoseLog[] {
  let queue = createSupplyQueue(states, timeZone);
  return sortBy(logs, ({ takenAt }) => takenAt).map((log) => {
    const dose = { ...log, date: getDoseLogDate(log) };
    const compoundQueue = queue.filter(({ supply }) => supply.compoundId === log.compoundId);
    const entry = selectEntry(compoundQueue, dose);
    if (entry) queue = drawDose(queue, entry, dose);
    return { ...log, supplyId: entry?.supply.id ?? null };
  });
}

/** A dose that was taken although no supply covers it empties the one that is partly used. */
function selectEntry(queue: SupplyQueue, dose: DatedDose): QueueEntry | undefined {
  return (
    findCoveringEntry(queue, dose) ??
    queue.find(
      (entry) =>
        entry.startDate <= dose.date &&
        entry.remainingAmount < entry.supply.totalAmount &&
        findSupplyMismatch(entry, dose) === 'notEnough',
    )
  );
}

/** Returns the opened date that the user entered, or else the date the supply was added or first used. */
function getStartDate({ supply, openedDate }: SupplyState, timeZone: string): LocalDate {
  const statedDate = supply.openedDate ?? convertToLocalDate(supply.createdAt, timeZone);
  return getEarlierDate(statedDate, openedDate ?? statedDate);
}

/** An opened date has no time, so it ranks after the logs of that day. */
function getLastActivityTime({ supply, lastUsedAt }: SupplyState): LocalDateTime {
  const openedAt = supply.openedDate === null ? '' : joinDateTime(supply.openedDate, '23:59');
  return lastUsedAt !== null && lastUsedAt > openedAt ? lastUsedAt : openedAt;
}
