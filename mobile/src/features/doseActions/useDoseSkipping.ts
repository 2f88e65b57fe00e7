import { createDeletion } from '@halflight/core/records';
import { createSkipWrite, type ScheduledDose } from '@halflight/core/schedule';
import { useTranslation } from 'react-i18next';
import { useRuntime, useSaveRecords } from '../../runtime';

interface DoseSkipping {
  skipDose: (dose: ScheduledDose) => void;
  unskipDose: (dose: ScheduledDose) => void;
}

export function useDoseSkipping(): DoseSkipping {
  const { t } = useTranslation('calendar');
  const { environment } = useRuntime();
  const saveRecords = useSaveRecords();
  return {
    skipDose({ id }) {
      const write = createSkipWrite(id, environment.readClock().now);
      saveRecords([write], { message: t('actions.skipped'), isUndoable: true });
    },
    unskipDose({ id }) {
      saveRecords([createDeletion('doseSkip', id)], { message: t('actions.unskipped') });
    },
  };
}
