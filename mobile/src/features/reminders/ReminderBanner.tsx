import type { ReactNode } from 'react';
import { ProblemBanner } from './ProblemBanner';
import {
  isBlockingProblem,
  useCompoundRemindersQuery,
  useReminderProblem,
  type ReminderProblem,
} from './reminderQueries';

/** Appears while a dose has its reminder on and this device cannot show it. */
export function ReminderBanner(): ReactNode {
  const problem = useReminderProblem();
  return problem && isBlockingProblem(problem) ? <BlockedReminderBanner problem={problem} /> : null;
}

/** A separate component, so that the schedule is read only while there is a problem. */
function BlockedReminderBanner({ problem }: { problem: ReminderProblem }): ReactNode {
  const hasReminder = useCompoundRemindersQuery().some(
    ({ protocolCompound, nextDose }) => protocolCompound.reminderOn && nextDose !== null,
  );
  if (!hasReminder) return null;
  return <ProblemBanner problem={problem} />;
}
