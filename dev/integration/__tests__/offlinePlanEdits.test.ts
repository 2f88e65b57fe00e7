import { createDeletion, type ScheduleRevision, type Stage } from '@halflight/core/records';
import {
  formatScheduledDoseId,
  listScheduleConflicts,
  summarizeProtocols,
  type ProtocolSummary,
} from '@halflight/core/schedule';
import type { LocalStore } from '@halflight/mobile/src/db/localStore';
import {
  readCurrentScheduleRecords,
  readPlanRecords,
} from '@halflight/mobile/src/db/scheduleRepository';
import { describe, expect } from 'vitest';
import { buildPlan } from '../../testing/diaryBuilders';
import {
  buildDoseLog,
  buildProtocolStatusChange,
  buildScheduleRevision,
  buildStage,
} from '../../testing/recordBuilders';
import { syncDevices } from '../../testing/testDevice';
import { it } from './fixtures';

const CLOCK = { now: Date.parse('2027-01-13T12:00Z'), timeZone: 'UTC' };
const STAGE = buildStage({ amount: 1, timesOfDay: ['08:00'] });
const PLAN = buildPlan({ startDate: '2027-01-04', stages: [STAGE] });
const [PROTOCOL] = PLAN.protocol;
const [{ id: protocolCompoundId }] = PLAN.protocolCompound;

function buildStageEdit(fields: Partial<Stage>): ScheduleRevision {
  return buildScheduleRevision({
    protocolCompoundId,
    createdAt: CLOCK.now,
    parentRevisionIds: [PLAN.scheduleRevision[0].id],
    effectiveFrom: { date: '2027-01-13', timeOfDayIndex: 0 },
    stages: [{ ...STAGE, ...fields }],
  });
}

function listProtocolSummaries({ database }: LocalStore): ProtocolSummary[] {
  return summarizeProtocols(readCurrentScheduleRecords(database, CLOCK), CLOCK);
}

describe('two offline devices with one protocol', () => {
  it.beforeEach(async ({ phone, tablet }) => {
    phone.saveRecords(PLAN);
    await syncDevices(phone, tablet);
  });

  it('keep a pause from one and a rename from the other', async ({ phone, tablet }) => {
    const pause = buildProtocolStatusChange({ protocolId: PROTOCOL.id, status: 'paused' });
    phone.saveRecords({ protocolStatusChange: [pause] });
    tablet.saveRecords({ protocol: [{ ...PROTOCOL, name: 'Renamed' }] });

    await syncDevices(phone, tablet, phone);

    for (const { store } of [phone, tablet]) {
      expect(listProtocolSummaries(store)).toMatchObject([
        { status: 'paused', protocol: { name: 'Renamed' } },
      ]);
    }
  });

  it('both report a conflict when one lowers the amount and the other changes the time', async ({
    phone,
    tablet,
  }) => {
    const amountEdit = buildStageEdit({ amount: 0.5 });
    const timeEdit = buildStageEdit({ timesOfDay: ['20:00'] });
    phone.saveRecords({ scheduleRevision: [amountEdit] });
    tablet.saveRecords({ scheduleRevision: [timeEdit] });

    await syncDevices(phone, tablet, phone);

    for (const { store } of [phone, tablet]) {
      expect(listScheduleConflicts(readPlanRecords(store.database))).toMatchObject([
        { revisions: [amountEdit, timeEdit] },
      ]);
      expect(listProtocolSummaries(store)).toMatchObject([
        { compounds: [{ nextDose: { hasConflict: true } }] },
      ]);
    }
  });

  it('keep both logs of one scheduled dose', async ({ phone, tablet }) => {
    const scheduledDoseId = formatScheduledDoseId({
      protocolCompoundId,
      date: '2027-01-11',
      timeOfDayIndex: 0,
    });
    phone.saveRecords({ doseLog: [buildDoseLog({ scheduledDoseId })] });
    tablet.saveRecords({ doseLog: [buildDoseLog({ scheduledDoseId })] });

    await syncDevices(phone, tablet, phone);

    expect(phone.listRecords('doseLog')).toMatchObject([{ scheduledDoseId }, { scheduledDoseId }]);
    expect(tablet.listRecords('doseLog')).toEqual(phone.listRecords('doseLog'));
  });

  it('keep a log from one when the other deletes the protocol', async ({ phone, tablet }) => {
    const log = buildDoseLog({ protocolCompoundId });
    phone.writeRecords([createDeletion('protocol', PROTOCOL.id)]);
    tablet.saveRecords({ doseLog: [log] });

    await syncDevices(phone, tablet, phone);

    expect(listProtocolSummaries(tablet.store)).toEqual([]);
    expect(phone.listRecords('doseLog')).toMatchObject([log]);
  });
});
