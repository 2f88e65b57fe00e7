import { buildDiary, buildPlan } from '@halflight/dev/testing/diaryBuilders';
import { buildConflictingRevision, getDoseId } from '@halflight/dev/testing/doseBuilders';
import { buildStage } from '@halflight/dev/testing/recordBuilders';
import { renderApp } from '@halflight/dev/testing/renderApp';
import { pressButton, pressControl, runAction } from '@halflight/dev/testing/screenActions';
import { fireEvent, screen } from '@testing-library/react-native';

const url = '/missed-doses';
/** The doses of January 4, 11 and 18 are missed. */
const plan = buildPlan();

describe('Missed doses', () => {
  it('logs the selected doses at their scheduled time and amount', async () => {
    const { listRecords } = await renderApp({ url, records: plan });

    await pressControl('checkbox', /Jan 18/);
    await pressControl('checkbox', /Jan 4/);
    await pressButton('Mark taken');

    expect(listRecords('doseLog')).toHaveLength(2);
    expect(listRecords('doseLog')).toContainEqual(
      expect.objectContaining({
        scheduledDoseId: getDoseId(plan, '2027-01-04'),
        takenAt: Date.parse('2027-01-04T08:00Z'),
        amount: 0.5,
      }),
    );
  });

  it('skips all doses at once', async () => {
    const { listRecords } = await renderApp({ url, records: plan });

    await pressButton('Select all');
    await pressButton('Mark skipped');

    expect(listRecords('doseSkip')).toHaveLength(3);
    expect(screen.getByText('No missed doses')).toBeOnTheScreen();
  });

  it('restores the missed doses on Undo', async () => {
    await renderApp({ url, records: plan });
    await pressButton('Select all');
    await pressButton('Mark taken');

    await pressButton('Undo');

    expect(screen.getAllByRole('checkbox')).toHaveLength(3);
  });

  it('logs each dose once when the button is tapped twice', async () => {
    const { listRecords } = await renderApp({ url, records: plan });
    await pressButton('Select all');
    const button = screen.getByRole('button', { name: 'Mark taken' });

    await runAction(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    expect(listRecords('doseLog')).toHaveLength(3);
  });

  it('asks for a selection', async () => {
    await renderApp({ url, records: plan });

    await pressButton('Mark taken');

    expect(screen.getByText('Select at least one dose.')).toBeOnTheScreen();
  });

  it('logs no amount while two plans conflict', async () => {
    const records = buildDiary(plan, { scheduleRevision: [buildConflictingRevision(plan)] });
    const { listRecords } = await renderApp({ url, records });

    await pressButton('Select all');
    await pressButton('Mark taken');

    expect(screen.getByText(/so its amount is not certain/)).toBeOnTheScreen();
    expect(listRecords('doseLog')).toEqual([]);
  });

  it('finds a dose that was missed over 90 days ago', async () => {
    const records = buildPlan({
      startDate: '2026-09-07',
      stages: [buildStage({ durationWeeks: 1 })],
    });
    await renderApp({ url, records });

    await pressButton('Look further back');

    expect(screen.getByRole('checkbox', { name: /Sep 7, 2026/ })).toBeOnTheScreen();
  });
});
