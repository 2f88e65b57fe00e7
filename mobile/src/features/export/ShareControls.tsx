import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Banner, Button } from '../../design';
import { useBlockingTask } from './useBlockingTask';

interface ShareControlsProps {
  /** Provides the busy and failure texts. */
  namespace: 'dataExport' | 'report';
  label: string;
  /** Creates the file and opens the system's share sheet. */
  shareFile: () => Promise<void>;
}

/** A screen's footer. A failure appears above the button, so it is in view at any scroll position. */
export function ShareControls({ namespace, label, shareFile }: ShareControlsProps): ReactNode {
  const { t } = useTranslation(namespace);
  const { isBusy, runTask } = useBlockingTask();
  const [hasFailed, setHasFailed] = useState(false);

  function startSharing(): void {
    Keyboard.dismiss();
    setHasFailed(false);
    runTask(shareFile).catch(() => setHasFailed(true));
  }

  return (
    <>
      {hasFailed && (
        <Banner tone="danger" title={t('failure.title')} message={t('failure.message')} />
      )}
      <Button
        label={isBusy ? t('busy') : label}
        icon={Share}
        isBusy={isBusy}
        onPress={startSharing}
      />
    </>
  );
}
