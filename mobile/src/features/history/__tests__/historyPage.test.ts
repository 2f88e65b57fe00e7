import { addDays } from '@halflight/core/time';
import {
  buildDiary,
  buildPlan,
  convertToWrites,
  type DiaryRecords,
} from '@halflight/dev/testing/diaryBuilders';
import { buildLinkedLog } from '@halflight/dev/testing/doseBuilders';
import { createTestStore } from '@halflight/dev/testing/localStore';
import {
  buildDoseLog,
  buildProtocolStatusChange,
  buildStage,
} from '@halflight/dev/testing/recordBuilders';
import { TEST_CLOCK } from '@halflight/dev/testing/testClock';
import { describe, expect, it } from 'vitest';
import { writeRecords } from '../../../db/writeRecords';
import { buildHistoryItems } from '../historyItems';
import { HISTORY_PAGE_SIZE, readHistoryPage, type HistoryPage } from '../historyPage';

/** Stores `records` and returns the log ids of every page. */
async function listAllLogIds(records: DiaryRecords, protocolId: string | null): Promise<string[]> {
  const store = await createTestStore();
  writeRecords(store, convertToWrites(records), 1);
  const logIds: string[] = [];
  let cursor: HistoryPage['nextCursor'] = null;
  do {
    const page = readHistoryPage(
      store.database,
      { compoundId: null, protocolId },
      cursor,
      TEST_CLOCK,
    );
    logIds.push(...page.entries.map(({ log }) => log.id));
    cursor = page.nextCursor;
  } while (cursor);
  return logIds;
}

describe('readHistoryPage', () => {
  const plan = buildPlan({ startDate: '2026-01-05' });
  const protocolId = plan.protocol[0].id;

  it('returns each log once when more than a page of them share an instant', async () => {
    const doseLog = Array.from({ length: 2 * HISTORY_PAGE_SIZE + 1 }, () => buildDoseLog());

    expect(await listAllLogIds({ doseLog }, null)).toEqual(doseLog.map(({ id }) => id).reverse());
  });

  it('pages through logs that are linked when read, among those of another protocol', async () => {
    const dailyPlan = buildPlan({
      startDate: '2026-01-05',
      stages: [buildStage({ intervalDays: 1 })],
    });
    const dates = Array.from({ length: 350 }, (_, index) => addDays('2026-01-05', index));
    const importedLogs = dates
      .filter((_, index) => index % 7 === 0)
      .map((date) => buildDoseLog({ takenAt: Date.parse(`${date}T09:00Z`) }));
    const dailyLogs = dates.map((date) => buildLinkedLog(dailyPlan, date));
    const records = buildDiary(plan, dailyPlan, { doseLog: [...importedLogs, ...dailyLogs] });

    expect(await listAllLogIds(records, protocolId)).toEqual(
      importedLogs.map(({ id }) => id).reverse(),
    );
  });

  it('excludes extra and unscheduled logs from a protocol', async () => {
    const doseLog = [
      buildDoseLog({ isExtra: true, takenAt: Date.parse('2026-01-05T08:00Z') }),
      buildDoseLog({ takenAt: Date.parse('2026-01-08T08:00Z') }),
    ];

    expect(await listAllLogIds(buildDiary(plan, { doseLog }), protocolId)).toEqual([]);
  });

  it('includes a dose that was taken late, after its protocol ended', async () => {
    const log = buildLinkedLog(plan, '2026-01-05', { takenAt: Date.parse('2026-01-15T08:00Z') });
    const ending = buildProtocolStatusChange({
      protocolId,
      status: 'ended',
      effectiveAt: '2026-01-06T12:00',
    });
    const records = buildDiary(plan, { doseLog: [log], protocolStatusChange: [ending] });

    expect(await listAllLogIds(records, protocolId)).toEqual([log.id]);
  });
});

describe('buildHistoryItems', () => {
  it('groups each log by the month at its own UTC offset', () => {
    const losAngelesLog = buildDoseLog({
      takenAt: Date.parse('2027-01-31T20:00-08:00'),
      utcOffsetMinutes: -480,
    });
    const tokyoLog = buildDoseLog({
      takenAt: Date.parse('2027-02-01T08:00+09:00'),
      utcOffsetMinutes: 540,
    });

    const items = buildHistoryItems(
      [losAngelesLog, tokyoLog].map((log) => ({ log, isPossibleDuplicate: false })),
    );

    expect(items.map(({ key }) => key)).toEqual([
      '2027-02-01',
      tokyoLog.id,
      '2027-01-01',
      losAngelesLog.id,
    ]);
  });
});
