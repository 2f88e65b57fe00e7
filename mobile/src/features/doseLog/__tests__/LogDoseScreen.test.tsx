import { buildDiary, buildPlan } from '@halflight/dev/testing/diaryBuilders';
import { buildConflictingRevision, getDoseId } from '@halflight/dev/testing/doseBuilders';
import { buildDoseLog, buildStage } from '@halflight/dev/testing/recordBuilders';
import { renderApp } from '@halflight/dev/testing/renderApp';
import {
  enterText,
  pressButton,
  pressControl,
  runAction,
} from '@halflight/dev/testing/screenActions';
import { fireEvent, screen } from '@testing-library/react-native';
import { pickTime, saveAtSite, searchCompound } from './formActions';

const plan = buildPlan({ startDate: '2027-01-21', stages: [buildStage({ amount: 0.125 })] });
const doseId = getDoseId(plan, '2027-01-21');
const url = `/log-dose?doseIds=${doseId}`;

describe('Log Dose', () => {
  it('saves a due dose in two taps', async () => {
    const { listRecords } = await renderApp({ url, records: plan });

    await pressControl('radio', 'Right abdomen');
    await pressButton('Save dose');

    expect(listRecords('doseLog')).toMatchObject([
      { scheduledDoseId: doseId, amount: 0.125, unit: 'mg', site: 'abdomenR' },
    ]);
    expect(screen.getByText('Dose saved')).toBeOnTheScreen();
  });

  it('pre-fills 0.125 mg without rounding', async () => {
    await renderApp({ url, records: plan });

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('0.125');
  });

  it('saves one log when Save is tapped twice', async () => {
    const { listRecords } = await renderApp({ url, records: plan });
    await pressControl('radio', 'Left thigh');
    const saveButton = screen.getByRole('button', { name: 'Save dose' });

    await runAction(() => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });

    expect(listRecords('doseLog')).toHaveLength(1);
  });

  it('pre-fills no amount while two plans conflict', async () => {
    await renderApp({
      url,
      records: buildDiary(plan, { scheduleRevision: [buildConflictingRevision(plan)] }),
    });

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('');
    expect(screen.getByText(/This plan was changed on two devices/)).toBeOnTheScreen();
  });

  it('takes the unit, but not the amount, from an earlier log', async () => {
    await renderApp({
      url: '/log-dose?compoundId=semaglutide',
      records: { doseLog: [buildDoseLog({ amount: 250, unit: 'mcg' })] },
    });

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('');
    expect(screen.getByRole('button', { name: 'Unit, mcg' })).toBeOnTheScreen();
  });

  it('does not carry an amount over to another compound', async () => {
    await renderApp({ url, records: plan });

    await pressButton(/^Change compound or dose/);
    await pressButton('Change compound');
    await searchCompound('Tirzepatide');

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('');
  });

  it('stores a compound with a free name together with its log', async () => {
    const { listRecords } = await renderApp({ url: '/log-dose' });

    await pressButton('Choose a compound');
    await searchCompound('Clinic blend');
    await enterText('Amount', '1,5');
    await saveAtSite();

    const [compound] = listRecords('compound');
    expect(compound?.name).toBe('Clinic blend');
    expect(listRecords('doseLog')).toMatchObject([{ compoundId: compound?.id, amount: 1.5 }]);
  });

  it('shows every error of an invalid form and saves nothing', async () => {
    const { listRecords, services } = await renderApp({ url: '/log-dose' });
    await pickTime(services, '2027-01-21T11:00');

    await pressButton('Save dose');

    expect(screen.getByText('Choose a compound.')).toBeOnTheScreen();
    expect(screen.getByText('Enter an amount.')).toBeOnTheScreen();
    expect(screen.getByText('Choose a time no more than 1 hour from now.')).toBeOnTheScreen();
    expect(screen.getByText('Choose a site.')).toBeOnTheScreen();
    expect(listRecords('doseLog')).toEqual([]);
  });

  it('removes an error when its field is corrected', async () => {
    await renderApp({ url: '/log-dose' });
    await pressButton('Save dose');

    await pressControl('radio', 'Left arm');

    expect(screen.queryByText('Choose a site.')).not.toBeOnTheScreen();
    expect(screen.getByText('Enter an amount.')).toBeOnTheScreen();
  });

  it('ignores malformed parameters', async () => {
    await renderApp({ url: '/log-dose?compoundId=unknown&date=2027-02-31' });

    expect(screen.getByRole('button', { name: 'Choose a compound' })).toBeOnTheScreen();
    expect(screen.getByText('Today, 9:41 AM')).toBeOnTheScreen();
  });

  it('starts on the past day that it was opened for', async () => {
    await renderApp({ url: '/log-dose?date=2027-01-12' });

    expect(screen.getByText('Jan 12, 9:41 AM')).toBeOnTheScreen();
  });

  it('warns about an unusual amount without blocking', async () => {
    const { listRecords } = await renderApp({ url, records: plan });

    await enterText('Amount', '1.25');
    expect(
      screen.getByText('1.25 mg is much more than the 0.125 mg in your plan.'),
    ).toBeOnTheScreen();
    await saveAtSite();

    expect(listRecords('doseLog')).toMatchObject([{ amount: 1.25 }]);
  });

  it('warns about an unusual amount between two scheduled doses', async () => {
    await renderApp({
      url: '/log-dose?compoundId=semaglutide',
      records: plan,
      now: '2027-01-24T12:00',
    });

    await enterText('Amount', '0.025');

    expect(
      screen.getByText('0.025 mg is much less than the 0.125 mg in your plan.'),
    ).toBeOnTheScreen();
  });
});

describe('Log Dose in units', () => {
  const unitsPlan = buildPlan({
    startDate: '2027-01-21',
    unit: 'units',
    stages: [buildStage({ amount: 20, equivalentMg: 0.5 })],
  });
  const options = { url: '/log-dose?compoundId=semaglutide', records: unitsPlan };

  it('saves the equivalentMg of the stage', async () => {
    const { listRecords } = await renderApp(options);

    await saveAtSite();

    expect(listRecords('doseLog')).toMatchObject([{ amount: 20, equivalentMg: 0.5 }]);
  });

  it('clears a pre-filled equivalentMg, and says so, when the amount changes', async () => {
    await renderApp(options);

    await enterText('Amount', '30');

    expect(screen.getByLabelText('The same amount in mg')).toHaveDisplayValue('');
    expect(screen.getByText(/The mg value was cleared/)).toBeOnTheScreen();
  });

  it('saves no equivalentMg after the unit changes to mg', async () => {
    const { listRecords } = await renderApp(options);
    await enterText('The same amount in mg', '0.6');

    await pressButton('Unit, units');
    await pressControl('radio', 'mg');
    await saveAtSite();

    expect(listRecords('doseLog')).toMatchObject([{ unit: 'mg', equivalentMg: null }]);
  });
});
