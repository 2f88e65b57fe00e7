import {
  buildDoseAgenda,
  canChangeStartDate,
  generateScheduledDoses,
} from '@halflight/core/schedule';
import { MS_PER_HOUR } from '@halflight/core/time';
import { buildDiary, buildPlan } from '@halflight/dev/testing/diaryBuilders';
import { createSeededStore } from '@halflight/dev/testing/localStore';
import { buildDoseLog, buildStage } from '@halflight/dev/testing/recordBuilders';
import { describe, expect, it } from 'vitest';
import {
  findScheduledDose,
  getLinkProposal,
  listScheduledDoses,
  readCurrentScheduleRecords,
  readScheduleRecords,
} from '../scheduleRepository';

const CLOCK = { now: Date.parse('2027-03-20T12:00Z'), timeZone: 'UTC' };
const RANGE = { startDate: '2027-02-08', endDate: '2027-02-14' };

/** A daily plan with an unlinked log every 31 hours. */
const importedDiary = buildDiary(buildPlan({ stages: [buildStage({ intervalDays: 1 })] }), {
  doseLog: Array.from({ length: 55 }, (_, index) =>
    buildDoseLog({ takenAt: Date.parse('2027-01-04T08:00Z') + index * 31 * MS_PER_HOUR }),
  ),
});
const quarterlyPlan = buildPlan({ stages: [buildStage({ intervalDays: 90 })] });
const firstDoseId = `${quarterlyPlan.protocolCompound[0].id}:2027-01-04:0`;

describe('scheduleRepository', () => {
  it.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago'])(
    'returns the same doses as the whole diary in %s',
    async (timeZone) => {
      const { database } = await createSeededStore(importedDiary);
      const clock = { ...CLOCK, timeZone };

      expect(listScheduledDoses(database, RANGE, clock)).toEqual(
        generateScheduledDoses(importedDiary, RANGE, clock),
      );
    },
  );

  it('reads only the logs near the range', async () => {
    const { database } = await createSeededStore(importedDiary);

    expect(readScheduleRecords(database, RANGE).doseLog.length).toBeLessThan(15);
  });

  it('reads a log that names a dose far from its own time', async () => {
    const log = buildDoseLog({ scheduledDoseId: firstDoseId, takenAt: CLOCK.now });
    const { database } = await createSeededStore({ ...quarterlyPlan, doseLog: [log] });

    expect(findScheduledDose(database, firstDoseId, CLOCK)?.status).toBe('taken');
  });

  it.each([
    { name: 'no record', records: {}, expectedCount: 1 },
    { name: 'an unlinked log', records: { doseLog: [buildDoseLog()] }, expectedCount: 0 },
    {
      name: 'a skip',
      records: { doseSkip: [{ id: firstDoseId, skippedAt: 1 }] },
      expectedCount: 0,
    },
  ])(
    'has $expectedCount missed doses when an old latest dose has $name',
    async ({ records, expectedCount }) => {
      const { database } = await createSeededStore({ ...quarterlyPlan, ...records });

      expect(
        buildDoseAgenda(readCurrentScheduleRecords(database, CLOCK), CLOCK).missedDoses,
      ).toHaveLength(expectedCount);
    },
  );

  it('proposes an old missed dose as taken late', async () => {
    const { database } = await createSeededStore(quarterlyPlan);
    const request = {
      compoundId: 'semaglutide',
      takenAt: CLOCK.now,
      openedDoseId: null,
      editedLog: null,
    };

    expect(getLinkProposal(database, request, CLOCK).lateDose?.id).toBe(firstDoseId);
  });

  it('reads the old log that prevents a correction of a new protocol', async () => {
    const plan = buildPlan();
    const protocolCompound = { ...plan.protocolCompound[0], createdAt: CLOCK.now };
    const log = buildDoseLog({ scheduledDoseId: `${protocolCompound.id}:2027-01-04:0` });
    const { database } = await createSeededStore({
      ...plan,
      protocolCompound: [protocolCompound],
      doseLog: [log],
    });

    const records = readCurrentScheduleRecords(database, CLOCK);

    expect(canChangeStartDate(records, protocolCompound.id, CLOCK)).toBe(false);
  });
});
