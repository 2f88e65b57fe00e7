import { convertToWrites } from '@halflight/dev/testing/diaryBuilders';
import { dropRequest, PUSH_ROUTE } from '@halflight/dev/testing/interceptedTransport';
import { buildDoseLog } from '@halflight/dev/testing/recordBuilders';
import { renderApp, type RenderedApp } from '@halflight/dev/testing/renderApp';
import { enterText, pressButton, runAction } from '@halflight/dev/testing/screenActions';
import { screen } from 'expo-router/testing-library';
import { writeRecords } from '../../../db/writeRecords';

const DELETE_ACCOUNT_ROUTE = 'DELETE /account';
const RECORDS = { doseLog: [buildDoseLog(), buildDoseLog()] };

describe('Sign out', () => {
  function renderWithUnsyncedChanges(): Promise<RenderedApp> {
    return renderApp({
      url: '/settings',
      prepare({ store, services }) {
        writeRecords(store, convertToWrites(RECORDS), 1);
        services.httpTransport.interceptOnce(PUSH_ROUTE, dropRequest);
      },
    });
  }

  it('syncs before it asks', async () => {
    await renderWithUnsyncedChanges();

    await pressButton(/^Sign out/);

    expect(screen.getByText(/Your diary is saved to your account/)).toBeOnTheScreen();
  });

  it('erases the diary and returns to Onboarding', async () => {
    const { listRecords } = await renderApp({ url: '/settings', records: RECORDS });

    await pressButton(/^Sign out/);
    await pressButton('Sign out');

    expect(screen).toHavePathname('/onboarding');
    expect(listRecords('doseLog')).toEqual([]);
  });

  it('says how many changes would be lost when it cannot sync', async () => {
    const { services } = await renderWithUnsyncedChanges();
    await runAction(() => services.connectivity.setOnline(false));

    await pressButton(/^Sign out/);

    expect(screen.getByText('2 changes would be lost')).toBeOnTheScreen();
  });

  it('keeps the diary when the user stays signed in', async () => {
    const { listRecords } = await renderApp({ url: '/settings', records: RECORDS });

    await pressButton(/^Sign out/);
    await pressButton('Stay signed in');

    expect(listRecords('doseLog')).toHaveLength(2);
  });
});

describe('Delete account', () => {
  function renderDeletion(responseStatus = 204): Promise<RenderedApp> {
    return renderApp({
      url: '/delete-account',
      records: RECORDS,
      prepare: ({ services }) =>
        services.httpTransport.intercept(DELETE_ACCOUNT_ROUTE, () => ({ status: responseStatus })),
    });
  }

  async function submitConfirmation(text: string): Promise<void> {
    await enterText('Type DELETE to confirm', text);
    await pressButton('Delete my account');
  }

  it('warns that a subscription must be cancelled in the store', async () => {
    await renderDeletion();

    expect(screen.getByText(/cancel it in the store/)).toBeOnTheScreen();
  });

  it('sends nothing unless DELETE is typed', async () => {
    const { services } = await renderDeletion();

    await submitConfirmation('delete');

    expect(screen.getByText('Type DELETE in capital letters.')).toBeOnTheScreen();
    expect(services.httpTransport.listRequests(DELETE_ACCOUNT_ROUTE)).toEqual([]);
  });

  it('erases the diary and returns to Onboarding', async () => {
    const { listRecords } = await renderDeletion();

    await submitConfirmation('DELETE');

    expect(screen).toHavePathname('/onboarding');
    expect(listRecords('doseLog')).toEqual([]);
  });

  it('erases nothing when the server fails', async () => {
    const { listRecords } = await renderDeletion(503);

    await submitConfirmation('DELETE');

    expect(screen.getByText('The server did not confirm the deletion')).toBeOnTheScreen();
    expect(listRecords('doseLog')).toHaveLength(2);
  });
});
