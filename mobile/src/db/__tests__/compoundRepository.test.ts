import { buildDiary, buildPlan } from '@halflight/dev/testing/diaryBuilders';
import { createSeededStore } from '@halflight/dev/testing/localStore';
import { buildDoseLog } from '@halflight/dev/testing/recordBuilders';
import { describe, expect, it } from 'vitest';
import { listUsedCompoundIds } from '../compoundRepository';

describe('listUsedCompoundIds', () => {
  it('lists scheduled compounds, then the others in order of their first log', async () => {
    const diary = buildDiary(buildPlan(), {
      doseLog: [
        buildDoseLog({ compoundId: 'exenatide', takenAt: 2000 }),
        buildDoseLog({ compoundId: 'tirzepatide', takenAt: 3000 }),
        buildDoseLog({ compoundId: 'tirzepatide', takenAt: 1000 }),
      ],
    });
    const store = await createSeededStore(diary);

    expect(listUsedCompoundIds(store.database)).toEqual([
      'semaglutide',
      'tirzepatide',
      'exenatide',
    ]);
  });
});
