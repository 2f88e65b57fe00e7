import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SwitchRow, useToast } from '../../design';
import { useDeviceValueQuery, useSaveDeviceValue } from '../../runtime';
import { LOCK_ON, useLockController } from './lockController';

export function LockSettingRow(): ReactNode {
  const { t } = useTranslation('lock');
  const { authenticate } = useLockController();
  const isLockOn = useDeviceValueQuery(LOCK_ON);
  const saveDeviceValue = useSaveDeviceValue();
  const showToast = useToast();

  async function changeLock(isTurningOn: boolean): Promise<void> {
    const result = await authenticate(t(isTurningOn ? 'prompts.turnOn' : 'prompts.turnOff'));
    if (result === 'success' || (result === 'noPasscode' && !isTurningOn))
      saveDeviceValue(LOCK_ON, isTurningOn);
    else if (result !== 'cancelled') showToast({ message: t(`failures.${result}`) });
  }

  return (
    <SwitchRow
      icon={Lock}
      title={t('setting.title')}
      description={t('setting.description')}
      value={isLockOn}
      onChange={(value) => void changeLock(value)}
    />
  );
}
