import type { CoachMessage } from '@halflight/core/records';
import { buildPlan } from '@halflight/dev/testing/diaryBuilders';
import {
  EXPIRED_ENTITLEMENT,
  PRO_ENTITLEMENT,
  setServerEntitlement,
} from '@halflight/dev/testing/entitlements';
import { dropRequest } from '@halflight/dev/testing/interceptedTransport';
import {
  buildCheckIn,
  buildCoachMessage,
  buildWorkout,
} from '@halflight/dev/testing/recordBuilders';
import { renderApp } from '@halflight/dev/testing/renderApp';
import {
  advanceTime,
  enterText,
  pressButton,
  runAction,
} from '@halflight/dev/testing/screenActions';
import { suspendFirstPull } from '@halflight/dev/testing/suspendFirstPull';
import type { TestServices } from '@halflight/dev/testing/testServices';
import { screen } from '@testing-library/react-native';
import {
  ANSWER,
  COACH_ROUTE,
  listCoachRequests,
  QUESTION,
  QUESTION_LABEL,
  renderCoach,
  sendQuestion,
} from './renderCoach';

function delayAnswer(services: TestServices, delayMs: number): void {
  services.httpTransport.intercept(
    COACH_ROUTE,
    () =>
      new Promise((resolve) => setTimeout(() => resolve({ status: 200, data: ANSWER }), delayMs)),
  );
}

function buildAnswerMessage(citedIds: string[]): CoachMessage {
  const createdAt = Date.parse('2027-01-20T12:00Z');
  return buildCoachMessage({ ...ANSWER, role: 'assistant', citedIds, createdAt });
}

describe('an empty conversation', () => {
  it('opens the weight form when the period has no records', async () => {
    await renderCoach({ diary: {} });

    await pressButton('Add weight');

    expect(screen.getByRole('heading', { name: 'Add weight' })).toBeOnTheScreen();
  });
});

describe('an answer', () => {
  it('shows its text, cited record, uncertainty and disclaimer', async () => {
    await renderCoach();

    await sendQuestion();

    expect(screen.getByText(ANSWER.text)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Semaglutide, Jan 7, 0.5\smg/ })).toBeOnTheScreen();
    expect(screen.getByText('Uncertainty: low')).toBeOnTheScreen();
    expect(screen.getByText(/not medical advice/)).toBeOnTheScreen();
  });

  it('is stored with its question and clears the input', async () => {
    const { listRecords } = await renderCoach();

    await sendQuestion();

    expect(listRecords('coachMessage')).toMatchObject([{ text: QUESTION }, ANSWER]);
    expect(screen.getByLabelText(QUESTION_LABEL)).toHaveDisplayValue('');
  });

  it.each([
    ['dose', 'recent-log', /^Semaglutide, Jan 7/, 'Edit dose'],
    ['weight', 'older-weight', /^Weight, Dec 1/, 'Edit weight'],
    ['check-in', '2027-01-05', /^Check-in, Jan 5/, /^Check-in, .*Jan 5/],
    ['workout', 'cited-workout', /^Walk.*, Jan/, 'Edit workout'],
  ])('opens a cited %s', async (_kind, citedId, buttonName, expectedHeading) => {
    await renderCoach({
      records: {
        coachMessage: [buildAnswerMessage([citedId])],
        checkIn: [buildCheckIn({ date: '2027-01-05' })],
        workout: [buildWorkout({ id: 'cited-workout' })],
      },
    });

    await pressButton(buttonName);

    expect(screen.getByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
  });

  it('opens the log form of a cited missed dose', async () => {
    const plan = buildPlan();
    const doseId = `${plan.protocolCompound[0].id}:2027-01-11:0`;
    await renderCoach({ records: { ...plan, coachMessage: [buildAnswerMessage([doseId])] } });

    await pressButton(/^Missed dose, Jan 11/);

    expect(screen.getByText(/^Counts as the dose of .*Jan 11/)).toBeOnTheScreen();
  });

  it('shows citations beyond the first three on request', async () => {
    const citedIds = ['2027-01-01', '2027-01-02', '2027-01-03', '2027-01-04'];
    const answer = buildAnswerMessage(citedIds);
    await renderCoach({
      records: { coachMessage: [answer], checkIn: citedIds.map((date) => buildCheckIn({ date })) },
    });
    expect(screen.getAllByRole('button', { name: /^Check-in, Jan/ })).toHaveLength(3);

    await pressButton('Show all 4');

    expect(screen.getAllByRole('button', { name: /^Check-in, Jan/ })).toHaveLength(4);
  });

  it('says when a cited record has been deleted', async () => {
    const answer = buildAnswerMessage(['deleted-log']);

    await renderCoach({ records: { coachMessage: [answer] } });

    expect(screen.getByText('1 cited record has since been changed or deleted.')).toBeOnTheScreen();
  });

  it('is discarded when it arrives after a sign-out', async () => {
    const { services, runtime, listRecords } = await renderCoach();
    delayAnswer(services, 5000);
    await sendQuestion();

    await runAction(() => runtime.session.signOut());
    await advanceTime(5000);

    expect(listRecords('coachMessage')).toEqual([]);
  });
});

describe('a question', () => {
  it('can be picked from the suggestions', async () => {
    const app = await renderCoach();

    await pressButton('Did I miss any doses?');

    expect(listCoachRequests(app)).toMatchObject([{ question: 'Did I miss any doses?' }]);
  });

  it('cannot be asked about part of a diary during the first pull', async () => {
    await renderApp({
      url: '/coach',
      records: { setting: [{ id: 'coachConsentedAt', value: 1 }] },
      prepare(device) {
        setServerEntitlement(device.services, PRO_ENTITLEMENT);
        suspendFirstPull(device);
      },
    });

    expect(screen.getByRole('heading', { name: 'Getting your diary' })).toBeOnTheScreen();
    expect(screen.queryByLabelText(QUESTION_LABEL)).not.toBeOnTheScreen();
  });

  it('is sent once while its answer is pending', async () => {
    const app = await renderCoach();
    delayAnswer(app.services, 5000);

    await sendQuestion();
    await pressButton('Send');

    expect(listCoachRequests(app)).toHaveLength(1);
  });

  it('is not sent when it exceeds 2,000 characters', async () => {
    const app = await renderCoach();

    await sendQuestion('a'.repeat(2001));

    expect(screen.getByText(/Shorten your question/)).toBeOnTheScreen();
    expect(listCoachRequests(app)).toEqual([]);
  });

  it('is not discarded without a confirmation', async () => {
    await renderCoach();
    await enterText(QUESTION_LABEL, QUESTION);

    await pressButton('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('from an earlier page is shown on request', async () => {
    const coachMessage = Array.from({ length: 11 }, (_, index) =>
      buildCoachMessage({ text: `Question ${index}`, createdAt: index }),
    );
    await renderCoach({ records: { coachMessage } });
    expect(screen.queryByText('Question 0')).not.toBeOnTheScreen();

    await pressButton('Show earlier messages');

    expect(screen.getByText('Question 0')).toBeOnTheScreen();
  });
});

describe('the typed question is kept', () => {
  function expectKeptQuestion(failureTitle: string): void {
    expect(screen.getByText(failureTitle)).toBeOnTheScreen();
    expect(screen.getByLabelText(QUESTION_LABEL)).toHaveDisplayValue(QUESTION);
  }

  it.each([
    [422, 'coach_declined', 'The Coach could not answer that'],
    [429, 'coach_quota_exceeded', 'You have reached the daily limit'],
    [502, 'coach_failed', 'No answer this time'],
    [503, 'coach_not_configured', 'The Coach is not available'],
    [504, 'coach_timeout', 'The Coach took too long'],
  ])('after %i %s', async (status, code, failureTitle) => {
    const { services } = await renderCoach();
    services.httpTransport.intercept(COACH_ROUTE, () => ({ status, data: { code, message: '' } }));

    await sendQuestion();

    expectKeptQuestion(failureTitle);
  });

  it('when the device goes offline', async () => {
    const { services } = await renderCoach();
    await enterText(QUESTION_LABEL, QUESTION);

    await runAction(() => services.connectivity.setOnline(false));
    await pressButton('Send');

    expectKeptQuestion('Needs connection');
  });

  it('after 30 seconds without an answer', async () => {
    const { services } = await renderCoach();
    delayAnswer(services, 31_000);

    await sendQuestion();
    await advanceTime(29_000);
    expect(screen.getByText('Reading your records')).toBeOnTheScreen();
    await advanceTime(1500);

    expectKeptQuestion('The Coach took too long');
  });

  it('for a retry, which stores it once', async () => {
    const { services, listRecords } = await renderCoach();
    services.httpTransport.interceptOnce(COACH_ROUTE, dropRequest);
    await sendQuestion();

    await pressButton('Send');

    expect(listRecords('coachMessage')).toMatchObject([{ text: QUESTION }, ANSWER]);
  });

  it('through the paywall when the subscription has ended', async () => {
    const { services } = await renderCoach();
    setServerEntitlement(services, EXPIRED_ENTITLEMENT);
    services.httpTransport.intercept(COACH_ROUTE, () => ({
      status: 403,
      data: { code: 'pro_required', message: '' },
    }));
    await sendQuestion();

    setServerEntitlement(services, PRO_ENTITLEMENT);
    await pressButton('Restore purchases');

    expect(screen.getByLabelText(QUESTION_LABEL)).toHaveDisplayValue(QUESTION);
  });
});
