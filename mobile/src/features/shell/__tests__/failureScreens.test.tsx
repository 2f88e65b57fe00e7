import { buildPlan } from '@halflight/dev/testing/diaryBuilders';
import { buildDoseLog } from '@halflight/dev/testing/recordBuilders';
import { launchApp, renderApp } from '@halflight/dev/testing/renderApp';
import { enterText, pressButton } from '@halflight/dev/testing/screenActions';
import { screen } from '@testing-library/react-native';

afterEach(() => jest.restoreAllMocks());

describe('a failed migration', () => {
  /** Restarts with the migration marked as not applied, so that it fails on the existing tables. */
  async function restartWithFailingMigration() {
    jest.spyOn(console, 'warn').mockImplementation();
    const app = await renderApp({ records: { doseLog: [buildDoseLog()] } });
    screen.unmount();
    app.runtime.store.database.run('update __drizzle_migrations set created_at = -created_at');
    await launchApp(app.services);
    return app;
  }

  it('is explained and loses no record', async () => {
    const { listRecords } = await restartWithFailingMigration();

    expect(screen.getByText('Your diary could not be opened')).toBeOnTheScreen();
    expect(listRecords('doseLog')).toHaveLength(1);
  });

  it('can be retried', async () => {
    const { runtime } = await restartWithFailingMigration();
    runtime.store.database.run('update __drizzle_migrations set created_at = -created_at');

    await pressButton('Try again');

    expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
  });
});

describe('a full disk', () => {
  async function saveWeightOnFullDisk() {
    const app = await renderApp({ url: '/weights/new' });
    const { database } = app.runtime.store;
    // The trigger makes the save need new pages, which max_page_count refuses with SQLITE_FULL.
    database.run('create table filler (data blob)');
    database.run(
      'create trigger fill after insert on outbox begin insert into filler values (zeroblob(100000)); end',
    );
    database.all('pragma max_page_count = 1');
    await enterText('Weight', '180');
    await pressButton('Save weight');
    return app;
  }

  it('is explained and keeps the typed value', async () => {
    await saveWeightOnFullDisk();
    expect(screen.getByText('Your phone is out of space')).toBeOnTheScreen();

    await pressButton('OK');

    expect(screen.getByDisplayValue('180')).toBeOnTheScreen();
  });

  it('saves the form once there is space', async () => {
    const { runtime, listRecords } = await saveWeightOnFullDisk();
    await pressButton('OK');
    runtime.store.database.all('pragma max_page_count = 100000');

    await pressButton('Save weight');

    expect(listRecords('weightEntry')).toHaveLength(1);
  });
});

describe('the error boundary', () => {
  it('recovers from a screen that fails to read its data', async () => {
    jest.spyOn(console, 'error').mockImplementation();
    const { runtime } = await renderApp({ records: buildPlan() });
    runtime.store.database.run('alter table dose_logs rename to renamed_dose_logs');

    await pressButton('History');
    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

    runtime.store.database.run('alter table renamed_dose_logs rename to dose_logs');
    await pressButton('Try again');
    expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
  });
});

describe('a link to something that does not exist', () => {
  it.each([
    '/unknown',
    '/dose-logs/deleted',
    '/protocols/deleted',
    '/protocols/deleted/edit',
    '/move-dose?doseId=deleted',
    '/change-amount',
    '/weights/deleted',
    '/workouts/deleted',
    '/supplies/deleted',
  ])('%s leads back to Home', async (url) => {
    await renderApp({ url });
    expect(screen.getByText('This is no longer here')).toBeOnTheScreen();

    await pressButton('Go to Home');

    expect(screen).toHavePathname('/');
  });
});
