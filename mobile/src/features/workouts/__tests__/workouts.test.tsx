import { buildWorkout } from '@halflight/dev/testing/recordBuilders';
import { renderApp } from '@halflight/dev/testing/renderApp';
import { enterText, pressButton, pressControl } from '@halflight/dev/testing/screenActions';
import { screen } from '@testing-library/react-native';

const url = '/workouts';
const workout = buildWorkout({ type: 'strength', minutes: 45, sets: 12 });
const records = { workout: [workout] };

async function deleteWorkout(): Promise<void> {
  await pressButton(/^Strength/);
  await pressButton('Delete workout');
}

describe('workouts', () => {
  it("adds a workout from the Check-in tab to this week's minutes", async () => {
    await renderApp({ url: '/check-in', records });

    await pressButton('Add workout, None this week');
    await pressControl('radio', 'Walk');
    await enterText('Minutes', '30');
    await pressButton('Save workout');

    expect(screen.getByText('30 min this week')).toBeOnTheScreen();
  });

  it('shows an error beside each invalid field', async () => {
    await renderApp({ url: '/workouts/new' });

    await enterText('Minutes', '601');
    await pressButton('Save workout');

    expect(screen.getByText('Choose a type or name your own.')).toBeOnTheScreen();
    expect(screen.getByText('Enter a whole number from 1 to 600.')).toBeOnTheScreen();
  });

  it("changes a workout to the user's own type", async () => {
    const { listRecords } = await renderApp({ url, records });

    await pressButton(/^Strength/);
    await pressControl('radio', 'Other');
    await enterText('Name of the workout', 'Rowing');
    await pressButton('Save workout');

    expect(listRecords('workout')).toMatchObject([{ ...workout, type: 'Rowing' }]);
  });

  it('removes the sets when their field is emptied', async () => {
    const { listRecords } = await renderApp({ url, records });

    await pressButton(/^Strength/);
    await enterText('Sets (optional)', '');
    await pressButton('Save workout');

    expect(listRecords('workout')).toMatchObject([{ ...workout, sets: null }]);
  });

  it('shows the empty state after the only workout is deleted', async () => {
    await renderApp({ url, records });

    await deleteWorkout();

    expect(screen.getByText('No workouts yet')).toBeOnTheScreen();
  });

  it('restores a deleted workout with Undo', async () => {
    const { listRecords } = await renderApp({ url, records });
    await deleteWorkout();

    await pressButton('Undo');

    expect(listRecords('workout')).toMatchObject([workout]);
  });
});
