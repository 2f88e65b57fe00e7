import type { RecordWrite } from '@halflight/core/records';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useTranslation } from 'react-i18next';
import { writeDeviceValue, type DeviceValue } from '../db/deviceValueRepository';
import { isStorageFullError } from '../db/storageErrors';
import { createUndoWrites } from '../db/undoWrites';
import { writeRecords } from '../db/writeRecords';
import { useConfirmation, useToast } from '../design';
import { useRuntime } from './runtimeContext';

interface SaveFeedback {
  /** Shown as a toast, with a haptic. */
  message: string;
  isUndoable?: boolean;
}

/** Returns false, after telling the user why, when the write failed and nothing was stored. */
type SaveRecords = (writes: readonly RecordWrite[], feedback?: SaveFeedback) => boolean;

export function useSaveRecords(): SaveRecords {
  const { t } = useTranslation();
  const { store } = useRuntime();
  const showToast = useToast();
  const attemptWrite = useAttemptWrite();

  return (writes, feedback) => {
    const undoWrites = feedback?.isUndoable ? createUndoWrites(store.database, writes) : undefined;
    const isSaved = attemptWrite(() => writeRecords(store, writes, Date.now()));
    if (isSaved && feedback) {
      void notificationAsync(NotificationFeedbackType.Success);
      showToast({
        message: feedback.message,
        action: undoWrites && {
          label: t('undo'),
          onPress: () => attemptWrite(() => writeRecords(store, undoWrites, Date.now())),
        },
      });
    }
    return isSaved;
  };
}

export function useSaveDeviceValue(): <Value>(
  deviceValue: DeviceValue<Value>,
  value: Value,
) => boolean {
  const { store } = useRuntime();
  const attemptWrite = useAttemptWrite();
  return (deviceValue, value) => attemptWrite(() => writeDeviceValue(store, deviceValue, value));
}

/** Returns a function that runs a database write and reports a failure to the user. */
export function useAttemptWrite(): (write: () => void) => boolean {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();

  return (write) => {
    try {
      write();
      return true;
    } catch (error) {
      const isStorageFull = isStorageFullError(error);
      if (!isStorageFull) console.error('Database write failed', error);
      void requestConfirmation({
        title: t(isStorageFull ? 'saveFailure.storageFullTitle' : 'saveFailure.title'),
        message: t(isStorageFull ? 'saveFailure.storageFullMessage' : 'saveFailure.message'),
        confirmLabel: t('ok'),
        cancelLabel: null,
      });
      return false;
    }
  };
}
