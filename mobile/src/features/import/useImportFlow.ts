import { findFileRefusal } from '@halflight/core/import';
import type { RecordWrite } from '@halflight/core/records';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { readDiaryVersion } from '../../db/diaryRepository';
import { commitImport, undoImport, type ImportReceipt } from '../../db/importRepository';
import { useToast } from '../../design';
import { useAttemptWrite, useRegionalSettings, useRuntime } from '../../runtime';
import { useBlockingTask } from '../export/useBlockingTask';
import {
  createFirstStep,
  createPreviewStep,
  type ImportContext,
  type ImportStep,
  type Preview,
} from './importSteps';

const UNREADABLE_STEP: ImportStep = { name: 'pick', failure: 'unreadable' };

interface ImportFlow {
  step: ImportStep;
  isBusy: boolean;
  setStep: (step: ImportStep) => void;
  /** Shows the busy state while `createStep` runs, then shows its result. */
  computeStep: (createStep: (context: ImportContext) => ImportStep | Promise<ImportStep>) => void;
  pickFile: () => void;
  confirmImport: (preview: Preview, writes: RecordWrite[]) => void;
  revertImport: (preview: Preview, receipt: ImportReceipt) => void;
}

export function useImportFlow(): ImportFlow {
  const { t } = useTranslation('dataImport');
  const { store, environment, services } = useRuntime();
  const { locale } = useRegionalSettings();
  const attemptWrite = useAttemptWrite();
  const showToast = useToast();
  const { isBusy, runTask } = useBlockingTask();
  const [step, setStep] = useState<ImportStep>({ name: 'pick', failure: null });
  const isPickerOpenRef = useRef(false);

  const computeStep: ImportFlow['computeStep'] = (createStep) => {
    runTask(async () => {
      const { database } = store;
      setStep(
        await createStep({
          database,
          locale,
          clock: environment.readClock(),
          createId: services.createId,
        }),
      );
    }).catch((error: unknown) => {
      console.error('Import step failed', error);
      setStep(UNREADABLE_STEP);
    });
  };

  async function openPickedFile(): Promise<void> {
    const file = await services.fileSystem.pickFile();
    if (!file) return;
    const failure = findFileRefusal(file);
    if (failure) return setStep({ name: 'pick', failure });
    computeStep((context) =>
      file.readText().then(
        (text) => createFirstStep({ fileName: file.fileName, text }, context),
        () => UNREADABLE_STEP,
      ),
    );
  }

  function pickFile(): void {
    // The system picker rejects a second request while it is open.
    if (isPickerOpenRef.current) return;
    isPickerOpenRef.current = true;
    void openPickedFile()
      .catch(() => setStep(UNREADABLE_STEP))
      .finally(() => {
        isPickerOpenRef.current = false;
      });
  }

  function confirmImport(preview: Preview, writes: RecordWrite[]): void {
    computeStep((context) => {
      // A pull can change the diary while the preview is open, and a stale plan could overwrite it.
      if (readDiaryVersion(store.database) !== preview.diaryVersion) {
        showToast({ message: t('preview.diaryChanged') });
        return createPreviewStep(preview, context);
      }
      let nextStep = step;
      attemptWrite(() => {
        nextStep = {
          name: 'done',
          preview,
          writes,
          receipt: commitImport(store, writes, context.clock.now),
        };
        void notificationAsync(NotificationFeedbackType.Success);
      });
      return nextStep;
    });
  }

  function revertImport(preview: Preview, receipt: ImportReceipt): void {
    computeStep((context) => {
      if (!attemptWrite(() => undoImport(store, receipt, context.clock.now))) return step;
      showToast({ message: t('done.undone') });
      return createPreviewStep(preview, context);
    });
  }

  return { step, isBusy, setStep, computeStep, pickFile, confirmImport, revertImport };
}
