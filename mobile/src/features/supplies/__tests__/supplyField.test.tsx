import { buildDiary, buildPlan } from '@halflight/dev/testing/diaryBuilders';
import { getDoseId } from '@halflight/dev/testing/doseBuilders';
import { buildDuePlan } from '@halflight/dev/testing/doseScenarios';
import { buildDoseLog, buildSupply } from '@halflight/dev/testing/recordBuilders';
import { renderApp } from '@halflight/dev/testing/renderApp';
import { enterText, pressButton, pressControl } from '@halflight/dev/testing/screenActions';
import { buildSupplyLogs } from '@halflight/dev/testing/supplyBuilders';
import { screen } from '@testing-library/react-native';
import { saveAtSite } from '../../doseLog/__tests__/formActions';

const LABEL_CHECK_TITLE = 'Check your plan against the label';

const plan = buildDuePlan();
const url = getLogDoseUrl(plan);
const openPen = buildSupply({ openedDate: '2027-01-10' });
const singleUsePen = buildSupply({ kind: 'singleUsePen', totalAmount: 0.5 });
const vial = buildSupply({ kind: 'vial', totalAmount: 5 });

function getLogDoseUrl(...plans: (typeof plan)[]): string {
  return `/log-dose?doseIds=${plans.map((duePlan) => getDoseId(duePlan, '2027-01-21')).join(',')}`;
}

describe('the supply of a new log', () => {
  it('has no field when the compound has no supply', async () => {
    await renderApp({
      url,
      records: buildDiary(plan, { supply: [buildSupply({ compoundId: 'tirzepatide' })] }),
    });

    expect(screen.queryByText('Taken from')).toBeNull();
  });

  it('is the open supply', async () => {
    const { listRecords } = await renderApp({
      url,
      records: buildDiary(plan, { supply: [vial, openPen] }),
    });

    await saveAtSite();

    expect(listRecords('doseLog')).toMatchObject([{ supplyId: openPen.id }]);
  });

  it.each([
    [/^5\smg vial/, vial.id],
    [/^No tracked supply/, null],
  ])('can be changed to %s', async (optionName, expectedSupplyId) => {
    const { listRecords } = await renderApp({
      url,
      records: buildDiary(plan, { supply: [vial, openPen] }),
    });
    await pressButton(/^Taken from/);
    await pressControl('radio', optionName);

    await saveAtSite();

    expect(listRecords('doseLog')).toMatchObject([{ supplyId: expectedSupplyId }]);
  });

  it('is the single-use pen of the entered amount', async () => {
    const otherPen = buildSupply({ kind: 'singleUsePen', totalAmount: 0.25 });
    const { listRecords } = await renderApp({
      url,
      records: buildDiary(plan, { supply: [singleUsePen, otherPen] }),
    });
    await enterText('Amount', '0.25');

    await saveAtSite();

    expect(listRecords('doseLog')).toMatchObject([{ supplyId: otherPen.id }]);
  });

  it('warns and still saves when too little remains', async () => {
    const doseLog = buildSupplyLogs(openPen, ['2027-01-10'], { amount: 1.75 });
    const { listRecords } = await renderApp({
      url,
      records: buildDiary(plan, { supply: [openPen], doseLog }),
    });
    expect(
      screen.getByText('By your logs, only 0.25 mg is left in this supply.'),
    ).toBeOnTheScreen();

    await saveAtSite();

    expect(listRecords('doseLog')).toHaveLength(2);
  });

  it('is none when the only supply is past its discard date', async () => {
    const supply = [{ ...openPen, discardDate: '2027-01-20' }];
    const { listRecords } = await renderApp({ url, records: buildDiary(plan, { supply }) });

    await saveAtSite();

    expect(listRecords('doseLog')).toMatchObject([{ supplyId: null }]);
  });

  it('is another single-use pen for a second dose of the compound in one form', async () => {
    const otherPlan = buildDuePlan({}, { name: 'Second plan' });
    const supply = [singleUsePen, { ...singleUsePen, id: 'second-pen' }];
    const { listRecords } = await renderApp({
      url: getLogDoseUrl(plan, otherPlan),
      records: buildDiary(plan, otherPlan, { supply }),
    });

    await saveAtSite();

    expect(new Set(listRecords('doseLog').map((log) => log.supplyId))).toEqual(
      new Set([singleUsePen.id, 'second-pen']),
    );
  });

  it('is separate for each compound of one form', async () => {
    const otherPlan = buildDuePlan({}, { compoundId: 'tesamorelin' });
    const otherVial = { ...vial, compoundId: 'tesamorelin' };
    const records = buildDiary(plan, otherPlan, { supply: [openPen, otherVial] });
    const { listRecords } = await renderApp({ url: getLogDoseUrl(plan, otherPlan), records });

    await saveAtSite();

    const entries = listRecords('doseLog').map((log) => [log.compoundId, log.supplyId]);
    expect(Object.fromEntries(entries)).toEqual({
      semaglutide: openPen.id,
      tesamorelin: otherVial.id,
    });
  });
});

describe('a log for a plan in units', () => {
  const unitPlan = buildDuePlan({ amount: 20, equivalentMg: 0.5 }, { unit: 'units' });

  it('asks for a label check before it opens a vial', async () => {
    await renderApp({
      url: getLogDoseUrl(unitPlan),
      records: buildDiary(unitPlan, { supply: [vial] }),
    });

    expect(screen.getByText(LABEL_CHECK_TITLE)).toBeOnTheScreen();
  });

  it('does not ask again for a vial that is in use', async () => {
    const doseLog = buildSupplyLogs(vial, ['2027-01-14']);
    await renderApp({
      url: getLogDoseUrl(unitPlan),
      records: buildDiary(unitPlan, { supply: [vial], doseLog }),
    });

    expect(screen.getByText('4.5 mg left before this dose.')).toBeOnTheScreen();
    expect(screen.queryByText(LABEL_CHECK_TITLE)).toBeNull();
  });
});

describe('a stored log', () => {
  it('changes the remaining amount when it is edited', async () => {
    const doseLog = buildSupplyLogs(openPen, ['2027-01-14']);
    await renderApp({ url: `/supplies/${openPen.id}`, records: { supply: [openPen], doseLog } });
    await pressButton(/Jan 14/);
    await enterText('Amount', '0.25');

    await pressButton('Save changes');

    expect(screen.getByText('1.75 mg')).toBeOnTheScreen();
  });

  it('frees its single-use pen when it is deleted', async () => {
    const doseLog = buildSupplyLogs(singleUsePen, ['2027-01-14']);
    await renderApp({
      url: `/supplies/${singleUsePen.id}`,
      records: { supply: [singleUsePen], doseLog },
    });
    await pressButton(/Jan 14/);

    await pressButton(/^Delete/);

    expect(screen.getByText('Unopened')).toBeOnTheScreen();
  });

  it('gains no supply from an edit of its note', async () => {
    const log = buildDoseLog();
    const { listRecords } = await renderApp({
      url: `/dose-logs/${log.id}`,
      records: { supply: [vial], doseLog: [log] },
    });
    await enterText('Note', 'Slight sting');

    await pressButton('Save changes');

    expect(listRecords('doseLog')).toMatchObject([{ note: 'Slight sting', supplyId: null }]);
  });
});

describe('missed doses that are marked taken', () => {
  const records = buildDiary(buildPlan({ startDate: '2027-01-11' }), {
    supply: [singleUsePen, vial],
  });

  async function markAllTaken(): Promise<void> {
    await pressButton('Select all');
    await pressButton('Mark taken');
  }

  it('draw from one supply after another', async () => {
    const { listRecords } = await renderApp({ url: '/missed-doses', records });

    await markAllTaken();

    expect(new Set(listRecords('doseLog').map((log) => log.supplyId))).toEqual(
      new Set([singleUsePen.id, vial.id]),
    );
  });

  it('draw from none when the user declines', async () => {
    const { listRecords } = await renderApp({ url: '/missed-doses', records });
    await pressControl('switch', 'Subtract from my supplies');

    await markAllTaken();

    expect(listRecords('doseLog')).toMatchObject([{ supplyId: null }, { supplyId: null }]);
  });

  it('ask for a label check when they open a vial', async () => {
    const volumeRecords = buildDiary(buildPlan({ unit: 'mL' }), {
      supply: [{ ...vial, unit: 'mL' }],
    });
    await renderApp({ url: '/missed-doses', records: volumeRecords });

    await markAllTaken();

    expect(screen.getByText(LABEL_CHECK_TITLE)).toBeOnTheScreen();
  });
});
