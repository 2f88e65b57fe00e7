import { createSettingWrite } from '@halflight/core/records';
import { convertToKg } from '@halflight/core/units';
import { buildDiary } from '@halflight/dev/testing/diaryBuilders';
import { renderApp } from '@halflight/dev/testing/renderApp';
import { enterText, pressButton, runAction } from '@halflight/dev/testing/screenActions';
import { screen } from '@testing-library/react-native';
import { findSetting } from '../../../db/settingRepository';
import { writeRecords } from '../../../db/writeRecords';
import { diary, renderInsights } from './renderInsights';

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
