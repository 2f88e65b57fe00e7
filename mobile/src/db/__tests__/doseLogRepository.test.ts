import { createSeededStore } from '@halflight/dev/testing/localStore';
import { buildDoseLog } from '@halflight/dev/testing/recordBuilders';
import { describe, expect, it } from 'vitest';
import { listLatestDoseLogs } from '../doseLogRepository';

describe('listLatestDoseLogs', () => {
  it('returns the latest log of each requested compound', async () => {
    const doseLog = [
      buildDoseLog({ compoundId: 'semaglutide', takenAt: 3000 }),
      buildDoseLog({ compoundId: 'semaglutide', takenAt: 1000 }),
      buildDoseLog({ compoundId: 'tirzepatide', takenAt: 2000 }),
      buildDoseLog({ compoundId: 'exenatide', takenAt: 4000 }),
    ];
    const store = await createSeededStore({ doseLog });

    const logs = listLatestDoseLogs(store.database, ['semaglutide', 'tirzepatide', 'liraglutide']);

    expect(logs.map(({ takenAt }) => takenAt).sort()).toEqual([2000, 3000]);
  });
});
