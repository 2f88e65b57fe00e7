import LockOpen from 'lucide-react-native/icons/lock-open';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, StyleSheet } from 'react-native';
import { Banner, Button, Column, Text, useHardwareBack, useTheme } from '../../design';
import type { AuthenticationResult } from '../../services/localAuthentication';
import { useLockController } from './lockController';

/** Prompts once, as soon as the app is active. After that, only the button prompts. */
export function LockScreen({ isActive }: { isActive: boolean }): ReactNode {
  const { t } = useTranslation('lock');
  const { isDark } = useTheme();
  const controller = useLockController();
  const [result, setResult] = useState<AuthenticationResult | null>(null);
  const hasPromptedRef = useRef(false);
  useHardwareBack(() => BackHandler.exitApp());

  async function requestUnlock(): Promise<void> {
    const nextResult = await controller.authenticate(t('prompts.unlock'));
    // The first "noPasscode" shows the explanation. The second confirms it, on the user's press.
    if (nextResult === 'noPasscode' && result === 'noPasscode') controller.isLocked.setState(false);
    setResult(nextResult);
  }

  const promptAutomatically = useEffectEvent(requestUnlock);
  useEffect(() => {
    if (!isActive || hasPromptedRef.current) return;
    hasPromptedRef.current = true;
    void promptAutomatically();
  }, [isActive]);

  const hasNoPasscode = result === 'noPasscode';
  return (
    <Column gap="xl" style={styles.content}>
      <Column gap="sm">
        <Text role="heading" variant="title" color="onGradient" align="center">
          {t('title')}
        </Text>
        <Text color="onGradient" align="center">
          {t(hasNoPasscode ? 'passcodeRemoved.message' : 'message')}
        </Text>
      </Column>
      {(result === 'failed' || result === 'lockedOut') && (
        <Banner message={t(`failures.${result}`)} />
      )}
      <Button
        label={t(hasNoPasscode ? 'passcodeRemoved.action' : 'unlock')}
        icon={LockOpen}
        variant={isDark ? 'primary' : 'surface'}
        onPress={() => void requestUnlock()}
      />
    </Column>
  );
}

const styles = StyleSheet.create({ content: { alignSelf: 'stretch' } });
