import { DividedList, SwitchRow } from '@halflight/mobile/src/design';
import type { NotificationSettings } from '@halflight/mobile/src/services/notifications';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import type { DeviceStandIns } from '../standIns/deviceStandIns';
import { ChoiceGroup } from './ChoiceGroup';

export function PermissionSection({ standIns }: { standIns: DeviceStandIns }): ReactNode {
  const { notifications, appLifecycle } = standIns;
  const { settings, promptResult } = useStore(notifications.state);

  /** On a phone, the user leaves the app to change these. */
  function changeSettings(changes: Partial<NotificationSettings>): void {
    appLifecycle.setState('background');
    notifications.setSettings(changes);
    appLifecycle.setState('active');
  }

  return (
    <>
      <ChoiceGroup
        label="Notification permission"
        values={['granted', 'requestable', 'denied']}
        initialValue={settings.permission}
        onChange={(permission) => changeSettings({ permission })}
      />
      <DividedList>
        <SwitchRow
          title="Accept the system prompt"
          description="The answer when the app requests permission"
          value={promptResult === 'granted'}
          onChange={(isAccepted) =>
            notifications.state.setState({ promptResult: isAccepted ? 'granted' : 'denied' })
          }
        />
        <SwitchRow
          title="Channel blocked"
          description="Android 8 and later"
          value={settings.isChannelBlocked}
          onChange={(isChannelBlocked) => changeSettings({ isChannelBlocked })}
        />
        <SwitchRow
          title="Exact alarms allowed"
          description="Off after a new install on Android 14 and later"
          value={settings.areExactAlarmsAllowed}
          onChange={(areExactAlarmsAllowed) => changeSettings({ areExactAlarmsAllowed })}
        />
      </DividedList>
    </>
  );
}
