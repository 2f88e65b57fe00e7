import {
  pauseProtocol,
  previewChange,
  resumeProtocol,
  type CreateWrites,
  type ProtocolSummary,
  type ScheduleRecords,
} from '@halflight/core/schedule';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmationButtons, Sheet, Text } from '../../design';
import { useClock } from '../../runtime';
import { useCompounds } from '../compounds/useCompounds';
import { ChangePreview } from '../schedule/ChangePreview';
import { useSaveScheduleChange } from '../schedule/useSaveScheduleChange';

const STATUS_CHANGES = { pause: pauseProtocol, resume: resumeProtocol };

interface StatusChangeSheetProps {
  action: keyof typeof STATUS_CHANGES;
  records: ScheduleRecords;
  summary: ProtocolSummary;
  onClose: () => void;
}

/** Confirms a pause with the doses that it suspends, or a resume with the doses that follow it. */
export function StatusChangeSheet({
  action,
  records,
  summary,
  onClose,
}: StatusChangeSheetProps): ReactNode {
  const { t } = useTranslation('protocols');
  const { getCompound } = useCompounds();
  const clock = useClock();
  const saveChange = useSaveScheduleChange();

  const createWrites: CreateWrites = (latestRecords, context) =>
    STATUS_CHANGES[action](latestRecords, summary.protocol.id, context);
  const previewRecords =
    action === 'resume' ? previewChange(records, createWrites, clock) : records;

  function formatPreviewTitle(name: string): string {
    return action === 'pause' ? t('pause.previewTitle', { name }) : name;
  }

  function confirmChange(): void {
    onClose();
    saveChange(createWrites, { message: t(`${action}.done`) });
  }

  return (
    <Sheet
      title={t(`${action}.title`)}
      onClose={onClose}
      footer={
        <ConfirmationButtons
          confirmLabel={t(`${action}.confirm`)}
          onConfirm={confirmChange}
          onCancel={onClose}
        />
      }
    >
      <Text color="secondary">{t(`${action}.message`)}</Text>
      {summary.compounds.map(({ protocolCompound: { id, compoundId } }) => (
        <ChangePreview
          key={id}
          records={previewRecords}
          protocolCompoundId={id}
          title={formatPreviewTitle(getCompound(compoundId).name)}
        />
      ))}
    </Sheet>
  );
}
