import { buildDiary, buildPlan } from '@halflight/dev/testing/diaryBuilders';
import { buildDuePlan } from '@halflight/dev/testing/doseScenarios';
import { buildStage, buildSupply } from '@halflight/dev/testing/recordBuilders';
import { renderApp } from '@halflight/dev/testing/renderApp';
import { pressButton } from '@halflight/dev/testing/screenActions';
import { buildSupplyLogs } from '@halflight/dev/testing/supplyBuilders';
import { suspendFirstPull } from '@halflight/dev/testing/suspendFirstPull';
import { screen } from '@testing-library/react-native';

const LABEL_CHECK_TITLE = 'Check your plan against the label';

const plan = buildDuePlan();
const pen = buildSupply();
/** 1.5 mg remains, which covers the doses of January 21 and 28 and February 4. */
const openPenRecords = { supply: [pen], doseLog: buildSupplyLogs(pen, ['2027-01-14']) };
const records = buildDiary(plan, openPenRecords);
const detailUrl = `/supplies/${pen.id}`;

describe('Supplies', () => {
  it('offers to add the first supply', async () => {
    await renderApp({ url: '/supplies' });

    await pressButton('Add a pen or vial');

    expect(screen).toHavePathname('/supplies/new');
  });

  it('shows what is left, the doses left and the run-out date', async () => {
    await renderApp({ url: '/supplies', records });

    expect(screen.getByText('1.5 mg left')).toBeOnTheScreen();
    expect(screen.getByLabelText('Doses left, 3, As scheduled')).toBeOnTheScreen();
    expect(screen.getByLabelText('Runs out, Feb 11, In 21 days')).toBeOnTheScreen();
  });

  it('shows no forecast from part of a diary during the first pull', async () => {
    await renderApp({ url: '/supplies', records, prepare: suspendFirstPull });

    expect(screen.getByRole('heading', { name: 'Getting your diary' })).toBeOnTheScreen();
    expect(screen.queryByText('Doses left')).toBeNull();
  });

  it('says when what is left does not cover the next dose', async () => {
    const largeDosePlan = buildDuePlan({ amount: 2 });
    await renderApp({ url: '/supplies', records: buildDiary(largeDosePlan, openPenRecords) });

    expect(screen.getByLabelText('Doses left, 0, Not enough')).toBeOnTheScreen();
  });

  it('includes a future stage change in the run-out date', async () => {
    const stages = [buildStage({ durationWeeks: 1 }), buildStage({ amount: 1 })];
    const titration = buildPlan({ startDate: '2027-01-21', stages });
    await renderApp({ url: '/supplies', records: buildDiary(titration, openPenRecords) });

    expect(screen.getByLabelText(/^Runs out, Feb 4/)).toBeOnTheScreen();
  });

  it('includes a discard date in the run-out date', async () => {
    const supply = [buildSupply({ discardDate: '2027-01-27' })];
    await renderApp({ url: '/supplies', records: buildDiary(plan, { supply }) });

    expect(screen.getByLabelText(/^Runs out, Jan 28/)).toBeOnTheScreen();
  });

  it('counts a plan in units by its amount in mg', async () => {
    const unitPlan = buildDuePlan({ amount: 20, equivalentMg: 0.25 }, { unit: 'units' });
    await renderApp({ url: '/supplies', records: buildDiary(unitPlan, openPenRecords) });

    expect(screen.getByLabelText(/^Doses left, 6/)).toBeOnTheScreen();
  });

  it('does not convert a plan in units that has no amount in mg', async () => {
    const unitPlan = buildDuePlan({ amount: 20 }, { unit: 'units' });
    await renderApp({ url: '/supplies', records: buildDiary(unitPlan, openPenRecords) });

    expect(screen.getByText('Doses left cannot be counted')).toBeOnTheScreen();
  });

  it('lists a 1 mg vial as finished after ten 0.1 mg doses', async () => {
    const vial = buildSupply({ kind: 'vial', totalAmount: 1 });
    const dates = Array.from({ length: 10 }, (_, index) => `2027-01-1${index}`);
    await renderApp({
      url: '/supplies',
      records: { supply: [vial], doseLog: buildSupplyLogs(vial, dates, { amount: 0.1 }) },
    });

    await pressButton('Finished, 1 pen or vial');

    expect(screen.getByText('1 mg vial · Finished Jan 19')).toBeOnTheScreen();
  });
});

describe('Supply detail', () => {
  it('subtracts a log in mcg and lists it', async () => {
    const doseLog = buildSupplyLogs(pen, ['2027-01-14'], { amount: 250, unit: 'mcg' });
    await renderApp({ url: detailUrl, records: { supply: [pen], doseLog } });

    expect(screen.getByText('1.75 mg')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /250\smcg/ })).toBeOnTheScreen();
  });

  it('marks a supply finished early', async () => {
    const { listRecords } = await renderApp({ url: detailUrl, records });

    await pressButton('Mark as finished');

    expect(listRecords('supply')).toMatchObject([{ finishedDate: '2027-01-21' }]);
  });

  it('restores a supply that was marked finished', async () => {
    await renderApp({
      url: detailUrl,
      records: { supply: [{ ...pen, finishedDate: '2027-01-20' }] },
    });

    await pressButton('Mark as not finished');

    expect(screen.getByText('Unopened')).toBeOnTheScreen();
  });

  it('keeps the logs of a deleted supply', async () => {
    const { listRecords } = await renderApp({ url: detailUrl, records });

    await pressButton('Delete supply');

    expect(listRecords('supply')).toEqual([]);
    expect(listRecords('doseLog')).toHaveLength(1);
  });

  it('restores a deleted supply with its remaining amount', async () => {
    await renderApp({ url: '/supplies', records });
    await pressButton(/^Pen, 2\smg total, In use/);
    await pressButton('Delete supply');

    await pressButton('Undo');

    expect(screen.getByText('1.5 mg left')).toBeOnTheScreen();
  });

  it('asks to check a plan in mL against the label of a vial that is opened', async () => {
    const volumePlan = buildDuePlan({}, { unit: 'mL' });
    await renderApp({
      url: detailUrl,
      records: buildDiary(volumePlan, { supply: [{ ...pen, kind: 'vial' }] }),
    });

    await pressButton('Mark as opened');
    expect(screen.getByText(LABEL_CHECK_TITLE)).toBeOnTheScreen();

    await pressButton('View plan');
    expect(screen).toHavePathname(`/protocols/${volumePlan.protocol[0].id}`);
  });

  it('opens a vial for a plan in mg without a question', async () => {
    await renderApp({
      url: detailUrl,
      records: buildDiary(plan, { supply: [{ ...pen, kind: 'vial' }] }),
    });

    await pressButton('Mark as opened');

    expect(screen.getByText('In use')).toBeOnTheScreen();
    expect(screen.queryByText(LABEL_CHECK_TITLE)).toBeNull();
  });
});

describe('Home', () => {
  it('mentions no supplies to a user without any', async () => {
    await renderApp({ records: plan });

    expect(screen.queryByText(/suppl|doses left/i)).toBeNull();
  });

  it('shows a summary and no notice 15 days before running out', async () => {
    await renderApp({
      records: buildDiary(plan, { supply: [buildSupply({ totalAmount: 1 })] }),
      now: '2027-01-20T12:00',
    });

    expect(screen.getByText('2 doses left · Runs out Feb 4')).toBeOnTheScreen();
    expect(screen.queryByText('Semaglutide is running low')).toBeNull();
  });

  it('shows a notice 14 days before running out', async () => {
    await renderApp({ records: buildDiary(plan, { supply: [buildSupply({ totalAmount: 1 })] }) });

    expect(screen.getByText('Semaglutide is running low')).toBeOnTheScreen();
    expect(
      screen.getByText('2 doses left. There is not enough for the dose on Thu, Feb 4.'),
    ).toBeOnTheScreen();
  });

  it('says so when no supply covers the next dose', async () => {
    await renderApp({
      records: buildDiary(plan, { supply: [{ ...pen, finishedDate: '2027-01-20' }] }),
    });

    expect(screen.getByText('No Semaglutide for your next dose')).toBeOnTheScreen();
  });

  it('shows no notice before a discard date', async () => {
    await renderApp({ records: { supply: [{ ...pen, discardDate: '2027-01-22' }] } });

    expect(screen.queryByText(/discard date/)).toBeNull();
  });

  it('links to a supply whose discard date has arrived', async () => {
    await renderApp({ records: { supply: [{ ...pen, discardDate: '2027-01-21' }] } });

    await pressButton('View supply');

    expect(screen).toHavePathname(detailUrl);
  });
});
