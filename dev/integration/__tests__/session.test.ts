import { readDiarySnapshot } from '@halflight/mobile/src/db/recordRepository';
import { sessions } from '@halflight/server/db/tables';
import { assert, describe, expect } from 'vitest';
import { buildDiary } from '../../testing/diaryBuilders';
import { dropRequest, PULL_ROUTE } from '../../testing/interceptedTransport';
import { buildDoseLog } from '../../testing/recordBuilders';
import { createSignedInDevice, signInDevice } from '../../testing/signInDevice';
import { syncDevices } from '../../testing/testDevice';
import { it } from './fixtures';

const LOG = buildDoseLog();
const OTHER_SUBJECT = 'other-subject';

describe('after a 401', () => {
  it.beforeEach(async ({ server, phone }) => {
    await server.app.database.delete(sessions);
    phone.saveRecords({ doseLog: [LOG] });
    await syncDevices(phone);
  });

  it('the session stays expired across a restart', async ({ phone }) => {
    const { session } = await phone.restartApp();

    expect(session.state.getState().status).toBe('expired');
  });

  it('the same account syncs the changes that were waiting', async ({ server, subject, phone }) => {
    await signInDevice(phone, server, subject);
    const newDevice = await createSignedInDevice(server, subject);

    await syncDevices(phone, newDevice);

    expect(newDevice.listRecords('doseLog')).toMatchObject([LOG]);
  });

  it('a different account is not signed in', async ({ server, phone }) => {
    const result = await signInDevice(phone, server, OTHER_SUBJECT);

    expect(result).toMatchObject({ status: 'differentAccount', unsyncedChangeCount: 1 });
    expect(phone.session.state.getState().status).toBe('expired');
  });

  it('a different account that cancels leaves the diary and no session', async ({
    server,
    phone,
  }) => {
    const result = await signInDevice(phone, server, OTHER_SUBJECT);
    assert(result.status === 'differentAccount');

    result.cancel();

    await expect.poll(() => server.app.database.$count(sessions)).toBe(0);
    expect(phone.listRecords('doseLog')).toMatchObject([LOG]);
  });

  it('a different account that continues receives nothing of the diary', async ({
    server,
    phone,
  }) => {
    const result = await signInDevice(phone, server, OTHER_SUBJECT);
    assert(result.status === 'differentAccount');

    await result.eraseAndContinue();
    await syncDevices(phone);

    expect(phone.session.state.getState().user?.googleSub).toBe(OTHER_SUBJECT);
    expect(readDiarySnapshot(phone.store.database)).toEqual(buildDiary());
    const { sessionToken } = await server.signIn(OTHER_SUBJECT);
    expect(await server.pullAllChanges(sessionToken)).toEqual([]);
  });
});

describe('sign-out', () => {
  it('erases the diary even if the server is unreachable', async ({ phone }) => {
    phone.saveRecords({ doseLog: [LOG] });
    phone.httpTransport.intercept('DELETE /auth/session', dropRequest);

    await phone.session.signOut();

    expect(phone.session.state.getState().status).toBe('signedOut');
    expect(phone.listRecords('doseLog')).toEqual([]);
  });

  it('revokes the session token', async ({ server, phone }) => {
    const sessionCount = await server.app.database.$count(sessions);

    await phone.session.signOut();

    await expect.poll(() => server.app.database.$count(sessions)).toBe(sessionCount - 1);
  });

  it('is followed by a full pull at the next sign-in', async ({ server, subject, phone }) => {
    phone.saveRecords({ doseLog: [LOG] });
    await syncDevices(phone, phone);
    await phone.session.signOut();

    await signInDevice(phone, server, subject);
    await syncDevices(phone);

    expect(phone.listRecords('doseLog')).toMatchObject([LOG]);
  });

  it('discards a page that arrives after another account has signed in', async ({
    server,
    phone,
    tablet,
  }) => {
    tablet.saveRecords({ doseLog: [LOG] });
    phone.httpTransport.interceptOnce(PULL_ROUTE, async ({ forward }) => {
      const response = await forward();
      await phone.session.signOut();
      await signInDevice(phone, server, OTHER_SUBJECT);
      return response;
    });

    await syncDevices(tablet, phone);

    expect(phone.listRecords('doseLog')).toEqual([]);
  });

  it('discards a 401 that arrives after the next sign-in', async ({ server, subject, phone }) => {
    phone.httpTransport.interceptOnce(PULL_ROUTE, async () => {
      await phone.session.signOut();
      await signInDevice(phone, server, subject);
      return { status: 401 };
    });

    await syncDevices(phone);

    expect(phone.session.state.getState().status).toBe('signedIn');
  });
});
