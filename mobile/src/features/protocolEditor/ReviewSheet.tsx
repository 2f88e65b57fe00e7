import {
  applyWrites,
  getFirstDueDateRange,
  getProtocolStatus,
  listAmountChanges,
  listChangedCompounds,
  previewChange,
  resumeProtocol,
  saveProtocol,
  type CompoundDraft,
  type CreateWrites,
  type PastDoseChoice,
} from '@halflight/core/schedule';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Column, ConfirmationButtons, Sheet } from '../../design';
import { useClock } from '../../runtime';
import { useCompounds } from '../compounds/useCompounds';
import { DateField } from '../forms';
import { AmountChangeWarning } from '../schedule/AmountChangeWarning';
import { ChangePreview } from '../schedule/ChangePreview';
import { PastDoseQuestion } from './PastDoseQuestion';
import type { Review } from './useProtocolSubmission';

/** Asks about past doses and shows the resulting schedule before a protocol is saved. */
export function ReviewSheet({
  records,
  compounds,
  pastDoses,
  onAnswer,
  draft: submittedDraft,
}: Review): ReactNode {
  const { t } = useTranslation(['protocolEditor', 'forms']);
  const { getCompound } = useCompounds();
  const clock = useClock();
  const hasPastDoses = pastDoses.doses.length > 0;
  const [draft, setDraft] = useState(submittedDraft);
  const [pastDoseChoice, setPastDoseChoice] = useState<PastDoseChoice | null>(
    hasPastDoses ? null : 'missed',
  );
  const [isSubmitted, setIsSubmitted] = useState(false);

  const isPaused = getProtocolStatus(records, draft.id) === 'paused';
  const createPreviewWrites: CreateWrites = (latestRecords, context) => {
    // Logs of past doses do not affect the next ones, so the preview does not create them.
    const choice = pastDoseChoice === 'untracked' ? 'untracked' : 'missed';
    const writes = saveProtocol(latestRecords, draft, choice, context);
    return isPaused
      ? [...writes, ...resumeProtocol(applyWrites(latestRecords, writes), draft.id, context)]
      : writes;
  };
  const previewRecords = previewChange(records, createPreviewWrites, clock);

  function replaceCompound(oldCompound: CompoundDraft, newCompound: CompoundDraft): void {
    setDraft({
      ...draft,
      compounds: draft.compounds.with(draft.compounds.indexOf(oldCompound), newCompound),
    });
  }

  function confirmReview(): void {
    setIsSubmitted(true);
    if (pastDoseChoice) onAnswer({ draft, pastDoseChoice });
  }

  return (
    <Sheet
      title={t(hasPastDoses ? 'pastDoses.title' : 'review.title')}
      onClose={() => onAnswer(null)}
      footer={
        <ConfirmationButtons
          confirmLabel={t('review.confirm')}
          cancelLabel={t('forms:discard.cancel')}
          onConfirm={confirmReview}
          onCancel={() => onAnswer(null)}
        />
      }
    >
      <PastDoseQuestion
        pastDoses={pastDoses}
        value={pastDoseChoice}
        onChange={setPastDoseChoice}
        isSubmitted={isSubmitted}
      />
      {listAmountChanges(records, draft).map(({ stageId, ...amounts }) => (
        <AmountChangeWarning key={stageId} {...amounts} />
      ))}
      {isPaused && <Banner tone="neutral" message={t('review.pausedNote')} />}
      {pastDoseChoice !== null &&
        listChangedCompounds(records, draft, clock).map(({ id, compoundId }) => {
          const { name } =
            compounds.find((compound) => compound.id === compoundId) ?? getCompound(compoundId);
          const entry = draft.compounds.find(({ protocolCompoundId }) => protocolCompoundId === id);
          const range = entry && !isPaused ? getFirstDueDateRange(records, entry, clock) : null;
          return (
            <Column key={id} gap="md">
              <ChangePreview records={previewRecords} protocolCompoundId={id} title={name} />
              {entry && range && (
                <DateField
                  label={t('review.firstDate')}
                  hint={t('review.firstDateHint')}
                  value={entry.firstDueDate ?? range.endDate}
                  minimumDate={range.startDate}
                  maximumDate={range.endDate}
                  onChange={(firstDueDate) => replaceCompound(entry, { ...entry, firstDueDate })}
                />
              )}
            </Column>
          );
        })}
    </Sheet>
  );
}
