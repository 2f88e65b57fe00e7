import type { ReactNode } from 'react';
import { useScheduleConflictsQuery } from '../schedule/scheduleQueries';
import { ScheduleConflictCard } from './ScheduleConflictCard';

/** One card per schedule that several devices changed concurrently, optionally of one protocol. */
export function ScheduleConflictCards({ protocolId }: { protocolId?: string }): ReactNode {
  return useScheduleConflictsQuery()
    .filter(({ protocolCompound }) => !protocolId || protocolCompound.protocolId === protocolId)
    .map((conflict) => (
      <ScheduleConflictCard key={conflict.protocolCompound.id} conflict={conflict} />
    ));
}
