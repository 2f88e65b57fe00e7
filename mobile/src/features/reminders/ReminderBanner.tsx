import type { ReactNode } from 'react';
import { ProblemBanner } from './ProblemBanner';
import {
  isBlockingProblem,
  useCompoundRemindersQuery,
  useReminderProblem,
} from './reminderQueries';

/** Appears while a dose has its reminder on and this device cannot show it. */
export function ReminderBanner(): ReactNode {
  const problem = useReminderProblem();
  const hasReminder = useCompoundRemindersQuery().some(
    ({ protocolCompound, nextDose }) => protocolCompound.reminderOn && nextDose !== null,
  );
  if (!hasReminder || !problem || !isBlockingProblem(problem)) return null;
  return <ProblemBanner problem={problem} />;
}
