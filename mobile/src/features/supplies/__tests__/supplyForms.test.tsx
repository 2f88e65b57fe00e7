import { buildDiary } from '@halflight/dev/testing/diaryBuilders';
import { buildDuePlan } from '@halflight/dev/testing/doseScenarios';
import { buildDoseLog, buildSupply } from '@halflight/dev/testing/recordBuilders';
import { renderApp } from '@halflight/dev/testing/renderApp';
import { enterText, pressButton, pressControl } from '@halflight/dev/testing/screenActions';
import type { TestServices } from '@halflight/dev/testing/testServices';
import { screen } from '@testing-library/react-native';
import { searchCompound } from '../../doseLog/__tests__/formActions';

const url = '/supplies/new';
const plan = buildDuePlan();

async function pickDate(services: TestServices, label: RegExp, date: string): Promise<void> {
  services.setPickedDateTime(`${date}T12:00`);
  await pressButton(label);
}

describe('Add supply', () => {
  it('saves every field', async () => {
    const { services, listRecords } = await renderApp({ url, records: plan });
    await pressControl('radio', 'Vial');
    await enterText('Total per pen or vial', '5');
    await pickDate(services, /^Opened/, '2027-01-20');
    await pickDate(services, /^Discard date/, '2027-02-17');
    await enterText('Lot number', 'A12');
    await enterText('Note', 'Top shelf');

    await pressButton('Save supply');

    expect(listRecords('supply')).toMatchObject([
      {
        compoundId: 'semaglutide',
        kind: 'vial',
        totalAmount: 5,
        unit: 'mg',
        openedDate: '2027-01-20',
        discardDate: '2027-02-17',
        lotNumber: 'A12',
        note: 'Top shelf',
      },
    ]);
  });

  it('adds several identical supplies, of which only the first is opened', async () => {
    const { services } = await renderApp({ url: '/supplies', records: plan });
    await pressButton('Add a pen or vial');
    await enterText('Total per pen or vial', '2');
    await enterText('How many', '4');
    await pickDate(services, /^Opened/, '2027-01-20');

    await pressButton('Save 4 supplies');

    expect(screen.getByText('8 mg left')).toBeOnTheScreen();
    expect(screen.getByText('3 unopened')).toBeOnTheScreen();
  });

  it('stores a compound with a free name', async () => {
    const { listRecords } = await renderApp({ url });
    await pressButton(/^Compound/);
    await searchCompound('Custom blend');
    await enterText('Total per pen or vial', '2');

    await pressButton('Save supply');

    expect(listRecords('compound')).toMatchObject([
      { id: listRecords('supply')[0]?.compoundId, name: 'Custom blend' },
    ]);
  });

  it('does not pre-fill the amount of an earlier supply', async () => {
    await renderApp({ url: `${url}?compoundId=semaglutide`, records: { supply: [buildSupply()] } });

    expect(screen.getByLabelText('Total per pen or vial')).toHaveDisplayValue('');
  });

  it('shows an error beside each invalid field', async () => {
    await renderApp({ url });
    await enterText('How many', '0');

    await pressButton('Save supply');

    expect(screen.getByText('Choose a compound.')).toBeOnTheScreen();
    expect(screen.getByText('Enter an amount.')).toBeOnTheScreen();
    expect(screen.getByText('Enter a whole number from 1 to 50.')).toBeOnTheScreen();
  });

  it('rejects a discard date before the opened date', async () => {
    const { services } = await renderApp({ url, records: plan });
    await enterText('Total per pen or vial', '2');
    await pickDate(services, /^Opened/, '2027-01-20');
    await pickDate(services, /^Discard date/, '2027-01-19');

    await pressButton('Save supply');

    expect(screen.getByText('Choose a date on or after the opened date.')).toBeOnTheScreen();
  });

  it('asks for a label check when the new vial is already open', async () => {
    const { services } = await renderApp({ url, records: buildDuePlan({}, { unit: 'units' }) });
    await pressControl('radio', 'Vial');
    await enterText('Total per pen or vial', '5');
    await pickDate(services, /^Opened/, '2027-01-21');

    await pressButton('Save supply');

    expect(screen.getByText('Check your plan against the label')).toBeOnTheScreen();
  });
});

describe('Add a supply that was opened earlier', () => {
  const doseLog = ['2027-01-04', '2027-01-11', '2027-01-18'].map((date) =>
    buildDoseLog({ takenAt: Date.parse(date) }),
  );

  beforeEach(async () => {
    const { services } = await renderApp({ url: '/supplies', records: buildDiary({ doseLog }) });
    await pressButton('Add a pen or vial');
    await enterText('Total per pen or vial', '2');
    await pickDate(services, /^Opened/, '2027-01-11');
  });

  it('subtracts the doses logged since then', async () => {
    await pressButton('Save supply');

    expect(screen.getByText('1 mg left')).toBeOnTheScreen();
  });

  it('subtracts none when the user declines', async () => {
    await pressControl('switch', 'Subtract 2 doses logged since then');
    await pressButton('Save supply');

    expect(screen.getByText('2 mg left')).toBeOnTheScreen();
  });
});

describe('Edit supply', () => {
  it('changes only the edited fields', async () => {
    const supply = buildSupply({
      discardDate: '2027-03-01',
      finishedDate: '2027-01-20',
      lotNumber: 'A12',
    });
    const { listRecords } = await renderApp({
      url: `/supplies/${supply.id}/edit`,
      records: { supply: [supply] },
    });
    await enterText('Total per pen or vial', '4');
    await pressButton('Clear the discard date');

    await pressButton('Save changes');

    expect(listRecords('supply')).toMatchObject([{ ...supply, totalAmount: 4, discardDate: null }]);
  });
});
