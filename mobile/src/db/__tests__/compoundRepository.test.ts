import { buildDiary, buildPlan, convertToWrites } from '@halflight/dev/testing/diaryBuilders';
import { createTestStore } from '@halflight/dev/testing/localStore';
import { buildDoseLog } from '@halflight/dev/testing/recordBuilders';
import { describe, expect, it } from 'vitest';
import { listUsedCompoundIds } from '../compoundRepository';
import { writeRecords } from '../writeRecords';

describe('listUsedCompoundIds', () => {
  it('lists scheduled compounds, then the others in order of their first log', async () => {
    const store = await createTestStore();
    const diary = buildDiary(buildPlan(), {
      doseLog: [
        buildDoseLog({ compoundId: 'exenatide', takenAt: 2000 }),
        buildDoseLog({ compoundId: 'tirzepatide', takenAt: 3000 }),
        buildDoseLog({ compoundId: 'tirzepatide', takenAt: 1000 }),
      ],
    });
    writeRecords(store, convertToWrites(diary), 1);

    expect(listUsedCompoundIds(store.database)).toEqual([
      'semaglutide',
      'tirzepatide',
      'exenatide',
    ]);
  });
});
