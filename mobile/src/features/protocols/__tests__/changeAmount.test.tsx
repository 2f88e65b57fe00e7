import { buildPlanFixture } from '@halflight/dev/testing/planFixtures';
import { enterText, pressButton } from '@halflight/dev/testing/screenActions';
import { screen } from '@testing-library/react-native';
import { openDetail } from './protocolDetailActions';

describe('changing the amount from a dose', () => {
  beforeEach(async () => {
    await openDetail(buildPlanFixture({}));
    await pressButton(/February 1,/);
    await pressButton('Change amount from this dose');
  });

  it('starts with an empty field', () => {
    expect(screen.getByLabelText('New amount')).toHaveDisplayValue('');
  });

  it('warns about a tenfold amount', async () => {
    await enterText('New amount', '5');

    expect(screen.getByText(/at least 5 times/)).toBeOnTheScreen();
  });

  it('leaves earlier doses unchanged', async () => {
    await enterText('New amount', '0.75');
    await pressButton('Save amount');

    expect(screen.getByRole('button', { name: /^0.5\smg, Monday, January 25/ })).toBeOnTheScreen();
    expect(screen.getAllByRole('button', { name: /^0.75\smg/ })).toHaveLength(4);
  });
});
