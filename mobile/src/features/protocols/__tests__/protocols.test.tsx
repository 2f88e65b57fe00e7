import { buildConflictFixture, buildPlanFixture } from '@halflight/dev/testing/planFixtures';
import { buildStage } from '@halflight/dev/testing/recordBuilders';
import { renderApp } from '@halflight/dev/testing/renderApp';
import { pressButton, pressControl } from '@halflight/dev/testing/screenActions';
import { screen } from '@testing-library/react-native';
import { listDoseDates, openDetail, titration } from './protocolDetailActions';

const cycle = buildPlanFixture({
  isRepeating: true,
  stages: [buildStage({ durationWeeks: 2, restWeeks: 2 })],
});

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

  it('asks to confirm the amount of a conflicted schedule', async () => {
    await renderApp({ records: buildConflictFixture().records });

    expect(
      screen.getByRole('button', { name: /^Weekly plan.*Amount to confirm/ }),
    ).toBeOnTheScreen();
  });

  it('shows the chosen amount after a conflict is resolved', async () => {
    await renderApp({ records: buildConflictFixture().records });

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
