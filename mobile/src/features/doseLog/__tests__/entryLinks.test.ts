import {
  buildDiary,
  buildPlan,
  convertToWrites,
  type DiaryRecords,
} from '@halflight/dev/testing/diaryBuilders';
import { buildLinkedLog, getDoseId } from '@halflight/dev/testing/doseBuilders';
import { createTestStore } from '@halflight/dev/testing/localStore';
import { TEST_CLOCK } from '@halflight/dev/testing/testClock';
import { describe, expect, it } from 'vitest';
import { writeRecords } from '../../../db/writeRecords';
import { createEntryTime } from '../../forms/entryTime';
import type { LinkValues } from '../doseFormValues';
import { linkEntries } from '../entryLinks';

const plan = buildPlan({ startDate: '2027-01-14' });
const previousDoseId = getDoseId(plan, '2027-01-14');
const currentDoseId = getDoseId(plan, '2027-01-21');
const entry: LinkValues = {
  logId: 'new-log',
  compoundId: 'semaglutide',
  openedDoseId: null,
  pickedLink: null,
};

async function listLinkedDoseIds(
  records: DiaryRecords,
  entries: LinkValues[],
): Promise<(string | null)[]> {
  const store = await createTestStore();
  writeRecords(store, convertToWrites(records), 1);
  return linkEntries(store.database, entries, createEntryTime(TEST_CLOCK), TEST_CLOCK).map(
    ({ link }) => link.fields.scheduledDoseId,
  );
}

describe('linkEntries', () => {
  it('never links two entries to one dose', async () => {
    const entries = [entry, { ...entry, logId: 'other-log' }];

    expect(await listLinkedDoseIds(plan, entries)).toEqual([currentDoseId, null]);
  });

  it('ignores a link that was picked for another date', async () => {
    const pickedLink = { doseId: previousDoseId, date: '2027-01-16' };

    expect(await listLinkedDoseIds(plan, [{ ...entry, pickedLink }])).toEqual([currentDoseId]);
  });

  it('takes no other dose when another device has logged the picked one', async () => {
    const records = buildDiary(plan, { doseLog: [buildLinkedLog(plan, '2027-01-14')] });
    const pickedLink = { doseId: previousDoseId, date: '2027-01-21' };

    expect(await listLinkedDoseIds(records, [{ ...entry, pickedLink }])).toEqual([null]);
  });
});
