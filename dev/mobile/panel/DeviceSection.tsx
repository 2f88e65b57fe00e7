import { MS_PER_SECOND } from '@halflight/core/time';
import { Chip, Column, Row, SwitchRow, Text } from '@halflight/mobile/src/design';
import { useIsOnline, useRegionalSettings } from '@halflight/mobile/src/runtime';
import type { ReactNode } from 'react';
import { readBrowserRegionalSettings } from '../preview/browserRegionalSettings';
import { BILLING_BEHAVIORS } from '../standIns/billing';
import type { DeviceStandIns } from '../standIns/deviceStandIns';
import { ChoiceGroup } from './ChoiceGroup';

const TIME_ZONES = ['America/Los_Angeles', 'America/New_York', 'Europe/London', 'Asia/Tokyo'];
/** One is shorter than the lock's timeout, and one is longer. */
const BACKGROUND_DURATIONS_SECONDS = [3, 61];

interface DeviceSectionProps {
  standIns: DeviceStandIns;
  onClose: () => void;
}

export function DeviceSection({ standIns, onClose }: DeviceSectionProps): ReactNode {
  const {
    appLifecycle,
    backgroundTask,
    billing,
    connectivity,
    deviceSettings,
    localAuthentication,
  } = standIns;
  const isOnline = useIsOnline();
  const { timeZone } = useRegionalSettings();

  function enterBackground(durationSeconds: number): void {
    onClose();
    appLifecycle.setState('background');
    setTimeout(() => appLifecycle.setState('active'), durationSeconds * MS_PER_SECOND);
  }

  return (
    <Column gap="lg">
      <SwitchRow
        title="Offline"
        value={!isOnline}
        onChange={(isOffline) => connectivity.setOnline(!isOffline)}
      />
      <ChoiceGroup
        label="Time zone"
        values={[...new Set([readBrowserRegionalSettings().timeZone, ...TIME_ZONES])]}
        initialValue={timeZone}
        onChange={(value) => deviceSettings.setRegionalSettings({ timeZone: value })}
      />
      <Column gap="sm">
        <Text variant="bodyStrong">Background</Text>
        <Row wrap gap="sm">
          {BACKGROUND_DURATIONS_SECONDS.map((seconds) => (
            <Chip
              key={seconds}
              label={`Leave for ${seconds} s`}
              onPress={() => enterBackground(seconds)}
            />
          ))}
          <Chip label="Run the background task" onPress={() => void backgroundTask.runTask()} />
        </Row>
      </Column>
      <ChoiceGroup
        label="Authentication result"
        hint="The lock covers this panel too. Reload the page to restore success."
        values={['success', 'cancelled', 'failed', 'lockedOut', 'noPasscode']}
        initialValue={localAuthentication.getResult()}
        onChange={localAuthentication.setResult}
      />
      <ChoiceGroup
        label="Billing outcome"
        values={BILLING_BEHAVIORS}
        initialValue={billing.getBehavior()}
        onChange={billing.setBehavior}
      />
    </Column>
  );
}
