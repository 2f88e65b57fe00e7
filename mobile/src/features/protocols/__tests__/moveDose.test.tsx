import { recordAnnouncements } from '@halflight/dev/testing/announcements';
import { buildCompound } from '@halflight/dev/testing/recordBuilders';
import { renderApp, type RenderedApp } from '@halflight/dev/testing/renderApp';
import { pressButton } from '@halflight/dev/testing/screenActions';
import { screen } from '@testing-library/react-native';
import { readCompoundLevels } from '../../../db/levelRepository';
import { listDoseDates, openDetail, titration } from './protocolDetailActions';

describe('moving a dose', () => {
  function openMoveScreen(date: string): Promise<RenderedApp> {
    return renderApp({
      url: `/move-dose?doseId=${titration.getDoseId(date)}`,
      records: titration.records,
    });
  }

  it('shifts all later doses', async () => {
    const { services } = await openDetail();
    await pressButton(/January 25/);
    await pressButton('Move this and later doses');

    services.setPickedDateTime('2027-01-27T12:00');
    await pressButton(/^New date/);
    await pressButton('Move doses');

    expect(listDoseDates()).toEqual(['Jan 27', 'Feb 3', 'Feb 10', 'Feb 17', 'Feb 24']);
  });

  it('moves the reminders with the doses', async () => {
    const { services } = await openMoveScreen('2027-01-25');
    await pressButton('One day earlier');

    await pressButton('Move doses');

    expect((await services.notifications.listPending()).slice(0, 2)).toMatchObject([
      { fireAt: Date.parse('2027-01-24T08:00Z') },
      { fireAt: Date.parse('2027-01-31T08:00Z') },
    ]);
  });

  it('moves the level projection with the doses', async () => {
    const { store, environment } = (await openMoveScreen('2027-01-25')).runtime;
    const compound = buildCompound({ id: 'semaglutide', halfLifeHours: 168 });
    await pressButton('One day earlier');

    await pressButton('Move doses');

    const { estimates } = readCompoundLevels(
      store.database,
      compound,
      'full',
      environment.readClock(),
    );
    expect(estimates).toMatchObject([
      { scheduledTimes: [Date.parse('2027-01-24T08:00Z'), Date.parse('2027-01-31T08:00Z')] },
    ]);
  });

  it('previews the days since the last logged dose', async () => {
    await openMoveScreen('2027-01-25');

    await pressButton('One day earlier');

    expect(screen.getByText(/6 days after your last logged dose/)).toBeOnTheScreen();
  });

  it('announces the date after a step', async () => {
    await openMoveScreen('2027-01-25');
    const announcements = recordAnnouncements();

    await pressButton('One day later');

    expect(announcements).toEqual(['Tuesday, January 26']);
  });

  it('rejects a date in the past', async () => {
    const { services } = await openMoveScreen('2027-01-25');
    services.setPickedDateTime('2027-01-20T12:00');
    await pressButton(/^New date/);

    await pressButton('Move doses');

    expect(screen.getByText('Choose a date from Jan 22 to Apr 25.')).toBeOnTheScreen();
  });

  it('explains that only the next dose can move', async () => {
    await openMoveScreen('2027-02-01');

    expect(screen.getByText('This dose cannot be moved')).toBeOnTheScreen();
  });
});
