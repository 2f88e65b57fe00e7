import { buildDiary } from '@halflight/dev/testing/diaryBuilders';
import { buildDoseLog, buildWeightEntry } from '@halflight/dev/testing/recordBuilders';
import { renderApp } from '@halflight/dev/testing/renderApp';
import { pressControl, runAction } from '@halflight/dev/testing/screenActions';
import { suspendFirstPull } from '@halflight/dev/testing/suspendFirstPull';
import { screen } from '@testing-library/react-native';
import { diary, getMorningInstant, grantPro, renderInsights } from './renderInsights';

describe('Insights', () => {
  it('acceptance check 10: a Pro user with 2 logs sees the "not enough data" list', async () => {
    await renderInsights({ doseLog: diary.doseLog.slice(-2) });

    expect(screen.getByText('Not enough data yet')).toBeOnTheScreen();
    expect(screen.getByText('10 of 14')).toBeOnTheScreen();
    expect(screen.getByText('2 of 4')).toBeOnTheScreen();
    expect(screen.getByText('0 of 3')).toBeOnTheScreen();
  });

  it('needs a connection', async () => {
    const { services } = await renderInsights();

    await runAction(() => services.connectivity.setOnline(false));

    expect(screen.getByText('Needs connection')).toBeOnTheScreen();
  });

  it('shows no adherence from part of a diary during the first pull', async () => {
    await renderApp({
      url: '/insights',
      records: diary,
      prepare(device) {
        grantPro(device);
        suspendFirstPull(device);
      },
    });

    expect(screen.getByRole('heading', { name: 'Getting your diary' })).toBeOnTheScreen();
    expect(screen.queryByText('Adherence')).toBeNull();
  });

  it('shows the figures of a stage with the entries behind each', async () => {
    await renderInsights();

    // 82.5 - 84 over 3 weeks; 80 minutes and 10 sets over 4 weeks.
    expect(screen.getByLabelText('Weight change, −1.5 kg, 3 weights')).toBeOnTheScreen();
    expect(screen.getByLabelText('Weight / week, −0.5 kg, 3 weights')).toBeOnTheScreen();
    expect(screen.getByLabelText('Minutes / week, 20 min, 1 workout')).toBeOnTheScreen();
    expect(screen.getByLabelText('Sets / week, 2.5, 1 workout')).toBeOnTheScreen();
  });

  it('shows no rate for a stage with too few entries', async () => {
    await renderInsights();

    expect(screen.getByLabelText('Weight / week, Too few entries, 1 weight')).toBeOnTheScreen();
  });

  it('shows adherence as a percentage', async () => {
    await renderInsights();

    expect(screen.getByText('83%')).toBeOnTheScreen();
  });

  it('calculates adherence over the chosen period', async () => {
    await renderInsights();

    await pressControl('radio', '4 weeks');

    expect(screen.getByText('4 of 4')).toBeOnTheScreen();
  });

  it('shows the bands of the chosen compound', async () => {
    await renderInsights(
      buildDiary(diary, { doseLog: [buildDoseLog({ compoundId: 'tirzepatide' })] }),
    );

    await pressControl('radio', 'Tirzepatide');

    expect(screen.getByText('Unscheduled doses')).toBeOnTheScreen();
    expect(screen.queryByText('Stage 2')).toBeNull();
  });

  it('summarizes the current week', async () => {
    await renderInsights();

    expect(screen.getByText('Jan 17 – Jan 21')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Average weight, 81\skg/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Mood, 5 / 5')).toBeOnTheScreen();
    expect(screen.getByText('Fatigue, 1 day')).toBeOnTheScreen();
  });

  it('states the change between the weekly averages as they are displayed', async () => {
    const weightEntry = Object.entries({ '2027-01-12': 81.26, '2027-01-20': 81.08 }).map(
      ([date, valueKg]) => buildWeightEntry({ measuredAt: getMorningInstant(date), valueKg }),
    );

    await renderInsights(buildDiary(diary, { weightEntry }));

    // The averages 81.26 and 81.04 are displayed as 81.3 and 81.
    expect(
      screen.getByLabelText('Average weight, 81 kg, −0.3 kg from week before'),
    ).toBeOnTheScreen();
  });

  it('draws no workout bars for a period without workouts', async () => {
    await renderInsights({ ...diary, workout: [] });

    expect(screen.queryByRole('img', { name: /: 0\smin/ })).toBeNull();
  });

  it('charts one side effect by days since the last dose', async () => {
    await renderInsights();

    await pressControl('radio', 'Nausea');

    expect(screen.getByLabelText(/Day 1: 50%, 2 check-ins/)).toBeOnTheScreen();
  });

  it('charts appetite by days since the last dose', async () => {
    await renderInsights();

    await pressControl('radio', 'Appetite');

    expect(screen.getByLabelText(/Day 1: 1\.5, 2 check-ins/)).toBeOnTheScreen();
  });
});
