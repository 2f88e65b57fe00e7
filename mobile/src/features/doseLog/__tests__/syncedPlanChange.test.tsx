import { createUpsert, type ScheduleRevision } from '@halflight/core/records';
import { buildPlan } from '@halflight/dev/testing/diaryBuilders';
import { buildConflictingRevision, getDoseId } from '@halflight/dev/testing/doseBuilders';
import { buildStage } from '@halflight/dev/testing/recordBuilders';
import { renderApp, type RenderedApp } from '@halflight/dev/testing/renderApp';
import { enterText, runAction } from '@halflight/dev/testing/screenActions';
import { screen } from '@testing-library/react-native';
import { writeRecords } from '../../../db/writeRecords';

const plan = buildPlan({ startDate: '2027-01-21', stages: [buildStage({ amount: 2 })] });
const options = { url: `/log-dose?doseIds=${getDoseId(plan, '2027-01-21')}`, records: plan };
const conflictingRevision = buildConflictingRevision(plan);
const loweredRevision = {
  ...conflictingRevision,
  parentRevisionIds: [plan.scheduleRevision[0].id],
  stages: [buildStage({ amount: 0.5 })],
};

function storeRevision({ runtime }: RenderedApp, revision: ScheduleRevision): Promise<void> {
  return runAction(() =>
    writeRecords(runtime.store, [createUpsert('scheduleRevision', revision)], Date.now()),
  );
}

describe('a revision that syncs while Log Dose is open', () => {
  it('clears the pre-filled amount when it causes a conflict', async () => {
    await storeRevision(await renderApp(options), conflictingRevision);

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('');
  });

  it('clears the pre-filled amount when it lowers the dose', async () => {
    await storeRevision(await renderApp(options), loweredRevision);

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('');
  });

  it('has its amount stated beside the cleared field', async () => {
    await storeRevision(await renderApp(options), loweredRevision);

    expect(screen.getByText('The plan you entered has 0.5 mg for this dose.')).toBeOnTheScreen();
  });

  it('keeps an amount that the user typed', async () => {
    const app = await renderApp(options);
    await enterText('Amount', '1.5');

    await storeRevision(app, loweredRevision);

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('1.5');
  });
});
