import { buildDiary, buildPlan } from '@halflight/dev/testing/diaryBuilders';
import { buildLinkedLog } from '@halflight/dev/testing/doseBuilders';
import { buildDoseLog } from '@halflight/dev/testing/recordBuilders';
import { renderApp } from '@halflight/dev/testing/renderApp';
import {
  enterText,
  pressButton,
  pressControl,
  runAction,
} from '@halflight/dev/testing/screenActions';
import { suspendFirstPull } from '@halflight/dev/testing/suspendFirstPull';
import { screen } from '@testing-library/react-native';
import { saveAtSite } from '../../doseLog/__tests__/formActions';

const plan = buildPlan({ startDate: '2026-12-31' });

function listRowTitles(): string[] {
  return screen
    .getAllByText(/^\w+ [\d.]+ mg$/)
    .map(({ props }) => String(props.children).replace(/\s/g, ' '));
}

describe('History', () => {
  const records = buildDiary(plan, {
    doseLog: [
      buildLinkedLog(plan, '2026-12-31', { amount: 0.125 }),
      buildDoseLog({ amount: 0.25, takenAt: Date.parse('2027-01-07T09:00Z') }),
      buildDoseLog({
        compoundId: 'tirzepatide',
        amount: 5,
        takenAt: Date.parse('2027-01-10T09:00Z'),
      }),
    ],
  });

  it('shows the empty state', async () => {
    await renderApp({ url: '/history' });

    expect(screen.getByText('No doses logged')).toBeOnTheScreen();
  });

  it('shows progress instead of the empty state during the first pull', async () => {
    await renderApp({ url: '/history', prepare: suspendFirstPull });

    expect(screen.getByRole('heading', { name: 'Getting your diary' })).toBeOnTheScreen();
    expect(screen.queryByText('No doses logged')).toBeNull();
  });

  it('lists exact amounts, newest first, under their months', async () => {
    await renderApp({ url: '/history', records });

    expect(listRowTitles()).toEqual([
      'Tirzepatide 5 mg',
      'Semaglutide 0.25 mg',
      'Semaglutide 0.125 mg',
    ]);
    expect(screen.getByRole('heading', { name: 'December 2026' })).toBeOnTheScreen();
  });

  it('filters by compound', async () => {
    await renderApp({ url: '/history', records });

    await pressButton('Compound, All compounds');
    await pressControl('radio', 'Tirzepatide');

    expect(listRowTitles()).toEqual(['Tirzepatide 5 mg']);
  });

  it('filters by protocol, including a log that is linked when read', async () => {
    await renderApp({ url: `/history?protocolId=${plan.protocol[0].id}`, records });

    expect(listRowTitles()).toEqual(['Semaglutide 0.25 mg', 'Semaglutide 0.125 mg']);
  });

  it('clears a filter that matches nothing', async () => {
    await renderApp({ url: '/history?protocolId=deleted', records });

    await pressButton('Show all doses');

    expect(listRowTitles()).toHaveLength(3);
  });

  it('marks two logs of one scheduled dose as possible duplicates', async () => {
    const doseLog = [buildLinkedLog(plan, '2026-12-31')];
    await renderApp({ url: '/history', records: buildDiary(records, { doseLog }) });

    expect(screen.getAllByText('Possible duplicate')).toHaveLength(2);
  });

  it('shows an edit after returning to the list', async () => {
    await renderApp({ url: '/history', records });

    await pressButton(/^Tirzepatide 5\smg/);
    await enterText('Amount', '7.5');
    await pressButton('Save changes');

    expect(listRowTitles()).toContain('Tirzepatide 7.5 mg');
  });

  it('deletes a log', async () => {
    await renderApp({ url: '/history', records });

    await pressButton(/^Tirzepatide 5\smg/);
    await pressButton('Delete dose');

    expect(listRowTitles()).toEqual(['Semaglutide 0.25 mg', 'Semaglutide 0.125 mg']);
  });

  it('restores a deleted log on Undo', async () => {
    await renderApp({ url: '/history', records });
    await pressButton(/^Tirzepatide 5\smg/);
    await pressButton('Delete dose');

    await pressButton('Undo');

    expect(listRowTitles()).toContain('Tirzepatide 5 mg');
  });

  it('shows a log from Los Angeles at the same time there and in Tokyo', async () => {
    const { services } = await renderApp({
      url: '/history',
      records: { doseLog: [buildDoseLog()] },
      now: '2027-09-27T20:30',
      prepare: (device) =>
        device.services.deviceSettings.setRegionalSettings({ timeZone: 'America/Los_Angeles' }),
    });
    await pressButton('Log dose');
    await pressButton('Semaglutide');
    await enterText('Amount', '0.5');
    await saveAtSite('Left thigh');
    expect(screen.getByText('Today, 8:30 PM · Left thigh')).toBeOnTheScreen();

    await runAction(() => services.deviceSettings.setRegionalSettings({ timeZone: 'Asia/Tokyo' }));

    // It is September 28 in Tokyo.
    expect(screen.getByText('Yesterday, 8:30 PM · Left thigh')).toBeOnTheScreen();
  });
});
