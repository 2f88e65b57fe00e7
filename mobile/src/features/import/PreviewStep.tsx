import type { RecordWrite } from '@halflight/core/records';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, StackScreen, useAnnouncement } from '../../design';
import { BusyScreen } from './BusyScreen';
import { OptionalWritesSection, SampleSection } from './EntrySections';
import type { Preview } from './importSteps';
import { ImportSummaryCard } from './ImportSummaryCard';
import { NotImportedSection } from './NotImportedSection';
import { PreviewNotices } from './PreviewNotices';
import { RowErrorSection } from './RowErrorSection';

interface PreviewStepProps {
  preview: Preview;
  isBusy: boolean;
  onChangeMapping: () => void;
  onConfirm: (writes: RecordWrite[]) => void;
  onPickFile: () => void;
}

export function PreviewStep({
  preview,
  isBusy,
  onChangeMapping,
  onConfirm,
  onPickFile,
}: PreviewStepProps): ReactNode {
  const { t } = useTranslation('dataImport');
  const [areDuplicatesIncluded, setAreDuplicatesIncluded] = useState(false);
  const [areDeletedIncluded, setAreDeletedIncluded] = useState(false);
  useAnnouncement(t('preview.title'));
  if (isBusy) return <BusyScreen title={t('busy.importing')} />;

  const { mapping, parsed, plan } = preview;
  const writes = [
    ...plan.writes,
    ...(areDuplicatesIncluded ? plan.duplicateWrites : []),
    ...(areDeletedIncluded ? plan.deletedRecordWrites : []),
  ];
  const action =
    writes.length > 0
      ? { label: t('preview.confirm'), onPress: () => onConfirm(writes) }
      : { label: t('chooseAnotherFile'), onPress: onPickFile };

  return (
    <StackScreen title={t('preview.title')} footer={<Button {...action} />}>
      <ImportSummaryCard fileName={mapping.file.fileName} writes={writes} />
      <PreviewNotices plan={plan} writes={writes} />
      <RowErrorSection rowErrors={plan.rowErrors} format={parsed.format} />
      <SampleSection plan={plan} />
      <OptionalWritesSection
        plan={plan}
        list="duplicateWrites"
        isIncluded={areDuplicatesIncluded}
        onChange={setAreDuplicatesIncluded}
      />
      <OptionalWritesSection
        plan={plan}
        list="deletedRecordWrites"
        isIncluded={areDeletedIncluded}
        onChange={setAreDeletedIncluded}
      />
      <NotImportedSection parsed={parsed} plan={plan} />
      {mapping.columns.length > 0 && (
        <Button variant="tinted" label={t('preview.changeMapping')} onPress={onChangeMapping} />
      )}
    </StackScreen>
  );
}
