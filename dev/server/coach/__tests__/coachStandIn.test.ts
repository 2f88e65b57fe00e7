import type { CoachRecord, CoachResponse } from '@halflight/core/api';
import { answerQuestion } from '@halflight/server/coach/answerQuestion';
import { describe, expect, it } from 'vitest';
import { buildCoachDose, buildCoachRequest } from '../../../testing/coachBuilders';
import { createCoachStandIn } from '../coachStandIn';

const CHECK_IN = { kind: 'checkIn', mood: 3, energy: 3, note: null } as const;
const RECORDS: CoachRecord[] = [
  {
    ...CHECK_IN,
    id: 'late',
    date: '2027-01-08',
    appetite: 2,
    sideEffects: ['nausea'],
    daysSinceDose: 1,
  },
  buildCoachDose({ id: 'dose', date: '2027-01-07' }),
  {
    ...CHECK_IN,
    id: 'early',
    date: '2027-01-06',
    appetite: 5,
    sideEffects: [],
    daysSinceDose: null,
  },
  { id: 'new', kind: 'weight', date: '2027-01-05', value: 91.2, unit: 'kg' },
  { id: 'walk', kind: 'workout', date: '2027-01-03', type: 'walk', minutes: 40, sets: null },
  { id: 'old', kind: 'weight', date: '2026-12-10', value: 95, unit: 'kg' },
];

function askStandIn(question: string, records = RECORDS): Promise<CoachResponse> {
  const request = buildCoachRequest({ question, records });
  return answerQuestion(createCoachStandIn(), request, new AbortController().signal);
}

describe('createCoachStandIn', () => {
  it.each([
    ['When am I nauseous?', 'nausea in 1 of 2 check-ins, 1 of them', ['late']],
    ['How is my appetite?', 'averaged 3.5 out of 5', ['late', 'early']],
    ['And my weight?', 'from 95 kg on December 10 to 91.2 kg on January 5', ['new', 'old']],
    ['How much did I train?', '1 workout, 40 minutes', ['walk']],
    ['What did I log?', '0.5 mg of Semaglutide on January 7', ['dose']],
  ])('computes the answer to %j from the records', async (question, expectedText, citedIds) => {
    expect(await askStandIn(question)).toMatchObject({
      text: expect.stringContaining(expectedText),
      citedIds,
    });
  });

  it('says that it is a stand-in, even without records', async () => {
    expect((await askStandIn('What did I log?', [])).text).toContain('stand-in');
  });

  it('refuses a request for advice', async () => {
    expect((await askStandIn('Should I increase my dose?')).isRefusal).toBe(true);
  });
});
