import { buildPlan } from '@halflight/dev/testing/diaryBuilders';
import { buildCoachMessage, buildWeightEntry } from '@halflight/dev/testing/recordBuilders';
import { renderApp } from '@halflight/dev/testing/renderApp';
import { pressButton, pressControl } from '@halflight/dev/testing/screenActions';
import { screen } from '@testing-library/react-native';
import {
  ANSWER,
  listCoachRequests,
  QUESTION,
  QUESTION_LABEL,
  renderCoach,
  sendQuestion,
} from './renderCoach';

async function changeContext(role: string, name: string): Promise<void> {
  await pressButton(/^Last \d+ days/);
  await pressControl(role, name);
  await pressButton('Back');
}

describe('consent', () => {
  it('is required before the first question', async () => {
    await renderCoach({ hasConsent: false });
    expect(screen.queryByLabelText(QUESTION_LABEL)).not.toBeOnTheScreen();

    await pressButton('Agree and continue');

    expect(screen.getByLabelText(QUESTION_LABEL)).toBeOnTheScreen();
  });

  it('is withdrawn in Settings', async () => {
    const { listRecords } = await renderCoach({ url: '/settings' });

    await pressButton(/^Withdraw AI Coach consent/);
    await pressButton('Withdraw consent');

    expect(listRecords('setting')).toEqual([]);
  });
});

describe('the request', () => {
  it('has 90 days of records and no notes by default', async () => {
    const app = await renderCoach();

    await sendQuestion();

    expect(listCoachRequests(app)).toMatchObject([
      {
        window: { startDate: '2026-10-24', endDate: '2027-01-21' },
        records: [{ id: 'recent-log', note: null }, { id: 'older-weight' }],
      },
    ]);
  });

  it('has only the records of the selected window', async () => {
    const app = await renderCoach();

    await changeContext('radio', '30 days');
    await sendQuestion();

    expect(listCoachRequests(app)).toMatchObject([{ records: [{ id: 'recent-log' }] }]);
  });

  it('has notes after the opt-in', async () => {
    const app = await renderCoach();

    await changeContext('switch', 'Include my notes');
    await sendQuestion();

    expect(listCoachRequests(app)[0]?.records[0]).toMatchObject({ note: 'Stung a little' });
  });

  it('has the earlier messages', async () => {
    const app = await renderCoach();
    await sendQuestion();

    await sendQuestion('And before that?');

    expect(listCoachRequests(app)[1]?.messages).toEqual([
      { role: 'user', text: QUESTION },
      { role: 'assistant', text: ANSWER.text },
    ]);
  });

  it('has no message from before notes were turned off', async () => {
    const app = await renderCoach({ records: { setting: [{ id: 'coachNotesOn', value: true }] } });
    await sendQuestion();

    await changeContext('switch', 'Include my notes');
    await sendQuestion('And before that?');

    expect(listCoachRequests(app)[1]?.messages).toEqual([]);
  });
});

describe('the preview', () => {
  it('shows a note only after the opt-in', async () => {
    await renderCoach({ url: '/coach-context' });
    expect(screen.queryByText(/Stung a little/)).not.toBeOnTheScreen();

    await pressControl('switch', 'Include my notes');

    expect(screen.getByText('0.5 mg · 8:00 AM · Left abdomen “Stung a little”')).toBeOnTheScreen();
  });

  it('lists a missed dose', async () => {
    await renderCoach({ url: '/coach-context', records: buildPlan({ startDate: '2027-01-18' }) });

    expect(screen.getByText('Missed dose, Jan 18')).toBeOnTheScreen();
  });

  it('says when the window has more than 200 records', async () => {
    const weightEntry = Array.from({ length: 203 }, () => buildWeightEntry());

    await renderCoach({ url: '/coach-context', records: { weightEntry } });

    expect(screen.getByText('200 of 205 records are sent')).toBeOnTheScreen();
  });
});

describe('clearing the conversation', () => {
  const records = { coachMessage: [buildCoachMessage()] };

  it('deletes every message', async () => {
    const { listRecords } = await renderCoach({ records });

    await pressButton('Clear Coach conversation');
    await pressButton('Clear conversation');

    expect(listRecords('coachMessage')).toEqual([]);
  });

  it('is possible in Settings without Pro', async () => {
    const { listRecords } = await renderApp({ url: '/settings', records });

    await pressButton(/^Clear Coach conversation/);
    await pressButton('Clear conversation');

    expect(listRecords('coachMessage')).toEqual([]);
  });
});
