import { buildDiary } from '@halflight/dev/testing/diaryBuilders';
import { addConflict, buildLogs, buildThursdayPlan } from '@halflight/dev/testing/doseScenarios';
import { buildCompound } from '@halflight/dev/testing/recordBuilders';
import { renderApp } from '@halflight/dev/testing/renderApp';
import {
  enterText,
  pressButton,
  pressControl,
  runAction,
} from '@halflight/dev/testing/screenActions';
import { fireEvent, screen } from '@testing-library/react-native';

const url = '/levels';
/** 168 h before TEST_CLOCK. */
const LAST_WEEK = ['2027-01-14T09:41'];
const semaglutideLog = buildLogs(LAST_WEEK, { amount: 1 });
const logWithoutHalfLife = buildLogs(LAST_WEEK, { compoundId: 'bpc-157', amount: 1 });
const PROMPT = 'Add a half-life and source to see an estimate';

function adjustChart(actionName: 'increment' | 'decrement'): Promise<void> {
  const chart = screen.getByRole('adjustable');
  return runAction(() => fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName } }));
}

describe('Levels', () => {
  it('acceptance check 5: prompts for a missing half-life and draws no chart', async () => {
    await renderApp({ url, records: logWithoutHalfLife });

    expect(screen.getByText(PROMPT)).toBeOnTheScreen();
    expect(screen.queryByRole('adjustable')).toBeNull();
  });

  it('acceptance check 6: reads 0.5 mg, labelled as an estimate, 168 h after 1 mg', async () => {
    await renderApp({ url, records: semaglutideLog });

    expect(screen.getByText('0.5 mg')).toBeOnTheScreen();
    expect(screen.getByRole('adjustable', { name: /It is 0.5\smg now/ })).toBeOnTheScreen();
    expect(screen.getByText('Estimate, not a measurement')).toBeOnTheScreen();
  });

  it('cites the half-life', async () => {
    await renderApp({ url, records: semaglutideLog });

    expect(screen.getByText('Half-life: 7 days')).toBeOnTheScreen();
    expect(screen.getByText(/^Ozempic US prescribing information/)).toBeOnTheScreen();
  });

  it('lets a screen reader read an earlier value', async () => {
    await renderApp({ url, records: semaglutideLog });

    await adjustChart('decrement');

    expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({
      text: /^0.55\smg · Yesterday, 12:00/,
    });
  });

  it('says that a future value includes scheduled doses', async () => {
    await renderApp({ url, records: buildDiary(semaglutideLog, buildThursdayPlan()) });

    await adjustChart('increment');

    expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({
      text: /^0.57\smg · Tomorrow.*\sWith scheduled doses$/,
    });
  });

  it('explains why a conflicting schedule is not projected', async () => {
    await renderApp({ url, records: buildDiary(semaglutideLog, addConflict(buildThursdayPlan())) });

    expect(screen.getByText(/its scheduled doses are left out/)).toBeOnTheScreen();
  });

  it('draws and explains one chart per unit', async () => {
    const volumeLog = buildLogs(['2027-01-20T09:00'], { amount: 20, unit: 'units' });

    await renderApp({ url, records: buildDiary(semaglutideLog, volumeLog) });

    expect(screen.getAllByRole('adjustable')).toHaveLength(2);
    expect(screen.getByText(/in units and mg, which cannot be converted/)).toBeOnTheScreen();
  });

  it('narrows the chart of a short half-life to 7 days', async () => {
    await renderApp({
      url,
      records: buildLogs(['2027-01-20T09:00'], { compoundId: 'liraglutide' }),
    });

    await pressControl('radio', '7 days');

    expect(screen.getByRole('adjustable', { name: /Jan 17 – Jan 23/ })).toBeOnTheScreen();
  });

  it('switches between compounds', async () => {
    await renderApp({ url, records: buildDiary(semaglutideLog, logWithoutHalfLife) });

    await pressControl('radio', 'BPC-157');

    expect(screen.getByText(PROMPT)).toBeOnTheScreen();
  });

  it('has an empty state without compounds', async () => {
    await renderApp({ url });

    expect(screen.getByText('No levels yet')).toBeOnTheScreen();
  });
});

describe('Half-life', () => {
  it('draws the estimate once a half-life and source are saved', async () => {
    await renderApp({ url, records: logWithoutHalfLife });

    await pressButton('Add half-life');
    await enterText('Half-life', '84');
    await enterText('Half-life source', 'Leaflet');
    await pressButton('Save half-life');

    expect(screen.getByText('0.25 mg')).toBeOnTheScreen();
    expect(screen.getByText('Your source: Leaflet')).toBeOnTheScreen();
  });

  it('refuses a changed half-life under the bundled citation', async () => {
    const { listRecords } = await renderApp({ url: '/half-life?compoundId=semaglutide' });

    await enterText('Half-life', '100');
    await pressButton('Save half-life');

    expect(screen.getByText(/^This source gives a different half-life/)).toBeOnTheScreen();
    expect(listRecords('compound')).toEqual([]);
  });

  it('resets an override to the bundled value', async () => {
    const override = buildCompound({
      id: 'semaglutide',
      halfLifeHours: 84,
      halfLifeSource: 'Leaflet',
    });
    const { listRecords } = await renderApp({
      url,
      records: { ...semaglutideLog, compound: [override] },
    });

    await pressButton('Edit half-life');
    await pressButton('Use the built-in value');
    await pressButton('Save half-life');

    expect(screen.getByText('Half-life: 7 days')).toBeOnTheScreen();
    expect(listRecords('compound')).toEqual([]);
  });
});
