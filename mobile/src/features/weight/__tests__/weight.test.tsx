import { createSettingWrite } from '@halflight/core/records';
import type { WeightUnit } from '@halflight/core/units';
import { buildWeightEntry } from '@halflight/dev/testing/recordBuilders';
import { renderApp } from '@halflight/dev/testing/renderApp';
import {
  enterText,
  pressButton,
  pressControl,
  runAction,
} from '@halflight/dev/testing/screenActions';
import { screen } from '@testing-library/react-native';
import { writeRecords } from '../../../db/writeRecords';
import type { Runtime } from '../../../runtime';

const url = '/weights';
/** Exactly 180 lb, on January 4 at 20:30 in Los Angeles. */
const entry = buildWeightEntry({
  valueKg: 81.6466266,
  measuredAt: Date.parse('2027-01-05T04:30Z'),
  utcOffsetMinutes: -480,
});
const records = { weightEntry: [entry] };

async function addWeight(text: string): Promise<void> {
  await pressButton('Add weight');
  await enterText('Weight', text);
  await pressButton('Save weight');
}

async function deleteEntry(): Promise<void> {
  await pressButton(/^180\slb/);
  await pressButton('Delete weight');
}

function setWeightUnit({ store }: Runtime, unit: WeightUnit): Promise<void> {
  return runAction(() => writeRecords(store, [createSettingWrite('weightUnit', unit)], Date.now()));
}

describe('weight', () => {
  it('shows 150 lb as 150', async () => {
    await renderApp({ url });

    await addWeight('150');

    expect(screen.getByRole('button', { name: /^150\slb, Today/ })).toBeOnTheScreen();
  });

  it('keeps 180 lb after switching to kg, opening and saving the entry, and switching back', async () => {
    const { runtime } = await renderApp({ url });
    await addWeight('180');

    await setWeightUnit(runtime, 'kg');
    await pressButton(/^81\.6\skg/);
    await pressButton('Save weight');
    await setWeightUnit(runtime, 'lb');

    expect(screen.getByRole('button', { name: /^180\slb, Today/ })).toBeOnTheScreen();
  });

  it("saves an untouched entry unchanged after a switch of the form's unit", async () => {
    const { listRecords } = await renderApp({ url, records });

    await pressButton(/^180\slb, Jan 4, 8:30\sPM/);
    await pressControl('radio', 'kg');
    expect(screen.getByLabelText('Weight')).toHaveDisplayValue('81.6');
    await pressButton('Save weight');

    expect(listRecords('weightEntry')).toMatchObject([entry]);
  });

  it('reads a typed number in the unit that is selected when it is saved', async () => {
    const { listRecords } = await renderApp({ url });

    await pressButton('Add weight');
    await enterText('Weight', '91,2');
    await pressControl('radio', 'kg');
    await pressButton('Save weight');

    expect(listRecords('weightEntry')).toMatchObject([{ valueKg: 91.2 }]);
  });

  it('shows the change since the last entry while typing', async () => {
    await renderApp({ url: '/weights/new', records });

    await enterText('Weight', '178.5');

    expect(screen.getByText('−1.5 lb')).toBeOnTheScreen();
  });

  it('states the limits in the unit of the form', async () => {
    const { listRecords } = await renderApp({ url });

    await addWeight('44');

    expect(screen.getByText('Enter 44.1 to 881.8 lb.')).toBeOnTheScreen();
    expect(listRecords('weightEntry')).toEqual([]);
  });

  it('describes the chart to screen readers', async () => {
    await renderApp({ url, records });

    await addWeight('178');

    const name = 'Weight chart, from 180 lb on Jan 4 to 178 lb on Jan 21.';
    expect(screen.getByRole('adjustable', { name })).toBeOnTheScreen();
  });

  it('shows the empty state after the only entry is deleted', async () => {
    await renderApp({ url, records });

    await deleteEntry();

    expect(screen.getByText('No weights yet')).toBeOnTheScreen();
  });

  it('restores a deleted entry with Undo', async () => {
    const { listRecords } = await renderApp({ url, records });
    await deleteEntry();

    await pressButton('Undo');

    expect(listRecords('weightEntry')).toMatchObject([entry]);
  });
});
