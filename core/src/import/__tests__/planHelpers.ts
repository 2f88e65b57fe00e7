import { buildDiary, type DiaryRecords } from '@halflight/dev/testing/diaryBuilders';
import { createTestId } from '@halflight/dev/testing/recordBuilders';
import { planImport } from '../plan/planImport';
import type { ImportPlan } from '../plan/types';
import { parseLines } from './helpers';

export const CLOCK = { now: Date.parse('2027-02-01T12:00Z'), timeZone: 'UTC' };
export const DOSE_HEADER = 'Date,Time,Shot';

export function planLines(lines: string[], ...records: DiaryRecords[]): ImportPlan {
  return planImport(parseLines(lines, { timeZone: CLOCK.timeZone }), {
    diary: buildDiary(...records),
    findEditedAt: () => null,
    createId: createTestId,
    clock: CLOCK,
  });
}
