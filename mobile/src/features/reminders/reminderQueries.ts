import type { CompoundSummary, ProtocolSummary } from '@halflight/core/schedule';
import { useDeviceValueQuery } from '../../runtime';
import { useProtocolSummariesQuery } from '../schedule/scheduleQueries';
import { DEVICE_REMINDERS_ON, HAS_REQUESTED_PERMISSION } from './deviceValues';
import { useReminderState } from './ReminderProvider';

/** "inexactAlarms" delays reminders. Each other problem can prevent them. */
export type ReminderProblem =
  'permissionNeeded' | 'permissionDenied' | 'channelBlocked' | 'schedulingFailed' | 'inexactAlarms';

export type CompoundReminder = CompoundSummary & Pick<ProtocolSummary, 'protocol' | 'status'>;

/** Returns the most severe problem. System settings are ignored while this device's switch is off. */
export function useReminderProblem(): ReminderProblem | null {
  const settings = useReminderState((state) => state.settings);
  const hasFailed = useReminderState((state) => state.hasFailed);
  const isDeviceOn = useDeviceValueQuery(DEVICE_REMINDERS_ON);
  const hasRequestedPermission = useDeviceValueQuery(HAS_REQUESTED_PERMISSION);

  if (hasFailed) return 'schedulingFailed';
  if (!settings || !isDeviceOn) return null;
  if (settings.permission === 'requestable' && !hasRequestedPermission) return 'permissionNeeded';
  if (settings.permission !== 'granted') return 'permissionDenied';
  if (settings.isChannelBlocked) return 'channelBlocked';
  return settings.areExactAlarmsAllowed ? null : 'inexactAlarms';
}

export function isBlockingProblem(problem: ReminderProblem | null): boolean {
  return problem !== null && problem !== 'inexactAlarms';
}

/** Returns the compounds of the protocols that have not ended. */
export function useCompoundRemindersQuery(): CompoundReminder[] {
  return useProtocolSummariesQuery()
    .filter(({ status }) => status !== 'ended')
    .flatMap(({ protocol, status, compounds }) =>
      compounds.map((compound) => ({ ...compound, protocol, status })),
    );
}
