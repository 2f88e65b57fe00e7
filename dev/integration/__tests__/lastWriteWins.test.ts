import { createDeletion } from '@halflight/core/records';
import { MS_PER_DAY, MS_PER_MINUTE } from '@halflight/core/time';
import { describe, expect } from 'vitest';
import { PUSH_ROUTE } from '../../testing/interceptedTransport';
import { buildCheckIn, buildDoseLog } from '../../testing/recordBuilders';
import { syncDevices } from '../../testing/testDevice';
import { it } from './fixtures';

const NOW = Date.parse('2027-01-04T08:00Z');
const LOG = buildDoseLog({ note: 'original' });

describe('a record that both devices hold', () => {
  it.beforeEach(async ({ phone, tablet }) => {
    phone.saveRecords({ doseLog: [LOG] }, NOW - MS_PER_MINUTE);
    await syncDevices(phone, tablet);
  });

  it('takes the later of two offline edits, even if it arrives first', async ({
    phone,
    tablet,
  }) => {
    phone.saveRecords({ doseLog: [{ ...LOG, note: 'earlier' }] }, NOW);
    tablet.saveRecords({ doseLog: [{ ...LOG, note: 'later' }] }, NOW + 1);

    await syncDevices(tablet, phone, tablet);

    expect(phone.listRecords('doseLog')).toMatchObject([{ note: 'later' }]);
    expect(tablet.listRecords('doseLog')).toMatchObject([{ note: 'later' }]);
  });

  it('takes an edit from a clock that is a day slow', async ({ phone, tablet }) => {
    tablet.saveRecords({ doseLog: [{ ...LOG, note: 'slow' }] }, NOW - MS_PER_DAY);

    await syncDevices(tablet, phone);

    expect(phone.listRecords('doseLog')).toMatchObject([{ note: 'slow' }]);
  });

  it('stays editable after an edit from a clock that is a day fast', async ({ phone, tablet }) => {
    tablet.saveRecords({ doseLog: [{ ...LOG, note: 'fast' }] }, NOW + MS_PER_DAY);
    await syncDevices(tablet, phone);

    phone.saveRecords({ doseLog: [{ ...LOG, note: 'correct' }] }, NOW);
    await syncDevices(phone, tablet);

    expect(tablet.listRecords('doseLog')).toMatchObject([{ note: 'correct' }]);
  });

  it("keeps the server's copy when the timestamps are equal", async ({ phone, tablet }) => {
    phone.saveRecords({ doseLog: [{ ...LOG, note: 'first' }] }, NOW);
    tablet.saveRecords({ doseLog: [{ ...LOG, note: 'second' }] }, NOW);
    tablet.httpTransport.interceptOnce(PUSH_ROUTE, async ({ forward }) => {
      await syncDevices(phone);
      return forward();
    });

    await syncDevices(tablet, phone, tablet);

    expect(phone.listRecords('doseLog')).toMatchObject([{ note: 'first' }]);
    expect(tablet.listRecords('doseLog')).toMatchObject([{ note: 'first' }]);
  });

  it('stays deleted when a stale device syncs an older edit', async ({ phone, tablet }) => {
    tablet.saveRecords({ doseLog: [{ ...LOG, note: 'stale' }] }, NOW);
    phone.writeRecords([createDeletion('doseLog', LOG.id)], NOW + MS_PER_DAY);

    await syncDevices(phone, tablet, phone);

    expect(phone.listRecords('doseLog')).toEqual([]);
    expect(tablet.listRecords('doseLog')).toEqual([]);
  });
});

describe("the same day's check-in from two devices", () => {
  it('becomes one check-in with the later values', async ({ phone, tablet }) => {
    phone.saveRecords({ checkIn: [buildCheckIn({ date: '2027-01-04', mood: 2 })] }, NOW);
    tablet.saveRecords({ checkIn: [buildCheckIn({ date: '2027-01-04', mood: 4 })] }, NOW + 1);

    await syncDevices(phone, tablet, phone);

    expect(phone.listRecords('checkIn')).toMatchObject([{ mood: 4 }]);
    expect(tablet.listRecords('checkIn')).toMatchObject([{ mood: 4 }]);
  });
});
