import { sortByCreation, type ProtocolStatus } from '../../records';
import type { LocalDateTime } from '../../time';
import type { PlanRecords } from '../types';

/** No dose is due after `startAt` and up to `endAt`, which is null until the protocol resumes. */
interface InactiveInterval {
  startAt: LocalDateTime;
  endAt: LocalDateTime | null;
}

export interface StatusHistory {
  status: ProtocolStatus;
  /** Null for a protocol that was never paused or ended. */
  statusChangedAt: LocalDateTime | null;
  inactiveIntervals: InactiveInterval[];
}

type StatusRecords = Pick<PlanRecords, 'protocolStatusChange'>;

export function getStatusHistory(records: StatusRecords, protocolId: string): StatusHistory {
  const changes = records.protocolStatusChange.filter((change) => change.protocolId === protocolId);
  const history: StatusHistory = { status: 'active', statusChangedAt: null, inactiveIntervals: [] };

  for (const { status, effectiveAt } of sortByCreation(changes)) {
    if (history.status === 'ended') break;
    if (history.status === status) continue;

    const lastInterval = history.inactiveIntervals.at(-1);
    if (history.status === 'active') {
      history.inactiveIntervals.push({ startAt: effectiveAt, endAt: null });
    } else if (status === 'active' && lastInterval) {
      lastInterval.endAt = effectiveAt;
    }
    history.status = status;
    history.statusChangedAt = effectiveAt;
  }
  return history;
}

export function getProtocolStatus(records: StatusRecords, protocolId: string): ProtocolStatus {
  return getStatusHistory(records, protocolId).status;
}

export function isActiveAt({ inactiveIntervals }: StatusHistory, dateTime: LocalDateTime): boolean {
  return !inactiveIntervals.some(
    ({ startAt, endAt }) => dateTime > startAt && (endAt === null || dateTime <= endAt),
  );
}

/** Returns when a paused or ended protocol stopped being active, or null for an active one. */
export function getInactiveSince({
  status,
  inactiveIntervals,
}: StatusHistory): LocalDateTime | null {
  return status === 'active' ? null : (inactiveIntervals.at(-1)?.startAt ?? null);
}
