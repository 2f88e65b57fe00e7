import type { RecordWrite } from '@halflight/core/records';
import type { CreateWrites } from '@halflight/core/schedule';
import type { LocalDate } from '@halflight/core/time';
import { readCurrentScheduleRecords } from '../../db/scheduleRepository';
import { useAttemptWrite, useRuntime, useSaveRecords, useServices } from '../../runtime';

interface SaveOptions {
  message: string;
  /** The date from which `createWrites` needs logs and skips. Defaults to today. */
  startDate?: LocalDate;
}

/**
 * Returns a function that saves a change and reports success. It reads the records and the clock
 * again, because a dose can become due or be logged elsewhere after the preview was rendered.
 */
export function useSaveScheduleChange(): (
  createWrites: CreateWrites,
  options: SaveOptions,
) => boolean {
  const { store, environment } = useRuntime();
  const { createId } = useServices();
  const attemptWrite = useAttemptWrite();
  const saveRecords = useSaveRecords();

  return (createWrites, { message, startDate }) => {
    const clock = environment.readClock();
    let writes: RecordWrite[] = [];
    const isCreated = attemptWrite(() => {
      const records = readCurrentScheduleRecords(store.database, clock, startDate);
      writes = createWrites(records, { clock, createId });
    });
    return isCreated && saveRecords(writes, { message });
  };
}
