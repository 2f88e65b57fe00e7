import type { LinkProposal, ScheduledDose } from '@halflight/core/schedule';
import { router } from 'expo-router';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { navigateBack } from '../../design';
import { useRuntime, useSaveRecords } from '../../runtime';
import { getEntryDate } from './doseFormValues';
import { createDoseLogWrites, type ValidDoseForm, type ValidEntry } from './doseLogWrites';
import { linkEntries, type Linked } from './entryLinks';
import { findMovableSuccessor, listLateDoses } from './lateDoses';
import { useDoseText } from './useDoseText';
import { useQuestionSheet } from './useQuestionSheet';

interface DoseSubmission {
  /** Resolves to false when nothing was saved. */
  submitDoses: (values: ValidDoseForm) => Promise<boolean>;
  leaveForm: () => void;
  /** Must be rendered by the caller. */
  questionSheet: ReactNode;
}

/** Asks about late and early doses, saves the logs, then offers to move the later doses. */
export function useDoseSubmission(): DoseSubmission {
  const { t } = useTranslation(['doseLog', 'common']);
  const { store, environment } = useRuntime();
  const { database } = store;
  const saveRecords = useSaveRecords();
  const getDoseText = useDoseText();
  const { askQuestion, questionSheet } = useQuestionSheet();
  const doseIdsToMoveRef = useRef<string[]>([]);

  function askAboutLink(link: LinkProposal, dose: ScheduledDose): Promise<boolean | null> {
    const timing = dose === link.earlyDose ? 'early' : 'late';
    return askQuestion({
      title: t(`question.${timing}Title`),
      message: t(`question.${timing}Message`, getDoseText(dose)),
      answers: [
        { label: t(`question.${timing}Yes`), value: true },
        { label: t('question.no'), value: false },
        // The last button appears over Save, so a double tap there must not be an answer.
        { label: t('common:cancel'), value: null },
      ],
    });
  }

  /** Links the entries with the user's answers. Returns null when a question was dismissed. */
  async function confirmLinks({
    entries,
    time,
  }: ValidDoseForm): Promise<Linked<ValidEntry>[] | null> {
    const linkedEntries = linkEntries(database, entries, time, environment.readClock());
    let hasAnswer = false;
    for (const entry of linkedEntries) {
      const dose = entry.link.earlyDose ?? entry.link.lateDose;
      if (!dose) continue;
      const isLinkConfirmed = await askAboutLink(entry.link, dose);
      if (isLinkConfirmed === null) return null;
      entry.pickedLink = { doseId: isLinkConfirmed ? dose.id : null, date: getEntryDate(time) };
      hasAnswer = true;
    }
    if (!hasAnswer) return linkedEntries;
    // Reads the schedule again, because a sync can change it while a question is open.
    return linkEntries(database, linkedEntries, time, environment.readClock());
  }

  async function offerMove(lateDose: ScheduledDose): Promise<void> {
    const nextDose = findMovableSuccessor(database, lateDose, environment.readClock());
    if (!nextDose) return;
    const isMoveRequested = await askQuestion({
      title: t('lateOffer.title'),
      message: t('lateOffer.message', getDoseText(nextDose)),
      answers: [
        { label: t('lateOffer.keep'), value: false },
        { label: t('lateOffer.move'), value: true },
      ],
    });
    if (isMoveRequested) doseIdsToMoveRef.current.push(nextDose.id);
  }

  async function submitDoses(values: ValidDoseForm): Promise<boolean> {
    const entries = await confirmLinks(values);
    if (!entries) return false;

    const lateDoses = listLateDoses(database, entries, values.time.instant);
    const message = t('saved', { count: entries.length });
    const { timeZone } = environment.readClock();
    const writes = createDoseLogWrites(database, { ...values, entries }, timeZone);
    if (!saveRecords(writes, { message })) return false;

    for (const lateDose of lateDoses) await offerMove(lateDose);
    return true;
  }

  function leaveForm(): void {
    const [firstHref, ...otherHrefs] = doseIdsToMoveRef.current.map((doseId) => ({
      pathname: '/move-dose',
      params: { doseId },
    }));
    if (!firstHref) return navigateBack();
    router.replace(firstHref);
    otherHrefs.forEach((href) => router.push(href));
  }

  return { submitDoses, leaveForm, questionSheet };
}
