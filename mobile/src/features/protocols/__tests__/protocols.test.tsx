import { recordAnnouncements } from '@halflight/dev/testing/announcements';
import {
  buildConflictFixture,
  buildPlanFixture,
  buildTitrationFixture,
  type PlanFixture,
} from '@halflight/dev/testing/planFixtures';
import { buildCompound, buildStage } from '@halflight/dev/testing/recordBuilders';
import { renderApp, type RenderedApp } from '@halflight/dev/testing/renderApp';
import { enterText, pressButton, pressControl } from '@halflight/dev/testing/screenActions';
import { screen } from '@testing-library/react-native';
import { readCompoundLevels } from '../../../db/levelRepository';

const titration = buildTitrationFixture();
const cycle = buildPlanFixture({
  isRepeating: true,
  stages: [buildStage({ durationWeeks: 2, restWeeks: 2 })],
});

function openDetail({ records, detailPath }: PlanFixture = titration): Promise<RenderedApp> {
  return renderApp({ url: detailPath, records });
}

function listDoseDates(): string[] {
  return screen
    .queryAllByRole('img', { name: /^\w{3} \d+/ })
    .map((tile) => tile.props['aria-label']);
}

describe('a protocol card on Home', () => {
  it.each([
    { fixture: titration, expected: 'Stage 2 of 3 · week 3 of 4' },
    { fixture: cycle, expected: 'Cycle 1 · rest week 1 of 2' },
    {
      fixture: buildPlanFixture({ stages: [buildStage({ durationWeeks: 1 })] }),
      expected: 'Plan complete',
    },
  ])('reads "$expected"', async ({ fixture, expected }) => {
    await renderApp({ records: fixture.records });

    expect(
      screen.getByRole('button', { name: new RegExp(`^Weekly plan, ${expected}`) }),
    ).toBeOnTheScreen();
  });

  it('shows the amount of a conflicted schedule only after the user chooses', async () => {
    await renderApp({ records: buildConflictFixture().records });
    expect(
      screen.getByRole('button', { name: /^Weekly plan.*Amount to confirm/ }),
    ).toBeOnTheScreen();

    await pressControl('radio', /^Next: 0.5\smg/);
    await pressButton('Use this schedule');

    expect(screen.getByRole('button', { name: /^Weekly plan.*0.5\smg/ })).toBeOnTheScreen();
  });
});

describe('Protocol Detail', () => {
  it('shows the finished, running and future stages', async () => {
    await openDetail();

    expect(
      screen.getByLabelText(/^Stage 1, finished, 0.25\smg every 7 days, Dec 7.*Jan 3/),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Stage 2, 0.5\smg every 7 days, Week 3 of 4/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Stage 3, 1\smg every 7 days, From Feb 1/)).toBeOnTheScreen();
  });

  it('shows the position in a cycle', async () => {
    await openDetail(cycle);

    expect(screen.getByText('Cycle 1 · rest week 1 of 2')).toBeOnTheScreen();
  });

  it('lists 5 doses of a 90-day interval', async () => {
    await openDetail(buildPlanFixture({ stages: [buildStage({ intervalDays: 90 })] }));

    expect(listDoseDates()).toHaveLength(5);
  });

  it('ends the pause confirmation with Cancel, where a double tap would land', async () => {
    await openDetail();

    await pressButton('Pause');

    expect(screen.getAllByRole('button').at(-1)).toHaveAccessibleName('Cancel');
  });

  it('labels the doses in the pause confirmation as conditional', async () => {
    await openDetail();

    await pressButton('Pause');

    expect(
      screen.getByRole('heading', { name: 'Semaglutide, if you do not pause' }),
    ).toBeOnTheScreen();
  });

  it('lists no dose while paused', async () => {
    await openDetail();

    await pressButton('Pause');
    await pressButton('Pause protocol');

    expect(screen.getByText('No doses while paused')).toBeOnTheScreen();
  });

  it('states no start date for a later stage while paused', async () => {
    await openDetail();

    await pressButton('Pause');
    await pressButton('Pause protocol');

    expect(screen.getByLabelText('Stage 3, 1 mg every 7 days, Not started')).toBeOnTheScreen();
  });

  it('resumes at the amount of the interrupted stage', async () => {
    await openDetail();
    await pressButton('Pause');
    await pressButton('Pause protocol');
    jest.setSystemTime(Date.parse('2027-03-11T12:00Z'));

    await pressButton('Resume');
    await pressButton('Resume protocol');

    expect(screen.getByRole('button', { name: /^0.5\smg, Monday, March 15/ })).toBeOnTheScreen();
  });

  it('offers neither Resume nor Edit after End', async () => {
    await openDetail();

    await pressButton('End');
    await pressButton('End protocol');

    expect(screen.getByText('This protocol has ended')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Resume|Edit protocol/ })).toBeNull();
  });

  it('keeps the dose logs after Delete', async () => {
    const { listRecords } = await openDetail();

    await pressButton('Delete');
    await pressButton('Delete protocol');

    expect(listRecords('protocol')).toEqual([]);
    expect(listRecords('doseLog')).toHaveLength(1);
  });
});

describe('changing the amount from a dose', () => {
  beforeEach(async () => {
    await openDetail(buildPlanFixture({}));
    await pressButton(/February 1,/);
    await pressButton('Change amount from this dose');
  });

  it('starts with an empty field', () => {
    expect(screen.getByLabelText('New amount')).toHaveDisplayValue('');
  });

  it('warns about a tenfold amount', async () => {
    await enterText('New amount', '5');

    expect(screen.getByText(/at least 5 times/)).toBeOnTheScreen();
  });

  it('leaves earlier doses unchanged', async () => {
    await enterText('New amount', '0.75');
    await pressButton('Save amount');

    expect(screen.getByRole('button', { name: /^0.5\smg, Monday, January 25/ })).toBeOnTheScreen();
    expect(screen.getAllByRole('button', { name: /^0.75\smg/ })).toHaveLength(4);
  });
});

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
