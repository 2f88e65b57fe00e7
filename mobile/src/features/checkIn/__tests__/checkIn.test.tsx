import { createUpsert } from '@halflight/core/records';
import { MS_PER_MINUTE } from '@halflight/core/time';
import { buildCheckIn } from '@halflight/dev/testing/recordBuilders';
import { renderApp } from '@halflight/dev/testing/renderApp';
import {
  advanceTime,
  enterText,
  pressButton,
  pressControl,
  runAction,
} from '@halflight/dev/testing/screenActions';
import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { writeRecords } from '../../../db/writeRecords';

const url = '/check-in';
const todaysCheckIn = buildCheckIn({
  date: '2027-01-21',
  mood: 2,
  sideEffects: ['nausea'],
  note: 'Slept badly',
});
const records = { checkIn: [todaysCheckIn] };

async function selectRatings(): Promise<void> {
  await pressControl('radio', /^Mood 4/);
  await pressControl('radio', /^Energy 3/);
  await pressControl('radio', /^Appetite 2/);
}

describe('check-in form', () => {
  it('requires all three ratings, which start unset', async () => {
    const { listRecords } = await renderApp({ url });

    await pressButton('Save check-in');

    expect(screen.getAllByText(/^Choose your (mood|energy|appetite)\.$/)).toHaveLength(3);
    expect(listRecords('checkIn')).toEqual([]);
  });

  it("saves today's ratings, side effects and note", async () => {
    const { listRecords } = await renderApp({ url });

    await selectRatings();
    await pressControl('checkbox', 'Nausea');
    await pressButton('More side effects');
    await enterText('Another side effect', ' Dry mouth ');
    await pressButton('Add side effect');
    await enterText('Note', 'Long day');
    await pressButton('Save check-in');

    expect(listRecords('checkIn')).toMatchObject([
      {
        id: '2027-01-21',
        mood: 4,
        energy: 3,
        appetite: 2,
        sideEffects: ['nausea', 'Dry mouth'],
        note: 'Long day',
      },
    ]);
    expect(screen.getByRole('button', { name: 'Saved' })).toBeOnTheScreen();
  });

  it('saves a typed side effect that was not added, as the tag with that label', async () => {
    const { listRecords } = await renderApp({ url, records });

    await pressButton('More side effects');
    await enterText('Another side effect', 'STOMACH PAIN');
    await pressButton('Save changes');

    expect(listRecords('checkIn')).toMatchObject([{ sideEffects: ['nausea', 'stomachPain'] }]);
  });

  it('deletes the check-in and clears the form', async () => {
    const { listRecords } = await renderApp({ url, records });

    await pressButton('Delete check-in');

    expect(listRecords('checkIn')).toEqual([]);
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('');
  });

  it('restores a deleted check-in with Undo', async () => {
    await renderApp({ url, records });
    await pressButton('Delete check-in');

    await pressButton('Undo');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Slept badly');
  });

  it('keeps typed text when another device changes the same day', async () => {
    const { runtime } = await renderApp({ url, records });
    await enterText('Note', 'Typed here');

    const write = createUpsert('checkIn', { ...todaysCheckIn, mood: 5 });
    await runAction(() => writeRecords(runtime.store, [write], Date.now()));

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Typed here');
    expect(screen.getByRole('radio', { name: /^Mood 5/ })).toBeChecked();
    expect(screen.getByRole('button', { name: 'Save changes' })).toBeOnTheScreen();
  });
});

describe('check-in day', () => {
  it('saves to the earlier day that was picked', async () => {
    const { services, listRecords } = await renderApp({ url });

    services.setPickedDateTime('2027-01-18T12:00');
    await pressButton('Day, Today');
    await selectRatings();
    await pressButton('Save check-in');

    expect(listRecords('checkIn')).toMatchObject([{ date: '2027-01-18' }]);
  });

  it.each(['2027-01-22', 'soon'])('shows today for the date parameter %s', async (date) => {
    await renderApp({ url: `${url}?date=${date}` });

    expect(screen.getByRole('button', { name: 'Day, Today' })).toBeOnTheScreen();
  });

  it('keeps the day and its input when the user declines to discard it', async () => {
    const { services } = await renderApp({ url });
    await enterText('Note', 'Unsaved');

    services.setPickedDateTime('2027-01-20T12:00');
    await pressButton('Day, Today');
    await pressButton('Keep editing');

    expect(screen.getByRole('button', { name: 'Day, Today' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Unsaved');
  });

  it('follows a link to another day after the user discards the input', async () => {
    await renderApp({ url });
    await enterText('Note', 'Unsaved');

    await runAction(() => router.navigate('/check-in?date=2027-01-20'));
    await pressButton('Discard changes');

    expect(screen.getByRole('button', { name: 'Day, Yesterday' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('');
  });

  it('saves input from before midnight to the day on which it was entered', async () => {
    const { listRecords } = await renderApp({ url, now: '2027-01-21T23:59' });
    await selectRatings();

    await advanceTime(2 * MS_PER_MINUTE);
    await pressButton('Save check-in');

    expect(listRecords('checkIn')).toMatchObject([{ date: '2027-01-21' }]);
  });

  it('returns from an earlier day to today at midnight', async () => {
    await renderApp({ url: `${url}?date=2027-01-18`, now: '2027-01-21T23:59' });

    await advanceTime(2 * MS_PER_MINUTE);

    expect(screen.getByRole('button', { name: 'Day, Today' })).toBeOnTheScreen();
  });
});

describe('check-in list', () => {
  it('shows an edit after the form closes', async () => {
    await renderApp({ url, records });

    await pressButton('Check-ins');
    await pressButton(/^Today, Mood 2/);
    await pressControl('radio', /^Mood 5/);
    await pressButton('Save changes');

    expect(screen.getByText('Mood 5 · Energy 3 · Appetite 3 Nausea Slept badly')).toBeOnTheScreen();
  });
});
