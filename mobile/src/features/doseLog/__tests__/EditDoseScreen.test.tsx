import { buildDiary, buildPlan } from '@halflight/dev/testing/diaryBuilders';
import { buildLinkedLog, getDoseId } from '@halflight/dev/testing/doseBuilders';
import {
  buildDoseLog,
  buildProtocolStatusChange,
  buildSupply,
} from '@halflight/dev/testing/recordBuilders';
import { renderApp } from '@halflight/dev/testing/renderApp';
import { enterText, pressButton } from '@halflight/dev/testing/screenActions';
import { screen } from '@testing-library/react-native';
import { pickTime } from './formActions';

const plan = buildPlan({ startDate: '2026-12-31' });

describe('Edit Dose', () => {
  it('keeps the UTC offset of a Los Angeles log that is edited in Tokyo', async () => {
    const log = buildDoseLog({
      takenAt: Date.parse('2027-09-27T20:30-07:00'),
      utcOffsetMinutes: -420,
    });
    const { services, listRecords } = await renderApp({
      url: `/dose-logs/${log.id}`,
      records: { doseLog: [log] },
      now: '2027-10-05T12:00',
      prepare: (device) =>
        device.services.deviceSettings.setRegionalSettings({ timeZone: 'Asia/Tokyo' }),
    });
    expect(screen.getByText('Sep 27, 8:30 PM')).toBeOnTheScreen();

    await pickTime(services, '2027-09-27T21:00');
    await pressButton('Save changes');

    expect(listRecords('doseLog')).toMatchObject([
      { takenAt: Date.parse('2027-09-27T21:00-07:00'), utcOffsetMinutes: -420 },
    ]);
  });

  it('links to the dose of the previous week when it is dated 7 days earlier', async () => {
    const log = buildLinkedLog(plan, '2027-01-21');
    const { services, listRecords } = await renderApp({
      url: `/dose-logs/${log.id}`,
      records: buildDiary(plan, { doseLog: [log] }),
    });

    await pickTime(services, '2027-01-14T08:00');
    await pressButton('Save changes');

    expect(listRecords('doseLog')).toMatchObject([
      { scheduledDoseId: getDoseId(plan, '2027-01-14') },
    ]);
  });

  it('keeps a picked link when the time changes within the day', async () => {
    const log = buildLinkedLog(plan, '2027-01-14', {
      isLinkManual: true,
      takenAt: Date.parse('2027-01-20T07:00Z'),
    });
    const { services, listRecords } = await renderApp({
      url: `/dose-logs/${log.id}`,
      records: buildDiary(plan, { doseLog: [log] }),
    });

    await pickTime(services, '2027-01-20T22:00');
    await pressButton('Save changes');

    expect(listRecords('doseLog')).toMatchObject([
      { scheduledDoseId: log.scheduledDoseId, takenAt: Date.parse('2027-01-20T22:00Z') },
    ]);
  });

  it('changes nothing else, and asks nothing, when only the note is edited', async () => {
    const supply = buildSupply();
    const log = buildDoseLog({
      supplyId: supply.id,
      amount: 20,
      unit: 'units',
      equivalentMg: 0.5,
      siteZone: 'upper',
    });
    const { listRecords } = await renderApp({
      url: `/dose-logs/${log.id}`,
      records: buildDiary(plan, { doseLog: [log], supply: [supply] }),
    });

    await enterText('Note', 'Slight sting');
    await pressButton('Save changes');

    expect(listRecords('doseLog')).toMatchObject([{ ...log, note: 'Slight sting' }]);
  });

  it('keeps the link of a dose that was logged before its protocol ended', async () => {
    const log = buildLinkedLog(plan, '2027-01-21', { takenAt: Date.parse('2027-01-21T07:00Z') });
    const ending = buildProtocolStatusChange({
      protocolId: plan.protocol[0].id,
      status: 'ended',
      effectiveAt: '2027-01-21T07:30',
    });
    const { listRecords } = await renderApp({
      url: `/dose-logs/${log.id}`,
      records: buildDiary(plan, { doseLog: [log], protocolStatusChange: [ending] }),
    });

    await enterText('Note', 'Last one');
    await pressButton('Save changes');

    expect(listRecords('doseLog')).toMatchObject([
      { scheduledDoseId: log.scheduledDoseId, note: 'Last one' },
    ]);
  });
});
