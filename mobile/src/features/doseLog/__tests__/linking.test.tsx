import { recordAnnouncements } from '@halflight/dev/testing/announcements';
import { buildDiary, buildPlan } from '@halflight/dev/testing/diaryBuilders';
import { buildLinkedLog, getDoseId } from '@halflight/dev/testing/doseBuilders';
import { buildStage } from '@halflight/dev/testing/recordBuilders';
import { renderApp } from '@halflight/dev/testing/renderApp';
import { enterText, pressButton, pressControl } from '@halflight/dev/testing/screenActions';
import { screen } from '@testing-library/react-native';
import { pickTime, saveAtSite } from './formActions';

describe('linking to a daily dose', () => {
  const plan = buildPlan({ stages: [buildStage({ intervalDays: 1 })] });
  const url = `/log-dose?doseIds=${getDoseId(plan, '2027-01-21')}`;
  const loggedDiary = buildDiary(plan, { doseLog: [buildLinkedLog(plan, '2027-01-21')] });

  it('says which dose the log counts as', async () => {
    await renderApp({ url, records: plan });

    expect(screen.getByText('Counts as today’s 8:00 AM dose')).toBeOnTheScreen();
  });

  it('saves a second log as an extra dose, with a warning', async () => {
    const { listRecords } = await renderApp({
      url: '/log-dose?compoundId=semaglutide',
      records: loggedDiary,
    });
    expect(screen.getByText('This dose is already logged')).toBeOnTheScreen();

    await enterText('Amount', '0.5');
    await saveAtSite();

    expect(listRecords('doseLog')).toMatchObject([
      { isExtra: false },
      { isExtra: true, scheduledDoseId: null },
    ]);
  });

  it('opens the log of a dose that is already logged', async () => {
    const { listRecords } = await renderApp({ url, records: loggedDiary });
    expect(screen.getByText(/You already logged this dose/)).toBeOnTheScreen();

    await pressButton('Save changes');

    expect(listRecords('doseLog')).toHaveLength(1);
  });

  it('announces that the opened dose is already logged', async () => {
    const announcements = recordAnnouncements();

    await renderApp({ url, records: loggedDiary });

    expect(announcements).toEqual(['You already logged this dose. This is its entry.']);
  });

  it('explains that a dose is no longer scheduled', async () => {
    await renderApp({ url });

    expect(screen.getByText('This dose is no longer scheduled')).toBeOnTheScreen();
  });

  it('links to the dose that the user picks', async () => {
    const { listRecords } = await renderApp({ url, records: plan, now: '2027-01-21T07:55' });

    await pressButton(/^Change compound or dose/);
    await pressControl('radio', 'Yesterday, 8:00 AM');
    await saveAtSite();

    expect(listRecords('doseLog')).toMatchObject([
      { scheduledDoseId: getDoseId(plan, '2027-01-20'), isLinkManual: true },
    ]);
  });

  it('links to nothing when the user picks no dose', async () => {
    const { listRecords } = await renderApp({ url, records: plan });

    await pressButton(/^Change compound or dose/);
    await pressControl('radio', 'No scheduled dose');
    await saveAtSite();

    expect(listRecords('doseLog')).toMatchObject([{ scheduledDoseId: null, isExtra: true }]);
  });

  it('dates the log of an earlier missed dose at its due time', async () => {
    const doseId = getDoseId(plan, '2027-01-18');
    const { listRecords } = await renderApp({ url: `/log-dose?doseIds=${doseId}`, records: plan });

    await saveAtSite();

    expect(listRecords('doseLog')).toMatchObject([
      { scheduledDoseId: doseId, takenAt: Date.parse('2027-01-18T08:00Z') },
    ]);
  });
});

describe('linking to a weekly dose due on Sunday', () => {
  const plan = buildPlan({
    startDate: '2027-01-17',
    stages: [buildStage({ amount: 0.25, durationWeeks: 1 }), buildStage({ amount: 0.5 })],
  });
  const doseId = getDoseId(plan, '2027-01-17');
  const nextDoseId = getDoseId(plan, '2027-01-24');
  const mondayOptions = {
    url: `/log-dose?doseIds=${doseId}`,
    records: plan,
    now: '2027-01-18T20:00',
  };

  it.each([
    { answer: 'Yes, taken late', scheduledDoseId: doseId },
    { answer: 'No, an extra dose', scheduledDoseId: null },
  ])(
    'follows the answer "$answer" for a log on Monday at 20:00',
    async ({ answer, scheduledDoseId }) => {
      const { listRecords } = await renderApp(mondayOptions);

      await saveAtSite();
      await pressButton(answer);

      expect(listRecords('doseLog')).toMatchObject([{ scheduledDoseId }]);
    },
  );

  it('saves nothing and keeps the form when the question is dismissed', async () => {
    const { listRecords } = await renderApp(mondayOptions);

    await saveAtSite();
    await pressButton('Close');

    expect(listRecords('doseLog')).toEqual([]);
    expect(screen.getByRole('radio', { name: 'Left thigh' })).toBeChecked();
  });

  it('asks nothing when the dose was taken at its due time', async () => {
    const { listRecords } = await renderApp(mondayOptions);

    await pressButton('I took it at that time');
    await saveAtSite();

    expect(listRecords('doseLog')).toMatchObject([
      { scheduledDoseId: doseId, takenAt: Date.parse('2027-01-17T08:00Z') },
    ]);
  });

  it('keeps the schedule after a late dose when the user chooses to', async () => {
    const { listRecords } = await renderApp(mondayOptions);
    await saveAtSite();
    await pressButton('Yes, taken late');

    await pressButton('Keep the schedule');

    expect(screen).toHavePathname('/');
    expect(listRecords('scheduleRevision')).toHaveLength(1);
  });

  it('opens the next dose for moving after a late dose when the user chooses to', async () => {
    await renderApp(mondayOptions);
    await saveAtSite();
    await pressButton('Yes, taken late');

    await pressButton('Move the later doses');

    expect(screen).toHavePathname('/move-dose');
    expect(screen).toHaveSearchParams({ doseId: nextDoseId });
  });

  it('asks before it links a dose that is more than 24 hours ahead', async () => {
    const { listRecords } = await renderApp({ ...mondayOptions, now: '2027-01-15T20:00' });

    await saveAtSite();
    await pressButton('Yes, taken early');

    expect(listRecords('doseLog')).toMatchObject([{ scheduledDoseId: doseId }]);
  });

  it('states the planned amount when a new date links to another stage', async () => {
    const { services } = await renderApp({
      url: `/log-dose?doseIds=${nextDoseId}`,
      records: plan,
      now: '2027-01-24T08:00',
    });

    await pickTime(services, '2027-01-17T08:00');

    expect(screen.getByText('The plan you entered has 0.25 mg for this dose.')).toBeOnTheScreen();
  });
});
