import type { ReactNode } from 'react';

export function ScheduleConflictCards(): ReactNode {
  return null;
}
