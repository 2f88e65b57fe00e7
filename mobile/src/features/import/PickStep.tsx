import { MAX_IMPORT_MEGABYTES, MAX_IMPORT_ROW_COUNT } from '@halflight/core/import';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import FileExclamationPoint from 'lucide-react-native/icons/file-exclamation-point';
import FileUp from 'lucide-react-native/icons/file-up';
import Scale from 'lucide-react-native/icons/scale';
import Syringe from 'lucide-react-native/icons/syringe';
import Table from 'lucide-react-native/icons/table';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ListCard,
  ListRow,
  SectionHeader,
  StackScreen,
  StatusCard,
  useAnnouncement,
} from '../../design';
import { useFormatters } from '../../runtime';
import { BusyScreen } from './BusyScreen';
import type { ImportFailure } from './importSteps';

const SOURCES = [
  { name: 'shotsy', icon: Syringe },
  { name: 'spreadsheet', icon: Table },
  { name: 'scale', icon: Scale },
  { name: 'backup', icon: ArchiveRestore },
] as const;

interface PickStepProps {
  failure: ImportFailure | null;
  isBusy: boolean;
  onPickFile: () => void;
}

export function PickStep({ failure, isBusy, onPickFile }: PickStepProps): ReactNode {
  const { t } = useTranslation('dataImport');
  if (isBusy) return <BusyScreen title={t('busy.reading')} />;

  return (
    // The key resets the scroll position, so that a refusal is in view.
    <StackScreen
      key={failure}
      title={t('title')}
      footer={
        <Button label={failure ? t('chooseAnotherFile') : t('chooseFile')} onPress={onPickFile} />
      }
    >
      {failure ? (
        <RefusalCard failure={failure} />
      ) : (
        <StatusCard icon={FileUp} title={t('pick.title')} message={t('pick.message')} />
      )}
      <SectionHeader title={t('pick.sourcesTitle')} />
      <ListCard>
        {SOURCES.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`pick.${name}.title`)}
            description={t(`pick.${name}.description`)}
          />
        ))}
      </ListCard>
    </StackScreen>
  );
}

function RefusalCard({ failure }: { failure: ImportFailure }): ReactNode {
  const { t } = useTranslation('dataImport');
  const { formatCount } = useFormatters();
  const title = t(`refusals.${failure}.title`);
  const limits = { megabytes: MAX_IMPORT_MEGABYTES, rowCount: formatCount(MAX_IMPORT_ROW_COUNT) };
  useAnnouncement(title);
  return (
    <StatusCard
      icon={FileExclamationPoint}
      tone="notice"
      title={title}
      message={t(`refusals.${failure}.message`, limits)}
    />
  );
}
