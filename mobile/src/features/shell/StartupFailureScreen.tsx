import { selectLanguage } from '@halflight/core/locale';
import { useState, type ReactNode } from 'react';
import { isStorageFullError } from '../../db/storageErrors';
import { createI18n } from '../../i18n/createI18n';
import type { DeviceSettings } from '../../services/deviceSettings';
import { FailureScreen } from './FailureScreen';
import { ThemeProvider } from './ThemeProviders';

interface StartupFailureScreenProps {
  error: unknown;
  deviceSettings: DeviceSettings;
  onRetry: () => void;
}

/** Uses the device's language and theme, because the user's choices are in the database. */
export function StartupFailureScreen({
  error,
  deviceSettings,
  onRetry,
}: StartupFailureScreenProps): ReactNode {
  const [{ t }] = useState(() =>
    createI18n(selectLanguage(deviceSettings.getRegionalSettings().languageCodes)),
  );
  const isStorageFull = isStorageFullError(error);
  return (
    <ThemeProvider themeName={null}>
      <FailureScreen
        title={t(isStorageFull ? 'saveFailure.storageFullTitle' : 'shell:startupFailure.title')}
        message={t(
          isStorageFull
            ? 'shell:startupFailure.storageFullMessage'
            : 'shell:startupFailure.message',
        )}
        action={{ label: t('retry'), onPress: onRetry }}
      />
    </ThemeProvider>
  );
}
