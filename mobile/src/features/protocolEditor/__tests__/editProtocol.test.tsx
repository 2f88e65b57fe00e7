import { createUpsert } from '@halflight/core/records';
import {
  buildConflictFixture,
  buildPlanFixture,
  buildTitrationFixture,
  type PlanFixture,
} from '@halflight/dev/testing/planFixtures';
import { buildStage } from '@halflight/dev/testing/recordBuilders';
import { renderApp, type RenderedApp } from '@halflight/dev/testing/renderApp';
import {
  enterText,
  pressButton,
  pressControl,
  runAction,
} from '@halflight/dev/testing/screenActions';
import { screen } from '@testing-library/react-native';
import { writeRecords } from '../../../db/writeRecords';

async function openEditor({ records, detailPath }: PlanFixture): Promise<RenderedApp> {
  const app = await renderApp({ url: detailPath, records });
  await pressButton('Edit protocol');
  return app;
}

describe('editing a protocol', () => {
  it('shows the next doses and the days since the last one before saving', async () => {
    const { listRecords } = await openEditor(buildTitrationFixture());
    await enterText('Interval in days', '5');

    await pressButton('Save protocol');

    expect(screen.getByRole('img', { name: 'Jan 23' })).toBeOnTheScreen();
    expect(screen.getByText(/5 days after your last logged dose \(Jan 18\)/)).toBeOnTheScreen();
    expect(listRecords('scheduleRevision')).toHaveLength(1);
  });

  it('keeps the typed values when the review is cancelled', async () => {
    await openEditor(buildTitrationFixture());
    await enterText('Amount', '0.4');
    await pressButton('Save protocol');

    await pressButton('Keep editing');

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('0.4');
  });

  it('starts the new schedule on an earlier date that the user picks', async () => {
    const { services } = await openEditor(buildPlanFixture({}));
    await enterText('Interval in days', '14');
    await pressButton('Save protocol');

    services.setPickedDateTime('2027-01-23T12:00');
    await pressButton(/^New schedule starts/);
    await pressButton('Confirm and save');

    expect(screen.getByRole('button', { name: /Saturday, January 23/ })).toBeOnTheScreen();
  });

  it('warns when a new unit changes an amount a thousandfold', async () => {
    await openEditor(buildPlanFixture({ unit: 'mcg' }));
    await pressButton('Unit, mcg');
    await pressControl('radio', 'mg');

    await pressButton('Save protocol');

    expect(screen.getByText(/^0.5 mg is at least 5 times the 0.5 mcg/)).toBeOnTheScreen();
  });

  it('clears the mg equivalent when its amount changes', async () => {
    const stages = [buildStage({ amount: 10, equivalentMg: 2.5 })];
    await openEditor(buildPlanFixture({ unit: 'units', stages }));

    await enterText('Amount', '20');

    expect(screen.getByLabelText('The same amount in mg')).toHaveDisplayValue('');
  });

  it('renames without a review or a revision', async () => {
    const { listRecords } = await openEditor(buildTitrationFixture());
    await enterText('Name', 'Monday plan');

    await pressButton('Save protocol');

    expect(screen.getByRole('heading', { name: 'Monday plan' })).toBeOnTheScreen();
    expect(listRecords('scheduleRevision')).toHaveLength(1);
  });

  it('replaces a compound with one that starts today', async () => {
    await openEditor(buildTitrationFixture());
    await pressButton('Add another compound');
    await enterText('Name or brand', 'mounjaro');
    await pressButton(/^Tirzepatide/);
    await pressButton('Edit Semaglutide');
    await pressButton('Remove Semaglutide');
    await enterText('Amount', '3');
    await enterText('Interval in days', '7');

    await pressButton('Save protocol');
    await pressButton('Confirm and save');

    expect(screen.getByRole('button', { name: /^3\smg, Thursday, January 21/ })).toBeOnTheScreen();
    expect(screen.queryByRole('heading', { name: 'Semaglutide' })).toBeNull();
  });

  it('pre-fills no amount while the schedule has a conflict', async () => {
    await openEditor(buildConflictFixture());

    expect(screen.getByText('Which Semaglutide schedule is right?')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Amount')).toBeNull();
  });

  it('asks which schedule is right when another revision arrived during the edit', async () => {
    const fixture = buildPlanFixture({});
    const { runtime } = await openEditor(fixture);
    await enterText('Interval in days', '5');
    const writes = fixture.records.scheduleRevision.map((parent) =>
      createUpsert('scheduleRevision', {
        ...parent,
        id: 'synced',
        parentRevisionIds: [parent.id],
        stages: [buildStage({ amount: 0.25 })],
      }),
    );
    await runAction(() => writeRecords(runtime.store, writes, Date.now()));

    await pressButton('Save protocol');
    await pressButton('Confirm and save');

    expect(screen.getByText('Which Semaglutide schedule is right?')).toBeOnTheScreen();
  });
});
