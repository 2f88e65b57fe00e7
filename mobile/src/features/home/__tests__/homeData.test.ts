import { findBundledCompound } from '@halflight/core/compounds';
import {
  buildDiary,
  buildPlan,
  convertToWrites,
  type DiaryRecords,
} from '@halflight/dev/testing/diaryBuilders';
import { buildLogs, buildThursdayPlan } from '@halflight/dev/testing/doseScenarios';
import { createTestStore } from '@halflight/dev/testing/localStore';
import { buildStage } from '@halflight/dev/testing/recordBuilders';
import { TEST_CLOCK } from '@halflight/dev/testing/testClock';
import { describe, expect, it } from 'vitest';
import { listUsedCompoundIds } from '../../../db/compoundRepository';
import { writeRecords } from '../../../db/writeRecords';
import { readHomeData, type HomeData } from '../homeData';

async function readDiary(...parts: DiaryRecords[]): Promise<HomeData> {
  const store = await createTestStore();
  writeRecords(store, convertToWrites(buildDiary(...parts)), 1);
  const usedCompounds = listUsedCompoundIds(store.database).flatMap(
    (id) => findBundledCompound(id) ?? [],
  );
  return readHomeData(store.database, { firstWeekday: 1, usedCompounds }, TEST_CLOCK);
}

function listDueTimes({ doseGroups }: HomeData): string[][] {
  return doseGroups.map((doses) => doses.map(({ date, time }) => `${date} ${time}`));
}

describe('readHomeData', () => {
  it('groups every due dose by its due time', async () => {
    const twiceDailyPlan = buildThursdayPlan({
      compoundId: 'exenatide',
      stages: [buildStage({ intervalDays: 1, timesOfDay: ['10:00', '20:00'] })],
    });

    const data = await readDiary(buildThursdayPlan(), twiceDailyPlan);

    expect(listDueTimes(data)).toEqual([
      ['2027-01-21 10:00', '2027-01-21 10:00'],
      ['2027-01-21 20:00'],
    ]);
  });

  it('returns only the next dose when none is due', async () => {
    const data = await readDiary(
      buildPlan({ startDate: '2027-01-25' }),
      buildPlan({ startDate: '2027-01-23', compoundId: 'tirzepatide' }),
    );

    expect(listDueTimes(data)).toEqual([['2027-01-23 08:00']]);
  });

  it('summarizes the level of a current compound before that of a former one', async () => {
    const { levelSummaries } = await readDiary(
      buildLogs(['2026-12-10T08:00']),
      buildLogs(['2027-01-18T08:00'], { compoundId: 'tirzepatide' }),
    );

    expect(levelSummaries.map(({ compound }) => compound.id)).toEqual([
      'tirzepatide',
      'semaglutide',
    ]);
  });

  it('counts logs from long before the window in the level', async () => {
    // The older log is 20 half-lives before TEST_CLOCK.
    const { levelSummaries } = await readDiary(
      buildLogs(['2026-09-03T09:41', '2027-01-21T09:41'], { amount: 1 }),
    );

    expect(levelSummaries[0]?.estimates[0]?.currentPoint.value).toBe(1 + 2 ** -20);
  });

  it('summarizes no level before the first log', async () => {
    const { levelSummaries } = await readDiary(buildThursdayPlan());

    expect(levelSummaries).toEqual([]);
  });
});
