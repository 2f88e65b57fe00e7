import { buildDiary } from '@halflight/dev/testing/diaryBuilders';
import { buildDuePlan } from '@halflight/dev/testing/doseScenarios';
import { buildSupply } from '@halflight/dev/testing/recordBuilders';
import { renderApp } from '@halflight/dev/testing/renderApp';
import { pressButton } from '@halflight/dev/testing/screenActions';
import { screen } from '@testing-library/react-native';
import {
  deliverNextNotification,
  listAlarmTimes,
  resumeApp,
  sendResponse,
} from '../../reminders/__tests__/reminderActions';

const plan = buildDuePlan();
/** Covers four doses, so it runs out on February 18. */
const pen = buildSupply({ discardDate: '2027-03-01' });
const records = buildDiary({
  ...plan,
  protocolCompound: [{ ...plan.protocolCompound[0], reminderOn: false }],
  supply: [pen],
});

describe('supply notifications', () => {
  it('are scheduled 14 days before running out and on the discard date', async () => {
    const { services } = await renderApp({ records });

    expect(listAlarmTimes(services)).toEqual(['2027-02-04T09:00', '2027-03-01T09:00']);
  });

  it('are each sent once', async () => {
    const { services } = await renderApp({ records });
    await deliverNextNotification(services);
    await resumeApp(services);
    expect(listAlarmTimes(services)).toEqual(['2027-03-01T09:00']);

    await deliverNextNotification(services);
    await resumeApp(services);
    expect(listAlarmTimes(services)).toEqual([]);
  });

  it.each([false, true])(
    'name the compound only with details on (reminderDetailsOn: %s)',
    async (value) => {
      const setting = [{ id: 'reminderDetailsOn', value }];
      const { services } = await renderApp({ records: buildDiary(records, { setting }) });

      const { pending } = services.notifications.state.getState();

      expect(pending.map(({ title, body }) => /semaglutide/i.test(title + body))).toEqual([
        value,
        value,
      ]);
    },
  );

  it('open Supplies when tapped', async () => {
    const { services } = await renderApp({ records });

    await sendResponse(services, 'open', await deliverNextNotification(services));

    expect(screen).toHavePathname('/supplies');
  });

  it('are cancelled when the supply is deleted', async () => {
    const { services } = await renderApp({ url: `/supplies/${pen.id}`, records });

    await pressButton('Delete supply');

    expect(listAlarmTimes(services)).toEqual([]);
  });
});
