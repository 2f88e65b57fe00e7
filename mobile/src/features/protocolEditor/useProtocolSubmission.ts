import {
  canChangeStartDate,
  findPastDoses,
  listChangedCompounds,
  saveProtocol,
  type PastDoseChoice,
  type PastDoses,
  type ProtocolDraft,
  type ScheduleRecords,
} from '@halflight/core/schedule';
import { getEarlierDate, getToday } from '@halflight/core/time';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { readCurrentScheduleRecords } from '../../db/scheduleRepository';
import { useRuntime, useServices } from '../../runtime';
import { createCompoundWrites } from '../compounds/compoundWrites';
import { useCompounds } from '../compounds/useCompounds';
import { useCurrentScheduleRecordsQuery } from '../schedule/scheduleQueries';
import { useSaveScheduleChange } from '../schedule/useSaveScheduleChange';
import type { ProtocolSubmission } from './protocolValues';

interface ReviewAnswer {
  draft: ProtocolDraft;
  pastDoseChoice: PastDoseChoice;
}

export interface Review extends ProtocolSubmission {
  records: ScheduleRecords;
  pastDoses: PastDoses;
  /** Null cancels the submission. */
  onAnswer: (answer: ReviewAnswer | null) => void;
}

interface ProtocolSubmissionControls {
  records: ScheduleRecords;
  /** Set while a submission waits for the user's confirmation. */
  review: Review | null;
  submitProtocol: (submission: ProtocolSubmission) => Promise<boolean>;
}

export function useProtocolSubmission(): ProtocolSubmissionControls {
  const { t } = useTranslation('protocolEditor');
  const { store, environment } = useRuntime();
  const { createId } = useServices();
  const saveChange = useSaveScheduleChange();
  const currentRecords = useCurrentScheduleRecordsQuery();
  const [initialRecords] = useState(currentRecords);
  const [initialCompoundsById] = useState(useCompounds().compoundsById);
  const [review, setReview] = useState<Review | null>(null);

  // The form edits the plan as it was when it opened. A change that syncs meanwhile is therefore
  // kept if the user left that part alone, and becomes a conflict otherwise.
  function restoreInitialPlan(records: ScheduleRecords): ScheduleRecords {
    const { protocol, protocolCompound, scheduleRevision } = initialRecords;
    return { ...records, protocol, protocolCompound, scheduleRevision };
  }

  async function submitProtocol({ draft, compounds }: ProtocolSubmission): Promise<boolean> {
    const clock = environment.readClock();
    const startDate = draft.compounds
      .filter(({ protocolCompoundId }) =>
        canChangeStartDate(initialRecords, protocolCompoundId, clock),
      )
      .map((compound) => compound.startDate)
      .reduce(getEarlierDate, getToday(clock));
    const records = restoreInitialPlan(
      readCurrentScheduleRecords(store.database, clock, startDate),
    );
    const pastDoses = findPastDoses(records, draft, { clock, createId });
    const isStoredScheduleChanged =
      records.protocol.some(({ id }) => id === draft.id) &&
      listChangedCompounds(records, draft, clock).length > 0;

    let answer: ReviewAnswer | null = { draft, pastDoseChoice: 'missed' };
    if (pastDoses.doses.length > 0 || isStoredScheduleChanged) {
      answer = await new Promise((onAnswer) =>
        setReview({ draft, compounds, records, pastDoses, onAnswer }),
      );
      setReview(null);
    }
    if (!answer) return false;

    const { draft: confirmedDraft, pastDoseChoice } = answer;
    return saveChange(
      (latestRecords, context) => [
        ...compounds.flatMap((compound) =>
          createCompoundWrites(compound, initialCompoundsById.get(compound.id)),
        ),
        ...saveProtocol(restoreInitialPlan(latestRecords), confirmedDraft, pastDoseChoice, context),
      ],
      { message: t('saved'), startDate },
    );
  }

  return { records: restoreInitialPlan(currentRecords), review, submitProtocol };
}
