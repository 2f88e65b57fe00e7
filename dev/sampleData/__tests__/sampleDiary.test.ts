import { parseRecordWrite } from '@halflight/core/records';
import { generateScheduledDoses } from '@halflight/core/schedule';
import { isRunningLow } from '@halflight/core/supplies';
import { listInventories } from '@halflight/mobile/src/db/inventoryRepository';
import { describe, expect, it } from 'vitest';
import { convertToWrites } from '../../testing/diaryBuilders';
import { createSeededStore } from '../../testing/localStore';
import { createSampleDiary } from '../sampleDiary';

const clock = { now: Date.parse('2031-07-09T00:05+09:00'), timeZone: 'Asia/Tokyo' };
const diary = createSampleDiary(clock);

describe('createSampleDiary', () => {
  it('contains only valid records', () => {
    expect(convertToWrites(diary).filter((write) => !parseRecordWrite(write).success)).toEqual([]);
  });

  it('logs no dose in the future', () => {
    expect(Math.max(...diary.doseLog.map((log) => log.takenAt))).toBeLessThan(clock.now);
  });

  it('has supplies that are not running low', async () => {
    const store = await createSeededStore(diary);

    const inventories = listInventories(store.database, clock);

    expect(inventories.map((inventory) => isRunningLow(inventory, '2031-07-09'))).toEqual([
      false,
      false,
    ]);
  });

  it('has one dose due today', () => {
    const today = { startDate: '2031-07-09', endDate: '2031-07-09' };

    expect(generateScheduledDoses(diary, today, clock)).toMatchObject([
      { status: 'upcoming', amount: 0.5 },
    ]);
  });
});
