import { MS_PER_MINUTE } from '@halflight/core/time';
import { recordAnnouncements } from '@halflight/dev/testing/announcements';
import { buildDiary } from '@halflight/dev/testing/diaryBuilders';
import { buildLogs, buildThursdayPlan } from '@halflight/dev/testing/doseScenarios';
import { renderApp } from '@halflight/dev/testing/renderApp';
import {
  advanceTime,
  pressButton,
  pressControl,
  runAction,
} from '@halflight/dev/testing/screenActions';
import { screen } from '@testing-library/react-native';

const url = '/calendar';
const plan = buildThursdayPlan();
const DOSE_ROW = /^Semaglutide 0.125\smg, 10:00/;

describe('Calendar', () => {
  it('acceptance check 4: shows a dose that was due 25 h ago and not logged as missed', async () => {
    await renderApp({ url, records: plan, now: '2027-01-22T11:00' });

    await pressButton('Thursday, January 21, 1 dose missed');

    expect(screen.getByRole('button', { name: DOSE_ROW })).toHaveAccessibleName(/Missed$/);
  });

  it("shows a taken dose with its log's amount", async () => {
    const logs = buildLogs(['2027-01-21T09:00'], { amount: 0.375 });

    await renderApp({ url, records: buildDiary(plan, logs) });

    expect(
      screen.getByRole('button', { name: 'Semaglutide 0.375 mg, 9:00 AM · Left abdomen, Taken' }),
    ).toBeOnTheScreen();
  });

  it('announces the period after a change', async () => {
    await renderApp({ url });
    const announcements = recordAnnouncements();

    await pressButton('Next month');

    expect(announcements).toEqual(['February 2027']);
  });

  it("orders a day's doses by the times that they show", async () => {
    const records = buildDiary(
      plan,
      buildLogs(['2027-01-21T08:00']),
      buildLogs(['2027-01-21T09:00'], { compoundId: 'tirzepatide' }),
    );

    await renderApp({ url, records });

    expect(screen.getAllByRole('button', { name: /Taken$/ })[0]).toHaveAccessibleName(/8:00/);
  });

  it('opens an unscheduled log', async () => {
    await renderApp({ url: `${url}?date=2027-01-05`, records: buildLogs(['2027-01-05T09:00']) });

    await pressButton(/Not scheduled, Taken$/);

    expect(screen.getByRole('heading', { name: 'Edit dose' })).toBeOnTheScreen();
  });

  it("marks today's dose as taken after it is logged", async () => {
    await renderApp({ url, records: plan });

    await pressButton('Log Semaglutide 0.125 mg');
    await pressControl('radio', 'Left abdomen');
    await pressButton('Save dose');

    expect(screen.getByRole('button', { name: /January 21, 1 dose taken$/ })).toBeOnTheScreen();
  });

  it('logs a missed dose at its due time', async () => {
    const { listRecords } = await renderApp({
      url: `${url}?date=2027-01-21`,
      records: plan,
      now: '2027-01-24T12:00',
    });

    await pressButton(DOSE_ROW);
    await pressButton('Log dose');
    await pressControl('radio', 'Left abdomen');
    await pressButton('Save dose');

    expect(listRecords('doseLog')).toMatchObject([{ takenAt: Date.parse('2027-01-21T10:00Z') }]);
  });

  it('skips a dose', async () => {
    await renderApp({ url, records: plan });

    await pressButton(DOSE_ROW);
    await pressButton('Skip dose');

    expect(screen.getByRole('button', { name: /January 21, 1 dose skipped$/ })).toBeOnTheScreen();
  });

  it('removes a skip', async () => {
    const doseSkip = [{ id: `${plan.protocolCompound[0].id}:2027-01-21:0`, skippedAt: 1 }];
    await renderApp({ url, records: { ...plan, doseSkip } });

    await pressButton(DOSE_ROW);
    await pressButton('Undo skip');

    expect(screen.getByRole('button', { name: /January 21, 1 dose upcoming$/ })).toBeOnTheScreen();
  });

  it('opens the move form for the next dose', async () => {
    await renderApp({ url, records: plan });

    await pressButton(DOSE_ROW);
    await pressButton('Move this and later doses');

    expect(screen.getByRole('heading', { name: 'Move dose' })).toBeOnTheScreen();
  });

  it('offers neither Move nor Log dose for a later dose', async () => {
    await renderApp({ url: `${url}?date=2027-01-28`, records: plan });

    await pressButton(DOSE_ROW);

    expect(screen.getByRole('button', { name: 'Skip dose' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^(Move|Log dose)/ })).toBeNull();
  });

  it('goes to the next month', async () => {
    await renderApp({ url, records: plan });

    await pressButton('Next month');

    expect(
      screen.getByRole('button', { name: 'Thursday, February 4, 1 dose upcoming' }),
    ).toBeOnTheScreen();
  });

  it('returns to today', async () => {
    await renderApp({ url: `${url}?date=2026-03-01` });

    await pressButton('Go to today');

    expect(
      screen.getByRole('button', { name: /^Today, Thursday, January 21/, selected: true }),
    ).toBeOnTheScreen();
  });

  it("starts the week on the locale's first weekday", async () => {
    const { services } = await renderApp({ url });
    await runAction(() => services.deviceSettings.setRegionalSettings({ firstWeekday: 1 }));

    await pressControl('radio', 'Week');

    expect(screen.getByRole('heading', { name: 'Jan 18 – Jan 24' })).toBeOnTheScreen();
  });

  it('follows today into the next month at midnight', async () => {
    await renderApp({ url, now: '2027-01-31T23:59' });

    await advanceTime(MS_PER_MINUTE);

    expect(screen.getByRole('heading', { name: 'February 2027' })).toBeOnTheScreen();
  });

  it('shows today for an invalid date parameter', async () => {
    await renderApp({ url: `${url}?date=2027-02-30` });

    expect(screen.getByRole('heading', { name: 'January 2027' })).toBeOnTheScreen();
  });
});
