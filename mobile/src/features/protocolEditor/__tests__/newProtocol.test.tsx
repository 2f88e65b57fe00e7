import { renderApp, type RenderedApp } from '@halflight/dev/testing/renderApp';
import { enterText, pressButton, pressControl } from '@halflight/dev/testing/screenActions';
import { screen } from '@testing-library/react-native';

async function openEditorWithStage(): Promise<RenderedApp> {
  const app = await renderApp({ url: '/protocols/new' });
  await pressButton('Choose a compound');
  await pressButton(/^Semaglutide/);
  await enterText('Amount', '0.5');
  await enterText('Interval in days', '7');
  return app;
}

async function runStageAction(stageNumber: number, action: string): Promise<void> {
  await pressButton(`Options for stage ${stageNumber}`);
  await pressButton(action);
}

async function saveAndGetRevision({ listRecords }: RenderedApp) {
  await pressButton('Save protocol');
  return listRecords('scheduleRevision')[0];
}

describe('a new protocol', () => {
  it('acceptance check 2: a weekly stage lists 5 upcoming doses 7 days apart', async () => {
    await openEditorWithStage();

    await pressButton('Save protocol');

    const dateTiles = screen.getAllByRole('img', { name: /^(Jan|Feb) \d+$/ });
    expect(dateTiles.map((tile) => tile.props['aria-label'])).toEqual([
      'Jan 21',
      'Jan 28',
      'Feb 4',
      'Feb 11',
      'Feb 18',
    ]);
    expect(screen.getAllByRole('button', { name: /^0.5\smg, Thursday.*8:00\sAM/ })).toHaveLength(5);
  });

  it('limits the start date to 10 years from today', async () => {
    const { services } = await renderApp({ url: '/protocols/new' });
    const openDialog = jest.spyOn(services.dateTimePicker, 'openDialog');

    await pressButton(/^Starts/);

    expect(openDialog.mock.calls[0][0]).toMatchObject({
      minimum: expect.stringMatching(/^2017-01-21/),
      maximum: expect.stringMatching(/^2037-01-21/),
    });
  });

  it('requires a name and a compound', async () => {
    await renderApp({ url: '/protocols/new' });

    await pressButton('Save protocol');

    expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
    expect(screen.getByText('Choose at least one compound.')).toBeOnTheScreen();
  });

  it('shows every error of a stage and saves nothing', async () => {
    const app = await openEditorWithStage();
    await enterText('Amount', '');
    await enterText('Interval in days', '91');

    expect(await saveAndGetRevision(app)).toBeUndefined();
    expect(screen.getByText('Enter an amount.')).toBeOnTheScreen();
    expect(screen.getByText('Enter 1 to 90 days.')).toBeOnTheScreen();
  });

  it('previews the dates of a stage', async () => {
    await openEditorWithStage();

    await enterText('Length in weeks', '3');

    expect(screen.getByText('3 doses: Jan 21, Jan 28 and Feb 4')).toBeOnTheScreen();
  });

  it('copies the interval but not the amount to an added stage', async () => {
    await openEditorWithStage();
    await enterText('Length in weeks', '4');

    await pressButton('Add stage');

    expect(screen.getByLabelText('Interval in days')).toHaveDisplayValue('7');
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('');
  });

  it.each([
    { action: 'Move stage up', expectedAmounts: [1, 0.5] },
    { action: 'Remove stage', expectedAmounts: [0.5] },
    { action: 'Duplicate stage', expectedAmounts: [0.5, 1, 1] },
  ])('applies "$action" to the second stage', async ({ action, expectedAmounts }) => {
    const app = await openEditorWithStage();
    await enterText('Length in weeks', '4');
    await pressButton('Add stage');
    await enterText('Amount', '1');
    await enterText('Length in weeks', '4');

    await runStageAction(2, action);

    const revision = await saveAndGetRevision(app);
    expect(revision?.stages.map(({ amount }) => amount)).toEqual(expectedAmounts);
  });

  it('saves weekdays in place of the interval', async () => {
    const app = await openEditorWithStage();

    await pressControl('radio', 'On set days');
    await pressControl('checkbox', 'Thursday');
    await pressControl('checkbox', 'Monday');

    expect(await saveAndGetRevision(app)).toMatchObject({
      stages: [{ weekdays: [1, 4], intervalDays: null }],
    });
  });
});

describe('a free compound name with a half-life', () => {
  async function enterCompound(): Promise<RenderedApp> {
    const app = await renderApp({ url: '/protocols/new' });
    await pressButton('Choose a compound');
    await enterText('Name or brand', 'Clinic blend');
    await pressButton(/^Add “Clinic blend”/);
    await enterText('Amount', '2');
    await enterText('Interval in days', '3');
    await pressButton('Edit Clinic blend');
    await enterText('Half-life', '36');
    return app;
  }

  it('requires a source', async () => {
    await enterCompound();

    await pressButton('Save protocol');

    expect(screen.getByText('Say where this half-life comes from.')).toBeOnTheScreen();
  });

  it('is saved with its source', async () => {
    const { listRecords } = await enterCompound();

    await enterText('Half-life source', 'Leaflet');
    await pressButton('Save protocol');

    expect(listRecords('compound')).toMatchObject([
      { name: 'Clinic blend', halfLifeHours: 36, halfLifeSource: 'Leaflet' },
    ]);
  });
});

describe('a start date in the past', () => {
  async function submitWithPastStart(): Promise<RenderedApp> {
    const app = await openEditorWithStage();
    app.services.setPickedDateTime('2027-01-04T12:00');
    await pressButton(/^Starts/);
    await pressButton('Save protocol');
    return app;
  }

  it('asks about the doses before today', async () => {
    await submitWithPastStart();

    expect(screen.getByText('3 planned doses since Jan 4 have no log.')).toBeOnTheScreen();
  });

  it('logs those doses when they were taken as planned', async () => {
    const { listRecords } = await submitWithPastStart();

    await pressControl('radio', 'Taken as planned');
    await pressButton('Confirm and save');

    expect(listRecords('doseLog')).toHaveLength(3);
  });
});

describe('optional schedule fields', () => {
  it('are hidden at first', async () => {
    await openEditorWithStage();

    expect(screen.queryByLabelText(/Rest in weeks|Time 2|same amount in mg|Repeat/)).toBeNull();
  });

  it('allow at most 4 times a day', async () => {
    const app = await openEditorWithStage();
    for (let count = 1; count < 4; count += 1) await runStageAction(1, 'Add a time of day');

    await pressButton('Options for stage 1');
    expect(screen.queryByRole('button', { name: 'Add a time of day' })).toBeNull();
    await pressButton('Close');

    expect(await saveAndGetRevision(app)).toMatchObject({
      stages: [{ timesOfDay: ['08:00', '12:00', '16:00', '20:00'] }],
    });
  });

  it('save a repeating cycle with rest weeks', async () => {
    const app = await openEditorWithStage();
    await enterText('Length in weeks', '2');

    await runStageAction(1, 'Add rest weeks');
    await enterText('Rest in weeks', '1');
    await pressControl('switch', 'Repeat as a cycle');

    expect(await saveAndGetRevision(app)).toMatchObject({
      isRepeating: true,
      stages: [{ restWeeks: 1 }],
    });
  });

  it('save the mg equivalent of an amount in units', async () => {
    const app = await openEditorWithStage();

    await pressButton('Unit, mg');
    await pressControl('radio', 'units');
    await enterText('The same amount in mg', '2.5');

    expect(await saveAndGetRevision(app)).toMatchObject({
      unit: 'units',
      stages: [{ equivalentMg: 2.5 }],
    });
  });
});
