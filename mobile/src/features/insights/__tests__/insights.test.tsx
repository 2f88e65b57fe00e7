import { createSettingWrite } from '@halflight/core/records';
import { convertToKg } from '@halflight/core/units';
import { buildDiary, buildPlan, type DiaryRecords } from '@halflight/dev/testing/diaryBuilders';
import { PRO_ENTITLEMENT, setServerEntitlement } from '@halflight/dev/testing/entitlements';
import {
  buildCheckIn,
  buildDoseLog,
  buildStage,
  buildWeightEntry,
  buildWorkout,
} from '@halflight/dev/testing/recordBuilders';
import { renderApp, type RenderedApp } from '@halflight/dev/testing/renderApp';
import {
  enterText,
  pressButton,
  pressControl,
  runAction,
} from '@halflight/dev/testing/screenActions';
import { suspendFirstPull } from '@halflight/dev/testing/suspendFirstPull';
import type { TestServices } from '@halflight/dev/testing/testServices';
import { screen } from '@testing-library/react-native';
import { findSetting } from '../../../db/settingRepository';
import { writeRecords } from '../../../db/writeRecords';

function getMorningInstant(date: string): number {
  return Date.parse(`${date}T08:00Z`);
}

// Today is January 21. Mondays from December 14: 0.25 mg for 4 weeks, then 0.5 mg.
// December 21 is missed.
const diary = buildDiary(
  buildPlan({
    startDate: '2026-12-14',
    stages: [buildStage({ amount: 0.25, durationWeeks: 4 }), buildStage({ amount: 0.5 })],
  }),
  {
    setting: [{ id: 'weightUnit', value: 'kg' }],
    doseLog: Object.entries({
      '2026-12-14': 0.25,
      '2026-12-28': 0.25,
      '2027-01-04': 0.25,
      '2027-01-11': 0.5,
      '2027-01-18': 0.5,
    }).map(([date, amount]) => buildDoseLog({ takenAt: getMorningInstant(date), amount })),
    weightEntry: Object.entries({
      '2026-12-14': 84,
      '2026-12-21': 83.5,
      '2027-01-04': 82.5,
      '2027-01-19': 81,
    }).map(([date, valueKg]) => buildWeightEntry({ measuredAt: getMorningInstant(date), valueKg })),
    workout: [buildWorkout({ loggedAt: getMorningInstant('2027-01-05'), minutes: 80, sets: 10 })],
    checkIn: [
      buildCheckIn({ date: '2027-01-12', appetite: 1, sideEffects: ['nausea'] }),
      buildCheckIn({ date: '2027-01-19', appetite: 2, mood: 5, sideEffects: ['fatigue'] }),
    ],
  },
);

function grantPro({ services }: { services: TestServices }): void {
  setServerEntitlement(services, PRO_ENTITLEMENT);
}

function renderInsights(records: DiaryRecords = diary): Promise<RenderedApp> {
  return renderApp({ url: '/insights', records, prepare: grantPro });
}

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

describe('height and goal', () => {
  it('shows BMI, labelled as a model, once a height is saved', async () => {
    await renderInsights();

    await pressButton(/^Add height or goal weight/);
    await enterText('Height', '180');
    await pressButton('Save');

    // 81 / 1.8²
    expect(screen.getByText('25')).toBeOnTheScreen();
    expect(screen.getByText('A model, not a measurement')).toBeOnTheScreen();
  });

  it('shows the progress from the first weight to the goal', async () => {
    await renderInsights(buildDiary(diary, { setting: [{ id: 'goalWeightKg', value: 72 }] }));

    // (84 - 81) / (84 - 72)
    expect(screen.getByText('25% of the way from 84 kg on Dec 14, 2026')).toBeOnTheScreen();
    expect(screen.getByText('9 kg to go')).toBeOnTheScreen();
  });

  it.each([
    { goalLb: 178.5, expected: '0.1 lb to go' },
    { goalLb: 178.6, expected: 'Goal reached' },
  ])('shows "$expected" at 178.6 lb for a goal of $goalLb lb', async ({ goalLb, expected }) => {
    const setting = [{ id: 'goalWeightKg', value: convertToKg(goalLb, 'lb') }];

    await renderInsights({ ...diary, setting });

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('saves a height in feet and inches', async () => {
    const { listRecords } = await renderInsights({ ...diary, setting: [] });

    await pressButton(/^Add height or goal weight/);
    await enterText('Height, feet', '5');
    await enterText('Height, inches', '10');
    await pressButton('Save');

    expect(listRecords('setting')).toMatchObject([{ id: 'heightCm', value: 177.8 }]);
  });

  it('clears the goal when its field is emptied', async () => {
    const { listRecords } = await renderInsights({
      ...diary,
      setting: [{ id: 'goalWeightKg', value: 72 }],
    });

    await pressButton('Edit height and goal');
    await enterText('Goal weight', '');
    await pressButton('Save');

    expect(listRecords('setting')).toEqual([]);
  });

  it('leaves an untouched height unrounded', async () => {
    const records = { setting: [{ id: 'heightCm', value: 180 }] };
    const { runtime } = await renderApp({ url: '/height-and-goal', records });

    await enterText('Goal weight', '160');
    await pressButton('Save');

    expect(screen.getByText('Height and goal saved')).toBeOnTheScreen();
    expect(findSetting(runtime.store.database, 'heightCm')).toBe(180);
  });

  it('reads a goal in the unit in which it was typed when another device changes the unit', async () => {
    const { store } = (await renderApp({ url: '/height-and-goal' })).runtime;
    await enterText('Goal weight', '180');

    await runAction(() =>
      writeRecords(store, [createSettingWrite('weightUnit', 'kg')], Date.now()),
    );
    await pressButton('Save');

    expect(findSetting(store.database, 'goalWeightKg')).toBeCloseTo(81.65);
  });
});
