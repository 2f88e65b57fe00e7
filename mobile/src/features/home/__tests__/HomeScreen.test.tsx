import { MS_PER_MINUTE } from '@halflight/core/time';
import { buildDiary, buildPlan } from '@halflight/dev/testing/diaryBuilders';
import { addConflict, buildLogs, buildThursdayPlan } from '@halflight/dev/testing/doseScenarios';
import { buildProtocolStatusChange } from '@halflight/dev/testing/recordBuilders';
import { renderApp } from '@halflight/dev/testing/renderApp';
import { advanceTime, pressButton, openTab, runAction } from '@halflight/dev/testing/screenActions';
import { suspendFirstPull } from '@halflight/dev/testing/suspendFirstPull';
import { fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

const DAY_BEFORE = '2027-01-20T09:00';
const plan = buildThursdayPlan();

describe('Home', () => {
  it('acceptance check 1: shows "No protocols yet" after a fresh install and sign-in', async () => {
    await renderApp();

    expect(screen.getByText('No protocols yet')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Create protocol' })).toBeOnTheScreen();
  });

  it('shows progress instead of the empty state during the first pull', async () => {
    await renderApp({ prepare: suspendFirstPull });

    expect(screen.getByRole('heading', { name: 'Getting your diary' })).toBeOnTheScreen();
    expect(screen.queryByText('No protocols yet')).toBeNull();
  });

  it('shows a due dose with its exact amount and the last log', async () => {
    await renderApp({ records: buildDiary(plan, buildLogs(['2027-01-14T10:00'])) });

    expect(screen.getByRole('heading', { name: 'Semaglutide 0.125 mg' })).toBeOnTheScreen();
    expect(screen.getByText('Due today, 10:00 AM')).toBeOnTheScreen();
    expect(screen.getByText('Last taken Jan 14 · Left abdomen')).toBeOnTheScreen();
  });

  it('pre-fills the log form from a due dose', async () => {
    await renderApp({ records: plan });

    await pressButton('Log dose');

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('0.125');
  });

  it("does not pre-fill the amount of a later day's dose", async () => {
    await renderApp({ records: plan, now: DAY_BEFORE });

    await pressButton('Log dose');

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('');
  });

  it('opens one form for compounds that are due together', async () => {
    await renderApp({
      records: buildDiary(plan, buildThursdayPlan({ compoundId: 'cagrilintide' })),
    });

    await pressButton('Log 2 doses');

    expect(screen.getByRole('button', { name: 'Save 2 doses' })).toBeOnTheScreen();
  });

  it('opens a blank form for an unscheduled dose', async () => {
    await renderApp({ records: plan });

    await pressButton('Log an unscheduled dose');

    expect(screen.getByRole('button', { name: 'Choose a compound' })).toBeOnTheScreen();
  });

  it('shows the next dose after a skip', async () => {
    await renderApp({ records: plan });

    await pressButton('Skip');

    expect(screen.getByText('Next dose · Thu, Jan 28 · 10:00 AM')).toBeOnTheScreen();
  });

  it('restores a skipped dose with Undo', async () => {
    const { listRecords } = await renderApp({ records: plan });
    await pressButton('Skip');

    await pressButton('Undo');

    expect(screen.getByText('Due today, 10:00 AM')).toBeOnTheScreen();
    expect(listRecords('doseSkip')).toEqual([]);
  });

  it('opens the move form for the next dose', async () => {
    await renderApp({ records: plan, now: DAY_BEFORE });

    await pressButton('Move');

    expect(screen.getByRole('heading', { name: 'Move dose' })).toBeOnTheScreen();
  });

  it('keeps a missed dose in view', async () => {
    await renderApp({ records: buildPlan({ startDate: '2027-01-18' }) });

    expect(screen.getByRole('button', { name: /Mon, Jan 18.*Missed$/ })).toBeOnTheScreen();
  });

  it('opens the list of missed doses when several are missed', async () => {
    await renderApp({ records: buildPlan({ startDate: '2027-01-11' }) });

    await pressButton('Review missed doses');

    expect(screen.getByRole('heading', { name: 'Missed doses' })).toBeOnTheScreen();
  });

  it('states no amount while the schedule has a conflict', async () => {
    await renderApp({ records: addConflict(plan) });

    expect(
      screen.getByRole('heading', { name: 'Semaglutide · Amount to confirm' }),
    ).toBeOnTheScreen();
  });

  it('still offers Log dose when every protocol is paused', async () => {
    const pause = buildProtocolStatusChange({ protocolId: plan.protocol[0].id });

    await renderApp({ records: { ...plan, protocolStatusChange: [pause] } });

    expect(screen.getByText('No doses scheduled')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Log dose' })).toBeOnTheScreen();
  });

  it('opens Levels from the labelled level summary', async () => {
    await renderApp({ records: buildLogs(['2027-01-14T09:41'], { amount: 1 }) });

    await pressButton('Semaglutide level, 0.5 mg, Estimate, not a measurement');

    expect(screen.getByRole('heading', { name: 'Levels' })).toBeOnTheScreen();
  });

  it('opens Calendar on a day of the week strip', async () => {
    await renderApp({ records: plan });

    await pressButton('Monday, January 18');

    expect(screen.getByRole('heading', { name: 'Mon, Jan 18' })).toBeOnTheScreen();
  });

  it('opens Calendar on today after another day was selected', async () => {
    await renderApp({ records: plan, url: '/calendar?date=2026-12-01' });
    await openTab('Home');

    await pressButton(/^Today, Thursday/);

    expect(screen.getByRole('heading', { name: 'January 2027' })).toBeOnTheScreen();
  });

  it('syncs on pull-to-refresh', async () => {
    const { services } = await renderApp({ records: plan });
    const pullCount = services.httpTransport.listRequests('GET /sync/pull').length;

    await runAction(() => fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh'));

    expect(services.httpTransport.listRequests('GET /sync/pull')).toHaveLength(pullCount + 1);
  });

  it('refreshes at midnight', async () => {
    await renderApp({ records: plan, now: '2027-01-20T23:59' });

    await advanceTime(MS_PER_MINUTE);

    expect(screen.getByText('Thursday, January 21')).toBeOnTheScreen();
    expect(screen.getByText('Due today, 10:00 AM')).toBeOnTheScreen();
  });

  it('refreshes on resume', async () => {
    const { services } = await renderApp({ records: plan });
    await runAction(() => services.appLifecycle.setState('background'));

    jest.setSystemTime(Date.parse('2027-01-22T08:00Z'));
    await runAction(() => services.appLifecycle.setState('active'));

    expect(screen.getByText('Due since yesterday, 10:00 AM')).toBeOnTheScreen();
  });
});
